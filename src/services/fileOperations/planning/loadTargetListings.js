import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { getParent } from '../locations';
import { indexNeighbors } from './indexRelations';

/**
 * Lists each directory that a file of `groups` can go to. The lookups that it resolves with are
 * synchronous, because on Hermes a promise costs more than a lookup.
 */
export async function loadTargetListings({ disk, scheduler }, groups, signal) {
  const directoriesById = new Map();
  const addDirectory = (directory) => directoriesById.set(toFileId(directory), directory);
  await forEachInSlices(scheduler, groups, ({ members, targetDirectory }) => {
    addDirectory(targetDirectory);
    members.forEach(
      ({ previousTarget }) => previousTarget && addDirectory(getParent(previousTarget)),
    );
  });

  const lookupsById = new Map();
  for (const [directoryId, directory] of directoriesById) {
    throwIfCancelled(signal);
    const listing = await disk.getListing(directory);
    const findNeighborNames = await scheduler.run(indexNeighbors(listing));
    lookupsById.set(directoryId, { listing, findNeighborNames });
  }

  const getLookups = (location) => lookupsById.get(toFileId(getParent(location)));
  return {
    findEquivalentNames: (to) => getLookups(to).listing.findEquivalentNames(getBaseName(to.path)),
    findNeighborNames: (to) => getLookups(to).findNeighborNames(getBaseName(to.path)),
  };
}
