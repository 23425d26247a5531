const NAMESPACE = 'device-check';

/**
 * Returns `libraries` with other data directories and storage keys. The check runs in the installed
 * app's container, and must not open that app's databases, thumbnails or settings.
 */
export function isolateAppData(libraries) {
  const { nativeFs, asyncStorage } = libraries;
  const dataPath = `${nativeFs.CachesDirectoryPath}/${NAMESPACE}`;
  const toKey = (key) => `${NAMESPACE}.${key}`;
  return {
    ...libraries,
    nativeFs: { ...nativeFs, DocumentDirectoryPath: dataPath, LibraryDirectoryPath: dataPath },
    asyncStorage: {
      getItem: (key) => asyncStorage.getItem(toKey(key)),
      setItem: (key, value) => asyncStorage.setItem(toKey(key), value),
      removeItem: (key) => asyncStorage.removeItem(toKey(key)),
    },
  };
}
