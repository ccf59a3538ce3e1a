import {
  CHANGING_TABLE_LOCATIONS,
  FUEL_TYPES,
  PAYMENT_METHODS,
  SOCKET_TYPES,
  UNKNOWN_FACILITY,
} from '../../functions/domain/place.js';
import { createPlace } from '../../test/support/createPlace.js';
import { createTextContext } from '../../test/support/createTextContext.js';
import { getPlaceFacts } from './placeFacts.js';

const CAFE_WITH_TOILET = {
  category: 'cafe',
  wheelchair: 'yes',
  facilities: { toilet: { ...UNKNOWN_FACILITY, access: 'customers', fee: 'no', wheelchair: 'no' } },
};

function getFactsByLabel(overrides, { category, units } = {}) {
  const place = createPlace(overrides);
  const facts = getPlaceFacts(place, category ?? place.category, createTextContext({ units }));
  return Object.fromEntries(facts.map((fact) => [fact.label, fact]));
}

test('the fields that matter for a toilet are listed as unknown and can be added', () => {
  const facts = getFactsByLabel({});

  expect(Object.keys(facts)).toEqual(['Fee', 'Payment', 'Wheelchair', 'Changing table']);
  expect(Object.values(facts)).toMatchObject(Array(4).fill({ value: null, isEditable: true }));
});

test.each([
  [true, 'Yes'],
  [false, 'No'],
  [null, null],
])('hasToilet %p of a fuel station reads %p', (hasToilet, expectedValue) => {
  expect(getFactsByLabel({ category: 'fuel', hasToilet }).Toilet.value).toBe(expectedValue);
});

test.each([
  [{ fee: 'no' }, 'Free'],
  [{ fee: 'yes' }, 'Paid'],
  [{ fee: 'yes', feeAmount: '0.50 EUR' }, '€0.50'],
  [{ fee: 'yes', feeAmount: '14 EUR/day' }, '14 EUR/day'],
])('the fee %j reads %s', (fields, expectedValue) => {
  expect(getFactsByLabel(fields).Fee.value).toBe(expectedValue);
});

test('a free place is not asked how to pay', () => {
  expect(getFactsByLabel({ fee: 'no' })).not.toHaveProperty('Payment');
});

test("a hosted toilet shows its own access, apart from the host's entrance", () => {
  expect(getFactsByLabel(CAFE_WITH_TOILET, { category: 'toilet' })).toMatchObject({
    Access: { value: 'Customers only' },
    Wheelchair: { value: 'No' },
    'Step-free entrance': { value: 'Yes' },
  });
});

test('a host summarises its toilet', () => {
  expect(getFactsByLabel(CAFE_WITH_TOILET).Toilet).toMatchObject({
    value: 'Yes',
    note: 'Free · Customers only',
  });
});

test('a host lists its other facilities', () => {
  const facts = getFactsByLabel({
    category: 'cafe',
    facilities: { wifi: { ...UNKNOWN_FACILITY, fee: 'no' } },
  });

  expect(facts.WiFi).toMatchObject({ value: 'Yes', note: 'Free' });
});

test('the key of an accessible toilet is named', () => {
  expect(getFactsByLabel({ wheelchair: 'yes', centralKey: 'eurokey' }).Wheelchair.value).toBe(
    'Yes · Eurokey',
  );
});

test('each socket has a line with its count and output', () => {
  const sockets = [{ type: 'type2_combo', count: 2, outputKw: 150 }, { type: 'schuko' }];

  expect(getFactsByLabel({ category: 'ev_charger', sockets }).Connectors.value).toBe(
    '2 × CCS2 · 150 kW\nSchuko',
  );
});

test.each([
  ['km', '2.1\u00a0m'],
  ['mi', '6′10″'],
])('a height limit in %s units is never rounded up', (units, expectedValue) => {
  expect(
    getFactsByLabel({ category: 'parking', maxHeightMeters: 2.1 }, { units })['Height limit'].value,
  ).toBe(expectedValue);
});

test('every listed value of the catalogue has a name', () => {
  const facts = getFactsByLabel({
    payment: PAYMENT_METHODS,
    fuelTypes: FUEL_TYPES,
    sockets: SOCKET_TYPES.map((type) => ({ type })),
    changingTable: 'limited',
    changingTableLocations: CHANGING_TABLE_LOCATIONS,
    potability: 'conditional',
    hotWater: 'fee',
  });

  expect(JSON.stringify(facts)).not.toMatch(/place\.|undefined/);
});
