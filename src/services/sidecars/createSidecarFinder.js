import { CodedError } from '@/core/errors';
import { getBaseName, joinPath, splitFileName } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { foldText } from '@/core/text';
import { CALL_TIMEOUT_MS } from '@/core/timeouts';
import { createSidecarIndex, getSidecarKind, isSidecarOf } from '@/formats/companions';
import { HEADER_BYTES, MAX_BLOCK_BYTES } from '@/formats/limits';
import { getMediaType, hasRawExtension } from '@/formats/mediaTypes';
import { createDiskView } from '../fileOperations/createDiskView';
import { getParent } from '../fileOperations/locations';
import { getLinkKey } from './savedStates';

/** Lightroom reads no sidecar for a DNG file. */
export function isProprietaryRaw({ path }) {
  return hasRawExtension(path) && !/\.dng$/i.test(path);
}

const toStemKey = (name) => foldText(splitFileName(name).stem);

/** Finds and reads the XMP sidecars of photos on the disk. It lists each directory once. */
export function createSidecarFinder({ fileSystem, scheduler, sources }) {
  const disk = createDiskView({ fileSystem, scheduler, sources });
  const indexesByListing = new Map();

  async function getDirectoryIndex(file) {
    const listing = await disk.getListing(getParent(file));
    if (!indexesByListing.has(listing)) {
      const sidecarIndex = createSidecarIndex();
      const mediaNamesByStem = new Map();
      await forEachInSlices(scheduler, [...listing.nodesByName.keys()], (name) => {
        if (getSidecarKind(name) === 'xmp') {
          sidecarIndex.addName(name);
        } else if (getMediaType(name)) {
          const otherNames = mediaNamesByStem.get(toStemKey(name)) ?? [];
          mediaNamesByStem.set(toStemKey(name), [...otherNames, name]);
        }
      });
      indexesByListing.set(listing, { sidecarIndex, mediaNamesByStem });
    }
    return indexesByListing.get(listing);
  }

  /** Returns the names of the sidecars of `file`. The index reads the first. */
  async function findSidecarNames(file) {
    return (await getDirectoryIndex(file)).sidecarIndex.findSidecarNames(getBaseName(file.path));
  }

  /**
   * Returns `{ name, templateName, files }` for each sidecar to write for the `files` of one photo.
   * `templateName` names the sidecar whose content it starts from, or is null.
   */
  async function findTargets(files) {
    const names = files.map((file) => getBaseName(file.path));
    const { mediaNamesByStem } = await getDirectoryIndex(files[0]);
    // "a.xmp" also applies to another photo called "a", which must not get these values.
    const isStemShared = (mediaNamesByStem.get(toStemKey(names[0])) ?? []).some(
      (name) => !names.includes(name),
    );
    const targets = new Map();
    const rawFilesFirst = [...files].sort((a, b) => isProprietaryRaw(b) - isProprietaryRaw(a));
    for (const file of rawFilesFirst) {
      const name = getBaseName(file.path);
      const existingNames = await findSidecarNames(file);
      for (const existingName of existingNames) {
        if (!isStemShared || getLinkKey(file, existingName) === 'file') {
          targets.set(existingName, existingName);
        }
      }
      if (![...targets.keys()].some((targetName) => isSidecarOf(targetName, name))) {
        const stem = isProprietaryRaw(file) && !isStemShared ? splitFileName(name).stem : name;
        targets.set(`${stem}.xmp`, existingNames[0] ?? null);
      }
    }
    return [...targets].map(([name, templateName]) => ({
      name,
      templateName,
      files: rawFilesFirst.filter((file) => isSidecarOf(name, getBaseName(file.path))),
    }));
  }

  const locateSidecar = (file, name) => ({
    sourceId: file.sourceId,
    path: joinPath(getParent(file).path, name),
  });

  /** Reads one byte past the limit. A read allocates its whole length, so the first one is short. */
  async function readSidecar(file, name) {
    const { uri, isDirectory, isSymbolicLink } = await disk.requireEntry(locateSidecar(file, name));
    if (isDirectory || isSymbolicLink) {
      throw new CodedError('SIDECAR_UNREADABLE', `Sidecar ${name} is not a regular file`);
    }
    const read = (length) =>
      scheduler.withTimeout(fileSystem.readRange(uri, 0, length), CALL_TIMEOUT_MS);
    const bytes = await read(HEADER_BYTES);
    return bytes.length < HEADER_BYTES ? bytes : read(MAX_BLOCK_BYTES + 1);
  }

  return {
    requireFile: disk.requireEntry,
    findSidecarNames,
    findTargets,
    locateSidecar,
    readSidecar,
  };
}
