import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import sharp from 'sharp';
import { waitUntilSettled } from '@dev/testing/fileOperations';
import { launchServices } from '@dev/testing/launchServices';
import { createReleasedDevice } from '@dev/testing/releasedData/createReleasedDevice';

const TAGGED_PATH = 'Trip/tagged.jpg';

/** Launches on the data of version 1.0, where TAGGED_PATH has the tag "Été" and slot 1. */
async function upgradeApp(prepareDevice = () => {}) {
  const releasedDevice = createReleasedDevice();
  await prepareDevice(releasedDevice);
  const { services } = await launchServices(releasedDevice.device);
  await waitUntilSettled(services);
  const [phone, drive] = services.sources.getSources();
  const getHostPath = (filePath) => path.join(releasedDevice.phoneVolume.directory, filePath);

  /** Scans the phone and returns what `filePath` has then. */
  async function scanUserData(filePath) {
    await services.indexing.scanSource(phone.id);
    const file = await services.files.findFile(phone.id, filePath);
    const favorite = services.favorites.getFavorites().find(({ targetId }) => targetId === file.id);
    return { tags: file.tags, slot: favorite?.slot };
  }
  return { services, drive, getHostPath, scanUserData };
}

const EXPECTED_DATA = { tags: ['Été'], slot: 1 };

test('a tag and a slot stay with their photo', async () => {
  const { scanUserData } = await upgradeApp();

  expect(await scanUserData(TAGGED_PATH)).toEqual(EXPECTED_DATA);
});

test('a photo that was edited before the upgrade keeps its tag and slot', async () => {
  const { scanUserData } = await upgradeApp(async ({ phoneVolume }) => {
    const hostPath = path.join(phoneVolume.directory, TAGGED_PATH);
    fs.writeFileSync(hostPath, await sharp(hostPath).jpeg({ quality: 40 }).toBuffer());
  });

  expect(await scanUserData(TAGGED_PATH)).toEqual(EXPECTED_DATA);
});

test('the date that a move reset survives Clear index', async () => {
  const { services, drive } = await upgradeApp();

  await services.maintenance.clearIndex();
  await services.indexing.scanSource(drive.id);

  expect(await services.files.findFile(drive.id, 'scan.jpg')).toMatchObject({
    mtime: new Date('2009-06-15').getTime(),
    displayDate: expect.stringMatching(/^2009-06/),
  });
});

/** Stores what version 1.0 left when the photo was deleted and its path was used again. */
async function detachPhoto({ device, phoneVolume }) {
  const appDirectory = path.join(phoneVolume.directory, '../../data/app');
  const favorites = JSON.parse(await device.ports.keyValueStorage.getItem('favorites'));
  const detachedPath = `.detached/${favorites[0].hash}/tagged.jpg`;
  favorites[0].targetId = favorites[0].targetId.replace(TAGGED_PATH, detachedPath);
  await device.ports.keyValueStorage.setItem('favorites', JSON.stringify(favorites));

  const database = new Database(path.join(appDirectory, 'index/index.sqlite'));
  database.prepare('ATTACH ? AS user').run(path.join(appDirectory, 'user.sqlite'));
  database.prepare('UPDATE file_tags SET path = ? WHERE path = ?').run(detachedPath, TAGGED_PATH);
  database.prepare('DELETE FROM files WHERE path = ?').run(TAGGED_PATH);
  database.close();
  const getHostPath = (filePath) => path.join(phoneVolume.directory, filePath);
  fs.renameSync(getHostPath(TAGGED_PATH), getHostPath('.away'));
}

test('a tag and a slot below .detached return to their photo', async () => {
  const { getHostPath, scanUserData } = await upgradeApp(detachPhoto);

  fs.renameSync(getHostPath('.away'), getHostPath('restored.jpg'));

  expect(await scanUserData('restored.jpg')).toEqual(EXPECTED_DATA);
});
