import { launchServices } from '@dev/testing/launchServices';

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
