/** Returns the totals by which a change to the files in a tree of `listTree` is noticed. */
export function sumTree(tree) {
  const contents = { fileCount: 0, sizeBytes: 0, latestMtime: 0 };
  for (const { listing } of tree) {
    listing.nodesByName.forEach(({ entry }) => {
      if (!entry.isDirectory) {
        contents.fileCount += 1;
        contents.sizeBytes += entry.sizeBytes ?? 0;
        contents.latestMtime = Math.max(contents.latestMtime, entry.mtime ?? 0);
      }
    });
  }
  return contents;
}
