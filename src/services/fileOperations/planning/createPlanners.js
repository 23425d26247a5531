import { createListingRepository } from '@/database/listingRepository';
import { createRelocationRepository } from '@/database/relocationRepository';
import { createDeletePlanner } from './createDeletePlanner';
import { createDirectoryPlanner } from './createDirectoryPlanner';
import { createFileGrouper } from './createFileGrouper';
import { createFileLoader } from './createFileLoader';
import { createFilePlanner } from './createFilePlanner';
import { createTreePlanner } from './createTreePlanner';

/** Returns the `requestPlanners` that screens call, and the parts that Retry and Undo reuse. */
export function createPlanners({
  createListingCache,
  database,
  files,
  openDisk,
  scheduler,
  sources,
}) {
  const listingRepository = createListingRepository(database);
  const relocationRepository = createRelocationRepository(database);
  const fileLoader = createFileLoader({ relocationRepository, scheduler, sources });
  const { groupFiles, groupBranch } = createFileGrouper({
    listingRepository,
    relocationRepository,
    scheduler,
  });
  const planTreeItems = createTreePlanner({ files, groupBranch, scheduler });
  const { planGroupRename, ...filePlanner } = createFilePlanner({
    fileLoader,
    files,
    groupFiles,
    openDisk,
    relocationRepository,
    scheduler,
  });
  const { planRelocation, ...directoryPlanner } = createDirectoryPlanner({
    openDisk,
    planTreeItems,
    sources,
  });
  const deletePlanner = createDeletePlanner({
    createListingCache,
    fileLoader,
    groupFiles,
    listingRepository,
    openDisk,
    scheduler,
    sources,
  });
  return {
    requestPlanners: { ...filePlanner, ...directoryPlanner, ...deletePlanner },
    groupFiles,
    planGroupRename,
    planRelocation,
    planTreeItems,
  };
}
