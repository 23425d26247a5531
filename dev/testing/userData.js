import fs from 'node:fs';
import path from 'node:path';
import { buildImage } from './buildImage';
import { launchWithLibraries } from './fileOperations';
import { writeFiles } from './temporaryDirectory';

const FIRST_MTIME_SEC = 1_500_000_000;

/** Returns a JPEG of `sizeBytes`, so that different pictures can have one size. */
export async function buildPaddedImage(seed, sizeBytes = 4000) {
  return Buffer.concat([await buildImage({ seed })], sizeBytes);
}

/** Adds to a library of launchWithLibraries what another app can do to it, and its tags. */
function extendLibrary(services, library, getNextMtime) {
  const { getHostPath } = library;

  /** Each write gets another mtime, unless `mtimeSec` is given. */
  function writeFile(filePath, bytes, mtimeSec = getNextMtime()) {
    writeFiles(library.volume.directory, { [filePath]: bytes });
    fs.utimesSync(getHostPath(filePath), mtimeSec, mtimeSec);
  }

  /** `target` is another library. The mtime is kept. */
  function moveEntry(fromPath, toPath, target = library) {
    fs.mkdirSync(path.dirname(target.getHostPath(toPath)), { recursive: true });
    fs.renameSync(getHostPath(fromPath), target.getHostPath(toPath));
  }

  /** Returns the visible tags of the tagged files, by path. */
  async function getTags() {
    const files = await Promise.all((await library.getIndexedPaths()).map(library.findFile));
    const taggedFiles = files.filter((file) => file.tags.length > 0);
    return Object.fromEntries(taggedFiles.map((file) => [file.path, file.tags.sort()]));
  }

  return {
    ...library,
    writeFile,
    moveEntry,
    deleteEntry: (entryPath) => fs.rmSync(getHostPath(entryPath), { recursive: true }),
    rescan: () => services.indexing.scanSource(library.id),
    addTag: async (filePath, tag) => services.tags.addTag(await library.getRowIds(filePath), tag),
    assignSlot: (slot, targetType, targetPath) =>
      services.favorites.assignSlot(slot, { targetType, ...library.locate(targetPath) }),
    getTags,
  };
}

/** Launches the services with one indexed library of `files`, a list of paths or their contents. */
export async function launchWithUserData(files, volumeOptions) {
  const context = await launchWithLibraries();
  const { services } = context;
  let mtimeSec = FIRST_MTIME_SEC;
  const getNextMtime = () => (mtimeSec += 1);

  async function addLibrary(...parameters) {
    return extendLibrary(services, await context.addLibrary(...parameters), getNextMtime);
  }

  /** Returns the path of each slot's target, or null where that is missing. */
  async function getSlotPaths() {
    const favorites = await services.favorites.resolveFavorites();
    return Object.fromEntries(
      favorites.map((favorite) => [favorite.slot, favorite.isMissing ? null : favorite.path]),
    );
  }

  return { ...context, addLibrary, getSlotPaths, library: await addLibrary(files, volumeOptions) };
}
