import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { FIELD_SORT_KEYS } from '@/database/sortOrders';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { FIRST_PAGE_SIZE } from './createListingReader';
import { parseRowIds } from './rowIdLists';
import { groupDays, locateSections } from './sections';

const ALL = { type: 'all' };
const DIRECTIONS = ['ascending', 'descending'];

async function launchWithFiles(files) {
  const { services, addSource } = await launchServices();
  const sourceId = (await addSource({ name: 'Photos' })).source.id;
  const rowIds = await insertFiles(services.database, sourceId, files);
  const getPaths = async (ids) => (await services.files.getFiles(ids)).map((file) => file.path);
  const getSortedPaths = async (key, direction, scope = ALL) =>
    getPaths(await services.browsing.getSortedRowIds(scope, { key, direction }));
  const getSections = async (key, direction) =>
    (await services.browsing.getListing(ALL, { key, direction })).sections;
  return { services, addSource, sourceId, rowIds, getSortedPaths, getSections };
}

function buildVariedFiles(fileCount) {
  return Array.from({ length: fileCount }, (_, index) => ({
    path: `all/${index}.jpg`,
    sizeBytes: (index * 37) % 101,
    ...(index % 4 > 0 && {
      takenAt: `20${10 + (index % 7)}-03-01T10:00:00`,
      width: 100 + (index % 9) * 40,
      height: 200,
      camera: `Camera ${index % 3}`,
      lens: `Lens ${index % 5}`,
      iso: 100 * (index % 11),
      rating: (index % 7) - 1,
      keywords: [`k${index % 6}`, `m${index % 2}`],
      tags: [`t${index % 5}`, `u${index % 3}`],
    }),
  }));
}

describe('field sorts', () => {
  test('orders names naturally and ignores letter case', async () => {
    const paths = ['img10.jpg', 'IMG2.jpg', 'éa.jpg', 'f.jpg'];
    const { getSortedPaths } = await launchWithFiles(paths.map((path) => ({ path })));

    expect(await getSortedPaths('name', 'ascending')).toEqual([
      'éa.jpg',
      'f.jpg',
      'IMG2.jpg',
      'img10.jpg',
    ]);
  });

  test('orders a name before its longer variants, and letters with a stroke by their base', async () => {
    const paths = ['Łódź.jpg', 'Œuvre.jpg', 'Øresund.jpg', 'x.jpg', 'x (2).jpg', 'x-edit.jpg'];
    const { getSortedPaths } = await launchWithFiles(paths.toReversed().map((path) => ({ path })));

    expect(await getSortedPaths('name', 'ascending')).toEqual(paths);
  });

  test.each([
    ['camera', (text) => ({ camera: text })],
    ['lens', (text) => ({ lens: text })],
    ['keyword', (text) => ({ keywords: [text, 'Zoo'] })],
    ['tag', (text) => ({ tags: [text, 'Zoo'] })],
  ])('orders the sections of the %s sort naturally', async (key, buildFields) => {
    const texts = ['Day 2', 'Day 10', 'Été', 'Łódź', 'Yak'];
    const { services } = await launchWithFiles(
      texts.toReversed().map((text) => ({ path: text, ...buildFields(text) })),
    );

    const { sections } = await services.browsing.getFirstPage(ALL, { key, direction: 'ascending' });

    expect(sections.map((section) => section.title)).toEqual(texts);
  });

  test('orders unrated photos between the starred and the rejected ones', async () => {
    const { getSortedPaths } = await launchWithFiles(
      [-1, 1, null, 5].map((rating) => ({ path: `${rating}`, rating })),
    );

    expect(await getSortedPaths('rating', 'descending')).toEqual(['5', '1', 'null', '-1']);
  });

  test('orders sizes as numbers', async () => {
    const { getSortedPaths } = await launchWithFiles([
      { path: 'small.jpg', sizeBytes: 900 },
      { path: 'large.jpg', sizeBytes: 5_000_000_000 },
    ]);

    expect(await getSortedPaths('size', 'descending')).toEqual(['large.jpg', 'small.jpg']);
  });

  test('uses the mtime of a file without a capture time', async () => {
    const { getSortedPaths } = await launchWithFiles([
      { path: '2020.jpg', takenAt: '2020-01-01T00:00:00', mtime: Date.UTC(2001, 5) },
      { path: '2015.jpg', mtime: Date.UTC(2015, 5) },
      { path: '2010.jpg', takenAt: '2010-01-01T00:00:00' },
    ]);

    expect(await getSortedPaths('date', 'ascending')).toEqual(['2010.jpg', '2015.jpg', '2020.jpg']);
  });

  test.each([
    ['date', { takenAt: '2019-01-01T00:00:00' }, { takenAt: '2021-01-01T00:00:00' }],
    ['aspect', { width: 2, height: 3 }, { width: 3, height: 2 }],
    ['camera', { camera: 'canon' }, { camera: 'Nikon' }],
    ['lens', { lens: 'ef 50mm' }, { lens: 'RF 50mm' }],
    ['iso', { iso: 200 }, { iso: 1600 }],
    ['keyword', { keywords: ['alps'] }, { keywords: ['Beach'] }],
    ['tag', { tags: ['keep'] }, { tags: ['Print'] }],
  ])('puts files without %s last in both directions', async (key, lowFields, highFields) => {
    const { getSortedPaths } = await launchWithFiles([
      { path: 'none' },
      { path: 'high', ...highFields },
      { path: 'low', ...lowFields },
    ]);

    expect(await getSortedPaths(key, 'ascending')).toEqual(['low', 'high', 'none']);
    expect(await getSortedPaths(key, 'descending')).toEqual(['high', 'low', 'none']);
  });

  test('rejects a sort that is not a field sort', async () => {
    const { getSortedPaths } = await launchWithFiles([]);

    await expect(getSortedPaths('color-map', 'ascending')).rejects.toThrow(RangeError);
  });
});

