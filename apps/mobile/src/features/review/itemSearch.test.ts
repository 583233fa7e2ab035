import { searchItems, suggestItems } from './itemSearch';

test('suggestions start with what the conditions call for daily', () => {
  const codes = suggestItems(['heart_failure']).map(({ code }) => code);

  expect(codes.slice(0, 3)).toEqual(['weight', 'shortness_of_breath', 'leg_swelling']);
});

test.each([
  ['a label', ' Pain', 'pain'],
  ['a synonym', 'pulse', 'heart_rate'],
  ['words in any order', 'pain chest', 'chest_pain'],
])('search finds an item by %s', (_description, search, expectedCode) => {
  expect(searchItems(search, [])[0].code).toBe(expectedCode);
});
