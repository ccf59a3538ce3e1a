import lookUpTimeZone from '@photostructure/tz-lookup';
import { compileSchedule } from './hours/compileSchedule.js';

/** Returns `place` with its `timeZone`, and with the `schedule` that is valid from `nowMs`. */
export function compilePlace(place, nowMs) {
  const { openingHours, lat, lon } = place;
  const timeZone = place.timeZone ?? lookUpTimeZone(lat, lon);
  const schedule = compileSchedule({ openingHours, lat, lon, timeZone }, nowMs);
  return { ...place, timeZone, schedule };
}
