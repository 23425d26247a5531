import { CodedError } from '@/core/errors';
import { createCorruptionError, readOptionalPart } from './corruption';
import { MAX_IMAGE_BYTES, MAX_PIXEL_COUNT } from './limits';
import { parseExif } from './metadata/exif';
import { parseIptc } from './metadata/iptc';
import { mergeRecords } from './metadata/mergeRecords';
import { parseXmp } from './metadata/xmp';
import { applyOrientation } from './orientation';
import { readContainer } from './readContainer';

function assertWithinLimits({ mediaType, width, height }, sizeBytes) {
  if (!(width > 0 && height > 0)) {
    throw createCorruptionError(`width ${width} and height ${height} must be positive`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `width ${width} by height ${height} exceeds ${MAX_PIXEL_COUNT} pixels`;
    throw new CodedError('TOO_MANY_PIXELS', message);
  }
  if (mediaType !== 'video' && sizeBytes > MAX_IMAGE_BYTES) {
    throw new CodedError('FILE_TOO_LARGE', `sizeBytes ${sizeBytes} exceeds ${MAX_IMAGE_BYTES}`);
  }
}

/**
 * Reads a file's format, displayed size and metadata through `readRange(position, length)`.
 * `header` is its first HEADER_BYTES. Rejects with EMPTY_FILE, UNSUPPORTED_FORMAT, CORRUPT_FILE,
 * FILE_TOO_LARGE or TOO_MANY_PIXELS; errors of `readRange` pass through unchanged.
 */
export async function readMediaInfo({ readRange, sizeBytes, header, fileName }) {
  const container = await readContainer({ readRange, sizeBytes, header, fileName });
  assertWithinLimits(container, sizeBytes);

  const exif = container.exif && (await readOptionalPart(() => parseExif(container.exif)));
  const xmp = container.xmp && parseXmp(container.xmp);
  const iptc = container.iptc && (await readOptionalPart(() => parseIptc(container.iptc)));
  const orientation = container.orientation ?? exif?.orientation ?? 1;
  const preview = container.previews?.[container.previews.length - 1];
  return {
    format: container.format,
    mediaType: container.mediaType ?? 'image',
    isRaw: container.isRaw ?? false,
    ...applyOrientation(container, orientation),
    orientation,
    isHdr: container.isHdr ?? false,
    durationSec: container.durationSec ?? null,
    preview: preview ? { position: preview.position, length: preview.length } : null,
    metadata: mergeRecords([exif, container.record, xmp, iptc].filter(Boolean)),
  };
}
