import { selectFirstTab } from './reviewTabs';

test.each([
  { pairCount: 1, markedCount: 2, undecidedCount: 0, expected: 'pairs' },
  { pairCount: 2, markedCount: 2, undecidedCount: 0, expected: 'marked' },
  { pairCount: 1, markedCount: 0, undecidedCount: 2, expected: 'pairs' },
  { pairCount: 0, markedCount: 0, undecidedCount: 2, expected: 'undecided' },
])(
  'opens on $expected with $pairCount pairs, $markedCount marked and $undecidedCount other groups',
  ({ pairCount, markedCount, undecidedCount, expected }) => {
    const lists = {
      pairs: new Array(pairCount),
      markedGroupIds: new Array(markedCount),
      undecidedGroupIds: new Array(undecidedCount),
    };

    expect(selectFirstTab(lists)).toBe(expected);
  },
);
