import fs from 'node:fs';
import {
  arrangeLibraries,
  isWriteCall,
  SWEEP_TIMEOUT_MS,
  sweepFaults,
} from '@dev/testing/faultSweep';
import { matchMethod } from '@dev/testing/indexInspection';

// These operations are made of the items whose reads faultInjection.test.js already fails in turn,
// so only their writes are failed and killed.

const runPlan = (plan) => (operations) => operations.runOperation(plan);

/** Both files are on the drive, and only the original of the sidecar is left on the phone. */
async function arrangeRollback({ device, operations, phone, drive }) {
  const plan = await operations.planDirectoryTransfer('move', phone.locate('Trip'), drive.locate());
  device.injectFault({ matches: matchMethod('deleteEntry'), skipCount: 1, effect: 'fail' });
  const { id } = await operations.runOperation(plan);
  return (restartedOperations) => restartedOperations.undoOperation(id);
}

/** Other/Trip already has an identical photo, but not its sidecar. */
async function arrangeMerge({ services, operations, phone }) {
  fs.renameSync(phone.getHostPath('Backup'), phone.getHostPath('Other/Trip'));
  await services.indexing.scanSource(phone.id);
  const [from, destination] = [phone.locate('Trip'), phone.locate('Other')];
  return runPlan(
    await operations.planDirectoryTransfer('move', from, destination, { isMerge: true }),
  );
}

/** The two photos exchange their names. */
async function arrangeRenumbering({ services, operations, phone }) {
  fs.rmSync(phone.getHostPath('Trip/a.xmp'));
  fs.renameSync(phone.getHostPath('Trip/a.jpg'), phone.getHostPath('Trip/Set 01.jpg'));
  fs.renameSync(phone.getHostPath('Other/a.jpg'), phone.getHostPath('Trip/Set 02.jpg'));
  // The snapshot tells the two files apart by their mtime.
  fs.utimesSync(phone.getHostPath('Trip/Set 02.jpg'), 2e8, 2e8);
  await services.indexing.scanSource(phone.id);
  const rowIds = await phone.getRowIds('Trip/Set 02.jpg', 'Trip/Set 01.jpg');
  const naming = { baseName: 'Set', firstNumber: 1, order: 'asSelected' };
  return runPlan(await operations.planRename(await operations.selectGroups(rowIds), naming));
}

/** Trip/a.jpg and its sidecar get a directory and a name, and its copy in Backup joins them. */
async function arrangeFiling({ operations, phone }) {
  const groups = await operations.selectGroups(await phone.getRowIds('Trip/a.jpg', 'Backup/a.jpg'));
  const filing = { scheme: 'year', undatedName: 'Undated', baseName: 'Old <name>' };
  return runPlan(await operations.planFiling('move', groups, phone.locate(), { filing }));
}

async function arrangeTrashing({ services, operations, photo }) {
  return runPlan(await services.trash.planTrashing(await operations.planDelete([photo.rowId])));
}

/** Trip/a.jpg and a copy of Other/a.jpg are duplicates of different files, so they overlap. */
async function arrangeOverlap({ services, operations, phone }) {
  fs.cpSync(phone.getHostPath('Other/a.jpg'), phone.getHostPath('Trip/b.jpg'));
  fs.utimesSync(phone.getHostPath('Trip/b.jpg'), 2e8, 2e8);
  await services.indexing.scanSource(phone.id);
  const { duplicates, trash } = services;
  await duplicates.findDuplicates({ sourceIds: [phone.id], level: 'exact' });
  for (const { groupId, members } of await duplicates.getGroups(await duplicates.getGroupIds())) {
    const markedFile = members.find(({ path }) => path.startsWith('Trip/'));
    await duplicates.keepFile(groupId, members.find((member) => member !== markedFile).rowId);
    await duplicates.setMarked(groupId, markedFile.rowId, true);
  }
  const plan = await operations.planDuplicateDelete((await duplicates.planDeletion()).duplicates);
  expect(plan.items.filter((item) => item.kept)).toHaveLength(2);
  return runPlan(await trash.planTrashing(plan));
}

async function arrangeRestore(libraries) {
  const { trash } = libraries.services;
  const trashPhoto = await arrangeTrashing(libraries);
  await trashPhoto(libraries.operations);
  return runPlan(await trash.planRestore(await trash.getDeletions()));
}

test.each([
  ['the rollback of a directory move', arrangeRollback],
  ['a merge', arrangeMerge],
  ['a renumbering', arrangeRenumbering],
  ['a filing by date', arrangeFiling],
  ['a move to the trash', arrangeTrashing],
  ['two overlapping moves of duplicates to the trash', arrangeOverlap],
  ['a restore', arrangeRestore],
])(
  'loses nothing when any write of %s fails or is killed',
  async (_, arrangeOperation) => {
    const libraries = await arrangeLibraries();
    const startOperation = await arrangeOperation(libraries);

    await sweepFaults(libraries, startOperation, { isStep: isWriteCall });
  },
  SWEEP_TIMEOUT_MS,
);
