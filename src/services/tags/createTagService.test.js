import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';

const ALL = { type: 'all' };

async function launchWithFiles(paths = ['a.jpg', 'b.jpg']) {
  const { device, services, addSource } = await launchServices();
  const { source } = await addSource({ files: await buildImages(paths) });
  const getFile = (path) => services.files.findFile(source.id, path);
  const rowIds = (await Promise.all(paths.map(getFile))).map((file) => file.rowId);
  return { device, services, tags: services.tags, rowIds, getFile };
}

test('counts the files of each tag', async () => {
  const { tags, rowIds } = await launchWithFiles();

  await tags.addTag(rowIds, 'coast');
  await tags.addTag([rowIds[0]], 'best');

  expect(await tags.countTags(ALL)).toEqual([
    { tag: 'best', photoCount: 1 },
    { tag: 'coast', photoCount: 2 },
  ]);
});

test('lists tags in natural order', async () => {
  const { tags, rowIds } = await launchWithFiles();
  for (const tag of ['Zoo', 'Day 10', 'Été', 'Day 2']) {
    await tags.addTag(rowIds, tag);
  }

  const tagCounts = await tags.countTags(ALL);

  expect(tagCounts.map(({ tag }) => tag)).toEqual(['Day 2', 'Day 10', 'Été', 'Zoo']);
});

test('reuses the spelling of a tag that differs only in letter case and Unicode form', async () => {
  const { tags, rowIds } = await launchWithFiles();
  await tags.addTag([rowIds[0]], 'Café');

  await tags.addTag([rowIds[1]], ' CAFE\u0301 ');

  expect(await tags.countTags(ALL)).toEqual([{ tag: 'Café', photoCount: 2 }]);
});

test('stores quotes and SQL as text', async () => {
  const { tags, rowIds, getFile } = await launchWithFiles();
  const tag = `'); DROP TABLE files; -- "100%"`;

  await tags.addTag(rowIds, tag);

  expect((await getFile('a.jpg')).tags).toEqual([tag]);
});

test.each(['   ', 'x'.repeat(61)])('refuses the tag "%s"', async (tag) => {
  const { tags, rowIds } = await launchWithFiles();

  await expect(tags.addTag(rowIds, tag)).rejects.toMatchObject({ code: 'INVALID_TAG' });
});

test('removes a tag from the given files only', async () => {
  const { tags, rowIds } = await launchWithFiles();
  await tags.addTag(rowIds, 'coast');

  await tags.removeTag([rowIds[0]], 'coast');

  expect(await tags.countTags(ALL)).toEqual([{ tag: 'coast', photoCount: 1 }]);
});

test('merges a tag that is renamed to an existing one', async () => {
  const { tags, rowIds } = await launchWithFiles();
  await tags.addTag(rowIds, 'sea');
  await tags.addTag([rowIds[0]], 'coast');

  await tags.renameTag('sea', 'coast');

  expect(await tags.countTags(ALL)).toEqual([{ tag: 'coast', photoCount: 2 }]);
});

test.each([
  ['another tag keeps the spelling of that tag', 'sea', 'keep', ['Keep']],
  ['its own name in other letter case respells it', 'Keep', 'KEEP', ['KEEP', 'sea']],
])('renaming a tag to %s', async (_, tag, text, expectedTags) => {
  const { tags, rowIds } = await launchWithFiles();
  await tags.addTag([rowIds[0]], 'sea');
  await tags.addTag([rowIds[1]], 'Keep');

  await tags.renameTag(tag, text);

  expect((await tags.countTags(ALL)).map((count) => count.tag)).toEqual(expectedTags);
});

test('clears the last-used tag when that tag is deleted', async () => {
  const { services, tags, rowIds } = await launchWithFiles();
  await tags.addTag(rowIds, 'coast');

  await tags.deleteTag('coast');

  expect(services.settings.getSettings().lastUsedTag).toBeNull();
});

test('keeps tags through Clear index', async () => {
  const { services, tags, rowIds, getFile } = await launchWithFiles();
  await tags.addTag(rowIds, 'coast');

  await services.maintenance.clearIndex();
  await services.indexing.reindex();
  await services.indexing.waitUntilIdle();

  expect((await getFile('a.jpg')).tags).toEqual(['coast']);
});
