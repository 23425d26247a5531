import { createNativeError } from './doubles/nativeError';
import {
  createAndroidDevice,
  createIosDevice,
  IMPLEMENTATIONS,
  PHONE_IMPLEMENTATIONS,
} from './implementations';

const SERVER = { name: 'Archive', host: 'archive.local' };

describe.each(IMPLEMENTATIONS)('shareDiscovery on %s', (_, createDevice) => {
  test('finds servers', async () => {
    const { ports, state } = createDevice();
    state.servers = [SERVER];

    expect(await ports.shareDiscovery.findServers(0)).toEqual([SERVER]);
  });

  test('reports denied local network access', async () => {
    const { ports, state } = createDevice();
    state.isLocalNetworkAllowed = false;

    await expect(ports.shareDiscovery.findServers(0)).rejects.toMatchObject({
      code: 'PERMISSION_DENIED',
    });
  });

  test('openServer gives false when no dialog opens', async () => {
    expect(await createDevice().ports.shareDiscovery.openServer(SERVER.host)).toBe(false);
  });
});

describe.each(PHONE_IMPLEMENTATIONS)('the scan on %s', (_, createDevice) => {
  test('leaves out a server that could not be resolved', async () => {
    const { ports, state, libraries } = createDevice();
    state.servers = [{ name: 'Slow' }, SERVER];
    libraries.Zeroconf.errors.push({ code: 'TIMEOUT', serviceName: 'Slow' });

    expect(await ports.shareDiscovery.findServers(0)).toEqual([SERVER]);
  });

  test('reports a denial that arrives during the scan', async () => {
    const { ports, libraries } = createDevice();
    libraries.Zeroconf.errors.push(createNativeError(-65570));

    await expect(ports.shareDiscovery.findServers(0)).rejects.toMatchObject({
      code: 'PERMISSION_DENIED',
    });
  });

  test('stops and removes its listeners', async () => {
    const { ports, libraries } = createDevice();

    await ports.shareDiscovery.findServers(0);

    expect(libraries.Zeroconf.instances).toMatchObject([
      { isScanning: false, hasDeviceListeners: false },
    ]);
  });
});

test('the Android adapter prefers the IPv4 address', async () => {
  const { ports, state } = createAndroidDevice();
  state.servers = [{ ...SERVER, ipv4: ['192.0.2.7'] }];

  expect(await ports.shareDiscovery.findServers(0)).toEqual([{ ...SERVER, host: '192.0.2.7' }]);
});

test('the iOS adapter hands a server to the system', async () => {
  const { ports, state } = createIosDevice();
  state.canOpenServer = true;

  expect(await ports.shareDiscovery.openServer(SERVER.host)).toBe(true);
  expect(state.openedHosts).toEqual([SERVER.host]);
});

describe('while the local network prompt of iOS outlasts the check', () => {
  async function findServersAfterAnswer(isLocalNetworkAllowed) {
    const { ports, state, libraries } = createIosDevice();
    state.servers = [SERVER];
    libraries.appState.setState('inactive');
    setImmediate(() => {
      state.isLocalNetworkAllowed = isLocalNetworkAllowed;
      libraries.appState.setState('active');
    });
    return ports.shareDiscovery.findServers(0);
  }

  test('finds servers once the user allows it', async () => {
    expect(await findServersAfterAnswer(true)).toEqual([SERVER]);
  });

  test('reports the denial once the user refuses', async () => {
    await expect(findServersAfterAnswer(false)).rejects.toMatchObject({
      code: 'PERMISSION_DENIED',
    });
  });
});
