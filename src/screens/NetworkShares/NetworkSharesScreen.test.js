import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const SERVERS = [{ name: 'DiskStation', host: 'diskstation.local' }];

const pressButton = (name) => pressControl('button', name);

async function openScreen(state) {
  const device = createTestDevice();
  Object.assign(device.state, state);
  await renderApp(device);
  await pressButton('Find network shares');
  return device;
}

test('finds a server in a second search', async () => {
  const device = await openScreen();
  await screen.findByText('No shares found');
  device.state.servers = SERVERS;

  await pressButton('Search again');

  expect(await screen.findByText('diskstation.local')).toBeOnTheScreen();
});

test('leads to the system settings when local network access is denied', async () => {
  const device = await openScreen({ isLocalNetworkAllowed: false });

  await pressButton('Open settings');

  await waitFor(() => expect(device.state.settingsOpenCount).toBe(1));
});

test('explains how this platform connects to a server', async () => {
  await openScreen({ servers: SERVERS });

  await pressButton(/^DiskStation/);

  const expectedText = Platform.select({ ios: /Connect to Server/, android: /cannot open shares/ });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('goes on to the picker and returns to the new source', async () => {
  const device = await openScreen({ servers: SERVERS });
  device.queuePick(device.createVolume({ name: 'Archive', kind: 'network' }));

  await pressButton(/^DiskStation/);
  await pressButton('Choose folder');

  expect(await screen.findByRole('button', { name: /^Archive, .*Ready$/ })).toBeOnTheScreen();
});
