import { randomUUID } from 'node:crypto';
import { applyPlaceChange } from '../../functions/catalogue/applyPlaceChange.js';
import { getDatabase } from '../../functions/common/admin.js';
import { getOsmPlaceId } from '../../functions/domain/placeId.js';
import { importOsm } from '../../scripts/osm/importOsm.js';
import {
  createPlace,
  importOsmNodes,
  readTilePages,
  readTilePlaces,
  seedPlaces,
} from '../support/catalogue.js';
import { formatOsmXml, runWithTemporaryFile } from '../support/osmFile.js';

// Other test files share the emulator, so these node ids and coordinates are this file's own.
let lastNodeId = 7_100_000;
let areaCount = 0;
let area;
let extractId;

beforeEach(() => {
  areaCount += 1;
  area = { lat: -25, lon: 120 + areaCount };
  extractId = `extract.${randomUUID()}`;
});

function createNode(name, overrides = {}) {
  lastNodeId += 1;
  return { id: lastNodeId, ...area, tags: { amenity: 'toilets', name }, ...overrides };
}

function getPlaceId(node) {
  return getOsmPlaceId(`node/${node.id}`);
}

async function readDocument(collectionName, node) {
  return (await getDatabase().collection(collectionName).doc(getPlaceId(node)).get()).data();
}

async function readTileNames(point = area) {
  return (await readTilePlaces(point)).map(({ name }) => name).sort();
}

function approveChange(change) {
  return getDatabase().runTransaction((transaction) => applyPlaceChange(transaction, change));
}

function createNodes(count) {
  return Array.from({ length: count }, () => createNode('Many'));
}

test('an import writes the place and its tile', async () => {
  const node = createNode('First');

  await importOsmNodes([node], { extractId });

  expect(await readDocument('places', node)).toMatchObject({
    name: 'First',
    extractIds: [extractId],
    timeZone: 'Australia/Perth',
    searchKeys: expect.arrayContaining(['fir']),
  });
  expect(await readTileNames()).toEqual(['First']);
});

test('importing the same data again leaves the tile untouched', async () => {
  const nodes = [createNode('First', { timestamp: '2026-01-01T00:00:00Z' })];
  await importOsmNodes(nodes, { extractId });
  const pages = await readTilePages(area);

  await importOsmNodes(nodes, { extractId });

  expect(await readTilePages(area)).toEqual(pages);
});

test('a re-import removes a place that has left OpenStreetMap', async () => {
  const [kept, removed] = [createNode('Kept'), createNode('Removed')];
  await importOsmNodes([kept, removed], { extractId });

  const { removedCount } = await importOsmNodes([kept], { extractId });

  expect(removedCount).toBe(1);
  expect(await readDocument('places', removed)).toBeUndefined();
  expect(await readTileNames()).toEqual(['Kept']);
});

test('a re-import removes a town that has left OpenStreetMap', async () => {
  const town = createNode('Town', { tags: { place: 'town', name: 'Town', population: '12 500' } });
  await importOsmNodes([town], { extractId });
  expect(await readDocument('localities', town)).toMatchObject({
    population: 12_500,
    countryCode: 'AU',
  });

  await importOsmNodes([createNode('Kept')], { extractId });

  expect(await readDocument('localities', town)).toBeUndefined();
});

test('a place that moves leaves its old tile', async () => {
  const node = createNode('Moved');
  const destination = { ...area, lat: area.lat + 0.25 };
  await importOsmNodes([node], { extractId });

  await importOsmNodes([{ ...node, ...destination }], { extractId });

  expect(await readTileNames()).toEqual([]);
  expect(await readTileNames(destination)).toEqual(['Moved']);
});

test('neighbouring extracts that share a cell can be imported at once', async () => {
  await Promise.all([
    importOsmNodes([createNode('West')], { extractId }),
    importOsmNodes([createNode('East')], { extractId: randomUUID() }),
  ]);

  expect(await readTileNames()).toEqual(['East', 'West']);
});

