import { createHash } from 'node:crypto';
import { migrateDatabase, MIGRATIONS_BY_SCHEMA } from '@/database/migrateDatabase';
import { buildInsert } from '@/database/sql';
import { buildImage } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { DEFAULT_MTIME, readGroups, setMtimes } from '@dev/testing/launchDuplicates';
import { launchServices } from '@dev/testing/launchServices';

function migrateToVersions(database, { user, main }) {
  return migrateDatabase(database, {
    user: MIGRATIONS_BY_SCHEMA.user.slice(0, user),
    main: MIGRATIONS_BY_SCHEMA.main.slice(0, main),
  });
}

const NAMES = ['a.jpg', 'bb.jpg'];

function buildFileInserts(image, keptRowId) {
  const version = {
    hash: new Uint8Array(createHash('sha256').update(image).digest()),
    size_bytes: image.length,
    mtime: DEFAULT_MTIME.getTime(),
  };
  return NAMES.flatMap((name, index) => [
    buildInsert('files', {
      ...version,
      ...{ row_id: index + 1, source_id: 'source', path: name, directory_path: '', name },
      ...{ ext: 'jpg', relative_uri: `/${name}`, folded_name: name, folded_directory_path: '' },
      ...{ name_sort_key: name, media_type: 'image', display_date: '' },
    }),
    buildInsert('duplicate_members', {
      ...version,
      ...{ group_id: 1, row_id: index + 1, keep_rank: index, sidecar_versions: '[null,null]' },
      is_marked: Number(index + 1 !== keptRowId),
    }),
  ]);
}

/** Launches on index schema 6, which holds one group of NAMES with its other file marked. */
async function launchAfterUpgrade({ keptRowId = 1, isSkipped = false, beforeLaunch } = {}) {
  const image = await buildImage();
  const device = createTestDevice();
  const volume = device.createVolume({
    files: Object.fromEntries(NAMES.map((name) => [name, image])),
  });
  setMtimes(volume);
  const { database } = device.createAdapters();
  await database.open();
  await migrateToVersions(database, { user: 5, main: 6 });
  await database.executeBatch([
    [
      `INSERT INTO sources VALUES ('source', ?, '', 'Photos', 'local', '', 'indexing', NULL)`,
      [device.grantAccess(volume)],
    ],
    [`INSERT INTO directories VALUES ('source', '', NULL, '')`, []],
    [`INSERT INTO duplicate_runs VALUES ('run', 'exact', 2, 0, 1)`, []],
    [
      `INSERT INTO duplicate_groups VALUES (1, 'uuid', 'run', ?, ?)`,
      [keptRowId, Number(isSkipped)],
    ],
    ...buildFileInserts(image, keptRowId),
  ]);
  await beforeLaunch?.(database);
  const { services } = await launchServices(device);
  await services.indexing.waitUntilIdle();
  const { duplicates } = services;
  const searchAgain = async () => duplicates.findDuplicates(await duplicates.getSummary());
  return { services, duplicates, searchAgain };
}

test('plans no deletion for a group that the released app marked', async () => {
  const { duplicates } = await launchAfterUpgrade();

  expect((await duplicates.planDeletion()).duplicates).toEqual([]);
});

test('says that the stored search is outdated, and which sources it covered', async () => {
  const { duplicates } = await launchAfterUpgrade();

  expect(await duplicates.getSummary()).toMatchObject({
    isOutdated: true,
    groupCount: 1,
    staleCount: 0,
    sourceIds: ['source'],
  });
});

test('marks again in a new search, against the file that the user had chosen', async () => {
  const { searchAgain, services } = await launchAfterUpgrade({ keptRowId: 2 });

  await searchAgain();

  expect(await readGroups(services)).toEqual([{ kept: 'bb.jpg', marked: ['a.jpg'], unmarked: {} }]);
});

test('keeps a skip in a new search', async () => {
  const { duplicates, searchAgain } = await launchAfterUpgrade({ isSkipped: true });

  await searchAgain();

  expect(await duplicates.getAllGroups()).toMatchObject([{ state: 'skipped' }]);
});

describe('a Near search of index schema 16', () => {
  async function storeNearSearch(database) {
    await migrateToVersions(database, { user: 12, main: 16 });
    await database.executeBatch([
      [`UPDATE duplicate_runs SET level = 'near', is_outdated = 0`, []],
      [`INSERT INTO pixel_verdicts VALUES (x'01', x'02', 'secondIsCopy')`, []],
    ]);
  }

  test('is outdated', async () => {
    const { duplicates } = await launchAfterUpgrade({ beforeLaunch: storeNearSearch });

    expect(await duplicates.getSummary()).toMatchObject({ isOutdated: true, groupCount: 1 });
  });

  test('leaves no verdict for the next search', async () => {
    const { services } = await launchAfterUpgrade({ beforeLaunch: storeNearSearch });

    expect(await services.database.query('SELECT * FROM pixel_verdicts')).toEqual([]);
  });
});
