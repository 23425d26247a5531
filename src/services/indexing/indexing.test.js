import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL, fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createFilterRow, toFilterGroups } from '@/services/search/filterRows';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import {
  getIndexedFiles,
  getIndexedPaths,
  getOpenedNames,
  listThumbnailNames,
  matchMethod,
} from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { listFiles } from '@dev/testing/temporaryDirectory';

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

async function indexFiles(files, volumeOptions) {
  const app = await launchServices();
  const { source, volume } = await app.addSource({ files, ...volumeOptions });
  return { ...app, source, volume, indexedFiles: await getIndexedFiles(app.services) };
}

describe('listing', () => {
  test('indexes every image of an added directory', async () => {
    const { source } = await indexFiles(await buildImages(['a.jpg', 'trip/day 1/b.jpg']));

    expect(source).toMatchObject({ status: 'ready', fileCount: 2, indexedCount: 2 });
  });

  test('accepts any letter case and takes the format from the bytes', async () => {
    const { indexedFiles } = await indexFiles({
      'a.JPG': await buildImage(),
      'b.Jpeg': await buildImage(),
      'c.TIF': await buildImage({ format: 'tiff' }),
      'd.jpg': await buildImage({ format: 'png' }),
    });

    expect(indexedFiles.map((file) => [file.format, file.indexState])).toEqual([
      ['jpeg', 'hashed'],
      ['jpeg', 'hashed'],
      ['tiff', 'hashed'],
      ['png', 'hashed'],
    ]);
  });

  test.each([
    '._IMG_1.JPG',
    '.thumbnails/a.jpg',
    '@eaDir/a.jpg/SYNOPHOTO_THUMB_M.jpg',
    'trip/#recycle/a.jpg',
    '$RECYCLE.BIN/a.jpg',
    '@Recycle/a.jpg',
    'Photos Library.photoslibrary/originals/a.jpg',
    'notes.txt',
  ])('does not list %s', async (ignoredPath) => {
    const { services } = await indexFiles(await buildImages(['kept.jpg', ignoredPath]));

    expect(await getIndexedPaths(services)).toEqual(['kept.jpg']);
  });

  test('indexes a chosen directory that is hidden and holds .nomedia', async () => {
    const files = { ...(await buildImages(['a.jpg'])), '.nomedia': '' };

    const { source } = await indexFiles(files, { name: '.private' });

    expect(source.indexedCount).toBe(1);
  });

  test('indexes unusual names under their composed spelling', async () => {
    const names = ['a b.jpg', 'a%20b.jpg', '#1?.jpg', 'c+d.jpg', `"it's".jpg`, '🌅.jpg'];

    const { services, source } = await indexFiles(
      await buildImages([...names, 'Cafe\u0301/e\u0301.jpg']),
    );

    expect(source.indexedCount).toBe(7);
    expect((await getIndexedPaths(services)).sort()).toEqual([...names, 'Café/é.jpg'].sort());
  });

  test('finds a decomposed name by its composed spelling in any letter case', async () => {
    const { services } = await indexFiles(await buildImages(['Cafe\u0301.jpg', 'Cake.jpg']));
    const filterGroups = toFilterGroups([{ ...createFilterRow('name'), text: 'CAF\u00c9' }]);

    const { rowIds } = await services.search.runQuery({
      type: 'metadata',
      scope: { type: 'all' },
      filterGroups,
      payload: {},
    });

    expect(await services.files.getFiles(rowIds)).toMatchObject([{ name: 'Caf\u00e9.jpg' }]);
  });

  test('indexes both files when two names differ only in Unicode form', async () => {
    const { source } = await indexFiles(await buildImages(['e\u0301.jpg', '\u00e9.jpg']));

    expect(source.indexedCount).toBe(2);
  });

  test('inserts the new files of a directory in one statement', async () => {
    const { services, addSource } = await launchServices();
    const executeBatch = jest.spyOn(services.database, 'executeBatch');

    await addSource({ files: await buildImages(['a.jpg', 'b.jpg', 'c.jpg']) });

    const statements = executeBatch.mock.calls.flatMap(([batch]) => batch);
    expect(statements.filter(([sql]) => sql.startsWith('INSERT INTO files '))).toHaveLength(1);
  });

  test('shows new files as pending before any of them is read', async () => {
    const { services, device } = await launchServices();
    const volume = device.createVolume({ files: await buildImages(['a.jpg']) });
    const firstRead = device.injectFault({ matches: matchMethod('readRange'), effect: 'hang' });

    await services.sources.addSource(device.grantAccess(volume));
    await firstRead;

    expect(await getIndexedFiles(services)).toMatchObject([{ indexState: 'pending' }]);
  });

  test('measures a file whose provider reports neither size nor mtime', async () => {
    const { services, device, indexVolume } = await launchServices();
    const bytes = Buffer.concat([await buildImage(), Buffer.alloc(200_000)]);
    const volume = device.createVolume({ files: { 'a.jpg': bytes } });
    const [entry] = await device.ports.fileSystem.listDirectory(device.grantAccess(volume));
    const result = [{ ...entry, sizeBytes: null, mtime: null }];
    device.injectFault({ matches: matchMethod('listDirectory'), effect: 'return', result });

    await indexVolume(volume);

    expect(await getIndexedFiles(services)).toMatchObject([
      { indexState: 'hashed', sizeBytes: bytes.length, mtime: null },
    ]);
  });
});

