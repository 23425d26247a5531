import { once } from 'node:events';
import http from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { addCleanup } from './cleanup';

/** Starts a loopback server that records each request, then calls `respond(response)`. */
export async function startEmbeddingServer(respond) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readJson(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${server.address().port}/embeddings`, requests };
}
