// A document's `searchKeys` are the prefixes of each folded name, from each of its tokens on:
// "Alte Post" has `al` … `altepost` and `po` … `post`. One `array-contains` filter therefore finds
// a phrase that starts at any word, or at any character of a Chinese or Japanese name.
import { tokenizeSearchText } from '../../domain/searchText.js';

const MIN_KEY_BYTE_COUNT = 2;
// 15 letters or 5 ideographs. The rest of a longer query is compared in memory.
const MAX_KEY_BYTE_COUNT = 15;
const MAX_KEY_COUNT = 1000;
const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };

function spellOutUmlauts(name) {
  return name.toLowerCase().replace(/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut]);
}

/** Returns the names by which a place or locality is found, most important first. */
export function listNames({ name, localizedNames = {}, alternateNames = [], brand }) {
  const names = [name, localizedNames.en, brand, ...Object.values(localizedNames)];
  const knownNames = [...names, ...alternateNames].filter(Boolean);
  return [...new Set([...knownNames, ...(name ? [spellOutUmlauts(name)] : [])])];
}

function listPrefixKeys(foldedText) {
  const keys = [];
  for (let length = 1; length <= foldedText.length; length += 1) {
    const prefix = foldedText.slice(0, length);
    const byteCount = Buffer.byteLength(prefix);
    if (byteCount > MAX_KEY_BYTE_COUNT) break;
    if (byteCount >= MIN_KEY_BYTE_COUNT) keys.push(prefix);
  }
  return keys;
}

/** Returns the key of the names that contain `tokens` as a phrase; undefined for one letter. */
export function getPhraseKey(tokens) {
  return listPrefixKeys(tokens.join('')).at(-1);
}

/** Returns the key of the names that equal `tokens`. */
export function getExactKey(tokens) {
  return `=${tokens.join('')}`;
}

export function listSearchKeys(names) {
  const keys = names
    .map(tokenizeSearchText)
    .filter((tokens) => tokens.length > 0)
    .flatMap((tokens) => [
      getExactKey(tokens),
      ...tokens.flatMap((_, index) => listPrefixKeys(tokens.slice(index).join(''))),
    ]);
  return [...new Set(keys)].slice(0, MAX_KEY_COUNT);
}
