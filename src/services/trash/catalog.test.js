import fs from 'node:fs';
import { buildFiles } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchTrash } from '@dev/testing/launchTrash';

const DELETION_PATH = '.proofsheet-trash/2026-12-12 09.30.05.120';

async function launchWithTrashedFile() {
  const context = await launchTrash();
  const library = await context.addLibrary(['Trip/a.jpg', 'b.jpg']);
  await context.trashFiles(library, 'Trip/a.jpg');

  async function hasThumbnail() {
    const uri = await context.trash.loadThumbnail((await context.getListedFiles())[0]);
    return uri !== null && context.device.ports.appStorage.hasEntry(uri);
  }
  return { ...context, library, hasThumbnail };
}

/** Adds a source whose trash an earlier installation filled. */
async function launchAfterReinstall(trashPaths) {
  const context = await launchTrash();
  const library = await context.addLibrary(await buildFiles([...trashPaths, 'b.jpg']));
  await context.trash.refreshStaleSources();
  return { ...context, library };
}

test('lists a deletion with its directory and size', async () => {
  const { library, trash } = await launchWithTrashedFile();

  expect(await trash.getDeletions()).toMatchObject([
    { directoryPath: 'Trip', fileCount: 1, sizeBytes: library.contents['Trip/a.jpg'].length },
  ]);
});

test('keeps the list and the thumbnails while the drive is away', async () => {
  const { getListedPaths, hasThumbnail, library, trash } = await launchWithTrashedFile();
  library.volume.isConnected = false;

  const failures = await trash.refreshAllSources();

  expect(failures).toEqual([]);
  expect(await getListedPaths()).toEqual(['Trip/a.jpg']);
  expect(await hasThumbnail()).toBe(true);
});

test('lists what was trashed before the drive was unplugged midway', async () => {
  const { addLibrary, device, getListedPaths, trashFiles } = await launchTrash();
  const library = await addLibrary(['a.jpg', 'a.nef']);
  let releaseMove;
  const result = new Promise((resolve) => (releaseMove = resolve));
  const matches = matchMethod('moveEntry');
  const secondMove = device.injectFault({ matches, skipCount: 1, effect: 'delay', result });
  const trashing = trashFiles(library, 'a.jpg', 'a.nef');
  await secondMove;

  library.volume.isConnected = false;
  releaseMove();
  await trashing;

  expect(await getListedPaths()).toEqual(['a.jpg']);
});

test('keeps the list and the thumbnails through Clear index', async () => {
  const { getListedPaths, hasThumbnail, library, services } = await launchWithTrashedFile();
  library.volume.isConnected = false;

  await services.maintenance.clearIndex();

  expect(await getListedPaths()).toEqual(['Trip/a.jpg']);
  expect(await hasThumbnail()).toBe(true);
});

test('keeps the list and reports a trash that cannot be read', async () => {
  const { device, getListedPaths, library, trash } = await launchWithTrashedFile();
  device.injectFault({ matches: matchMethod('listDirectory'), skipCount: 2, effect: 'fail' });

  const failures = await trash.refreshAllSources();

  expect(failures).toMatchObject([{ sourceId: library.id, error: { code: 'IO_ERROR' } }]);
  expect(await getListedPaths()).toEqual(['Trip/a.jpg']);
});

test('drops a file that another program removed from the trash', async () => {
  const { getListedPaths, library, trash } = await launchWithTrashedFile();
  fs.rmSync(library.getHostPath('.proofsheet-trash'), { recursive: true });

  await trash.refreshAllSources();

  expect(await getListedPaths()).toEqual([]);
});

test('forgets the trash of a removed source and leaves its files on the drive', async () => {
  const { library, services, trash } = await launchWithTrashedFile();

  await services.maintenance.removeSource(library.id);

  expect(await trash.getDeletions()).toEqual([]);
  expect(library.listFiles()).toHaveLength(2);
});

test('lists the documents of a trashed directory after its photos', async () => {
  const { addLibrary, getListedPaths, trash, trashDirectory } = await launchTrash();
  await trashDirectory(await addLibrary(['Trip/a.txt', 'Trip/b.jpg']), 'Trip');

  await trash.refreshStaleSources();

  expect(await getListedPaths()).toEqual(['Trip/b.jpg', 'Trip/a.txt']);
});

describe('after a reinstall', () => {
  test('finds a deletion with its time', async () => {
    const { trash } = await launchAfterReinstall([`${DELETION_PATH}/Trip/a.jpg`]);

    expect(await trash.getDeletions()).toMatchObject([
      { deletedAt: '2026-12-12T09:30:05', directoryPath: 'Trip', fileCount: 1 },
    ]);
  });

  test('renders a thumbnail from the trashed file', async () => {
    const { device, getListedFiles, trash } = await launchAfterReinstall([
      `${DELETION_PATH}/a.jpg`,
    ]);

    const uri = await trash.loadThumbnail((await getListedFiles())[0]);

    expect(await device.ports.appStorage.hasEntry(uri)).toBe(true);
  });

  test('restores a deletion', async () => {
    const { library, restoreLatest } = await launchAfterReinstall([`${DELETION_PATH}/Trip/a.jpg`]);

    await restoreLatest();

    expect(library.listFiles()).toEqual(['Trip/a.jpg', 'b.jpg']);
  });

  test.each(['old stuff', '2026-13-45 99.00.00.000'])(
    'lists directory %s undated',
    async (name) => {
      const { trash } = await launchAfterReinstall([`.proofsheet-trash/${name}/a.jpg`]);

      expect(await trash.getDeletions()).toMatchObject([{ deletionName: name, deletedAt: null }]);
    },
  );
});
