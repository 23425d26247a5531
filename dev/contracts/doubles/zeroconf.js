import { EventEmitter } from 'node:events';

/** react-native-zeroconf 0.17. It reports `state.servers` and sends nothing. */
export function createZeroconfDouble({ state, appState }) {
  return class ZeroconfDouble extends EventEmitter {
    static instances = [];
    /** Emitted during each scan. */
    static errors = [];

    services = {};
    isScanning = false;
    hasDeviceListeners = true;

    constructor() {
      super();
      ZeroconfDouble.instances.push(this);
    }

    /** The app is inactive while the prompt of iOS is open, and the check then times out as denied. */
    async checkLocalNetworkAccess() {
      return state.isLocalNetworkAllowed && appState.currentState === 'active'
        ? 'granted'
        : 'denied';
    }

    scan({ type }) {
      this.isScanning = true;
      for (const { name, host, ipv4 = [] } of type === 'smb' ? state.servers : []) {
        // A service has only its name until it is resolved. Host names are fully qualified.
        this.services[name] = host ? { name, host: `${host}.`, ipv4, port: 445 } : { name };
      }
      ZeroconfDouble.errors.forEach((error) => this.emit('error', error));
    }

    getServices() {
      return this.services;
    }

    stop() {
      this.isScanning = false;
    }

    removeDeviceListeners() {
      this.hasDeviceListeners = false;
    }
  };
}
