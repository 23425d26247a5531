import { decode, encode } from '@msgpack/msgpack';
import { WebSocketServer } from 'ws';
import { CodedError } from '@/core/errors';
import { createDeviceControls } from './createDeviceControls';

function listPortMembers(ports) {
  const listMembers = (port) => ({
    methodNames: Object.keys(port).filter((name) => typeof port[name] === 'function'),
    properties: Object.fromEntries(
      Object.entries(port).filter(([, member]) => typeof member !== 'function'),
    ),
  });
  return Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, listMembers(port)]));
}

/**
 * Returns a listener for the `upgrade` event of an HTTP server. Its WebSocket answers each
 * MessagePack `{ callId, portName, methodName, parameters }` with `{ callId, result, error }`.
 */
export function createCallServer(device) {
  const server = new WebSocketServer({ noServer: true, maxPayload: 0 });
  let adapters = {};

  /** A page load is an app launch: it kills the process of the previous page. */
  function launchApp() {
    adapters = device.createAdapters();
    return listPortMembers(adapters);
  }

  const controls = { ...createDeviceControls(device), launchApp };

  async function callMethod({ portName, methodName, parameters }) {
    const port = portName === 'controls' ? controls : adapters[portName];
    if (!port || !Object.hasOwn(port, methodName)) {
      throw new CodedError('UNKNOWN_METHOD', `Port ${portName} has no method ${methodName}`);
    }
    return port[methodName](...parameters);
  }

  async function answerCall(webSocket, { callId, ...call }) {
    const outcome = await callMethod(call).then(
      (result) => ({ result }),
      ({ code, message }) => ({ error: { code, message } }),
    );
    webSocket.send(encode({ callId, ...outcome }, { ignoreUndefined: true }));
  }

  return function handleUpgrade(request, socket, head) {
    server.handleUpgrade(request, socket, head, (webSocket) => {
      webSocket.on('message', (message) => answerCall(webSocket, decode(message)));
      webSocket.on('error', console.error);
    });
  };
}
