import { readFileSync, readdirSync } from 'node:fs';
import { LOCALES } from '../../functions/domain/locales.js';
import { createI18n } from './createI18n.js';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// These forms can stand for one number, which a sentence may then spell out.
const SPELLED_OUT_FORM_PATTERN = /_(zero|one|two)$/;
const NUMBER_PLACEHOLDERS = ['{{count}}', '{{number}}', '{{formattedCount}}'];

const CATALOGS = [
  { localeDirectory: 'src/i18n/locales', sourceDirectories: ['src', 'functions/domain'] },
  {
    localeDirectory: 'functions/locales',
    sourceDirectories: ['functions/sharing', 'functions/web'],
  },
];

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function readMessages(localeDirectory, locale) {
  const messages = JSON.parse(readFileSync(`${localeDirectory}/${locale}.json`, 'utf8'));
  return Object.fromEntries(flattenMessages(messages));
}

function readSource(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => /(?<!\.test)\.js$/.test(name) && !name.includes('node_modules'))
    .map((name) => readFileSync(`${directory}/${name}`, 'utf8'))
    .join('\n');
}

function getBaseKey(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function getPlaceholders(key, message) {
  const placeholders = new Set(message.match(/{{[^}]*}}/g));
  if (SPELLED_OUT_FORM_PATTERN.test(key))
    NUMBER_PLACEHOLDERS.forEach((name) => placeholders.delete(name));
  return [...placeholders].sort();
}

/** Returns the keys that `locale` needs: those of English, with the language's own plural forms. */
function getExpectedKeys(englishMessages, locale) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const keys = Object.keys(englishMessages).flatMap((key) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map((form) => `${getBaseKey(key)}_${form}`)
      : key,
  );
  return [...new Set(keys)].sort();
}

/** Returns a pattern for each key that `source` builds, as in t(`categories.${category}`). */
function getDynamicKeyPatterns(source) {
  return [...source.matchAll(/(?:\bt\(\s*`|`(?=\w+\.))([^`]+)`/g)].map(
    ([, template]) =>
      new RegExp(`^${template.replaceAll('.', '\\.').replace(/\${[^}]+}/g, '([^.]+)')}$`),
  );
}

describe.each(CATALOGS)('$localeDirectory', ({ localeDirectory, sourceDirectories }) => {
  const englishMessages = readMessages(localeDirectory, 'en');
  const englishKeys = new Set(Object.keys(englishMessages).map(getBaseKey));
  const source = sourceDirectories.map(readSource).join('\n');

  test('every key in the source exists', () => {
    const usedKeys = [...source.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key);

    expect(usedKeys.filter((key) => !englishKeys.has(key))).toEqual([]);
  });

  test('every key is used', () => {
    const patterns = getDynamicKeyPatterns(source);
    const words = new Set(
      `${source}\n${readSource('functions')}\n${readSource('scripts')}`.match(/[\w-]+/g),
    );
    function isBuiltBySource(key) {
      return patterns.some((pattern) =>
        pattern
          .exec(key)
          ?.slice(1)
          .every((part) => words.has(part)),
      );
    }

    const unusedKeys = [...englishKeys].filter(
      (key) => !source.includes(`'${key}'`) && !isBuiltBySource(key),
    );

    // app.config.js reads the permission prompts.
    expect(unusedKeys.filter((key) => !key.startsWith('permissions.'))).toEqual([]);
  });

  describe.each(LOCALES)('%s', (locale) => {
    test('has every key and plural form, and no other', () => {
      const keys = Object.keys(readMessages(localeDirectory, locale)).sort();

      expect(keys).toEqual(getExpectedKeys(englishMessages, locale));
    });

    test('keeps every placeholder', () => {
      const changedEntries = Object.entries(readMessages(localeDirectory, locale)).filter(
        ([key, message]) => {
          const englishMessage =
            englishMessages[key] ?? englishMessages[`${getBaseKey(key)}_other`];
          return (
            String(getPlaceholders(key, message)) !==
            String(getPlaceholders(key, englishMessage ?? ''))
          );
        },
      );

      expect(changedEntries).toEqual([]);
    });

    test('has no blank message', () => {
      const entries = Object.entries(readMessages(localeDirectory, locale));

      expect(entries.filter(([, message]) => message.trim() === '')).toEqual([]);
    });
  });
});

test.each(LOCALES)('the app loads %s and no other locale', (locale) => {
  const i18n = createI18n(locale);

  expect(Object.keys(i18n.store.data)).toEqual([locale]);
  expect(i18n.t('tabs.Map')).toBe(readMessages('src/i18n/locales', locale)['tabs.Map']);
});
