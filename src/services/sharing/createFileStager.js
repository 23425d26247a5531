import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import { throwIfCancelled } from '@/core/errors';
import { splitFileName } from '@/core/paths';
import { writeExif } from '@/formats/jpeg/writeExif';
import { needsResizing } from './sizes';

/** The long side of a picture that is re-encoded because its location cannot be erased. */
const REENCODED_SIZE = 4096;
const WRITE_CHUNK_BYTES = 2 ** 20;
const RENDER_FAILURE_CODES = ['DECODE_FAILED', 'TIFF_TOO_LARGE', 'CORRUPT_FILE', 'INCOMPLETE_FILE'];

/** Makes the copies that other apps receive, each in a directory of its own under the cache. */
export function createFileStager({ appStorage, fileSystem, locationRemover, previews, sources }) {
  const rootUri = `${appStorage.cacheDirectoryUri}/share`;
  // Files are staged several at a time, and a decoded photo takes much memory.
  const limitRendering = pLimit(1);

  const getChildUri = (directoryUri, name) => `${directoryUri}/${encodeURIComponent(name)}`;

  async function createDirectory() {
    const directoryUri = `${rootUri}/${uuid.v4()}`;
    await appStorage.makeDirectory(directoryUri);
    return directoryUri;
  }

  /** Resolves with the bytes of an upright JPEG without metadata, or null when nothing decodes it. */
  async function renderJpeg(original, info, maxSize) {
    let image;
    try {
      image = await previews.renderImage({ ...info, ...original }, maxSize);
      return await appStorage.readFile(image.uri);
    } catch (error) {
      if (RENDER_FAILURE_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    } finally {
      if (image) {
        await appStorage.deleteEntry(image.uri);
      }
    }
  }

  /** Resolves with the URI of a re-encoded picture that has the original's date, or with null. */
  async function writeJpeg(original, directoryUri, { info, maxSize, removesLocation }) {
    const jpeg = await limitRendering(() => renderJpeg(original, info, maxSize));
    if (!jpeg) {
      return null;
    }
    const { metadata } = info;
    const location = removesLocation || metadata.lat === null ? null : metadata;
    const name =
      info.format === 'jpeg' ? original.name : `${splitFileName(original.name).stem}.jpg`;
    const uri = getChildUri(directoryUri, name);
    await appStorage.writeFile(uri, writeExif(jpeg, { captureTime: metadata, location }));
    return uri;
  }

  async function writeCopy(file, directoryUri, { removesLocation, maxSize, signal }) {
    const original = { uri: sources.getEntryUri(file), name: file.name };
    await fileSystem.prepareRead(original.uri);
    const readOriginalInfo = () => locationRemover.readInfo(original, { signal });
    let info = maxSize === null ? null : await readOriginalInfo();
    if (info && needsResizing(info, maxSize)) {
      const uri = await writeJpeg(original, directoryUri, { info, maxSize, removesLocation });
      if (uri) {
        return { outcome: 'resized', uri };
      }
    }

    const copy = { uri: getChildUri(directoryUri, file.name), name: file.name };
    await appStorage.importFile(original.uri, copy.uri);
    if (!removesLocation || (await locationRemover.removeLocation(copy, { signal }))) {
      return { outcome: 'copied', uri: copy.uri };
    }
    await appStorage.deleteEntry(copy.uri);

    info ??= await readOriginalInfo();
    const reencoding = { info, maxSize: maxSize ?? REENCODED_SIZE, removesLocation };
    const uri =
      info?.mediaType === 'image' ? await writeJpeg(original, directoryUri, reencoding) : null;
    if (!uri) {
      // A decoder reports a lost drive as a damaged picture.
      await sources.requireReachable(file.sourceId);
    }
    return { outcome: uri ? 'reencoded' : 'omitted', uri };
  }

  /**
   * Resolves with `{ file, outcome, uri, directoryUri }`. The outcome is 'copied' or 'resized', or,
   * when the location cannot be erased, 'reencoded' or 'omitted'. An omitted file has no `uri`.
   */
  async function stageFile(file, options) {
    const directoryUri = await createDirectory();
    try {
      const result = await writeCopy(file, directoryUri, options);
      throwIfCancelled(options.signal);
      return { ...result, file, directoryUri };
    } catch (error) {
      await appStorage.deleteEntry(directoryUri);
      throw await sources.classifyError(file.sourceId, error);
    }
  }

  /** Each call converts its bytes to base64 on the JavaScript thread, so it gets only a chunk. */
  async function stageBytes(fileName, bytes, { onProgress } = {}) {
    const uri = getChildUri(await createDirectory(), fileName);
    const getChunk = (position) => bytes.subarray(position, position + WRITE_CHUNK_BYTES);
    await appStorage.writeFile(uri, getChunk(0));
    for (let position = WRITE_CHUNK_BYTES; position < bytes.length; position += WRITE_CHUNK_BYTES) {
      onProgress?.(position / bytes.length);
      await appStorage.writeRange(uri, position, getChunk(position));
    }
    return uri;
  }

  async function deleteCopies(stagedFiles) {
    for (const { directoryUri } of stagedFiles) {
      await appStorage.deleteEntry(directoryUri);
    }
  }

  return {
    stageFile,
    stageBytes,
    deleteCopies,
    deleteAllCopies: () => appStorage.deleteEntry(rootUri),
  };
}
