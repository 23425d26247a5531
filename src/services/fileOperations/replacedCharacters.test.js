import { buildImage } from '@dev/testing/buildImage';
import { launchWithLibraries, toDuplicate, waitUntilSettled } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';

const PHOTO = ['why?.jpg', 'why?.xmp'];

/** `phone` replaces the characters that FAT reserves, and `share` accepts them. */
async function launchWithVolumes(shareFiles, phoneFiles = []) {
  const context = await launchWithLibraries();
  const share = await context.addLibrary(shareFiles, { name: 'Share' });
  const phone = await context.addLibrary(phoneFiles, { replacesCharacters: true });
  const planMove = async (...paths) =>
    context.operations.planTransfer('move', await share.getRowIds(...paths), phone.locate());
  return { ...context, share, phone, planMove };
}

async function killAndRecover({ device, runPlan }, plan, methodName) {
  const kill = device.injectFault({ matches: matchMethod(methodName), effect: 'killAfter' });
  runPlan(plan);
  await kill;
  const { services } = await launchServices(device);
  await waitUntilSettled(services);
  const [operation] = await services.fileOperations.getRecentOperations();
  return operation;
}

test('a sidecar does not join the photo that has the replaced name', async () => {
  const { phone, planMove, runPlan } = await launchWithVolumes(PHOTO, ['why_.jpg']);

  await runPlan(planMove('why?.jpg'));

  expect(phone.listFiles()).toEqual(['why_ (2).jpg', 'why_ (2).xmp', 'why_.jpg']);
});

test('two names that become one keep their own sidecars', async () => {
  const { phone, planMove, runPlan } = await launchWithVolumes(['why:.jpg', ...PHOTO]);

  await runPlan(planMove('why:.jpg', 'why?.jpg'));

  expect(phone.listFiles()).toEqual(['why_ (2).jpg', 'why_ (2).xmp', 'why_.jpg']);
});

test('a directory is copied with replaced names', async () => {
  const { operations, phone, share, runPlan } = await launchWithVolumes(['Who?/9:30/why?.jpg']);

  await runPlan(operations.planDirectoryTransfer('copy', share.locate('Who?'), phone.locate()));

  expect(phone.listFiles()).toEqual(['Who_/9_30/why_.jpg']);
});

test('a move that was killed after its last write is recorded as done', async () => {
  const context = await launchWithVolumes(['why?.jpg']);

  const operation = await killAndRecover(context, context.planMove('why?.jpg'), 'deleteEntry');

  expect(operation.state).toBe('done');
});

test('a rename that was killed under the staged name is finished', async () => {
  const context = await launchWithVolumes([], ['why?.jpg', 'Old/a.jpg']);
  const { operations, phone } = context;
  const plan = operations.planTransfer(
    'move',
    await phone.getRowIds('why?.jpg'),
    phone.locate('Old'),
  );

  await killAndRecover(context, plan, 'renameEntry');

  expect(phone.listFiles()).toEqual(['Old/a.jpg', 'Old/why_.jpg']);
});

test('a duplicate that could not get its name back is left alone', async () => {
  const image = await buildImage();
  const files = { 'kept.jpg': image, 'kept.xmp': 'edits', 'why?.jpg': image, 'why?.xmp': 'edits' };
  const { operations, phone, runPlan } = await launchWithVolumes([], files);
  const duplicate = toDuplicate(await phone.findFile('why?.jpg'), await phone.findFile('kept.jpg'));

  await runPlan(operations.planDuplicateDelete([duplicate]));

  expect(phone.listFiles()).toEqual(Object.keys(files));
});

test('Undo gives a moved photo its name back', async () => {
  const { operations, share, planMove, runPlan } = await launchWithVolumes(PHOTO);
  const { id } = await runPlan(planMove('why?.jpg'));

  await operations.undoOperation(id);

  expect(share.listFiles()).toEqual(PHOTO);
});

test('a volume that refuses the name leaves the photo in its source', async () => {
  const { device, share, phone, planMove, runPlan } = await launchWithVolumes(PHOTO);
  device.injectFault({
    matches: matchMethod('renameEntry'),
    effect: 'fail',
    repeatCount: Infinity,
  });

  await runPlan(planMove('why?.jpg'));

  expect([share.listFiles(), phone.listFiles()]).toEqual([PHOTO, []]);
});
