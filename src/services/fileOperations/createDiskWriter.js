import { Mutex } from 'async-mutex';
import { CodedError } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { CALL_TIMEOUT_MS } from '@/core/timeouts';
import { getEntryTimeout } from './createDiskView';
import { getChild, getParent } from './locations';

const TEXT_CACHE_NAME = 'sidecar.xmp';

/**
 * The writes of the fileSystem port, each of which is applied to the listings of `view`. A write
 * returns the location that the provider chose. Calls on unrelated files can overlap.
 * `onWriteTimeout(sourceId, call)` receives a write that timed out and may still take effect.
 */
export function createDiskWriter(
  { appStorage, fileSystem, scheduler, view },
  { onWriteTimeout } = {},
) {
  const { findEntry, findEquivalentNames, getListing, getUri, requireEntry, requireNode } = view;
  const createdDirectoryKeys = new Set();
  const directoryMutex = new Mutex();

  async function awaitWrite({ sourceId }, call, timeoutMs = CALL_TIMEOUT_MS) {
    try {
      return await scheduler.withTimeout(call, timeoutMs);
    } catch (error) {
      if (error.code === 'TIMEOUT') {
        onWriteTimeout?.(sourceId, call);
      }
      throw error;
    }
  }

  async function detachNode(location) {
    const node = await requireNode(location);
    (await getListing(getParent(location))).removeNode(getBaseName(location.path));
    return node;
  }

  /** Runs a write that yields an entry in `directory`, in place of the one at `oldLocation`. */
  async function writeEntry(directory, startCall, { oldLocation, timeoutMs } = {}) {
    const listing = await getListing(directory);
    const entry = await awaitWrite(directory, startCall(await getUri(directory)), timeoutMs);
    const hashed = oldLocation && (await detachNode(oldLocation)).hashed;
    // As in createListing, a name is in NFC unless that is the name of another entry.
    const normalizedName = entry.name.normalize('NFC');
    const name = listing.nodesByName.has(normalizedName) ? entry.name : normalizedName;
    listing.addNode(name, { entry, hashed });
    return getChild(directory, name);
  }

  async function renameEntry(location, name) {
    const uri = await getUri(location);
    const startCall = () => fileSystem.renameEntry(uri, name);
    return writeEntry(getParent(location), startCall, { oldLocation: location });
  }

  async function moveEntry(location, directory) {
    const [uri, parentUri] = [await getUri(location), await getUri(getParent(location))];
    const startCall = (directoryUri) => fileSystem.moveEntry(uri, parentUri, directoryUri);
    return writeEntry(directory, startCall, { oldLocation: location });
  }

  async function copyFile(location, target) {
    const entry = await requireEntry(location);
    const name = getBaseName(target.path);
    const startCall = (directoryUri) => fileSystem.copyFile(entry.uri, directoryUri, name);
    return writeEntry(getParent(target), startCall, {
      timeoutMs: getEntryTimeout(entry),
    });
  }

  /** A provider can only copy a file in, so `text` passes through the app's cache. */
  async function writeText(location, text) {
    const cacheUri = `${appStorage.cacheDirectoryUri}/${TEXT_CACHE_NAME}`;
    await appStorage.writeText(cacheUri, text);
    const name = getBaseName(location.path);
    try {
      return await writeEntry(getParent(location), (uri) =>
        fileSystem.copyFile(cacheUri, uri, name),
      );
    } finally {
      await appStorage.deleteEntry(cacheUri);
    }
  }

  /** Creates `directory` and its missing ancestors. */
  async function ensureDirectory(directory) {
    if ((await findEntry(directory))?.isDirectory) {
      return;
    }
    await ensureDirectory(getParent(directory));
    const name = getBaseName(directory.path);
    if ((await findEquivalentNames(directory)).length > 0) {
      throw new CodedError('ALREADY_EXISTS', `Name ${name} is taken`);
    }
    // A provider that changes the name would otherwise make a new directory for every file.
    if (!createdDirectoryKeys.has(toFileId(directory))) {
      await writeEntry(getParent(directory), (uri) => fileSystem.makeDirectory(uri, name));
      createdDirectoryKeys.add(toFileId(directory));
    }
    if (!(await findEntry(directory))) {
      throw new CodedError('IO_ERROR', `The provider did not accept name ${name}`);
    }
  }

  async function removeEntry(location, remove) {
    const entry = await requireEntry(location);
    await awaitWrite(location, remove(entry.uri), getEntryTimeout(entry));
    await detachNode(location);
  }

  return {
    renameEntry,
    moveEntry,
    copyFile,
    writeText,
    ensureDirectory: (directory) => directoryMutex.runExclusive(() => ensureDirectory(directory)),
    trashEntry: (location) => removeEntry(location, fileSystem.trashEntry),
    deleteEntry: (location) => removeEntry(location, fileSystem.deleteEntry),
  };
}
