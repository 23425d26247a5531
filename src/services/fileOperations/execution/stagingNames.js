import { getBaseName, splitFileName } from '@/core/paths';
import { toNfc } from '@/core/text';
import { replaceReservedCharacters } from '../fileNames';

// Each name is unique to an item. It keeps the extension, because an Android provider appends one
// that fits the type.

/** At 4 bytes each, this leaves room for the tag and the extension within 255 bytes. */
const MAX_STEM_CODE_POINT_COUNT = 48;

const buildTag = (operationId, item) => `proofsheet-${operationId.slice(0, 8)}-${item.position}`;

function splitItemName({ action, from, to, isDirectory }) {
  const name = getBaseName((action === 'write' ? to : from).path);
  return isDirectory ? { stem: name, extension: '' } : splitFileName(name);
}

/** The hidden name of a copy until it is verified. Recovery deletes it. */
export function getStagedCopyName(operationId, item) {
  return `.${buildTag(operationId, item)}-copy${splitItemName(item).extension}`;
}

/**
 * The name of an original between two renames. Recovery renames it, and never deletes it. It is
 * visible, so that the user finds the photo on a drive that the app never reaches again.
 */
export function getStagedOriginalName(operationId, item) {
  const { stem, extension } = splitItemName(item);
  const shortStem = [...stem].slice(0, MAX_STEM_CODE_POINT_COUNT).join('');
  return toNfc(`${shortStem} (${buildTag(operationId, item)})${extension}`);
}

/** Returns whether a step of `item` can give its original the staged name. */
export function mayStageOriginal({ action, from, to, kept }) {
  const changesName = action === 'move' && getBaseName(from.path) !== getBaseName(to.path);
  return Boolean(kept) || (changesName && from.sourceId === to.sourceId);
}

/**
 * Includes the name under which a provider that replaces characters stores it, and the hidden name
 * that an item journaled before user schema 8 can have left.
 */
export function listStagedOriginalNames(operationId, item) {
  const hiddenName = `.${buildTag(operationId, item)}-original${splitItemName(item).extension}`;
  const stagedName = getStagedOriginalName(operationId, item);
  return [stagedName, replaceReservedCharacters(stagedName), hiddenName];
}
