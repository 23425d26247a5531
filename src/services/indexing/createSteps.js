import {
  buildCompletionUpdate,
  buildHashUpdate,
  buildMetadataUpdate,
  buildSidecarReset,
  buildThumbnailUpdate,
} from '@/database/pipelineRepository';
import { applySidecar } from '@/formats/sidecar';

/**
 * The steps of the pipeline by name. Each takes a file and `limitRead`, which runs the part that
 * reads the source, and returns `{ statements }`.
 */
export function createSteps({ sources, thumbnails }, { mediaReader }) {
  const withUri = (file) => ({ ...file, uri: sources.getEntryUri(file) });

  /** Returns null for a sidecar that has been moved or deleted since the listing. */
  async function readSidecar({ sourceId, sidecarRelativeUri }) {
    const uri = sources.getEntryUri({ sourceId, relativeUri: sidecarRelativeUri });
    try {
      return await mediaReader.readSidecar(uri);
    } catch (error) {
      if (error.code === 'NOT_FOUND') {
        return null;
      }
      throw error;
    }
  }

  async function readMetadata(file, limitRead) {
    const isLocationRedacted = !sources.hasLocationAccess();
    const { info, headerHash } = await limitRead(() => mediaReader.readInfo(withUri(file)));
    const xmpBytes =
      file.sidecarRelativeUri === null ? null : await limitRead(() => readSidecar(file));
    const metadata = xmpBytes ? await applySidecar(info.metadata, xmpBytes) : info.metadata;
    const result = { info: { ...info, metadata }, headerHash, isLocationRedacted };
    return {
      statements: [
        ...buildMetadataUpdate(file, result),
        ...(xmpBytes ? [] : [buildSidecarReset(file.rowId)]),
      ],
    };
  }

  async function createThumbnail(file, limitRead) {
    const thumbnailUri = await limitRead(() => mediaReader.renderThumbnail(withUri(file)));
    const features = await mediaReader.computeFeatures(thumbnailUri);
    const thumbnailName = await thumbnails.storeThumbnail(thumbnailUri);
    return { statements: buildThumbnailUpdate(file.rowId, thumbnailName, features), thumbnailName };
  }

  /** Returns the statement that stores the SHA-256 of `file`. */
  async function computeHashUpdate(file) {
    const isLocationRedacted = !sources.hasLocationAccess();
    const hash = await mediaReader.hashFile(withUri(file));
    return buildHashUpdate(file, { hash, isLocationRedacted });
  }

  async function completeFile(file, limitRead) {
    const hashStatements =
      file.hash === null ? [await limitRead(() => computeHashUpdate(file))] : [];
    return { statements: [...hashStatements, buildCompletionUpdate(file.rowId)] };
  }

  /** A video is hashed later: its frame needs only a small part of the file. */
  async function createThumbnailAndHash(file, limitRead) {
    // The hash is first, so that its failure leaves no thumbnail to delete.
    const hashStatements =
      file.mediaType === 'video' ? [] : (await completeFile(file, limitRead)).statements;
    const { statements, thumbnailName } = await createThumbnail(file, limitRead);
    return { statements: [...statements, ...hashStatements], thumbnailName };
  }

  return {
    stepsByName: {
      metadata: readMetadata,
      thumbnail: createThumbnail,
      thumbnailAndHash: createThumbnailAndHash,
      hash: completeFile,
    },
    computeHashUpdate,
  };
}
