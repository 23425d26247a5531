import { buffer as readBody } from 'node:stream/consumers';
import { decode, encode } from '@msgpack/msgpack';
import { CodedError } from '@/core/errors';
import { createDeviceControls } from './createDeviceControls';
import { sendMedia } from './sendMedia';

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

/** The API can delete files, so only a page served from this loopback address may call it. */
function isTrustedRequest({ method, headers }) {
  if (!LOOPBACK_HOST_PATTERN.test(headers.host)) {
    return false;
  }
  // Browsers send no Origin with the GET of an image or a video.
  return method === 'GET'
    ? headers['sec-fetch-site'] === 'same-origin'
    : headers.origin === `http://${headers.host}`;
}

function listPortMembers(ports) {
  const listMembers = (port) => ({
    methodNames: Object.keys(port).filter((name) => typeof port[name] === 'function'),
    properties: Object.fromEntries(
      Object.entries(port).filter(([, member]) => typeof member !== 'function'),
    ),
  });
  return Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, listMembers(port)]));
}

/** Serves `POST /api/<port>/<method>` with MessagePack bodies, and `GET /api/media?uri=`. */
export function createApiMiddleware(device) {
  let adapters = {};

  /** A page load is an app launch: it kills the process of the previous page. */
  function launchApp() {
    adapters = device.createAdapters();
    return listPortMembers(adapters);
  }

  const controls = { ...createDeviceControls(device), launchApp };

  async function callMethod(request, portName, methodName) {
    const port = portName === 'controls' ? controls : adapters[portName];
    if (!port || !Object.hasOwn(port, methodName)) {
      throw new CodedError('UNKNOWN_METHOD', `Port ${portName} has no method ${methodName}`);
    }
    return port[methodName](...decode(await readBody(request)));
  }

  return async function handleRequest(request, response, next) {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const [, prefix, portName, methodName] = pathname.split('/');
    if (prefix !== 'api') {
      return next();
    }
    if (!isTrustedRequest(request)) {
      return response.writeHead(403).end();
    }
    if (request.method === 'GET') {
      return sendMedia(device, searchParams.get('uri'), request, response);
    }
    const outcome = await callMethod(request, portName, methodName).then(
      (result) => ({ result }),
      ({ code, message }) => ({ error: { code, message } }),
    );
    return response.end(encode(outcome, { ignoreUndefined: true }));
  };
}
