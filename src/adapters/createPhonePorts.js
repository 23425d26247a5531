import { createAppStorage } from './appStorage';
import { createClipboard } from './clipboard';
import { createDatabase } from './database';
import { createDisplay } from './display';
import { createFileSystem } from './fileSystem';
import { createHasher } from './hasher';
import { createImageProcessor } from './imageProcessor';
import { createKeyValueStorage } from './keyValueStorage';
import { createPermissions } from './permissions';
import { createShareDiscovery } from './shareDiscovery';
import { createShareSheet } from './shareSheet';

/** Builds the ports that wrap a native library. Each takes what it needs from `libraries`. */
export function createPhonePorts(libraries) {
  return {
    fileSystem: createFileSystem(libraries),
    appStorage: createAppStorage(libraries),
    imageProcessor: createImageProcessor(libraries),
    database: createDatabase(libraries),
    keyValueStorage: createKeyValueStorage(libraries),
    hasher: createHasher(libraries),
    shareSheet: createShareSheet(libraries),
    clipboard: createClipboard(libraries),
    shareDiscovery: createShareDiscovery(libraries),
    permissions: createPermissions(libraries),
    display: createDisplay(libraries),
  };
}
