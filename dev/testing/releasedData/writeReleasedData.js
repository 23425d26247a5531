// Wrote the directory 8d50481 beside it. It uses the services of that commit, so to run it, copy it
// to this path in a checkout of 8d50481: node dev/testing/releasedData/writeReleasedData.js
require('../../registerBabel');

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { createServices, startServices } = require('../../../src/services/createServices');
const { createDevice } = require('../../standIns/createDevice');
const { buildImage } = require('../buildImage');
const { listFiles, writeFiles } = require('../temporaryDirectory');

const OUTPUT_DIRECTORY = path.join(__dirname, '8d50481');
const TAKEOUT_JSON = JSON.stringify({ photoTakenTime: { timestamp: '1563105600' } });
const AVI_ARGUMENTS = '-v error -f lavfi -i color=red:s=16x16:d=0.1 -c:v mjpeg -f avi -'.split(' ');

async function buildPhoneFiles() {
  const exif = { IFD0: { Make: 'Nikon' }, IFD2: { DateTimeOriginal: '2021:03:05 18:22:41' } };
  return {
    'Trip/tagged.jpg': await buildImage({ seed: 1 }),
    'Trip/original.jpg': await buildImage({ seed: 2, exif }),
    'Trip/stripped.jpg': await buildImage({ seed: 2 }),
    'Trip/skipped.jpg': await buildImage({ seed: 3 }),
    'Trip/skipped copy.jpg': await buildImage({ seed: 3 }),
    'Archive/IMG_20190509_154733.jpg': await buildImage({ seed: 4 }),
    'Archive/takeout.jpg': await buildImage({ seed: 5 }),
    'Archive/takeout.jpg.json': TAKEOUT_JSON,
    'Archive/clip.avi': execFileSync('ffmpeg', AVI_ARGUMENTS),
    'Outbox/scan.jpg': await buildImage({ seed: 6 }),
    'Outbox/first.jpg': await buildImage({ seed: 7 }),
    'Outbox/second.jpg': await buildImage({ seed: 8 }),
  };
}

async function addSource(device, services, id, files) {
  const directory = path.join(OUTPUT_DIRECTORY, id, 'DCIM');
  writeFiles(directory, files);
  for (const oldPath of ['Trip/stripped.jpg', 'Outbox/scan.jpg'].filter((name) => name in files)) {
    fs.utimesSync(path.join(directory, oldPath), new Date('2009-06-15'), new Date('2009-06-15'));
  }
  const volume = device.addVolume({ id, directory });
  const source = await services.sources.addSource(device.grantAccess(volume));
  await services.indexing.waitUntilIdle();
  return source.id;
}

async function writeReleasedData() {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const device = createDevice({ dataDirectory: path.join(OUTPUT_DIRECTORY, 'data') });
  const services = createServices(device.createAdapters());
  const { duplicates, favorites, fileOperations, files, search, settings, tags } = services;
  await startServices(services);
  const sourceId = await addSource(device, services, 'phone', await buildPhoneFiles());
  const driveFiles = { 'other.jpg': await buildImage({ seed: 9 }) };
  const drive = { sourceId: await addSource(device, services, 'drive', driveFiles), path: '' };
  const getRowIds = (...paths) =>
    Promise.all(paths.map(async (filePath) => (await files.findFile(sourceId, filePath)).rowId));
  const moveToDrive = async (...paths) =>
    fileOperations.runOperation(
      await fileOperations.planTransfer('move', await getRowIds(...paths), drive),
    );

  await tags.addTag(await getRowIds('Trip/tagged.jpg', 'Outbox/second.jpg'), 'Été');
  await favorites.assignSlot(1, { targetType: 'file', sourceId, path: 'Trip/tagged.jpg' });
  await favorites.assignSlot(2, { targetType: 'directory', sourceId, path: 'Trip' });
  await settings.updateSettings({ slideshowSec: 12, sort: { key: 'color-map' } });
  await search.saveQuery({ type: 'text', payload: { prompt: 'harbor' } });
  await search.saveQuery({ type: 'text', payload: { hueIndex: 3 } });
  await duplicates.addDirectoryRule({ sourceId, path: 'Archive', kind: 'protected' });
  await moveToDrive('Outbox/scan.jpg');
  await duplicates.findDuplicates({ sourceIds: [sourceId], level: 'near' });
  const groups = await duplicates.getGroups(await duplicates.getGroupIds());
  const skippedGroup = groups.find(({ members }) => members[0].path.includes('skipped'));
  await duplicates.setSkipped(skippedGroup.groupId, true);

  const matches = (call) => call.methodName === 'copyFile';
  const kill = device.injectFault({ matches, effect: 'killDuring', skipCount: 1 });
  moveToDrive('Outbox/first.jpg', 'Outbox/second.jpg');
  await kill;
  await device.shutDown();

  // Git does not store mtimes.
  const toEntry = (name) => [name, fs.statSync(path.join(OUTPUT_DIRECTORY, name)).mtimeMs];
  const mtimes = Object.fromEntries(listFiles(OUTPUT_DIRECTORY).map(toEntry));
  writeFiles(OUTPUT_DIRECTORY, { 'mtimes.json': JSON.stringify(mtimes, null, 2) });
}

writeReleasedData().then(() => process.exit());
