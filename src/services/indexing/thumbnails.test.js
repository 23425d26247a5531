import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  buildFileNames,
  getIndexedFiles,
  getOpenedNames,
  listThumbnailNames,
  matchMethod,
  relaunchUntilIdle,
} from '@dev/testing/indexInspection';
import { indexSource } from '@dev/testing/indexSource';
import { insertFiles } from '@dev/testing/insertFiles';
import { createThumbnailAudit, NAME_PAGE_SIZE } from './createThumbnailAudit';

const toThumbnailPath = (services, name) =>
  fileURLToPath(services.thumbnails.getThumbnailUri(name));

async function getIndexedThumbnailNames(services) {
  return (await getIndexedFiles(services)).map((file) => file.thumbnailName).sort();
}

async function reindexUntilIdle({ indexing }) {
  await indexing.reindex();
  await indexing.waitUntilIdle();
}

describe('Re-index', () => {
  test('makes the thumbnails again and keeps the tags', async () => {
    const { services, addTag, findFile } = await indexSource(['a.jpg']);
    await addTag('a.jpg');
    const file = await findFile('a.jpg');

    await reindexUntilIdle(services);

    const newFile = await findFile('a.jpg');
    expect(newFile).toMatchObject({ hash: file.hash, tags: ['Keep'] });
    expect(listThumbnailNames(services)).toEqual([newFile.thumbnailName]);
    expect(newFile.thumbnailName).not.toBe(file.thumbnailName);
  });

  test('leaves every file a thumbnail when the drive is unplugged midway', async () => {
    const { services, device, volume, source } = await indexSource(buildFileNames(10));
    device
      .injectFault({ matches: matchMethod('hashFile'), effect: 'fail', skipCount: 3 })
      .then(() => Object.assign(volume, { isConnected: false }));

    await reindexUntilIdle(services);

    expect(services.sources.getSource(source.id).status).toBe('unavailable');
    expect(listThumbnailNames(services)).toHaveLength(10);
    expect(await getIndexedThumbnailNames(services)).toEqual(listThumbnailNames(services).sort());
  });

  test('leaves an unplugged source as it is', async () => {
    const { services, volume, findFile } = await indexSource(['a.jpg']);
    const file = await findFile('a.jpg');
    volume.isConnected = false;

    await reindexUntilIdle(services);

    expect(await findFile('a.jpg')).toEqual(file);
    expect(listThumbnailNames(services)).toEqual([file.thumbnailName]);
  });

  test('reaches an unplugged source when it returns after a restart', async () => {
    const { services, device, volume } = await indexSource(['a.jpg']);
    volume.isConnected = false;
    await reindexUntilIdle(services);
    volume.isConnected = true;
    const calls = device.recordCalls();

    await relaunchUntilIdle(device);

    expect(getOpenedNames(device, calls, ['resizeImage'])).toEqual(['a.jpg']);
  });

  test('is not repeated by the next scan', async () => {
    const { services, device, rescan } = await indexSource(['a.jpg']);
    await reindexUntilIdle(services);
    const calls = device.recordCalls();

    await rescan();

    expect(getOpenedNames(device, calls)).toEqual([]);
  });
});

describe('a missing thumbnail file', () => {
  async function indexAndDeleteThumbnail() {
    const app = await indexSource(['a.jpg', 'b.jpg']);
    const file = await app.findFile('a.jpg');
    fs.rmSync(toThumbnailPath(app.services, file.thumbnailName));
    return { ...app, file };
  }

  test('is made again at the next launch', async () => {
    const { device } = await indexAndDeleteThumbnail();

    const services = await relaunchUntilIdle(device);

    expect(await getIndexedThumbnailNames(services)).toEqual(listThumbnailNames(services).sort());
  });

  test('costs one decode and no hash in a scan', async () => {
    const { device, rescan } = await indexAndDeleteThumbnail();
    const calls = device.recordCalls();

    await rescan();

    expect(getOpenedNames(device, calls, ['resizeImage'])).toEqual(['a.jpg']);
    expect(getOpenedNames(device, calls, ['hashFile'])).toEqual([]);
  });

  test('is made again when its unplugged drive returns', async () => {
    const { device, volume } = await indexAndDeleteThumbnail();
    volume.isConnected = false;
    const services = await relaunchUntilIdle(device);
    volume.isConnected = true;

    await services.indexing.handleForeground();
    await services.indexing.waitUntilIdle();

    expect(await getIndexedThumbnailNames(services)).toEqual(listThumbnailNames(services).sort());
  });

  test('is made again when a tile reports it', async () => {
    const { services, file } = await indexAndDeleteThumbnail();

    services.indexing.renewThumbnail(file);
    await services.indexing.waitUntilIdle();

    expect(await getIndexedThumbnailNames(services)).toEqual(listThumbnailNames(services).sort());
  });

  test('is made again when the whole directory is gone', async () => {
    const { services, rescan } = await indexSource(['a.jpg', 'b.jpg']);
    fs.rmSync(toThumbnailPath(services, ''), { recursive: true });

    await rescan();

    expect(listThumbnailNames(services)).toHaveLength(2);
  });
});

test('a thumbnail that a kill left without a row is deleted at the next launch', async () => {
  const { services: firstServices, device } = await indexSource(['a.jpg']);
  await firstServices.thumbnails.copyThumbnail(listThumbnailNames(firstServices)[0]);

  const services = await relaunchUntilIdle(device);

  expect(listThumbnailNames(services)).toEqual(await getIndexedThumbnailNames(services));
});

test('the audit keeps a thumbnail whose row is beyond the first page of names', async () => {
  const { services, source } = await indexSource(['a.jpg']);
  const [firstName] = listThumbnailNames(services);
  fs.writeFileSync(toThumbnailPath(services, 'last.jpg'), '');
  const thumbnailNames = [...Array(NAME_PAGE_SIZE - 1).fill(firstName), 'last.jpg'];
  const files = thumbnailNames.map((thumbnailName, index) => ({
    path: `${index}.jpg`,
    thumbnailName,
  }));
  await insertFiles(services.database, source.id, files);

  await createThumbnailAudit(services).auditThumbnails();

  expect(listThumbnailNames(services)).toContain('last.jpg');
});

test('a scan keeps a new thumbnail whose row is not written yet', async () => {
  const { services, rescan } = await indexSource(['a.jpg']);
  const thumbnailName = await services.thumbnails.copyThumbnail(listThumbnailNames(services)[0]);

  await rescan();

  expect(listThumbnailNames(services)).toContain(thumbnailName);
});
