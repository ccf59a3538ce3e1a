// The emulator ignores indexes, so a missing one would first fail in production. These tests
// compare firestore.indexes.json with a list of the queries, and that list with the source.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

// A collection, or a collection group after `**/`; then the equality filters; then the range or
// order. `[]` marks array-contains and `-` a descending order. A query with only equality filters
// can merge single-field indexes, and is then listed once per field.
const QUERIES = [
  'places geohash',
  'places categories[] geohash',
  'places searchKeys[]',
  'places searchKeys[] geohash',
  'places source lat',
  'places importTimes',
  'localities searchKeys[] geohash',
  'localities searchKeys[] -population',
  'localities importTimes',
  'placeTiles geohash',
  'placeTiles geohash updatedAt',
  'staleTiles extractId',
  'favourites userId',
  'trips memberIds[]',
  'trips ownerId',
  'stops version',
  'stops deletedAt',
  'members inviteEmail',
  '**/members userId',
  '**/members inviteEmail',
  '**/members inviteEmail status',
  '**/members ownerId status',
  'shareLinks shareToken',
  'suggestions userId',
  'suggestions status',
  'suggestions reviewerId',
  'suggestions userId -createdAt',
  'suggestions userId status reviewedAt',
  'suggestions status createdAt',
  'suggestions status -reviewedAt',
  'suggestions osmExport -reviewedAt',
];

function formatIndex({ collectionGroup, queryScope, fields }) {
  const fieldTexts = fields.map(({ fieldPath, order, arrayConfig }) => {
    if (arrayConfig) return `${fieldPath}[]`;
    return order === 'DESCENDING' ? `-${fieldPath}` : fieldPath;
  });
  const prefix = queryScope === 'COLLECTION_GROUP' ? '**/' : '';
  return [prefix + collectionGroup, ...fieldTexts].join(' ');
}

function listFieldNames(query) {
  return query
    .replace(/[-[\]]/g, '')
    .split(' ')
    .slice(1);
}

function hasAutomaticIndex(query) {
  const [collectionName] = query.split(' ');
  const fieldNames = listFieldNames(query);
  const isOverridden = fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collectionName && ['*', fieldNames[0]].includes(fieldPath),
  );
  return fieldNames.length === 1 && !collectionName.startsWith('**/') && !isOverridden;
}

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) return entry.name === 'node_modules' ? [] : listSourceFiles(entryPath);
    return /(?<!\.test)\.js$/.test(entry.name) ? [entryPath] : [];
  });
}

const declaredIndexes = [
  ...indexes,
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
    fieldIndexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  ),
].map(formatIndex);

test('every query has an index', () => {
  const unindexedQueries = QUERIES.filter(
    (query) => !declaredIndexes.includes(query) && !hasAutomaticIndex(query),
  );

  expect(unindexedQueries).toEqual([]);
});

test('every composite index has a query', () => {
  expect(QUERIES).toEqual(expect.arrayContaining(indexes.map(formatIndex)));
});

test('every field that the source filters or orders by is in the list of queries', () => {
  const listedFieldNames = QUERIES.flatMap(listFieldNames);

  const unlistedUses = ['src', 'functions', 'scripts']
    .flatMap(listSourceFiles)
    .flatMap((filePath) =>
      [...readFileSync(filePath, 'utf8').matchAll(/\b(?:where|orderBy)\('([\w.]+)'/g)]
        .filter(([, fieldName]) => !listedFieldNames.includes(fieldName))
        .map(([, fieldName]) => `${filePath}: ${fieldName}`),
    );

  expect(unlistedUses).toEqual([]);
});
