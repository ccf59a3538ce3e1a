import fc from 'fast-check';
import { costSchema, formatCostInput, getDecimalSeparator, parseCost, sumCosts } from './money.js';

describe.each(['.', ','])('parseCost with the decimal separator "%s"', (decimalSeparator) => {
  test.each([
    ['12', 12],
    ['0', 0],
    ['12,50', 12.5],
    ['12.5', 12.5],
    [',5', 0.5],
    ['12,', 12],
    ['0,125', 0.125],
    ['1234.567', 1234.567],
    ['1.234,50', 1234.5],
    ['1,234.50', 1234.5],
    ['1,234.567', 1234.567],
    ['1.234.567', 1234567],
    ['1,23,456.50', 123456.5],
    ['1 234,50', 1234.5],
    ['1’234.50', 1234.5],
    ['١٢٫٥', 12.5],
    ['१२.५', 12.5],
    ['１２．５', 12.5],
  ])('reads %s as %d', (text, expectedCost) => {
    expect(parseCost(text, decimalSeparator)).toBe(expectedCost);
  });

  test.each(['', '  '])('reads the blank text "%s" as null', (text) => {
    expect(parseCost(text, decimalSeparator)).toBeNull();
  });

  test.each(['abc', '-5', '1e3', '.', '1,2,3', '1.2,50', '1,234,5', '12 €'])(
    'reads %s as NaN',
    (text) => {
      expect(parseCost(text, decimalSeparator)).toBeNaN();
    },
  );

  test('reads back every cost that formatCostInput writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 999_999_999 }), (thousandths) => {
        const cost = thousandths / 1000;
        return parseCost(formatCostInput(cost, decimalSeparator), decimalSeparator) === cost;
      }),
    );
  });
});

test.each([
  ['de', '1.234', 1234],
  ['de', '1,234', 1.234],
  ['en', '1.234', 1.234],
  ['en', '1,234', 1234],
  ['ar-EG', '1,234', 1234],
])('in locale %s the ambiguous %s is %d', (languageTag, text, expectedCost) => {
  expect(parseCost(text, getDecimalSeparator(languageTag))).toBe(expectedCost);
});

test('costs typed with a decimal comma add up, and a blank one is skipped', () => {
  const costs = ['12,50', '1.234,50', ''].map((text) => parseCost(text, getDecimalSeparator('de')));

  expect(costs).toEqual([12.5, 1234.5, null]);
  expect(sumCosts(costs)).toBe(1247);
});

test('a sum has no binary rounding error', () => {
  expect(sumCosts(Array(1000).fill(0.1))).toBe(100);
});

test('a sum is rounded once, after adding', () => {
  expect(sumCosts([0.504, 0.501])).toBe(1.01);
});

test('the sum of blank costs is null', () => {
  expect(sumCosts([null, null])).toBeNull();
});

test.each([0, 0.07, 1.005, 999_999_998.999])('costSchema accepts %d', (cost) => {
  expect(costSchema.safeParse(cost).success).toBe(true);
});

test.each([-1, 0.0001, 1e9, NaN, Infinity, '12'])('costSchema rejects %p', (cost) => {
  expect(costSchema.safeParse(cost).success).toBe(false);
});
