// The app and the image libraries name each temporary file in the cache directory by a UUID.
const TEMPORARY_NAME_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.\w+$/i;

/**
 * Deletes the temporary files that a killed process left. It must run before any service writes
 * one. A failure is logged and does not stop the launch.
 */
export async function deleteTemporaryFiles({ appStorage, errorLog }) {
  const { cacheDirectoryUri } = appStorage;
  try {
    const names = await appStorage.listNames(cacheDirectoryUri);
    await Promise.all(
      names
        .filter((name) => TEMPORARY_NAME_PATTERN.test(name))
        .map((name) => appStorage.deleteEntry(`${cacheDirectoryUri}/${name}`)),
    );
  } catch (error) {
    await errorLog.recordError('launch', error);
  }
}
