// These tags are read without exifr 7.1.3, which decodes neither Windows-1252 nor UTF-16 comments.

import { decodeText, decodeUtf16, hasSignature } from '../bytes';
import { readNumber, readTagBytes } from '../tiff/directories';
import { isBoilerplate } from './boilerplate';
import { parseRating, parseText, parseTexts } from './values';

const WORD_TAG = {
  imageDescription: 0x010e,
  artist: 0x013b,
  rating: 0x4746,
  copyright: 0x8298,
  userComment: 0x9286,
  xpTitle: 0x9c9b,
  xpComment: 0x9c9c,
  xpAuthor: 0x9c9d,
  xpKeywords: 0x9c9e,
  xpSubject: 0x9c9f,
};
const CHARACTER_CODE_LENGTH = 8;

/** Writers disagree on the byte order, so a byte order mark or the zero bytes of ASCII decide. */
function decodeUnicodeComment(bytes, isTiffLittleEndian) {
  if (hasSignature(bytes, '\xff\xfe') || hasSignature(bytes, '\xfe\xff')) {
    return decodeUtf16(bytes.subarray(2), bytes[0] === 0xff);
  }
  const [evenZeroCount, oddZeroCount] = [0, 1].map(
    (parity) => bytes.filter((byte, index) => byte === 0 && index % 2 === parity).length,
  );
  const isClear = Math.abs(evenZeroCount - oddZeroCount) > 1;
  return decodeUtf16(bytes, isClear ? oddZeroCount > evenZeroCount : isTiffLittleEndian);
}

/** A UserComment starts with the name of its encoding, which some writers leave out. */
function decodeUserComment(bytes, isLittleEndian) {
  const text = bytes.subarray(CHARACTER_CODE_LENGTH);
  if (hasSignature(bytes, 'UNICODE')) {
    return decodeUnicodeComment(text, isLittleEndian);
  }
  if (hasSignature(bytes, 'JIS\0')) {
    return null;
  }
  return decodeText(hasSignature(bytes, 'ASCII') || bytes[0] <= 0x20 ? text : bytes);
}

async function readText(directory, tag, decode = decodeText) {
  const bytes = directory?.entries.has(tag) ? await readTagBytes(directory, tag) : null;
  return bytes && parseText(decode(bytes, directory.tiff.isLittleEndian));
}

/** Resolves with the metadata record of the text and the rating in EXIF directories. */
export async function readExifWords({ main, exif }, camera) {
  const readWindowsText = (tag) => readText(main, tag, (bytes) => decodeUtf16(bytes, true));
  const selectUserTexts = (...texts) =>
    parseTexts(texts).filter((text) => !isBoilerplate(text, camera));
  return {
    rating: parseRating(await readNumber(main, WORD_TAG.rating)),
    title: selectUserTexts(await readWindowsText(WORD_TAG.xpTitle))[0],
    descriptions: selectUserTexts(
      await readText(main, WORD_TAG.imageDescription),
      await readWindowsText(WORD_TAG.xpSubject),
    ),
    comments: selectUserTexts(
      await readText(exif, WORD_TAG.userComment, decodeUserComment),
      await readWindowsText(WORD_TAG.xpComment),
    ),
    otherKeywords: parseTexts((await readWindowsText(WORD_TAG.xpKeywords))?.split(';') ?? []),
    creator: (await readText(main, WORD_TAG.artist)) ?? (await readWindowsText(WORD_TAG.xpAuthor)),
    copyright: await readText(main, WORD_TAG.copyright),
  };
}
