/**
 * The fields of a metadata record, which holds what one EXIF, XMP, IPTC or QuickTime block or one
 * sidecar says, and how the records of a file are merged.
 *
 * - `merge`: with 'first', the first record that has a value wins. With 'union', lists are united.
 * - `parts`: the value is an object, whose properties become the metadata fields.
 * - `fallback` names the record field that counts when no record has this one.
 * - `isReplacedBySidecar`: a list in an XMP sidecar replaces the embedded one, because an item that
 *   was removed in the sidecar is still embedded in the RAW file.
 * - `repeats` names the fields whose texts editors copy into this list. They are listed once.
 */
export const METADATA_FIELDS = [
  {
    name: 'captureTime',
    merge: 'first',
    parts: ['takenAt', 'takenAtSubseconds', 'takenAtOffset', 'takenAtSource'],
    // When the file was made or scanned.
    fallback: 'creationTime',
  },
  { name: 'camera', merge: 'first' },
  { name: 'lens', merge: 'first' },
  { name: 'iso', merge: 'first' },
  { name: 'aperture', merge: 'first' },
  { name: 'exposureSec', merge: 'first' },
  { name: 'focalLengthMm', merge: 'first' },
  { name: 'hasMakerNote', merge: 'first' },
  { name: 'location', merge: 'first', parts: ['lat', 'lon', 'altitudeM'] },
  { name: 'rating', merge: 'first' },
  { name: 'iptcKeywords', merge: 'union', isReplacedBySidecar: true },
  { name: 'iptcCaption', merge: 'first' },
  { name: 'title', merge: 'first' },
  { name: 'descriptions', merge: 'union', repeats: ['iptcCaption', 'title'] },
  { name: 'comments', merge: 'union', repeats: ['iptcCaption', 'title', 'descriptions'] },
  { name: 'otherKeywords', merge: 'union', isReplacedBySidecar: true, repeats: ['iptcKeywords'] },
  { name: 'people', merge: 'union', isReplacedBySidecar: true },
  { name: 'city', merge: 'first' },
  { name: 'state', merge: 'first' },
  { name: 'country', merge: 'first' },
  { name: 'creator', merge: 'first' },
  { name: 'copyright', merge: 'first' },
];
