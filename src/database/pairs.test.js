import * as fc from 'fast-check';
import { foldText } from '@/core/text';
import { isPair } from '@/formats/companions';
import { DATE_SOURCE } from '@/formats/metadata/captureTime';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { insertFiles } from '@dev/testing/insertFiles';
import { createFileRepository } from './fileRepository';
import { buildLocationColumns } from './fileRows';
import { buildFileDelete, buildRowCondition } from './listingRepository';
import { migrateDatabase } from './migrateDatabase';
import { buildRowMove } from './relocationRepository';
import { buildUpdate } from './sql';

const SOURCE_ID = 'source';

async function openIndex(paths = []) {
  const { database } = createTestDevice().createAdapters();
  await database.open();
  await migrateDatabase(database);
  const addFiles = (newPaths) =>
    insertFiles(
      database,
      SOURCE_ID,
      newPaths.map((path) => ({ path })),
    );
  return {
    database,
    files: createFileRepository(database),
    addFiles,
    rowIds: await addFiles(paths),
  };
}

const buildMove = (rowId, path) =>
  buildRowMove(rowId, buildLocationColumns({ sourceId: SOURCE_ID, path, relativeUri: path }));

function buildShotUpdate(rowId, { takenAt, takenAtSource, camera }) {
  const columns = {
    taken_at: takenAt,
    taken_at_source: takenAtSource,
    camera,
    folded_camera: camera && foldText(camera),
  };
  return buildUpdate('files', columns, buildRowCondition(rowId));
}

const shotArbitrary = fc.record({
  takenAt: fc.constantFrom(
    ...[null, '2021', '2021-03', '2021-04-01', '2021-03-05T10:00:00', '2021-03-05T10:00:10'],
    ...['2021-03-05T10:00:11', '2021-03-05T10:59:52', '2021-03-06T00:00:10', '2021-03-06T00:15:00'],
  ),
  takenAtSource: fc.constantFrom(null, ...Object.values(DATE_SOURCE), 'camera', 'camera'),
  camera: fc.constantFrom(null, 'Apple iPhone 15', 'IPHONE 15', 'Nikon D750'),
});
const pathArbitrary = fc
  .tuple(
    fc.constantFrom('ä', 'Ä', 'ä.b', 'sub/ä'),
    fc.constantFrom('jpg', 'NEF', 'MOV', 'heic', 'tif', 'srw', 'mp4', 'avi'),
  )
  .map((parts) => parts.join('.'));

test('pairs are those of isPair after any inserts, moves, deletions and reads', async () => {
  const { database, files, addFiles } = await openIndex();
  const changeArbitrary = fc.tuple(fc.nat(), fc.oneof(pathArbitrary, shotArbitrary, fc.constant()));

  function buildChange(rowId, change) {
    if (change === undefined) {
      return [buildFileDelete([rowId])];
    }
    return typeof change === 'string' ? buildMove(rowId, change) : [buildShotUpdate(rowId, change)];
  }

  async function checkChanges(entries, changes) {
    await database.executeBatch([['DELETE FROM files', []]]);
    const rowIds = await addFiles(entries.map(([path]) => path));
    await database.executeBatch([
      ...entries.map(([, shot], index) => buildShotUpdate(rowIds[index], shot)),
      ...changes.flatMap(([index, change]) => buildChange(rowIds[index % rowIds.length], change)),
    ]);

    const indexedFiles = await files.getFiles(rowIds);
    const parts = indexedFiles.filter(({ ext }) => ['nef', 'srw', 'mov', 'mp4'].includes(ext));
    for (const part of parts) {
      const stills = indexedFiles.filter(
        (file) => file.directoryPath === part.directoryPath && isPair(file, part),
      );
      expect((stills.length > 0 ? stills : [part]).map((file) => file.rowId)).toContain(
        part.tileRowId,
      );
    }
    const companions = indexedFiles.filter((file) => file.tileRowId !== file.rowId);
    expect(parts).toEqual(expect.arrayContaining(companions));
    expect(await database.query('SELECT companion_count AS count FROM source_counts')).toEqual([
      { count: companions.length },
    ]);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.tuple(pathArbitrary, shotArbitrary), {
        selector: ([path]) => path,
        minLength: 6,
      }),
      fc.array(changeArbitrary, { maxLength: 5 }),
      checkChanges,
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('a RAW file and a video share the tile of their JPEG, and another still has its own', async () => {
  const { files, rowIds } = await openIndex(['a.nef', 'a.tif', 'a.mov', 'a.jpg']);

  expect(await files.getTileRowIds(rowIds)).toEqual([rowIds[3], rowIds[1]]);
});

test('expandPairs follows each file with the others of its pair, once', async () => {
  const { files, rowIds } = await openIndex(['a.nef', 'a.jpg', 'b.jpg', 'c.heic', 'c.mov']);
  const [aRaw, aJpeg, single, still, video] = rowIds;

  const expandedRowIds = await files.expandPairs([still, single, aJpeg, aRaw]);

  expect(expandedRowIds).toEqual([still, video, single, aJpeg, aRaw]);
});

test('each file of a pair names the other and the kind of the pair', async () => {
  const { files, rowIds } = await openIndex(['a.nef', 'a.jpg', 'c.heic', 'c.mov', 'd.jpg']);

  const descriptions = (await files.getFiles(rowIds)).map(({ pairKind, pairedFiles }) => [
    pairKind,
    ...pairedFiles.map((file) => file.name),
  ]);

  expect(descriptions).toEqual([
    ['raw', 'a.jpg'],
    ['raw', 'a.nef'],
    ['live', 'c.mov'],
    ['live', 'c.heic'],
    [null],
  ]);
});
