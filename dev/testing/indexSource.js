import path from 'node:path';
import { buildImages } from './buildImage';
import { launchServices } from './launchServices';

/** Indexes distinct images at `paths` and `extraFiles`, and returns shortcuts for changing them. */
export async function indexSource(paths, extraFiles = {}) {
  const app = await launchServices();
  const { services } = app;
  const files = { ...(await buildImages(paths)), ...extraFiles };
  const { source, volume } = await app.addSource({ files });
  const findFile = (filePath) => services.files.findFile(source.id, filePath);
  return {
    ...app,
    files,
    source,
    volume,
    findFile,
    toHostPath: (filePath) => path.join(volume.directory, filePath),
    rescan: () => services.indexing.scanSource(source.id),
    addTag: async (filePath) => services.tags.addTag([(await findFile(filePath)).rowId], 'Keep'),
  };
}
