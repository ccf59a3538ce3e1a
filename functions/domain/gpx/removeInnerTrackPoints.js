// A track is nearly all of a large file, and an import needs only its two ends. The pattern below
// matches a track point only if it is well-formed, so anything damaged is left for the validator.

const NAME = '[A-Za-z_][\\w.:-]*';
const ATTRIBUTES = `(?:\\s+${NAME}=(?:"[^"<&]*"|'[^'<&]*'))*\\s*`;
const TEXT = '[^<&]*';
const TRACK_POINT_NAME = '(?:[A-Za-z_][\\w.-]*:)?trkpt';
// Garmin nests deepest: trkpt > extensions > TrackPointExtension > hr.
const MAX_DEPTH = 4;

// The element at `depth` captures its name in group number `depth`, for the closing tag.
function createElementPattern(namePattern, depth) {
  const children = depth < MAX_DEPTH ? `(?:${createElementPattern(NAME, depth + 1)}${TEXT})*` : '';
  return `<(${namePattern})${ATTRIBUTES}(?:/>|>${TEXT}${children}</\\${depth}>)`;
}

const CDATA_OR_COMMENT = '<!\\[CDATA\\[[^]*?(?:\\]\\]>|$)|<!--[^]*?(?:-->|$)';
const FOLLOWED_TRACK_POINT = `${createElementPattern(TRACK_POINT_NAME, 1)}\\s*(?=<\\1\\s)`;
const TOKEN_PATTERN = new RegExp(`${CDATA_OR_COMMENT}|${FOLLOWED_TRACK_POINT}`, 'g');

/** Returns `xml` with only the first and last of each run of `trkpt` elements. */
export function removeInnerTrackPoints(xml) {
  const keptParts = [];
  let keptStartIndex = 0;
  let previousPointEndIndex = -1;
  for (const { 0: token, 1: trackPointName, index } of xml.matchAll(TOKEN_PATTERN)) {
    if (!trackPointName) continue;
    if (index === previousPointEndIndex) {
      keptParts.push(xml.slice(keptStartIndex, index));
      keptStartIndex = index + token.length;
    }
    previousPointEndIndex = index + token.length;
  }
  return keptParts.join('') + xml.slice(keptStartIndex);
}
