import { parseTrashPath, isTrashPath } from '@/core/trashPaths';
import { launchWithLibraries, waitUntilSettled } from './fileOperations';

/** Returns the original paths of the files in the trash directory of `library`. */
export function listTrashedFiles(library) {
  const trashPaths = library.listFiles().filter(isTrashPath);
  return trashPaths.map((trashPath) => parseTrashPath(trashPath).originalPath).sort();
}

export function listVisibleFiles(library) {
  return library.listFiles().filter((filePath) => !isTrashPath(filePath));
}

/** Launches the services with shortcuts that trash and restore as the screens do. */
export async function launchTrash(existingDevice) {
  const context = await launchWithLibraries(existingDevice);
  const { services, operations } = context;
  const { trash } = services;

  async function runAndSettle(plan, options) {
    const operation = await context.runPlan(plan, options);
    await waitUntilSettled(services);
    return operation;
  }

  const trashPlan = async (plan) => runAndSettle(trash.planTrashing(await plan));

  async function trashFiles(library, ...paths) {
    const rowIds = await library.getRowIds(...paths);
    return trashPlan(operations.planDelete(rowIds, { includesCompanions: true }));
  }

  /** Restores the newest deletion, or only its file `path`. */
  async function restoreLatest(path) {
    const [deletion] = await trash.getDeletions();
    return runAndSettle(trash.planRestore([{ ...deletion, path }]));
  }

  async function getListedFiles() {
    const deletions = await trash.getDeletions();
    const page = { offset: 0, limit: 100 };
    return (await Promise.all(deletions.map((other) => trash.getFilePage(other, page)))).flat();
  }

  return {
    ...context,
    trash,
    runAndSettle,
    trashPlan,
    trashFiles,
    trashDirectory: (library, path) =>
      trashPlan(operations.planDirectoryDelete(library.locate(path))),
    restoreLatest,
    getListedFiles,
    getListedPaths: async () => (await getListedFiles()).map((file) => file.path),
  };
}
