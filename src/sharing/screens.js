export const SHARING_SCREENS = [];
