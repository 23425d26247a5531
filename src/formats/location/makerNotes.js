// The tag numbers are those of ExifTool's Nikon.pm and Panasonic.pm.

import { decodeLatin1, hasSignature } from '../bytes';
import { readOptionalPart } from '../corruption';
import { readNikonDirectory } from '../raw/makerNotes';
import { readDirectory } from '../tiff/directories';
import { KIND, sliceRange } from './regions';

const PANASONIC_SIGNATURE = 'Panasonic\0\0\0';
/** Panasonic fills the place fields of a photo without a position with "---". */
const PLACE_TEXT_PATTERN = /[^\0\s-]/;

/** These makers' notes hold no coordinates. Apple's holds the HDR headroom and the Live Photo id. */
const KNOWN_MAKE_PATTERN =
  /^(apple|canon|fujifilm|nikon|olympus|om digital|panasonic|pentax|sony)/i;

async function readPanasonicDirectory(tiff, position) {
  const header = await tiff.reader.readAtMost(position, PANASONIC_SIGNATURE.length);
  return hasSignature(header, PANASONIC_SIGNATURE)
    ? readDirectory(tiff, position + PANASONIC_SIGNATURE.length)
    : null;
}

/** Cameras with a receiver look up place names. `textOffset` skips the header of the value. */
const PLACE_LAYOUTS = [
  { makePattern: /^nikon/i, read: readNikonDirectory, tags: [0x39], textOffset: 9 },
  {
    makePattern: /^(panasonic|leica)/i,
    read: readPanasonicDirectory,
    tags: [0x67, 0x69, 0x6b, 0x6d, 0x6f, 0x80],
    textOffset: 0,
  },
];

async function inspectPlaceNames(tiff, note, { read, tags, textOffset }) {
  const directory = await readOptionalPart(() => read(tiff, note.position));
  for (const entry of tags.flatMap((tag) => directory?.entries.get(tag) ?? [])) {
    const value = sliceRange(directory.tiff.reader, entry);
    const text = decodeLatin1(await value.slice(textOffset).readAll());
    value.erase(PLACE_TEXT_PATTERN.test(text) ? KIND.location : KIND.opaque);
  }
}

/** Inspects the maker note that the entry `note` points to. */
export async function inspectMakerNote(tiff, note, make) {
  const layout = PLACE_LAYOUTS.find(({ makePattern }) => makePattern.test(make));
  if (layout) {
    await inspectPlaceNames(tiff, note, layout);
  }
  // A RAW converter needs the note of every format but DNG.
  if (!KNOWN_MAKE_PATTERN.test(make) && !tiff.reader.options.needsMakerNote) {
    sliceRange(tiff.reader, note).erase(KIND.opaque);
  }
}
