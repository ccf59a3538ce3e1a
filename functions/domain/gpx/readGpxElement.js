import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createGpxError } from './createGpxError.js';
import { removeInnerTrackPoints } from './removeInnerTrackPoints.js';

const PARSER_OPTIONS = {
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  // "007" and "true" are names, not a number and a boolean.
  parseTagValue: false,
  // Trimming each part would drop the space in `Camp <![CDATA[& Bike]]>`.
  trimValues: false,
  // Without this, numeric references such as `&#252;` stay undecoded.
  htmlEntities: true,
  // Keeps text around child elements in sequence, as in `Open <b>daily</b> 9-5`.
  preserveOrder: true,
};
const LINE_ENDING_ELEMENTS = ['br', 'p', 'div', 'li', 'tr'];
const GPX_START_TAG = /<(?:[\w.-]+:)?gpx[\s/>]/;

function decodeBytes(bytes) {
  // Past the first tag, the sniffer would obey an HTML `<meta charset>` in a description.
  const maxBytes = bytes.indexOf('>'.charCodeAt(0)) + 1;
  const encoding = getEncoding(bytes, { defaultEncoding: 'UTF-8', maxBytes });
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

/** Returns the child elements of `element` with the local `name`. `element` may be absent. */
export function getChildren(element, name) {
  return (element?.nodes ?? [])
    .filter((node) => name in node)
    .map((node) => ({ nodes: node[name], attributes: node[':@'] ?? {} }));
}

function getNodeText({ ':@': attributes, ...node }) {
  const [[name, content]] = Object.entries(node);
  if (name === '#text') return content;
  const text = content.map(getNodeText).join('');
  return LINE_ENDING_ELEMENTS.includes(name) ? `${text}\n` : text;
}

/** Returns the trimmed text of the first child `name`, including that of its descendants. */
export function getChildText(element, name) {
  const nodes = getChildren(element, name)[0]?.nodes ?? [];
  return nodes.map(getNodeText).join('').trim();
}

/** Returns the root `{ nodes, attributes }` of a well-formed GPX file, or throws. */
export function readGpxElement(bytes) {
  const text = decodeBytes(bytes);
  // The validator rejects white space before the XML declaration, which some producers write.
  const xml = removeInnerTrackPoints(text.trimStart());
  if (xml === '') throw createGpxError('empty', 'file has no content');
  if (!GPX_START_TAG.test(xml)) throw createGpxError('not-gpx', 'file has no gpx element');
  // The parser alone accepts a truncated file and returns some of its waypoints.
  if (XMLValidator.validate(xml) !== true) throw createMalformedError(text);
  const [gpx] = getChildren({ nodes: parseXml(xml) }, 'gpx');
  if (!gpx) throw createGpxError('not-gpx', 'root element must be gpx');
  return gpx;
}
