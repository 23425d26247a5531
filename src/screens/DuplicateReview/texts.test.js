import { shortenPaths } from './texts';

test('shortens a path at a separator', () => {
  expect(shortenPaths(['Users/me/Pictures/Import', 'Japan'])).toEqual([
    '… / Pictures / Import',
    'Japan',
  ]);
});

test('shows a short path whole', () => {
  expect(shortenPaths(['Photos/2019/Japan'])).toEqual(['Photos / 2019 / Japan']);
});

test('shows a long path whole where it fits', () => {
  expect(shortenPaths(['Users/me/Pictures/Import'], 56)).toEqual([
    'Users / me / Pictures / Import',
  ]);
});

test('keeps the segment in which two paths differ', () => {
  expect(shortenPaths(['a/old/2019/Japan', 'a/new/2019/Japan'])).toEqual([
    '… / old / 2019 / Japan',
    '… / new / 2019 / Japan',
  ]);
});
