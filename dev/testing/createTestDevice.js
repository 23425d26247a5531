import fs from 'node:fs';
import path from 'node:path';
import { createDevice } from '../standIns/createDevice';
import { addCleanup } from './cleanup';
import { createTemporaryDirectory, writeFiles } from './temporaryDirectory';

/** Returns a simulated phone that is deleted after the current test. */
export function createTestDevice(options = {}) {
  const device = createDevice({ dataDirectory: createTemporaryDirectory(), ...options });
  const volumeRoot = createTemporaryDirectory();
  addCleanup(device.shutDown);

  /** Adds a volume that holds `files`, or a copy of the directory `copyOf`. */
  function createVolume({ name = 'Photos', files = {}, copyOf, ...volumeOptions } = {}) {
    const directory = path.join(fs.mkdtempSync(path.join(volumeRoot, 'volume-')), name);
    fs.mkdirSync(directory);
    if (copyOf) {
      fs.cpSync(copyOf, directory, { recursive: true, preserveTimestamps: true });
    }
    writeFiles(directory, files);
    return device.addVolume({ directory, ...volumeOptions });
  }

  return { ...device, createVolume };
}
