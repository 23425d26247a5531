import { useOverlays } from '@/components/hooks';
import { useDeletionPrompts } from './deletion/useDeletionPrompts';
import { DestinationSheet } from './dialogs/DestinationSheet';
import { useOperationRunner } from './useOperationRunner';
import { usePlanning } from './usePlanning';

/**
 * Each action runs its whole flow and never rejects. A file action resolves with whether anything
 * was done. A directory action resolves with the directory's new location, null when it was deleted
 * or undefined when it is where it was. A duplicate action resolves with the operation, if any.
 */
export function useFileActions() {
  const { showOverlay } = useOverlays();
  const { runPlan, showOperationError } = useOperationRunner();
  const planning = usePlanning();
  const deletion = useDeletionPrompts();

  const runFlow = (planPromise) => planPromise.then(runPlan).catch(showOperationError);

  async function runFileFlow(planPromise) {
    const counts = (await runFlow(planPromise))?.counts;
    return counts !== undefined && counts.done + counts.skipped > 0;
  }

  async function runDirectoryFlow(planPromise) {
    const operation = await runFlow(planPromise);
    const isGone = operation?.state === 'done' && operation.kind !== 'copy';
    return isGone ? operation.directory.to : undefined;
  }

  return {
    renameFiles: (rowIds) => runFileFlow(planning.promptFileRename(rowIds)),
    moveFiles: (rowIds) => runFileFlow(planning.promptFileTransfer('move', rowIds)),
    copyFiles: (rowIds) => runFileFlow(planning.promptFileTransfer('copy', rowIds)),
    deleteFiles: (rowIds) => runFileFlow(deletion.promptFileDelete(rowIds)),
    renameDirectory: (location) => runDirectoryFlow(planning.promptDirectoryRename(location)),
    moveDirectory: (location) =>
      runDirectoryFlow(planning.promptDirectoryTransfer('move', location)),
    copyDirectory: (location) =>
      runDirectoryFlow(planning.promptDirectoryTransfer('copy', location)),
    deleteDirectory: (location) => runDirectoryFlow(deletion.promptDirectoryDelete(location)),
    deleteDuplicates: (request) => runFlow(deletion.promptDuplicateDelete(request)),
    moveDuplicates: (request) => runFlow(planning.promptDuplicateMove(request)),
    chooseDestination: (props) => showOverlay(DestinationSheet, props),
  };
}
