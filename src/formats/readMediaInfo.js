import { CodedError } from '@/core/errors';
import { createCorruptionError, readOptionalPart } from './corruption';
import { MAX_IMAGE_BYTES, MAX_PIXEL_COUNT } from './limits';
import { isDecodeFailureExpected } from './mediaTypes';
import { parseExif } from './metadata/exif';
import { readExifWords } from './metadata/exifWords';
import { parseIptc } from './metadata/iptc';
import { mergeRecords } from './metadata/mergeRecords';
import { buildXmpRecord } from './metadata/xmp';
import { parseXmpProperties } from './metadata/xmpProperties';
import { applyOrientation } from './orientation';
import { readContainer } from './readContainer';

/** What a container can say about its content, and the values for one that does not. */
const DEFAULT_FACTS = {
  mediaType: 'image',
  isRaw: false,
  durationSec: null,
  isHdr: false,
  hasMotion: false,
  hasDepth: false,
  hasAlpha: false,
  isAnimated: false,
  isLossless: false,
  bitDepth: null,
  jpegQuality: null,
  lacksEndMarker: false,
};

const hasSize = ({ width, height }) => width > 0 && height > 0;

function assertWithinLimits(container, sizeBytes) {
  const { format, mediaType, width, height } = container;
  if (!hasSize(container) && !isDecodeFailureExpected(format)) {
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

/** Resolves with the metadata records of `container`, in the order of their precedence. */
async function readRecords(container, exif) {
  const { xmp, iptc } = container;
  const xmpProperties = container.xmpProperties ?? (xmp && parseXmpProperties(xmp));
  const records = [
    exif,
    container.record,
    xmpProperties && buildXmpRecord(xmpProperties),
    iptc && (await readOptionalPart(() => parseIptc(iptc))),
    // Editors keep their words in XMP, and can leave older ones in EXIF.
    exif && (await readOptionalPart(() => readExifWords(container.exif, exif.camera))),
    container.textRecord,
  ];
  return records.filter(Boolean);
}

/**
 * Reads a file's format, displayed size and metadata through `readRange(position, length)`.
 * `header` is at least its first HEADER_BYTES. `width` and `height` can be null for a format that
 * isDecodeFailureExpected accepts. Rejects with EMPTY_FILE, UNSUPPORTED_FORMAT, CORRUPT_FILE,
 * INCOMPLETE_FILE, FILE_TOO_LARGE or TOO_MANY_PIXELS; errors of `readRange` pass through unchanged.
 */
export async function readMediaInfo({ readRange, sizeBytes, header, fileName }) {
  const container = await readContainer({ readRange, sizeBytes, header, fileName });
  assertWithinLimits(container, sizeBytes);

  const exif = container.exif && (await readOptionalPart(() => parseExif(container.exif)));
  const orientation = container.orientation ?? exif?.orientation ?? 1;
  const preview = container.previews?.[container.previews.length - 1];
  const facts = Object.entries(DEFAULT_FACTS).map(([name, defaultValue]) => [
    name,
    container[name] ?? defaultValue,
  ]);
  return {
    format: container.format,
    ...Object.fromEntries(facts),
    ...(hasSize(container)
      ? applyOrientation(container, orientation)
      : { width: null, height: null }),
    orientation,
    preview: preview ? { position: preview.position, length: preview.length } : null,
    metadata: mergeRecords(await readRecords(container, exif)),
  };
}
