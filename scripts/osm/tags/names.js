import { parseText } from './tagValues.js';

const LANGUAGE_KEY_PATTERN = /^name:([a-z]{2})$/;
// Other languages and scripts, such as `name:gsw` and `name:ja-Latn`, but not `name:etymology`.
const ALTERNATE_KEY_PATTERN =
  /^((int|alt|short|official|loc)_name|brand:[a-z]{2}|name:[a-z]{2,3}([-_][A-Za-z]+)?)$/;
// The app's locale, and the key under which most mappers record that language.
const FALLBACK_KEYS = { nb: 'name:no', zh: 'name:zh-Hans' };

function getLocalizedNames(tags, name) {
  const languageKeys = Object.keys(tags).flatMap((key) => {
    const languageCode = key.match(LANGUAGE_KEY_PATTERN)?.[1];
    return languageCode ? [[languageCode, key]] : [];
  });
  const keysByLanguage = { ...FALLBACK_KEYS, ...Object.fromEntries(languageKeys) };
  return Object.fromEntries(
    Object.entries(keysByLanguage)
      .map(([languageCode, key]) => [languageCode, parseText(tags[key])])
      .filter(([, localizedName]) => localizedName && localizedName !== name),
  );
}

/** Returns `{ name, localizedNames, alternateNames }`; alternate names are only searched. */
export function getNames(tags) {
  const name = parseText(tags.name ?? tags.int_name ?? tags['name:en']) ?? null;
  const localizedNames = getLocalizedNames(tags, name);
  const displayedNames = [name, ...Object.values(localizedNames)];
  const alternateNames = Object.keys(tags)
    .filter((key) => ALTERNATE_KEY_PATTERN.test(key))
    .flatMap((key) => tags[key].split(';').map(parseText))
    .filter((alternateName) => alternateName && !displayedNames.includes(alternateName));
  return { name, localizedNames, alternateNames: [...new Set(alternateNames)] };
}

/** Returns `brand` and `operator`, each unless it repeats the name. */
export function getOwnerNames(tags, name) {
  const parseOwnerName = (value) => (value === name ? undefined : parseText(value));
  return { brand: parseOwnerName(tags.brand), operator: parseOwnerName(tags.operator) };
}

/** Returns a line such as `Market Street 3, Vaduz`, or null. */
export function getAddress(tags) {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const streetLine = street && [street, tags['addr:housenumber']].filter(Boolean).join(' ');
  return parseText([streetLine, tags['addr:city']].filter(Boolean).join(', ')) ?? null;
}
