import { CodedError } from '@/core/errors';
import { createFiles } from './migrations/index/001-files';
import { createEmbeddings } from './migrations/index/002-embeddings';
import { createBrowsingIndexes } from './migrations/index/003-browsing';
import { createLayouts } from './migrations/index/004-layouts';
import { createDuplicateGroups } from './migrations/index/005-duplicates';
import { createLocationIndex } from './migrations/index/006-location';
import { addMetadataFields } from './migrations/index/007-metadataFields';
import { addIndexingState } from './migrations/index/008-indexingState';
import { addDuplicateDecisions } from './migrations/index/009-duplicateDecisions';
import { createPixelVerdicts } from './migrations/index/010-pixelVerdicts';
import { copyFingerprintsToUserData } from './migrations/index/011-userData';
import { addPairs } from './migrations/index/012-pairs';
import { addUserValues } from './migrations/index/013-ratings';
import { addSearchIndexes } from './migrations/index/014-search';
import { addStorageCounts } from './migrations/index/015-storage';
import { addDirectoryPairs } from './migrations/index/016-directoryPairs';
import { tightenMarking } from './migrations/index/017-stricterMarking';
import { createSignBitIndex } from './migrations/index/018-signBits';
import { createSources } from './migrations/user/001-sources';
import { createTags } from './migrations/user/002-tags';
import { createOperations } from './migrations/user/003-operations';
import { createProtectedDirectories } from './migrations/user/004-protectedDirectories';
import { createSearchQueries } from './migrations/user/005-searchQueries';
import { createUserData } from './migrations/user/006-userData';
import { updateDirectoryRules } from './migrations/user/007-directoryRules';
import { updateOperations } from './migrations/user/008-operations';
import { createTrash } from './migrations/user/009-trash';
import { addSourceLabels } from './migrations/user/010-sourceLabels';
import { addRatingsAndDates } from './migrations/user/011-ratings';
import { createSidecarRecords } from './migrations/user/012-sidecars';

/** A released migration never changes: append a new one. */
export const MIGRATIONS_BY_SCHEMA = {
  user: [
    createSources,
    createTags,
    createOperations,
    createProtectedDirectories,
    createSearchQueries,
    createUserData,
    updateDirectoryRules,
    updateOperations,
    createTrash,
    addSourceLabels,
    addRatingsAndDates,
    createSidecarRecords,
  ],
  main: [
    createFiles,
    createEmbeddings,
    createBrowsingIndexes,
    createLayouts,
    createDuplicateGroups,
    createLocationIndex,
    addMetadataFields,
    addIndexingState,
    addDuplicateDecisions,
    createPixelVerdicts,
    copyFingerprintsToUserData,
    addPairs,
    addUserValues,
    addSearchIndexes,
    addStorageCounts,
    addDirectoryPairs,
    tightenMarking,
    createSignBitIndex,
  ],
};

/** No release has a version this high, so a higher one is a damaged header. */
const MAX_PLAUSIBLE_VERSION = 1000;
const DAMAGE_CODES_BY_SCHEMA = { user: 'USER_DATA_DAMAGED', main: 'DATABASE_DAMAGED' };

async function queryVersion(database, schemaName) {
  const [{ user_version: version }] = await database.query(`PRAGMA ${schemaName}.user_version`);
  const tables = await database.query(`SELECT 1 FROM ${schemaName}.sqlite_schema LIMIT 1`);
  if (version < 0 || version > MAX_PLAUSIBLE_VERSION || (version === 0 && tables.length > 0)) {
    const message = `Schema ${schemaName} has the invalid version ${version}`;
    throw new CodedError(DAMAGE_CODES_BY_SCHEMA[schemaName], message);
  }
  return version;
}

/** Applies the missing migrations of each schema in one transaction. */
export async function migrateDatabase(database, migrationsBySchema = MIGRATIONS_BY_SCHEMA) {
  for (const [schemaName, migrations] of Object.entries(migrationsBySchema)) {
    const version = await queryVersion(database, schemaName);
    if (version > migrations.length) {
      throw new CodedError(
        'DATABASE_TOO_NEW',
        `Schema ${schemaName} has version ${version}, supported version is ${migrations.length}`,
      );
    }
    if (version < migrations.length) {
      const statements = [
        ...migrations.slice(version).flat(),
        `PRAGMA ${schemaName}.user_version = ${migrations.length}`,
      ];
      await database.executeBatch(statements.map((sql) => [sql, []]));
    }
  }
}

/** Brings a new user database to `version`, or to the current one if `version` is invalid. */
export function migrateUserData(database, version) {
  const migrations = MIGRATIONS_BY_SCHEMA.user;
  return migrateDatabase(database, {
    user: version > 0 ? migrations.slice(0, version) : migrations,
  });
}
