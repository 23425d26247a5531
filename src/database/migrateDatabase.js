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
const MIGRATIONS_BY_SCHEMA = {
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
  ],
};

/** Applies the missing migrations of each schema in one transaction. */
export async function migrateDatabase(database, migrationsBySchema = MIGRATIONS_BY_SCHEMA) {
  for (const [schemaName, migrations] of Object.entries(migrationsBySchema)) {
    const [{ user_version: version }] = await database.query(`PRAGMA ${schemaName}.user_version`);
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

/** Brings a new user database to `version`, which may be earlier than the current one. */
export function migrateUserData(database, version) {
  return migrateDatabase(database, { user: MIGRATIONS_BY_SCHEMA.user.slice(0, version) });
}
