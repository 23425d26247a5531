import { throwIfCancelled } from '@/core/errors';
import {
  buildMtimeShift,
  buildSidecarShift,
  createListingRepository,
} from '@/database/listingRepository';

const TIME_ZONE_STEP_MS = 15 * 60_000;
/** Time zones range from UTC-12 to UTC+14. */
const MAX_SHIFT_MS = 26 * 60 * 60_000;
const VERSION_FIELD_NAMES = ['sidecarVersion', 'editSidecarVersion', 'takeoutVersion'];

function hasShiftedMtime({ knownFile, listedFile, isModified }) {
  if (!isModified || listedFile.sizeBytes !== knownFile.sizeBytes) {
    return false;
  }
  const shiftMs = listedFile.mtime - knownFile.mtime;
  return Math.abs(shiftMs) <= MAX_SHIFT_MS && shiftMs % TIME_ZONE_STEP_MS === 0;
}

/** `versions` holds one or more results of toSidecarVersion. */
function shiftVersions(versions, shiftMs) {
  return versions.replace(/:(\d+)/g, (_, mtime) => `:${Number(mtime) + shiftMs}`);
}

/** Returns the statements for a shifted file, and for the sidecars that shifted with it. */
export function buildShiftStatements({ knownFile, listedFile }) {
  const shiftMs = listedFile.mtime - knownFile.mtime;
  const sidecarShifts = VERSION_FIELD_NAMES.filter((name) => knownFile[name] !== null)
    .map((name) => ({ previousVersion: knownFile[name], version: listedFile[name] }))
    .filter(({ previousVersion, version }) => shiftVersions(previousVersion, shiftMs) === version);
  return [
    buildMtimeShift(knownFile.rowId, listedFile.mtime),
    ...sidecarShifts.map((sidecarShift) => buildSidecarShift(knownFile.rowId, sidecarShift)),
  ];
}

/**
 * FAT stores local times, so its mtimes shift with daylight saving time and with the phone's time
 * zone. Such a file is unchanged if it has its previous size and header hash.
 */
export function createShiftDetector({ database, sources, readHeaderHash }) {
  const repository = createListingRepository(database);

  /** Returns null for a file that cannot be read now: its row stays as it is until the next scan. */
  async function confirmShift({ sourceId, signal }, difference, storedHeaderHash) {
    const [outcome] = await Promise.allSettled([readHeaderHash(difference.listedFile, signal)]);
    throwIfCancelled(signal);
    if (outcome.status === 'rejected') {
      await sources.requireReachable(sourceId);
      return null;
    }
    const isShifted = outcome.value === storedHeaderHash;
    return { ...difference, isShifted, isModified: !isShifted };
  }

  /** Returns `differences` with `isShifted` in place of `isModified` where only the mtime shifted. */
  return async function detectShifts(session, differences) {
    const rowIds = differences.filter(hasShiftedMtime).map(({ knownFile }) => knownFile.rowId);
    if (rowIds.length === 0) {
      return differences;
    }
    const headerHashes = await repository.getHeaderHashes(rowIds);
    const results = await Promise.all(
      differences.map((difference) => {
        const headerHash = headerHashes.get(difference.knownFile?.rowId);
        return headerHash ? confirmShift(session, difference, headerHash) : difference;
      }),
    );
    return results.filter((difference) => difference !== null);
  };
}
