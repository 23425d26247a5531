import fs from 'node:fs';
import path from 'node:path';
import { createDevice } from '../standIns/createDevice';
import { createApiMiddleware } from './createApiMiddleware';

const SAMPLE_LIBRARY_DIRECTORY = path.resolve(__dirname, '../sampleLibrary');
const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../.output/preview');

const SAMPLE_VOLUMES = [
  { name: 'Photos', kind: 'local', hasTrash: true },
  { name: 'Backup', kind: 'external', isCaseInsensitive: true },
  { name: 'Laptop', kind: 'network' },
];

/** Copies a sample directory once, so that the preview can change and delete its files. */
function ensureWorkingCopy(name) {
  const directory = path.join(PREVIEW_DIRECTORY, 'volumes', name);
  if (!fs.existsSync(directory)) {
    fs.cpSync(path.join(SAMPLE_LIBRARY_DIRECTORY, name), directory, { recursive: true });
  }
  return directory;
}

/** Returns the API of the preview's simulated phone, with `directories` as further volumes. */
export function createPreviewMiddleware(directories) {
  const device = createDevice({ dataDirectory: path.join(PREVIEW_DIRECTORY, 'device') });
  device.state.servers = [{ name: 'Family NAS', host: 'family-nas.local' }];
  for (const volume of SAMPLE_VOLUMES) {
    device.addVolume({ ...volume, directory: ensureWorkingCopy(volume.name) });
  }
  for (const directory of directories) {
    device.addVolume({ directory, hasTrash: true });
  }
  return createApiMiddleware(device);
}
