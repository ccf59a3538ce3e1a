import { randomUUID } from 'node:crypto';
import { submitRequestSchema } from '../../../functions/domain/suggestion.js';
import { createPlace } from '../../../test/support/createPlace.js';
import { createFormSchema, createFormValues } from './formValues.js';

const POINT = { lat: 47.6, lon: 9.9 };
const NEW_TOILET = { place: null, category: 'toilet', point: POINT };

function parseEdits(subject, edits) {
  return createFormSchema(subject).safeParse({ ...createFormValues(subject), ...edits });
}

function parseCorrection(placeOverrides, edits) {
  return parseEdits({ place: createPlace(placeOverrides) }, edits);
}

function createWeeklyInput(period) {
  return { mode: 'weekly', periods: [{ days: [0], ...period }], isClosedOnHolidays: false };
}

describe('a new place', () => {
  test('leaves out the fields that are unknown', () => {
    const { data } = parseEdits(NEW_TOILET, { fee: 'no' });

    expect(data.payload).toStrictEqual({ category: 'toilet', ...POINT, fee: 'no' });
  });

  test('leaves out a field that belongs to a category chosen earlier', () => {
    const { data } = parseEdits(NEW_TOILET, { category: 'atm', changingTable: 'yes' });

    expect(data.payload).toStrictEqual({ category: 'atm', ...POINT });
  });

  test('is refused as drinking water that is not drinkable', () => {
    const { error } = parseEdits(NEW_TOILET, { category: 'water', potability: 'no' });

    expect(error.issues).toMatchObject([{ message: 'suggestions.validation.notDrinkable' }]);
  });

  test('needs a position', () => {
    const { error } = parseEdits({ ...NEW_TOILET, point: null }, {});

    expect(error.issues).toMatchObject([{ message: 'suggestions.validation.pointRequired' }]);
  });

  test("yields a request that the server's schema accepts", () => {
    const { data } = parseEdits(NEW_TOILET, {
      category: 'cafe',
      name: 'Corner Café',
      openingHours: createWeeklyInput({ opensAt: '8', closesAt: '1730' }),
      hasToilet: true,
      facility: { access: 'customers', fee: 'yes', feeAmount: '0.50 EUR', wheelchair: 'unknown' },
    });

    const request = submitRequestSchema.parse({ ...data, suggestionId: randomUUID() });

    expect(request.payload).toStrictEqual({
      category: 'cafe',
      ...POINT,
      name: 'Corner Café',
      openingHours: 'Mo 08:00-17:30',
      hasToilet: true,
      facilities: { toilet: { access: 'customers', fee: 'yes', feeAmount: '0.50 EUR' } },
    });
  });

  test('reports an invalid time at its field', () => {
    const openingHours = createWeeklyInput({ opensAt: '25', closesAt: '18' });

    const { error } = parseEdits(NEW_TOILET, { openingHours });

    expect(error.issues).toMatchObject([{ path: ['openingHours', 'periods', 0, 'opensAt'] }]);
  });
});

describe('a correction', () => {
  test('sends only what changed', () => {
    const { data } = parseCorrection({ name: 'Harbour WC', fee: 'no' }, { wheelchair: 'yes' });

    expect(data.payload).toStrictEqual({ wheelchair: 'yes' });
  });

  test.each(['Mo,Tu 08:00-18:00; Su off', 'Apr-Oct sunrise-sunset'])(
    'leaves the untouched hours %s alone',
    (openingHours) => {
      expect(parseCorrection({ openingHours }, { fee: 'no' }).data.payload).toStrictEqual({
        fee: 'no',
      });
    },
  );

  test('is not blocked by a stored name over the length limit', () => {
    expect(parseCorrection({ name: 'x'.repeat(200) }, { fee: 'no' }).success).toBe(true);
  });

  test('clears a name with null', () => {
    expect(parseCorrection({ name: 'Old' }, { name: '' }).data.payload).toStrictEqual({
      name: null,
    });
  });

  test('drops the amount together with the fee', () => {
    const { data } = parseCorrection({ fee: 'yes', feeAmount: '1 EUR' }, { fee: 'no' });

    expect(data.payload).toStrictEqual({ fee: 'no', feeAmount: null });
  });

  test('sends both coordinates when one changed', () => {
    const point = { lat: 47.7, lon: POINT.lon };

    expect(parseCorrection(POINT, { point }).data.payload).toStrictEqual(point);
  });

  test('edits the hosted facility that the traveler was looking at', () => {
    const place = createPlace({ category: 'fuel', categories: ['fuel', 'shower'] });
    const subject = { place, category: 'shower' };
    const facility = { ...createFormValues(subject).facility, fee: 'no' };

    expect(parseEdits(subject, { facility }).data.payload).toStrictEqual({
      facilities: { shower: { fee: 'no' } },
    });
  });

  test('does not assume that a toilet with a new category still has a toilet', () => {
    const place = createPlace({ category: 'toilet', hasToilet: true, fee: 'no' });

    expect(createFormValues({ place })).toMatchObject({
      hasToilet: null,
      facility: { fee: 'unknown' },
    });
  });

  test('sends the toilet of a café that was listed as a toilet', () => {
    const edits = { category: 'cafe', hasToilet: true };

    const { data } = parseCorrection({ category: 'toilet', hasToilet: true }, edits);

    expect(data.payload).toStrictEqual(edits);
  });

  test('ignores other edits when the place is reported gone', () => {
    const { data } = parseCorrection({}, { isRemoval: true, fee: 'no' });

    expect(data).toMatchObject({ isRemoval: true });
    expect(data.payload).toStrictEqual({});
  });

  test('is rejected when only white space changed', () => {
    const { error } = parseCorrection({ name: 'Harbour WC' }, { name: 'Harbour WC ' });

    expect(error.issues).toMatchObject([{ message: 'suggestions.validation.nothingChanged' }]);
  });
});
