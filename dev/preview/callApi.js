import { decode, encode } from '@msgpack/msgpack';
import { CodedError } from '@/core/errors';

const pendingCalls = new Map();
let lastCallId = 0;
let connection = null;

function settleCall({ callId, result, error }) {
  const { resolve, reject } = pendingCalls.get(callId);
  pendingCalls.delete(callId);
  return error ? reject(new CodedError(error.code, error.message)) : resolve(result);
}

/** The next call connects again. */
function handleClose() {
  connection = null;
  const error = { code: 'IO_ERROR', message: "The connection to the preview's server is closed" };
  [...pendingCalls.keys()].forEach((callId) => settleCall({ callId, error }));
}

/** A WebSocket, because Chromium takes about 5 ms for an HTTP request, even an empty one. */
function connect() {
  const socket = new WebSocket(`ws://${window.location.host}/api/calls`);
  socket.binaryType = 'arraybuffer';
  socket.onmessage = ({ data }) => settleCall(decode(data));
  socket.onclose = handleClose;
  return new Promise((resolve) => {
    socket.onopen = () => resolve(socket);
  });
}

/** Calls a method of the simulated phone, which lives in the preview's server. */
export function callApi(portName, methodName, ...parameters) {
  return new Promise((resolve, reject) => {
    const callId = (lastCallId += 1);
    const message = encode({ callId, portName, methodName, parameters }, { ignoreUndefined: true });
    pendingCalls.set(callId, { resolve, reject });
    connection ??= connect();
    connection.then((socket) => socket.send(message));
  });
}

export function callControl(methodName, ...parameters) {
  return callApi('controls', methodName, ...parameters);
}
