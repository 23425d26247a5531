import { getBaseName } from '@/core/paths';
import { areCompanions, isPair, isSidecarOf } from '@/formats/companions';
import { getSibling, toFoldedId, toStemKey } from '../locations';

const isRelated = (name, otherName) =>
  areCompanions(name, otherName) || isSidecarOf(name, otherName) || isSidecarOf(otherName, name);

/**
 * Finds the files at a destination that a new name would turn into companions or sidecars. A
 * placement is `{ from, to, stemKey, isPresent }`: a file that is, or will be, at `to`.
 */
export function createNeighborCheck({ files, isFreed, targetListings }) {
  const placementsByStemKey = new Map();

  /** Returns the existing and the planned placements that would be related to `placement`. */
  function findNeighbors({ from, to, stemKey }) {
    const existing = targetListings
      .findNeighborNames(to)
      .map((neighborName) => getSibling(to, neighborName))
      .filter((location) => !isFreed(location))
      .map((location) => ({ from: location, to: location }));
    return existing.concat(placementsByStemKey.get(stemKey) ?? []).filter(
      (neighbor) =>
        isRelated(getBaseName(to.path), getBaseName(neighbor.to.path)) &&
        // Files that already share a stem gain no new relation.
        toStemKey(neighbor.from) !== toStemKey(from),
    );
  }

  /** Returns whether a file has, or will have, a name that could be related to `placement`. */
  const mayHaveNeighbor = ({ to, stemKey }) =>
    placementsByStemKey.has(stemKey) || targetListings.findNeighborNames(to).length > 0;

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
      for (const neighbor of findNeighbors(placement)) {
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
    placementsByStemKey.set(
      stemKey,
      placementsByStemKey.get(stemKey)?.concat(placement) ?? [placement],
    );
  }

  return { mayHaveNeighbor, hasForeignNeighbor, addPlacement };
}
