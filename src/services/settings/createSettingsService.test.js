import { createTestDevice } from '@dev/testing/createTestDevice';
import { launchServices } from '@dev/testing/launchServices';
import { DEFAULT_SETTINGS } from './createSettingsService';

test('has AI search off on a new install', async () => {
  const { services } = await launchServices();

  expect(services.settings.getSettings().aiEnabled).toBe(false);
});

test('keeps concurrent changes through a restart', async () => {
  const { device, services } = await launchServices();
  await Promise.all([
    services.settings.updateSettings({ slideshowSec: 12 }),
    services.settings.updateSettings({ language: 'es' }),
  ]);

  const restarted = await launchServices(device);

  expect(restarted.services.settings.getSettings()).toMatchObject({
    slideshowSec: 12,
    language: 'es',
  });
});

test('applies no change that could not be stored', async () => {
  const { device, services } = await launchServices();
  device.injectFault({ matches: (call) => call.methodName === 'setItem', effect: 'fail' });

  await expect(services.settings.updateSettings({ language: 'es' })).rejects.toThrow();

  expect(services.settings.getSettings().language).toBe('system');
});

async function launchWithStoredSettings(text) {
  const device = createTestDevice();
  await device.ports.keyValueStorage.setItem('settings', text);
  return (await launchServices(device)).services.settings.getSettings();
}

test.each(['{"language":', 'null', '[]', '7'])(
  'has the defaults when %s is stored',
  async (text) => {
    expect(await launchWithStoredSettings(text)).toEqual(DEFAULT_SETTINGS);
  },
);

test('keeps the valid values beside invalid ones', async () => {
  const storedSettings = {
    language: 'de',
    aiEnabled: 'no',
    sort: { key: 'date' },
    slideshowSec: 0,
  };

  const settings = await launchWithStoredSettings(JSON.stringify(storedSettings));

  expect(settings).toEqual({ ...DEFAULT_SETTINGS, language: 'de' });
});
