import mitt from 'mitt';

/** The name of every event. Each comment gives the payload, if any, and when it is emitted. */
export const EVENTS = Object.freeze({
  /** `error`: work that no caller awaits has failed. A toast shows the error. */
  backgroundError: 'backgroundError',
  /** A call found a damaged page in one of the two database files. */
  databaseDamaged: 'databaseDamaged',
  /** `{ from, to }`: a scan found that another app moved or renamed a directory. */
  directoryMoved: 'directoryMoved',
  /** A search, a mark or a directory rule was stored. */
  duplicatesChanged: 'duplicatesChanged',
  /** The pixel comparisons of the last search have settled further groups. */
  duplicatesCompared: 'duplicatesCompared',
  /** `progress` of the embedding job. */
  embeddingProgress: 'embeddingProgress',
  /**
   * `{ sourceId, diskChanges }`, before the source's lock is released. `diskChanges` is null when
   * anything in the source or its index may have changed.
   */
  exclusiveTaskFinished: 'exclusiveTaskFinished',
  favoritesChanged: 'favoritesChanged',
  /**
   * `{ sourceId, rowIds, isStructural }`, after each committed batch. `rowIds` is null for any row.
   * `isStructural` means that rows were added, removed or moved, or that sort fields changed. Where
   * only user data changed, `rowIds` is empty and one event can follow several batches.
   */
  filesChanged: 'filesChanged',
  /** Imported data has found its photos, or has started or stopped waiting for them. */
  importedEntriesChanged: 'importedEntriesChanged',
  /** The index is new and empty, after Clear index or a rebuild. */
  indexCleared: 'indexCleared',
  /** A damaged index was replaced. */
  indexRebuilt: 'indexRebuilt',
  /** Android now returns files with their GPS data. */
  locationAccessGranted: 'locationAccessGranted',
  /** `operation`: a run has ended, in any state. */
  operationFinished: 'operationFinished',
  /** `activity` of the running operation, or null. */
  operationProgress: 'operationProgress',
  /** An interrupted operation was continued without a request from the user. */
  operationRecovered: 'operationRecovered',
  operationsChanged: 'operationsChanged',
  searchHistoryChanged: 'searchHistoryChanged',
  /** `settings`: all values. */
  settingsChanged: 'settingsChanged',
  /** `{ sourceId }`: the source is reachable and may have files to index. */
  sourceAvailable: 'sourceAvailable',
  /** `{ sourceId }`: a scan has ended. */
  sourceIndexed: 'sourceIndexed',
  /** `{ sourceId }`: the source has a new access token. */
  sourceRelocated: 'sourceRelocated',
  /** `{ sourceId }` */
  sourceRemoved: 'sourceRemoved',
  /** The status, counts, name or progress of a source changed. */
  sourcesChanged: 'sourcesChanged',
  tagsChanged: 'tagsChanged',
  trashChanged: 'trashChanged',
});

/** Returns mitt's `on`, `off` and `emit`, which here throw for a name that is not in EVENTS. */
export function createEventBus() {
  const emitter = mitt();
  const requireKnownName = (method) => (eventName, argument) => {
    if (!(eventName in EVENTS)) {
      throw new RangeError(`eventName must be in EVENTS, received ${eventName}`);
    }
    method(eventName, argument);
  };
  return {
    on: requireKnownName(emitter.on),
    off: requireKnownName(emitter.off),
    emit: requireKnownName(emitter.emit),
  };
}
