/**
 * Returns the paths of the app's private directories. The backup rules in
 * android/app/src/main/res/xml exclude `indexPath` by its name.
 */
export function getAppDirectories({ platform, nativeFs }) {
  // On Android, DocumentDirectoryPath is the private files directory.
  const dataPath =
    platform.OS === 'ios'
      ? `${nativeFs.LibraryDirectoryPath}/Application Support`
      : nativeFs.DocumentDirectoryPath;
  return {
    indexPath: `${dataPath}/index`,
    userPath: `${dataPath}/user`,
    cachePath: nativeFs.CachesDirectoryPath,
  };
}
