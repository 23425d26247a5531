// An assessment is `{ reason, advantages }`. A null reason allows the mark.

/** Members with one of these reasons are no duplicates of the kept file, and cannot be marked. */
export const LOCKING_REASONS = ['unmatched', 'companionOfKept'];

/** These reasons follow from a file's bytes, so they hold for each of its identical copies. */
export const CONTENT_REASONS = [
  'captureTime',
  'difference',
  'document',
  'format',
  'frames',
  'unproven',
];

/** How a member can be better than the kept file, in display order. Its reason is then `better`. */
export const ADVANTAGES = [
  'resolution',
  'original',
  'quality',
  'lossless',
  'bitDepth',
  'hdr',
  'motion',
  'depth',
  'transparency',
  'animation',
  'date',
  'camera',
  'location',
  'keywords',
  'rating',
  'caption',
  'people',
  'sidecar',
  'companion',
];
