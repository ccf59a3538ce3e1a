// Converts between a place's `openingHours` and the value of the day-and-time editor.
import { z } from 'zod';
import { placeFieldSchemas } from '../../../functions/domain/suggestion.js';
import {
  ALWAYS_OPEN,
  parseTimeOfDay,
  parseWeeklyHours,
  serializeWeeklyHours,
} from '../../../functions/domain/weeklyHours.js';

export const DEFAULT_PERIOD = { days: [0, 1, 2, 3, 4], opensAt: '', closesAt: '' };

const timeSchema = z
  .string()
  .transform(parseTimeOfDay)
  .pipe(z.string('suggestions.validation.timeInvalid'));

const periodSchema = z.object({
  days: z.array(z.int()).min(1, 'suggestions.validation.daysRequired'),
  opensAt: timeSchema.transform((time) => (time === '24:00' ? '00:00' : time)),
  closesAt: timeSchema,
});

/** Yields the `openingHours` to suggest, or undefined in the mode that keeps the stored value. */
export const hoursInputSchema = z
  .discriminatedUnion('mode', [
    z.object({ mode: z.enum(['always', 'unknown', 'stored']) }),
    z.object({
      mode: z.literal('weekly'),
      periods: z.array(periodSchema).min(1),
      isClosedOnHolidays: z.boolean(),
    }),
  ])
  .transform((hours) => {
    if (hours.mode === 'weekly') return serializeWeeklyHours(hours);
    return { always: ALWAYS_OPEN, unknown: null }[hours.mode];
  })
  .pipe(placeFieldSchemas.openingHours.optional());

/** The mode is `stored` for a value with rules that the editor cannot show, such as seasons. */
export function createHoursInput(openingHours) {
  const blankHours = { periods: [DEFAULT_PERIOD], isClosedOnHolidays: false };
  if (!openingHours) return { ...blankHours, mode: 'unknown' };
  if (openingHours === ALWAYS_OPEN) return { ...blankHours, mode: 'always' };
  const weeklyHours = parseWeeklyHours(openingHours);
  return weeklyHours ? { ...weeklyHours, mode: 'weekly' } : { ...blankHours, mode: 'stored' };
}
