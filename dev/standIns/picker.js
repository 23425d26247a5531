import { getBaseName } from '@/core/paths';

/** Scripted answers of the system picker. Without a queued answer the user cancels. */
export function createPicker(volumes) {
  const queuedPicks = [];

  function takeDirectory() {
    const pick = queuedPicks.shift();
    return pick ? volumes.grantAccess(pick.volume, pick.volumePath) : null;
  }

  function takeFile() {
    const pick = queuedPicks.shift();
    if (!pick) {
      return null;
    }
    const { uri } = volumes.resolveDocument(volumes.grantAccess(pick.volume, pick.volumePath));
    return { uri, name: getBaseName(pick.volumePath) };
  }

  return {
    queuePick: (volume, volumePath = '') => queuedPicks.push({ volume, volumePath }),
    hasQueuedPick: () => queuedPicks.length > 0,
    takeDirectory,
    takeFile,
  };
}
