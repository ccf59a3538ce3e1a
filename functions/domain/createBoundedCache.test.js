import { createBoundedCache } from './createBoundedCache.js';

test('a value is computed once, even when it is null', () => {
  const cache = createBoundedCache(2);
  const computeValue = jest.fn(() => null);

  ['a', 'a'].forEach((key) => cache.getOrCompute(key, computeValue));

  expect(computeValue).toHaveBeenCalledTimes(1);
});

test('a full cache drops its entries', () => {
  const cache = createBoundedCache(2);
  const computeValue = jest.fn((key) => key);

  ['a', 'b', 'c', 'a'].forEach((key) => cache.getOrCompute(key, computeValue));

  expect(computeValue).toHaveBeenCalledTimes(4);
});
