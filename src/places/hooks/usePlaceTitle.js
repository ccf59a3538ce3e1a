import { getPlaceTitle } from '../placeTitle.js';
import { useTextContext } from './useTextContext.js';

/** Returns the title of the place, as seen under the optional category. */
export function usePlaceTitle(place, category) {
  return getPlaceTitle(place, category, useTextContext());
}
