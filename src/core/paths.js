// Paths are relative to a source, separated by "/" and in NFC. The source's root is "".

export function joinPath(...segments) {
  return segments.filter((segment) => segment !== '').join('/');
}

export function getParentPath(path) {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Splits "a.b.JPG" into stem "a.b" and extension ".JPG". A leading dot starts no extension. */
export function splitFileName(fileName) {
  const dotIndex = fileName.lastIndexOf('.');
  if (dotIndex <= 0) {
    return { stem: fileName, extension: '' };
  }
  return { stem: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex) };
}

/** Returns whether `path` is `directoryPath` or one of its descendants. */
export function isPathWithin(path, directoryPath) {
  return directoryPath === '' || path === directoryPath || path.startsWith(`${directoryPath}/`);
}

/** Returns `path`, which is within `oldDirectoryPath`, as it is after that directory has moved. */
export function rebasePath(path, oldDirectoryPath, newDirectoryPath) {
  const remainder = path.slice(oldDirectoryPath.length).replace(/^\//, '');
  return joinPath(newDirectoryPath, remainder);
}

/** Returns "2019 / 07" for "2019/07". The spaces let a long path wrap at a separator. */
export function formatPath(path) {
  return path.replaceAll('/', ' / ');
}
