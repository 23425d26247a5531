import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { renderApp } from '@dev/testing/renderApp';
import { writeFiles } from '@dev/testing/temporaryDirectory';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openLibrary(paths, volumeOptions) {
  const { device, addLibrary } = await launchWithLibraries();
  const library = await addLibrary(paths, volumeOptions);
  await renderApp(device);
  await pressButton(/^Photos, /);
  return { device, library };
}

async function openRecentOperations(device) {
  await renderApp(device);
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton('Recent file changes');
}

async function selectFiles(firstName, ...otherNames) {
  fireEvent(await screen.findByRole('button', { name: firstName }), 'longPress');
  for (const name of otherNames) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  }
}

async function typeName(name) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

async function startRename(...names) {
  await selectFiles(...names);
  await pressButton('More');
  await pressButton('Rename');
}

async function chooseDirectory(sheetTitle, name) {
  fireEvent.press(await within(await screen.findByLabelText(sheetTitle)).findByText(name));
}

async function confirmTransfer(buttonName) {
  await pressButton('Choose this folder');
  const sheet = within(await screen.findByLabelText(/^(Move|Copy) \d+ files?$/));
  fireEvent.press(sheet.getByRole('button', { name: buttonName }));
}

test('offers Keep both for a name that is taken', async () => {
  const { library } = await openLibrary(['a.jpg', 'b.jpg']);
  await startRename('a.jpg');
  await typeName('b');
  await pressButton('Rename');

  await pressButton('Keep both');

  expect(await screen.findByText('Renamed 1 file.')).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['b (2).jpg', 'b.jpg']);
});

test('previews a batch rename', async () => {
  await openLibrary(['a.jpg', 'b.jpg']);
  await startRename('a.jpg', 'b.jpg');

  await typeName('Trip');
  fireEvent.changeText(screen.getByLabelText('First number'), '99');

  expect(await screen.findByText('Trip 099.jpg')).toBeOnTheScreen();
  expect(screen.getByText('Trip 100.jpg')).toBeOnTheScreen();
});

test('copies into a directory created in the chooser', async () => {
  const { library } = await openLibrary(['a.jpg']);
  await selectFiles('a.jpg');
  await pressButton('Copy');
  await pressButton('New folder');
  await typeName('Best');
  await pressButton('Create');
  await screen.findByLabelText('Photos / Best');

  await confirmTransfer('Copy');

  expect(await screen.findByText('Copied 1 file to “Best”.')).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['Best/a.jpg', 'a.jpg']);
});

describe('the sheet of a move', () => {
  /** The `fault` hits the listing that finds the sidecars of the selection. */
  async function openSheet(fault) {
    const { device } = await openLibrary(['Trip/a.jpg', 'Trip/a.xmp']);
    await selectFiles('a.jpg');
    const isTripListing = ({ methodName, parameters }) =>
      methodName === 'listDirectory' && device.resolveHostPath(parameters[0]).endsWith('Trip');
    device.injectFault({ matches: isTripListing, ...fault });
    await pressButton('Move');
    await pressButton('Choose this folder');
  }

  test('opens while the files are counted, and cannot be confirmed until then', async () => {
    await openSheet({ effect: 'hang' });

    await screen.findByRole('progressbar', { name: 'Checking files' });

    expect(screen.getByRole('button', { name: 'Move', disabled: true })).toBeOnTheScreen();
  });

  test('counts the files again after a failure', async () => {
    await openSheet({ effect: 'fail' });

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Move 2 files' })).toBeOnTheScreen();
  });
});

test('names the files of a batch rename by a token', async () => {
  const { library } = await openLibrary(['a.jpg', 'b.jpg']);
  await startRename('a.jpg', 'b.jpg');
  await typeName('Trip ');
  await pressButton('Add Name');

  await pressButton('Rename');

  await screen.findByText('Renamed 2 files.');
  expect(library.listFiles()).toEqual(['Trip a.jpg', 'Trip b.jpg']);
});

