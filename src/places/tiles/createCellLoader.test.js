import {
  getCellGeohash,
  getCircleBounds,
  listCellsInBounds,
} from '../../../functions/domain/cells.js';
import { createPlace } from '../../../test/support/createPlace.js';
import { createTestRepository } from '../../../test/support/createTestRepository.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const HOUR_MS = 60 * 60 * 1000;
const PLACE = createPlace();
const CELLS = [getCellGeohash(PLACE)];
const WIDE_VIEW = listCellsInBounds(getCircleBounds(PLACE, 10_000), PLACE);

async function createDeviceWithStaleCell(options) {
  const device = createTestRepository([PLACE], options);
  await device.repository.loadCells(CELLS);
  device.advanceTime(2 * HOUR_MS);
  await device.restart();
  return device;
}

function failNextQuery(tileSource) {
  const error = Object.assign(new Error('Unreachable'), { code: 'unavailable' });
  jest.spyOn(tileSource, 'fetchChangedCells').mockRejectedValueOnce(error);
}

function stallNextQuery(tileSource) {
  const { fetchChangedCells } = tileSource;
  let resumeQuery;
  const resumed = new Promise((resolve) => (resumeQuery = resolve));
  jest
    .spyOn(tileSource, 'fetchChangedCells')
    .mockImplementationOnce((requests) => resumed.then(() => fetchChangedCells(requests)));
  return resumeQuery;
}

test('the centre cell is fetched alone and first', async () => {
  const { repository, tileSource } = createTestRepository([PLACE]);

  await repository.loadCells(WIDE_VIEW);

  expect(tileSource.queries[0]).toEqual(CELLS);
  expect(tileSource.queries.flat()).toEqual(WIDE_VIEW);
});

test('overlapping loads fetch each cell once', async () => {
  const { repository, tileSource } = createTestRepository([PLACE]);

  await Promise.all([repository.loadCells(WIDE_VIEW), repository.loadCells([...WIDE_VIEW])]);

  expect(tileSource.queries.flat()).toHaveLength(WIDE_VIEW.length);
});

test('an aborted load does not fetch the outer cells', async () => {
  const { repository, tileSource } = createTestRepository([PLACE]);

  await repository.loadCells(WIDE_VIEW, { signal: AbortSignal.abort() });

  expect(tileSource.queries).toEqual([CELLS]);
});

test('a restart within the hour costs no read, empty cells included', async () => {
  const device = createTestRepository([PLACE]);
  await device.repository.loadCells(WIDE_VIEW);
  device.advanceTime(HOUR_MS - 1);
  await device.restart();

  await device.repository.loadCells(WIDE_VIEW);

  expect(device.tileSource.queries).toEqual([]);
  expect(device.listLoadedEntries()).toHaveLength(1);
});

test('an older cell shows before the server answers, and is then replaced', async () => {
  const device = await createDeviceWithStaleCell();
  device.tileSource.replacePlaces([PLACE, createPlace()]);
  const resumeQuery = stallNextQuery(device.tileSource);

  const load = device.repository.loadCells(CELLS);
  await waitUntil(() => expect(device.listLoadedEntries()).toHaveLength(1));
  resumeQuery();
  await load;

  expect(device.listLoadedEntries()).toHaveLength(2);
});

test('an unchanged cell is fresh again after revalidation', async () => {
  const device = await createDeviceWithStaleCell();
  await device.repository.loadCells(CELLS);
  await device.restart();

  await device.repository.loadCells(CELLS);

  expect(device.tileSource.queries).toEqual([]);
  expect(device.listLoadedEntries()).toHaveLength(1);
});

test('without a connection, cached places load and no query is sent', async () => {
  const device = await createDeviceWithStaleCell();
  device.connectivityStore.setState({ isConnected: false });

  expect(await device.repository.loadCells(WIDE_VIEW)).toBe('offline');
  expect(device.listLoadedEntries()).toHaveLength(1);
  expect(device.tileSource.queries).toEqual([]);
});

test('an unreachable server leaves cached places in place', async () => {
  const device = await createDeviceWithStaleCell();
  failNextQuery(device.tileSource);

  expect(await device.repository.loadCells(CELLS)).toBe('offline');
  expect(device.listLoadedEntries()).toHaveLength(1);
});

test('a failed load is not cached as empty', async () => {
  const device = createTestRepository([PLACE]);
  failNextQuery(device.tileSource);
  await device.repository.loadCells(CELLS);
  await device.restart();

  await device.repository.loadCells(CELLS);

  expect(device.listLoadedEntries()).toHaveLength(1);
});

test('a stalled query counts as offline, and its late answer is still used', async () => {
  const device = createTestRepository([PLACE], { queryTimeoutMs: 10 });
  const resumeQuery = stallNextQuery(device.tileSource);

  expect(await device.repository.loadCells(CELLS)).toBe('offline');
  resumeQuery();

  await waitUntil(() => expect(device.listLoadedEntries()).toHaveLength(1));
});

test('an invalidated cell is fetched again, even after a restart', async () => {
  const device = createTestRepository([PLACE]);
  await device.repository.loadCells(CELLS);
  device.tileSource.replacePlaces([PLACE, createPlace()]);
  await device.repository.invalidateCell(PLACE);
  await device.restart();

  await device.repository.loadCells(CELLS);

  expect(device.listLoadedEntries()).toHaveLength(2);
});

test('a clock that was set back does not keep a cell fresh', async () => {
  const device = createTestRepository([PLACE]);
  await device.repository.loadCells(CELLS);
  device.advanceTime(-HOUR_MS);

  await device.repository.loadCells(CELLS);

  expect(device.tileSource.queries).toHaveLength(2);
});
