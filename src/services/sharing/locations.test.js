import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { joinBytes } from '@dev/testing/formats/binary';
import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { HOME } from '@dev/testing/formats/buildLocatedFiles';
import { buildExif, buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { listFiles } from '@dev/testing/temporaryDirectory';
import { createLocationRemover } from './createLocationRemover';

const EXIF_FIELDS = {
  ...HOME,
  dateTimeOriginal: '2021:03:05 18:22:41',
  offsetTimeOriginal: '+01:00',
};
const CAPTURE_TIME = { takenAt: '2021-03-05T18:22:41', takenAtOffset: '+01:00' };
const CAMCORDER_STREAM = joinBytes('\0\0\x01\xba', 'MDPM');

const buildLocatedPhoto = (options) => buildJpeg({ exif: buildExif(EXIF_FIELDS), ...options });
const readCopy = ({ uri }) => readFromMemory(fs.readFileSync(fileURLToPath(uri)));

function buildUnremovablePhoto() {
  return buildLocatedPhoto({ xmp: Buffer.from('<a exif:GPSLatitude="48,51N"/>', 'utf16le') });
}

async function launchWithFiles(contents) {
  const { device, services, addSource } = await launchServices();
  const { source, volume } = await addSource({ files: contents });
  const foundFiles = await Promise.all(
    Object.keys(contents).map((filePath) => services.files.findFile(source.id, filePath)),
  );
  const files = foundFiles.filter(Boolean);
  const { sharing, appStorage } = services;
  return {
    device,
    services,
    sharing,
    files,
    rowIds: files.map(({ rowId }) => rowId),
    getHostPath: (filePath) => path.join(volume.directory, filePath),
    listCopies: () => listFiles(fileURLToPath(`${appStorage.cacheDirectoryUri}/share`)),
  };
}

describe('inspectFiles', () => {
  test('counts the files that have and that may have a location', async () => {
    const { sharing, rowIds } = await launchWithFiles({
      'a.jpg': await buildLocatedPhoto(),
      'b.jpg': await buildJpeg(),
      'c.mpg': CAMCORDER_STREAM,
    });

    expect(await sharing.inspectFiles(rowIds)).toMatchObject({ presentCount: 1, possibleCount: 1 });
  });

  test('reads another file while one is slow', async () => {
    const photo = await buildLocatedPhoto();
    const { device, sharing, rowIds } = await launchWithFiles({ 'a.jpg': photo, 'b.jpg': photo });
    const secondFileRead = device.injectFault({
      matches: matchMethod('readRange'),
      effect: 'delay',
    });
    device.injectFault({
      matches: matchMethod('prepareRead'),
      effect: 'delay',
      result: secondFileRead,
    });

    expect((await sharing.inspectFiles(rowIds)).presentCount).toBe(2);
  });

  test('counts a location that was added after indexing', async () => {
    const { sharing, rowIds, getHostPath } = await launchWithFiles({ 'a.jpg': await buildJpeg() });

    fs.writeFileSync(getHostPath('a.jpg'), await buildLocatedPhoto());

    expect((await sharing.inspectFiles(rowIds)).presentCount).toBe(1);
  });

  test('does not count a location that only a sidecar holds', async () => {
    const { sharing, rowIds } = await launchWithFiles({
      'a.jpg': await buildJpeg(),
      'a.jpg.xmp': buildXmp({ attributes: 'exif:GPSLatitude="48,51N" exif:GPSLongitude="2,17E"' }),
    });

    expect(await sharing.inspectFiles(rowIds)).toMatchObject({ presentCount: 0, possibleCount: 0 });
  });

  test.each(['denied', 'blocked'])(
    'counts every file when the permission is %s',
    async (status) => {
      const { device, sharing, rowIds } = await launchWithFiles({ 'a.jpg': await buildJpeg() });

      device.state.mediaLocationStatus = status;

      expect((await sharing.inspectFiles(rowIds)).possibleCount).toBe(1);
    },
  );
});

describe('stageFiles', () => {
  test('removes the location and keeps the date by default', async () => {
    const { sharing, rowIds } = await launchWithFiles({ 'a.jpg': await buildLocatedPhoto() });

    const [copy] = await sharing.stageFiles(rowIds);

    expect((await readCopy(copy)).metadata).toMatchObject({ lat: null, ...CAPTURE_TIME });
  });

  test('does not change the original', async () => {
    const photo = await buildLocatedPhoto();
    const { sharing, rowIds, getHostPath } = await launchWithFiles({ 'a.jpg': photo });

    await sharing.stageFiles(rowIds);

    expect(fs.readFileSync(getHostPath('a.jpg')).equals(photo)).toBe(true);
  });

  test('copies the file as it is without removesLocation', async () => {
    const photo = await buildLocatedPhoto();
    const { sharing, rowIds } = await launchWithFiles({ 'a.jpg': photo });

    const [{ uri }] = await sharing.stageFiles(rowIds, { removesLocation: false });

    expect(fs.readFileSync(fileURLToPath(uri)).equals(photo)).toBe(true);
  });

  test('re-encodes a photo whose location cannot be erased', async () => {
    const { sharing, rowIds } = await launchWithFiles({ 'a.jpg': await buildUnremovablePhoto() });

    const [copy] = await sharing.stageFiles(rowIds);

    expect(copy.outcome).toBe('reencoded');
    expect((await readCopy(copy)).metadata).toMatchObject({ lat: null, ...CAPTURE_TIME });
  });

  test('leaves out a video whose location cannot be erased, and keeps no copy', async () => {
    const { sharing, rowIds, listCopies } = await launchWithFiles({ 'a.mpg': CAMCORDER_STREAM });

    const stagedFiles = await sharing.stageFiles(rowIds);

    expect(stagedFiles).toMatchObject([{ outcome: 'omitted', uri: null }]);
    expect(listCopies()).toEqual([]);
  });

  test('keeps no copy when a write fails', async () => {
    const { device, sharing, rowIds, listCopies } = await launchWithFiles({
      'a.jpg': await buildJpeg(),
      'b.jpg': await buildLocatedPhoto(),
    });
    device.injectFault({ matches: matchMethod('writeRange'), effect: 'fail' });

    await expect(sharing.stageFiles(rowIds)).rejects.toMatchObject({ code: 'IO_ERROR' });

    expect(listCopies()).toEqual([]);
  });

  test('keeps no copy of a slow file when another one fails first', async () => {
    const photo = await buildLocatedPhoto();
    const { device, sharing, rowIds, listCopies } = await launchWithFiles({
      'a.jpg': photo,
      'b.jpg': photo,
    });
    const failure = device.injectFault({ matches: matchMethod('writeRange'), effect: 'fail' });
    device.injectFault({ matches: matchMethod('importFile'), effect: 'delay', result: failure });

    await expect(sharing.stageFiles(rowIds)).rejects.toMatchObject({ code: 'IO_ERROR' });

    expect(listCopies()).toEqual([]);
  });

  test('reads a photo from its source only to copy it', async () => {
    const { device, sharing, rowIds, getHostPath } = await launchWithFiles({
      'a.jpg': await buildLocatedPhoto(),
    });
    const calls = device.recordCalls();

    await sharing.stageFiles(rowIds);

    const readPaths = calls
      .filter(matchMethod('readRange'))
      .map(({ parameters }) => device.resolveHostPath(parameters[0]));
    expect(readPaths).not.toContain(getHostPath('a.jpg'));
  });

  test('resizes a photo upright, with its date and without its location', async () => {
    const exif = buildExif({ ...EXIF_FIELDS, orientation: 6 });
    const { sharing, rowIds } = await launchWithFiles({ 'a.jpg': await buildJpeg({ exif }) });

    const [copy] = await sharing.stageFiles(rowIds, { maxSize: 48 });

    expect(await readCopy(copy)).toMatchObject({
      width: 32,
      height: 48,
      orientation: 1,
      metadata: { lat: null, ...CAPTURE_TIME },
    });
  });

  test('gives a resized photo its position without removesLocation', async () => {
    const { sharing, rowIds } = await launchWithFiles({ 'a.jpg': await buildLocatedPhoto() });

    const [copy] = await sharing.stageFiles(rowIds, { maxSize: 48, removesLocation: false });

    expect((await readCopy(copy)).metadata).toMatchObject({
      lat: expect.closeTo(HOME.lat, 5),
      lon: expect.closeTo(HOME.lon, 5),
    });
  });

  test('resizes a RAW file and its JPEG to one picture', async () => {
    const { sharing, rowIds } = await launchWithFiles({
      'a.nef': await buildRaw('nef'),
      'a.jpg': await buildJpeg(),
    });

    const stagedFiles = await sharing.stageFiles(rowIds, { maxSize: 48 });

    expect(stagedFiles.map(({ file }) => file.name)).toEqual(['a.jpg']);
  });
});

test('a write that has no effect is noticed', async () => {
  const { appStorage, fileSystem } = (await launchServices()).services;
  const copy = { uri: `${appStorage.cacheDirectoryUri}/a.jpg`, name: 'a.jpg' };
  await appStorage.writeFile(copy.uri, await buildLocatedPhoto());
  const remover = createLocationRemover({ appStorage: { writeRange: jest.fn() }, fileSystem });

  expect(await remover.removeLocation(copy, {})).toBe(false);
});

describe('prepareDrag', () => {
  test('offers a copy without the location', async () => {
    const { sharing, files } = await launchWithFiles({ 'a.jpg': await buildLocatedPhoto() });

    const source = await sharing.prepareDrag(files[0]);

    expect((await readCopy(source)).metadata.lat).toBeNull();
  });

  test('offers a copy of a file that shows no location', async () => {
    const photo = await buildJpeg();
    const { services, sharing, files } = await launchWithFiles({ 'a.jpg': photo });

    const { uri } = await sharing.prepareDrag(files[0]);

    expect(uri).toContain(services.appStorage.cacheDirectoryUri);
    expect(fs.readFileSync(fileURLToPath(uri)).equals(photo)).toBe(true);
  });

  test('offers nothing when the location cannot be removed', async () => {
    const { sharing, files } = await launchWithFiles({ 'a.mpg': CAMCORDER_STREAM });

    expect((await sharing.prepareDrag(files[0])).uri).toBeNull();
  });
});
