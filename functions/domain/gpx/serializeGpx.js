export const GPX_MIME_TYPE = 'application/gpx+xml';

// A parser turns a literal carriage return into a line feed.
const XML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\r': '&#13;' };
// XML 1.0 cannot represent other characters, not even as references.
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const MAX_FILE_NAME_LENGTH = 60;

function createTextElement(tagName, text) {
  const escapedText = text
    .replace(NON_XML_CHARACTERS, '')
    .replace(/[&<>\r]/g, (character) => XML_ESCAPES[character]);
  return `<${tagName}>${escapedText}</${tagName}>`;
}

/** GPX allows no exponent, which `String` uses below 0.000001. */
function formatDegrees(degrees) {
  const text = String(degrees);
  return text.includes('e') ? degrees.toFixed(24) : text;
}

function createWaypointElement({ name, lat, lon, note }) {
  const children = createTextElement('name', name) + (note ? createTextElement('desc', note) : '');
  return `  <wpt lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}">${children}</wpt>`;
}

/** Returns a GPX 1.1 document with one waypoint for each of `stops`, in their order. */
export function serializeGpx({ title, stops }) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Wayside" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${createTextElement('name', title)}</metadata>`,
    ...stops.map(createWaypointElement),
    '</gpx>',
    '',
  ].join('\n');
}

/** Returns a file name for `title` without path separators, quotes or control characters. */
export function getGpxFileName(title) {
  const words = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim();
  const stem = Array.from(words).slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
  return `${stem || 'trip'}.gpx`;
}
