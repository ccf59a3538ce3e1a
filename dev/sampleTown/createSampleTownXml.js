import { XMLBuilder } from 'fast-xml-parser';
import { createWays } from './createWays.js';
import { RIVER_HALF_WIDTH, SETTLEMENTS, createRandom, getRiverEast, toPoint } from './layout.js';
import { LANDMARKS, NAME_WORDS, PLACE_TEMPLATES } from './placeTemplates.js';

const EDIT_TIMESTAMP = '2026-03-03T10:00:00Z';
const TOWN_SHARE = 0.75;

function createPlaceNodes() {
  const getRandom = createRandom(1_234_567);
  const pickValue = (values) => values[Math.floor(getRandom() * values.length)];

  function pickPosition(spread) {
    const settlement = getRandom() < TOWN_SHARE ? SETTLEMENTS[0] : pickValue(SETTLEMENTS.slice(1));
    const angle = getRandom() * 2 * Math.PI;
    const distance = settlement.radius * spread * (0.14 + 0.8 * getRandom());
    const east = settlement.east + distance * Math.cos(angle);
    const north = settlement.north + distance * Math.sin(angle);
    const isInRiver = Math.abs(east - getRiverEast(north)) < 2 * RIVER_HALF_WIDTH;
    return isInRiver ? pickPosition(spread) : { east, north };
  }

  function pickTags(templateTags) {
    const entries = Object.entries(templateTags)
      .map(([key, values]) => [key, pickValue([values].flat())])
      .filter(([, value]) => value !== null)
      .map(([key, value]) => [key, value.replace('{}', pickValue(NAME_WORDS))]);
    return Object.fromEntries(entries);
  }

  return PLACE_TEMPLATES.flatMap(({ count, spread = 1, tags }) =>
    Array.from({ length: count }, () => ({ ...pickPosition(spread), tags: pickTags(tags) })),
  );
}

function toTagElements(tags = {}) {
  return Object.entries(tags).map(([key, value]) => ({ $k: key, $v: value }));
}

/** Returns the sample town as an OpenStreetMap XML document, the same on every call. */
export function createSampleTownXml() {
  const nodeElements = [];

  function addNode(node) {
    const { lat, lon } = toPoint(node);
    const id = nodeElements.length + 1;
    nodeElements.push({
      $id: id,
      $version: 1,
      $timestamp: EDIT_TIMESTAMP,
      $lat: lat.toFixed(7),
      $lon: lon.toFixed(7),
      tag: toTagElements(node.tags),
    });
    return id;
  }

  const settlementNodes = SETTLEMENTS.map(({ name, kind, population, east, north }) => ({
    east,
    north,
    tags: { place: kind, name, population },
  }));
  [...LANDMARKS, ...settlementNodes, ...createPlaceNodes()].forEach(addNode);

  const wayElements = createWays().map(({ vertices, isClosed, tags }, index) => {
    const nodeIds = vertices.map(addNode);
    if (isClosed) nodeIds.push(nodeIds[0]);
    return {
      $id: index + 1,
      $version: 1,
      nd: nodeIds.map((id) => ({ $ref: id })),
      tag: toTagElements(tags),
    };
  });

  const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '$',
    suppressEmptyNode: true,
    format: true,
  });
  return builder.build({ osm: { $version: '0.6', node: nodeElements, way: wayElements } });
}
