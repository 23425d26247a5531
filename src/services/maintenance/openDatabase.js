import { CodedError } from '@/core/errors';
import { createMaintenanceRepository, defaultOnDamage } from '@/database/maintenanceRepository';
import { migrateDatabase, migrateUserData } from '@/database/migrateDatabase';
import { deleteRecoveredRows, loadRecoveredRows, storeRecoveredRows } from './recoveredRows';

export async function requireIntactUserData(database) {
  if (!(await database.isUserDataIntact())) {
    throw new CodedError('USER_DATA_DAMAGED', 'The user database failed PRAGMA quick_check');
  }
}

/** Completes recoverUserData. After a kill or on a full phone, the next launch runs it again. */
async function insertRecoveredRows({ appStorage, database }) {
  const recoveredData = await loadRecoveredRows(appStorage);
  if (recoveredData) {
    await migrateUserData(database, recoveredData.version);
    await createMaintenanceRepository(database).insertUserData(recoveredData.rowsByTable);
    await deleteRecoveredRows(appStorage);
  }
}

/** Opens and migrates both schemas. Rejects with DATABASE_DAMAGED only for the index. */
export async function openDatabase({ appStorage, database }) {
  await requireIntactUserData(database);
  await database.open();
  await insertRecoveredRows({ appStorage, database });
  // An index that is left from an earlier user database refers to sources that do not exist.
  if ((await createMaintenanceRepository(database).queryUserVersion()) === 0) {
    await database.deleteIndex();
  }
  await migrateDatabase(database);
}

/**
 * Replaces a damaged user database with a new one, which gets its readable rows at the next launch.
 * The damaged file stays beside it under another name.
 */
export async function recoverUserData({ appStorage, database }) {
  const repository = createMaintenanceRepository(database);
  // This frees space. It also opens the connections again, which fails for a damaged header.
  await defaultOnDamage(database.deleteIndex(), undefined);
  await storeRecoveredRows(appStorage, await repository.readIntactUserData());
  await database.archiveUserData();
}
