import { screen } from '@testing-library/react-native';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { launchDuplicates } from '@dev/testing/launchDuplicates';
import { pressControl, renderApp } from '@dev/testing/renderApp';

async function openDuplicates(device) {
  await renderApp(device);
  await pressControl('tab', 'Duplicates');
}

async function launchWithCopy() {
  const image = await buildImage();
  return launchDuplicates({ 'a.jpg': image, 'copy/a.jpg': image });
}

const isSearchQuery = ({ parameters: [sql] }) => String(sql).includes('peer_count');

test('leads to Sources while there is none', async () => {
  await openDuplicates();

  await pressControl('button', 'Go to Sources');

  expect(await screen.findByText('Add a folder to begin')).toBeOnTheScreen();
});

test('starts with the default level and only the local sources', async () => {
  const { addSource, device, services } = await launchDuplicates(await buildImages(['a.jpg']));
  await addSource({ name: 'Drive', kind: 'external' });
  await services.settings.updateSettings({ duplicateDefault: 'near' });

  await openDuplicates(device);

  expect(await screen.findByRole('radio', { name: 'Near' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Photos/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Drive/ })).not.toBeChecked();
});

test('cannot search a source that is not connected', async () => {
  const { device, volume } = await launchWithCopy();
  volume.isConnected = false;

  await openDuplicates(device);

  expect(await screen.findByRole('checkbox', { name: 'Photos, Not connected, 2' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Select a source' })).toBeDisabled();
});

test('remembers a ticked source after a restart', async () => {
  const { addSource, device } = await launchDuplicates({});
  await addSource({ name: 'Drive', kind: 'external' });
  await openDuplicates(device);
  await pressControl('checkbox', /^Drive/);
  await screen.findByRole('checkbox', { name: /^Drive/, checked: true });
  await screen.unmount();

  await openDuplicates(device);

  expect(await screen.findByRole('checkbox', { name: /^Drive/ })).toBeChecked();
});

test('says how many files were compared when there is no duplicate', async () => {
  await openDuplicates((await launchDuplicates(await buildImages(['a.jpg', 'b.jpg']))).device);

  await pressControl('button', 'Find duplicates');

  expect(await screen.findByText(/^2 files were compared\./)).toBeOnTheScreen();
});

test('names a broken file and does not promise to compare it later', async () => {
  await openDuplicates((await launchDuplicates({ 'broken.jpg': 'text' })).device);

  await pressControl('button', 'Find duplicates');

  expect(await screen.findByText(/^1 file could not be read.*: broken\.jpg$/)).toBeOnTheScreen();
  expect(screen.queryByText(/compared yet/)).toBeNull();
});

test('shows a failed search and finds the group on the next attempt', async () => {
  const { device } = await launchWithCopy();
  await openDuplicates(device);
  device.injectFault({ matches: isSearchQuery, effect: 'fail', code: 'DATABASE_ERROR' });

  await pressControl('button', 'Find duplicates');
  await screen.findByText(/^The index could not be read or updated/);
  await pressControl('button', 'Find duplicates');

  expect(await screen.findByRole('heading', { name: '1 group' })).toBeOnTheScreen();
});

test('returns to the setup when the search is cancelled', async () => {
  const { device } = await launchWithCopy();
  await openDuplicates(device);

  await pressControl('button', 'Find duplicates');
  await pressControl('button', 'Cancel');

  expect(await screen.findByRole('button', { name: 'Find duplicates' })).toBeEnabled();
  expect(screen.queryByRole('heading', { name: '1 group' })).toBeNull();
});

test('protects a source', async () => {
  await openDuplicates((await launchWithCopy()).device);

  await pressControl('button', /^Protected folders/);
  await pressControl('button', 'Protect a folder');
  await pressControl('button', 'Photos, 2 files');
  await screen.findByRole('button', { name: 'copy' });
  await pressControl('button', 'Protect');
  await screen.findByRole('button', { name: 'Stop protecting Photos' });
  await pressControl('button', 'Back');

  expect(
    await screen.findByRole('checkbox', { name: 'Photos, This device · Protected, 2' }),
  ).toBeOnTheScreen();
});
