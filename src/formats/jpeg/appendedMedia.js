// The video and the depth map that Google's camera formats announce in XMP. Editors drop them but
// keep the XMP, so their bytes are checked.

import { findSignature, hasSignature } from '../bytes';
import { findPayloads, IDENTIFIER, isJpeg, MARKER } from '../containers/jpegSegments';
import { readOptionalPart } from '../corruption';

/** The namespaces are declared at the start of a packet. */
const EXTENDED_XMP_PREFIX_LENGTH = 4096;
const DEPTH_NAMESPACES = ['google.com/photos/1.0/depthmap', 'google.com/photos/dd/1.0/depthmap'];

/** Returns `{ semantic, mimeType, distance }` of each item; `distance` is from the file's end. */
function listContainerItems(xmpProperties) {
  const items = xmpProperties
    .getStructures('Container:Directory')
    .map((entry) => entry.getStructures('Container:Item')[0] ?? entry);
  let distance = 0;
  return items.reverse().map(({ getText }) => {
    distance += Number(getText('Item:Length') ?? 0);
    return { semantic: getText('Item:Semantic'), mimeType: getText('Item:Mime'), distance };
  });
}

async function startsAt(reader, distance, matches) {
  const bytes = await readOptionalPart(() => reader.read(reader.sizeBytes - distance, 8));
  return bytes !== null && matches(bytes);
}

async function hasVideo(reader, xmpProperties, items) {
  const distances = [
    items.find(({ mimeType }) => mimeType?.startsWith('video/'))?.distance,
    Number(xmpProperties.getText('GCamera:MicroVideoOffset')),
  ];
  for (const distance of distances.filter(Number.isInteger)) {
    if (await startsAt(reader, distance, (bytes) => hasSignature(bytes, 'ftyp', 4))) {
      return true;
    }
  }
  return false;
}

async function hasDepthMap(reader, segments, xmpProperties, items) {
  const depthItem = items.find(({ semantic }) => semantic === 'Depth');
  const hasDepthItem =
    Number.isInteger(depthItem?.distance) && (await startsAt(reader, depthItem.distance, isJpeg));
  if (hasDepthItem || xmpProperties.getText('GDepth:Data')) {
    return true;
  }
  const [extension] = findPayloads(segments, MARKER.app1, IDENTIFIER.extendedXmp);
  if (!extension) {
    return false;
  }
  const length = Math.min(extension.length, EXTENDED_XMP_PREFIX_LENGTH);
  const prefix = await reader.read(extension.position, length);
  return (
    xmpProperties.getText('GDepth:Format') !== undefined ||
    DEPTH_NAMESPACES.some((name) => findSignature(prefix, name) !== -1)
  );
}

/** Resolves with `{ hasMotion, hasDepth }`. `xmpProperties` can be null. */
export async function readAppendedMedia(reader, segments, xmpProperties) {
  if (!xmpProperties) {
    return { hasMotion: false, hasDepth: false };
  }
  const items = listContainerItems(xmpProperties);
  return {
    hasMotion: await hasVideo(reader, xmpProperties, items),
    hasDepth: await hasDepthMap(reader, segments, xmpProperties, items),
  };
}
