import { PAYMENT_METHODS } from '../../domain/place.js';
import { MAX_FEE_AMOUNT_LENGTH, MAX_NAME_LENGTH } from '../../domain/suggestion.js';
import { DETAIL_FIELDS } from '../../domain/suggestionFields.js';
import { createNoteContent, getNoteReference } from './noteContent.js';

const SUGGESTION_ID = '7d0f2c1e-5b0a-4c57-9f43-2f6f1f0b8a11';
const CAFE = { osmId: 'node/42', name: 'Corner Café', category: 'cafe', lat: 47.6, lon: 9.9 };

function createNote(fields) {
  return createNoteContent(SUGGESTION_ID, { place: CAFE, payload: {}, ...fields });
}

test('a new place is described in OpenStreetMap tags', () => {
  const payload = { category: 'toilet', lat: 1, lon: 2, access: 'public', payment: ['coins'] };

  const { text } = createNote({ place: null, payload });

  expect(text).toContain('amenity=toilets\naccess=yes\npayment:coins=yes');
});

test('a correction names the OpenStreetMap element and lies at its position', () => {
  const note = createNote({ payload: { hasToilet: true } });

  expect(note).toEqual({
    lat: 47.6,
    lon: 9.9,
    text: expect.stringMatching(/node\/42.*\ntoilets=yes/),
  });
});

test("a facility's fields are told apart from its host's", () => {
  const { text } = createNote({ payload: { facilities: { toilet: { fee: 'no' } } } });

  expect(text).toContain('Facility at this place (amenity=toilets): fee=no');
});

test('a removal says that the place no longer exists', () => {
  expect(createNote({ isRemoval: true }).text).toContain('no longer exists');
});

test('a dragged position is marked as not to be copied', () => {
  expect(createNote({ payload: { lat: 47.61, lon: 9.91 } }).text).toContain('placed by hand');
});

test('the text holds no user id, comment, reviewer note or suggestion id', () => {
  const personalData = {
    userId: 'author-uid',
    reviewerId: 'reviewer-uid',
    comment: 'Write to author@example.com',
    reviewerNote: 'Thanks for the photo',
  };

  const { text } = createNote({ ...personalData, payload: { fee: 'no' } });

  const secrets = [...Object.values(personalData), SUGGESTION_ID];
  expect(secrets.filter((value) => text.includes(value))).toEqual([]);
});

test('the longest valid suggestion fits in 2,000 characters with its reference', () => {
  const feeAmount = 'x'.repeat(MAX_FEE_AMOUNT_LENGTH);
  const payload = {
    ...Object.fromEntries(DETAIL_FIELDS.map((field) => [field, null])),
    category: 'ev_charger',
    lat: 1,
    lon: 2,
    name: 'x'.repeat(MAX_NAME_LENGTH),
    openingHours: 'x'.repeat(255),
    feeAmount,
    payment: PAYMENT_METHODS,
    facilities: {
      ev_charger: { access: 'unknown', fee: 'unknown', feeAmount, wheelchair: 'unknown' },
    },
  };

  const { text } = createNote({ place: { ...CAFE, name: 'x'.repeat(255) }, payload });

  expect(text.length).toBeLessThanOrEqual(2000);
  expect(text).toContain(getNoteReference(SUGGESTION_ID));
});
