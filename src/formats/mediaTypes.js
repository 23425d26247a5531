import { splitFileName } from '@/core/paths';

const RAW_EXTENSIONS = ['cr2', 'cr3', 'nef', 'nrw', 'arw', 'dng', 'raf', 'orf', 'rw2', 'pef'];
const IMAGE_EXTENSIONS = [
  ...['jpg', 'jpeg', 'jpe', 'jfif', 'png', 'heic', 'heif', 'hif', 'webp', 'tif', 'tiff', 'gif'],
  ...RAW_EXTENSIONS,
];
const VIDEO_EXTENSIONS = ['mp4', 'mov', 'm4v', '3gp', '3g2'];

const MEDIA_TYPES_BY_EXTENSION = new Map([
  ...IMAGE_EXTENSIONS.map((extension) => [extension, 'image']),
  ...VIDEO_EXTENSIONS.map((extension) => [extension, 'video']),
]);

function getExtension(fileName) {
  return splitFileName(fileName).extension.slice(1).toLowerCase();
}

/** Returns 'image', 'video' or null, by the extension of `fileName`. */
export function getMediaType(fileName) {
  return MEDIA_TYPES_BY_EXTENSION.get(getExtension(fileName)) ?? null;
}

export function hasRawExtension(fileName) {
  return RAW_EXTENSIONS.includes(getExtension(fileName));
}