describe('steps', () => {
  test('stores the SHA-256 of the whole file', async () => {
    const bytes = await buildImage();

    const { indexedFiles } = await indexFiles({ 'a.jpg': bytes });

    expect(indexedFiles[0].hash).toBe(computeSha256(bytes));
  });

  test('stores the SHA-256 of the first 64 KiB as the header hash', async () => {
    const bytes = Buffer.concat([await buildImage(), Buffer.alloc(100_000, 1)]);

    const { services } = await indexFiles({ 'a.jpg': bytes });

    expect(
      await services.database.query('SELECT lower(hex(header_hash)) AS hash FROM files'),
    ).toEqual([{ hash: computeSha256(bytes.subarray(0, 65_536)) }]);
  });

  test('stores the capture time as wall-clock text and sorts by it', async () => {
    const exif = { IFD2: { DateTimeOriginal: '2021:08:28 23:30:00' } };

    const { indexedFiles } = await indexFiles({ 'a.jpg': await buildImage({ exif }) });

    expect(indexedFiles[0]).toMatchObject({
      takenAt: '2021-08-28T23:30:00',
      displayDate: '2021-08-28T23:30:00',
    });
  });

  test('sorts a file with a zeroed capture time by its mtime', async () => {
    const { services, device, indexVolume } = await launchServices();
    const exif = { IFD2: { DateTimeOriginal: '0000:00:00 00:00:00' } };
    const volume = device.createVolume({ files: { 'a.jpg': await buildImage({ exif }) } });
    const mtime = new Date(2009, 4, 6, 12, 0, 0);
    fs.utimesSync(path.join(volume.directory, 'a.jpg'), mtime, mtime);

    await indexVolume(volume);

    expect(await getIndexedFiles(services)).toMatchObject([
      { takenAt: null, displayDate: '2009-05-06T12:00:00' },
    ]);
  });

  test('stores the displayed size of a rotated image', async () => {
    const image = sharp(await buildImage({ width: 96, height: 64 }));

    const { indexedFiles } = await indexFiles({
      'a.jpg': await image.withMetadata({ orientation: 6 }).toBuffer(),
    });

    expect(indexedFiles[0]).toMatchObject({ width: 64, height: 96, aspect: 64 / 96 });
  });

  test('caches a thumbnail of 384 pixels', async () => {
    const { services, indexedFiles } = await indexFiles({
      'a.jpg': await buildImage({ width: 1200, height: 600 }),
    });

    const uri = services.thumbnails.getThumbnailUri(indexedFiles[0].thumbnailName);
    expect(await sharp(fileURLToPath(uri)).metadata()).toMatchObject({ width: 384, height: 192 });
  });

  test('leaves no temporary file behind', async () => {
    const { services } = await indexFiles(await buildImages(['a.jpg', 'b.jpg']));

    expect(listFiles(fileURLToPath(services.appStorage.cacheDirectoryUri))).toEqual([]);
  });

  test('gives a file outside the index the features that it has inside', async () => {
    const bytes = await buildImage();
    const { services } = await indexFiles({ 'a.jpg': bytes });
    const hostPath = path.join(fileURLToPath(services.appStorage.cacheDirectoryUri), 'pasted');
    fs.writeFileSync(hostPath, bytes);

    const features = await services.indexing.computeReferenceFeatures(pathToFileURL(hostPath).href);

    expect(await services.database.query('SELECT p_hash, luma FROM file_features')).toEqual([
      { p_hash: features.pHash, luma: features.luma },
    ]);
  });
});

