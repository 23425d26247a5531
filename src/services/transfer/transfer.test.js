import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildExif } from '@dev/testing/formats/buildMetadata';
import { launchServices } from '@dev/testing/launchServices';
import { waitForSidecars } from '@dev/testing/launchSidecars';
import { launchWithUserData } from '@dev/testing/userData';
import { formatExport } from './exportFormat';
import { storeEntries } from './storeEntries';

const PATHS = ['Trip/a.jpg', 'Trip/b.jpg', 'Scans/c.jpg'];
const TAKEN_AT = '2021:03:05 18:22:41';
const NO_WAITING = { photoCount: 0, directoryCount: 0 };
const NO_DATA = { files: {}, slots: {}, protectedPaths: [] };

const hashContent = (content) => createHash('sha256').update(content).digest('hex');

const addPrefix = (prefix, files) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [prefix + path, bytes]));

/** Returns the export `text` as if its photos had not been hashed. */
function omitHashes(text) {
  const file = JSON.parse(text);
  file.data.photos.forEach((photo) => delete photo.hash);
  return JSON.stringify({ ...file, checksum: hashContent(JSON.stringify(file.data)) });
}

async function launchPhone(files) {
  const context = await launchWithUserData(files);
  const { device, services } = context;

  async function importText(text) {
    device.queuePick(device.createVolume({ files: { 'export.json': text } }), 'export.json');
    return services.transfer.importFile((await services.transfer.pickFile()).uri);
  }

  /** Returns the user data that the app shows for `library`. */
  async function readData(library = context.library) {
    await services.transfer.waitUntilIdle();
    const valuesByPath = {};
    for (const path of await library.getIndexedPaths()) {
      const { tags, userRating, correctedDate } = await library.findFile(path);
      const values = [...tags.sort(), userRating, correctedDate].filter((value) => value !== null);
      if (values.length > 0) {
        valuesByPath[path] = values;
      }
    }
    const rules = await services.duplicates.getDirectoryRules();
    const protectedPaths = rules
      .filter((rule) => rule.sourceId === library.id)
      .map((rule) => rule.path);
    return { files: valuesByPath, slots: await context.getSlotPaths(), protectedPaths };
  }

  async function exportText() {
    const uri = await services.transfer.stageExport();
    return Buffer.from(await services.appStorage.readFile(uri)).toString();
  }

  return {
    ...context,
    importText,
    readData,
    exportText,
    setRating: async (path, rating) =>
      services.ratings.setRating(await context.library.getRowIds(path), rating),
    protect: (path) =>
      services.duplicates.addDirectoryRule({ ...context.library.locate(path), kind: 'protected' }),
  };
}

async function launchOldPhone() {
  const files = await buildImages(PATHS);
  const phone = await launchPhone(files);
  await phone.library.addTag('Trip/a.jpg', 'Größe "1"');
  await phone.setRating('Trip/a.jpg', 4);
  await phone.services.dates.setDate(await phone.library.getRowIds('Scans/c.jpg'), '1978');
  await phone.library.assignSlot(1, 'file', 'Trip/b.jpg');
  await phone.library.assignSlot(2, 'directory', 'Trip');
  await phone.protect('Scans');
  return { ...phone, files, text: await phone.exportText() };
}

const getExpectedData = (prefix) => ({
  files: { [`${prefix}Trip/a.jpg`]: ['Größe "1"', 4], [`${prefix}Scans/c.jpg`]: ['1978'] },
  slots: { 1: `${prefix}Trip/b.jpg`, 2: `${prefix}Trip` },
  protectedPaths: [`${prefix}Scans`],
});

test('carries all data to the same photos under other paths', async () => {
  const { files, text } = await launchOldPhone();
  const phone = await launchPhone(addPrefix('Archive/', files));

  const result = await phone.importText(text);

  expect(result).toEqual({ photoCount: 3, directoryCount: 2, waitingCounts: NO_WAITING });
  expect(await phone.readData()).toEqual(getExpectedData('Archive/'));
});

test('waits for photos that are added later, also after a second import', async () => {
  const { files, text } = await launchOldPhone();
  const phone = await launchPhone([]);
  await phone.importText(text);
  const { waitingCounts } = await phone.importText(text);

  const library = await phone.addLibrary(files, { name: 'Drive' });

  expect(waitingCounts).toEqual({ photoCount: 3, directoryCount: 2 });
  expect(await phone.readData(library)).toEqual(getExpectedData(''));
});

test('passes on what is still waiting', async () => {
  const { files, text } = await launchOldPhone();
  const secondPhone = await launchPhone([]);
  await secondPhone.importText(text);
  const phone = await launchPhone(files);

  await phone.importText(await secondPhone.exportText());

  expect(await phone.readData()).toEqual(getExpectedData(''));
});

test('changes nothing on the phone that exported it, nor on its backup', async () => {
  const phone = await launchOldPhone();
  const backup = await phone.addLibrary(phone.files, { name: 'Backup' });

  await phone.importText(phone.text);

  expect(await phone.readData()).toEqual(getExpectedData(''));
  expect(await phone.readData(backup)).toEqual({ ...NO_DATA, slots: expect.anything() });
});

