import { toFileId } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { getSharedStem } from '@/formats/companions';
import { getMediaType } from '@/formats/mediaTypes';
import { getChild, getParent } from '../locations';

/**
 * Finds the photos that a target directory holds, or will hold, under any name. Only files of equal
 * size are compared. With `usesIndexedHashes`, a file whose row is current is not read; the run
 * compares the bytes in any case. `leavingIds` are the ids of the files that the plan moves.
 */
export function createContentFinder({ disk, files, scheduler }, { leavingIds, usesIndexedHashes }) {
  // A candidate is { from, to, isConflict }: a file that is at `from` now, and at `to` afterwards.
  const bucketsByDirectoryId = new Map();

  function addToBuckets(bucketsBySize, sizeBytes, candidate) {
    if (!bucketsBySize.has(sizeBytes)) {
      bucketsBySize.set(sizeBytes, { unhashedCandidates: [], candidatesByHash: new Map() });
    }
    bucketsBySize.get(sizeBytes).unhashedCandidates.push(candidate);
  }

  async function getBuckets(directory) {
    const directoryId = toFileId(directory);
    if (!bucketsByDirectoryId.has(directoryId)) {
      const bucketsBySize = new Map();
      const { nodesByName } = await disk.getListing(directory);
      await forEachInSlices(scheduler, [...nodesByName], ([name, { entry }]) => {
        const location = getChild(directory, name);
        const isPhoto = !entry.isDirectory && !entry.isSymbolicLink && getMediaType(name) !== null;
        if (isPhoto && !name.startsWith('.') && !leavingIds.has(toFileId(location))) {
          addToBuckets(bucketsBySize, entry.sizeBytes, { from: location, to: location });
        }
      });
      bucketsByDirectoryId.set(directoryId, bucketsBySize);
    }
    return bucketsByDirectoryId.get(directoryId);
  }

  async function getHash(location) {
    const file = usesIndexedHashes && (await files.findFile(location.sourceId, location.path));
    const { sizeBytes, mtime } = await disk.requireEntry(location);
    const isCurrent =
      file?.hash &&
      !file.isLocationRedacted &&
      mtime !== null &&
      file.providerMtime === mtime &&
      file.sizeBytes === sizeBytes;
    return isCurrent ? file.hash : disk.hashFile(location);
  }

  /** Sidecars go with their photo, and a missing or empty file has no content to compare. */
  const isComparable = ({ ownerNames, expected }) =>
    !ownerNames && expected !== undefined && expected.sizeBytes !== 0;

  async function findCandidate(member, directory) {
    const bucket =
      isComparable(member) && (await getBuckets(directory)).get(member.expected.sizeBytes);
    if (!bucket) {
      return undefined;
    }
    for (const candidate of bucket.unhashedCandidates.splice(0)) {
      const hash = await getHash(candidate.from);
      bucket.candidatesByHash.set(hash, bucket.candidatesByHash.get(hash) ?? candidate);
    }
    return bucket.candidatesByHash.get(await getHash(member.from));
  }

  /**
   * Returns `group` under the stem of the identical photo in its target directory, or null when
   * there is none. A member that is there has that file's name as `presentName`.
   */
  async function joinPresentPhoto(group) {
    const candidates = [];
    for (const member of group.members) {
      candidates.push(await findCandidate(member, group.targetDirectory));
    }
    const firstCandidate = candidates.find(Boolean);
    if (!firstCandidate) {
      return null;
    }
    const getName = (candidate) => candidate && getBaseName(candidate.to.path);
    return {
      ...group,
      members: group.members.map((member, index) => ({
        ...member,
        presentName: getName(candidates[index]),
      })),
      targetStem: getSharedStem(getName(firstCandidate)),
      isConflict: Boolean(firstCandidate.isConflict),
    };
  }

  /** Makes the planned files of a group candidates for the groups after it. */
  async function addPlacements({ placements, isConflict }) {
    for (const { member, from, to, isPresent } of placements) {
      if (!isPresent && isComparable(member)) {
        const bucketsBySize = await getBuckets(getParent(to));
        addToBuckets(bucketsBySize, member.expected.sizeBytes, { from, to, isConflict });
      }
    }
  }

  return { joinPresentPhoto, addPlacements };
}
