import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { MAX_BLOCK_BYTES } from '@/formats/limits';
import { buildCamcorderClip, buildTakeoutSidecar } from '@dev/testing/archiveFiles';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { getIndexedPaths, getOpenedNames, matchMethod } from '@dev/testing/indexInspection';
import { indexSource } from '@dev/testing/indexSource';
import { launchServices } from '@dev/testing/launchServices';
import { writeFiles } from '@dev/testing/temporaryDirectory';

describe('a Takeout sidecar', () => {
  const SIDECAR_NAME = 'a.jpg.supplemental-metadata.json';
  const indexWithSidecar = (content) => indexSource(['a.jpg'], { [SIDECAR_NAME]: content });

  async function addUnreadableSidecar() {
    const app = await indexSource(['a.jpg']);
    const { device } = app;
    writeFiles(app.volume.directory, { [SIDECAR_NAME]: buildTakeoutSidecar() });
    device.injectFault({
      matches: ({ methodName, parameters }) =>
        methodName === 'readRange' && device.resolveHostPath(parameters[0]).endsWith('.json'),
      effect: 'fail',
    });
    await app.rescan();
    return app;
  }

  test('dates its photo', async () => {
    const { findFile } = await indexWithSidecar(buildTakeoutSidecar());

    expect((await findFile('a.jpg')).displayDate).toMatch(/^2015-06-2/);
  });

  test('is read again after an edit, without a decode or a hash', async () => {
    const { device, volume, findFile, rescan } = await indexWithSidecar(buildTakeoutSidecar());
    writeFiles(volume.directory, { [SIDECAR_NAME]: buildTakeoutSidecar({ description: 'Lake' }) });
    const calls = device.recordCalls();

    await rescan();

    expect((await findFile('a.jpg')).descriptions).toEqual(['Lake']);
    expect(getOpenedNames(device, calls, ['resizeImage', 'hashFile'])).toEqual([]);
  });

  test('takes its date away when it is deleted', async () => {
    const { toHostPath, findFile, rescan } = await indexWithSidecar(buildTakeoutSidecar());
    fs.rmSync(toHostPath(SIDECAR_NAME));

    await rescan();

    expect(await findFile('a.jpg')).toMatchObject({ takenAt: null, sidecarNames: [] });
  });

  test.each([
    ['damaged', '{"photoTakenTime": {"timest'],
    ['empty', ''],
    ['huge', buildTakeoutSidecar({ description: 'x'.repeat(MAX_BLOCK_BYTES) })],
  ])('that is %s does not fail its photo', async (_, content) => {
    const { findFile } = await indexWithSidecar(content);

    expect(await findFile('a.jpg')).toMatchObject({ indexState: 'hashed', takenAt: null });
  });

  test('that cannot be read does not fail its photo', async () => {
    const { findFile } = await addUnreadableSidecar();

    expect(await findFile('a.jpg')).toMatchObject({ indexState: 'hashed', takenAt: null });
  });

  test('that could not be read is read by the next scan', async () => {
    const { findFile, rescan } = await addUnreadableSidecar();

    await rescan();

    expect((await findFile('a.jpg')).takenAtSource).toBe('takeout');
  });
});

test('a file names its sidecars of every kind', async () => {
  const sidecars = {
    'a.jpg.xmp': buildXmp(),
    'a.xmp': buildXmp(),
    'a.AAE': 'edits',
    'a.jpg.json': buildTakeoutSidecar(),
  };

  const { findFile } = await indexSource(['a.jpg'], { ...sidecars, 'metadata.json': '{}' });

  expect((await findFile('a.jpg')).sidecarNames).toEqual(Object.keys(sidecars));
});

describe('after a rename by another app', () => {
  async function renameAndRescan(name, newName) {
    const app = await indexSource([], { [name]: await buildImage() });
    fs.renameSync(app.toHostPath(name), app.toHostPath(newName));
    const calls = app.device.recordCalls();
    await app.rescan();
    return { ...app, calls, file: await app.findFile(newName) };
  }

  test.each([
    ['scan.jpg', '1987-06-21 Lake.jpg', '1987-06-21'],
    ['IMG-20171218-WA0028.jpg', 'IMG-20171224-WA0028.jpg', '2017-12-24'],
    ['IMG-20171218-WA0028.jpg', 'Lake.jpg', '2017-12-18'],
  ])('from %s to %s, the date is %s', async (name, newName, takenAt) => {
    const { file } = await renameAndRescan(name, newName);

    expect(file).toMatchObject({ takenAt, indexState: 'hashed' });
  });

  test('a new date costs no decode and no hash', async () => {
    const { device, calls } = await renameAndRescan('scan.jpg', '1987-06-21 Lake.jpg');

    expect(getOpenedNames(device, calls, ['resizeImage', 'hashFile'])).toEqual([]);
  });
});

describe('a file that the phone cannot decode', () => {
  const clip = buildCamcorderClip();

  test.each(['local', 'network'])('is hashed and is no failure on a %s source', async (kind) => {
    const { services, addSource } = await launchServices();

    const { source } = await addSource({ kind, files: { 'clip.MTS': clip } });

    expect(source).toMatchObject({ status: 'ready', indexedCount: 1, failedCount: 0 });
    expect(await services.files.findFile(source.id, 'clip.MTS')).toMatchObject({
      isUndecodable: true,
      hash: createHash('sha256').update(clip).digest('hex'),
    });
  });

  test('is not opened by a later scan', async () => {
    const { device, rescan } = await indexSource([], { 'clip.mts': clip });
    const calls = device.recordCalls();

    await rescan();

    expect(getOpenedNames(device, calls)).toEqual([]);
  });

  test('is not confused with one whose drive was unplugged during the decode', async () => {
    const { services, device, indexVolume } = await launchServices();
    const volume = device.createVolume({
      files: { 'a.avif': await buildImage({ format: 'avif' }) },
    });
    device
      .injectFault({ matches: matchMethod('resizeImage'), effect: 'fail', code: 'DECODE_FAILED' })
      .then(() => Object.assign(volume, { isConnected: false }));
    const source = await indexVolume(volume);
    volume.isConnected = true;

    await services.indexing.scanSource(source.id);

    expect(await services.files.findFile(source.id, 'a.avif')).toMatchObject({
      isUndecodable: false,
      thumbnailName: expect.any(String),
    });
  });
});

test('a symbolic link is not listed', async () => {
  const { services, device, indexVolume } = await launchServices();
  const volume = device.createVolume({ files: await buildImages(['a.jpg']) });
  fs.symlinkSync('a.jpg', `${volume.directory}/link.jpg`);

  await indexVolume(volume);

  expect(await getIndexedPaths(services)).toEqual(['a.jpg']);
});
