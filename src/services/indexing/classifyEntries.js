import { toSidecarVersion } from '@/core/fileIdentity';
import { joinPath, splitFileName } from '@/core/paths';
import { forEachIndex } from '@/core/slices';
import { toNfc } from '@/core/text';
import { createSidecarIndex, getSharedStem, getSidecarKind } from '@/formats/companions';
import { getMediaType } from '@/formats/mediaTypes';

/** Thumbnail caches, recycle bins and snapshots of NAS and desktop systems, in lower case. */
const SYSTEM_DIRECTORY_NAMES = new Set([
  '@eadir',
  '@recycle',
  '@recycle.bin',
  '@recently-snapshot',
  '@sharebin',
  '@tmp',
  '#recycle',
  '#snapshot',
  '$recycle.bin',
  '__macosx',
  'lost+found',
  'lost.dir',
  'network trash folder',
  'recycler',
  'system volume information',
  'temporary items',
]);

// The system photo library is never read, also where it is a directory on a drive.
const LIBRARY_PACKAGE_PATTERN = /\.(photoslibrary|lrdata)$/i;

function isIgnoredEntry({ name, isDirectory, isSymbolicLink }) {
  return (
    isSymbolicLink ||
    name.startsWith('.') ||
    (isDirectory &&
      (SYSTEM_DIRECTORY_NAMES.has(name.toLowerCase()) || LIBRARY_PACKAGE_PATTERN.test(name)))
  );
}

/** Returns `name` in NFC, unless that is the name of another entry in the directory. */
function normalizeName(name, entriesByName) {
  const normalizedName = toNfc(name);
  return entriesByName.has(normalizedName) ? name : normalizedName;
}

const getSuffix = ({ name }) => name.slice(getSharedStem(name).length);

/** Returns the sidecar fields of a listed file. `sidecars` are its entries, in order of precedence. */
function buildSidecarFields(sidecars, toRelativeUri) {
  const filterByKind = (kind) => sidecars.filter(({ name }) => getSidecarKind(name) === kind);
  const [xmp, ...otherXmps] = filterByKind('xmp');
  const edits = filterByKind('edit');
  const [takeout] = filterByKind('takeout');
  return {
    sidecarName: xmp ? xmp.name.normalize('NFC') : null,
    sidecarRelativeUri: xmp ? toRelativeUri(xmp.uri) : null,
    sidecarVersion: xmp ? toSidecarVersion(xmp) : null,
    editSidecarVersion: edits.map(toSidecarVersion).join() || null,
    otherSidecarSuffixes: [...otherXmps, ...edits].map(getSuffix).join('/') || null,
    takeoutName: takeout ? takeout.name.normalize('NFC') : null,
    takeoutRelativeUri: takeout ? toRelativeUri(takeout.uri) : null,
    takeoutVersion: takeout ? toSidecarVersion(takeout) : null,
  };
}

const NO_SIDECAR_FIELDS = buildSidecarFields([]);

/**
 * A computation that sorts the `entries` of one directory into `{ directories, files }`. Its
 * `unindexedTotals` have `[fileCount, sizeBytes, sidecarCount]` of the other files, by extension.
 */
export function* classifyEntries({ sourceId, directoryPath, entries, toRelativeUri }) {
  // Some cloud providers allow several entries with one name; a path can identify only the first.
  const entriesByName = new Map();
  const sidecarIndex = createSidecarIndex();
  const directories = [];
  const files = [];
  const usedNames = new Set();
  const ownedSidecars = new Set();
  const unindexedEntries = [];
  const unindexedTotals = new Map();

  function registerName(entry) {
    if (isIgnoredEntry(entry) || entriesByName.has(entry.name)) {
      return;
    }
    entriesByName.set(entry.name, entry);
    if (!entry.isDirectory) {
      sidecarIndex.addName(entry.name);
    }
  }

  function countUnindexedFile(entry) {
    const extension = splitFileName(entry.name).extension.slice(1).toLowerCase();
    const [fileCount, sizeBytes, sidecarCount] = unindexedTotals.get(extension) ?? [0, 0, 0];
    unindexedTotals.set(extension, [
      fileCount + 1,
      sizeBytes + (entry.sizeBytes ?? 0),
      sidecarCount + Number(ownedSidecars.has(entry)),
    ]);
  }

  function addEntry(entry) {
    const name = normalizeName(entry.name, entriesByName);
    const mediaType = entry.isDirectory ? null : getMediaType(name);
    if (!entry.isDirectory && !mediaType) {
      unindexedEntries.push(entry);
      return;
    }
    if (usedNames.has(name)) {
      return;
    }
    usedNames.add(name);
    const path = joinPath(directoryPath, name);
    const relativeUri = toRelativeUri(entry.uri);
    if (entry.isDirectory) {
      directories.push({ sourceId, path, relativeUri });
      return;
    }
    const sidecars = sidecarIndex
      .findSidecarNames(name)
      .map((sidecarName) => entriesByName.get(sidecarName));
    sidecars.forEach((sidecar) => ownedSidecars.add(sidecar));
    files.push({
      sourceId,
      path,
      name,
      relativeUri,
      mediaType,
      sizeBytes: entry.sizeBytes,
      mtime: entry.mtime,
      ...(sidecars.length === 0 ? NO_SIDECAR_FIELDS : buildSidecarFields(sidecars, toRelativeUri)),
    });
  }

  yield* forEachIndex(entries.length, (index) => registerName(entries[index]));
  const visibleEntries = [...entriesByName.values()];
  yield* forEachIndex(visibleEntries.length, (index) => addEntry(visibleEntries[index]));
  yield* forEachIndex(unindexedEntries.length, (index) =>
    countUnindexedFile(unindexedEntries[index]),
  );
  return { directories, files, unindexedTotals };
}
