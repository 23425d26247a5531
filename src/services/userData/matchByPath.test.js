import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { matchByPath } from './matchByPath';

/** An item is written `path` or `path=content`. Returns the target path by origin path. */
function matchPaths(origins, targets) {
  function toItem(text) {
    const [path, hash = 'same'] = text.split('=');
    return { path, hash };
  }
  const pairs = runToCompletion(
    matchByPath(origins.map(toItem), targets.map(toItem), ({ hash }) => hash),
  );
  return Object.fromEntries(pairs.map(({ from, to }) => [from.path, to.path]));
}

test('pairs identical files by their longest common path suffix', () => {
  expect(matchPaths(['A/x.jpg', 'A/Old/x.jpg'], ['B/Old/x.jpg', 'B/x.jpg'])).toEqual({
    'A/x.jpg': 'B/x.jpg',
    'A/Old/x.jpg': 'B/Old/x.jpg',
  });
});

test('sends an identical file to the directory that the file beside it moved to', () => {
  const targets = matchPaths(
    ['A/x.jpg', 'B/x.jpg', 'A/y.jpg=other'],
    ['C/x.jpg', 'D/x.jpg', 'D/y.jpg=other'],
  );

  expect(targets).toMatchObject({ 'A/x.jpg': 'D/x.jpg', 'B/x.jpg': 'C/x.jpg' });
});

test('does not choose among different files that have one content key', () => {
  const origins = [
    { path: 'a.tif', hash: 'first' },
    { path: 'b.tif', hash: 'second' },
  ];
  const targets = [{ path: 'c.tif' }, { path: 'd.tif' }];

  expect(runToCompletion(matchByPath(origins, targets, () => 'equal header'))).toEqual([]);
});

test('pairs as many files as each content has on both sides, each once', () => {
  const segments = fc.array(fc.constantFrom('a', 'b'), { minLength: 1, maxLength: 3 });
  const items = fc.array(
    fc.record({ path: segments.map((names) => names.join('/')), hash: fc.constantFrom('x', 'y') }),
  );
  const countItems = (list, hash) => list.filter((item) => item.hash === hash).length;

  const property = fc.property(items, items, (origins, targets) => {
    const pairs = runToCompletion(matchByPath(origins, targets, ({ hash }) => hash));

    const [xCount, yCount] = ['x', 'y'].map((hash) =>
      Math.min(countItems(origins, hash), countItems(targets, hash)),
    );
    expect(pairs.filter(({ from, to }) => from.hash === to.hash)).toHaveLength(xCount + yCount);
    expect(new Set(pairs.flatMap(({ from, to }) => [from, to])).size).toBe(2 * pairs.length);
  });
  fc.assert(property, { seed: 1 });
});
