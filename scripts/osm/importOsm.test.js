import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { getOsmPlaceId } from '../../functions/domain/placeId.js';
import { formatOsmXml, runWithTemporaryFile } from '../../test/support/osmFile.js';
import { getExtractId, importOsm } from './importOsm.js';

const TOILET = { id: 9, lat: 52.52, lon: 13.4, tags: { amenity: 'toilets' } };
const CORNERS = [
  { id: 1, lat: 52.5, lon: 13.4 },
  { id: 2, lat: 52.5, lon: 13.402 },
  { id: 3, lat: 52.502, lon: 13.402 },
  { id: 4, lat: 52.502, lon: 13.4 },
];
const OUTLINE = { id: 9, nodeIds: [1, 2, 3, 4, 1] };

function importPlaces(elements) {
  return runWithTemporaryFile('town.osm', formatOsmXml(elements), async (filePath) => {
    const outputPath = `${filePath}.ndjson`;
    await importOsm({ filePath, outputPath });
    const lines = (await readFile(outputPath, 'utf8')).split('\n').filter(Boolean);
    return lines.map((line) => JSON.parse(line));
  });
}

function runCommand(...commandArguments) {
  return promisify(execFile)(process.execPath, ['scripts/importOsm.js', ...commandArguments]);
}

test('a node, a way and a multipolygon with one number are three places', async () => {
  const places = await importPlaces({
    nodes: [...CORNERS, TOILET],
    ways: [{ ...OUTLINE, tags: { amenity: 'parking' } }],
    relations: [
      {
        id: 9,
        members: [{ wayId: 9, role: 'outer' }],
        tags: { type: 'multipolygon', tourism: 'camp_site' },
      },
    ],
  });

  expect(places.map(({ osmId }) => osmId).sort()).toEqual(['node/9', 'relation/9', 'way/9']);
  expect(new Set(places.map(({ id }) => id)).size).toBe(3);
});

test('a place has its id, time zone, schedule and time of last edit', async () => {
  const tags = { amenity: 'toilets', opening_hours: '24/7' };

  const places = await importPlaces({
    nodes: [{ ...TOILET, timestamp: '2026-03-03T10:00:00Z', tags }],
  });

  expect(places).toMatchObject([
    {
      id: getOsmPlaceId('node/9'),
      timeZone: 'Europe/Berlin',
      schedule: expect.any(String),
      updatedAt: Date.UTC(2026, 2, 3, 10),
    },
  ]);
});

test('a place without a timestamp is not dated 1970', async () => {
  const [place] = await importPlaces({ nodes: [TOILET] });

  expect(place.updatedAt).toBeGreaterThan(Date.UTC(2020, 0, 1));
});

test('an unsorted file is imported', async () => {
  const places = await importPlaces({
    nodes: [...CORNERS].reverse(),
    ways: [{ ...OUTLINE, tags: { highway: 'rest_area' } }],
  });

  expect(places).toMatchObject([{ category: 'rest_area', lat: 52.501, lon: 13.401 }]);
});

test.each([{ shop: 'convenience;gas' }, { internet_access: 'WLAN' }, { toilets: 'yes' }])(
  "osmium's filter lets %j through",
  async (tags) => {
    expect(await importPlaces({ nodes: [{ ...TOILET, tags }] })).toHaveLength(1);
  },
);

test.each(['berlin.osm.pbf', 'data/berlin-latest.osm.pbf', 'berlin-260301.osm.bz2'])(
  '%s is the extract berlin',
  (filePath) => {
    expect(getExtractId(filePath)).toBe('berlin');
  },
);

describe('the command', () => {
  const xml = formatOsmXml({ nodes: [TOILET] });

  test('prints a count per category', async () => {
    const { stdout } = await runWithTemporaryFile('town.osm', xml, (filePath) =>
      runCommand(filePath, '--output', `${filePath}.ndjson`),
    );

    expect(stdout).toMatch(/toilet +1\n +water +0\n/);
  });

  test.each([
    ['missing', 'town.osm', xml, '.missing.osm'],
    ['truncated', 'town.osm', xml.slice(0, -10), ''],
    ['empty', 'town.osm', formatOsmXml({}), ''],
    ['non-OSM', 'town.osm.pbf', 'plain text', ''],
  ])('fails on a %s file and writes nothing', async (_case, fileName, content, pathSuffix) => {
    await runWithTemporaryFile(fileName, content, async (filePath) => {
      const result = runCommand(filePath + pathSuffix, '--output', `${filePath}.ndjson`);

      await expect(result).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(`cannot read ${filePath}`),
      });
      expect(existsSync(`${filePath}.ndjson`)).toBe(false);
    });
  });
});
