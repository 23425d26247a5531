import { CodedError } from '@/core/errors';
import { createMaintenanceRepository } from '@/database/maintenanceRepository';
import { migrateDatabase, migrateUserData } from '@/database/migrateDatabase';

export async function requireIntactUserData(database) {
  if (!(await database.isUserDataIntact())) {
    throw new CodedError('USER_DATA_DAMAGED', 'The user database failed PRAGMA quick_check');
  }
}

/** Opens and migrates both schemas. Rejects with DATABASE_DAMAGED only for the index. */
export async function openDatabase(database) {
  await requireIntactUserData(database);
  await database.open();
  // An index that is left from an earlier user database refers to sources that do not exist.
  if ((await createMaintenanceRepository(database).queryUserVersion()) === 0) {
    await database.deleteIndex();
  }
  await migrateDatabase(database);
}

/**
 * Replaces a damaged user database with one that has its readable rows. The damaged file stays
 * beside it under another name.
 */
export async function recoverUserData(database) {
  const repository = createMaintenanceRepository(database);
  await database.deleteIndex().catch((error) => {
    // deleteIndex opens the connections again, which fails for a damaged header.
    if (error.code !== 'DATABASE_DAMAGED') {
      throw error;
    }
  });
  const { version, rowsByTable } = await repository.readIntactUserData();
  await database.archiveUserData();
  await migrateUserData(database, version);
  await repository.insertUserData(rowsByTable);
}
