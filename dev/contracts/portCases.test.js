import { CASES } from '../deviceCheck/cases';
import { createCaseContext } from '../deviceCheck/createCaseContext';
import { IMPLEMENTATIONS } from './implementations';
import { pickVolume } from './pickVolume';

describe.each(IMPLEMENTATIONS)('%s', (_, createDevice) => {
  // Each case makes its own assertions, and throws when one fails.
  test.each(CASES.map(({ group, name, run }) => [group, name, run]))(
    '%s: %s',
    async (group, name, run) => {
      const device = createDevice();
      const ports = { ...device.ports, embeddingService: { endpoint: null } };
      device.state.mediaLocationStatus = 'granted';
      const { access } = await pickVolume(device, { hasTrash: true });
      const appParentUri = ports.appStorage.cacheDirectoryUri;

      await run(
        await createCaseContext({ ports, access, parentUri: access.rootUri, appParentUri }),
      );
    },
  );
});
