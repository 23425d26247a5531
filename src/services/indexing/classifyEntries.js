import { toSidecarVersion } from '@/core/fileIdentity';
import { joinPath } from '@/core/paths';
import { getCompanionKey, isSidecarName, isSidecarOf } from '@/formats/companions';
import { getMediaType } from '@/formats/mediaTypes';

const ENTRIES_PER_SLICE = 200;
const NON_ASCII_PATTERN = /[^ -~]/;
const XMP_PATTERN = /\.xmp$/i;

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

function isIgnoredEntry({ name, isDirectory }) {
  return (
    name.startsWith('.') ||
    (isDirectory &&
      (SYSTEM_DIRECTORY_NAMES.has(name.toLowerCase()) || LIBRARY_PACKAGE_PATTERN.test(name)))
  );
}

/** Returns `name` in NFC, unless that is the name of another entry in the directory. */
function normalizeName(name, providerNames) {
  // On Hermes, normalize is a call into the platform.
  const normalizedName = NON_ASCII_PATTERN.test(name) ? name.normalize('NFC') : name;
  return providerNames.has(normalizedName) ? name : normalizedName;
}

/** Returns the sidecars of a file, longest name first: `a.jpg.xmp` takes precedence over `a.xmp`. */
function findSidecars(fileName, sidecarsByKey) {
  const candidates = sidecarsByKey.size === 0 ? null : sidecarsByKey.get(getCompanionKey(fileName));
  return (candidates ?? [])
    .filter((sidecar) => isSidecarOf(sidecar.name, fileName))
    .sort(
      (left, right) => right.name.length - left.name.length || (left.name < right.name ? -1 : 1),
    );
}

/** A computation that sorts the `entries` of one directory into `{ directories, files }`. */
export function* classifyEntries({ sourceId, directoryPath, entries, toRelativeUri }) {
  const providerNames = new Set();
  const sidecarsByKey = new Map();
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index];
    providerNames.add(entry.name);
    if (!entry.isDirectory && isSidecarName(entry.name)) {
      const key = getCompanionKey(entry.name);
      sidecarsByKey.set(key, [...(sidecarsByKey.get(key) ?? []), entry]);
    }
    if (index % ENTRIES_PER_SLICE === 0) {
      yield;
    }
  }

  const directories = [];
  const files = [];
  // Some cloud providers allow several entries with one name; a path can identify only the first.
  const usedNames = new Set();

  function addEntry(entry) {
    const name = normalizeName(entry.name, providerNames);
    const mediaType = entry.isDirectory ? null : getMediaType(name);
    if (isIgnoredEntry(entry) || usedNames.has(name) || (!entry.isDirectory && !mediaType)) {
      return;
    }
    usedNames.add(name);
    const path = joinPath(directoryPath, name);
    const relativeUri = toRelativeUri(entry.uri);
    if (entry.isDirectory) {
      directories.push({ sourceId, path, relativeUri });
      return;
    }
    const sidecars = findSidecars(name, sidecarsByKey);
    const sidecar = sidecars.find((candidate) => XMP_PATTERN.test(candidate.name));
    const editSidecars = sidecars.filter((candidate) => !XMP_PATTERN.test(candidate.name));
    files.push({
      sourceId,
      path,
      name,
      relativeUri,
      mediaType,
      sizeBytes: entry.sizeBytes,
      mtime: entry.mtime,
      sidecarName: sidecar ? sidecar.name.normalize('NFC') : null,
      sidecarRelativeUri: sidecar ? toRelativeUri(sidecar.uri) : null,
      sidecarVersion: sidecar ? toSidecarVersion(sidecar) : null,
      editSidecarVersion: editSidecars.map(toSidecarVersion).join() || null,
    });
  }

  for (let index = 0; index < entries.length; index += 1) {
    addEntry(entries[index]);
    if (index % ENTRIES_PER_SLICE === 0) {
      yield;
    }
  }
  return { directories, files };
}
