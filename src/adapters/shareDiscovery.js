import { CodedError } from '@/core/errors';
import { withErrorCodes } from './codedErrors';

const SERVICE_TYPE = 'smb';
const IOS_POLICY_DENIED = -65570;

const getErrorCode = (error) =>
  error.code === IOS_POLICY_DENIED ? 'PERMISSION_DENIED' : 'IO_ERROR';

function scanServices(zeroconf, durationMs) {
  let timer;
  const scan = new Promise((resolve, reject) => {
    timer = setTimeout(() => resolve(Object.values(zeroconf.getServices())), durationMs);
    zeroconf.on('error', (error) => {
      // An error that names a service means that only this one could not be resolved.
      if (!error.serviceName) {
        reject(error);
      }
    });
    zeroconf.scan({ type: SERVICE_TYPE });
  });
  return scan.finally(() => {
    clearTimeout(timer);
    zeroconf.stop();
  });
}

function waitUntilActive(appState) {
  return new Promise((resolve) => {
    const subscription = appState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export function createShareDiscovery({ platform, Zeroconf, linking, appState }) {
  const isIos = platform.OS === 'ios';

  /**
   * On iOS, react-native-zeroconf 0.17 answers "denied" after 5 seconds even while the system's
   * prompt is still open. The app is inactive during the prompt, so the check is repeated after it.
   */
  async function isAccessDenied(zeroconf) {
    if ((await zeroconf.checkLocalNetworkAccess({ type: SERVICE_TYPE })) !== 'denied') {
      return false;
    }
    if (!isIos || appState.currentState === 'active') {
      return true;
    }
    await waitUntilActive(appState);
    return isAccessDenied(zeroconf);
  }

  /** The provider apps that mount a share on Android often cannot resolve a ".local" name. */
  function toServer({ name, host, ipv4 }) {
    const hostName = host.replace(/\.$/, '');
    return { name, host: isIos ? hostName : (ipv4[0] ?? hostName) };
  }

  async function findServers(durationMs) {
    const zeroconf = new Zeroconf();
    try {
      if (await isAccessDenied(zeroconf)) {
        throw new CodedError('PERMISSION_DENIED', 'Local network access is denied');
      }
      const services = await scanServices(zeroconf, durationMs);
      // A service has only a name until it is resolved.
      return services.filter((service) => service.host).map(toServer);
    } finally {
      zeroconf.removeDeviceListeners();
    }
  }

  /** Android has no SMB client. On iOS, openURL rejects when no app takes the scheme. */
  function openServer(host) {
    if (!isIos) {
      return false;
    }
    return linking.openURL(`smb://${host}`).then(
      () => true,
      () => false,
    );
  }

  return withErrorCodes(getErrorCode, { findServers, openServer });
}
