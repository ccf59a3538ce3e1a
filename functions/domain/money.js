// A cost is a number in the major unit of the trip's currency, or null when it is blank.
import currency from 'currency.js';
import { z } from 'zod';

// Dinars and rials divide into thousandths.
const COST_PRECISION = 3;
const TOTAL_PRECISION = 2;
// The sum of a full trip, counted in thousandths, stays below Number.MAX_SAFE_INTEGER.
const MAX_COST = 999_999_999;

// Code points of the digit zero in Arabic, Persian, Devanagari, Thai and full-width script.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xe50, 0xff10];
const ASCII_SEPARATORS = { '٫': '.', '．': '.', '，': ',' };
const GROUPING_ONLY_CHARACTERS = /[\s'’٬]/g;
// Groups of two digits are the Indian system, as in 1,23,456.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

export const costSchema = z
  .number('costInvalid')
  .min(0, 'costInvalid')
  .max(MAX_COST, 'costTooLarge')
  .refine((cost) => currency(cost, { precision: COST_PRECISION }).value === cost, 'costInvalid');

function convertToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero ? String(codePoint - zero) : (ASCII_SEPARATORS[character] ?? character);
}

function normalizeNumberText(text) {
  return Array.from(text.replace(GROUPING_ONLY_CHARACTERS, ''), convertToAscii).join('');
}

/** Returns '.' or ','. Hermes on iOS has no `formatToParts`, so this reads a formatted number. */
export function getDecimalSeparator(languageTag) {
  const sample = normalizeNumberText(new Intl.NumberFormat(languageTag).format(1.5));
  return sample.includes(',') ? ',' : '.';
}

/**
 * Returns the cost that `text` spells, null when it is blank, or NaN when it is not a number.
 * Both separators are understood in every locale. `decimalSeparator` decides only an ambiguous
 * text such as `1.234`.
 */
export function parseCost(text, decimalSeparator) {
  const numberText = normalizeNumberText(text);
  if (numberText === '') return null;

  const isAmbiguousDecimal = numberText.split(decimalSeparator).length === 2;
  if (GROUPED_INTEGER.test(numberText) && !isAmbiguousDecimal) {
    return Number(numberText.replace(/[.,]/g, ''));
  }

  const match = /^(.*?)(?:([.,])(\d*))?$/.exec(numberText);
  const [, integerText, separator, fractionText = ''] = match;
  const isGrouped = GROUPED_INTEGER.test(integerText) && !integerText.includes(separator);
  if (!isGrouped && !/^\d*$/.test(integerText)) return NaN;
  return Number(`${integerText.replace(/[.,]/g, '')}.${fractionText}`);
}

/** Returns the text of an input field that `parseCost` reads back as `cost`. */
export function formatCostInput(cost, decimalSeparator) {
  if (cost === null) return '';
  const hasOneDecimal = /\.\d$/.test(String(cost));
  return (hasOneDecimal ? cost.toFixed(2) : String(cost)).replace('.', decimalSeparator);
}

/** Returns the exact sum of the non-null `costs`, rounded to two decimals, or null without any. */
export function sumCosts(costs) {
  const knownCosts = costs.filter((cost) => cost != null);
  if (knownCosts.length === 0) return null;
  const sum = knownCosts.reduce(
    (subtotal, cost) => subtotal.add(cost),
    currency(0, { precision: COST_PRECISION }),
  );
  return currency(sum.value, { precision: TOTAL_PRECISION }).value;
}
