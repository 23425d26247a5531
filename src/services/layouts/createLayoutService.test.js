import fs from 'node:fs';
import path from 'node:path';
import { CACHED_LAYOUT_LIMIT } from '@/database/layoutRepository';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { buildSimilarVector, buildVector, insertEmbeddings } from '@dev/testing/insertEmbeddings';
import { launchServices } from '@dev/testing/launchServices';

const ALL_FILES = { type: 'all' };
const COLOR_MAP = { scope: ALL_FILES, sortKey: 'color-map' };

async function launchWithFiles(files) {
  const app = await launchServices();
  const names = ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg', 'f.jpg'];
  return { ...app, ...(await app.addSource({ files: files ?? (await buildImages(names)) })) };
}

async function getNames(services, request) {
  const { rowIds } = await services.layouts.getLayout(request);
  return (await services.files.getFiles(rowIds)).map((file) => file.name);
}

/** A cached layout reports no progress. */
async function isComputed(services, request) {
  const onProgress = jest.fn();
  await services.layouts.getLayout({ ...request, onProgress });
  return onProgress.mock.calls.length > 0;
}

async function rescanSource({ services, source }) {
  await services.indexing.scanSource(source.id);
  await services.indexing.waitUntilIdle();
}

test('a color strip runs through the hues in order', async () => {
  const colors = { 'a.jpg': '#ff8000', 'b.jpg': '#ff0000', 'c.jpg': '#ff4000', 'd.jpg': '#ffbf00' };
  const files = {};
  for (const [name, color] of Object.entries(colors)) {
    files[name] = await buildImage({ color });
  }
  const { services } = await launchWithFiles(files);

  const names = await getNames(services, { scope: ALL_FILES, sortKey: 'color-strip' });

  expect(names).toEqual(['b.jpg', 'c.jpg', 'a.jpg', 'd.jpg']);
});

test('a layout holds only the files of its scope', async () => {
  const { services, source } = await launchWithFiles(await buildImages(['a.jpg', 'Trip/b.jpg']));
  const scope = { type: 'directory', sourceId: source.id, path: 'Trip', isRecursive: true };

  expect(await getNames(services, { ...COLOR_MAP, scope })).toEqual(['b.jpg']);
});

test('an empty scope gives an empty map', async () => {
  const { services } = await launchServices();

  const { rowIds, columnCount } = await services.layouts.getLayout(COLOR_MAP);

  expect([rowIds.length, columnCount]).toEqual([0, 0]);
});

test('an unreadable file comes last', async () => {
  const { services } = await launchWithFiles({ 'a.jpg': '', ...(await buildImages(['b.jpg'])) });

  expect(await getNames(services, COLOR_MAP)).toEqual(['b.jpg', 'a.jpg']);
});

test('a similarity strip pairs files by embedding and puts the others after them', async () => {
  const { services } = await launchWithFiles();
  const request = { scope: ALL_FILES, sortKey: 'similarity-strip' };
  const files = await services.files.getFiles((await services.layouts.getLayout(request)).rowIds);
  const seedsByName = { 'c.jpg': 1, 'd.jpg': 2, 'e.jpg': 1, 'f.jpg': 2 };
  const embeddings = files
    .filter(({ name }) => name in seedsByName)
    .map(({ name, rowId }) => ({
      rowId,
      vector: buildSimilarVector(buildVector(seedsByName[name]), 0.95, 100 + rowId),
    }));
  await insertEmbeddings(services, embeddings);

  const seeds = (await getNames(services, request)).map((name) => seedsByName[name] ?? 0);

  expect(seeds.join('')).toMatch(/^(1122|2211)00$/);
});

test('an aborted signal cancels the layout', async () => {
  const { services } = await launchWithFiles();
  const controller = new AbortController();

  const layout = services.layouts.getLayout({ ...COLOR_MAP, signal: controller.signal });
  controller.abort();

  await expect(layout).rejects.toMatchObject({ code: 'CANCELLED' });
});

test('a field sort is refused', async () => {
  const { services } = await launchServices();

  await expect(services.layouts.getLayout({ ...COLOR_MAP, sortKey: 'name' })).rejects.toThrow(
    RangeError,
  );
});

describe('the cache', () => {
  test('returns the same layout after a restart, without computing', async () => {
    const { services, device } = await launchWithFiles();
    const layout = await services.layouts.getLayout(COLOR_MAP);

    const restarted = await launchServices(device);

    expect(await isComputed(restarted.services, COLOR_MAP)).toBe(false);
    expect(await restarted.services.layouts.getLayout(COLOR_MAP)).toEqual(layout);
  });

  test.each([
    ['added', 'g.jpg'],
    ['edited', 'a.jpg'],
  ])('is not used after a file was %s', async (_, name) => {
    const app = await launchWithFiles();
    await app.services.layouts.getLayout(COLOR_MAP);

    fs.writeFileSync(path.join(app.volume.directory, name), await buildImage({ color: 'red' }));
    await rescanSource(app);

    expect(await isComputed(app.services, COLOR_MAP)).toBe(true);
  });

  test('is not used after a file was removed', async () => {
    const app = await launchWithFiles();
    await app.services.layouts.getLayout(COLOR_MAP);

    fs.rmSync(path.join(app.volume.directory, 'a.jpg'));
    await rescanSource(app);

    expect(await isComputed(app.services, COLOR_MAP)).toBe(true);
  });

  test('evicts the least recently used layout', async () => {
    const { services } = await launchWithFiles();
    const { rowIds } = await services.layouts.getLayout({ ...COLOR_MAP, sortKey: 'color-strip' });
    const requests = Array.from({ length: CACHED_LAYOUT_LIMIT + 1 }, (_, index) => ({
      scope: { type: 'rows', rowIds: rowIds.filter((rowId, bit) => (index + 1) & (1 << bit)) },
      sortKey: 'color-strip',
    }));

    for (const request of [...requests.slice(0, -1), requests[0], requests.at(-1)]) {
      await services.layouts.getLayout(request);
    }

    expect(await isComputed(services, requests[0])).toBe(false);
    expect(await isComputed(services, requests[1])).toBe(true);
  });

  test('is emptied with the index', async () => {
    const { services } = await launchWithFiles();
    await services.layouts.getLayout(COLOR_MAP);

    await services.maintenance.clearIndex();

    expect(await services.database.query('SELECT cache_key FROM layouts')).toEqual([]);
  });
});
