import { getBaseName } from '@/core/paths';
import { createItemError } from '../items';
import { getSibling } from '../locations';
import { getStagedCopyName, getStagedOriginalName } from './stagingNames';

/** Returns whether the sidecar of a write item is the one that its plan read, or is still absent. */
export async function isSidecarAsPlanned(disk, { to, replacedHash }) {
  if (replacedHash === null) {
    return (await disk.findEquivalentNames(to)).length === 0;
  }
  return (await disk.hasEntry(to)) && (await disk.hashFile(to)) === replacedHash;
}

export async function isSidecarWritten(disk, { to, content }) {
  return (await disk.hasEntry(to)) && disk.hasText(to, content);
}

/**
 * Gives the sidecar `item.to` its `content`. No provider replaces a file in one call, so the old
 * sidecar has the staged name while the verified new one takes its place.
 */
export async function writeSidecar({ disk, operationId }, item) {
  const { to, content, replacedHash } = item;
  const staged = await disk.writeText(
    getSibling(to, getStagedCopyName(operationId, item)),
    content,
  );
  if (!(await disk.hasText(staged, content))) {
    throw createItemError('COPY_MISMATCH', item);
  }
  const oldSidecar =
    replacedHash !== null && (await disk.renameEntry(to, getStagedOriginalName(operationId, item)));
  if (oldSidecar && (await disk.hashFile(oldSidecar)) !== replacedHash) {
    throw createItemError('FILE_CHANGED', item);
  }
  const written = await disk.renameEntry(staged, getBaseName(to.path));
  if (written.path !== to.path) {
    // Another program has written a sidecar, and the provider chose a free name.
    await disk.deleteEntry(written);
    throw createItemError('FILE_CHANGED', item);
  }
  if (oldSidecar) {
    await disk.deleteEntry(oldSidecar);
  }
}

/** Deletes the old sidecar that an interrupted write left beside the complete new one. */
export async function removeReplacedSidecar({ disk, operationId }, item) {
  const oldSidecar = getSibling(item.to, getStagedOriginalName(operationId, item));
  if ((await disk.hasEntry(oldSidecar)) && (await isSidecarWritten(disk, item))) {
    await disk.deleteEntry(oldSidecar);
  }
}
