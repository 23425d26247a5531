import path from 'node:path';
import { createNativeError } from './nativeError';

/** @react-native-documents/picker 12. Without a queued pick the user cancels. */
export function createPickerDouble({ platform, provider, queuedPicks }) {
  const isIos = platform.OS === 'ios';
  const openedUris = new Set();
  let isOpen = false;

  async function takePick() {
    if (isOpen) {
      throw createNativeError('ASYNC_OP_IN_PROGRESS');
    }
    isOpen = true;
    const queuedPick = await queuedPicks.shift();
    isOpen = false;
    if (!queuedPick) {
      throw createNativeError('OPERATION_CANCELED');
    }
    return queuedPick;
  }

  async function pickDirectory({ requestLongTermAccess }) {
    const { volume, volumePath } = await takePick();
    const { uri, bookmark } = provider.grantAccess(volume, volumePath);
    if (isIos) {
      openedUris.add(uri);
    }
    if (volume.refusesLongTermAccess) {
      return { uri, bookmarkStatus: 'error', bookmarkError: 'No persistable grant' };
    }
    return requestLongTermAccess ? { uri, bookmarkStatus: 'success', bookmark } : { uri };
  }

  async function pick({ mode = 'import' }) {
    if (!isIos && mode === 'import') {
      throw new Error('mode import sends ACTION_GET_CONTENT, which opens the photo picker');
    }
    const { volume, volumePath } = await takePick();
    const uri = provider.grantFile(volume, volumePath);
    if (isIos && mode === 'open') {
      openedUris.add(uri);
    }
    return [{ uri, name: path.basename(volumePath), size: null, error: null }];
  }

  return {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
    types: { images: isIos ? 'public.image' : 'image/*', allFiles: isIos ? 'public.item' : '*/*' },
    pickDirectory,
    pick,
    releaseSecureAccess: async (uris) => uris.forEach((uri) => openedUris.delete(uri)),
    /** The URIs whose security scope the picker still holds. */
    openedUris,
  };
}