test('previews a filing at the last destination', async () => {
  const { device, operations, addLibrary, runPlan } = await launchWithLibraries();
  const library = await addLibrary(['IMG_20190714_182241.jpg', 'b.jpg', 'Trip/c.jpg']);
  const rowIds = await library.getRowIds('b.jpg');
  await runPlan(operations.planTransfer('copy', rowIds, library.locate('Trip')));
  await renderApp(device);
  await pressButton(/^Photos, /);
  await selectFiles('IMG_20190714_182241.jpg');
  await pressButton('Move');

  fireEvent.press(await screen.findByRole('radio', { name: 'By month' }));
  await pressButton('Add Date');

  expect(await screen.findByText('2019 / 07 / 2019-07-14.jpg')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Destination: Photos / Trip' })).toBeOnTheScreen();
});

test('moves only the files without a conflict on Skip', async () => {
  const { library } = await openLibrary(['a.jpg', 'b.jpg', 'Trip/c.jpg', 'Trip/b.JPG']);
  await selectFiles('a.jpg', 'b.jpg');
  await pressButton('Move');
  await chooseDirectory('Move to', 'Trip');
  await confirmTransfer('Move');

  await pressButton('Skip these');

  expect(await screen.findByText('Moved 1 file to “Trip”.')).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['Trip/a.jpg', 'Trip/b.JPG', 'Trip/c.jpg', 'b.jpg']);
});

test('copies a directory into the one of its name on Merge', async () => {
  const { library } = await openLibrary(['Trip/a.jpg', 'Backup/Trip/b.jpg']);
  fireEvent(await screen.findByRole('button', { name: /^Trip/ }), 'longPress');
  await pressButton('Copy');
  await chooseDirectory('Copy to', 'Backup');
  await pressButton('Copy here');

  await pressButton('Merge');

  await screen.findByText(/^Copied/);
  expect(library.listFiles()).toEqual(['Backup/Trip/a.jpg', 'Backup/Trip/b.jpg', 'Trip/a.jpg']);
});

test('names a file that failed and moves it on Retry', async () => {
  const { device, library } = await openLibrary(['a.jpg', 'Trip/b.jpg']);
  device.injectFault({ matches: matchMethod('moveEntry'), effect: 'fail' });
  await selectFiles('a.jpg');
  await pressButton('Move');
  await chooseDirectory('Move to', 'Trip');
  await confirmTransfer('Move');
  await screen.findByText('Photos / a.jpg');

  await pressButton('Retry');

  expect(await screen.findByText('Moved 1 file to “Trip”.')).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['Trip/a.jpg', 'Trip/b.jpg']);
});

async function failMoveToDrive() {
  const context = await launchWithLibraries();
  const phone = await context.addLibrary(['Trip/a.jpg', 'Trip/b.jpg']);
  const drive = await context.addLibrary(['c.jpg'], { name: 'Drive' });
  context.device.injectFault({ matches: matchMethod('copyFile'), skipCount: 1, effect: 'fail' });
  await context.runPlan(
    context.operations.planDirectoryTransfer('move', phone.locate('Trip'), drive.locate()),
  );
  await openRecentOperations(context.device);
  return { phone, drive };
}

test('lists each file of a recent change with its result', async () => {
  await failMoveToDrive();

  await pressButton('Details: Trip');

  expect(await screen.findByLabelText('a.jpg, Photos / Trip, Done')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^b.jpg, Photos \/ Trip, The file could not/)).toBeOnTheScreen();
});

test('names the photo that kept a sidecar from moving', async () => {
  const { device, operations, addLibrary, runPlan } = await launchWithLibraries();
  const phone = await addLibrary(['a.jpg', 'a.xmp']);
  const drive = await addLibrary(['c.jpg'], { name: 'Drive' });
  device.injectFault({ matches: matchMethod('copyFile'), effect: 'corrupt' });
  await runPlan(operations.planTransfer('move', await phone.getRowIds('a.jpg'), drive.locate()));
  await openRecentOperations(device);

  await pressButton(/^Details/);

  expect(await screen.findByLabelText(/^a.jpg, Photos, The copy did not match/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^a.xmp, Photos, Not done because .* “a.jpg”/)).toBeOnTheScreen();
});

