import { createIosDevice, IMPLEMENTATIONS, PHONE_IMPLEMENTATIONS } from './implementations';
import { pickVolume } from './pickVolume';

describe.each(IMPLEMENTATIONS)('fileSystem access on %s', (_, createDevice) => {
  test.each(['pickDirectory', 'pickFile'])('%s gives null when cancelled', async (methodName) => {
    expect(await createDevice().ports.fileSystem[methodName]()).toBeNull();
  });

  test('describes a picked directory', async () => {
    const { access } = await pickVolume(createDevice(), { name: 'Summer 100%' });

    expect(access).toEqual({
      accessToken: expect.any(String),
      rootUri: expect.any(String),
      baseUri: expect.any(String),
      name: 'Summer 100%',
      kind: expect.stringMatching(/^(local|external|network)$/),
      locationKey: expect.any(String),
      trashSupport: expect.stringMatching(/^(supported|unsupported|unknown)$/),
      isCloudBacked: false,
      replacesCharacters: expect.any(Boolean),
    });
  });

  test("a nested directory's locationKey extends its ancestor's", async () => {
    const device = createDevice();
    const { fileSystem, volume, access } = await pickVolume(device, { files: { 'a b/c.jpg': '' } });
    device.queuePick(volume, 'a b');

    const nestedAccess = await fileSystem.restoreAccess(await fileSystem.pickDirectory());

    expect(nestedAccess.locationKey).toBe(`${access.locationKey}/a b`);
  });

  test('reports a revoked grant', async () => {
    const device = createDevice();
    const { fileSystem, volume, access } = await pickVolume(device);
    device.revokeAccess(volume);

    await expect(fileSystem.restoreAccess(access.accessToken)).rejects.toMatchObject({
      code: 'ACCESS_REVOKED',
    });
  });

  test('reports a disconnected drive', async () => {
    const { fileSystem, volume, access } = await pickVolume(createDevice());
    volume.isConnected = false;

    await expect(fileSystem.restoreAccess(access.accessToken)).rejects.toMatchObject({
      code: 'SOURCE_UNREACHABLE',
    });
  });

  test('releaseAccess ends access to the root', async () => {
    const { fileSystem, access, rootUri } = await pickVolume(createDevice());

    await fileSystem.releaseAccess(access.accessToken);

    await expect(fileSystem.listDirectory(rootUri)).rejects.toMatchObject({
      code: 'ACCESS_REVOKED',
    });
  });

  test('pickFile gives a named file that can be read', async () => {
    const device = createDevice();
    device.queuePick(device.createVolume({ files: { 'a #1.jpg': 'abc' } }), 'a #1.jpg');

    const { uri, name } = await device.ports.fileSystem.pickFile();

    expect(name).toBe('a #1.jpg');
    expect(await device.ports.fileSystem.readRange(uri, 0, 1)).toEqual(Uint8Array.of(97));
  });
});

describe.each(PHONE_IMPLEMENTATIONS)('the picker on %s', (_, createDevice) => {
  test('refuses a directory without lasting access', async () => {
    const device = createDevice();
    device.queuePick(device.createVolume({ refusesLongTermAccess: true }));

    await expect(device.ports.fileSystem.pickDirectory()).rejects.toMatchObject({
      code: 'ACCESS_REVOKED',
    });
  });

  test('treats a second call while the picker is open as cancelled', async () => {
    const device = createDevice();
    const { pickDirectory } = device.ports.fileSystem;
    device.queuePick(device.createVolume());

    expect(await Promise.all([pickDirectory(), pickDirectory()])).toEqual([
      expect.any(String),
      null,
    ]);
  });
});

test("the iOS adapter releases the picker's own security scope", async () => {
  const device = createIosDevice();

  await pickVolume(device);

  expect(device.libraries.picker.openedUris.size).toBe(0);
});
