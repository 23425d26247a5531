import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { areCompanions, isPair, isSidecarOf } from '@/formats/companions';
import { getParent, getSibling, toFoldedId, toStemKey } from '../locations';
import { indexNeighbors } from './indexRelations';

const isRelated = (name, otherName) =>
  areCompanions(name, otherName) || isSidecarOf(name, otherName) || isSidecarOf(otherName, name);

/**
 * Finds the files at a destination that a new name would turn into companions or sidecars. A
 * placement is `{ from, to, stemKey, isPresent }`: a file that is, or will be, at `to`.
 */
export function createNeighborCheck({ disk, files, isFreed, scheduler }) {
  const findersByDirectoryId = new Map();
  const placementsByStemKey = new Map();

  async function loadNeighborFinder(directory) {
    const finder = await scheduler.run(indexNeighbors(await disk.getListing(directory)));
    findersByDirectoryId.set(toFileId(directory), finder);
    return finder;
  }

  /** Returns the existing and the planned placements that would be related to `placement`. */
  async function findNeighbors({ from, to, stemKey }) {
    const [directory, name] = [getParent(to), getBaseName(to.path)];
    const findNeighborNames =
      findersByDirectoryId.get(toFileId(directory)) ?? (await loadNeighborFinder(directory));
    const existing = findNeighborNames(name)
      .map((neighborName) => getSibling(to, neighborName))
      .filter((location) => !isFreed(location))
      .map((location) => ({ from: location, to: location }));
    return existing.concat(placementsByStemKey.get(stemKey) ?? []).filter(
      (neighbor) =>
        isRelated(name, getBaseName(neighbor.to.path)) &&
        // Files that already share a stem gain no new relation.
        toStemKey(neighbor.from) !== toStemKey(from),
    );
  }

  async function loadShot({ from, to }) {
    const file = await files.findFile(from.sourceId, from.path);
    return { ...file, name: getBaseName(to.path) };
  }

  /** Absent metadata is no evidence, so both files need a capture time. */
  async function isSameShot(placement, neighbor) {
    const shots = [await loadShot(placement), await loadShot(neighbor)];
    return shots.every((shot) => shot.takenAt) && isPair(...shots);
  }

  /**
   * Returns whether the `placements` of one group would be tied to a file of another photo. The
   * group may join its own other half or its own copy, and then shares their sidecars.
   */
  async function hasForeignNeighbor(placements) {
    const isOwnFile = (location) =>
      placements.some(({ from, to }) => [from, to].map(toFoldedId).includes(toFoldedId(location)));
    let hasJoinedOwnShot = placements.some((placement) => placement.isPresent);
    let hasSidecarNeighbor = false;
    for (const placement of placements.filter(({ isPresent }) => !isPresent)) {
      for (const neighbor of await findNeighbors(placement)) {
        if (isOwnFile(neighbor.to)) {
          continue;
        }
        if (!areCompanions(getBaseName(placement.to.path), getBaseName(neighbor.to.path))) {
          hasSidecarNeighbor = true;
        } else if (await isSameShot(placement, neighbor)) {
          hasJoinedOwnShot = true;
        } else {
          return true;
        }
      }
    }
    return hasSidecarNeighbor && !hasJoinedOwnShot;
  }

  function addPlacement(placement) {
    const { stemKey } = placement;
    placementsByStemKey.set(stemKey, (placementsByStemKey.get(stemKey) ?? []).concat(placement));
  }

  return { hasForeignNeighbor, addPlacement };
}
