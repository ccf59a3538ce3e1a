import anyAscii from 'any-ascii';

export const MAX_QUERY_LENGTH = 100;

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, whose names are written without spaces.
const UNSPACED_RANGES =
  '\\u0e01-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3041-\\u30fa\\u30fc' +
  '\\u3400-\\u9fff\\uac00-\\ud7af';
const SPACED_TEXT_PATTERN = new RegExp(`[^${UNSPACED_RANGES}\\u0000-\\u007f]+`, 'g');
const TOKEN_PATTERN = new RegExp(`[a-z0-9]+|[${UNSPACED_RANGES}]`, 'g');
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

function convertToHiragana(katakana) {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);
}

/**
 * Splits `text` into tokens without case, diacritics, ligatures or punctuation. A token is a word
 * transliterated to ASCII, or one character of a script that is written without spaces.
 */
export function tokenizeSearchText(text) {
  const foldedText = text
    .normalize('NFKC')
    .replace(KATAKANA_PATTERN, convertToHiragana)
    .replace(SPACED_TEXT_PATTERN, (spacedText) => anyAscii(spacedText))
    .replace(/['`]/g, '')
    .toLowerCase();
  return foldedText.match(TOKEN_PATTERN) ?? [];
}

/** Returns the form in which names and queries are compared: `Đà Nẵng` gives `danang`. */
export function foldSearchText(text) {
  return tokenizeSearchText(text).join('');
}

/** Returns true when `query` has two letters, or one character of a script without spaces. */
export function isSearchableQuery(query) {
  return !/^[a-z0-9]?$/.test(foldSearchText(query));
}
