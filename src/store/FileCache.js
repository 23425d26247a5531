import { replaceEqualDeep } from '@tanstack/react-query';
import { EVENTS } from '@/core/events';

const MAX_CACHED_FILE_COUNT = 2000;

/**
 * Loads the files that mounted components show, in batches, and keeps them current. It is not a
 * MobX store because lists of 100,000 row ids need only one listener for each mounted row.
 */
export class FileCache {
  filesByRowId = new Map();
  listenersByRowId = new Map();
  queuedRowIds = new Set();

  constructor({ files, events }) {
    this.files = files;
    this.events = events;
    // A structural change can make or end a pair, which changes the other file too.
    events.on(EVENTS.filesChanged, ({ rowIds, isStructural }) =>
      this.invalidate(isStructural ? null : rowIds),
    );
    for (const eventName of [EVENTS.tagsChanged, EVENTS.indexCleared, EVENTS.sourceRemoved]) {
      events.on(eventName, () => this.invalidate(null));
    }
  }

  /** Returns the file, undefined while it loads, or null when the index no longer has it. */
  getFile(rowId) {
    return this.filesByRowId.get(rowId);
  }

  subscribe(rowId, listener) {
    const listeners = this.listenersByRowId.get(rowId) ?? new Set();
    this.listenersByRowId.set(rowId, listeners.add(listener));
    if (!this.filesByRowId.has(rowId)) {
      this.queueLoad(rowId);
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        this.listenersByRowId.delete(rowId);
      }
    };
  }

  /** Reloads the shown files among `rowIds`, or among all for null, and drops the others. */
  invalidate(rowIds) {
    const staleRowIds = rowIds ?? [...this.filesByRowId.keys(), ...this.listenersByRowId.keys()];
    for (const rowId of staleRowIds) {
      if (this.listenersByRowId.has(rowId)) {
        this.queueLoad(rowId);
      } else {
        this.filesByRowId.delete(rowId);
      }
    }
  }

  queueLoad(rowId) {
    if (this.queuedRowIds.size === 0) {
      queueMicrotask(() =>
        this.loadQueuedFiles().catch((error) => this.events.emit(EVENTS.backgroundError, error)),
      );
    }
    this.queuedRowIds.add(rowId);
  }

  async loadQueuedFiles() {
    const rowIds = [...this.queuedRowIds];
    this.queuedRowIds.clear();
    const loadedFiles = new Map(
      (await this.files.getFiles(rowIds)).map((file) => [file.rowId, file]),
    );
    for (const rowId of rowIds) {
      const oldFile = this.filesByRowId.get(rowId);
      const file = loadedFiles.get(rowId) ?? null;
      // A row without listeners may have changed during the query, so it is not kept.
      this.filesByRowId.delete(rowId);
      if (this.listenersByRowId.has(rowId)) {
        // An unchanged file keeps its object, so that its tile does not render again.
        this.filesByRowId.set(rowId, oldFile ? replaceEqualDeep(oldFile, file) : file);
        this.listenersByRowId.get(rowId).forEach((listener) => listener());
      }
    }
    this.evictOldestFiles();
  }

  evictOldestFiles() {
    for (const rowId of this.filesByRowId.keys()) {
      if (this.filesByRowId.size <= MAX_CACHED_FILE_COUNT) {
        return;
      }
      if (!this.listenersByRowId.has(rowId)) {
        this.filesByRowId.delete(rowId);
      }
    }
  }
}
