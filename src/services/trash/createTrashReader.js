import { toFileId } from '@/core/fileIdentity';
import { filterInSlices, forEachInSlices, indexInSlices } from '@/core/slices';
import { TRASH_DIRECTORY_NAME } from '@/core/trashPaths';
import { getChild } from '@/services/fileOperations/locations';
import { getFileMediaType } from './getFileMediaType';
import { toTrashKey, toTrashLocation } from './trashLocations';

const getTrashFileId = (trashFile) => toFileId(toTrashLocation(trashFile));

/** Returns the trash keys of the deletions that `disk` holds for a source. */
export async function listDeletions(disk, sourceId) {
  const { nodesByName } = await disk.getListing({ sourceId, path: TRASH_DIRECTORY_NAME });
  return [...nodesByName]
    .filter(([, { entry }]) => entry.isDirectory)
    .map(([deletionName]) => ({ sourceId, deletionName }));
}

/** Makes the catalog agree with the disk: after a reinstall, or changes by other programs. */
export function createTrashReader({
  createDisk,
  fileOperations,
  repository,
  scheduler,
  trashCatalog,
  userData,
}) {
  const readRevisions = new Map();

  async function listDiskFiles(sourceId) {
    const disk = createDisk();
    const trashFiles = [];
    for (const deletion of await listDeletions(disk, sourceId)) {
      for (const { directory, listing } of await disk.listTree(toTrashLocation(deletion))) {
        await forEachInSlices(scheduler, [...listing.nodesByName], ([name, { entry }]) => {
          if (!entry.isDirectory) {
            trashFiles.push({
              ...toTrashKey(getChild(directory, name)),
              mediaType: getFileMediaType(name),
              sizeBytes: entry.sizeBytes,
            });
          }
        });
      }
    }
    return trashFiles;
  }

  /** Resolves with whether the catalog changed. */
  async function readSource(sourceId) {
    await fileOperations.waitUntilIdle();
    const revision = trashCatalog.getRevision(sourceId);
    const diskFiles = await listDiskFiles(sourceId);
    const storedFiles = await repository.getSourceFiles(sourceId);
    const diskFilesById = await indexInSlices(scheduler, diskFiles, getTrashFileId);
    const storedFilesById = await indexInSlices(scheduler, storedFiles, getTrashFileId);
    const goneFiles = await filterInSlices(
      scheduler,
      storedFiles,
      (file) => !diskFilesById.has(getTrashFileId(file)),
    );
    const changedFiles = await filterInSlices(scheduler, diskFiles, (file) => {
      const storedFile = storedFilesById.get(getTrashFileId(file));
      return !storedFile || (file.sizeBytes !== null && file.sizeBytes !== storedFile.sizeBytes);
    });
    // An operation that started during the listing may have made it out of date.
    if (trashCatalog.getRevision(sourceId) !== revision || fileOperations.getActivity() !== null) {
      return readSource(sourceId);
    }
    await userData.removeEntries(goneFiles.map(toTrashLocation));
    await trashCatalog.removeFiles(goneFiles);
    await trashCatalog.addFiles(changedFiles);
    readRevisions.set(sourceId, revision);
    return goneFiles.length + changedFiles.length > 0;
  }

  /** Returns whether the trash was not read since the launch, or since the last operation on it. */
  const isStale = (sourceId) => readRevisions.get(sourceId) !== trashCatalog.getRevision(sourceId);

  return { readSource, isStale };
}
