import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachInSlices, mapInSlices } from '@/core/slices';
import { getChild, getParent, isLocationWithin, rebaseLocation } from '../locations';
import { findRenamedDirectory } from './emptiedDirectories';

/** Returns where `directory` is after `moves`, or null when one of them deleted it. */
function applyMoves(directory, moves) {
  let location = directory;
  for (const { from, to } of moves) {
    if (isLocationWithin(location, from)) {
      if (to === null) {
        return null;
      }
      location = rebaseLocation(location, from, to);
    }
  }
  return location;
}

function createPathMapping(moves) {
  const directoriesById = new Map();

  /** A deleted directory keeps its location, where an Undo makes it again. */
  function followDirectory(directory) {
    const directoryId = toFileId(directory);
    if (!directoriesById.has(directoryId)) {
      directoriesById.set(directoryId, applyMoves(directory, moves) ?? directory);
    }
    return directoriesById.get(directoryId);
  }

  const followParent = (location) =>
    getChild(followDirectory(getParent(location)), getBaseName(location.path));

  function followItem(item) {
    const followEntry = item.isDirectory ? followDirectory : followParent;
    return {
      ...item,
      from: followEntry(item.from),
      to: item.to && followEntry(item.to),
      plannedFrom: item.plannedFrom && followParent(item.plannedFrom),
      kept: item.kept?.location
        ? { ...item.kept, location: followParent(item.kept.location) }
        : item.kept,
    };
  }

  const isDeleted = (directory) => applyMoves(directory, moves) === null;

  return { followDirectory, followParent, followItem, isDeleted };
}

/**
 * Keeps the paths of earlier operations valid when a directory above them is renamed or moved, in
 * this app or in another.
 */
export function createPathFollower({ files, indexing, repository, scheduler, sources }) {
  let pendingRecords = Promise.resolve();

  /** Stores a move that a scan has found. */
  function recordOutsideMove({ from, to }) {
    const record = repository.addDirectoryMove({ from, to });
    pendingRecords = Promise.allSettled([pendingRecords, record]);
    return record;
  }

  async function readMapping(operation) {
    await pendingRecords;
    return createPathMapping(await repository.getLaterDirectoryMoves(operation));
  }

  async function recordEmptiedRenames(disk, operation) {
    let mapping = await readMapping(operation);
    for (const description of operation.emptiedDirectories ?? []) {
      const from = mapping.followDirectory(description.location);
      const to = await findRenamedDirectory(disk, { ...description, location: from });
      if (to) {
        await recordOutsideMove({ from, to });
        mapping = await readMapping(operation);
      }
    }
  }

  async function readItems(operation) {
    const mapping = await readMapping(operation);
    const storedItems = await repository.getItems(operation.id);
    return { mapping, items: await mapInSlices(scheduler, storedItems, mapping.followItem) };
  }

  /** Returns the sources in which a directory of `items` is in the index but not on the disk. */
  async function findStaleSourceIds(disk, items) {
    const directoriesById = new Map();
    await forEachInSlices(scheduler, items, ({ from, to }) =>
      [from, to ?? from]
        .map(getParent)
        .forEach((directory) => directoriesById.set(toFileId(directory), directory)),
    );
    const sourceIds = new Set();
    for (const directory of directoriesById.values()) {
      const { sourceId, path } = directory;
      if (!(await disk.hasEntry(directory)) && (await files.findDirectory(sourceId, path))) {
        sourceIds.add(sourceId);
      }
    }
    return [...sourceIds].filter((sourceId) => sources.getSource(sourceId).status !== 'idle');
  }

  /**
   * Resolves with `{ items, mapping }`: the items of `operation` with their present paths, and the
   * functions that follow other locations. Only a scan finds a rename by another app, so a source
   * that lacks one of the directories is scanned first. Rejects when a source is unreachable.
   */
  async function followOperation(disk, operation, signal) {
    await recordEmptiedRenames(disk, operation);
    const followed = await readItems(operation);
    const staleSourceIds = await findStaleSourceIds(disk, followed.items);
    if (staleSourceIds.length === 0) {
      return followed;
    }
    await Promise.race([
      Promise.all(staleSourceIds.map((sourceId) => indexing.scanSource(sourceId))),
      new Promise((resolve) => signal?.addEventListener('abort', resolve)),
    ]);
    throwIfCancelled(signal);
    return readItems(operation);
  }

  return { recordOutsideMove, followOperation };
}
