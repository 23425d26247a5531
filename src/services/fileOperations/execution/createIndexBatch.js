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
import { isSidecarName } from '@/formats/companions';
import { getMediaType } from '@/formats/mediaTypes';
import { isSameVersion } from '../createDiskView';
import { getParent } from '../locations';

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
 * safe to repeat, also after a scan has seen the disk in between.
 */
export function createIndexBatch(services, { disk, relocationRepository }) {
  const { database, events, files, sources, thumbnails } = services;
  const statements = [];
  const staleThumbnailNames = [];
  const rowIdsBySource = new Map();
  const directoryKeys = new Set();

  const findFile = ({ sourceId, path }) => files.findFile(sourceId, path);

  function recordChange(sourceId, rowId) {
    const rowIds = rowIdsBySource.get(sourceId) ?? [];
    rowIdsBySource.set(sourceId, rowId === undefined ? rowIds : [...rowIds, rowId]);
  }

  async function describeEntry(location) {
    const entry = await disk.requireEntry(location);
    const relativeUri = sources.toRelativeUri(location.sourceId, entry.uri);
    return { ...entry, ...location, name: getBaseName(location.path), relativeUri };
  }

  /** Adds the rows of `directory` and its ancestors. */
  async function addDirectory(directory) {
    if (directoryKeys.has(toFileId(directory))) {
      return;
    }
    directoryKeys.add(toFileId(directory));
    statements.push(buildDirectoryUpsert(await describeEntry(directory)));
    recordChange(directory.sourceId);
    await addDirectory(getParent(directory));
  }

  function removeRow({ rowId, sourceId, thumbnailName }) {
    statements.push(buildFileDelete([rowId]));
    staleThumbnailNames.push(thumbnailName);
    recordChange(sourceId, rowId);
  }

  async function removeFile(location) {
    const file = await findFile(location);
    if (file) {
      removeRow(file);
    }
  }

  function addPendingRow(entry) {
    const sidecar = { sidecarName: null, sidecarRelativeUri: null, sidecarVersion: null };
    statements.push(buildFileInsert({ ...entry, ...sidecar, mediaType: getMediaType(entry.name) }));
  }

  /** A thumbnail that cannot be copied is rendered again, through a pending row. */
  async function copyRow(file, entry, columns) {
    const [thumbnail] = await Promise.allSettled([
      file.thumbnailName && thumbnails.copyThumbnail(file.thumbnailName),
    ]);
    if (thumbnail.status === 'rejected') {
      addPendingRow(entry);
      return;
    }
    const copyColumns = { ...columns, thumbnail_name: thumbnail.value };
    statements.push(...(await relocationRepository.buildRowCopy(file.rowId, copyColumns)));
  }

  /** `action` is move or copy. `version` is the size and mtime that the file had at `from`. */
  async function transferFile({ action, from, to, rowId, version }) {
    const entry = await describeEntry(to);
    if (isSidecarName(entry.name)) {
      const previous = { name: getBaseName(from.path), version: toSidecarVersion(version) };
      statements.push(buildSidecarMove(previous, { ...entry, version: toSidecarVersion(entry) }));
      return;
    }
    const [file, targetFile] = [await findFile(from), await findFile(to)];
    const isTargetCurrent = targetFile && isSameVersion(getRowVersion(targetFile), entry);
    if (file ? action === 'copy' && isTargetCurrent : targetFile || rowId === null) {
      return;
    }
    await addDirectory(getParent(to));
    if (!file) {
      addPendingRow(entry);
      return;
    }
    if (targetFile && targetFile.rowId !== file.rowId) {
      removeRow(targetFile);
    }
    const columns = { ...buildLocationColumns(entry), ...buildDateColumns(file, version, entry) };
    if (action === 'copy') {
      await copyRow(file, entry, columns);
    } else {
      statements.push(...buildRowMove(file.rowId, columns));
      recordChange(from.sourceId, file.rowId);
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
