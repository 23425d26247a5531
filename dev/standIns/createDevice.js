import fs from 'node:fs';
import path from 'node:path';
import { createAppStorageStandIn } from './appStorage';
import { createDatabaseStandIn } from './database';
import { createEmbeddingServiceFake } from './embeddingService';
import { createFaults } from './faults';
import { createFileSystemStandIn } from './fileSystem';
import { createImageProcessorStandIn } from './imageProcessor';
import { createJsonFile } from './jsonFile';
import { createPicker } from './picker';
import { createSystemStandIns, createSystemState } from './systemServices';
import { createVolumes } from './volumes';

function ensureDirectory(...segments) {
  const directory = path.join(...segments);
  fs.mkdirSync(directory, { recursive: true });
  return fs.realpathSync(directory);
}

/** A simulated phone whose app data is in `dataDirectory`: its ports and their switches. */
export function createDevice({ dataDirectory, canDecodeTiff = false, hasEndpoint = true }) {
  const appDirectory = ensureDirectory(dataDirectory, 'app');
  const indexDirectory = ensureDirectory(appDirectory, 'index');
  const cacheDirectory = ensureDirectory(appDirectory, 'cache');
  const trashDirectory = ensureDirectory(dataDirectory, 'trash');

  const state = createSystemState();
  const volumes = createVolumes({ dataDirectory, appDirectory });
  const { resolveHostPath } = volumes;
  const picker = createPicker(volumes);
  const faults = createFaults({ resolveHostPath });
  const keyValueFile = createJsonFile(path.join(appDirectory, 'keyValues.json'));
  const databasePaths = {
    indexPath: path.join(indexDirectory, 'index.sqlite'),
    userPath: path.join(appDirectory, 'user.sqlite'),
  };
  const fileSystem = createFileSystemStandIn({ volumes, picker, trashDirectory });

  const ports = {
    fileSystem,
    appStorage: createAppStorageStandIn({
      indexDirectory,
      cacheDirectory,
      fileSystem,
      resolveHostPath,
      state,
    }),
    imageProcessor: createImageProcessorStandIn({
      cacheDirectory,
      resolveHostPath,
      state,
      canDecodeTiff,
    }),
    database: createDatabaseStandIn(databasePaths),
    embeddingService: createEmbeddingServiceFake({ state, hasEndpoint }),
    ...createSystemStandIns({ state, keyValueFile, resolveHostPath }),
  };

  async function shutDown() {
    faults.killProcess();
    await ports.database.close();
  }

  return {
    state,
    databasePaths,
    trashDirectory,
    /** The ports without fault injection, for arranging and inspecting. */
    ports,
    ...volumes,
    queuePick: picker.queuePick,
    hasQueuedPick: picker.hasQueuedPick,
    injectFault: faults.injectFault,
    clearFaults: faults.clearFaults,
    recordCalls: faults.recordCalls,
    killApp: faults.killProcess,
    /** Kills the running app, if any, and returns the adapters of a new launch. */
    createAdapters: () => faults.startProcess(ports),
    shutDown,
  };
}
