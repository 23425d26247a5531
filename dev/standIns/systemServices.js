import { createHash } from 'node:crypto';
import { CodedError } from '@/core/errors';

const DEFAULT_FREE_BYTES = 64 * 1024 ** 3;

/** What the scripted ports answer and what they recorded. Tests and the preview change it. */
export function createSystemState() {
  return {
    // Writes do not lower it. An app file or image that is larger cannot be written.
    freeBytes: DEFAULT_FREE_BYTES,
    sharedItems: [],
    clipboardImage: null,
    clipboardText: null,
    servers: [],
    isLocalNetworkAllowed: true,
    canOpenServer: false,
    openedHosts: [],
    mediaLocationStatus: 'notRequired',
    mediaLocationAnswer: 'granted',
    settingsOpenCount: 0,
    isHdrSupported: true,
    isHdrEnabled: false,
    hapticCount: 0,
    keepAwakeTags: new Set(),
    embeddingMode: 'succeed',
  };
}

export function createSystemStandIns({ state, keyValueFile, resolveHostPath }) {
  return {
    keyValueStorage: {
      getItem: async (key) => keyValueFile.get(key) ?? null,
      setItem: async (key, value) => keyValueFile.set(key, value),
      removeItem: async (key) => keyValueFile.remove(key),
    },
    hasher: {
      hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    shareSheet: {
      async shareFiles({ uris, mimeType }) {
        state.sharedItems.push({ hostPaths: uris.map(resolveHostPath), mimeType });
      },
    },
    clipboard: {
      getImage: async () => state.clipboardImage,
      async setText(text) {
        state.clipboardText = text;
      },
    },
    shareDiscovery: {
      async findServers() {
        if (!state.isLocalNetworkAllowed) {
          throw new CodedError('PERMISSION_DENIED', 'Local network access is denied');
        }
        return state.servers;
      },
      async openServer(host) {
        state.openedHosts.push(host);
        return state.canOpenServer;
      },
    },
    permissions: {
      getMediaLocationStatus: async () => state.mediaLocationStatus,
      async requestMediaLocation() {
        if (state.mediaLocationStatus === 'denied') {
          state.mediaLocationStatus = state.mediaLocationAnswer;
        }
        return state.mediaLocationStatus;
      },
      async openSettings() {
        state.settingsOpenCount += 1;
      },
    },
    display: {
      isHdrSupported: async () => state.isHdrSupported,
      async setHdrEnabled(isEnabled) {
        state.isHdrEnabled = isEnabled;
      },
      async playHaptic() {
        state.hapticCount += 1;
      },
      async setKeepAwake(tag, isEnabled) {
        if (isEnabled) {
          state.keepAwakeTags.add(tag);
        } else {
          state.keepAwakeTags.delete(tag);
        }
      },
    },
  };
}
