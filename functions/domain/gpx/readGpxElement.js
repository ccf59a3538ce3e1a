import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createGpxError } from './createGpxError.js';
import { removeInnerTrackPoints } from './removeInnerTrackPoints.js';

const PARSER_OPTIONS = {
  ignoreAttributes: false,
  removeNSPrefix: true,
  // "007" and "true" are names, not a number and a boolean.
  parseTagValue: false,
  // Trimming each part would drop the space in `Camp <![CDATA[& Bike]]>`.
  trimValues: false,
  // Without this, numeric references such as `&#252;` stay undecoded.
  htmlEntities: true,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
};
const GPX_START_TAG = /<(?:[\w.-]+:)?gpx[\s/>]/;

function decodeBytes(bytes) {
  const encoding = getEncoding(bytes, { defaultEncoding: 'UTF-8' });
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw createGpxError('invalid-encoding', `bytes must be valid ${encoding}`, { encoding });
  }
}

function createMalformedError(text) {
  const xml = text.trimStart();
  const { msg, line } = XMLValidator.validate(xml).err;
  const skippedLineCount = text.slice(0, text.length - xml.length).split('\n').length - 1;
  // The validator has no useful line for the tags that a cut-off file leaves open.
  if (!/<\/(?:[\w.-]+:)?gpx\s*>/.test(xml)) {
    return createGpxError('truncated', `XML has no closing gpx tag: ${msg}`);
  }
  const details = { line: line + skippedLineCount };
  return createGpxError('malformed', `XML is malformed at line ${details.line}: ${msg}`, details);
}

function parseXml(xml) {
  try {
    return new XMLParser(PARSER_OPTIONS).parse(xml);
  } catch (error) {
    // The parser refuses deep nesting, external entities and reserved tag names.
    throw createGpxError('not-gpx', `XML is not supported: ${error.message}`);
  }
}

/**
 * Returns the root element of a well-formed GPX file, or throws. Each child is an array under its
 * local name, an attribute is `@_name`, and text is `#text`.
 */
export function readGpxElement(bytes) {
  const text = decodeBytes(bytes);
  // The validator rejects white space before the XML declaration, which some producers write.
  const xml = removeInnerTrackPoints(text.trimStart());
  if (xml === '') throw createGpxError('empty', 'file has no content');
  if (!GPX_START_TAG.test(xml)) throw createGpxError('not-gpx', 'file has no gpx element');
  // The parser alone accepts a truncated file and returns some of its waypoints.
  if (XMLValidator.validate(xml) !== true) throw createMalformedError(text);
  const gpx = parseXml(xml).gpx?.[0];
  if (!gpx) throw createGpxError('not-gpx', 'root element must be gpx');
  return gpx;
}
