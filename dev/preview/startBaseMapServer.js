import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import createTileIndex from 'geojson-vt';

const MAJOR_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const MINOR_ROADS = ['tertiary', 'residential', 'unclassified', 'living_street', 'pedestrian'];
const TAG_FILTERS = [
  `w/highway=${[...MAJOR_ROADS, ...MINOR_ROADS]}`,
  'wr/natural=water,wood',
  'wr/leisure=park',
  'wr/landuse=forest',
  'n/place=city,town,village',
];
const MIN_MINOR_ROAD_ZOOM = 12;

function getLayerName({ geometry, properties }) {
  if (geometry.type === 'Point')
    return ['city', 'town', 'village'].includes(properties.place) && 'label';
  if (geometry.type === 'MultiPolygon')
    return !properties.highway && (properties.natural === 'water' ? 'water' : 'park');
  if (MAJOR_ROADS.includes(properties.highway)) return 'majorRoad';
  return MINOR_ROADS.includes(properties.highway) && 'road';
}

async function readFeatures(osmPath, temporaryDirectory) {
  const filteredPath = path.join(temporaryDirectory, 'base-map.osm.pbf');
  await promisify(execFile)('osmium', ['tags-filter', osmPath, ...TAG_FILTERS, '-o', filteredPath]);
  const exporter = spawn('osmium', [
    'export',
    filteredPath,
    '-f',
    'geojsonseq',
    '-x',
    'print_record_separator=false',
  ]);
  const features = [];
  for await (const line of createInterface({ input: exporter.stdout })) {
    const feature = JSON.parse(line);
    const layer = getLayerName(feature);
    const name = layer === 'label' ? feature.properties.name : undefined;
    if (layer) features.push({ ...feature, properties: { layer, name } });
  }
  return features;
}

/** Serves the streets, parks and water of `osmPath` as vector tiles. Resolves with its URL. */
export async function startBaseMapServer({ osmPath, temporaryDirectory, addCleanup }) {
  const features = await readFeatures(osmPath, temporaryDirectory);
  const tileIndex = createTileIndex(
    { type: 'FeatureCollection', features },
    { maxZoom: 20, buffer: 1024 },
  );

  const server = createServer((request, response) => {
    const [zoom, x, y] = request.url.slice(1).split('/').map(Number);
    const tileFeatures = (tileIndex.getTile(zoom, x, y)?.features ?? []).filter(
      ({ tags }) => tags.layer !== 'road' || zoom >= MIN_MINOR_ROAD_ZOOM,
    );
    response.writeHead(200, {
      'Content-Type': 'application/json',
      'Access-Control-Allow-Origin': '*',
    });
    response.end(JSON.stringify(tileFeatures));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}
