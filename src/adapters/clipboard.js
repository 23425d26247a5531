import { withIoErrorCode } from './codedErrors';

const ANDROID_READ_TIMEOUT_MS = 5000;

/** On Android, clipboard 1.17 never settles for a GIF or another type that it does not list. */
function readWithTimeout(clipboard) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), ANDROID_READ_TIMEOUT_MS);
  });
  return Promise.race([clipboard.getImage(), timeout]).finally(() => clearTimeout(timer));
}

export function createClipboard({ platform, clipboard, base64 }) {
  async function getImage() {
    // iOS has no timeout, because the read waits for the user to answer the paste prompt.
    const dataUri = await (platform.OS === 'ios'
      ? clipboard.getImage()
      : readWithTimeout(clipboard));
    if (!dataUri) {
      return null;
    }
    // Both platforms break the base64 text into lines.
    return base64.toByteArray(dataUri.slice(dataUri.indexOf(',') + 1).replace(/\s/g, ''));
  }

  return withIoErrorCode({ getImage, setText: (text) => clipboard.setString(text) });
}
