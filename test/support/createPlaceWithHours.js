import { compileSchedule } from '../../functions/catalogue/hours/compileSchedule.js';
import { createPlace } from './createPlace.js';

const COMPILED_AT_MS = Date.UTC(2027, 0, 10);

/** Returns a place in southern Germany whose schedule was compiled on 10 January 2027. */
export function createPlaceWithHours(openingHours, overrides) {
  const place = createPlace({ openingHours, timeZone: 'Europe/Berlin', ...overrides });
  return { ...place, schedule: compileSchedule(place, COMPILED_AT_MS) };
}
