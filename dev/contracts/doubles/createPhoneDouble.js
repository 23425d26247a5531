import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import base64 from 'base64-js';
import { createPhonePorts } from '@/adapters/createPhonePorts';
import { createSystemState } from '../../standIns/systemServices';
import { addCleanup } from '../../testing/cleanup';
import { createTemporaryDirectory, writeFiles } from '../../testing/temporaryDirectory';
import { createAndroidProvider } from './androidProvider';
import { createAppStateDouble } from './appState';
import { createImageLibraries } from './imageLibraries';
import { createIosProvider } from './iosProvider';
import { createNativeFsDouble } from './nativeFs';
import { createPickerDouble } from './picker';
import { createScopedStorageDouble } from './scopedStorage';
import { createSqliteDouble } from './sqlite';
import { createSystemLibraries } from './systemLibraries';
import { createZeroconfDouble } from './zeroconf';

/**
 * The phone adapters over doubles of their libraries. A double reproduces what the library's
 * source does, defects included. It proves the JavaScript, not the native code.
 */
export function createPhoneDouble(platform) {
  const hostDirectory = createTemporaryDirectory();
  // The space and the percent sign fail any path that is encoded or decoded once too often.
  const appDirectory = path.join(hostDirectory, 'App 100%');
  const state = createSystemState();
  const volumes = [];
  const queuedPicks = [];
  const createProvider = platform.OS === 'ios' ? createIosProvider : createAndroidProvider;
  const provider = createProvider({ platform, volumes, appDirectory });
  const resolveHostPath = (uri) => provider.resolveUri(uri).hostPath;
  const nativeFs = createNativeFsDouble({ platform, appDirectory, state });
  const cacheDirectory = nativeFs.CachesDirectoryPath;

  const appState = createAppStateDouble();

  const libraries = {
    platform,
    base64,
    crypto,
    nativeFs,
    picker: createPickerDouble({ platform, provider, queuedPicks }),
    scopedStorage: createScopedStorageDouble({ platform, provider, state }),
    sqlite: createSqliteDouble(),
    appState,
    Zeroconf: createZeroconfDouble({ state, appState }),
    ...createImageLibraries({ platform, cacheDirectory, resolveHostPath, state }),
    ...createSystemLibraries({ platform, state, cacheDirectory }),
  };
  const ports = createPhonePorts(libraries);
  addCleanup(ports.database.close);

  function createVolume({ name = 'Photos', files = {}, ...switches } = {}) {
    const id = `0000-000${volumes.length}`;
    const directory = path.join(hostDirectory, id, name);
    fs.mkdirSync(directory, { recursive: true });
    writeFiles(directory, files);
    volumes.push({ id, directory, isConnected: true, canMove: true, ...switches });
    return volumes.at(-1);
  }

  return {
    ports,
    libraries,
    state,
    createVolume,
    queuePick: (volume, volumePath = '') => queuedPicks.push({ volume, volumePath }),
    revokeAccess: provider.revokeAccess,
    resolveHostPath,
  };
}
