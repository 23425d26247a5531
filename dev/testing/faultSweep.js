import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { isTrashPath } from '@/core/trashPaths';
import { getMediaType } from '@/formats/mediaTypes';
import { snapshotDirectory } from './directorySnapshot';
import { buildFiles, launchWithLibraries, waitUntilSettled } from './fileOperations';
import { launchServices } from './launchServices';

export const SWEEP_TIMEOUT_MS = 180_000;
const PORT_NAMES = ['fileSystem', 'database', 'keyValueStorage', 'appStorage'];
const WRITE_METHOD_PATTERN = /^(copy|move|rename|make|trash|delete|execute|set|import)/;
const INDEX_TABLE_NAMES = ['directories', 'files'];
const STAGED_NAME_PATTERN = /[.(]proofsheet-[\da-f]{8}-/;
/** Generated ids, also in staged names, and the current time. */
const VOLATILE_PATTERN =
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|proofsheet-[\da-f]{8}|\b1[1-9]\d{11}\b/g;

const isPortCall = (call) => PORT_NAMES.includes(call.portName);
export const isWriteCall = (call) => isPortCall(call) && WRITE_METHOD_PATTERN.test(call.methodName);
const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A kill during a read leaves the same state as a kill after the write before it. */
function getEffects({ portName, methodName }) {
  if (!WRITE_METHOD_PATTERN.test(methodName)) {
    return ['fail'];
  }
  return [
    'fail',
    'killAfter',
    ...(portName === 'fileSystem' ? ['failAfter'] : []),
    ...(methodName === 'copyFile' ? ['killDuring', 'corrupt'] : []),
  ];
}

/** Trip/a.jpg has a sidecar, a tag, a favorite slot and an identical copy in Backup. */
export async function arrangeLibraries() {
  const context = await launchWithLibraries();
  const files = await buildFiles(['Trip/a.jpg', 'Trip/a.xmp', 'Other/a.jpg']);
  const phone = await context.addLibrary({ ...files, 'Backup/a.jpg': files['Trip/a.jpg'] });
  // A snapshot rounds the fractions of an mtime.
  phone.listFiles().forEach((filePath) => fs.utimesSync(phone.getHostPath(filePath), 1e9, 1e9));
  await context.services.indexing.scanSource(phone.id);
  const drive = await context.addLibrary([], { name: 'Drive' });
  const photo = await phone.findFile('Trip/a.jpg');
  await context.services.tags.addTag([photo.rowId], 'Family');
  await context.services.favorites.assignSlot(1, {
    targetType: 'file',
    ...phone.locate(photo.path),
  });
  return { ...context, phone, drive, photo };
}

/** Saves the app's data and the volumes, and returns the function that puts them back. */
async function takeSnapshot({ device, phone, drive }) {
  const appDirectory = path.join(path.dirname(device.trashDirectory), 'app');
  const directories = [appDirectory, phone.volume.directory, drive.volume.directory];
  const favorites = await device.ports.keyValueStorage.getItem('favorites');
  await device.shutDown();
  const restoreCallbacks = directories.map(snapshotDirectory);

  return async () => {
    await device.shutDown();
    restoreCallbacks.forEach((restoreDirectory) => restoreDirectory());
    await device.ports.keyValueStorage.setItem('favorites', favorites);
  };
}

async function restartApp(device) {
  device.clearFaults();
  const { services } = await launchServices(device);
  await waitUntilSettled(services);
  return services;
}

/** Returns the hash of each file on the disk by its id. */
function readDisk({ phone, drive }) {
  return Object.fromEntries(
    [phone, drive].flatMap(({ id, listFiles, readFile }) =>
      listFiles().map((filePath) => [`${id}/${filePath}`, hashBytes(readFile(filePath))]),
    ),
  );
}

/** Returns what the URI of each row opens, and which files have the tag and the favorite slot. */
async function readIndex({ database, favorites, files, fileSystem, sources }) {
  const rows = await database.query('SELECT row_id FROM files');
  const indexedFiles = await files.getFiles(rows.map((row) => row.row_id));
  const hashes = {};
  for (const file of indexedFiles) {
    hashes[file.id] = await fileSystem.hashFile(sources.getEntryUri(file));
  }
  const taggedIds = indexedFiles.filter((file) => file.tags.length > 0).map((file) => file.id);
  return { hashes, taggedIds: taggedIds.sort(), favoriteId: favorites.getFavorites()[0].targetId };
}

/** Returns a key of what a restart would find: the disk, the databases and the favorites. */
async function readStateKey({ device, phone, drive }, disk) {
  const { database, keyValueStorage } = device.ports;
  const state = [disk, await keyValueStorage.getItem('favorites')];
  for (const { volume } of [phone, drive]) {
    state.push(fs.readdirSync(volume.directory, { recursive: true }).sort());
  }
  const userTables = await database.query(
    `SELECT name FROM user.sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  for (const tableName of [...INDEX_TABLE_NAMES, ...userTables.map((table) => table.name)]) {
    state.push(await database.query(`SELECT * FROM ${tableName}`));
  }
  const isSourceId = (text) => text === phone.id || text === drive.id;
  return JSON.stringify(state, (_, value) =>
    ArrayBuffer.isView(value) ? hashBytes(value) : value,
  ).replace(VOLATILE_PATTERN, (text) => (isSourceId(text) ? text : ''));
}

function selectMedia(hashesById) {
  const isIndexed = ([id]) => getMediaType(id) && !isTrashPath(id.slice(id.indexOf('/') + 1));
  return Object.fromEntries(Object.entries(hashesById).filter(isIndexed));
}

/**
 * Runs `startOperation(fileOperations)` on `libraries` once for each fault in each of its port
 * calls, or of those that `isStep` selects. After each it checks that no content is lost, that the
 * index matches the disk after a restart, and that Retry gives the result of an undisturbed run.
 */
export async function sweepFaults(libraries, startOperation, { isStep = isPortCall } = {}) {
  const { device } = libraries;
  await waitUntilSettled(libraries.services);
  const earlierOperations = await libraries.operations.getRecentOperations();
  const restoreSnapshot = await takeSnapshot(libraries);
  const originalHashes = new Set(Object.values(readDisk(libraries)));

  const referenceServices = await restartApp(device);
  const calls = device.recordCalls();
  const reference = await startOperation(referenceServices.fileOperations);
  const steps = calls.filter(isStep);
  await waitUntilSettled(referenceServices);
  const expectedDisk = readDisk(libraries);
  const expectedIndex = await readIndex(referenceServices);
  expect(reference.state).toBe('done');

  function expectCompleteCopies(step, disk) {
    const hashes = Object.values(disk);
    const lostHashes = Object.values(expectedDisk).filter((hash) => !hashes.includes(hash));
    expect({ step, lostHashes }).toEqual({ step, lostHashes: [] });
  }

  async function expectIndexMatchesDisk(step, services) {
    const disk = readDisk(libraries);
    expectCompleteCopies(step, disk);
    const strayIds = Object.keys(disk).filter(
      (id) => STAGED_NAME_PATTERN.test(id) || !originalHashes.has(disk[id]),
    );
    const { hashes } = await readIndex(services);
    expect({ step, strayIds, hashes }).toEqual({ step, strayIds: [], hashes: selectMedia(disk) });
  }

  async function expectRetryFinishes(step, services) {
    const { fileOperations } = services;
    const operations = await fileOperations.getRecentOperations();
    if (operations.length === earlierOperations.length) {
      await startOperation(fileOperations);
    } else if (operations[0].state !== 'done') {
      await fileOperations.retryOperation(operations[0].id);
    }
    await waitUntilSettled(services);
    const result = { step, disk: readDisk(libraries), index: await readIndex(services) };
    expect(result).toEqual({ step, disk: expectedDisk, index: expectedIndex });
  }

  // Many faults leave the same state, such as all failed reads before the first write.
  const recoveredStateKeys = new Set();
  for (const [skipCount, call] of steps.entries()) {
    for (const effect of getEffects(call)) {
      const step = `${effect} at step ${skipCount}, ${call.portName}.${call.methodName}`;
      await restoreSnapshot();
      const { fileOperations } = await restartApp(device);
      const fault = device.injectFault({ matches: isStep, skipCount, effect });
      const run = Promise.allSettled([startOperation(fileOperations)]);
      await (effect.startsWith('kill') ? Promise.race([fault, run]) : run);
      await device.killApp();
      const disk = readDisk(libraries);
      expectCompleteCopies(step, disk);

      const stateKey = await readStateKey(libraries, disk);
      if (!recoveredStateKeys.has(stateKey)) {
        recoveredStateKeys.add(stateKey);
        const services = await restartApp(device);
        await expectIndexMatchesDisk(step, services);
        await expectRetryFinishes(step, services);
      }
    }
  }
}
