import fs from 'node:fs';
import path from 'node:path';
import { createDevice } from '../../standIns/createDevice';
import { addCleanup } from '../cleanup';
import { createTemporaryDirectory } from '../temporaryDirectory';

/** Returns a simulated phone with a copy of what writeReleasedData.js wrote, and its two volumes. */
export function createReleasedDevice() {
  const rootDirectory = createTemporaryDirectory();
  fs.cpSync(path.join(__dirname, '8d50481'), rootDirectory, { recursive: true });
  const mtimes = JSON.parse(fs.readFileSync(path.join(rootDirectory, 'mtimes.json'), 'utf8'));
  for (const [filePath, mtime] of Object.entries(mtimes)) {
    fs.utimesSync(path.join(rootDirectory, filePath), mtime / 1000, mtime / 1000);
  }
  const device = createDevice({ dataDirectory: path.join(rootDirectory, 'data') });
  addCleanup(device.shutDown);
  const [phoneVolume, driveVolume] = ['phone', 'drive'].map((id) =>
    device.addVolume({ id, directory: path.join(rootDirectory, id, 'DCIM') }),
  );
  return { device, phoneVolume, driveVolume };
}
