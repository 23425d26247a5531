function getKind({ mediaType, isSidecar }) {
  return mediaType ?? (isSidecar ? 'sidecar' : 'other');
}

const createTotals = () => ({ fileCount: 0, sizeBytes: 0, sourceIds: new Set() });

function addToTotals(totals, { sourceId, sizeBytes }) {
  totals.fileCount += 1;
  totals.sizeBytes += sizeBytes;
  totals.sourceIds.add(sourceId);
}

/** Returns the figures of a confirmation for `deletedFiles`, a result of trash.inspectDeletion. */
export function summarizeDeletedFiles(deletedFiles) {
  const summary = {
    ...createTotals(),
    withoutSystemTrash: createTotals(),
    countsByKind: { image: 0, video: 0, sidecar: 0, other: 0 },
    rowIds: [],
    filesWithoutCopy: [],
    unverifiedCount: 0,
  };
  for (const file of deletedFiles) {
    addToTotals(summary, file);
    summary.countsByKind[getKind(file)] += 1;
    if (!file.hasSystemTrash) {
      addToTotals(summary.withoutSystemTrash, file);
    }
    if (file.rowId !== null) {
      summary.rowIds.push(file.rowId);
    }
    if (file.mediaType !== null && file.copyState === 'none') {
      summary.filesWithoutCopy.push(file);
    }
    summary.unverifiedCount += Number(file.copyState === 'unverified');
  }
  return summary;
}
