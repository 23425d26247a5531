import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { CodedError } from '@/core/errors';
import { assertFreeSpace, withCodedErrors } from './hostErrors';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');
const WRITABLE_FILE_MODE = 0o644;

async function measureDirectory(directory) {
  const names = await fs.readdir(directory, { recursive: true });
  const allStats = await Promise.all(names.map((name) => fs.stat(path.join(directory, name))));
  return allStats.reduce((total, stats) => total + (stats.isFile() ? stats.size : 0), 0);
}

function readAsset(assetPath) {
  if (!path.posix.normalize(assetPath).startsWith('map/')) {
    throw new CodedError('NOT_FOUND', `assetPath must be under map/, received ${assetPath}`);
  }
  return fs.readFile(path.join(ASSET_DIRECTORY, assetPath), 'utf8');
}

export function createAppStorageStandIn({
  indexDirectory,
  cacheDirectory,
  fileSystem,
  resolveHostPath,
  state,
}) {
  function writeFile(uri, content) {
    assertFreeSpace(state, Buffer.byteLength(content));
    return fs.writeFile(resolveHostPath(uri), content);
  }

  async function importFile(uri, destinationUri) {
    // statFile also applies the delay of a slow volume.
    assertFreeSpace(state, (await fileSystem.statFile(uri)).sizeBytes);
    await fs.copyFile(resolveHostPath(uri), resolveHostPath(destinationUri));
    await fs.chmod(resolveHostPath(destinationUri), WRITABLE_FILE_MODE);
  }

  async function writeRange(uri, position, bytes) {
    const handle = await fs.open(resolveHostPath(uri), 'r+');
    try {
      await handle.write(bytes, 0, bytes.length, position);
    } finally {
      await handle.close();
    }
  }

  return {
    indexDirectoryUri: pathToFileURL(indexDirectory).href,
    cacheDirectoryUri: pathToFileURL(cacheDirectory).href,
    ...withCodedErrors({
      makeDirectory: async (uri) => {
        await fs.mkdir(resolveHostPath(uri), { recursive: true });
      },
      writeFile,
      writeText: writeFile,
      writeRange,
      readFile: async (uri) => new Uint8Array(await fs.readFile(resolveHostPath(uri))),
      hasEntry: (uri) => existsSync(resolveHostPath(uri)),
      moveFile: (uri, destinationUri) =>
        fs.rename(resolveHostPath(uri), resolveHostPath(destinationUri)),
      importFile,
      deleteEntry: (uri) => fs.rm(resolveHostPath(uri), { recursive: true, force: true }),
      getDirectorySize: (uri) => measureDirectory(resolveHostPath(uri)),
      listNames: (uri) => fs.readdir(resolveHostPath(uri)),
      getFreeSpace: () => state.freeBytes,
      readAsset,
    }),
    getDisplayUri: (uri) => uri,
  };
}
