import { foldSearchText, isSearchableQuery, tokenizeSearchText } from './searchText.js';

test.each([
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Straße', 'strasse'],
  ['Đà Nẵng', 'da nang'],
  ['Sacré-Cœur', 'sacre coeur'],
  ['Diyarbakır', 'DIYARBAKIR'],
  ['İzmir', 'izmir'],
  ['Москва', 'moskva'],
  ['Αθήνα', 'ΑΘΗΝΑ'],
  ['Cafe\u0301', 'café'],
  ['Joe’s', 'joes'],
  ['ＡＴＭ', 'atm'],
  ['トイレ', 'といれ'],
  ['ｽｰﾊﾟｰ', 'スーパー'],
])('%s folds like %s', (name, query) => {
  expect(foldSearchText(name)).toBe(foldSearchText(query));
});

test('words and ideographs are separate tokens', () => {
  expect(tokenizeSearchText('JR 上野・East-Gate')).toEqual(['jr', '上', '野', 'east', 'gate']);
});

test.each([
  ['', false],
  [' ?! ', false],
  ['é', false],
  ['Au', true],
  ['駅', true],
])('isSearchableQuery(%j) is %s', (query, expected) => {
  expect(isSearchableQuery(query)).toBe(expected);
});
