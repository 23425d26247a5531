import { splitFileName } from '@/core/paths';

/** RAW formats with a reader that finds their embedded JPEG. */
const COMMON_RAW_EXTENSIONS = 'cr2 cr3 nef nrw arw dng raf orf rw2 pef'.split(' ');
const OTHER_RAW_EXTENSIONS = [
  ...'3fr crw dcr erf fff gpr iiq k25 kdc mef'.split(' '),
  ...'mos mrw ori raw rwl sr2 srf srw x3f'.split(' '),
];
const IMAGE_EXTENSIONS = [
  ...'jpg jpeg jpe jfif png heic heif hif webp tif tiff gif avif bmp jxl psd psb'.split(' '),
  ...COMMON_RAW_EXTENSIONS,
  ...OTHER_RAW_EXTENSIONS,
];
const VIDEO_EXTENSIONS = [
  ...'mp4 mov m4v 3gp 3g2'.split(' '),
  ...'avi mts m2ts m2t mpg mpeg mpe vob wmv mkv webm'.split(' '),
];

/** The formats that every supported phone shows, with its own decoder or with the app's. */
const ALWAYS_DECODABLE_FORMATS = new Set([
  ...'jpeg png heic webp tiff gif mp4 mov m4v 3gp'.split(' '),
  ...COMMON_RAW_EXTENSIONS,
]);

const FULLY_READ_FORMATS = new Set('jpeg png heic webp tiff gif avif bmp'.split(' '));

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

/** Returns the extension of a RAW format that has no reader of its own, such as 'srw', or null. */
export function getOtherRawFormat(fileName) {
  const extension = getExtension(fileName);
  return OTHER_RAW_EXTENSIONS.includes(extension) ? extension : null;
}

export function hasRawExtension(fileName) {
  return (
    COMMON_RAW_EXTENSIONS.includes(getExtension(fileName)) || getOtherRawFormat(fileName) !== null
  );
}

/**
 * Returns whether a thumbnail of `format`, a value of readMediaInfo, reads about the whole file.
 * That of a video or a RAW file reads a small part.
 */
export function isFullyReadByDecoder(format) {
  return FULLY_READ_FORMATS.has(format);
}

/**
 * Returns whether a phone may lack a decoder for `format`, a value of readMediaInfo. DECODE_FAILED
 * then does not mean that the file is damaged.
 */
export function isDecodeFailureExpected(format) {
  return format !== null && !ALWAYS_DECODABLE_FORMATS.has(format);
}
