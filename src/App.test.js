import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { launchServices } from '@dev/testing/launchServices';
import { renderApp } from '@dev/testing/renderApp';
import { App } from './App';

function failDatabaseOnce(device) {
  device.injectFault({
    matches: (call) => call.methodName === 'open',
    effect: 'fail',
    code: 'DATABASE_ERROR',
  });
}

test('switches screens through the bottom bar', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'Favorites' }));

  expect(await screen.findByRole('heading', { name: 'Favorites' })).toBeVisible();
});

test('starts in the stored language', async () => {
  const { device, services } = await launchServices();
  await services.settings.updateSettings({ language: 'de' });

  await renderApp(device);

  expect(screen.getByRole('tab', { name: 'Quellen' })).toBeVisible();
});

test('starts on the second attempt after the database failed to open', async () => {
  const device = createTestDevice();
  failDatabaseOnce(device);
  await renderApp(device);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Sources' })).toBeVisible();
});

test('does not start the services again when Android recreates the activity', async () => {
  const { device, adapters } = await renderApp();
  const calls = device.recordCalls();

  screen.unmount();
  render(<App adapters={adapters} />);
  await screen.findByRole('tab', { name: 'Sources' });

  expect(calls.filter((call) => call.methodName === 'open')).toEqual([]);
});
