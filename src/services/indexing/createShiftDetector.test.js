import fs from 'node:fs';
import { buildImage } from '@dev/testing/buildImage';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { getOpenedNames, matchMethod } from '@dev/testing/indexInspection';
import { indexSource } from '@dev/testing/indexSource';
import { DEFAULT_MTIME, launchDuplicates, setMtimes } from '@dev/testing/launchDuplicates';
import { writeFiles } from '@dev/testing/temporaryDirectory';

const MINUTE_MS = 60_000;
const MTIME = new Date(2019, 6, 14, 12).getTime();

async function indexEmbeddedFile() {
  const app = await indexSource(['a.jpg']);
  const setMtime = (mtime) => fs.utimesSync(app.toHostPath('a.jpg'), mtime / 1000, mtime / 1000);
  setMtime(MTIME);
  await app.rescan();
  await app.addTag('a.jpg');
  await app.services.database.executeBatch([
    [`INSERT INTO embeddings SELECT row_id, 'model', zeroblob(2048) FROM files`, []],
    [`UPDATE files SET index_state = 'embedded'`, []],
  ]);
  return { ...app, setMtime, file: await app.findFile('a.jpg') };
}

test.each([60, -60, 345, -19 * 60])(
  'a shift by %d minutes changes nothing else',
  async (minutes) => {
    const { file, findFile, rescan, setMtime } = await indexEmbeddedFile();
    const providerMtime = MTIME + minutes * MINUTE_MS;
    setMtime(providerMtime);

    await rescan();

    expect(await findFile('a.jpg')).toEqual({ ...file, providerMtime });
  },
);

test('a shifted file is not opened by the scan after the one that confirmed it', async () => {
  const { device, rescan, setMtime } = await indexEmbeddedFile();
  setMtime(MTIME + 60 * MINUTE_MS);
  await rescan();
  const calls = device.recordCalls();

  await rescan();

  expect(getOpenedNames(device, calls)).toEqual([]);
});

test.each([1, 61, 48 * 60])('an mtime that is %d minutes later is a change', async (minutes) => {
  const { file, findFile, rescan, setMtime } = await indexEmbeddedFile();
  setMtime(MTIME + minutes * MINUTE_MS);

  await rescan();

  expect((await findFile('a.jpg')).thumbnailName).not.toBe(file.thumbnailName);
});

test('another picture of the same size is a change', async () => {
  const { file, findFile, rescan, setMtime, toHostPath } = await indexEmbeddedFile();
  const otherImage = await buildImage({ seed: 9, width: 16, height: 16 });
  fs.writeFileSync(toHostPath('a.jpg'), Buffer.concat([otherImage], file.sizeBytes));
  setMtime(MTIME + 60 * MINUTE_MS);

  await rescan();

  expect((await findFile('a.jpg')).hash).not.toBe(file.hash);
});

test('a failed confirmation leaves the row as it is', async () => {
  const { device, file, findFile, rescan, setMtime } = await indexEmbeddedFile();
  setMtime(MTIME + 60 * MINUTE_MS);
  device.injectFault({ matches: matchMethod('readRange'), effect: 'fail' });

  await rescan();

  expect(await findFile('a.jpg')).toEqual(file);
});

describe('a duplicate group whose files have sidecars', () => {
  async function getStateAfterShift(changedFiles) {
    const [image, xmp] = [await buildImage(), buildXmp()];
    const files = { 'a.jpg': image, 'a.xmp': xmp, 'b.jpg': image, 'b.xmp': xmp };
    const { services, source, volume, findGroups } = await launchDuplicates(files);
    await findGroups('exact');
    writeFiles(volume.directory, changedFiles);
    const mtime = new Date(DEFAULT_MTIME.getTime() + 60 * MINUTE_MS);
    setMtimes(volume, Object.fromEntries(Object.keys(files).map((name) => [name, mtime])));
    await services.indexing.scanSource(source.id);
    const [group] = await services.duplicates.getGroups(await services.duplicates.getGroupIds());
    return group.state;
  }

  test('stays open when all mtimes shift', async () => {
    expect(await getStateAfterShift({})).toBe('open');
  });

  test('is stale when a sidecar was also edited', async () => {
    expect(await getStateAfterShift({ 'b.xmp': buildXmp({ keywords: ['new'] }) })).toBe('stale');
  });
});
