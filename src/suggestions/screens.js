export const SUGGESTION_SCREENS = [];