test('rolls back an unfinished move from the recent changes', async () => {
  const { drive } = await failMoveToDrive();

  await pressButton('Roll back: Trip');

  await screen.findByText('The change was undone.');
  expect(drive.listFiles()).toEqual(['c.jpg']);
});

test('names the drive that a rollback needs', async () => {
  const { drive } = await failMoveToDrive();
  drive.volume.isConnected = false;

  await pressButton('Roll back: Trip');

  expect(await screen.findByText(/^Source not reachable: “Drive”/)).toBeOnTheScreen();
});

test('asks on Retry about a name that has been taken since', async () => {
  const { drive } = await failMoveToDrive();
  writeFiles(drive.volume.directory, { 'Trip/b.jpg': 'another file' });
  await pressButton('Details: Trip');
  await pressButton('Retry');

  await pressButton('Keep both');

  await screen.findByText('Moved “Trip” to “Drive”.');
  expect(drive.listFiles()).toEqual(['Trip/a.jpg', 'Trip/b (2).jpg', 'Trip/b.jpg', 'c.jpg']);
});

test('counts only the files that a copy made', async () => {
  const { device, operations, addLibrary, runPlan } = await launchWithLibraries();
  const phone = await addLibrary(['a.jpg', 'b.jpg', 'c.jpg']);
  const drive = await addLibrary({ 'a.jpg': phone.contents['a.jpg'] }, { name: 'Drive' });
  const rowIds = await phone.getRowIds('a.jpg', 'b.jpg', 'c.jpg');
  await runPlan(operations.planTransfer('copy', rowIds, drive.locate()));

  await openRecentOperations(device);

  expect(await screen.findByRole('button', { name: 'Undo: 2 files' })).toBeOnTheScreen();
  expect(screen.getByText('1 file was already there.')).toBeOnTheScreen();
});

test('copies the top directory of a source', async () => {
  const { device, addLibrary } = await launchWithLibraries();
  await addLibrary(['a.jpg']);
  const drive = await addLibrary(['b.jpg'], { name: 'Drive' });
  await renderApp(device);
  await pressButton(/^Photos, /);
  await pressButton(/Photos/);
  await pressButton('Copy');
  await chooseDirectory('Copy to', 'Drive');

  await pressButton('Copy here');

  await screen.findByText('Copied “Photos” to “Drive”.');
  expect(drive.listFiles()).toEqual(['Photos/a.jpg', 'b.jpg']);
});

test('reports an operation that was finished at launch', async () => {
  const { device, addLibrary, planRename, runPlan } = await launchWithLibraries();
  const library = await addLibrary(['a.jpg']);
  const kill = device.injectFault({ matches: matchMethod('renameEntry'), effect: 'killAfter' });
  runPlan(planRename(await library.getRowIds('a.jpg'), 'b'));
  await kill;

  await renderApp(device);

  expect(await screen.findByText('Renamed 1 file.')).toBeOnTheScreen();
});

test('shows an operation that is resumed at launch and stops it on Cancel', async () => {
  const { device, addLibrary, planRename, runPlan } = await launchWithLibraries();
  const library = await addLibrary(['a.jpg', 'b.jpg']);
  const matches = matchMethod('renameEntry');
  const kill = device.injectFault({ matches, effect: 'killBefore' });
  runPlan(planRename(await library.getRowIds('a.jpg', 'b.jpg'), 'Trip'));
  await kill;
  let releaseRename;
  const result = new Promise((resolve) => (releaseRename = resolve));
  device.injectFault({ matches, effect: 'delay', result });
  await renderApp(device);
  await screen.findByRole('heading', { name: 'Finishing your last change' });

  await pressButton('Cancel');
  releaseRename();

  expect(await screen.findByText(/1 of 2 done/)).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['Trip 01.jpg', 'b.jpg']);
});

test('undoes a rename later from the recent changes', async () => {
  const { device, addLibrary, planRename, runPlan } = await launchWithLibraries();
  const library = await addLibrary(['a.jpg']);
  await runPlan(planRename(await library.getRowIds('a.jpg'), 'b'));
  await openRecentOperations(device);

  await pressButton('Undo: a.jpg → b.jpg');

  await screen.findByText('The change was undone.');
  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['a.jpg']);
});
