import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { areCompanions, getCompanionKey } from '@/formats/companions';
import { classifyEntries } from '@/services/indexing/classifyEntries';
import { getParent, getSibling } from '../locations';

/** Returns the value of `expected.sidecarVersions` for an index row or a listed file. */
export function getSidecarVersions({ sidecarVersion, editSidecarVersion, takeoutVersion }) {
  return [sidecarVersion, editSidecarVersion, takeoutVersion].map((version) => version ?? null);
}

/** A computation that returns the media files of a directory, as a scan lists them, by stem. */
function* indexListedFiles({ sourceId, path }, listing) {
  const entries = Array.from(listing.nodesByName.values(), (node) => node.entry);
  const options = { sourceId, directoryPath: path, entries, toRelativeUri: (uri) => uri };
  const filesByKey = new Map();
  for (const file of (yield* classifyEntries(options)).files) {
    const key = getCompanionKey(file.name);
    filesByKey.set(key, [...(filesByKey.get(key) ?? []), file]);
    yield;
  }
  return filesByKey;
}

/**
 * Compares the sidecars and companions of a duplicate with the index, from which it was marked.
 * An `expected` without `sidecarVersions` passes both checks.
 */
export function createSidecarChecks({ disk, files, scheduler }) {
  const listedFilesByDirectoryId = new Map();

  /** Returns the listed file at `location`, and all files that share its stem. */
  async function findListedFiles(location) {
    const directory = getParent(location);
    const directoryId = toFileId(directory);
    const listing = await disk.getListing(directory);
    if (!listedFilesByDirectoryId.has(directoryId)) {
      listedFilesByDirectoryId.set(
        directoryId,
        scheduler.run(indexListedFiles(directory, listing)),
      );
    }
    const filesByKey = await listedFilesByDirectoryId.get(directoryId);
    const name = getBaseName(location.path);
    const relatedFiles = filesByKey.get(getCompanionKey(name)) ?? [];
    return { file: relatedFiles.find((file) => file.name === name) ?? { name }, relatedFiles };
  }

  async function isUnindexed(location) {
    const isPresent = (await disk.findEntry(location)) !== null;
    return isPresent && (await files.findFile(location.sourceId, location.path)) === null;
  }

  /** Returns whether a sidecar or a companion was written beside a marked file since its scan. */
  async function hasUnreviewedFiles(location, expected) {
    if (!expected?.sidecarVersions) {
      return false;
    }
    const { file, relatedFiles } = await findListedFiles(location);
    for (const { name } of relatedFiles) {
      if (areCompanions(file.name, name) && (await isUnindexed(getSibling(location, name)))) {
        return true;
      }
    }
    return getSidecarVersions(file).some(
      (version, index) => version !== null && version !== expected.sidecarVersions[index],
    );
  }

  /** Returns whether a kept file still has each sidecar that it had at its scan. */
  async function hasExpectedSidecars(location, { sidecarVersions = [] }) {
    if (sidecarVersions.every((version) => version === null)) {
      return true;
    }
    const versions = getSidecarVersions((await findListedFiles(location)).file);
    return sidecarVersions.every(
      (version, index) => version === null || version === versions[index],
    );
  }

  return { hasUnreviewedFiles, hasExpectedSidecars };
}