describe('sections', () => {
  test.each([
    ['day', { '2021-09-01': 1, '2021-08-31': 1, '2021-08-01': 1, 2021: 1, null: 1 }],
    ['month', { '2021-09': 1, '2021-08': 2, 2021: 1, null: 1 }],
    ['year', { 2021: 4, null: 1 }],
  ])('groups dates by %s', async (dateUnit, expectedCounts) => {
    const { getSections } = await launchWithFiles([
      { path: 'a', takenAt: '2021-08-31T23:59:59' },
      { path: 'b', takenAt: '2021-09-01T00:00:00' },
      { path: 'c', takenAt: '2021-08-01T00:00:00' },
      { path: 'd' },
      { path: 'e', takenAt: '2021' },
    ]);

    const sections = groupDays(await getSections('date', 'descending'), dateUnit);

    expect(Object.fromEntries(sections.map(({ key, count }) => [key, count]))).toEqual(
      expectedCounts,
    );
  });

  test('gives one section to camera names that differ in letter case', async () => {
    const { getSections } = await launchWithFiles([
      { path: 'a', camera: 'Nikon "D750"' },
      { path: 'b', camera: 'NIKON "D750"' },
    ]);

    expect(await getSections('camera', 'ascending')).toMatchObject([
      { title: 'Nikon "D750"', count: 2 },
    ]);
  });

  test('lists a file once, under the keyword that comes first in the direction', async () => {
    const { getSections } = await launchWithFiles([{ path: 'a', keywords: ['Sea', 'Alps'] }]);

    expect(await getSections('keyword', 'ascending')).toMatchObject([{ title: 'Alps', count: 1 }]);
    expect(await getSections('keyword', 'descending')).toMatchObject([{ title: 'Sea', count: 1 }]);
  });

  test('fits the sections of a ranking to the tiles that remain', () => {
    const sections = [
      { key: 'strong', count: 2 },
      { key: 'good', count: 1 },
      { key: 'weak', count: 2 },
    ];

    expect(locateSections({ rowIds: [9, 8, 7, 6, 5], sections }, [8, 6, 5])).toEqual([
      { key: 'strong', start: 0, count: 1 },
      { key: 'weak', start: 1, count: 2 },
    ]);
  });

  test('has none for names', async () => {
    const { getSections } = await launchWithFiles([{ path: 'a' }]);

    expect(await getSections('name', 'ascending')).toEqual([]);
  });
});

describe('scopes', () => {
  const FILES = ['top', 'a/one', 'a/b/two', 'a b/three'].map((path) => ({ path }));

  test.each([
    [true, ['a/one', 'a/b/two']],
    [false, ['a/one']],
  ])('lists a directory with isRecursive %s', async (isRecursive, expectedPaths) => {
    const { sourceId, getSortedPaths } = await launchWithFiles(FILES);
    const scope = { type: 'directory', sourceId, path: 'a', isRecursive };

    expect(await getSortedPaths('name', 'ascending', scope)).toEqual(expectedPaths);
  });

  test('leaves other sources out of a source', async () => {
    const { services, addSource, getSortedPaths } = await launchWithFiles(FILES);
    const sourceId = (await addSource({ name: 'Other' })).source.id;
    await insertFiles(services.database, sourceId, [{ path: 'other' }]);

    expect(await getSortedPaths('tag', 'ascending', { type: 'source', sourceId })).toEqual([
      'other',
    ]);
  });

  test('sorts a tag by tag', async () => {
    const { getSortedPaths } = await launchWithFiles([
      { path: 'print', tags: ['Print'] },
      { path: 'both', tags: ['Keep', 'Print'] },
      { path: 'keep', tags: ['Keep'] },
    ]);

    expect(await getSortedPaths('tag', 'ascending', { type: 'tag', tag: 'print' })).toEqual([
      'both',
      'print',
    ]);
  });
});

