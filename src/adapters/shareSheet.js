import { withIoErrorCode } from './codedErrors';

// Save Image needs a photo-library permission, and iOS ends an app that has not declared one.
const EXCLUDED_ACTIVITY_TYPES = ['com.apple.UIKit.activity.SaveToCameraRoll'];

export function createShareSheet({ share }) {
  async function shareFiles({ uris, mimeType }) {
    await share.open({
      // On Android, `urls` hides the apps that accept only one file, even when it holds one.
      ...(uris.length === 1 ? { url: uris[0] } : { urls: uris }),
      ...(mimeType && { type: mimeType }),
      excludedActivityTypes: EXCLUDED_ACTIVITY_TYPES,
      failOnCancel: false,
    });
  }

  return withIoErrorCode({ shareFiles });
}
