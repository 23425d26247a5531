import { once } from 'node:events';
import http from 'node:http';
import send from 'send';
import { createApiMiddleware } from '@dev/server/createApiMiddleware';
import { addCleanup } from '@dev/testing/cleanup';
import { EXPORT_DIRECTORY } from './exportPreview';

/** Serves the exported preview on `device`, and resolves with its origin. */
export async function startServer(device) {
  const handleApiRequest = createApiMiddleware(device);
  const server = http.createServer((request, response) =>
    handleApiRequest(request, response, () => {
      const { pathname } = new URL(request.url, 'http://localhost');
      send(request, pathname, { root: EXPORT_DIRECTORY }).pipe(response);
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
