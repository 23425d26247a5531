import { test as baseTest, expect } from '@playwright/test';
import { runCleanups } from '@dev/testing/cleanup';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { startServer } from './startServer';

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
      await page.getByTestId('slow-launch').waitFor({ state: 'detached', timeout: 0 });
    });

    expect(pageErrors).toEqual([]);
    await page.close();
  },
});

export { expect };
