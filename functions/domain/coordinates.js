const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Degrees, then optional minutes and seconds. Without their marks, the parts need a hemisphere.
const MARKED_ANGLE = String.raw`[+-]?${NUMBER}\s*°(?:\s*${NUMBER}\s*'(?:\s*${NUMBER}\s*")?)?`;
const PLAIN_ANGLE = String.raw`[+-]?${NUMBER}`;
const SPACED_ANGLE = String.raw`${NUMBER}(?:(?:\s*°\s*|\s+)${NUMBER}'?(?:\s+${NUMBER}"?)?)?`;
const ANGLE = `(?:${MARKED_ANGLE}|${PLAIN_ANGLE})`;
const HEMISPHERE_ANGLE = `(?:${MARKED_ANGLE}|${SPACED_ANGLE})`;
const SEPARATOR = String.raw`(?:\s*[;/]\s*|\s*,\s+|\s+,?)`;
const OPTIONAL_SEPARATOR = String.raw`\s*[,;/]?\s*`;

const PAIR_PATTERNS = [
  // 46.5, 7.25 or 46,5 7,25 or 46°30' 7°15'
  `(${ANGLE})${SEPARATOR}(${ANGLE})`,
  // 46.5,7.25 or 46,5,7,25. With no separator but commas, "46,5" is one number and not a pair.
  String.raw`([+-]?\d+\.\d+°?),([+-]?\d+(?:\.\d+)?°?)`,
  String.raw`([+-]?\d+),([+-]?\d+\.\d+)`,
  String.raw`([+-]?\d+,\d+),([+-]?\d+,\d+)`,
  // 46°30'00"N 7°15'00"E
  String.raw`(${HEMISPHERE_ANGLE}\s*[NSEW])${OPTIONAL_SEPARATOR}(${HEMISPHERE_ANGLE}\s*[NSEW])`,
  // N 46° 30.000 E 007° 15.000
  String.raw`([NSEW]\s*${HEMISPHERE_ANGLE})${OPTIONAL_SEPARATOR}([NSEW]\s*${HEMISPHERE_ANGLE})`,
].map((pattern) => new RegExp(`^${pattern}$`));

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
// A link's marker comes before its camera position.
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]m?lat=${DECIMAL}&m?lon=${DECIMAL}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},[+ ]?${DECIMAL}`,
  `[?&]ll=${DECIMAL},${DECIMAL}`,
  `/(?:place|search)/${DECIMAL},[+ ]?${DECIMAL}`,
  `^geo:${DECIMAL},${DECIMAL}`,
  `/@${DECIMAL},${DECIMAL}`,
  String.raw`#map=[\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const MAX_PAIR_LENGTH = 100;

function createPoint(lat, lon) {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

function parseLink(link) {
  const decodedLink = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  // In this form, 0,0 is a placeholder and the query holds the destination.
  const searchedLink = decodedLink.replace(/^geo:0,0\?/i, '?');
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(searchedLink)).find(Boolean);
  return match ? createPoint(Number(match[1]), Number(match[2])) : null;
}

/** Replaces the typographic and localised variants of each digit and mark with the ASCII one. */
function normalizePair(text) {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[،、]/g, ', ')
    .replace(/٫/g, '.')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\b(LAT(ITUDE)?|LO?NG(ITUDE)?|LON|GPS)\b\s*[:=]?|[()[\]\u200e\u200f]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns signed degrees, or NaN when the minutes or seconds are out of range. */
function parseAngle(text) {
  const [degrees, minutes = 0, seconds = 0] = text
    .match(new RegExp(NUMBER, 'g'))
    .map((part) => Number(part.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SW]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function parsePair(text, isLabelledLongitudeFirst) {
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  const isLongitudeFirst = isLabelledLongitudeFirst || /[EW]/.test(match[1]);
  const [latText, lonText] = isLongitudeFirst ? [match[2], match[1]] : [match[1], match[2]];
  if (/[EW]/.test(latText) || /[NS]/.test(lonText)) return null;
  return createPoint(parseAngle(latText), parseAngle(lonText));
}

/**
 * Returns the { lat, lon } that text spells, or null. It accepts decimal degrees with a point or a
 * comma, degrees with minutes and seconds, hemisphere letters, geo: URIs and map links.
 */
export function parseCoordinates(text) {
  const link = /\bgeo:\S+|[a-z]\.[a-z]+\/\S+|:\/\/\S+/i.exec(text);
  if (link) return parseLink(link[0]);
  // Two bare integers, such as "24/7", are more likely part of a name.
  if (text.length > MAX_PAIR_LENGTH || /^\s*\d+[\s/]+\d+\s*$/.test(text)) return null;
  const isLabelledLongitudeFirst = /^\W*(lon|lng).*lat/i.test(text);
  return parsePair(normalizePair(text), isLabelledLongitudeFirst);
}

/** Returns degrees to about 10 cm, with a decimal point and no exponent in every locale. */
export function formatDegrees(degrees) {
  return String(Number(degrees.toFixed(6)));
}

/** Returns text such as "46.5, 7.25", which parseCoordinates and other map apps accept. */
export function formatCoordinates({ lat, lon }) {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`;
}
