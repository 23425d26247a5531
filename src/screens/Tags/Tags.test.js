import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildImages } from '@dev/testing/buildImage';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';

/** Launches the app with a.jpg and b.jpg, of which a.jpg has `tags`. */
async function renderWithTags(tags) {
  const { device, services, addSource } = await launchServices();
  const { source } = await addSource({ files: await buildImages(['a.jpg', 'b.jpg']) });
  const { rowId } = await services.files.findFile(source.id, 'a.jpg');
  for (const tag of tags) {
    await services.tags.addTag([rowId], tag);
  }
  await renderApp(device);

  const getStoredTags = async () =>
    (await device.ports.database.query('SELECT path, tag FROM file_tags ORDER BY path, tag')).map(
      ({ path, tag }) => `${path} ${tag}`,
    );
  return { device, getStoredTags };
}

async function openEditorForBothFiles() {
  await pressControl('button', /^Photos, /);
  fireEvent(await screen.findByRole('button', { name: 'a.jpg' }), 'longPress');
  await pressControl('checkbox', 'b.jpg');
  await pressControl('button', 'Tag');
}

async function openTagMenu(tag) {
  await pressControl('tab', 'Favorites');
  await pressControl('button', 'Tags');
  await pressControl('button', `Options for ${tag}`);
}

test('shows a tag that only some selected files have as mixed', async () => {
  await renderWithTags(['coast']);

  await openEditorForBothFiles();

  expect(await screen.findByRole('checkbox', { name: 'coast' })).toBePartiallyChecked();
});

test('gives a mixed tag to every selected file', async () => {
  const { getStoredTags } = await renderWithTags(['coast']);
  await openEditorForBothFiles();

  await pressControl('checkbox', 'coast');
  await pressControl('button', 'Done');

  await waitFor(async () => expect(await getStoredTags()).toEqual(['a.jpg coast', 'b.jpg coast']));
});

test('saves a tag that was typed but not yet added', async () => {
  const { getStoredTags } = await renderWithTags([]);
  await openEditorForBothFiles();

  fireEvent.changeText(await screen.findByLabelText('Find or add a tag'), 'summer');
  await pressControl('button', 'Done');

  await waitFor(async () =>
    expect(await getStoredTags()).toEqual(['a.jpg summer', 'b.jpg summer']),
  );
});

test.each(['Done', 'Close'])('%s asks which tag a part of a name means', async (buttonName) => {
  const { getStoredTags } = await renderWithTags(['Urlaub']);
  await openEditorForBothFiles();
  await screen.findByRole('checkbox', { name: 'Urlaub' });
  fireEvent.changeText(screen.getByLabelText('Find or add a tag'), 'Url');

  await pressControl('button', buttonName);
  await pressControl('button', 'Urlaub');

  await waitFor(async () =>
    expect(await getStoredTags()).toEqual(['a.jpg Urlaub', 'b.jpg Urlaub']),
  );
});

test('keeps the changes in the editor when saving fails', async () => {
  const { device, getStoredTags } = await renderWithTags(['coast']);
  await openEditorForBothFiles();
  await pressControl('checkbox', 'coast');
  const failure = device.injectFault({
    matches: matchMethod('executeBatch'),
    effect: 'fail',
    code: 'NO_SPACE',
  });
  await pressControl('button', 'Done');
  await failure;
  await screen.findByText(/space/);

  await pressControl('button', 'Done');

  await waitFor(async () => expect(await getStoredTags()).toEqual(['a.jpg coast', 'b.jpg coast']));
});

test('shows the new name of a renamed tag', async () => {
  await renderWithTags(['sea']);
  await openTagMenu('sea');

  await pressControl('button', 'Rename');
  fireEvent.changeText(await screen.findByLabelText('Tag name'), 'coast');
  await pressControl('button', 'Rename');

  expect(await screen.findByRole('button', { name: 'coast, 1 photo' })).toBeOnTheScreen();
});

test('deletes a tag after a confirmation', async () => {
  await renderWithTags(['sea']);
  await openTagMenu('sea');

  await pressControl('button', 'Delete tag');
  await screen.findByText('Delete this tag?');
  await pressControl('button', 'Delete tag');

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('lowers the count of a tag when one of its files is deleted', async () => {
  const { device, services, addSource } = await launchServices();
  const { source } = await addSource({
    files: await buildImages(['a.jpg', 'b.jpg']),
    hasTrash: true,
  });
  const files = await Promise.all(
    ['a.jpg', 'b.jpg'].map((path) => services.files.findFile(source.id, path)),
  );
  await services.tags.addTag(
    files.map((file) => file.rowId),
    'sea',
  );
  await renderApp(device);
  await pressControl('tab', 'Favorites');
  await pressControl('button', 'Tags');
  await pressControl('button', 'sea, 2 photos');
  fireEvent(await screen.findByRole('button', { name: 'a.jpg' }), 'longPress');

  await pressControl('button', 'Delete');
  await pressControl('button', 'Move to trash');

  const options = { includeHiddenElements: true };
  expect(await screen.findByLabelText('sea, 1 photo', options)).toBeOnTheScreen();
});
