import fs from 'node:fs';
import path from 'node:path';
import { getMediaType } from '@/formats/mediaTypes';
import { buildImage } from './buildImage';
import { launchServices } from './launchServices';
import { listFiles } from './temporaryDirectory';

let nextSeed = 1;

/** Returns a record of each of `paths` to distinct content: a JPEG for media, otherwise text. */
export async function buildFiles(paths) {
  const buildContent = (filePath) => {
    nextSeed += 1;
    return getMediaType(filePath) ? buildImage({ seed: nextSeed }) : `${filePath} ${nextSeed}`;
  };
  const contents = await Promise.all(paths.map(buildContent));
  return Object.fromEntries(paths.map((filePath, index) => [filePath, contents[index]]));
}

/** Waits for recovery and for the scans that operations start. */
export async function waitUntilSettled({ fileOperations, indexing }) {
  await indexing.waitUntilIdle();
  await fileOperations.waitUntilIdle();
  await indexing.waitUntilIdle();
}

/** Launches the services with helpers for sources whose files a test changes and inspects. */
export async function launchWithLibraries(existingDevice) {
  const { device, services, addSource } = await launchServices(existingDevice);

  /** `files` is a list of paths or a record of contents. */
  async function addLibrary(files, volumeOptions) {
    const contents = Array.isArray(files) ? await buildFiles(files) : files;
    const { volume, source } = await addSource({ files: contents, ...volumeOptions });
    const getHostPath = (filePath) => path.join(volume.directory, filePath);
    const findFile = (filePath) => services.files.findFile(source.id, filePath);

    async function getIndexedPaths() {
      const rows = await device.ports.database.query('SELECT path FROM files WHERE source_id = ?', [
        source.id,
      ]);
      return rows.map((row) => row.path).sort();
    }

    return {
      id: source.id,
      volume,
      contents,
      getHostPath,
      findFile,
      getIndexedPaths,
      locate: (filePath = '') => ({ sourceId: source.id, path: filePath }),
      listFiles: () => listFiles(volume.directory),
      readFile: (filePath) => fs.readFileSync(getHostPath(filePath)),
      getRowIds: (...paths) =>
        Promise.all(paths.map(async (filePath) => (await findFile(filePath)).rowId)),
    };
  }

  const operations = services.fileOperations;
  const runPlan = async (plan, options) => operations.runOperation(await plan, options);

  async function planRename(rowIds, baseName) {
    const groups = await operations.selectGroups(rowIds);
    return operations.planRename(groups, { baseName, firstNumber: 1 });
  }

  return { device, services, operations, addLibrary, runPlan, planRename };
}

/** Returns what Delete marked and Move marked pass for `file`, a duplicate of `keptFile`. */
export function toDuplicate(file, keptFile) {
  const toVerifiedFile = ({ rowId, sizeBytes, providerMtime, hash }) => ({
    rowId,
    sizeBytes,
    mtime: providerMtime,
    hash,
  });
  return { ...toVerifiedFile(file), kept: toVerifiedFile(keptFile) };
}
