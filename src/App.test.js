import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildImages } from '@dev/testing/buildImage';
import { addCleanup } from '@dev/testing/cleanup';
import { damageTable, rewriteDatabase } from '@dev/testing/databaseFiles';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { App } from './App';

function failDatabaseOnce(device) {
  device.injectFault({
    matches: (call) => call.methodName === 'open',
    effect: 'fail',
    code: 'DATABASE_ERROR',
  });
}

/** Renders the app, whose databases open once the returned function is called. */
function renderSlowLaunch(device = createTestDevice()) {
  let finishLaunch;
  device.injectFault({
    matches: (call) => call.methodName === 'open',
    effect: 'delay',
    result: new Promise((resolve) => (finishLaunch = resolve)),
  });
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  addCleanup(render(<App adapters={device.createAdapters()} />).unmount);
  return finishLaunch;
}

describe('a slow launch', () => {
  test('shows no text at first', async () => {
    const finishLaunch = renderSlowLaunch();

    expect(screen.queryByText(/./)).toBeNull();

    finishLaunch();
    await screen.findByRole('tab', { name: 'Sources' });
  });

  test('says what is happening, in the stored language, until Sources shows', async () => {
    const { device, services } = await launchServices();
    await services.settings.updateSettings({ language: 'de' });
    const finishLaunch = renderSlowLaunch(device);
    await screen.findByRole('heading', { name: 'Der Fotoindex wird vorbereitet' });

    finishLaunch();

    await screen.findByRole('tab', { name: 'Quellen' });
    expect(screen.queryByText('Der Fotoindex wird vorbereitet')).toBeNull();
  });
});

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

async function indexSource() {
  const { device, addSource } = await launchServices();
  await addSource({ name: 'Travel', files: await buildImages(['a.jpg']) });
  return device;
}

test('says that it rebuilds a damaged index', async () => {
  const device = await indexSource();
  await rewriteDatabase(device, 'main', () => Buffer.alloc(9000, 'garbage'));

  await renderApp(device);

  expect(await screen.findByText('The index is being rebuilt')).toBeVisible();
});

test('goes on with the sources after the user recovers damaged data', async () => {
  const device = await indexSource();
  await damageTable(device, 'user', 'search_queries');
  await renderApp(device);

  await pressControl('button', 'Recover and go on');

  expect(await screen.findByRole('button', { name: /^Travel, 1 file/ })).toBeVisible();
});
