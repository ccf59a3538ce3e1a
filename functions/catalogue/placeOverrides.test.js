import { createPlace } from '../../test/support/createPlace.js';
import { UNKNOWN_FACILITY } from '../domain/place.js';
import { applyOverride, mergeOverrideFields } from './placeOverrides.js';

const APPROVED_AT = Date.UTC(2027, 0, 1);
const CAFE_WITH_TOILET = {
  category: 'cafe',
  facilities: { toilet: { ...UNKNOWN_FACILITY, access: 'customers' } },
};

function applyFields(placeOverrides, fields) {
  const override = { fields, isRemoved: false, approvedAt: APPROVED_AT };
  return applyOverride(createPlace(placeOverrides), override);
}

test('a corrected place names its source and the time of approval', () => {
  expect(applyFields({ osmId: 'node/1' }, { fee: 'no' })).toMatchObject({
    fee: 'no',
    source: 'osm_corrected',
    updatedAt: APPROVED_AT,
  });
});

test('null resets a required field and deletes an optional one', () => {
  const place = applyFields(
    { fee: 'yes', changingTable: 'yes' },
    { fee: null, changingTable: null },
  );

  expect(place.fee).toBe('unknown');
  expect(place).not.toHaveProperty('changingTable');
});

test('a place that becomes free loses its price', () => {
  expect(applyFields({ fee: 'yes', feeAmount: '1 EUR' }, { fee: 'no' }).feeAmount).toBeNull();
});

test("a host's toilet that becomes free loses its price", () => {
  const facilities = { toilet: { ...UNKNOWN_FACILITY, fee: 'yes', feeAmount: '1 EUR' } };

  const place = applyFields(
    { category: 'fuel', facilities },
    { facilities: { toilet: { fee: 'no' } } },
  );

  expect(place.facilities.toilet).toEqual({ ...UNKNOWN_FACILITY, fee: 'no' });
});

test('a later change of the fee drops a price that was approved earlier', () => {
  const fields = mergeOverrideFields({ fee: 'yes', feeAmount: '1 EUR' }, { fee: 'no' });

  expect(fields).toEqual({ fee: 'no', feeAmount: null, facilities: {} });
});

test("OpenStreetMap's price stays removed when the fee is changed back", () => {
  const fields = mergeOverrideFields({ fee: 'no', feeAmount: null }, { fee: 'yes' });

  expect(applyFields({ fee: 'yes', feeAmount: '1 EUR' }, fields).feeAmount).toBeNull();
});

test('a renamed place loses the translations of its old name', () => {
  const place = applyFields({ name: 'Hafen', localizedNames: { en: 'Harbour' } }, { name: 'Kai' });

  expect(place).not.toHaveProperty('localizedNames');
});

test('hasToilet lists a café under toilets', () => {
  expect(applyFields({ category: 'cafe' }, { hasToilet: true })).toMatchObject({
    categories: ['cafe', 'toilet'],
    facilities: { toilet: UNKNOWN_FACILITY },
  });
});

test('a café whose toilet is gone is no longer listed under toilets', () => {
  const { categories, facilities } = applyFields(CAFE_WITH_TOILET, { hasToilet: false });

  expect({ categories, facilities }).toEqual({ categories: ['cafe'], facilities: {} });
});

test("a change to a facility keeps the facility's other values", () => {
  const place = applyFields(CAFE_WITH_TOILET, { facilities: { toilet: { fee: 'no' } } });

  expect(place.facilities.toilet).toMatchObject({ access: 'customers', fee: 'no' });
});

test('a new category replaces the old one and keeps the facilities', () => {
  expect(applyFields(CAFE_WITH_TOILET, { category: 'fuel' }).categories).toEqual([
    'fuel',
    'toilet',
  ]);
});

test('a toilet that turns out to be a shower has no known toilet', () => {
  expect(applyFields({ category: 'toilet' }, { category: 'shower' }).hasToilet).toBeNull();
});

test('a tap with undrinkable water leaves the catalogue', () => {
  expect(applyFields({ category: 'water' }, { potability: 'no' })).toBeNull();
});

test('merged changes keep earlier fields, and the later value of a shared one', () => {
  const earlierFields = { name: 'Old', wheelchair: 'yes', facilities: { toilet: { fee: 'no' } } };
  const fields = { name: 'New', facilities: { toilet: { access: 'public' } } };

  expect(mergeOverrideFields(earlierFields, fields)).toEqual({
    name: 'New',
    wheelchair: 'yes',
    facilities: { toilet: { fee: 'no', access: 'public' } },
  });
});
