import { createServices, startServices } from '@/services/createServices';
import { addCleanup } from './cleanup';
import { createTestDevice } from './createTestDevice';
import { installMigratedDatabases } from './migratedDatabases';

/** Launches the app's services on `device`. A second call on the same device is a restart. */
export async function launchServices(device = createTestDevice()) {
  await installMigratedDatabases(device);
  const services = createServices(device.createAdapters());
  addCleanup(() => services.scheduler.pause());
  await startServices(services);

  /** Adds `volume` as a source and resolves with the source once it is indexed. */
  async function indexVolume(volume, volumePath = '') {
    const { id } = await services.sources.addSource(device.grantAccess(volume, volumePath));
    await services.indexing.waitUntilIdle();
    return services.sources.getSource(id);
  }

  /** Creates a volume from the options of `createVolume` and indexes it. */
  async function addSource(volumeOptions) {
    const volume = device.createVolume(volumeOptions);
    return { volume, source: await indexVolume(volume) };
  }

  return { device, services, indexVolume, addSource };
}
