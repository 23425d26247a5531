import { createCallServer } from './createCallServer';
import { sendMedia } from './sendMedia';

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

/** The API can delete files, so only a page served from this loopback address may call it. */
function isTrustedRequest({ headers }) {
  // Browsers send an Origin with each WebSocket, and none with the GET of an image or a video.
  const isSameOrigin = headers.upgrade
    ? headers.origin === `http://${headers.host}`
    : headers['sec-fetch-site'] === 'same-origin';
  return isSameOrigin && LOOPBACK_HOST_PATTERN.test(headers.host);
}

/** Serves `GET /api/media?uri=`, and the calls of the ports on a WebSocket at `/api/calls`. */
export function createApiMiddleware(device) {
  const handleCallUpgrade = createCallServer(device);
  const attachedServers = new WeakSet();

  /** Expo has no option for another WebSocket, and its listener closes those that it does not know. */
  function attachCallServer(httpServer) {
    const otherListeners = httpServer.listeners('upgrade');
    httpServer.removeAllListeners('upgrade').on('upgrade', (request, socket, head) => {
      if (request.url !== '/api/calls') {
        otherListeners.forEach((listener) => listener(request, socket, head));
      } else if (isTrustedRequest(request)) {
        handleCallUpgrade(request, socket, head);
      } else {
        socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      }
    });
    attachedServers.add(httpServer);
  }

  return function handleRequest(request, response, next) {
    // A middleware first sees its server when the page is loaded.
    if (!attachedServers.has(request.socket.server)) {
      attachCallServer(request.socket.server);
    }
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (pathname !== '/api/media') {
      return next();
    }
    return isTrustedRequest(request)
      ? sendMedia(device, searchParams.get('uri'), request, response)
      : response.writeHead(403).end();
  };
}
