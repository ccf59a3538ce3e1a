// Readers for the values of OpenStreetMap tags. `tags` maps keys to strings.

const MAX_TEXT_LENGTH = 255;

const TAG_VALUES_BY_ACCESS = {
  public: ['yes', 'public', 'permissive'],
  customers: ['customers', 'customer', 'guests', 'visitors', 'destination'],
  key: ['key'],
  permit: ['permit', 'network'],
  private: [
    ...['private', 'no', 'employees', 'staff', 'residents', 'students', 'members'],
    ...['delivery', 'emergency', 'official', 'military', 'agricultural', 'forestry'],
  ],
};

/** Returns the items of a semicolon-separated value, in lower case. */
export function splitValues(value) {
  return value ? value.split(';').map((item) => item.trim().toLowerCase()) : [];
}

export function hasValue(tags, key, expectedValues) {
  return key in tags && parseEnum(tags[key], expectedValues) !== undefined;
}

/** Returns the first item of `value` that is one of `allowedValues`, or undefined. */
export function parseEnum(value, allowedValues) {
  return splitValues(value).find((item) => allowedValues.includes(item));
}

/** Returns true for one of `trueValues`, false for `no` and undefined for anything else. */
export function parseBoolean(value, trueValues = ['yes', 'designated', 'only']) {
  if (parseEnum(value, trueValues)) return true;
  return value === 'no' ? false : undefined;
}

export function parseText(value) {
  return value?.trim().slice(0, MAX_TEXT_LENGTH) || undefined;
}

/** Returns a place's `access`, `private`, or undefined. In a list the most open value counts. */
export function parseAccess(value) {
  if (!value) return undefined;
  return Object.keys(TAG_VALUES_BY_ACCESS).find((access) =>
    parseEnum(value, TAG_VALUES_BY_ACCESS[access]),
  );
}

export function parseWheelchair(value) {
  if (value === 'designated') return 'yes';
  return parseEnum(value, ['yes', 'limited', 'no']) ?? 'unknown';
}

/** Returns `{ fee, feeAmount, feeCondition }` from `fee`, `fee:conditional` and `charge`. */
export function parseFee(tags, keyPrefix = '') {
  const value = tags[`${keyPrefix}fee`];
  // Besides `yes` and `no`, mappers put paid hours and prices into `fee`.
  const [paidHours, price] = /\d:\d\d/.test(value) ? [value, undefined] : [undefined, value];
  const feeCondition = parseText(paidHours ?? tags[`${keyPrefix}fee:conditional`]);
  const feeAmount = [tags[`${keyPrefix}charge`], price].find((text) => /[1-9]/.test(text)) ?? null;
  // A place that is paid at some times must not pass "free only".
  if (!feeCondition && ['no', 'donation'].includes(value)) return { fee: 'no', feeAmount: null };
  const isPaid = ['yes', 'interval'].includes(value) || feeCondition || feeAmount;
  return { fee: isPaid ? 'yes' : 'unknown', feeAmount, feeCondition };
}

/** Returns metres for `2.1`, `2,1 m`, `7 ft` or `6'11"`, and undefined for any other value. */
export function parseLengthMeters(value = '') {
  const metricMatch = value.match(/^(\d+(?:[.,]\d+)?) ?m?$/);
  if (metricMatch) return Number(metricMatch[1].replace(',', '.')) || undefined;
  const imperialMatch = value.match(/^(\d+) ?(?:'|ft) ?(?:(\d+) ?(?:"|in))?$/);
  if (!imperialMatch) return undefined;
  const inches = Number(imperialMatch[1]) * 12 + Number(imperialMatch[2] ?? 0);
  // Rounded down: a vehicle that fits the stated height must fit the real one.
  return Math.floor(inches * 2.54) / 100 || undefined;
}

function isKnownValue(value) {
  if (value === undefined) return false;
  return value === null || typeof value !== 'object' || Object.keys(value).length > 0;
}

/** Returns the entries of `groups` in one object, except undefined, empty arrays and empty objects. */
export function mergeKnownValues(groups) {
  const knownValues = {};
  for (const group of groups) {
    for (const key of Object.keys(group)) {
      if (isKnownValue(group[key])) knownValues[key] = group[key];
    }
  }
  return knownValues;
}
