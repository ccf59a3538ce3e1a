export const FAVOURITE_SCREENS = [];
