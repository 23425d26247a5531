import { createServices, startServices } from '@/services/createServices';
import { assertEqual } from '../assertions';
import { SAMPLES } from '../samples';

const FILES = {
  'a.jpg': SAMPLES.jpeg,
  'b.jpg': SAMPLES.locatedJpeg,
  'c.png': SAMPLES.transparentPng,
  'd.mp4': SAMPLES.video,
};

/**
 * Returns `fileSystem` with a token that opens only `rootUri`, so that the services never see the
 * rest of the picked directory. It reports no system trash, from which an app cannot restore.
 */
function restrictToDirectory({ fileSystem, access, rootUri }) {
  const accessToken = `device-check:${rootUri}`;
  const directoryAccess = {
    ...access,
    accessToken,
    rootUri,
    locationKey: encodeURIComponent(accessToken),
    trashSupport: 'unsupported',
  };
  return {
    accessToken,
    fileSystem: {
      ...fileSystem,
      restoreAccess: async (token) =>
        token === accessToken ? directoryAccess : fileSystem.restoreAccess(token),
      releaseAccess: async () => {},
    },
  };
}

function createLibrary(context, services, sourceId) {
  const { fileOperations, indexing, files, trash } = services;

  async function runPlan(plan) {
    const { state, error } = await fileOperations.runOperation(await plan);
    assertEqual({ state, error }, { state: 'done', error: null });
    await indexing.waitUntilIdle();
  }

  const findRowIds = async (path) => [(await files.findFile(sourceId, path)).rowId];

  async function trashFile(path) {
    const plan = await fileOperations.planDelete(await findRowIds(path), {});
    await runPlan(trash.planTrashing(plan));
  }

  /** The file at `path` must have `bytes`, both on the disk and in the index. */
  async function assertFile(path, bytes) {
    const file = await files.findFile(sourceId, path);
    const hash = await context.hasher.hashBytes(bytes);
    assertEqual(
      [file?.hash, file && (await context.fileSystem.hashFile(services.sources.getEntryUri(file)))],
      [hash, hash],
    );
  }

  const listVisibleNames = async () =>
    (await context.listNames()).filter((name) => !name.startsWith('.'));

  return { services, sourceId, runPlan, findRowIds, trashFile, assertFile, listVisibleNames };
}

/** Returns a case that calls `run` while the app's services have FILES and "trip/" as a source. */
const withLibrary = (run) => async (context) => {
  await context.fileSystem.makeDirectory(context.rootUri, 'trip');
  for (const [name, bytes] of Object.entries(FILES)) {
    await context.createFile(name, bytes);
  }
  const { accessToken, fileSystem } = restrictToDirectory(context);
  const services = createServices({ ...context.ports, fileSystem });
  await startServices(services);
  const { id: sourceId } = await services.sources.addSource(accessToken);
  try {
    await services.indexing.waitUntilIdle();
    await run(createLibrary(context, services, sourceId));
  } finally {
    await services.maintenance.removeSource(sourceId);
    services.scheduler.pause();
  }
};

export const WORKFLOW_CASES = {
  'indexes photos and a video, each with a thumbnail': withLibrary(
    async ({ services, sourceId }) => {
      const files = await Promise.all(
        Object.keys(FILES).map((name) => services.files.findFile(sourceId, name)),
      );

      assertEqual(
        files.map(({ width, errorCode, thumbnailName }) => [
          width,
          errorCode,
          thumbnailName !== null,
        ]),
        [96, 96, 96, 160].map((width) => [width, null, true]),
      );
    },
  ),

  'renames a photo': withLibrary(async ({ services, runPlan, findRowIds, assertFile }) => {
    const { fileOperations } = services;
    const groups = await fileOperations.selectGroups(await findRowIds('a.jpg'));

    await runPlan(fileOperations.planRename(groups, { baseName: 'Rose 🌹', firstNumber: 1 }));

    await assertFile('Rose 🌹.jpg', FILES['a.jpg']);
  }),

  'copies a photo': withLibrary(async ({ services, sourceId, runPlan, findRowIds, assertFile }) => {
    const rowIds = await findRowIds('b.jpg');

    await runPlan(services.fileOperations.planTransfer('copy', rowIds, { sourceId, path: 'trip' }));

    await assertFile('trip/b.jpg', FILES['b.jpg']);
  }),

  "moves a photo to the app's trash": withLibrary(async ({ trashFile, listVisibleNames }) => {
    await trashFile('a.jpg');

    assertEqual(await listVisibleNames(), ['b.jpg', 'c.png', 'd.mp4', 'trip']);
  }),

  "restores a photo from the app's trash": withLibrary(
    async ({ services, sourceId, runPlan, trashFile, assertFile }) => {
      await trashFile('a.jpg');
      const deletions = await services.trash.getDeletions();

      await runPlan(
        services.trash.planRestore(deletions.filter((deletion) => deletion.sourceId === sourceId)),
      );

      await assertFile('a.jpg', FILES['a.jpg']);
    },
  ),
};
