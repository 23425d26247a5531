import { CodedError, throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { awaitAll } from '@/core/promises';
import { CALL_TIMEOUT_MS, getTransferTimeout } from '@/core/timeouts';
import { createListing } from './createListing';
import { replaceReservedCharacters } from './fileNames';
import { getChild, getParent } from './locations';

const UNKNOWN_SIZE_BYTES = 1e9;

export const getEntryTimeout = (entry) => getTransferTimeout(entry.sizeBytes ?? UNKNOWN_SIZE_BYTES);

export const toSizeAndMtime = ({ sizeBytes, mtime }) => ({ sizeBytes, mtime });

/** A size or mtime that either side lacks is no evidence of a change. */
export function isSameVersion(version, otherVersion) {
  const isEqualOrUnknown = (value, other) => value === null || other === null || value === other;
  return (
    isEqualOrUnknown(version.sizeBytes, otherVersion.sizeBytes) &&
    isEqualOrUnknown(version.mtime, otherVersion.mtime)
  );
}

/** Without an mtime, nothing shows that a file is unchanged since it was `hashed`. */
function isHashCurrent(hashed, entry) {
  return entry.mtime !== null && hashed?.mtime === entry.mtime && isSameVersion(hashed, entry);
}

/** Returns the promise of `load(key)`, which overlapping callers share. A failure is not kept. */
function loadOnce(promisesByKey, key, load) {
  if (!promisesByKey.has(key)) {
    const promise = load(key);
    promisesByKey.set(key, promise);
    promise.catch(() => promisesByKey.delete(key));
  }
  return promisesByKey.get(key);
}

/**
 * The reads of the fileSystem port, addressed by location and with timeouts. It lists each directory
 * once. Views with one `listingCache` share what the provider listed.
 */
export function createDiskView({ fileSystem, scheduler, sources }, { listingCache } = {}) {
  const rootNodes = new Map();
  const listingsByNode = new Map();

  const callWithTimeout = (call, timeoutMs = CALL_TIMEOUT_MS) =>
    scheduler.withTimeout(call, timeoutMs);

  /** The error has the `sourceId` in its details, so that a message can name the drive. */
  async function requireSource(sourceId) {
    try {
      await sources.requireReachable(sourceId);
    } catch (cause) {
      throw new CodedError(cause.code, cause.message, { cause, details: { sourceId } });
    }
  }

  /** Returns the form of `name` that a write in the source of `location` keeps unchanged. */
  function toWritableName({ sourceId }, name) {
    return sources.getSource(sourceId)?.replacesCharacters ? replaceReservedCharacters(name) : name;
  }

  async function loadRootNode(sourceId) {
    await requireSource(sourceId);
    return { entry: { uri: sources.getSource(sourceId).uri, isDirectory: true } };
  }

  async function loadListing({ entry: { uri } }) {
    const entries = listingCache
      ? await loadOnce(listingCache.entriesByUri, uri, sources.listDirectory)
      : await sources.listDirectory(uri);
    return scheduler.run(createListing(entries));
  }

  async function findNode(location) {
    const { sourceId, path } = location;
    if (path !== '') {
      return (await getListing(getParent(location))).nodesByName.get(getBaseName(path));
    }
    return loadOnce(rootNodes, sourceId, loadRootNode);
  }

  async function requireNode(location) {
    const node = await findNode(location);
    if (!node) {
      throw new CodedError('NOT_FOUND', `No entry at location ${toFileId(location)}`);
    }
    return node;
  }

  const findEntry = async (location) => (await findNode(location))?.entry ?? null;
  const requireEntry = async (location) => (await requireNode(location)).entry;
  const getUri = async (location) => (await requireEntry(location)).uri;

  /** A directory that does not exist has an empty listing. */
  async function getListing(directory) {
    const node = await findNode(directory);
    if (!node?.entry.isDirectory) {
      return scheduler.run(createListing([]));
    }
    return loadOnce(listingsByNode, node, loadListing);
  }

  async function findEquivalentNames(location) {
    return (await getListing(getParent(location))).findEquivalentNames(getBaseName(location.path));
  }

  /** Returns `{ directory, listing }` for `root` and each directory below it, parents first. */
  async function listTree(root, signal) {
    await requireNode(root);
    const directories = [root];
    const tree = [];
    // The iteration also visits the directories that it appends.
    for (const directory of directories) {
      throwIfCancelled(signal);
      const listing = await getListing(directory);
      tree.push({ directory, listing });
      listing.nodesByName.forEach(({ entry }, name) => {
        if (entry.isDirectory) {
          directories.push(getChild(directory, name));
        }
      });
    }
    return tree;
  }

  /** Asks the provider, not the listing. */
  async function statEntry(location) {
    const node = await requireNode(location);
    node.entry = await callWithTimeout(fileSystem.statFile(node.entry.uri));
    return node.entry;
  }

  /**
   * Reads a file again unless statEntry found the size and mtime at which this view hashed it.
   * Overlapping callers share one read, and a failure is not kept.
   */
  async function hashEntry(location) {
    const node = await requireNode(location);
    const { entry } = node;
    if (!isHashCurrent(node.hashed, entry)) {
      const hash = callWithTimeout(fileSystem.hashFile(entry.uri), getEntryTimeout(entry));
      node.hashed = { ...toSizeAndMtime(entry), hash };
      hash.catch(() => (node.hashed = undefined));
    }
    return node.hashed.hash;
  }

  async function hashFile(location) {
    await statEntry(location);
    return hashEntry(location);
  }

  /**
   * Sizes are compared too: if a provider streams no bytes, the original and its empty copy have
   * equal hashes. Symbolic links are equal when they have the same target.
   */
  async function hasSameContent(location, otherLocation) {
    const entries = [await statEntry(location), await statEntry(otherLocation)];
    if (entries.some((entry) => entry.isSymbolicLink)) {
      return entries[0].linkTarget === entries[1].linkTarget;
    }
    const [size, otherSize] = entries.map((entry) => entry.sizeBytes);
    return (
      entries.every((entry) => !entry.isDirectory) &&
      (size === null || otherSize === null || size === otherSize) &&
      (await hashFile(location)) === (await hashFile(otherLocation))
    );
  }

  /** Resolves with the result of statEntry if the file can also be read. */
  async function openFile(location) {
    const entry = await requireEntry(location);
    const [currentEntry] = await awaitAll([
      statEntry(location),
      entry.isSymbolicLink ||
        callWithTimeout(fileSystem.readRange(entry.uri, 0, 1), getEntryTimeout(entry)),
    ]);
    return currentEntry;
  }

  async function hasText(location, text) {
    const expectedBytes = new TextEncoder().encode(text);
    const call = fileSystem.readRange(await getUri(location), 0, expectedBytes.length + 1);
    const bytes = await callWithTimeout(call);
    return (
      bytes.length === expectedBytes.length &&
      bytes.every((byte, index) => byte === expectedBytes[index])
    );
  }

  return {
    requireSource,
    toWritableName,
    findEntry,
    hasEntry: async (location) => (await findEntry(location)) !== null,
    requireNode,
    requireEntry,
    getUri,
    findEquivalentNames,
    getListing,
    listTree,
    statEntry,
    hashEntry,
    hashFile,
    hasSameContent,
    openFile,
    hasText,
  };
}
