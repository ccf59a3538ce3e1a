import { getNames } from './names.js';

// The population ranks a locality in search. Most small ones have none mapped.
const LOCALITY_TYPES = new Map([
  ['city', { kind: 'city', typicalPopulation: 100_000 }],
  ['town', { kind: 'town', typicalPopulation: 10_000 }],
  ['village', { kind: 'village', typicalPopulation: 500 }],
  ['hamlet', { kind: 'hamlet', typicalPopulation: 50 }],
  ['borough', { kind: 'suburb', typicalPopulation: 20_000 }],
  ['suburb', { kind: 'suburb', typicalPopulation: 5000 }],
  ['quarter', { kind: 'suburb', typicalPopulation: 1000 }],
]);

export const LOCALITY_TAG = { key: 'place', values: [...LOCALITY_TYPES.keys()] };

function parsePopulation(value = '') {
  const digits = value.replace(/[ .,'](?=\d{3}\b)/g, '');
  return /^\d{1,8}$/.test(digits) ? Number(digits) : undefined;
}

/** Returns the fields of a `Locality` that follow from `tags`, or null when it is none. */
export function getLocalityFields(tags) {
  const type = LOCALITY_TYPES.get(tags.place);
  if (!type) return null;
  const { name, localizedNames } = getNames(tags);
  if (!name) return null;
  const population = parsePopulation(tags.population) ?? type.typicalPopulation;
  return { name, localizedNames, kind: type.kind, population };
}
