import { CodedError } from '@/core/errors';
import { hasSignature } from '../bytes';
import { getOtherRawFormat } from '../mediaTypes';

const TRANSPORT_SYNC_BYTE = 0x47;

/** Camcorders put a time code of four bytes before each packet of 188. */
function isTransportStream(header) {
  return [0, 4].some((prefixLength) =>
    [0, 1, 2].every(
      (index) => header[prefixLength + index * (prefixLength + 188)] === TRANSPORT_SYNC_BYTE,
    ),
  );
}

function matchSignatures(...signatures) {
  return (header) => signatures.some((signature) => hasSignature(header, signature));
}

const OPAQUE_FORMATS = [
  { format: 'mts', mediaType: 'video', matches: isTransportStream },
  { format: 'mpg', mediaType: 'video', matches: matchSignatures('\0\0\x01\xba', '\0\0\x01\xb3') },
  {
    format: 'wmv',
    mediaType: 'video',
    matches: matchSignatures('\x30\x26\xb2\x75\x8e\x66\xcf\x11'),
  },
  { format: 'jxl', mediaType: 'image', matches: matchSignatures('\xff\x0a', '\0\0\0\x0cJXL ') },
];

/** Returns the container fields of a format that is recognized, but whose structure is not read. */
export function identifyOpaqueFormat(header, fileName) {
  const { format, mediaType } = OPAQUE_FORMATS.find(({ matches }) => matches(header)) ?? {};
  if (format) {
    return { format, mediaType };
  }
  // The old RAW formats have many layouts, some without a signature.
  const rawFormat = getOtherRawFormat(fileName);
  if (rawFormat) {
    return { format: rawFormat, isRaw: true, isLossless: true };
  }
  throw new CodedError('UNSUPPORTED_FORMAT', `File ${fileName} has no known signature`);
}
