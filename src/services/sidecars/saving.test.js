import { buildImage } from '@dev/testing/buildImage';
import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchSidecars } from '@dev/testing/launchSidecars';

const HISTORY = '<darktable:history xmlns:darktable="urn:darktable">exposure</darktable:history>';
const TWO_STARS = 'xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:Rating="2"';

const launchWithSidecar = async (xmp) =>
  launchSidecars({ 'a.jpg': await buildImage({ seed: 1 }), 'a.jpg.xmp': xmp });

const buildPair = async () => ({
  'a.jpg': await buildImage({ seed: 1 }),
  'a.nef': await buildRaw('nef'),
});

test('writes the tags, rating and date, and leaves the photo as it is', async () => {
  const app = await launchSidecars(['a.jpg', 'untouched.jpg']);
  await app.addTag('a.jpg', 'Keep');
  await app.setRating('a.jpg', 4);
  await app.setDate('a.jpg', '1987-06');

  await app.save();

  expect(app.listSidecars()).toEqual(['a.jpg.xmp']);
  expect(app.readValues('a.jpg.xmp')).toEqual({ keywords: ['Keep'], rating: 4, date: '1987-06' });
  expect(app.library.readFile('a.jpg')).toEqual(app.library.contents['a.jpg']);
  expect(await app.countUnsaved()).toBe(0);
});

test('counts a pair once, as a RAW photo', async () => {
  const app = await launchSidecars(await buildPair());

  await app.addTag('a.jpg', 'Keep');

  expect(await app.services.sidecars.countUnsavedPhotos(app.scope)).toEqual({
    rawCount: 1,
    otherCount: 0,
  });
});

test.each([
  ['one new sidecar', [], ['a.xmp']],
  ['each existing sidecar', ['a.nef.xmp', 'a.xmp'], ['a.nef.xmp', 'a.xmp']],
  ['the existing sidecar and the missing one', ['a.nef.xmp'], ['a.jpg.xmp', 'a.nef.xmp']],
])('saves a pair to %s', async (_, existingNames, expectedNames) => {
  const sidecars = Object.fromEntries(existingNames.map((name) => [name, buildXmp()]));
  const app = await launchSidecars({ ...(await buildPair()), ...sidecars });
  await app.setRating('a.jpg', 5);

  await app.save();

  expect(app.listSidecars().filter((name) => app.readValues(name).rating === 5)).toEqual(
    expectedNames,
  );
  expect(await app.countUnsaved()).toBe(0);
});

test('keeps the values of a photo out of a sidecar that another photo shares', async () => {
  const app = await launchSidecars({
    'a.jpg': await buildImage({ seed: 1 }),
    'a.jpeg': await buildImage({ seed: 2 }),
    'a.xmp': buildXmp({ keywords: ['Shared'] }),
  });
  await app.addTag('a.jpg', 'Keep');

  await app.save();

  expect(app.listSidecars().map((name) => [name, app.readValues(name).keywords])).toEqual([
    ['a.jpg.xmp', ['Shared', 'Keep']],
    ['a.xmp', ['Shared']],
  ]);
});

test('saves only the selected photos', async () => {
  const app = await launchSidecars(['a.jpg', 'b.jpg']);
  await app.addTag('a.jpg', 'Keep');
  await app.addTag('b.jpg', 'Keep');

  const rowIds = await app.library.getRowIds('b.jpg');
  await app.services.sidecars.saveSidecars({ type: 'rows', rowIds });

  expect(app.listSidecars()).toEqual(['b.jpg.xmp']);
});

test('gives a new sidecar the keywords that are embedded in the photo', async () => {
  const xmp = buildXmp({ keywords: ['Heron'] });
  const app = await launchSidecars({ 'a.jpg': await buildJpeg({ xmp }) });
  await app.addTag('a.jpg', 'Keep');

  await app.save();

  expect(app.readValues('a.jpg.xmp').keywords).toEqual(['Heron', 'Keep']);
});

