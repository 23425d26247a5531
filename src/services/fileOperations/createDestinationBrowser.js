import { CodedError } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { createSortKey } from '@/core/text';
import { classifyEntries } from '@/services/indexing/classifyEntries';
import { collectDiskChanges } from './diskChanges';
import { parseStem } from './fileNames';
import { getChild } from './locations';

const RECENT_DESTINATION_COUNT = 4;

/** Lists and creates the directories that files can be moved or copied to. */
export function createDestinationBrowser({
  files,
  getRecentOperations,
  indexDirectory,
  openDisk,
  openWritableDisk,
  scheduler,
  sources,
}) {
  /** Returns `{ sourceId, path, name }` of each subdirectory that a scan would index, by name. */
  async function listSubdirectories(directory) {
    const { sourceId, path: directoryPath } = directory;
    const { uri } = await openDisk().requireEntry(directory);
    const entries = (await sources.listDirectory(uri)).filter((entry) => entry.isDirectory);
    const toRelativeUri = (entryUri) => sources.toRelativeUri(sourceId, entryUri);
    const { directories } = await scheduler.run(
      classifyEntries({ sourceId, directoryPath, entries, toRelativeUri }),
    );
    return directories
      .map(({ path }) => ({ path, sortKey: createSortKey(getBaseName(path)) }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ path }) => ({ sourceId, path, name: getBaseName(path) }));
  }

  /** Returns the location of the new directory. */
  async function createDirectory(parent, name) {
    const directory = getChild(parent, parseStem(name));
    return sources.runExclusive([parent.sourceId], async (reportDiskChanges) => {
      const item = { action: 'makeDirectory', from: parent, to: directory, isDirectory: true };
      reportDiskChanges(await collectDiskChanges(scheduler, [item]));
      const disk = openWritableDisk();
      if ((await disk.findEquivalentNames(directory)).length > 0) {
        throw new CodedError('ALREADY_EXISTS', `Name ${name} is taken in path ${parent.path}`);
      }
      await disk.ensureDirectory(directory);
      await indexDirectory(disk, directory);
      return directory;
    });
  }

  async function isIndexed({ sourceId, path }) {
    return (
      Boolean(sources.getSource(sourceId)) &&
      (path === '' || (await files.findDirectory(sourceId, path)) !== null)
    );
  }

  /** Returns the directories that the last moves and copies went to and that still exist. */
  async function getRecentDestinations() {
    const destinationsById = new Map();
    for (const { kind, destination, undoneId } of await getRecentOperations()) {
      const isChosen = (kind === 'move' || kind === 'copy') && destination && undoneId === null;
      if (isChosen && (await isIndexed(destination))) {
        destinationsById.set(toFileId(destination), destination);
      }
    }
    return [...destinationsById.values()].slice(0, RECENT_DESTINATION_COUNT);
  }

  return { listSubdirectories, createDirectory, getRecentDestinations };
}
