import { withIoErrorCode } from './codedErrors';

export function createClipboard({ clipboard, base64 }) {
  async function getImage() {
    const dataUri = await clipboard.getImage();
    if (!dataUri) {
      return null;
    }
    // Both platforms break the base64 text into lines.
    return base64.toByteArray(dataUri.slice(dataUri.indexOf(',') + 1).replace(/\s/g, ''));
  }

  return withIoErrorCode({ getImage, setText: (text) => clipboard.setString(text) });
}
