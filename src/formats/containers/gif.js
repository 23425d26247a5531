import { findSignature, readUint } from '../bytes';
import { HEADER_BYTES } from '../limits';

const XMP_EXTENSION_SIGNATURE = '\x21\xff\x0bXMP DataXMP';
/** The packet is stored as plain text, followed by a trailer that starts with these bytes. */
const XMP_TRAILER_SIGNATURE = '\x01\xff\xfe';

function findXmp(header) {
  const extensionOffset = findSignature(header, XMP_EXTENSION_SIGNATURE);
  if (extensionOffset === -1) {
    return null;
  }
  const start = extensionOffset + XMP_EXTENSION_SIGNATURE.length;
  const end = findSignature(header, XMP_TRAILER_SIGNATURE, start);
  return end === -1 ? null : header.subarray(start, end);
}

export async function readGif(reader) {
  const header = await reader.readAtMost(0, HEADER_BYTES);
  return {
    format: 'gif',
    width: readUint(header, 6, 2, true),
    height: readUint(header, 8, 2, true),
    xmp: findXmp(header),
  };
}
