// The Hebrew and Arabic blocks, their presentation forms, and the mark that Intl puts in numbers.
const RTL_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f]/;
const LETTER_PATTERN = /\p{L}/gu;
const COORDINATES_PATTERN = /^-?[\d.]+, -?[\d.]+$/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/**
 * Returns true when `content` is a string whose letters all run against the layout, such as an
 * English note in the Arabic app. A sentence that only quotes such text follows the layout.
 */
export function isOppositeDirection(content, isRtlLayout) {
  if (typeof content !== 'string') return false;
  if (RTL_PATTERN.test(content) === isRtlLayout) return false;
  const letters = content.match(LETTER_PATTERN) ?? [];
  return letters.length > 0 && letters.every((letter) => RTL_PATTERN.test(letter) !== isRtlLayout);
}

/** A right-to-left paragraph would swap latitude and longitude and move a leading `-`. */
export function preserveCoordinateOrder(content) {
  const isCoordinates = typeof content === 'string' && COORDINATES_PATTERN.test(content);
  return isCoordinates ? LEFT_TO_RIGHT_MARK + content : content;
}
