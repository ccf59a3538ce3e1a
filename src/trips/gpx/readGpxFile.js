import { assertGpxSize, parseGpx } from '../../../functions/domain/gpx/parseGpx.js';
import {
  MAX_STOP_NAME_LENGTH,
  MAX_STOP_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../functions/domain/trip.js';
import { truncateText } from '../services/truncateText.js';

function createStopFields({ name, lat, lon, note }) {
  return {
    name: truncateText(name, MAX_STOP_NAME_LENGTH),
    lat,
    lon,
    note: truncateText(note, MAX_STOP_NOTE_LENGTH),
  };
}

/**
 * Reads a picked `file` and returns what the preview shows:
 * `{ fileName, title, source, stops, skippedWaypoints, hasTruncatedText }`. Throws as `parseGpx`.
 */
export async function readGpxFile(file, getDefaultName) {
  assertGpxSize(file.byteCount ?? 0);
  const { waypoints, title, ...result } = parseGpx(await file.readBytes(), { getDefaultName });
  const stops = waypoints.map(createStopFields);
  return {
    ...result,
    fileName: file.name,
    title: truncateText(title ?? file.name.replace(/(\.(gpx|xml))+$/i, ''), MAX_TITLE_LENGTH),
    stops,
    hasTruncatedText: stops.some(
      ({ name, note }, index) => name !== waypoints[index].name || note !== waypoints[index].note,
    ),
  };
}
