const { defineConfig } = require('@playwright/test');
const which = require('which');

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Chromium 156 renders two hidden address bar pages for each test, in a second of CPU time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so these repeat those of Playwright 1.66.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

const executablePath =
  process.env.CHROMIUM_PATH ??
  BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) {
  throw new Error(`None of ${BROWSER_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
}

module.exports = defineConfig({
  globalSetup: './e2e/support/exportPreview.js',
  outputDir: '.output/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { locale: 'en-GB' },
    },
  ],
});
