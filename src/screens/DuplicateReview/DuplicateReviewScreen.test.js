import fs from 'node:fs';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildImage } from '@dev/testing/buildImage';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { launchDuplicates } from '@dev/testing/launchDuplicates';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { listFiles } from '@dev/testing/temporaryDirectory';

/** Stores one Exact group of a.jpg, which is kept, and its copies. */
async function launchWithGroup(copyPaths = ['copy/b.jpg'], otherFiles = {}) {
  const image = await buildImage();
  const files = Object.fromEntries(['a.jpg', ...copyPaths].map((filePath) => [filePath, image]));
  const app = await launchDuplicates({ ...files, ...otherFiles });
  await app.findGroups('exact');
  return app;
}

async function openReview({ device }) {
  await renderApp(device);
  await pressControl('tab', 'Duplicates');
  await pressControl('button', /^Review 1 group/);
}

const findButton = (name) => screen.findByRole('button', { name });

test('describes each member and says why one is not marked', async () => {
  await openReview(await launchWithGroup(['copy/b.jpg'], { 'copy/b.xmp': '<x:xmpmeta/>' }));

  expect(
    await findButton(
      /^b\.jpg, Keep too, Better: sidecar file, 96 × 64, \d+ KB · JPEG, May 1\d, 2024, Photos \/ copy$/,
    ),
  ).toBeOnTheScreen();
});

test('keeps another file', async () => {
  await openReview(await launchWithGroup());

  await pressControl('button', /^b\.jpg, Marked/);
  await pressControl('button', 'Keep this one');

  expect(await findButton(/^a\.jpg, Marked/)).toBeOnTheScreen();
});

test('offers no way to mark the kept file', async () => {
  await openReview(await launchWithGroup());

  await pressControl('button', /^a\.jpg, Keep/);

  await findButton('Show in folder');
  expect(screen.queryByRole('button', { name: 'Mark' })).toBeNull();
});

test('disables Delete marked when the only group is skipped', async () => {
  await openReview(await launchWithGroup());

  await pressControl('button', 'More for this group');
  await pressControl('button', 'Skip group');

  expect(
    await screen.findByRole('button', { name: 'Delete marked', disabled: true }),
  ).toBeOnTheScreen();
});

test('says how much space the deletion freed', async () => {
  await openReview(await launchWithGroup());

  await pressControl('button', 'Delete marked');
  await pressControl('button', 'Delete permanently');

  expect(await screen.findByText(/^Deleted 1 file and freed \d+ KB\.$/)).toBeOnTheScreen();
});

test('warns when photos will be left on one drive only', async () => {
  const app = await launchWithGroup([]);
  await app.addSource({
    name: 'Mirror',
    kind: 'external',
    files: { 'm/a.jpg': await buildImage() },
  });
  await app.findGroups('exact');
  await openReview(app);

  await pressControl('button', 'Delete marked');

  expect(await screen.findByText('1 photo will be left on one drive only.')).toBeOnTheScreen();
});

test('tells the user when the kept file is gone at the time of deletion', async () => {
  const app = await launchWithGroup();
  await openReview(app);
  await pressControl('button', 'Delete marked');
  await findButton('Delete permanently');
  fs.rmSync(path.join(app.volume.directory, 'a.jpg'));

  await pressControl('button', 'Delete permanently');

  expect(await screen.findByText(/The photo to keep has changed or is gone/)).toBeOnTheScreen();
  expect(listFiles(app.volume.directory)).toEqual(['copy/b.jpg']);
});

test('shows a group as out of date after a rescan found a change', async () => {
  const app = await launchWithGroup();
  fs.appendFileSync(path.join(app.volume.directory, 'copy/b.jpg'), 'edit');
  await app.services.indexing.scanSource(app.source.id);

  await openReview(app);

  expect(await screen.findByText('1 group is out of date')).toBeOnTheScreen();
});

test('searches again from a group that is out of date', async () => {
  const app = await launchWithGroup(['copy/b.jpg', 'copy/c.jpg']);
  fs.appendFileSync(path.join(app.volume.directory, 'copy/b.jpg'), 'edit');
  await app.services.indexing.scanSource(app.source.id);
  await openReview(app);

  await pressControl('button', 'Search again');

  expect(await findButton(/^c\.jpg, Marked/)).toBeOnTheScreen();
});

test.each(['Keep the better file', 'Keep all better files'])(
  'marks the copy without a sidecar after "%s"',
  async (buttonName) => {
    await openReview(await launchWithGroup(['copy/b.jpg'], { 'copy/b.xmp': '<x:xmpmeta/>' }));

    await pressControl('button', buttonName);

    expect(await findButton(/^a\.jpg, Marked/)).toBeOnTheScreen();
  },
);

