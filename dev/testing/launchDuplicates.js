import fs from 'node:fs';
import path from 'node:path';
import { getIndexedFiles } from './indexInspection';
import { launchServices } from './launchServices';
import { listFiles } from './temporaryDirectory';

export const DEFAULT_MTIME = new Date('2024-05-17T12:00:00Z');

/** Gives all files of `volume` one mtime, except those in the record `mtimes`. */
export function setMtimes(volume, mtimes = {}) {
  for (const filePath of listFiles(volume.directory)) {
    const mtime = mtimes[filePath] ?? DEFAULT_MTIME;
    fs.utimesSync(path.join(volume.directory, filePath), mtime, mtime);
  }
}

function summarizeGroup({ members }) {
  const unmarkedMembers = members.filter((member) => !member.isKept && !member.isMarked);
  return {
    kept: members.find((member) => member.isKept)?.path,
    marked: members.filter((member) => member.isMarked).map((member) => member.path),
    unmarked: Object.fromEntries(
      unmarkedMembers.map((member) => [
        member.path,
        member.isProtected ? 'protected' : member.reason,
      ]),
    ),
  };
}

/** Returns the stored groups as `{ kept, marked, unmarked }`: paths, the last with their reasons. */
export async function readGroups({ duplicates }) {
  return (await duplicates.getGroups(await duplicates.getGroupIds())).map(summarizeGroup);
}

/** Launches the services with one indexed source of `files`, and helpers for duplicate tests. */
export async function launchDuplicates(files, { device: givenDevice, ...volumeOptions } = {}) {
  const { device, services, indexVolume } = await launchServices(givenDevice);
  const { duplicates, fileOperations, sources } = services;

  async function addSource({ mtimes, ...options }) {
    const volume = device.createVolume(options);
    setMtimes(volume, mtimes);
    return { volume, source: await indexVolume(volume) };
  }

  /** Searches all sources and returns the groups as readGroups does. */
  async function findGroups(level) {
    await duplicates.findDuplicates({ sourceIds: sources.getSources().map(({ id }) => id), level });
    return readGroups(services);
  }

  async function getRowId(filePath) {
    return (await getIndexedFiles(services)).find((file) => file.path === filePath).rowId;
  }

  /** Returns `[groupId, rowId]`, the first parameters of an override. */
  async function findMember(filePath) {
    const rowId = await getRowId(filePath);
    const groups = await duplicates.getGroups(await duplicates.getGroupIds());
    const { groupId } = groups.find(({ members }) =>
      members.some((other) => other.rowId === rowId),
    );
    return [groupId, rowId];
  }

  /** Deletes the marked files and returns the error codes of those that were refused. */
  async function deleteMarked() {
    const plan = await duplicates.planDeletion();
    const operation = await fileOperations.runOperation(
      await fileOperations.planDuplicateDelete(plan.duplicates),
    );
    return (await fileOperations.getFailures(operation.id)).map(({ errorCode }) => errorCode);
  }

  return {
    ...(await addSource({ files, ...volumeOptions })),
    device,
    services,
    duplicates,
    addSource,
    indexVolume,
    findGroups,
    getRowId,
    findMember,
    deleteMarked,
  };
}
