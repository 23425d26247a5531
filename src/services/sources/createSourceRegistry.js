import { EVENTS } from '@/core/events';
import { EMPTY_COUNTS } from '@/database/sourceRepository';
import { parseLabel, selectLabel } from './sourceLabels';

const UNAVAILABLE_CODES = ['SOURCE_UNREACHABLE', 'LISTING_FAILED', 'EMPTY_LISTING'];

const SESSION_DEFAULTS = {
  ...EMPTY_COUNTS,
  baseUri: null,
  trashSupport: 'unknown',
  isCloudBacked: false,
  replacesCharacters: false,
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

function buildSource(fields, otherSources) {
  const source = { ...SESSION_DEFAULTS, ...fields };
  const label = selectLabel(source, otherSources);
  return { ...source, ...deriveStatus(source), label, name: label ?? source.directoryName };
}

/**
 * Holds an immutable object for each source. Its `status` is its `indexStatus` (idle, indexing or
 * ready) unless it has an `errorCode`. Its `name` differs from that of every other source.
 */
export function createSourceRegistry({ repository, events }) {
  let sources = [];

  function publishSources(nextSources) {
    sources = nextSources;
    events.emit(EVENTS.sourcesChanged);
  }

  function getOtherSources(sourceId) {
    return sources.filter((source) => source.id !== sourceId);
  }

  function getSource(sourceId) {
    return sources.find((source) => source.id === sourceId);
  }

  async function loadSources() {
    const loadedSources = [];
    for (const row of await repository.getSources()) {
      const counts = await repository.getCounts(row.id);
      loadedSources.push(buildSource({ ...row, ...counts }, loadedSources));
    }
    publishSources(loadedSources);
  }

  async function insertSource(fields) {
    const source = buildSource(fields, sources);
    await repository.saveSource(source);
    publishSources([...sources, source]);
  }

  /** Changes the source in memory. Returns false when nothing differs or it has been removed. */
  function updateSource(sourceId, changes) {
    const source = getSource(sourceId);
    if (!source || Object.entries(changes).every(([name, value]) => source[name] === value)) {
      return false;
    }
    const nextSource = buildSource({ ...source, ...changes }, getOtherSources(sourceId));
    publishSources(sources.map((other) => (other === source ? nextSource : other)));
    return true;
  }

  /** Changes the source in memory at once, and resolves when the change is stored. */
  async function saveSource(sourceId, changes) {
    if (updateSource(sourceId, changes)) {
      await repository.saveSource(getSource(sourceId));
    }
  }

  /** Changes only what the app shows, and not the directory. */
  async function renameSource(sourceId, text) {
    const label = parseLabel(text, getOtherSources(sourceId));
    await repository.saveSource({ ...getSource(sourceId), label });
    await saveSource(sourceId, { label });
  }

  async function deleteSource(sourceId) {
    await repository.deleteSource(sourceId);
    publishSources(getOtherSources(sourceId));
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
    renameSource,
    deleteSource,
    refreshCounts,
  };
}
