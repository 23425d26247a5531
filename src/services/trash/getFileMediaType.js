import { getBaseName } from '@/core/paths';
import { getMediaType } from '@/formats/mediaTypes';

/** Returns image, video or null. macOS writes "._a.jpg" for the attributes of a.jpg. */
export function getFileMediaType(path) {
  const name = getBaseName(path);
  return name.startsWith('._') ? null : getMediaType(name);
}
