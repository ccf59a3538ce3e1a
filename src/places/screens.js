export const PLACE_SCREENS = [];
