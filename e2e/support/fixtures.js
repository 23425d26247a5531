import { once } from 'node:events';
import http from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import send from 'send';
import { createApiMiddleware } from '@dev/server/createApiMiddleware';
import { addCleanup, runCleanups } from '@dev/testing/cleanup';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { EXPORT_DIRECTORY } from './exportPreview';

async function startServer(device) {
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

/**
 * Gives each test its own simulated phone. `device` is the one of createTestDevice, with the
 * option `deviceOptions`. `launchApp()` opens the app on it; a second call is a kill and a restart.
 * `launchApp('deviceCheck')` opens the device check instead.
 */
export const test = baseTest.extend({
  deviceOptions: [{}, { option: true }],

  device: async ({ deviceOptions }, provideFixture) => {
    await provideFixture(createTestDevice(deviceOptions));
    await runCleanups();
  },

  launchApp: async ({ page, device }, provideFixture) => {
    const origin = await startServer(device);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));

    await provideFixture(async (entryName = 'app') => {
      await page.goto(`${origin}/?${entryName}`);
      await page.getByRole('heading').first().waitFor();
    });

    expect(pageErrors).toEqual([]);
    await page.close();
  },
});

export { expect };
