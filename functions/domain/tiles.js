// A page holds places of one cell as a JSON string:
//
//   { formatVersion, origin: [lat, lon], defaults, fragments, rows }
//
// A fragment is a partial place that rows share. A row is
//
//   [latOffset, lonOffset, filterFragment, hoursFragment, osmReference, updatedAt, name, ...fragments]
//
// with coordinates in 1e-7 degrees from `origin`, `updatedAt` in seconds and fragments by index.
// A field that equals its default is omitted, and so is an id that follows from `osmId`.
import isEqual from 'lodash.isequal';
import { FILTER_FIELDS } from './filters.js';
import { PLACE_DEFAULTS } from './place.js';
import { getOsmPlaceId } from './placeId.js';

const FORMAT_VERSION = 1;
// Even at three UTF-8 bytes a character, a page is far below Firestore's 1 MiB.
const TARGET_PAGE_LENGTH = 140_000;
const COORDINATE_SCALE = 1e7;
const HOURS_FIELDS = ['openingHours', 'schedule', 'timeZone'];
const OSM_TYPES = { n: 'node', w: 'way', r: 'relation' };

/**
 * What the map needs to filter and draw a place, without the cost of assembling it.
 * Entries with equal `traits` or `hours` share those objects, so results can be memoised by them.
 *
 * @typedef {object} TileEntry
 * @property {number} lat
 * @property {number} lon
 * @property {object} traits The place's `FILTER_FIELDS`, with defaults.
 * @property {object} hours The place's `openingHours`, `schedule` and `timeZone`, with defaults.
 */

function scaleCoordinate(degrees) {
  return Math.round(degrees * COORDINATE_SCALE);
}

function pickFields(fields, names) {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => names.includes(name)));
}

function splitIdentity({ id, osmId, ...fields }) {
  if (osmId && id === getOsmPlaceId(osmId)) {
    return { osmReference: osmId[0] + osmId.split('/')[1], fields };
  }
  return { osmReference: '', fields: { ...fields, id, osmId } };
}

function createPageWriter(firstPlace) {
  const origin = [scaleCoordinate(firstPlace.lat), scaleCoordinate(firstPlace.lon)];
  const defaults = { timeZone: firstPlace.timeZone };
  const fieldDefaults = { ...PLACE_DEFAULTS, ...defaults };
  const fragmentIndexes = new Map();
  const rows = [];
  let length = 0;

  function addFragment(fragment) {
    const json = JSON.stringify(fragment);
    if (!fragmentIndexes.has(json)) {
      fragmentIndexes.set(json, fragmentIndexes.size);
      length += json.length + 1;
    }
    return fragmentIndexes.get(json);
  }

  function addPlace({ lat, lon, updatedAt, name, ...place }) {
    const { osmReference, fields } = splitIdentity(place);
    const knownFields = Object.fromEntries(
      Object.keys(fields)
        .sort()
        .filter((field) => !isEqual(fields[field], fieldDefaults[field]))
        .map((field) => [field, fields[field]]),
    );
    const detailFields = Object.keys(knownFields).filter(
      (field) => !FILTER_FIELDS.includes(field) && !HOURS_FIELDS.includes(field),
    );
    const row = JSON.stringify([
      scaleCoordinate(lat) - origin[0],
      scaleCoordinate(lon) - origin[1],
      addFragment(pickFields(knownFields, FILTER_FIELDS)),
      addFragment(pickFields(knownFields, HOURS_FIELDS)),
      osmReference,
      updatedAt / 1000,
      name ?? '',
      ...detailFields.map((field) => addFragment({ [field]: knownFields[field] })),
    ]);
    rows.push(row);
    length += row.length + 1;
  }

  function serializePage() {
    const header = JSON.stringify({ formatVersion: FORMAT_VERSION, origin, defaults }).slice(1, -1);
    return `{${header},"fragments":[${[...fragmentIndexes.keys()].join()}],"rows":[${rows.join()}]}`;
  }

  return { addPlace, serializePage, isFull: () => length >= TARGET_PAGE_LENGTH };
}

/**
 * Returns the pages for the places of one cell. The result does not depend on their order.
 * A cell without places has one empty page, which tells a device with a cached copy to drop it.
 */
export function encodeTilePages(places) {
  const sortedPlaces = [...places].sort((a, b) => a.lat - b.lat || (a.id < b.id ? -1 : 1));
  const writers = [createPageWriter(sortedPlaces[0] ?? { lat: 0, lon: 0 })];
  for (const place of sortedPlaces) {
    if (writers.at(-1).isFull()) writers.push(createPageWriter(place));
    writers.at(-1).addPlace(place);
  }
  return writers.map((writer) => writer.serializePage());
}

/** Returns the `TileEntry` of each place on a page. Throws when `pageText` is not a page. */
export function parseTileEntries(pageText) {
  const { formatVersion, origin, defaults, fragments, rows } = JSON.parse(pageText);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`);
  }
  const [originLat, originLon] = origin;
  const traitDefaults = pickFields(PLACE_DEFAULTS, FILTER_FIELDS);
  const hoursDefaults = { ...pickFields(PLACE_DEFAULTS, HOURS_FIELDS), ...defaults };
  const traitsByIndex = new Array(fragments.length);
  const hoursByIndex = new Array(fragments.length);
  // Indexed access, because destructuring an array allocates an iterator for every row.
  return rows.map((row) => ({
    lat: (originLat + row[0]) / COORDINATE_SCALE,
    lon: (originLon + row[1]) / COORDINATE_SCALE,
    traits: (traitsByIndex[row[2]] ??= { ...traitDefaults, ...fragments[row[2]] }),
    hours: (hoursByIndex[row[3]] ??= { ...hoursDefaults, ...fragments[row[3]] }),
    row,
    fragments,
  }));
}

function assemblePlace({ lat, lon, traits, hours, row, fragments }) {
  const [osmReference, updatedAtSeconds, name, ...detailIndexes] = row.slice(4);
  const osmId = osmReference && `${OSM_TYPES[osmReference[0]]}/${osmReference.slice(1)}`;
  return Object.assign(
    { ...PLACE_DEFAULTS, ...traits, ...hours, lat, lon },
    { name: name || null, updatedAt: Math.round(updatedAtSeconds * 1000) },
    osmId && { id: getOsmPlaceId(osmId), osmId },
    ...detailIndexes.map((index) => fragments[index]),
  );
}

const placesByEntry = new WeakMap();

/** Returns the complete `Place` of a `TileEntry`; the same object on every call. */
export function getEntryPlace(entry) {
  if (!placesByEntry.has(entry)) placesByEntry.set(entry, assemblePlace(entry));
  return placesByEntry.get(entry);
}

/** Returns a string that identifies the place of a `TileEntry`, without hashing its id. */
export function getEntryKey(entry) {
  return entry.row[4] || getEntryPlace(entry).id;
}

/** Returns every `Place` on a page. */
export function decodeTilePage(pageText) {
  return parseTileEntries(pageText).map(getEntryPlace);
}
