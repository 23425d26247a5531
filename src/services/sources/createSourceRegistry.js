import { EVENTS } from '@/core/events';
import { EMPTY_COUNTS } from '@/database/sourceRepository';

const UNAVAILABLE_CODES = ['SOURCE_UNREACHABLE', 'LISTING_FAILED', 'EMPTY_LISTING'];

const SESSION_DEFAULTS = {
  ...EMPTY_COUNTS,
  baseUri: null,
  trashSupport: 'unknown',
  isCloudBacked: false,
  // Why restoreAccess failed, and why the last scan stopped.
  accessErrorCode: null,
  scanErrorCode: null,
  unreadablePaths: [],
  progress: null,
};

function deriveStatus(source) {
  const errorCode = source.accessErrorCode ?? source.scanErrorCode;
  if (errorCode === null) {
    return { errorCode, status: source.indexStatus };
  }
  return { errorCode, status: UNAVAILABLE_CODES.includes(errorCode) ? 'unavailable' : 'error' };
}

/**
 * Holds an immutable object for each source. Its `status` is its `indexStatus` (idle, indexing or
 * ready) unless it has an `errorCode`.
 */
export function createSourceRegistry({ repository, events }) {
  let sources = [];

  function publishSources(nextSources) {
    sources = nextSources;
    events.emit(EVENTS.sourcesChanged);
  }

  function buildSource(fields) {
    const source = { ...SESSION_DEFAULTS, ...fields };
    return { ...source, ...deriveStatus(source) };
  }

  function getSource(sourceId) {
    return sources.find((source) => source.id === sourceId);
  }

  async function loadSources() {
    const rows = await repository.getSources();
    const counts = await Promise.all(rows.map((row) => repository.getCounts(row.id)));
    publishSources(rows.map((row, index) => buildSource({ ...row, ...counts[index] })));
  }

  async function insertSource(fields) {
    await repository.saveSource(fields);
    publishSources([...sources, buildSource(fields)]);
  }

  /** Changes the source in memory. Returns false when nothing differs or it has been removed. */
  function updateSource(sourceId, changes) {
    const source = getSource(sourceId);
    if (!source || Object.entries(changes).every(([name, value]) => source[name] === value)) {
      return false;
    }
    const nextSource = buildSource({ ...source, ...changes });
    publishSources(sources.map((other) => (other === source ? nextSource : other)));
    return true;
  }

  /** Changes the source in memory at once, and resolves when the change is stored. */
  async function saveSource(sourceId, changes) {
    if (updateSource(sourceId, changes)) {
      await repository.saveSource(getSource(sourceId));
    }
  }

  async function deleteSource(sourceId) {
    publishSources(sources.filter((source) => source.id !== sourceId));
    await repository.deleteSource(sourceId);
  }

  async function refreshCounts(sourceId) {
    updateSource(sourceId, await repository.getCounts(sourceId));
  }

  return {
    getSources: () => sources,
    getSource,
    loadSources,
    insertSource,
    updateSource,
    saveSource,
    deleteSource,
    refreshCounts,
  };
}
