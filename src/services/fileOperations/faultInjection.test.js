import { arrangeLibraries, SWEEP_TIMEOUT_MS, sweepFaults } from '@dev/testing/faultSweep';

/** Keeps Backup/a.jpg and marks Trip/a.jpg. */
async function planMarkedDelete(operations, { services: { duplicates }, phone, photo }) {
  await duplicates.findDuplicates({ sourceIds: [phone.id], level: 'exact' });
  const [groupId] = await duplicates.getGroupIds();
  await duplicates.keepFile(groupId, (await phone.findFile('Backup/a.jpg')).rowId);
  await duplicates.setMarked(groupId, photo.rowId, true);
  return operations.planDuplicateDelete((await duplicates.planDeletion()).duplicates);
}

const SCENARIOS = {
  'a move to another source': (operations, { photo, drive }) =>
    operations.planTransfer('move', [photo.rowId], drive.locate()),
  'a move to a taken name': (operations, { photo, phone }) =>
    operations.planTransfer('move', [photo.rowId], phone.locate('Other')),
  'a copy': (operations, { photo, drive }) =>
    operations.planTransfer('copy', [photo.rowId], drive.locate()),
  'a rename of the letter case': async (operations, { photo }) =>
    operations.planRename(await operations.selectGroups([photo.rowId]), { baseName: 'A' }),
  'a delete': (operations, { photo }) => operations.planDelete([photo.rowId]),
  'a delete of a duplicate': planMarkedDelete,
  'a directory rename': (operations, { phone }) =>
    operations.planDirectoryRename(phone.locate('Trip'), 'Italy'),
  'a directory move to another source': (operations, { phone, drive }) =>
    operations.planDirectoryTransfer('move', phone.locate('Trip'), drive.locate()),
  'a directory delete': (operations, { phone }) =>
    operations.planDirectoryDelete(phone.locate('Trip')),
};

test.each(Object.keys(SCENARIOS))(
  'loses nothing when any step of %s fails or is killed',
  async (scenarioName) => {
    const libraries = await arrangeLibraries();
    const plan = await SCENARIOS[scenarioName](libraries.operations, libraries);

    await sweepFaults(libraries, (operations) => operations.runOperation(plan));
  },
  SWEEP_TIMEOUT_MS,
);
