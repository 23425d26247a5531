import fs from 'node:fs';
import path from 'node:path';
import { CodedError } from '@/core/errors';

const VOLUME_SWITCHES = ['kind', 'isConnected', 'isFull', 'hasTrash', 'delayMs'];
const STATE_SWITCHES = [
  'freeBytes',
  'embeddingMode',
  'mediaLocationStatus',
  'isLocalNetworkAllowed',
  'isHdrSupported',
  'clipboardImage',
];

const pickFields = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

function assignSwitches(target, changes, allowedNames) {
  const names = Object.keys(changes).filter((name) => allowedNames.includes(name));
  Object.assign(target, pickFields(changes, names));
}

/** What the preview's picker and its panel of switches can do to `device`. */
export function createDeviceControls(device) {
  const findVolume = (volumeId) => device.getVolumes().find((volume) => volume.id === volumeId);

  function assertVolumePath(volumePath) {
    if (volumePath.split(/[/\\]/).includes('..')) {
      throw new CodedError('NOT_FOUND', `volumePath must not contain "..", received ${volumePath}`);
    }
  }

  function getSnapshot() {
    return {
      volumes: device
        .getVolumes()
        .map((volume) => pickFields(volume, ['id', 'name', ...VOLUME_SWITCHES])),
      state: pickFields(
        device.state,
        STATE_SWITCHES.filter((name) => name !== 'clipboardImage'),
      ),
      sharedPaths: device.state.sharedItems.at(-1)?.hostPaths ?? [],
    };
  }

  function listVolume(volumeId, volumePath) {
    assertVolumePath(volumePath);
    return fs
      .readdirSync(path.join(findVolume(volumeId).directory, volumePath), { withFileTypes: true })
      .filter((entry) => !entry.name.startsWith('.'))
      .map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
  }

  function queuePick(volumeId, volumePath) {
    assertVolumePath(volumePath);
    device.queuePick(findVolume(volumeId), volumePath);
  }

  /** Makes the next copy fail or come out corrupt; `effect` is one of those in faults.js. */
  function injectCopyFault(effect) {
    device.injectFault({ effect, matches: (call) => call.methodName === 'copyFile' });
  }

  return {
    getSnapshot,
    listVolume,
    queuePick,
    hasQueuedPick: device.hasQueuedPick,
    injectCopyFault,
    updateVolume: (volumeId, changes) =>
      assignSwitches(findVolume(volumeId), changes, VOLUME_SWITCHES),
    revokeAccess: (volumeId) => device.revokeAccess(findVolume(volumeId)),
    updateState: (changes) => assignSwitches(device.state, changes, STATE_SWITCHES),
  };
}
