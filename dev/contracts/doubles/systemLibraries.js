import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { isPathWithin } from '@/core/paths';
import { NATIVE_FIXES } from './nativeFixes';

const ACCESS_MEDIA_LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';

function createAsyncStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

/** @react-native-clipboard/clipboard 1.17: a data URI with line breaks, or an empty value. */
function createClipboard({ platform, state }) {
  async function getImage() {
    if (!state.clipboardImage) {
      return platform.OS === 'ios' ? null : '';
    }
    // Unpatched, Android encodes a decoded Bitmap again, without the EXIF orientation.
    const bytes =
      platform.OS === 'android' && !NATIVE_FIXES.pastesOriginalBytes
        ? await sharp(state.clipboardImage).toBuffer()
        : Buffer.from(state.clipboardImage);
    return `data:image/png;base64,${bytes.toString('base64').replace(/.{64}/g, '$&\r\n')}`;
  }

  function setString(text) {
    state.clipboardText = text;
  }

  return { getImage, setString };
}

/** react-native-share 12, where the user always dismisses the sheet. */
function createShare({ state, cacheDirectory }) {
  const openedOptions = [];

  async function open(options) {
    const { url, urls = [url], type, failOnCancel = true } = options;
    const hostPaths = urls.map((fileUrl) => fileURLToPath(fileUrl));
    if (!hostPaths.every((hostPath) => isPathWithin(hostPath, cacheDirectory))) {
      throw new Error('The FileProvider covers only the cache directory');
    }
    openedOptions.push(options);
    state.sharedItems.push({ hostPaths, mimeType: type });
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }

  return { open, openedOptions };
}

function createPermissionsAndroid(state) {
  async function request() {
    if (state.mediaLocationStatus === 'denied') {
      state.mediaLocationStatus = state.mediaLocationAnswer;
    }
    return state.mediaLocationStatus === 'blocked' ? 'never_ask_again' : state.mediaLocationStatus;
  }

  return {
    PERMISSIONS: { ACCESS_MEDIA_LOCATION },
    check: async (name) =>
      name === ACCESS_MEDIA_LOCATION && state.mediaLocationStatus === 'granted',
    request,
  };
}

function createLinking(state) {
  return {
    async openURL(url) {
      if (!state.canOpenServer) {
        throw new Error(`Unable to open URL: ${url}`);
      }
      state.openedHosts.push(new URL(url).host);
    },
    async openSettings() {
      state.settingsOpenCount += 1;
    },
  };
}

/** The small libraries, answering from and recording into the stand-ins' `state`. */
export function createSystemLibraries({ platform, state, cacheDirectory }) {
  return {
    asyncStorage: createAsyncStorage(),
    clipboard: createClipboard({ platform, state }),
    share: createShare({ state, cacheDirectory }),
    permissionsAndroid: createPermissionsAndroid(state),
    linking: createLinking(state),
    hdrDisplay: {
      isHdrSupported: async () => state.isHdrSupported,
      async setHdrEnabled(isEnabled) {
        state.isHdrEnabled = isEnabled;
      },
    },
    haptics: {
      async performAndroidHapticsAsync() {
        state.hapticCount += platform.OS === 'android' ? 1 : 0;
      },
      async selectionAsync() {
        if (platform.OS === 'android') {
          throw new Error('The app lacks the permission VIBRATE');
        }
        state.hapticCount += 1;
      },
    },
    keepAwake: {
      async activateKeepAwakeAsync(tag) {
        state.keepAwakeTags.add(tag);
      },
      async deactivateKeepAwake(tag) {
        state.keepAwakeTags.delete(tag);
      },
    },
  };
}
