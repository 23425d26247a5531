import { loadInPages } from '@/core/concurrency';
import { isPathWithin } from '@/core/paths';
import { filterInSlices, forEachInSlices, scaleOptions } from '@/core/slices';
import { isLocationWithin } from '@/services/fileOperations/locations';
import { createContentIndex } from './createContentIndex';

const isComparable = (file) => file.hash !== null;
const hasSidecars = (file) => isComparable(file) && file.sidecarVersions !== null;

/** Returns `compareFiles(pair, options)`, which compares two directories as the index has them. */
export function createComparer({ createHasher, repository, scheduler, sources }) {
  /** The rows of a directory that the last scan could not list may be out of date. */
  async function loadFiles(directory, options) {
    const { unreadablePaths } = sources.getSource(directory.sourceId);
    const isUnlisted = (file) => unreadablePaths.some((path) => isPathWithin(file.path, path));
    // A file operation may have moved a row since its id was read.
    const loadPage = async (rowIds) =>
      (await repository.getFiles(rowIds))
        .filter((file) => isLocationWithin(file, directory))
        .map((file) => (isUnlisted(file) ? { ...file, hash: null } : file));
    return loadInPages(await repository.getRowIds(directory), loadPage, options);
  }

  async function collectHashes(files, isSelected) {
    const hashes = new Set();
    await forEachInSlices(scheduler, files, (file) => isSelected(file) && hashes.add(file.hash));
    return hashes;
  }

  /**
   * Hashes the sidecars of the contents that have some on both sides. Resolves with the hashes of
   * the contents for which that failed.
   */
  async function hashComparedSidecars(files, backupFiles, { rereadsSidecars, signal }) {
    const ownerHashes = await collectHashes(files, hasSidecars);
    const backupOwnerHashes = await collectHashes(backupFiles, hasSidecars);
    const owners = await filterInSlices(
      scheduler,
      files.concat(backupFiles),
      (file) => hasSidecars(file) && ownerHashes.has(file.hash) && backupOwnerHashes.has(file.hash),
    );
    await createHasher({ rereadsSidecars })(owners, signal);
    return collectHashes(owners, (file) => !file.sidecarHashes);
  }

  /**
   * Resolves with five lists of files and `backupFileCount`. A file in `backedUp` has its
   * `backupFile`, and so has a file in `missing` of which only a sidecar is missing.
   */
  return async function compareFiles({ directory, backup }, options) {
    const files = await loadFiles(directory, scaleOptions(options, 0, 0.5));
    const backupFiles = await loadFiles(backup, scaleOptions(options, 0.5, 1));
    const undecidedHashes = await hashComparedSidecars(files, backupFiles, options);
    const hashes = await collectHashes(files, isComparable);
    const backupIndex = createContentIndex();
    const lists = { missing: [], backedUp: [], unchecked: [], backupOnly: [], backupUnchecked: [] };

    await forEachInSlices(scheduler, backupFiles, (file) => {
      if (!isComparable(file)) {
        lists.backupUnchecked.push(file);
      } else if (hashes.has(file.hash)) {
        backupIndex.addFile(file);
      } else {
        lists.backupOnly.push(file);
      }
    });
    await forEachInSlices(scheduler, files, (file) => {
      const copy = backupIndex.findCopy(file);
      file.backupFile = copy ?? backupIndex.findContent(file);
      if (copy) {
        lists.backedUp.push(file);
      } else if (!isComparable(file) || undecidedHashes.has(file.hash)) {
        lists.unchecked.push(file);
      } else {
        lists.missing.push(file);
      }
    });
    return { ...lists, backupFileCount: backupFiles.length };
  };
}
