import { createEventBus } from '@/core/events';
import { createScheduler } from '@/core/scheduler';
import { createFileRepository } from '@/database/fileRepository';
import { migrateDatabase } from '@/database/migrateDatabase';
import { createBrowsingService } from './browsing/createBrowsingService';
import { createDuplicateService } from './duplicates/createDuplicateService';
import { createEmbeddingIndexService } from './embeddings/createEmbeddingIndexService';
import { createFavoriteService } from './favorites/createFavoriteService';
import { createFileOperationService } from './fileOperations/createFileOperationService';
import { createIndexingService } from './indexing/createIndexingService';
import { createLayoutService } from './layouts/createLayoutService';
import { createLocationService } from './location/createLocationService';
import { createPreviewService } from './previews/createPreviewService';
import { createSearchService } from './search/createSearchService';
import { createSettingsService } from './settings/createSettingsService';
import { createSharingService } from './sharing/createSharingService';
import { createSourceService } from './sources/createSourceService';
import { createTagService } from './tags/createTagService';
import { createThumbnailService } from './thumbnails/createThumbnailService';

/**
 * Builds the services from the adapters. Each factory takes what it needs from the ports and from
 * the services above it; news travels the other way as events (docs/architecture.md).
 */
export function createServices(adapters) {
  const services = { ...adapters, events: createEventBus(), scheduler: createScheduler() };
  services.files = createFileRepository(adapters.database);
  services.settings = createSettingsService(services);
  services.thumbnails = createThumbnailService(services);
  services.sources = createSourceService(services);
  services.previews = createPreviewService(services);
  services.tags = createTagService(services);
  services.favorites = createFavoriteService(services);
  services.sharing = createSharingService(services);
  services.indexing = createIndexingService(services);
  services.embeddings = createEmbeddingIndexService(services);
  services.browsing = createBrowsingService(services);
  services.layouts = createLayoutService(services);
  services.fileOperations = createFileOperationService(services);
  services.duplicates = createDuplicateService(services);
  services.search = createSearchService(services);
  services.location = createLocationService(services);
  return services;
}

/** Loads stored state and starts background work. It does not wait for any source. */
export async function startServices(services) {
  await services.database.open();
  await migrateDatabase(services.database);
  await services.settings.start();
  await services.favorites.start();
  await services.sharing.start();
  await services.search.start();
  await services.sources.start();
  // Interrupted operations take their sources' locks before the first scan does.
  await services.fileOperations.start();
  await services.indexing.start();
  await services.embeddings.start();
}
