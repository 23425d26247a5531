import { LAYOUT_KINDS } from '@/algorithms/layout/computeLayout';
import { FIELD_SORT_KEYS } from '@/database/sortOrders';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { downgradeIndex } from '@dev/testing/releasedIndex';

const ALL = { type: 'all' };
const BY_NAME = { key: 'name', direction: 'ascending' };

/** The values that decide are on the RAW files and the video, which have no tile. */
const SHOOT = [
  { path: 'a.jpg', sizeBytes: 10 },
  { path: 'a.nef', sizeBytes: 90, tags: ['Pick'], keywords: ['Sea'], rating: 5 },
  { path: 'b.heic', sizeBytes: 20, rating: -1 },
  { path: 'b.mov', sizeBytes: 30, rating: -1 },
  { path: 'c.jpg', sizeBytes: 70, camera: 'Nikon' },
  { path: 'd.nef', sizeBytes: 5 },
];
const TILE_PATHS = ['a.jpg', 'b.heic', 'c.jpg', 'd.nef'];

function addPathReader(services) {
  const getPaths = async (rowIds) =>
    (await services.files.getFiles(rowIds)).map(({ path }) => path);
  const listPaths = async (scope, sort = BY_NAME) =>
    getPaths((await services.browsing.getFirstPage(scope, sort)).rowIds);
  return { services, getPaths, listPaths };
}

async function launchWithFiles(files = SHOOT) {
  const { services, addSource } = await launchServices();
  const sourceId = (await addSource({ name: 'Photos' })).source.id;
  const rowIds = await insertFiles(services.database, sourceId, files);
  return { ...addPathReader(services), sourceId, rowIds };
}

test('a pair is one tile in every field sort, of a source and of a directory', async () => {
  const { listPaths, sourceId } = await launchWithFiles();
  const scopes = [ALL, { type: 'directory', sourceId, path: '', isRecursive: false }];

  for (const scope of scopes) {
    for (const key of FIELD_SORT_KEYS) {
      const paths = await listPaths(scope, { key, direction: 'descending' });

      expect(paths.sort()).toEqual(TILE_PATHS);
    }
  }
});

test('the first page of a large scope starts its listing, in every field sort', async () => {
  const files = Array.from({ length: 1400 }, (_, index) => ({
    path: `${index < 1200 ? 'in' : 'out'}/${index >> 1}.${index % 2 ? 'nef' : 'jpg'}`,
    sizeBytes: (index * 37) % 101,
    rating: 1 + (index % 5),
    keywords: [`Day ${index % 20}`],
    tags: index >= 100 ? ['Pick'] : [],
  }));
  const { services, sourceId, rowIds } = await launchWithFiles(files);
  const scopes = [
    { type: 'directory', sourceId, path: 'in', isRecursive: true },
    { type: 'tag', tag: 'Pick' },
    { type: 'rows', rowIds: rowIds.slice(101) },
    { ...ALL, rating: { minimum: 2, maximum: 5 } },
  ];

  for (const scope of scopes) {
    for (const key of FIELD_SORT_KEYS) {
      const sort = { key, direction: 'descending' };
      const page = await services.browsing.getFirstPage(scope, sort);

      const listing = await services.browsing.getListing(scope, sort);
      expect(page.rowIds.length).toBeGreaterThanOrEqual(100);
      expect(page.rowIds.join()).toBe(listing.rowIds.slice(0, page.rowIds.length).join());
    }
  }
});

test('a pair is one tile in every strip and map', async () => {
  const { services, getPaths } = await launchWithFiles();

  for (const sortKey of Object.keys(LAYOUT_KINDS)) {
    const { rowIds } = await services.layouts.getLayout({ scope: ALL, sortKey });

    expect(await getPaths(rowIds)).toEqual(TILE_PATHS);
  }
});

test('a listing counts photos and files', async () => {
  const { services } = await launchWithFiles();

  expect(await services.browsing.getFirstPage(ALL, BY_NAME)).toMatchObject({
    tileCount: 4,
    fileCount: 6,
  });
});

test('a pair is sorted by the size of both files', async () => {
  const { listPaths } = await launchWithFiles();

  expect(await listPaths(ALL, { key: 'size', direction: 'descending' })).toEqual([
    'a.jpg',
    'c.jpg',
    'b.heic',
    'd.nef',
  ]);
});