describe('a list longer than the first page', () => {
  const FILE_COUNT = FIRST_PAGE_SIZE + 50;
  const SORTS = FIELD_SORT_KEYS.flatMap((key) =>
    DIRECTIONS.map((direction) => ({ key, direction })),
  );

  test('starts with the first page, which has the count of the whole list', async () => {
    const { services } = await launchWithFiles(buildVariedFiles(FILE_COUNT));

    for (const sort of SORTS) {
      const { rowIds } = await services.browsing.getListing(ALL, sort);

      const page = await services.browsing.getFirstPage(ALL, sort);

      expect(page).toMatchObject({
        rowIds: rowIds.slice(0, page.rowIds.length),
        fileCount: FILE_COUNT,
        isComplete: false,
      });
      // A file with two tags is read twice.
      expect(page.rowIds.length).toBeGreaterThanOrEqual(FIRST_PAGE_SIZE / 2);
    }
  });

  test('is the same along an index and through a directory', async () => {
    const { services, sourceId } = await launchWithFiles(buildVariedFiles(FILE_COUNT));
    const scope = { type: 'directory', sourceId, path: 'all', isRecursive: true };

    for (const sort of SORTS) {
      expect(await services.browsing.getListing(scope, sort)).toEqual(
        await services.browsing.getListing(ALL, sort),
      );
    }
  });

  test('holds every file once', async () => {
    const { services, rowIds } = await launchWithFiles(buildVariedFiles(FILE_COUNT));

    for (const sort of SORTS) {
      const sortedRowIds = await services.browsing.getSortedRowIds(ALL, sort);

      expect(sortedRowIds.sort((first, second) => first - second)).toEqual(rowIds);
    }
  });
});

describe('arranged listings', () => {
  test('keeps the cells of a map in place when a file has left the scope', async () => {
    const { services, rowIds } = await launchWithFiles([{ path: 'a' }, { path: 'b' }]);
    const cells = Int32Array.of(rowIds[1], 999, rowIds[0], 0);

    expect(await services.browsing.getArrangedListing(ALL, cells)).toMatchObject({
      rowIds: Int32Array.of(rowIds[1], rowIds[0]),
      cells: Int32Array.of(rowIds[1], 0, rowIds[0], 0),
    });
  });

  test('counts the files that the cells lack', async () => {
    const { services, rowIds } = await launchWithFiles([{ path: 'a' }, { path: 'b' }]);

    const listing = await services.browsing.getArrangedListing(ALL, Int32Array.of(rowIds[0]));

    expect(listing.unlistedCount).toBe(1);
  });
});

describe('directories', () => {
  test('lists subdirectories in natural order with the files below each', async () => {
    const paths = ['Day 10/a', 'day 2/a', 'day 2/raw/b', 'day 2 copy/a'];
    const { services, sourceId } = await launchWithFiles(paths.map((path) => ({ path })));

    expect(await services.browsing.getSubdirectories(sourceId, '')).toEqual([
      { name: 'day 2', path: 'day 2', fileCount: 2 },
      { name: 'day 2 copy', path: 'day 2 copy', fileCount: 1 },
      { name: 'Day 10', path: 'Day 10', fileCount: 1 },
    ]);
  });

  test('returns null for a directory that the index does not have', async () => {
    const { services, sourceId } = await launchWithFiles([]);

    expect(await services.browsing.getDirectory(sourceId, 'gone')).toBeNull();
  });
});

test('adds up the sizes of more row ids than one query takes', async () => {
  const { services, rowIds } = await launchWithFiles([
    { path: 'a', sizeBytes: 3_000_000_000 },
    { path: 'b', sizeBytes: 5 },
  ]);
  const paddedRowIds = new Int32Array(25_000);
  paddedRowIds[0] = rowIds[0];
  paddedRowIds[24_999] = rowIds[1];

  expect(await services.browsing.getTotals(ALL, paddedRowIds)).toEqual({
    fileCount: 2,
    sizeBytes: 3_000_000_005,
  });
});

test('parses row ids across chunk boundaries', () => {
  const property = fc.property(fc.nat(20_000), fc.nat(1_000_000), (length, firstRowId) => {
    const rowIds = Int32Array.from({ length }, (_, index) => firstRowId + index);

    expect(runToCompletion(parseRowIds(rowIds.join(), length)).join()).toBe(rowIds.join());
  });

  fc.assert(property, { seed: 1, numRuns: 20 });
});
