import fs from 'node:fs';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildImage } from '@dev/testing/buildImage';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { listTrashedFiles } from '@dev/testing/launchTrash';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function startDelete(firstName, ...otherNames) {
  fireEvent(await screen.findByRole('button', { name: firstName }), 'longPress');
  for (const name of otherNames) {
    await pressControl('checkbox', name);
  }
  await pressControl('button', 'Delete');
  await screen.findByRole('heading', { name: /^Delete \d+ files?\?$/ });
}

async function openLibrary(files, volumeOptions) {
  const { device, addLibrary } = await launchWithLibraries();
  const library = await addLibrary(files, volumeOptions);
  await renderApp(device);
  await pressControl('button', /^Photos, /);
  return { ...library, device };
}

test('restores trashed files through Undo', async () => {
  const library = await openLibrary(['a.jpg', 'a.xmp', 'b.jpg']);
  await startDelete('a.jpg');
  await pressControl('button', 'Move to trash');
  await screen.findByText('Moved 2 files to the trash.');

  await pressControl('button', 'Undo');

  expect(await screen.findByText('Restored 2 files.')).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['a.jpg', 'a.xmp', 'b.jpg']);
});

test('deletes a pair whole, and reports the freed space', async () => {
  const library = await openLibrary(['a.jpg', 'a.nef', 'b.jpg']);
  await startDelete('a.jpg');

  await pressControl('button', 'Delete permanently');

  expect(await screen.findByText(/^Deleted 2 files and freed \d+ K?B\.$/)).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['b.jpg']);
});

test('deletes only the RAW of a pair when that is chosen', async () => {
  const library = await openLibrary(['a.jpg', 'a.nef', 'a.xmp', 'b.nef']);
  await startDelete('a.jpg', 'b.nef');

  await pressControl('radio', 'Only the RAW');
  await screen.findByRole('heading', { name: 'Delete 1 file?' });
  await pressControl('button', 'Delete permanently');

  expect(await screen.findByText(/^Deleted 1 file and freed/)).toBeOnTheScreen();
  expect(library.listFiles()).toEqual(['a.jpg', 'a.xmp', 'b.nef']);
});

describe('a part of the pairs', () => {
  const isPlanningQuery = ({ methodName, parameters }) =>
    methodName === 'query' && parameters[0].includes('AS isUnread');

  test('is not planned before it is chosen', async () => {
    const { device } = await openLibrary(['a.jpg', 'a.nef']);
    const calls = device.recordCalls();

    await startDelete('a.jpg');

    expect(calls.filter(isPlanningQuery)).toHaveLength(1);
  });

  test('lets nothing be deleted until it is planned', async () => {
    const { device } = await openLibrary(['a.jpg', 'a.nef']);
    await startDelete('a.jpg');
    device.injectFault({ matches: isPlanningQuery, effect: 'hang' });

    await pressControl('radio', 'Only the RAW');

    expect(
      screen.queryByRole('button', { name: /^(Move to trash|Delete permanently)$/ }),
    ).toBeNull();
  });

  test('is not shown as chosen when its plan fails', async () => {
    const { device } = await openLibrary(['a.jpg', 'a.nef']);
    await startDelete('a.jpg');
    device.injectFault({ matches: isPlanningQuery, effect: 'fail' });

    await pressControl('radio', 'Only the RAW');

    await screen.findByRole('button', { name: 'Move to trash' });
    expect(screen.getByRole('radio', { name: 'Only the RAW' })).not.toBeChecked();
    expect(screen.getByRole('heading', { name: 'Delete 2 files?' })).toBeOnTheScreen();
  });
});

test('deletes a paired file that the index lacks when that is ticked', async () => {
  const library = await openLibrary(['a.jpg', 'b.jpg']);
  await screen.findByRole('button', { name: 'a.jpg' });
  fs.writeFileSync(library.getHostPath('a.nef'), 'raw');
  await startDelete('a.jpg');

  await pressControl('checkbox', /^Also 1 paired file/);
  await screen.findByRole('heading', { name: 'Delete 2 files?' });
  await pressControl('button', 'Delete permanently');

  await screen.findByText(/^Deleted 2 files and freed/);
  expect(library.listFiles()).toEqual(['b.jpg']);
});

test('lists the directory once to delete a pair', async () => {
  const { device, addLibrary } = await launchWithLibraries();
  await addLibrary(['a.jpg', 'a.nef', 'b.jpg']);
  await renderApp(device);
  await pressControl('button', /^Photos, /);
  await screen.findByRole('button', { name: 'a.jpg' });
  const calls = device.recordCalls();
  await startDelete('a.jpg');

  await pressControl('button', 'Move to trash');
  await screen.findByText('Moved 2 files to the trash.');

  const listedPaths = calls
    .filter((call) => call.methodName === 'listDirectory')
    .map((call) => device.resolveHostPath(call.parameters[0]));
  expect(listedPaths.filter((hostPath) => hostPath.endsWith('Photos'))).toHaveLength(1);
});

test('offers no permanent delete where the system has a trash', async () => {
  await openLibrary(['a.jpg'], { hasTrash: true });

  await startDelete('a.jpg');

  expect(screen.getByText(/goes to the system trash/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete permanently' })).toBeNull();
});

test('shows the files that have no copy', async () => {
  const image = await buildImage({ seed: 1 });
  await openLibrary({ 'a.jpg': image, 'copy.jpg': image, 'b.jpg': await buildImage({ seed: 2 }) });
  await startDelete('a.jpg', 'b.jpg');

  await pressControl('button', '1 has no copy in any source. Show it');

  const sheet = within(await screen.findByLabelText('1 file without a copy'));
  expect(sheet.getAllByText(/\.jpg$/)).toEqual([sheet.getByText('b.jpg')]);
});

test.each([
  ['Move to trash', 'Moved 1 file to the trash.', 2],
  ['Delete permanently', /^Deleted 1 file and freed/, 1],
])('offers %s when the system trash refuses', async (buttonName, result, remainingCount) => {
  const library = await openLibrary(['a.jpg', 'b.jpg'], { trashSupport: 'unknown' });
  await startDelete('a.jpg');
  await pressControl('button', 'Move to trash');
  await screen.findByRole('heading', { name: 'No system trash here' });

  await pressControl('button', buttonName);

  expect(await screen.findByText(result)).toBeOnTheScreen();
  expect(library.listFiles()).toHaveLength(remainingCount);
});

describe('a selection in sources with and without a system trash', () => {
  async function startMixedDelete() {
    const { device, addLibrary } = await launchWithLibraries();
    await addLibrary(['a.jpg'], { name: 'Phone', hasTrash: true });
    const drive = await addLibrary(['b.jpg'], { name: 'Drive' });
    await renderApp(device);
    await pressControl('button', /^All sources, /);
    await startDelete('a.jpg', 'b.jpg');
    return drive;
  }

  test('goes to both trashes', async () => {
    const drive = await startMixedDelete();

    await pressControl('button', 'Move to trash');

    const result = 'Moved 1 file to the trash. Moved 1 file to the system trash.';
    expect(await screen.findByText(result)).toBeOnTheScreen();
    expect(listTrashedFiles(drive)).toEqual(['b.jpg']);
  });

  test('is deleted permanently only where there is none', async () => {
    await startMixedDelete();

    await pressControl('button', 'Delete 1 permanently');

    const result = /^Moved 1 file to the system trash\. Deleted 1 file and freed/;
    expect(await screen.findByText(result)).toBeOnTheScreen();
  });
});
