import { z } from 'zod';
import { formatCoordinates, parseCoordinates } from '../../../functions/domain/coordinates.js';
import { formatCostInput, parseCost } from '../../../functions/domain/money.js';
import { STOP_FIELD_SCHEMAS } from '../../../functions/domain/trip.js';

/** Returns the schema that turns the form's texts into values that the stop's own rules check. */
export function createStopFormSchema(decimalSeparator) {
  const { lat, lon, estCost, ...unchangedSchemas } = STOP_FIELD_SCHEMAS;
  return z.object({
    ...unchangedSchemas,
    point: z
      .string()
      .trim()
      .min(1, 'pointRequired')
      .transform(parseCoordinates)
      .pipe(z.object({ lat, lon }, 'pointInvalid')),
    estCost: z
      .string()
      .transform((text) => parseCost(text, decimalSeparator))
      .pipe(estCost),
  });
}

/** `stop` has no `name`, `lat` or `lon` when it is new. */
export function getStopFormValues(stop, decimalSeparator) {
  return {
    placeId: stop.placeId,
    name: stop.name ?? '',
    point: stop.lat === undefined ? '' : formatCoordinates(stop),
    date: stop.date,
    note: stop.note,
    estCost: formatCostInput(stop.estCost, decimalSeparator),
  };
}

/** Returns the stop fields for the parsed `values` of the form, or for some of them. */
export function getStopFields({ point, ...values }) {
  return { ...values, ...point };
}
