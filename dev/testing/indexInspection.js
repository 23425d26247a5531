import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { EVENTS } from '@/core/events';
import { launchServices } from './launchServices';

const READ_METHOD_NAMES = ['readRange', 'prepareRead', 'hashFile', 'resizeImage', 'importFile'];

/** Returns all indexed files in path order. */
export async function getIndexedFiles(services) {
  const rows = await services.database.query('SELECT row_id FROM files ORDER BY path');
  return services.files.getFiles(rows.map((row) => row.row_id));
}

export async function getIndexedPaths(services) {
  return (await getIndexedFiles(services)).map((file) => file.path);
}

export function listThumbnailNames(services) {
  return fs.readdirSync(fileURLToPath(services.thumbnails.getThumbnailUri('')));
}

/** Returns the names of the source files that recorded `calls` opened with one of `methodNames`. */
export function getOpenedNames(device, calls, methodNames = READ_METHOD_NAMES) {
  const uris = calls
    .filter((call) => methodNames.includes(call.methodName))
    .map(({ parameters: [first] }) => first.uri ?? first)
    .filter((uri) => !uri.startsWith('file://'));
  return [...new Set(uris.map((uri) => path.basename(device.resolveHostPath(uri))))];
}

/** Returns the `matches` function of a fault for one port method. */
export function matchMethod(methodName) {
  return (call) => call.methodName === methodName;
}

/** Resolves once `isMet()` is true after a change of a source. */
export function waitForSources(services, isMet) {
  return new Promise((resolve) => {
    const check = () => isMet() && resolve();
    services.events.on(EVENTS.sourcesChanged, check);
    check();
  });
}

/** Restarts the app on `device` and resolves with its services once no source is being indexed. */
export async function relaunchUntilIdle(device) {
  const { services } = await launchServices(device);
  await services.indexing.waitUntilIdle();
  return services;
}

/** Returns `count` file names: img0.jpg, img1.jpg and so on, each in its own directory if asked. */
export function buildFileNames(count, { hasDirectories = false } = {}) {
  return Array.from({ length: count }, (_, index) =>
    hasDirectories ? `roll${index}/img${index}.jpg` : `img${index}.jpg`,
  );
}