test('shows a file on an unplugged drive as offline', async () => {
  const app = await launchWithGroup([]);
  const files = { 'm/b.jpg': await buildImage() };
  const { volume } = await app.addSource({ name: 'Mirror', kind: 'external', files });
  await app.findGroups('exact');
  await renderApp(app.device);
  await pressControl('tab', 'Duplicates');
  await findButton(/^Review 1 group, Exact · 1 marked/);
  volume.isConnected = false;

  await pressControl('button', /^Review 1 group/);

  expect(await findButton(/^b\.jpg, Offline/)).toBeOnTheScreen();
});

test('tells two sources with one directory name apart', async () => {
  const app = await launchWithGroup([]);
  const { source } = await app.addSource({ files: { 'a.jpg': await buildImage() } });
  await app.findGroups('exact');

  await openReview(app);

  expect(await screen.findByText(source.name)).toBeOnTheScreen();
  expect(source.name).not.toBe(app.source.name);
});

test('asks before it moves files to a folder that holds other photos', async () => {
  await openReview(
    await launchWithGroup(undefined, { 'Trip/c.jpg': await buildImage({ seed: 2 }) }),
  );

  await pressControl('button', 'Move marked');
  await pressControl('button', 'Photos, 3 files');
  await pressControl('button', 'Trip');
  await screen.findByLabelText('Photos / Trip');
  await screen.findByRole('button', { name: 'Move here', disabled: false });
  await pressControl('button', 'Move here');

  expect(await screen.findByText(/leave out Photos \/ Trip, with the 1 file/)).toBeOnTheScreen();
});

test('refuses to move files to a folder that holds files of the groups', async () => {
  await openReview(await launchWithGroup());

  await pressControl('button', 'Move marked');
  await pressControl('button', 'Photos, 2 files');
  await findButton('copy');
  await pressControl('button', 'Move here');

  expect(await screen.findByText(/^That folder already holds files/)).toBeOnTheScreen();
});

test('pages to another copy in Compare and keeps it', async () => {
  await openReview(await launchWithGroup(['x/b.jpg', 'x/c.jpg']));
  await pressControl('button', 'Compare');

  await pressControl('button', 'Next copy');
  await screen.findByText('Photos / x / c.jpg');
  await pressControl('button', 'Keep this one');
  await screen.findByText('Copy 1 of 2');
  await pressControl('button', 'Back');

  expect(await findButton(/^c\.jpg, Keep/)).toBeOnTheScreen();
});

test('unmarks a file in Compare', async () => {
  await openReview(await launchWithGroup());
  await pressControl('button', 'Compare');

  await pressControl('button', 'Unmark');

  expect(await screen.findByText('You unmarked it')).toBeOnTheScreen();
});

test('leads from an empty tab to the remaining groups', async () => {
  await openReview(await launchWithGroup());

  await pressControl('radio', 'To decide 0');
  await pressControl('button', 'Show marked');

  expect(await findButton(/^b\.jpg, Marked/)).toBeOnTheScreen();
});

test('lists a group under To decide after its file is unmarked', async () => {
  await openReview(await launchWithGroup());
  await pressControl('button', /^b\.jpg, Marked/);
  await pressControl('button', 'Unmark');

  await pressControl('radio', 'To decide 1');

  expect(await findButton(/^b\.jpg, Keep too/)).toBeOnTheScreen();
});

describe('a RAW and JPEG pair with a copy', () => {
  async function openPairReview() {
    const raw = await buildRaw('nef');
    const { device } = await launchWithGroup(['copy/a.jpg'], { 'a.nef': raw, 'copy/a.nef': raw });
    await renderApp(device);
    await pressControl('tab', 'Duplicates');
    await pressControl('button', /^Review 2 groups/);
    await pressControl('radio', /^Marked \d/);
    await findButton(/, Marked, .*JPG \+ NEF$/);
  }

  test('has one row for each directory', async () => {
    await openPairReview();

    expect(screen.getAllByRole('button', { name: /, (Keep|Marked), / })).toHaveLength(2);
  });

  test('shows each file once one of its groups is skipped', async () => {
    await openPairReview();

    fireEvent.press(screen.getAllByRole('button', { name: 'More for this group' })[0]);
    await pressControl('button', 'Skip group');

    await findButton('Include again');
    expect(screen.getAllByRole('button', { name: /, Keep( too)?, / })).toHaveLength(4);
  });
});
