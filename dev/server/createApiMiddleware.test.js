import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { encode } from '@msgpack/msgpack';
import { addCleanup } from '../testing/cleanup';
import { createTestDevice } from '../testing/createTestDevice';
import { createTemporaryDirectory, writeFiles } from '../testing/temporaryDirectory';
import { createApiMiddleware } from './createApiMiddleware';

async function startServer() {
  const device = createTestDevice();
  const server = http.createServer(createApiMiddleware(device));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close());
  const { port } = server.address();

  async function getStatus(options, body) {
    const request = http.request({ host: '127.0.0.1', port, agent: false, ...options }).end(body);
    const [response] = await once(request, 'response');
    response.resume();
    return response.statusCode;
  }

  return {
    device,
    port,
    postCall: (headers) =>
      getStatus({ method: 'POST', path: '/api/controls/getSnapshot', headers }, encode([])),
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
  const { port, postCall } = await startServer();

  expect(await postCall({ origin: `http://127.0.0.1:${port}` })).toBe(200);
});

test('refuses a call from another origin', async () => {
  const { postCall } = await startServer();

  expect(await postCall({ origin: 'http://example.test' })).toBe(403);
});

test('refuses a call under another host name', async () => {
  const { port, postCall } = await startServer();
  const host = `example.test:${port}`;

  expect(await postCall({ host, origin: `http://${host}` })).toBe(403);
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
