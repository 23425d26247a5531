/** Returns the id of the file or directory at a location. */
export function toFileId({ sourceId, path }) {
  return `${sourceId}/${path}`;
}

/** Returns the text that the index stores to detect a change of a sidecar. */
export function toSidecarVersion({ sizeBytes, mtime }) {
  return `${sizeBytes}:${mtime}`;
}
