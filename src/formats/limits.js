// docs/formats.md states these limits.

const KIB = 1024;
const MIB = 1024 * KIB;
const GIB = 1024 * MIB;

/** The length of the `header` that callers of readMediaInfo have read. */
export const HEADER_BYTES = 64 * KIB;

export const MAX_IMAGE_BYTES = 4 * GIB;
export const MAX_PIXEL_COUNT = 1_000_000_000;
export const MAX_PREVIEW_BYTES = 48 * MIB;
/** One EXIF, XMP or IPTC block, after decompression. */
export const MAX_BLOCK_BYTES = 2 * MIB;
/** One XMP packet is parsed in one step that holds the thread. Namespaces count as tags. */
export const MAX_XMP_BYTES = 256 * KIB;
export const MAX_XML_TAG_COUNT = 20_000;
export const MAX_XML_NAME_COUNT = 1000;
export const MAX_XML_FAULT_COUNT = 16;
export const MAX_TAKEOUT_BYTES = 256 * KIB;
/** A JPEG without an end marker is checked in memory. */
export const MAX_UNTERMINATED_JPEG_BYTES = 128 * MIB;

/** The range reads of one readMediaInfo call. */
export const MAX_READ_COUNT = 256;
export const MAX_READ_BYTES = 32 * MIB;
/** Segments, chunks, boxes or entries in one list. */
export const MAX_ELEMENT_COUNT = 4096;
export const MAX_TIFF_DIRECTORY_COUNT = 32;

/** One block or sample table that location removal reads whole. */
export const MAX_INSPECTED_BLOCK_BYTES = 32 * MIB;

/** TIFF decoding in JavaScript. */
export const MAX_TIFF_PIXEL_COUNT = 64_000_000;
export const MAX_TIFF_BLOCK_COUNT = 65_536;
/** One compressed strip or tile, before and after decompression. */
export const MAX_TIFF_BLOCK_BYTES = 96 * MIB;
/** A JPEG strip or tile is decoded in one step, which holds the thread. */
export const MAX_TIFF_JPEG_BLOCK_PIXEL_COUNT = 1024 * 1024;
