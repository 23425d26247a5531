import { EVENTS } from '@/core/events';
import { createEmbeddingRepository } from '@/database/embeddingRepository';
import { createCodeBuilder } from './createCodeBuilder';
import { createEmbedder } from './createEmbedder';
import { createEmbeddingJob } from './createEmbeddingJob';

const HOST_STORAGE_KEY = 'embeddingHost';

/** Keeps the embeddings of the index, which all belong to the model of this build. */
export function createEmbeddingIndexService({
  appStorage,
  database,
  embeddingService,
  events,
  imageProcessor,
  keyValueStorage,
  scheduler,
  settings,
  thumbnails,
}) {
  const { endpoint } = embeddingService;
  const modelName = endpoint?.modelName ?? null;
  const repository = createEmbeddingRepository(database);
  const embedder = createEmbedder({
    appStorage,
    embeddingService,
    imageProcessor,
    scheduler,
    settings,
  });
  const ensureCodes = createCodeBuilder({ modelName, repository, scheduler });
  const job = createEmbeddingJob({
    database,
    embedder,
    ensureCodes,
    events,
    modelName,
    repository,
    scheduler,
    thumbnails,
  });

  /** The user agreed to one host. A build that names another one has to ask again. */
  async function revokeStaleConsent() {
    const host = endpoint?.host ?? '';
    if ((await keyValueStorage.getItem(HOST_STORAGE_KEY)) !== host) {
      if (settings.getSettings().aiEnabled) {
        await settings.updateSettings({ aiEnabled: false });
      }
      await keyValueStorage.setItem(HOST_STORAGE_KEY, host);
    }
  }

  function refreshCounts() {
    job.refreshCounts().catch((error) => events.emit(EVENTS.backgroundError, error));
  }

  async function start() {
    await revokeStaleConsent();
    await repository.deleteOtherModels(modelName);

    let wasEnabled = embedder.isEnabled();
    events.on(EVENTS.settingsChanged, () => {
      if (embedder.isEnabled() && !wasEnabled) {
        job.embedQueuedFiles();
      }
      wasEnabled = embedder.isEnabled();
    });
    events.on(EVENTS.sourceIndexed, job.embedQueuedFiles);
    events.on(EVENTS.sourceRemoved, refreshCounts);
    events.on(EVENTS.indexCleared, refreshCounts);
    job.embedQueuedFiles();
  }

  return {
    start,
    getModelName: () => modelName,
    ensureCodes,
    isEnabled: embedder.isEnabled,
    embedText: embedder.embedText,
    embedImage: embedder.embedImage,
    embedQueuedFiles: job.embedQueuedFiles,
    getProgress: job.getProgress,
    waitUntilIdle: job.waitUntilIdle,
  };
}
