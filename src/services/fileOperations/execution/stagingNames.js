import { getBaseName, splitFileName } from '@/core/paths';

// Both names are hidden and unique to an item. They keep the extension, because an Android
// provider appends one that fits the type.

function buildName(operationId, item, role) {
  const extension = item.isDirectory ? '' : splitFileName(getBaseName(item.from.path)).extension;
  return `.proofsheet-${operationId.slice(0, 8)}-${item.position}-${role}${extension}`;
}

/** The name of a copy until it is verified. Recovery deletes it. */
export const getStagedCopyName = (operationId, item) => buildName(operationId, item, 'copy');

/** The name of an original between two renames. Recovery renames it, and never deletes it. */
export const getStagedOriginalName = (operationId, item) =>
  buildName(operationId, item, 'original');
