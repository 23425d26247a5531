/** Finds a copy of a file in constant time. A file is `{ hash, sidecarHashes }`. */
export function createContentIndex() {
  const filesByHash = new Map();
  const filesBySidecarKey = new Map();

  const toSidecarKey = (file, sidecarHash) => `${file.hash}/${sidecarHash}`;

  function addFile(file) {
    if (!filesByHash.has(file.hash)) {
      filesByHash.set(file.hash, file);
    }
    for (const sidecarHash of file.sidecarHashes ?? []) {
      const key = toSidecarKey(file, sidecarHash);
      filesBySidecarKey.set(key, filesBySidecarKey.get(key) ?? []);
      filesBySidecarKey.get(key).push(file);
    }
  }

  /** Returns a file with the same bytes, whatever its sidecars, or undefined. */
  const findContent = (file) => filesByHash.get(file.hash);

  /** Returns a file with the same bytes that has each sidecar of `file`, or undefined. */
  function findCopy(file) {
    const { sidecarVersions, sidecarHashes } = file;
    if (sidecarVersions === null || sidecarHashes?.length === 0) {
      return findContent(file);
    }
    const hasAllSidecars = (other) =>
      sidecarHashes.every((sidecarHash) => other.sidecarHashes.includes(sidecarHash));
    return (
      sidecarHashes &&
      filesBySidecarKey.get(toSidecarKey(file, sidecarHashes[0]))?.find(hasAllSidecars)
    );
  }

  return { addFile, findContent, findCopy };
}
