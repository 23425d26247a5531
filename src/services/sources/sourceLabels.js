import { CodedError } from '@/core/errors';
import { getBaseName, getParentPath } from '@/core/paths';
import { foldText } from '@/core/text';

export const MAX_LABEL_LENGTH = 60;

/** Volume ids, UUIDs and the fixed names that Android and iOS give to a storage root. */
const SYSTEM_NAME_PATTERN = /^(.*[\da-f]{4}-[\da-f]{4}.*|primary|File Provider Storage)$/i;

function isNameTaken(name, otherSources) {
  return otherSources.some((source) => foldText(source.name) === foldText(name));
}

/**
 * Returns the label of `source`: its own if it has one, null if its directory's name is distinct,
 * and otherwise that name with the parent directory's name or a number.
 */
export function selectLabel({ label = null, directoryName, locationKey }, otherSources) {
  if (label !== null || !isNameTaken(directoryName, otherSources)) {
    return label;
  }
  const parentPath = getParentPath(locationKey);
  const parentName = getBaseName(parentPath);
  // The first segment of a locationKey identifies a provider, and is no directory.
  const hasParentName = parentPath.includes('/') && !SYSTEM_NAME_PATTERN.test(parentName);
  const numbers = otherSources.map((_, index) => index + 2);
  return [...(hasParentName ? [parentName] : []), ...numbers]
    .map((suffix) => `${directoryName} (${suffix})`)
    .find((name) => !isNameTaken(name, otherSources));
}

/** Returns the label for what the user typed, or throws if it is empty or not distinct. */
export function parseLabel(text, otherSources) {
  const label = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (label === '' || label.length > MAX_LABEL_LENGTH) {
    throw new CodedError('LABEL_INVALID', `label has length ${label.length}`, {
      details: { maxLength: MAX_LABEL_LENGTH },
    });
  }
  if (isNameTaken(label, otherSources)) {
    throw new CodedError('LABEL_TAKEN', `Another source has the name ${label}`);
  }
  return label;
}
