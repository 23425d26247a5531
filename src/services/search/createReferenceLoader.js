import uuid from 'react-native-uuid';
import { CodedError } from '@/core/errors';
import { splitFileName } from '@/core/paths';
import { getMediaType } from '@/formats/mediaTypes';

// The format comes from the bytes, but iOS loads no image from a path without an extension.
const DEFAULT_EXTENSION = '.jpg';

/**
 * Loads the reference image of a search: `{ name, thumbnailUri, features }`. Only its thumbnail is
 * kept, until `deleteReference` or the next launch.
 */
export function createReferenceLoader({ appStorage, clipboard, fileSystem, indexing }) {
  const directoryUri = `${appStorage.cacheDirectoryUri}/searchReferences`;

  async function loadReference(name, writeCopy) {
    const extension = getMediaType(name) ? splitFileName(name).extension : DEFAULT_EXTENSION;
    const copyUri = `${directoryUri}/${uuid.v4()}${extension}`;
    await appStorage.makeDirectory(directoryUri);
    try {
      await writeCopy(copyUri);
      const { pHash, colorVector, ...rendered } = await indexing.computeReferenceFeatures(copyUri);
      const thumbnailUri = `${directoryUri}/${uuid.v4()}.jpg`;
      await appStorage.moveFile(rendered.thumbnailUri, thumbnailUri);
      return { name, thumbnailUri, features: { pHash, colorVector } };
    } finally {
      await appStorage.deleteEntry(copyUri);
    }
  }

  /** Copies the file first, because the grant for a dropped file is temporary. */
  function importReference({ uri, name }) {
    return loadReference(name, (copyUri) => appStorage.importFile(uri, copyUri));
  }

  /** On iOS the drop view leaves a full-size copy of each file. Android gives content URIs. */
  async function deleteDroppedCopies(assets) {
    const copies = assets.filter(({ uri }) => uri?.startsWith('file://'));
    await Promise.all(copies.map(({ uri }) => appStorage.deleteEntry(uri)));
  }

  /** `assets` come from the drop event. Dropped text has no `uri`. */
  async function importDroppedReference(assets) {
    const asset = assets.find(({ uri }) => uri);
    if (!asset) {
      throw new CodedError('DROP_EMPTY', `None of the ${assets.length} dropped assets is a file`);
    }
    try {
      const reference = await importReference({ uri: asset.uri, name: asset.fileName ?? '' });
      // iOS names a dropped image with a random UUID.
      const isNameGenerated = uuid.validate(splitFileName(reference.name).stem);
      return isNameGenerated ? { ...reference, name: '' } : reference;
    } finally {
      await deleteDroppedCopies(assets);
    }
  }

  /** Resolves with null when the user cancels. */
  async function pickReference() {
    const file = await fileSystem.pickFile();
    return file && importReference(file);
  }

  async function pasteReference() {
    const bytes = await clipboard.getImage();
    if (!bytes) {
      throw new CodedError('CLIPBOARD_EMPTY', 'The clipboard holds no image');
    }
    return loadReference('', (copyUri) => appStorage.writeFile(copyUri, bytes));
  }

  return {
    importDroppedReference,
    pickReference,
    pasteReference,
    deleteReference: ({ thumbnailUri }) => appStorage.deleteEntry(thumbnailUri),
    deleteReferences: () => appStorage.deleteEntry(directoryUri),
  };
}
