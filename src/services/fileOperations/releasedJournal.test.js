import fs from 'node:fs';
import path from 'node:path';
import { launchWithLibraries, waitUntilSettled } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { createReleasedDevice } from '@dev/testing/releasedData/createReleasedDevice';
import { listFiles } from '@dev/testing/temporaryDirectory';

async function launchReleasedData() {
  const { device, ...volumes } = createReleasedDevice();
  const { services } = await launchServices(device);
  await waitUntilSettled(services);
  return { ...volumes, operations: services.fileOperations };
}

test('finishes a move that the released app was killed in', async () => {
  const { operations, driveVolume } = await launchReleasedData();

  const expectedNames = ['first.jpg', 'other.jpg', 'scan.jpg', 'second.jpg'];
  expect(operations.takeRecoveredOperations()).toMatchObject([{ state: 'done' }]);
  expect(listFiles(driveVolume.directory)).toEqual(expectedNames);
});

test('undoes a move that the released app made', async () => {
  const { operations, phoneVolume } = await launchReleasedData();
  const [, finishedMove] = await operations.getRecentOperations();

  await operations.undoOperation(finishedMove.id);

  expect(listFiles(path.join(phoneVolume.directory, 'Outbox'))).toEqual(['scan.jpg']);
});

test('finishes a rename whose photo has the hidden staged name of the released app', async () => {
  const { device, operations, addLibrary, planRename, runPlan } = await launchWithLibraries();
  const library = await addLibrary(['a.jpg']);
  const plan = await planRename(await library.getRowIds('a.jpg'), 'A');
  const kill = device.injectFault({ matches: matchMethod('renameEntry'), effect: 'killBefore' });
  runPlan(plan);
  await kill;
  const hiddenName = `.proofsheet-${operations.getActivity().operation.id.slice(0, 8)}-0-original.jpg`;
  fs.renameSync(library.getHostPath('a.jpg'), library.getHostPath(hiddenName));

  await waitUntilSettled((await launchServices(device)).services);

  expect(library.listFiles()).toEqual(['A.jpg']);
});
