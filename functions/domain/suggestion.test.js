import { randomUUID } from 'node:crypto';
import { reviewRequestSchema, submitRequestSchema } from './suggestion.js';

const TOILET = { category: 'toilet', lat: 47.6, lon: 9.9 };

function parseNewPlace(payload) {
  return submitRequestSchema.safeParse({ kind: 'new', suggestionId: randomUUID(), payload });
}

function parseCorrection(fields) {
  const ids = { suggestionId: randomUUID(), placeId: randomUUID() };
  return submitRequestSchema.safeParse({ kind: 'correction', ...ids, ...fields });
}

describe('a new place', () => {
  test('needs only a category and a position', () => {
    expect(parseNewPlace(TOILET).data.payload).toEqual(TOILET);
  });

  test.each([
    ['no category', { lat: 47.6, lon: 9.9 }],
    ['a latitude out of range', { ...TOILET, lat: 200 }],
    ['a name over 100 characters', { ...TOILET, name: 'x'.repeat(101) }],
    ['hours that the editor cannot produce', { ...TOILET, openingHours: 'ask inside' }],
    ['drinking water that is not drinkable', { ...TOILET, category: 'water', potability: 'no' }],
    ['an unlisted payment method', { ...TOILET, payment: ['barter'] }],
    ['a field that only the server sets', { ...TOILET, osmId: 'node/1' }],
  ])('is rejected with %s', (_description, payload) => {
    expect(parseNewPlace(payload).success).toBe(false);
  });

  test('has its name reduced to one line', () => {
    const { data } = parseNewPlace({ ...TOILET, name: ' Harbour\r\n\u0000WC ' });

    expect(data.payload.name).toBe('Harbour WC');
  });

  test('has no name when the name is blank', () => {
    expect(parseNewPlace({ ...TOILET, name: '  ' }).data.payload.name).toBeNull();
  });
});

describe('a correction', () => {
  test('holds only the fields that were sent', () => {
    expect(parseCorrection({ payload: { fee: 'no' } }).data.payload).toStrictEqual({ fee: 'no' });
  });

  test('can change one field of a hosted facility', () => {
    const payload = { facilities: { toilet: { fee: 'no' } } };

    expect(parseCorrection({ payload }).data.payload).toStrictEqual(payload);
  });

  test.each([
    ['changes nothing', { payload: {} }],
    ['both removes and changes the place', { payload: { fee: 'no' }, isRemoval: true }],
    ['has a latitude without a longitude', { payload: { lat: 47.6 } }],
  ])('is rejected when it %s', (_description, fields) => {
    expect(parseCorrection(fields).success).toBe(false);
  });
});

describe('a rejection', () => {
  const rejection = { suggestionId: randomUUID(), revision: 1, status: 'rejected' };

  test('needs a note', () => {
    expect(reviewRequestSchema.safeParse({ ...rejection, reviewerNote: ' ' }).success).toBe(false);
  });

  test('cannot be exported', () => {
    const request = { ...rejection, reviewerNote: 'Duplicate', shouldExport: true };

    expect(reviewRequestSchema.safeParse(request).success).toBe(false);
  });
});
