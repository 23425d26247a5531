import { getParentPath, isPathWithin, rebasePath, splitFileName } from './paths';

test('the parent of a top-level path is the root', () => {
  expect(getParentPath('a.jpg')).toBe('');
});

test('splits a file name at its last dot', () => {
  expect(splitFileName('a.b.JPG')).toEqual({ stem: 'a.b', extension: '.JPG' });
});

test('a sibling with a common prefix is not within a directory', () => {
  expect(isPathWithin('Italy 2/a.jpg', 'Italy')).toBe(false);
});

test.each([
  ['a/b/c.jpg', 'a', 'x/y', 'x/y/b/c.jpg'],
  ['a/c.jpg', '', 'x', 'x/a/c.jpg'],
  ['a', 'a', 'x', 'x'],
])('rebases %s from "%s" to "%s"', (path, oldDirectoryPath, newDirectoryPath, expectedPath) => {
  expect(rebasePath(path, oldDirectoryPath, newDirectoryPath)).toBe(expectedPath);
});
