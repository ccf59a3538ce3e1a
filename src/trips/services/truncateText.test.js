import { truncateText } from './truncateText.js';

test('a text within the limit is unchanged', () => {
  expect(truncateText('Lake', 4)).toBe('Lake');
});

test('the ellipsis counts towards the limit', () => {
  expect(truncateText('Lakeside', 5)).toBe('Lake…');
});

test('a surrogate pair at the limit is dropped whole', () => {
  expect(truncateText('Lake\u{1F3D5} camp', 5, '')).toBe('Lake');
});
