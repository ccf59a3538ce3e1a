export const PIN_SIZE = 32;
export const SELECTED_PIN_SIZE = 50;
// The dot lies below the pins, so that it never takes the tap meant for the nearest one.
export const Z_INDEXES = { locationDot: 1, pin: 2, selectedPin: 3 };
