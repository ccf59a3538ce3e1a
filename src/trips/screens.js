export const TRIP_SCREENS = [];
