import { isOppositeDirection, preserveCoordinateOrder } from './textDirection.js';

describe('in a right-to-left layout', () => {
  test.each(['Arrive before 20:00.', 'Ключ у сторожа!', '上野公園。', '@gorhom/bottom-sheet'])(
    '%s has the opposite direction',
    (text) => {
      expect(isOppositeDirection(text, true)).toBe(true);
    },
  );

  test.each(['مرحاض في City Library', 'Wayside لا يتتبعك.', '\u200f12.50 US$', '3 / 5', ''])(
    '"%s" follows the layout',
    (text) => {
      expect(isOppositeDirection(text, true)).toBe(false);
    },
  );
});

describe('in a left-to-right layout', () => {
  test.each(['الوصول قبل 20:00.', 'מים קרים!'])('%s has the opposite direction', (text) => {
    expect(isOppositeDirection(text, false)).toBe(true);
  });

  test.each(['Toilet in المكتبة', 'Harbour', '12.50'])('"%s" follows the layout', (text) => {
    expect(isOppositeDirection(text, false)).toBe(false);
  });
});

test('coordinates get a left-to-right mark', () => {
  expect(preserveCoordinateOrder('-16.8, 179.98')).toBe('\u200e-16.8, 179.98');
});