test("adds tags, and keeps this phone's rating, spelling and slot", async () => {
  const { files, text } = await launchOldPhone();
  const phone = await launchPhone(files);
  await phone.library.addTag('Trip/a.jpg', 'Own');
  await phone.library.addTag('Trip/b.jpg', 'GRÖßE "1"');
  await phone.setRating('Trip/a.jpg', 1);
  await phone.library.assignSlot(1, 'file', 'Scans/c.jpg');

  await phone.importText(text);

  expect(await phone.readData()).toMatchObject({
    files: { 'Trip/a.jpg': ['GRÖßE "1"', 'Own', 1] },
    slots: { 1: 'Scans/c.jpg' },
  });
});

test('gives nothing to another photo with the same path', async () => {
  const { text } = await launchOldPhone();
  const phone = await launchPhone(await buildImages(PATHS, { firstSeed: 50 }));

  await phone.importText(text);

  expect(await phone.readData()).toEqual(NO_DATA);
});

test('protects a directory that is a whole source on the new phone', async () => {
  const { files, text } = await launchOldPhone();
  const phone = await launchPhone({ 'c.jpg': files['Scans/c.jpg'] });

  await phone.importText(text);

  expect((await phone.readData()).protectedPaths).toEqual(['']);
});

test('does not reject the only copy for a rejected duplicate', async () => {
  const bytes = await buildImage({ seed: 1 });
  const oldPhone = await launchPhone({ 'a.jpg': bytes, 'Copies/a.jpg': bytes });
  await oldPhone.library.addTag('a.jpg', 'Keep');
  await oldPhone.setRating('Copies/a.jpg', -1);
  const phone = await launchPhone({ 'a.jpg': bytes });

  await phone.importText(await oldPhone.exportText());

  expect((await phone.readData()).files).toEqual({ 'a.jpg': ['Keep'] });
});

test('pairs the entries of identical files that are far apart in the file', async () => {
  const bytes = await buildImage({ seed: 1 });
  const phone = await launchPhone({ 'a.jpg': bytes });
  const entry = { sourceName: 'Old', hash: hashContent(bytes), tags: [] };
  const photoTexts = [
    { ...entry, path: 'Copies/b.jpg', rating: -1 },
    ...Array.from({ length: 2000 }, (_, index) => ({
      ...entry,
      path: 'c.jpg',
      hash: hashContent(`${index}`),
    })),
    { ...entry, path: 'a.jpg', tags: ['Keep'] },
  ].map((photo) => JSON.stringify(photo));

  await phone.importText(
    await formatExport(
      { ...phone.device.ports, scheduler: phone.services.scheduler },
      { photoTexts, directoryTexts: [] },
    ),
  );

  expect((await phone.readData()).files).toEqual({ 'a.jpg': ['Keep'] });
});

test('takes the rating of the latest import when two wait for one photo', async () => {
  const oldPhone = await launchOldPhone();
  await oldPhone.setRating('Trip/a.jpg', 2);
  const phone = await launchPhone([]);
  await phone.importText(oldPhone.text);
  await phone.importText(await oldPhone.exportText());

  const library = await phone.addLibrary(oldPhone.files, { name: 'Drive' });

  expect((await phone.readData(library)).files['Trip/a.jpg']).toEqual(['Größe "1"', 2]);
});

test('takes the latest of two imports that wait for a photo without a SHA-256', async () => {
  const oldPhone = await launchOldPhone();
  await oldPhone.setRating('Trip/a.jpg', 2);
  const phone = await launchPhone([]);
  await phone.importText(omitHashes(oldPhone.text));
  await phone.importText(omitHashes(await oldPhone.exportText()));

  const library = await phone.addLibrary(oldPhone.files, { name: 'Drive' });

  expect((await phone.readData(library)).files['Trip/a.jpg']).toEqual(['Größe "1"', 2]);
});

test('takes the latest of two imports that wait for a directory in one slot', async () => {
  const oldPhone = await launchOldPhone();
  await oldPhone.library.assignSlot(2, 'directory', 'Scans');
  const phone = await launchPhone([]);
  await phone.importText(oldPhone.text);
  await phone.importText(await oldPhone.exportText());

  await phone.addLibrary(oldPhone.files, { name: 'Drive' });

  expect((await phone.readData()).slots[2]).toBe('Scans');
});

describe('an import that fails between its photos and its directories', () => {
  async function launchAfterFailure() {
    const { files, text } = await launchOldPhone();
    const phone = await launchPhone(files);
    const matches = ({ methodName, parameters }) =>
      methodName === 'executeBatch' && parameters[0][0][1]?.[0] === 'directory';
    phone.device.injectFault({ matches, effect: 'fail', code: 'NO_SPACE' });
    await expect(phone.importText(text)).rejects.toMatchObject({ code: 'NO_SPACE' });
    return { phone, text };
  }

  test('stores no entry', async () => {
    const { phone } = await launchAfterFailure();

    expect(await phone.services.transfer.countWaitingEntries()).toEqual(NO_WAITING);
  });

  test('can be repeated', async () => {
    const { phone, text } = await launchAfterFailure();

    await phone.importText(text);

    expect(await phone.readData()).toEqual(getExpectedData(''));
  });
});

