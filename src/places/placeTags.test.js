import { UNKNOWN_FACILITY } from '../../functions/domain/place.js';
import { createPlace } from '../../test/support/createPlace.js';
import { createTextContext } from '../../test/support/createTextContext.js';
import { getPlaceTags } from './placeTags.js';

const context = createTextContext();

function getLabels(overrides, category) {
  const place = createPlace(overrides);
  return getPlaceTags(place, category ?? place.category, context).map(({ label }) => label);
}

test('unknown fields give no tags', () => {
  expect(getLabels({})).toEqual([]);
});

test('a restriction comes first and is never the tag that is left out', () => {
  const labels = getLabels({
    access: 'customers',
    fee: 'no',
    wheelchair: 'yes',
    changingTable: 'yes',
  });

  expect(labels).toEqual(['Customers only', 'Free', 'Accessible']);
});

test("a hosted toilet does not inherit its host's tags", () => {
  const host = {
    category: 'parking',
    fee: 'yes',
    wheelchair: 'yes',
    facilities: { toilet: UNKNOWN_FACILITY },
  };

  expect(getLabels(host, 'toilet')).toEqual([]);
});

test('water that is unsafe to drink carries a warning', () => {
  expect(getLabels({ category: 'spring', potability: 'no' })).toEqual(['Not drinkable']);
});

test('a car park shows its height limit', () => {
  expect(getLabels({ category: 'parking', maxHeightMeters: 1.9 })).toEqual([
    'Max height 1.9\u00a0m',
  ]);
});
