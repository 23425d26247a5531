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
import { deleteTemporaryFiles } from './maintenance/deleteTemporaryFiles';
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

/** Builds the services from the adapters. Each gets the ports and earlier services that it uses. */
export function createServices(adapters) {
  const {
    appStorage,
    clipboard,
    display,
    embeddingService,
    fileSystem,
    hasher,
    imageProcessor,
    keyValueStorage,
    permissions,
    shareSheet,
  } = adapters;
  const events = createEventBus();
  const scheduler = createScheduler();
  const database = reportDamage({ database: adapters.database, events });
  const errorLog = createErrorLog({ keyValueStorage });
  const files = createFileRepository(database);
  const settings = createSettingsService({ events, keyValueStorage });
  const thumbnails = createThumbnailService({ appStorage });
  const sources = createSourceService({
    database,
    events,
    fileSystem,
    permissions,
    scheduler,
    thumbnails,
  });
  const previews = createPreviewService({
    appStorage,
    fileSystem,
    hasher,
    imageProcessor,
    keyValueStorage,
    scheduler,
    sources,
  });
  const userData = createUserDataService({ database, events, files, keyValueStorage, scheduler });
  const tags = createTagService({ database, events, files, settings });
  const ratings = createRatingService({ database, files, userData });
  const dates = createDateService({ userData });
  const favorites = createFavoriteService({ files, sources, userData });
  const sharing = createSharingService({
    appStorage,
    files,
    fileSystem,
    permissions,
    previews,
    shareSheet,
    sources,
  });
  const indexing = createIndexingService({
    appStorage,
    database,
    display,
    events,
    files,
    fileSystem,
    hasher,
    imageProcessor,
    previews,
    scheduler,
    sources,
    thumbnails,
    userData,
  });
  const embeddings = createEmbeddingIndexService({
    appStorage,
    database,
    embeddingService,
    events,
    imageProcessor,
    keyValueStorage,
    scheduler,
    settings,
    thumbnails,
  });
  const browsing = createBrowsingService({ database, events, files, scheduler, sources });
  const layouts = createLayoutService({ database, embeddings, scheduler });
  const trashCatalog = createTrashCatalog({
    appStorage,
    database,
    events,
    files,
    hasher,
    scheduler,
    thumbnails,
    userData,
  });
  const fileOperations = createFileOperationService({
    appStorage,
    database,
    display,
    events,
    files,
    fileSystem,
    indexing,
    scheduler,
    sources,
    thumbnails,
    trashCatalog,
    userData,
  });
  const trash = createTrashService({
    appStorage,
    database,
    events,
    fileOperations,
    files,
    fileSystem,
    hasher,
    imageProcessor,
    previews,
    scheduler,
    sources,
    trashCatalog,
    userData,
  });
  const duplicates = createDuplicateService({
    appStorage,
    database,
    embeddings,
    events,
    fileSystem,
    imageProcessor,
    indexing,
    scheduler,
    sharing,
    sources,
  });
  const storage = createStorageService({ database, sources });
  const backups = createBackupService({
    database,
    fileOperations,
    files,
    fileSystem,
    indexing,
    scheduler,
    settings,
    sources,
    storage,
  });
  const sidecars = createSidecarService({
    database,
    events,
    fileOperations,
    fileSystem,
    hasher,
    scheduler,
    sources,
    userData,
  });
  const transfer = createTransferService({
    appStorage,
    database,
    duplicates,
    events,
    files,
    fileSystem,
    hasher,
    indexing,
    scheduler,
    sharing,
    sources,
    userData,
  });
  const location = createLocationService({ appStorage, database, scheduler });
  const search = createSearchService({
    appStorage,
    clipboard,
    database,
    embeddings,
    events,
    fileSystem,
    imageProcessor,
    indexing,
    location,
    scheduler,
    sources,
    thumbnails,
  });
  const maintenance = createMaintenanceService({
    database,
    events,
    favorites,
    fileOperations,
    previews,
    search,
    sharing,
    sources,
    thumbnails,
    trash,
    userData,
  });

  return {
    ...adapters,
    events,
    scheduler,
    database,
    errorLog,
    files,
    settings,
    thumbnails,
    sources,
    previews,
    userData,
    tags,
    ratings,
    dates,
    favorites,
    sharing,
    indexing,
    embeddings,
    browsing,
    layouts,
    trashCatalog,
    fileOperations,
    trash,
    duplicates,
    storage,
    backups,
    sidecars,
    transfer,
    location,
    search,
    maintenance,
  };
}

/** Loads stored state and starts background work. It does not wait for any source. */
export async function startServices(services) {
  const launchSteps = [
    () => deleteTemporaryFiles(services),
    services.settings.start,
    () => openDatabase(services),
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
