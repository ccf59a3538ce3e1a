export const GPX_SCREENS = [];