describe('unreadable files', () => {
  test('fail alone, each with its reason', async () => {
    const image = await buildImage({ width: 400, height: 400 });

    const { source, indexedFiles } = await indexFiles({
      'empty.jpg': '',
      'good.jpg': image,
      'text.jpg': 'This is not a picture.',
      'truncated.jpg': image.subarray(0, image.length / 2),
    });

    expect(source).toMatchObject({ status: 'ready', indexedCount: 1, failedCount: 3 });
    expect(indexedFiles.map((file) => file.errorCode)).toEqual([
      'EMPTY_FILE',
      null,
      'UNSUPPORTED_FORMAT',
      'INCOMPLETE_FILE',
    ]);
  });

  test('are read again in the next scan', async () => {
    const { services, device, source } = await indexFiles({ 'text.jpg': 'Not a picture.' });
    const calls = device.recordCalls();

    await services.indexing.scanSource(source.id);

    expect(getOpenedNames(device, calls)).toEqual(['text.jpg']);
  });

  test('are not read again after that retry', async () => {
    const { services, device, source } = await indexFiles({ 'text.jpg': 'Not a picture.' });
    await services.indexing.scanSource(source.id);
    const calls = device.recordCalls();

    await services.indexing.scanSource(source.id);

    expect(getOpenedNames(device, calls)).toEqual([]);
  });

  test('are read again after they change', async () => {
    const { services, source, volume } = await indexFiles({ 'a.jpg': '' });
    await services.indexing.scanSource(source.id);

    fs.writeFileSync(path.join(volume.directory, 'a.jpg'), await buildImage());
    await services.indexing.scanSource(source.id);

    expect(await getIndexedFiles(services)).toMatchObject([
      { indexState: 'hashed', errorCode: null },
    ]);
  });

  test('are read again on request after their retry is used up', async () => {
    const { services, device, addSource } = await launchServices();
    device.injectFault({ matches: matchMethod('hashFile'), effect: 'fail', repeatCount: 2 });
    const { source } = await addSource({ files: await buildImages(['a.jpg']) });
    await services.indexing.scanSource(source.id);

    await services.indexing.retryFailedFiles(source.id);

    expect(services.sources.getSource(source.id)).toMatchObject({ indexedCount: 1 });
    expect(listThumbnailNames(services)).toHaveLength(1);
  });

  test('are not blamed when the phone is out of space', async () => {
    const { device, addSource } = await launchServices();
    device.injectFault({ matches: matchMethod('moveFile'), effect: 'fail', code: 'NO_SPACE' });

    const { source } = await addSource({ files: await buildImages(['a.jpg']) });

    expect(source).toMatchObject({ status: 'error', errorCode: 'NO_SPACE', failedCount: 0 });
  });
});
