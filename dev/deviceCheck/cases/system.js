import { assertEqual, assertOneOf } from '../assertions';
import { SHA256_OF_ABC } from '../samples';

const KEY = 'deviceCheck';

export const SYSTEM_CASES = {
  'keyValueStorage returns the last value that was set': async ({ keyValueStorage }) => {
    await keyValueStorage.setItem(KEY, 'de');
    await keyValueStorage.setItem(KEY, 'ru');

    assertEqual(await keyValueStorage.getItem(KEY), 'ru');
  },

  'keyValueStorage returns null for a removed key': async ({ keyValueStorage }) => {
    await keyValueStorage.setItem(KEY, 'de');
    await keyValueStorage.removeItem(KEY);

    assertEqual(await keyValueStorage.getItem(KEY), null);
  },

  'hasher hashes only the bytes of a view': async ({ hasher }) => {
    const view = Uint8Array.of(0, 97, 98, 99, 0).subarray(1, 4);

    assertEqual(await hasher.hashBytes(view), SHA256_OF_ABC);
  },

  'display reports whether it supports HDR': async ({ display }) => {
    const isHdrSupported = await display.isHdrSupported();

    assertOneOf(isHdrSupported, [true, false]);
    return `isHdrSupported ${isHdrSupported}`;
  },

  'permissions reports the status of the media location': async ({ permissions }) => {
    const status = await permissions.getMediaLocationStatus();

    assertOneOf(status, ['granted', 'denied', 'blocked', 'notRequired']);
    return status;
  },
};
