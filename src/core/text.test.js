import { createSortKey, foldText } from './text';

function sortNames(names) {
  return [...names].sort((left, right) => (createSortKey(left) < createSortKey(right) ? -1 : 1));
}

test.each([
  ['JÖNKÖPING', 'jo\u0308nko\u0308ping'],
  ['МОСКВА', 'москва'],
  ['STRASSE', 'Straße'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['İzmir', 'izmir'],
])('folds %s and %s to the same text', (left, right) => {
  expect(foldText(left)).toBe(foldText(right));
});

test('sorts numbers in names by value', () => {
  expect(sortNames(['img10', 'IMG2', 'img1'])).toEqual(['img1', 'IMG2', 'img10']);
});

test('sorts accented letters beside their base letter', () => {
  expect(sortNames(['zoo', 'Élan', 'fox', 'dog'])).toEqual(['dog', 'Élan', 'fox', 'zoo']);
});
