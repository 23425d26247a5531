import fs from 'node:fs';
import { buildImages } from '@dev/testing/buildImage';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { getIndexedFiles, listThumbnailNames } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';

async function indexTaggedFile() {
  const app = await launchServices();
  const files = await buildImages(['a.jpg']);
  const { source, volume } = await app.addSource({ files });
  const [file] = await getIndexedFiles(app.services);
  await app.services.tags.addTag([file.rowId], 'Keep');
  return { ...app, source, volume, file, files };
}

test('reindexing makes the thumbnails again and keeps the tags', async () => {
  const { services, file } = await indexTaggedFile();

  await services.indexing.reindex();
  await services.indexing.waitUntilIdle();

  const [newFile] = await getIndexedFiles(services);
  expect(newFile).toMatchObject({ hash: file.hash, tags: ['Keep'] });
  expect(listThumbnailNames(services)).toEqual([newFile.thumbnailName]);
  expect(newFile.thumbnailName).not.toBe(file.thumbnailName);
});

test('reindexing leaves an unavailable source as it is', async () => {
  const { services, volume, file } = await indexTaggedFile();
  volume.isConnected = false;

  await services.indexing.reindex();
  await services.indexing.waitUntilIdle();

  expect(listThumbnailNames(services)).toEqual([file.thumbnailName]);
});

test('clearing frees the space and stays cleared after a restart', async () => {
  const { services, device } = await indexTaggedFile();
  const sizeBefore = await services.indexing.getIndexSize();

  await services.indexing.clearIndex();
  const { services: restartedServices } = await launchServices(device);
  await restartedServices.indexing.waitUntilIdle();

  expect(restartedServices.sources.getSources()).toMatchObject([{ status: 'idle', fileCount: 0 }]);
  expect(await restartedServices.indexing.getIndexSize()).toBeLessThan(sizeBefore);
});

test('after clearing, a copy in another source does not take the tags', async () => {
  const { services, source, files, addSource } = await indexTaggedFile();
  await services.indexing.clearIndex();

  await addSource({ name: 'Backup', files });
  await services.indexing.scanSource(source.id);

  expect((await services.files.findFile(source.id, 'a.jpg')).tags).toEqual(['Keep']);
});

/** Returns the bytes of the index database and its write-ahead log, as Latin-1 text. */
async function readDatabaseFiles({ database }) {
  const [{ file }] = await database.query(
    "SELECT file FROM pragma_database_list WHERE name = 'main'",
  );
  return fs.readFileSync(file, 'latin1') + fs.readFileSync(`${file}-wal`, 'latin1');
}

test('clearing leaves no file name in the database files', async () => {
  const { services, addSource } = await launchServices();
  await addSource({ files: await buildImages(['Private.jpg']) });
  expect(await readDatabaseFiles(services)).toContain('Private.jpg');

  await services.indexing.clearIndex();

  expect(await readDatabaseFiles(services)).not.toMatch(/private\.jpg/i);
});

test.each([
  ['clearing', ({ indexing }) => indexing.clearIndex()],
  ['removing a source', ({ sources }, source) => sources.removeSource(source.id)],
])('%s deletes the viewer copy of a RAW file', async (_, deleteIndex) => {
  const { services, addSource } = await launchServices();
  const { source } = await addSource({ files: { 'a.nef': await buildRaw('nef') } });
  const copyUri = await services.previews.getViewableUri((await getIndexedFiles(services))[0]);

  await deleteIndex(services, source);
  await services.indexing.waitUntilIdle();

  expect(await services.appStorage.hasEntry(copyUri)).toBe(false);
});
