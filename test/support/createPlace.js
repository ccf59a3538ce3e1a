import { randomUUID } from 'node:crypto';
import { PLACE_DEFAULTS } from '../../functions/domain/place.js';

/**
 * Returns a `Place`: an unnamed toilet unless `overrides` says otherwise. `categories` and
 * `hasToilet` follow from `category` and `facilities`.
 */
export function createPlace(overrides = {}) {
  const { category = 'toilet', facilities = {} } = overrides;
  const categories = overrides.categories ?? [...new Set([category, ...Object.keys(facilities)])];
  return {
    ...PLACE_DEFAULTS,
    id: randomUUID(),
    category,
    categories,
    lat: 47.6,
    lon: 9.9,
    hasToilet: categories.includes('toilet') ? true : null,
    updatedAt: Date.UTC(2026, 2, 3),
    ...overrides,
  };
}
