import { useFile } from '@/store/useFile';

/**
 * Returns the file that the page of `rowId` shows, as useFile does: its own, or the other file of
 * its pair for as long as the two are one. Call it from a MobX observer.
 */
export function useShownFile(session, rowId) {
  const pageFile = useFile(rowId);
  const pairedRowId = rowId === session.currentRowId ? session.pairedRowId : null;
  const pairedFile = useFile(pairedRowId ?? rowId);
  return pageFile && pairedFile?.tileRowId === pageFile.tileRowId ? pairedFile : pageFile;
}
