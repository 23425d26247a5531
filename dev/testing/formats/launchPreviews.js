import { HEADER_BYTES } from '@/formats/limits';
import { readMediaInfo } from '@/formats/readMediaInfo';
import { createTestDevice } from '../createTestDevice';
import { launchServices } from '../launchServices';

/**
 * Launches the services on a device without a TIFF decoder, for rendering files outside the index.
 */
export async function launchPreviews() {
  const { device, services } = await launchServices(createTestDevice({ canDecodeTiff: false }));
  const { fileSystem, previews } = services;

  /** Writes a file to a new volume, and resolves with the `file` parameter of renderImage. */
  async function addFile(name, bytes) {
    const volume = device.createVolume({ files: { [name]: bytes } });
    const { rootUri } = await fileSystem.restoreAccess(device.grantAccess(volume, ''));
    const [{ uri, sizeBytes }] = await fileSystem.listDirectory(rootUri);
    const readRange = (position, length) => fileSystem.readRange(uri, position, length);
    const header = await readRange(0, HEADER_BYTES);
    const info = await readMediaInfo({ readRange, sizeBytes, header, fileName: name });
    return { ...info, uri, name, sizeBytes };
  }

  return { device, services, previews, addFile };
}
