import { EVENTS } from '@/core/events';
import { toFileId, toSidecarVersion } from '@/core/fileIdentity';
import { getBaseName } from '@/core/paths';
import { buildLocationColumns, toDisplayDate } from '@/database/fileRows';
import {
  buildDirectoryUpsert,
  buildFileDelete,
  buildFileInsert,
} from '@/database/listingRepository';
import { buildRowMove, buildSidecarMove } from '@/database/relocationRepository';
import { getSidecarKind } from '@/formats/companions';
import { getMediaType } from '@/formats/mediaTypes';
import { isSameVersion } from '../createDiskView';
import { getParent, getSibling } from '../locations';

const getRowVersion = (file) => ({ sizeBytes: file.sizeBytes, mtime: file.providerMtime });

/**
 * The row keeps its date where the provider gave the file a new mtime. A row that was already out
 * of date at `version` keeps its old mtime instead, so that the next scan reads the file.
 */
function buildDateColumns(file, version, entry) {
  if (!isSameVersion(getRowVersion(file), version) || entry.mtime === file.providerMtime) {
    return {};
  }
  return {
    mtime: entry.mtime,
    original_mtime: file.mtime === entry.mtime ? null : file.mtime,
    display_date: toDisplayDate({ takenAt: file.takenAt, mtime: file.mtime ?? entry.mtime }),
  };
}

/**
 * Collects changes to the index for one transaction. Rows are found by location, so a change is
 * safe to repeat, also after a scan has seen the disk in between. `filesById` holds the rows at the
 * locations of the files that change.
 */
export function createIndexBatch({
  database,
  disk,
  events,
  filesById,
  relocationRepository,
  sources,
  thumbnails,
}) {
  const statements = [];
  const staleThumbnailNames = [];
  const rowIdsBySource = new Map();
  const directoryIds = new Set();

  const findFile = (location) => filesById.get(toFileId(location));

  function recordChange(sourceId, rowIds = []) {
    rowIdsBySource.set(sourceId, [...(rowIdsBySource.get(sourceId) ?? []), ...rowIds]);
  }

  async function readListedEntry(location) {
    const entry = await disk.requireEntry(location);
    const relativeUri = sources.toRelativeUri(location.sourceId, entry.uri);
    return { ...entry, ...location, name: getBaseName(location.path), relativeUri };
  }

  /** Adds the rows of `directory` and its ancestors. */
  async function addDirectory(directory) {
    if (directoryIds.has(toFileId(directory))) {
      return;
    }
    directoryIds.add(toFileId(directory));
    statements.push(buildDirectoryUpsert(await readListedEntry(directory)));
    recordChange(directory.sourceId);
    await addDirectory(getParent(directory));
  }

  function removeRow({ rowId, sourceId, thumbnailName }) {
    statements.push(buildFileDelete([rowId]));
    staleThumbnailNames.push(thumbnailName);
    recordChange(sourceId, [rowId]);
  }

  function removeFile(location) {
    const file = findFile(location);
    if (file) {
      removeRow(file);
    }
  }

  async function addPendingRow(entry) {
    await addDirectory(getParent(entry));
    statements.push(buildFileInsert({ ...entry, mediaType: getMediaType(entry.name) }));
  }

  /** Removes any other row at `entry`, and returns the columns that `file` has there. */
  async function prepareTarget({ file, targetFile, entry, version }) {
    await addDirectory(getParent(entry));
    if (targetFile && targetFile.rowId !== file.rowId) {
      removeRow(targetFile);
    }
    return { ...buildLocationColumns(entry), ...buildDateColumns(file, version, entry) };
  }

  async function moveRow(transfer) {
    const { rowId, sourceId } = transfer.file;
    statements.push(...buildRowMove(rowId, await prepareTarget(transfer)));
    recordChange(sourceId, [rowId]);
  }

  /** A thumbnail that cannot be copied is rendered again, through a pending row. */
  async function copyRow(transfer) {
    const { file, targetFile, entry } = transfer;
    const isAlreadyIndexed = targetFile && isSameVersion(getRowVersion(targetFile), entry);
    if (isAlreadyIndexed) {
      return;
    }
    const columns = await prepareTarget(transfer);
    const [thumbnail] = await Promise.allSettled([
      file.thumbnailName && thumbnails.copyThumbnail(file.thumbnailName),
    ]);
    if (thumbnail.status === 'rejected') {
      await addPendingRow(entry);
      return;
    }
    const copyColumns = { ...columns, thumbnail_name: thumbnail.value };
    statements.push(...(await relocationRepository.buildRowCopy(file.rowId, copyColumns)));
  }

  function transferSidecar({ from, to, version, targetOwnerNames = [] }, entry) {
    const ownerPaths = targetOwnerNames.map((name) => getSibling(to, name).path);
    const owners = { kind: getSidecarKind(entry.name), sourceId: to.sourceId, ownerPaths };
    const previous = { name: getBaseName(from.path), version: toSidecarVersion(version) };
    const current = { ...entry, version: toSidecarVersion(entry) };
    statements.push(buildSidecarMove(owners, previous, current));
  }

  /** `item` is a move or a copy of one file. */
  async function transferFile(item) {
    const entry = await readListedEntry(item.to);
    if (getSidecarKind(entry.name) !== null) {
      transferSidecar(item, entry);
      return;
    }
    const [file, targetFile] = [findFile(item.from), findFile(item.to)];
    if (file) {
      const transferRow = item.action === 'copy' ? copyRow : moveRow;
      await transferRow({ file, targetFile, entry, version: item.version });
    } else if (!targetFile && item.rowId !== null) {
      // A scan removed the row while the operation was interrupted.
      await addPendingRow(entry);
    }
  }

  async function commit() {
    await database.executeBatch(statements);
    for (const [sourceId, rowIds] of rowIdsBySource) {
      await sources.refreshCounts(sourceId);
      events.emit(EVENTS.filesChanged, { sourceId, rowIds, isStructural: true });
    }
    await thumbnails.deleteThumbnails(staleThumbnailNames);
  }

  return { addDirectory, removeFile, transferFile, commit };
}