test('a place stays while another extract contains it', async () => {
  const shared = createNode('Shared');
  const otherExtractId = randomUUID();
  await importOsmNodes([shared], { extractId });
  await importOsmNodes([shared], { extractId: otherExtractId });

  await importOsmNodes([createNode('Own')], { extractId });

  expect((await readDocument('places', shared)).extractIds).toEqual([otherExtractId]);
  expect(await readTileNames()).toEqual(['Own', 'Shared']);
});

test('a truncated file removes nothing', async () => {
  const nodes = [createNode('First'), createNode('Second')];
  await importOsmNodes(nodes, { extractId });

  const result = runWithTemporaryFile(
    'cut.osm',
    formatOsmXml({ nodes }).slice(0, -60),
    (filePath) => importOsm({ filePath, extractId }),
  );

  await expect(result).rejects.toThrow('cannot read');
  expect(await readTileNames()).toEqual(['First', 'Second']);
});

test('a file that lacks most of its extract removes nothing', async () => {
  await importOsmNodes(createNodes(60), { extractId });

  const result = importOsmNodes([createNode('Only')], { extractId });

  await expect(result).rejects.toThrow('nothing was removed');
  expect(await readTileNames()).toHaveLength(61);
});

test('the operator can allow a mass removal', async () => {
  await importOsmNodes(createNodes(210), { extractId });

  await importOsmNodes([createNode('Only')], { extractId, allowsMassRemoval: true });

  expect(await readTileNames()).toEqual(['Only']);
});

test('a rerun completes an import that was interrupted after it moved a place', async () => {
  const [moved, ...others] = createNodes(250);
  const destination = { ...area, lat: area.lat + 0.25 };
  const nodes = [moved, ...others].map((node) => ({ ...node, ...destination }));
  await importOsmNodes([moved], { extractId });
  const abortController = new AbortController();
  const onProgress = (stage, fraction) => {
    if (stage === 'places' && fraction > 0.9) abortController.abort(new Error('interrupted'));
  };
  await expect(
    importOsmNodes(nodes, { extractId, onProgress, signal: abortController.signal }),
  ).rejects.toThrow('interrupted');
  expect(await readDocument('places', moved)).toMatchObject(destination);

  await importOsmNodes(nodes, { extractId });

  expect(await readTileNames()).toEqual([]);
  expect(await readTileNames(destination)).toHaveLength(250);
});

test("an approved correction survives an import, which still updates the place's other fields", async () => {
  const node = createNode('Old name');
  await importOsmNodes([node], { extractId });
  await approveChange({ placeId: getPlaceId(node), kind: 'update', fields: { fee: 'no' } });

  const tags = { amenity: 'toilets', name: 'New name', fee: 'yes' };
  await importOsmNodes([{ ...node, tags }], { extractId });

  expect(await readTilePlaces(area)).toMatchObject([
    { name: 'New name', fee: 'no', source: 'osm_corrected' },
  ]);
});

test('an approved removal survives an import', async () => {
  const node = createNode('Gone');
  await importOsmNodes([node], { extractId });
  await approveChange({ placeId: getPlaceId(node), kind: 'remove' });

  await importOsmNodes([node], { extractId });

  expect(await readDocument('places', node)).toBeUndefined();
  expect(await readTileNames()).toEqual([]);
});

test('an import keeps a suggested place of its area and renews its schedule', async () => {
  const point = { ...area, lat: area.lat + 0.25 };
  const suggested = createPlace({
    ...point,
    source: 'community',
    openingHours: 'May-Sep 08:00-20:00',
  });
  const [expired] = await seedPlaces([suggested], { nowMs: Date.UTC(2020, 0, 1) });

  await importOsmNodes([createNode('South'), createNode('North', { lat: area.lat + 0.5 })], {
    extractId,
  });

  const [place] = await readTilePlaces(point);
  expect(place).toMatchObject({ id: suggested.id, schedule: expect.any(String) });
  expect(place.schedule).not.toBe(expired.schedule);
});
