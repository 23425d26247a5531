import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { decode, encode } from '@msgpack/msgpack';
import { WebSocket } from 'ws';
import { addCleanup } from '../testing/cleanup';
import { createTestDevice } from '../testing/createTestDevice';
import { createTemporaryDirectory, writeFiles } from '../testing/temporaryDirectory';
import { createApiMiddleware } from './createApiMiddleware';

async function startServer({ onUpgrade = () => {} } = {}) {
  const device = createTestDevice();
  const handleRequest = createApiMiddleware(device);
  const server = http.createServer((request, response) =>
    handleRequest(request, response, () => response.end()),
  );
  await once(server.on('upgrade', onUpgrade).listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close());
  const { port } = server.address();

  async function getStatus(options) {
    const request = http.request({ host: '127.0.0.1', port, agent: false, ...options }).end();
    const [response] = await once(request, 'response');
    response.resume();
    return response.statusCode;
  }

  async function openSocket(headers, socketPath = '/api/calls') {
    await getStatus({ path: '/' });
    const socket = new WebSocket(`ws://127.0.0.1:${port}${socketPath}`, { headers });
    await once(socket, 'open');
    addCleanup(() => socket.terminate());
    return socket;
  }

  return {
    device,
    port,
    openSocket,
    getMedia: (uri, site = 'same-origin') =>
      getStatus({
        path: `/api/media?uri=${encodeURIComponent(uri)}`,
        headers: { 'sec-fetch-site': site },
      }),
  };
}

function createUnofferedFile() {
  const directory = createTemporaryDirectory();
  writeFiles(directory, { 'private.jpg': 'content' });
  return path.join(directory, 'private.jpg');
}

const getDocumentUri = (device, volume, volumePath) =>
  device.resolveDocument(device.grantAccess(volume)).getChild(volumePath).uri;

test('answers a call from its own origin', async () => {
  const { port, openSocket } = await startServer();
  const socket = await openSocket({ origin: `http://127.0.0.1:${port}` });

  socket.send(
    encode({ callId: 7, portName: 'controls', methodName: 'hasQueuedPick', parameters: [] }),
  );

  const [message] = await once(socket, 'message');
  expect(decode(message)).toEqual({ callId: 7, result: false });
});

test('refuses calls from another origin', async () => {
  const { openSocket } = await startServer();

  await expect(openSocket({ origin: 'http://example.test' })).rejects.toThrow('403');
});

test('refuses calls under another host name', async () => {
  const { port, openSocket } = await startServer();
  const host = `example.test:${port}`;

  await expect(openSocket({ host, origin: `http://${host}` })).rejects.toThrow('403');
});

test("leaves other WebSockets to the server's own listener", async () => {
  const onUpgrade = (request, socket) => socket.end('HTTP/1.1 410 Gone\r\n\r\n');
  const { openSocket } = await startServer({ onUpgrade });

  await expect(openSocket({}, '/hot')).rejects.toThrow('410');
});

test.each([
  ['same-origin', 200],
  ['cross-site', 403],
])('answers a %s request for a picked file with %d', async (site, expectedStatus) => {
  const { device, getMedia } = await startServer();
  const volume = device.createVolume({ files: { 'a #1.jpg': 'content' } });

  expect(await getMedia(getDocumentUri(device, volume, 'a #1.jpg'), site)).toBe(expectedStatus);
});

test('serves no file outside the offered directories', async () => {
  const { getMedia } = await startServer();

  expect(await getMedia(pathToFileURL(createUnofferedFile()).href)).toBe(404);
});

test('serves no file through a link that leaves its volume', async () => {
  const { device, getMedia } = await startServer();
  const volume = device.createVolume();
  fs.symlinkSync(createUnofferedFile(), path.join(volume.directory, 'link.jpg'));

  expect(await getMedia(getDocumentUri(device, volume, 'link.jpg'))).toBe(404);
});