test("keeps another program's history", async () => {
  const app = await launchWithSidecar(buildXmp({ elements: HISTORY }));
  await app.setRating('a.jpg', -1);

  await app.save();

  expect(app.library.readFile('a.jpg.xmp').toString()).toContain(HISTORY);
});

test('removes a saved tag, but no keyword that the photo had before', async () => {
  const app = await launchWithSidecar(buildXmp({ keywords: ['Heron'] }));
  await app.addTag('a.jpg', 'heron');
  await app.addTag('a.jpg', 'Keep');
  await app.save();
  await app.removeTag('a.jpg', 'heron');
  await app.removeTag('a.jpg', 'Keep');
  await app.rescan();

  await app.save();

  expect(app.readValues('a.jpg.xmp').keywords).toEqual(['Heron']);
  expect(app.library.readFile('a.jpg.xmp').toString()).not.toContain('Keep');
});

test('restores what a rating and a date replaced when they are reset', async () => {
  const app = await launchWithSidecar(buildXmp({ attributes: TWO_STARS }));
  await app.setRating('a.jpg', -1);
  await app.setDate('a.jpg', '1987-06-05T10:00:00');
  await app.save();
  await app.resetRating('a.jpg');
  await app.resetDate('a.jpg');

  await app.save();

  expect(app.readValues('a.jpg.xmp')).toEqual({ keywords: [], rating: 2, date: null });
});

test('leaves a sidecar that it cannot parse, and saves the other photos', async () => {
  const brokenXmp = buildXmp({ keywords: ['Heron'] }).subarray(0, 260);
  const app = await launchSidecars({
    'a.jpg': await buildImage({ seed: 1 }),
    'a.jpg.xmp': brokenXmp,
    'b.jpg': await buildImage({ seed: 2 }),
  });
  await app.addTag('a.jpg', 'Keep');
  await app.addTag('b.jpg', 'Keep');

  const result = await app.save();

  expect(result).toMatchObject({
    savedCount: 1,
    failures: [{ from: { path: 'a.jpg' }, errorCode: 'SIDECAR_UNREADABLE' }],
  });
  expect(app.library.readFile('a.jpg.xmp')).toEqual(brokenXmp);
});

test('leaves a sidecar that changes during the save', async () => {
  const app = await launchWithSidecar(buildXmp());
  const otherXmp = buildXmp({ keywords: ['Other'] });
  await app.addTag('a.jpg', 'Keep');
  app.device
    .injectFault({ matches: matchMethod('copyFile'), effect: 'delay' })
    .then(() => app.library.writeFile('a.jpg.xmp', otherXmp));

  const { failures } = await app.save();

  expect(failures).toMatchObject([{ errorCode: 'FILE_CHANGED' }]);
  expect([app.library.readFile('a.jpg.xmp'), await app.countUnsaved()]).toEqual([otherXmp, 1]);
});

test('reports the photos of a drive that is unplugged', async () => {
  const app = await launchSidecars(['a.jpg']);
  await app.addTag('a.jpg', 'Keep');
  app.library.volume.isConnected = false;

  const { failures } = await app.save();

  expect(failures).toMatchObject([{ errorCode: 'SOURCE_UNREACHABLE' }]);
});

test('Cancel keeps what was saved, and the rest stays unsaved', async () => {
  const paths = ['a.jpg', 'b.jpg', 'c.jpg'];
  const app = await launchSidecars(paths);
  await app.services.tags.addTag(await app.library.getRowIds(...paths), 'Keep');
  const controller = new AbortController();
  app.device
    .injectFault({ matches: matchMethod('renameEntry'), effect: 'delay' })
    .then(() => controller.abort());

  const result = await app.save({ signal: controller.signal });

  expect(result).toEqual({ savedCount: 1, failures: [], isCancelled: true });
  expect([app.listSidecars().length, await app.countUnsaved()]).toEqual([1, 2]);
});
