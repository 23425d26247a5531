import { createEventBus } from '@/core/events';
import { createScheduler } from '@/core/scheduler';
import { createFileRepository } from '@/database/fileRepository';
import { createBackupService } from './backups/createBackupService';
import { createBrowsingService } from './browsing/createBrowsingService';
import { createDateService } from './dates/createDateService';
import { createDuplicateService } from './duplicates/createDuplicateService';
import { createEmbeddingIndexService } from './embeddings/createEmbeddingIndexService';
import { createErrorLog } from './errorLog/createErrorLog';
import { createFavoriteService } from './favorites/createFavoriteService';
import { createFileOperationService } from './fileOperations/createFileOperationService';
import { createIndexingService } from './indexing/createIndexingService';
import { createLayoutService } from './layouts/createLayoutService';
import { createLocationService } from './location/createLocationService';
import { createMaintenanceService } from './maintenance/createMaintenanceService';
import { openDatabase } from './maintenance/openDatabase';
import { reportDamage } from './maintenance/reportDamage';
import { createPreviewService } from './previews/createPreviewService';
import { createRatingService } from './ratings/createRatingService';
import { createSearchService } from './search/createSearchService';
import { createSettingsService } from './settings/createSettingsService';
import { createSharingService } from './sharing/createSharingService';
import { createSidecarService } from './sidecars/createSidecarService';
import { createSourceService } from './sources/createSourceService';
import { createStorageService } from './storage/createStorageService';
import { createTagService } from './tags/createTagService';
import { createThumbnailService } from './thumbnails/createThumbnailService';
import { createTransferService } from './transfer/createTransferService';
import { createTrashCatalog } from './trash/createTrashCatalog';
import { createTrashService } from './trash/createTrashService';
import { createUserDataService } from './userData/createUserDataService';

/**
 * Builds the services from the adapters. Each factory takes what it needs from the ports and from
 * the services above it; news travels the other way as events (docs/architecture.md).
 */
export function createServices(adapters) {
  const services = { ...adapters, events: createEventBus(), scheduler: createScheduler() };
  services.database = reportDamage(services);
  services.errorLog = createErrorLog(services);
  services.files = createFileRepository(services.database);
  services.settings = createSettingsService(services);
  services.thumbnails = createThumbnailService(services);
  services.sources = createSourceService(services);
  services.previews = createPreviewService(services);
  services.userData = createUserDataService(services);
  services.tags = createTagService(services);
  services.ratings = createRatingService(services);
  services.dates = createDateService(services);
  services.favorites = createFavoriteService(services);
  services.sharing = createSharingService(services);
  services.indexing = createIndexingService(services);
  services.embeddings = createEmbeddingIndexService(services);
  services.browsing = createBrowsingService(services);
  services.layouts = createLayoutService(services);
  services.trashCatalog = createTrashCatalog(services);
  services.fileOperations = createFileOperationService(services);
  services.trash = createTrashService(services);
  services.duplicates = createDuplicateService(services);
  services.storage = createStorageService(services);
  services.backups = createBackupService(services);
  services.sidecars = createSidecarService(services);
  services.transfer = createTransferService(services);
  services.location = createLocationService(services);
  services.search = createSearchService(services);
  services.maintenance = createMaintenanceService(services);
  return services;
}

/** Loads stored state and starts background work. It does not wait for any source. */
export async function startServices(services) {
  const launchSteps = [
    () => openDatabase(services),
    services.settings.start,
    services.userData.start,
    services.sharing.start,
    services.search.start,
    services.sources.start,
    services.embeddings.start,
    services.maintenance.start,
    // Interrupted operations take their sources' locks before the first scan does.
    services.fileOperations.start,
    services.indexing.start,
    services.browsing.start,
  ];
  for (const runStep of launchSteps) {
    await services.maintenance.runLaunchStep(runStep);
  }
}