test.each([
  [{ type: 'tag', tag: 'Pick' }, ['a.jpg']],
  [{ type: 'rows', rowIds: [2, 3, 4] }, ['a.jpg', 'b.heic']],
  [{ type: 'rows', rowIds: [2, 3, 4], showsEachFile: true }, ['a.nef', 'b.heic', 'b.mov']],
  [{ ...ALL, rating: { minimum: 4, maximum: 5 } }, ['a.jpg']],
  [{ ...ALL, rating: { minimum: 0, maximum: 0 } }, ['c.jpg', 'd.nef']],
  [{ ...ALL, rating: { minimum: -1, maximum: -1 } }, ['b.heic']],
])('the scope %j has the tiles %j', async (scope, expectedPaths) => {
  const { listPaths } = await launchWithFiles();

  expect(await listPaths(scope)).toEqual(expectedPaths);
});

test('a scope that shows each file adds no other half to a selection', async () => {
  const { services, rowIds } = await launchWithFiles();
  const scope = { type: 'rows', rowIds, showsEachFile: true };

  expect(await services.browsing.getFileRowIds(scope, [rowIds[0]])).toEqual([rowIds[0]]);
});

test('ratings are counted in photos', async () => {
  const { services } = await launchWithFiles();

  expect(Object.fromEntries(await services.browsing.countRatings(ALL))).toEqual({
    '-1': 1,
    0: 2,
    5: 1,
  });
});

test('a cover prefers camera photos, and takes screenshots last', async () => {
  const { services } = await launchWithFiles(
    [
      { path: 'Screenshot.png', takenAt: '2024-01-01T10:00:00' },
      { path: 'scan.jpg', takenAt: '2020-01-01T10:00:00' },
      { path: 'photo.jpg', takenAt: '2010-01-01T10:00:00', camera: 'Nikon' },
    ].map((file) => ({ ...file, thumbnailName: file.path })),
  );

  const coverFiles = await services.files.getCoverFiles(ALL, 2);

  expect(coverFiles.map(({ path }) => path)).toEqual(['photo.jpg', 'scan.jpg']);
});

test('a cover has the newest camera photos of its scope', async () => {
  const { services, addSource } = await launchServices();
  const { source } = await addSource();
  const files = ['Trip/2001.jpg', 'Trip/2003.jpg', 'Trip/2002.jpg', 'Home/2004.jpg'].map(
    (path) => ({
      path,
      takenAt: path.slice(5, 9),
      camera: 'Nikon D750',
      thumbnailName: path,
    }),
  );
  await insertFiles(services.database, source.id, files);
  const scope = { type: 'directory', sourceId: source.id, path: 'Trip' };

  const coverFiles = await services.files.getCoverFiles(scope, 2);

  expect(coverFiles.map(({ path }) => path)).toEqual(['Trip/2003.jpg', 'Trip/2002.jpg']);
});

test('a cover shows a photo once, however many copies it has', async () => {
  const { services, addSource } = await launchServices();
  const { source } = await addSource();
  const files = ['2003.jpg', '2003 copy.jpg', '2002.jpg'].map((path) => ({
    path,
    takenAt: `${path.slice(0, 4)}-05-17T10:00:00`,
    camera: 'Nikon D750',
    thumbnailName: path,
  }));
  await insertFiles(services.database, source.id, files);
  const scope = { type: 'directory', sourceId: source.id, path: '' };

  const coverFiles = await services.files.getCoverFiles(scope, 2);

  expect(coverFiles.map(({ path }) => path.slice(0, 4))).toEqual(['2003', '2002']);
});

describe('a released index', () => {
  async function upgradeIndex(files) {
    const { device, addSource } = await launchServices();
    const { volume } = await addSource({ files });
    await downgradeIndex(device, ['UPDATE files SET name_sort_key = folded_name']);
    volume.isConnected = false;
    return addPathReader((await launchServices(device)).services);
  }

  test('shows a pair as one tile while its source is away', async () => {
    const files = { 'a.jpg': await buildImage(), 'a.nef': await buildRaw('nef') };

    const { listPaths } = await upgradeIndex(files);

    expect(await listPaths(ALL)).toEqual(['a.jpg']);
  });

  test('gets the current sort keys', async () => {
    const paths = ['Øresund.jpg', 'x.jpg', 'x (2).jpg'];
    const { services, listPaths } = await upgradeIndex(await buildImages(paths));

    await services.browsing.waitUntilIdle();

    expect(await listPaths(ALL)).toEqual(paths);
  });
});
