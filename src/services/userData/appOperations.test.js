import fs from 'node:fs';
import { isTrashPath } from '@/core/trashPaths';
import { buildImage } from '@dev/testing/buildImage';
import { toDuplicate, waitUntilSettled } from '@dev/testing/fileOperations';
import { launchWithUserData } from '@dev/testing/userData';

const SCAN_DATE = new Date(2009, 4, 6, 12);

describe('a date that a move reset', () => {
  /** Moves a scan from 2009 to a drive that gives copies a new mtime. */
  async function moveScan() {
    const context = await launchWithUserData(['other.jpg']);
    const { library, operations, runPlan } = context;
    library.writeFile('scan.jpg', await buildImage({ seed: 900 }), SCAN_DATE.getTime() / 1000);
    await library.rescan();
    const drive = await context.addLibrary(['old.jpg'], { name: 'Drive', preservesMtime: false });
    await runPlan(
      operations.planTransfer('move', await library.getRowIds('scan.jpg'), drive.locate()),
    );
    expect(fs.statSync(drive.getHostPath('scan.jpg')).mtime).not.toEqual(SCAN_DATE);
    return { ...context, drive };
  }

  const EXPECTED_DATES = { mtime: SCAN_DATE.getTime(), displayDate: '2009-05-06T12:00:00' };

  test('survives Clear index', async () => {
    const { services, drive } = await moveScan();

    await services.maintenance.clearIndex();
    await drive.rescan();

    expect(await drive.findFile('scan.jpg')).toMatchObject(EXPECTED_DATES);
  });

  test('follows the photo when another app copies it elsewhere and deletes it', async () => {
    const { drive } = await moveScan();
    drive.writeFile('2009/a.jpg', drive.readFile('scan.jpg'));
    drive.deleteEntry('scan.jpg');

    await drive.rescan();

    expect(await drive.findFile('2009/a.jpg')).toMatchObject(EXPECTED_DATES);
  });

  test('does not pass to a different photo under the same name', async () => {
    const { drive } = await moveScan();
    drive.writeFile('scan.jpg', await buildImage({ seed: 901 }), 1.6e9);

    await drive.rescan();

    expect(await drive.findFile('scan.jpg')).toMatchObject({ mtime: 1.6e12 });
  });
});

test('repeating a chain of renames changes nothing', async () => {
  const { services, library } = await launchWithUserData(['1.jpg', '2.jpg']);
  await library.addTag('1.jpg', 'first');
  await library.addTag('2.jpg', 'second');
  const renames = [
    ['2.jpg', '3.jpg'],
    ['1.jpg', '2.jpg'],
  ];
  renames.forEach(([from, to]) => library.moveEntry(from, to));
  await library.rescan();

  await services.userData.moveEntries(
    renames.map(([from, to]) => ({ from: library.locate(from), to: library.locate(to) })),
  );

  expect(await library.getTags()).toEqual({ '2.jpg': ['first'], '3.jpg': ['second'] });
});

test('a renamed directory takes no tag of a sibling with the same prefix', async () => {
  const paths = ['Italy/a.jpg', 'Italy 2/a.jpg'];
  const { services, library, operations, runPlan } = await launchWithUserData(paths);
  await services.tags.addTag(await library.getRowIds(...paths), 'coast');

  await runPlan(operations.planDirectoryRename(library.locate('Italy'), 'Trips'));

  expect(await library.getTags()).toEqual({ 'Italy 2/a.jpg': ['coast'], 'Trips/a.jpg': ['coast'] });
});

test('the date in the name of a renamed photo survives Clear index', async () => {
  const name = 'IMG_20190509_154733.jpg';
  const { services, library, planRename, runPlan } = await launchWithUserData([name]);
  await runPlan(planRename(await library.getRowIds(name), 'Harbor'));

  await services.maintenance.clearIndex();
  await library.rescan();

  expect(await library.findFile('Harbor.jpg')).toMatchObject({
    takenAt: '2019-05-09T15:47:33',
    displayDate: '2019-05-09T15:47:33',
  });
});

describe("a duplicate in the app's trash", () => {
  /** b.jpg has a tag and slot 1, and is deleted as a duplicate of a.jpg. */
  async function trashDuplicate() {
    const bytes = await buildImage();
    const context = await launchWithUserData({ 'a.jpg': bytes, 'b.jpg': bytes });
    const { services, library, operations, runPlan } = context;
    await library.addTag('b.jpg', 'Keep');
    await library.assignSlot(1, 'file', 'b.jpg');
    const duplicate = toDuplicate(await library.findFile('b.jpg'), await library.findFile('a.jpg'));
    await runPlan(services.trash.planTrashing(await operations.planDuplicateDelete([duplicate])));

    async function restoreDuplicate() {
      await runPlan(services.trash.planRestore(await services.trash.getDeletions()));
      await waitUntilSettled(services);
    }
    return { ...context, restoreDuplicate };
  }

  test('leaves its tag and slot to the kept file', async () => {
    const { library, getSlotPaths } = await trashDuplicate();

    expect(await library.getTags()).toEqual({ 'a.jpg': ['Keep'] });
    expect(await getSlotPaths()).toEqual({ 1: 'a.jpg' });
  });

  test('gets both back when it is restored, also after a new copy was indexed', async () => {
    const { library, addLibrary, getSlotPaths, restoreDuplicate } = await trashDuplicate();
    await addLibrary({ 'b.jpg': library.contents['b.jpg'] }, { name: 'Backup' });

    await restoreDuplicate();

    expect(await library.getTags()).toEqual({ 'a.jpg': ['Keep'], 'b.jpg': ['Keep'] });
    expect(await getSlotPaths()).toEqual({ 1: 'b.jpg' });
  });
});

test('a photo that is taken out of the trash by hand gets its tag back', async () => {
  const { services, library, operations, runPlan } = await launchWithUserData(['a.jpg', 'b.jpg']);
  await library.addTag('a.jpg', 'Keep');
  const plan = await operations.planDelete(await library.getRowIds('a.jpg'), {});
  await runPlan(services.trash.planTrashing(plan));
  library.moveEntry(library.listFiles().find(isTrashPath), 'Found/a.jpg');

  await library.rescan();

  expect(await library.getTags()).toEqual({ 'Found/a.jpg': ['Keep'] });
});
