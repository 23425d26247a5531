/** Creates a volume on `device`, picks it, and returns its access with a lookup by path. */
export async function pickVolume(device, volumeOptions) {
  const { fileSystem } = device.ports;
  const volume = device.createVolume(volumeOptions);
  device.queuePick(volume);
  const access = await fileSystem.restoreAccess(await fileSystem.pickDirectory());

  /** URIs are opaque, so each segment of `path` is found by listing its parent. */
  async function findUri(path) {
    let uri = access.rootUri;
    for (const name of path.split('/')) {
      uri = (await fileSystem.listDirectory(uri)).find((entry) => entry.name === name).uri;
    }
    return uri;
  }

  return { fileSystem, volume, access, rootUri: access.rootUri, findUri };
}