test('exports the saved sidecar state that it has imported', async () => {
  const oldPhone = await launchOldPhone();
  await oldPhone.services.sidecars.saveSidecars({ type: 'all' });
  await waitForSidecars(oldPhone.services);
  const text = await oldPhone.exportText();
  const phone = await launchPhone(oldPhone.files);
  const getStates = (exportText) =>
    JSON.parse(exportText).data.photos.flatMap(({ sidecars }) => sidecars ?? []);

  await phone.importText(text);

  expect(getStates(text)).toHaveLength(2);
  expect(getStates(await phone.exportText())).toEqual(expect.arrayContaining(getStates(text)));
});

test('merges the entries that a kill left waiting, after the next scan', async () => {
  const { files, text } = await launchOldPhone();
  const phone = await launchPhone(files);
  const matches = ({ methodName, parameters }) =>
    methodName === 'executeBatch' &&
    parameters[0].some(([sql]) => sql.includes('INTO record_tags'));
  const kill = phone.device.injectFault({ matches, effect: 'killBefore' });
  phone.importText(text);
  await kill;

  const { services } = await launchServices(phone.device);
  await services.indexing.scanSource(phone.library.id);
  await services.transfer.waitUntilIdle();

  expect(await services.tags.countTags({ type: 'all' })).toEqual([
    { tag: 'Größe "1"', photoCount: 1 },
  ]);
});

test('exports all data after Clear index', async () => {
  const oldPhone = await launchOldPhone();
  await oldPhone.services.maintenance.clearIndex();
  const phone = await launchPhone(oldPhone.files);

  await phone.importText(await oldPhone.exportText());

  expect(await phone.readData()).toEqual(getExpectedData(''));
});

test('finds a photo whose location Android had hidden from the old phone', async () => {
  const buildPhoto = (lat) =>
    buildJpeg({ exif: buildExif({ dateTimeOriginal: TAKEN_AT, lat, lon: 1 }) });
  const oldPhone = await launchPhone({ 'a.jpg': await buildPhoto(0) });
  await oldPhone.services.database.executeBatch([['UPDATE files SET is_location_redacted = 1']]);
  await oldPhone.library.addTag('a.jpg', 'Keep');
  const phone = await launchPhone({ 'Trip/a.jpg': await buildPhoto(40) });

  await phone.importText(await oldPhone.exportText());

  expect((await phone.readData()).files).toEqual({ 'Trip/a.jpg': ['Keep'] });
});

test('carries a file of several chunks through the share sheet', async () => {
  const oldPhone = await launchPhone([]);
  const entries = Array.from({ length: 300 }, (_, index) => ({
    sourceName: 'Übersee',
    path: `${'é'.repeat(4000)}/${index}.jpg`,
    tags: ['Keep'],
  }));
  const { transfer } = oldPhone.services;
  const photoTexts = entries.map((entry) => JSON.stringify(entry));
  await storeEntries(oldPhone.services, { photoTexts, directoryTexts: [] });
  await transfer.shareExport(await transfer.stageExport());
  const phone = await launchPhone([]);

  await phone.importText(fs.readFileSync(oldPhone.device.state.sharedItems[0].hostPaths[0]));

  expect(JSON.parse(await phone.exportText()).data.photos).toEqual(entries);
});

test('has the SHA-256 of its data as its checksum', async () => {
  const { checksum, data } = JSON.parse((await launchOldPhone()).text);

  expect(checksum).toBe(hashContent(JSON.stringify(data)));
});

test('accepts a file that an editor has indented', async () => {
  const { files, text } = await launchOldPhone();
  const phone = await launchPhone(files);

  await phone.importText(`\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}`);

  expect(await phone.readData()).toEqual(getExpectedData(''));
});

test.each([
  ['truncated', 'IMPORT_DAMAGED', (text) => text.slice(0, -20)],
  ['changed', 'IMPORT_DAMAGED', (text) => text.replace('"rating":4', '"rating":5')],
  ['malformed', 'IMPORT_DAMAGED', (text) => text.replace('"rating":4', '"rating":')],
  ['newer', 'IMPORT_TOO_NEW', (text) => text.replace('"version":1', '"version":2')],
  ['foreign', 'IMPORT_NOT_AN_EXPORT', () => '{"photos":[]}'],
])('refuses a %s file with %s and changes nothing', async (_, code, changeText) => {
  const { files, text } = await launchOldPhone();
  const phone = await launchPhone(files);

  await expect(phone.importText(changeText(text))).rejects.toMatchObject({ code });

  expect(await phone.readData()).toEqual(NO_DATA);
  expect(await phone.services.transfer.countWaitingEntries()).toEqual(NO_WAITING);
});
