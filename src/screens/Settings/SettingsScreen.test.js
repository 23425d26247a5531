import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function openSettings() {
  const { device, addSource } = await launchServices();
  await addSource({ files: await buildImages(['a.jpg', 'b.jpg']) });
  await renderApp(device);
  await pressControl('tab', 'Settings');
  await screen.findByText(/on this phone$/);

  const getStoredSettings = async () =>
    JSON.parse(await device.ports.keyValueStorage.getItem('settings'));
  return { device, getStoredSettings };
}

test('changes the language at once, with its plural forms', async () => {
  await openSettings();

  await pressControl('button', 'Language, System default');
  await pressControl('radio', 'Русский');

  expect(await screen.findByText('2 файла')).toBeVisible();
});

test('stores the default duplicate level', async () => {
  const { getStoredSettings } = await openSettings();

  await pressControl('button', 'Duplicate level, Exact');
  await pressControl('radio', 'Near, Also resized or saved again');

  await waitFor(async () =>
    expect(await getStoredSettings()).toMatchObject({ duplicateDefault: 'near' }),
  );
});

test('stores the slideshow interval', async () => {
  const { getStoredSettings } = await openSettings();

  fireEvent(screen.getByLabelText('Slideshow'), 'valueChange', 12);

  await waitFor(async () => expect(await getStoredSettings()).toMatchObject({ slideshowSec: 12 }));
});

test('shows the stored interval again when a new one cannot be saved', async () => {
  const { device } = await openSettings();
  device.injectFault({ matches: ({ methodName }) => methodName === 'setItem', effect: 'fail' });

  fireEvent(screen.getByLabelText('Slideshow'), 'valueChange', 12);
  await screen.findByText('The file could not be read or written.');

  expect(screen.getByText('5 s')).toBeVisible();
});

test('re-indexes after a confirmation', async () => {
  await openSettings();

  await pressControl('button', 'Re-index');
  await screen.findByText('Re-index?');
  await pressControl('button', 'Re-index');

  expect(await screen.findByText('Re-indexing has started')).toBeOnTheScreen();
});

test('clears the index after a confirmation', async () => {
  const { device } = await openSettings();

  await pressControl('button', 'Clear index');
  await screen.findByText('Clear the index?');
  await pressControl('button', 'Clear index');
  await screen.findByText('The index was cleared');

  expect(await device.ports.database.query('SELECT row_id FROM files')).toEqual([]);
});

test('shows the licence of a bundled font', async () => {
  await openSettings();

  await pressControl('button', 'Licenses and credits');
  await pressControl('button', /^Inter, /);

  expect(await screen.findByText(/SIL Open Font License/)).toBeVisible();
});

test('lists an error that was shown in the error log', async () => {
  const { device } = await openSettings();
  device.injectFault({ matches: ({ methodName }) => methodName === 'setItem', effect: 'fail' });
  fireEvent(screen.getByLabelText('Slideshow'), 'valueChange', 12);
  await screen.findByText('The file could not be read or written.');

  await pressControl('button', 'Error log');

  expect(await screen.findByText('IO_ERROR')).toBeOnTheScreen();
});

test('shows the privacy policy', async () => {
  await openSettings();

  await pressControl('button', 'Privacy policy');

  expect(await screen.findByText('What leaves this phone')).toBeOnTheScreen();
});
