import { z } from 'zod';
import { CodedError } from '@/core/errors';
import { splitFileName } from '@/core/paths';
import { getSharedStem } from '@/formats/companions';
import { toSampleStem } from './namePattern';

const MAX_NAME_BYTES = 255;
/** Room for a counter and the extensions of a sidecar. */
const LONGEST_TAIL = ' 0000000.jpeg.xmp';
const INVALID_CHARACTER_PATTERN = /[/\\:*?"<>|]/;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f-\u009f]/;
const FAT_RESERVED_PATTERN = /[\u0000-\u001f\u007f/\\:*?"<>|]/g;

/** Returns `name` as a source with `replacesCharacters` stores it. */
export const replaceReservedCharacters = (name) => name.replace(FAT_RESERVED_PATTERN, '_');

export function normalizeName(text) {
  return text.normalize('NFC').trim();
}

/** A UTF-16 code unit takes at most 3 bytes, so most names need not be encoded. */
function isTooLong(name) {
  return name.length * 3 > MAX_NAME_BYTES && new TextEncoder().encode(name).length > MAX_NAME_BYTES;
}

function findCharacterError(stem) {
  const [character] = INVALID_CHARACTER_PATTERN.exec(stem) ?? [];
  if (character) {
    return { code: 'NAME_INVALID_CHARACTER', details: { character } };
  }
  return CONTROL_CHARACTER_PATTERN.test(stem) ? { code: 'NAME_CONTROL_CHARACTER' } : null;
}

function findFormError(name) {
  if (name.startsWith('.')) {
    return { code: 'NAME_LEADING_DOT' };
  }
  // FAT volumes and SMB shares drop a trailing dot.
  if (name.endsWith('.')) {
    return { code: 'NAME_TRAILING_DOT' };
  }
  return isTooLong(name) ? { code: 'NAME_TOO_LONG' } : null;
}

/** Returns `{ code, details }` for why `stem` followed by `extension` is no valid name, or null. */
function findNameError(stem, extension = '') {
  if (stem === '') {
    return { code: 'NAME_EMPTY' };
  }
  return findCharacterError(stem) ?? findFormError(stem + extension);
}

function throwNameError(name, nameError) {
  if (nameError) {
    const { code, details } = nameError;
    throw new CodedError(code, `Name ${name} is invalid, code ${code}`, { details });
  }
}

/** Returns `text` as the stem of a name, or throws the code of findNameError. */
export function parseStem(text, extension = '') {
  const stem = normalizeName(text);
  throwNameError(stem + extension, findNameError(stem, extension));
  return stem;
}

/**
 * Throws if a pattern has made `name` hidden or too long. Its characters are not checked: those of
 * the pattern have been, and the others come from a name that a volume already holds.
 */
export function assertGeneratedName(name) {
  throwNameError(name, findFormError(name));
}

/** Returns the result of findNameError for the text of a name pattern. */
export function findPatternError(pattern) {
  return findNameError(toSampleStem(normalizeName(pattern)), LONGEST_TAIL);
}

function createNameSchema(findError, formatError) {
  return z
    .string()
    .transform(normalizeName)
    .superRefine((text, context) => {
      const nameError = findError(text);
      if (nameError) {
        context.addIssue({ code: 'custom', message: formatError(nameError) });
      }
    });
}

/** The form schema of a stem. `formatError` turns the result of findNameError into a message. */
export function createStemSchema(extension, formatError) {
  return createNameSchema((stem) => findNameError(stem, extension), formatError);
}

export const createPatternSchema = (formatError) => createNameSchema(findPatternError, formatError);

/** Returns the suffix of "Keep both": none for `copyNumber` 1, then " (2)", " (3)". */
export function getCopySuffix(copyNumber) {
  return copyNumber === 1 ? '' : ` (${copyNumber})`;
}

/** Returns what follows the stem that a file shares with its companions: ".jpg", ".jpg.xmp". */
export const getExtensions = (name) => name.slice(getSharedStem(name).length);

/** Returns `stem` without an extension that the user typed although one of `names` keeps it. */
export function removeTypedExtension(stem, names) {
  const toKind = (name) => splitFileName(name).extension.toLowerCase().replace('.jpeg', '.jpg');
  const isTyped = toKind(stem) !== '' && names.some((name) => toKind(name) === toKind(stem));
  return isTyped ? splitFileName(stem).stem.trim() : stem;
}

/** Returns a valid directory name for a label that need not be one, such as "Card: 2024". */
export function toDirectoryName(label) {
  const isInvalid = (character) =>
    INVALID_CHARACTER_PATTERN.test(character) || CONTROL_CHARACTER_PATTERN.test(character);
  const name = [...label].map((character) => (isInvalid(character) ? '_' : character)).join('');
  return parseStem(name.replace(/^\.|\.$/g, '_'));
}
