import { isCancellation } from '@/core/errors';
import {
  buildCompletionUpdate,
  buildHashUpdate,
  buildMetadataUpdate,
  buildThumbnailUpdate,
  buildUnreadSidecarUpdate,
} from '@/database/pipelineRepository';
import { buildThumbnailRenewal } from '@/database/thumbnailRepository';
import { isDecodeFailureExpected, isFullyReadByDecoder } from '@/formats/mediaTypes';
import { resolveMetadata } from '@/formats/resolveMetadata';

/**
 * The steps of the pipeline by name. Each takes a file and `limitRead`, which runs the part that
 * reads the source. It returns `{ statements }`; a thumbnail step also returns the `thumbnailName`
 * that it stored and the `replacedThumbnailName`.
 */
export function createSteps({ sources, thumbnails, decodeGuard, mediaReader }) {
  const withUri = (file) => ({ ...file, uri: sources.getEntryUri(file) });

  /** Returns `{ bytes, statements }`. Rejects only when the source is lost, not for the sidecar. */
  async function readSidecar({ sourceId, rowId }, { kind, relativeUri }, limitRead) {
    if (relativeUri === null) {
      return { bytes: null, statements: [] };
    }
    const uri = sources.getEntryUri({ sourceId, relativeUri });
    try {
      return { bytes: await limitRead(() => mediaReader.readSidecar(uri)), statements: [] };
    } catch (error) {
      if (isCancellation(error)) {
        throw error;
      }
      await sources.requireReachable(sourceId);
      return { bytes: null, statements: [buildUnreadSidecarUpdate(rowId, kind)] };
    }
  }

  async function readMetadata(file, limitRead) {
    const isLocationRedacted = !sources.hasLocationAccess();
    const { info, headerHash } = await limitRead(() => mediaReader.readInfo(withUri(file)));
    const [xmp, takeout] = await Promise.all([
      readSidecar(file, { kind: 'xmp', relativeUri: file.sidecarRelativeUri }, limitRead),
      readSidecar(file, { kind: 'takeout', relativeUri: file.takeoutRelativeUri }, limitRead),
    ]);
    const metadata = resolveMetadata({
      metadata: info.metadata,
      fileName: file.name,
      xmpBytes: xmp.bytes,
      takeoutBytes: takeout.bytes,
    });
    const result = { info: { ...info, metadata }, headerHash, isLocationRedacted };
    // Only rendering tells a truncated JPEG from a whole one that lacks its end marker.
    const isCompletenessUnknown = info.lacksEndMarker && !file.lacksEndMarker;
    return {
      statements: [
        ...buildMetadataUpdate(file, result),
        ...xmp.statements,
        ...takeout.statements,
        ...(isCompletenessUnknown ? [buildThumbnailRenewal([file.rowId])] : []),
      ],
    };
  }

  /** `readImage(file)` returns `{ thumbnailUri, hash }`. The hash step fills a null `hash`. */
  async function createThumbnail(file, limitRead, readImage) {
    const isLocationRedacted = !sources.hasLocationAccess();
    const { thumbnailUri, hash } = await decodeGuard.runDecode(file, () =>
      limitRead(() => readImage(withUri(file))),
    );
    const features = await mediaReader.computeFeatures(thumbnailUri);
    const thumbnailName = await thumbnails.storeThumbnail(thumbnailUri);
    return {
      statements: [
        ...buildThumbnailUpdate(file.rowId, thumbnailName, features),
        ...(hash === file.hash ? [] : [buildHashUpdate(file, { hash, isLocationRedacted })]),
        buildCompletionUpdate(file.rowId),
      ],
      thumbnailName,
      replacedThumbnailName: file.thumbnailName,
    };
  }

  async function renderOnly(file) {
    return { thumbnailUri: await mediaReader.renderThumbnail(file), hash: file.hash };
  }

  /** When a thumbnail transfers the whole file from a drive or share, the hash uses those bytes. */
  async function renderWithOneTransfer(file) {
    const isRemote = sources.getSource(file.sourceId).kind !== 'local';
    const needsCopy = isRemote && isFullyReadByDecoder(file.format);
    return (needsCopy && (await mediaReader.renderAndHashCopy(file))) || renderOnly(file);
  }

  /** Leaves the hash to its own step for a video, and for a file that may get no thumbnail. */
  function renderWithHash(file) {
    const defersHash = file.mediaType === 'video' || isDecodeFailureExpected(file.format);
    return defersHash ? renderOnly(file) : mediaReader.renderAndHash(file);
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

  return {
    stepsByName: {
      metadata: readMetadata,
      thumbnail: (file, limitRead) => createThumbnail(file, limitRead, renderWithOneTransfer),
      thumbnailAndHash: (file, limitRead) => createThumbnail(file, limitRead, renderWithHash),
      hash: completeFile,
      upgrade: readMetadata,
    },
    computeHashUpdate,
  };
}
