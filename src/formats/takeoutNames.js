// The names that Google Takeout gives to the JSON sidecar of a photo: the photo's name, in newer
// exports ".supplemental-metadata", cut to 46 UTF-16 units, then a copy number and ".json".

import { splitFileName } from '@/core/paths';

const SUPPLEMENT_SUFFIX = '.supplemental-metadata';
const MAX_BASE_LENGTH = 46;
/** Takeout cuts the name of a photo to this length, which can cut its edit suffix. */
const MAX_MEDIA_NAME_LENGTH = 51;
const COPY_NUMBER_PATTERN = /\(\d+\)$/;
const EDIT_SUFFIXES = [
  ...['-edited', '-bearbeitet', '-modifié', '-modificato', '-bewerkt', '-edytowane', '-editado'],
  ...['-ha editado', '-editat', '-編集済み', '-编辑', '-изменено'],
];
const LIVE_PHOTO_VIDEO_PATTERN = /^\.(mov|mp4)$/i;
const LIVE_PHOTO_STILL_EXTENSIONS = ['.heic', '.heif', '.jpg', '.jpeg'];

function buildNames(bases, copyNumber) {
  // The uncut form is what renameTakeoutSidecar writes.
  const cutBases = bases.map((base) => base.slice(0, MAX_BASE_LENGTH));
  return [...new Set([...bases, ...cutBases])].map((base) => `${base}${copyNumber}.json`);
}

/** Returns `stem` without its edit suffix, or null when it has none. */
function removeEditSuffix(stem, extension) {
  const suffixIndex = stem.lastIndexOf('-');
  const ending = stem.slice(suffixIndex).toLowerCase();
  const isCut = stem.length + extension.length >= MAX_MEDIA_NAME_LENGTH;
  const isEdited = EDIT_SUFFIXES.some((suffix) =>
    isCut ? suffix.startsWith(ending) : suffix === ending,
  );
  return suffixIndex > 0 && isEdited ? stem.slice(0, suffixIndex) : null;
}

/** Returns the `{ stem, copyNumber }` that the photo can have had in the library, literal first. */
function listOriginals(stem, extension, copyNumber = '') {
  const [numberSuffix] = (copyNumber === '' && COPY_NUMBER_PATTERN.exec(stem)) || [];
  const uneditedStem = removeEditSuffix(stem, extension);
  const originals = [{ stem, copyNumber }];
  if (numberSuffix) {
    originals.push(...listOriginals(stem.slice(0, -numberSuffix.length), extension, numberSuffix));
  } else if (uneditedStem) {
    originals.push(...listOriginals(uneditedStem, extension, copyNumber));
  }
  return originals;
}

/**
 * Returns lists of the names that the sidecar of `fileName` can have. The first list with a name
 * that exists applies: an edited copy and the video of a Live Photo can have a sidecar of their
 * own, and otherwise share that of the original.
 */
export function listTakeoutNames(fileName) {
  const { stem: fileStem, extension } = splitFileName(fileName.normalize('NFC'));
  const extensions = LIVE_PHOTO_VIDEO_PATTERN.test(extension)
    ? [extension, ...LIVE_PHOTO_STILL_EXTENSIONS]
    : [extension];
  const originals = listOriginals(fileStem, extension);
  return [
    ...extensions.flatMap((ownerExtension) =>
      originals.map(({ stem, copyNumber }) =>
        buildNames([stem + ownerExtension + SUPPLEMENT_SUFFIX, stem + ownerExtension], copyNumber),
      ),
    ),
    // A photo that was uploaded without an extension. "a.json" alone could be any program's file.
    ...originals.map(({ stem, copyNumber }) => buildNames([stem + SUPPLEMENT_SUFFIX], copyNumber)),
  ];
}

/** The new name is not cut, because photos that are numbered in one batch would then share it. */
export function renameTakeoutSidecar(sidecarName, newOwnerName) {
  const hasSupplementSuffix = /\.supp[a-z-]*(\(\d+\))?\.json$/i.test(sidecarName);
  return `${newOwnerName}${hasSupplementSuffix ? SUPPLEMENT_SUFFIX : ''}.json`;
}
