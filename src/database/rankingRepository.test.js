import { buildSignProbes } from '@/algorithms/signProbes';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { buildVector } from '@dev/testing/insertEmbeddings';
import { insertFiles } from '@dev/testing/insertFiles';
import { MATCH_ALL } from './filterCondition';
import { migrateDatabase, MIGRATIONS_BY_SCHEMA } from './migrateDatabase';
import { createRankingRepository } from './rankingRepository';

test('the codes of index schema 17 give the candidates after the upgrade', async () => {
  const { database } = createTestDevice().createAdapters();
  await database.open();
  const { user, main } = MIGRATIONS_BY_SCHEMA;
  await migrateDatabase(database, { user, main: main.slice(0, 17) });
  const files = Array.from({ length: 20 }, (_, index) => ({ path: `${index}.jpg` }));
  const rowIds = await insertFiles(database, 'source', files);
  await database.executeBatch([
    ...rowIds.map((rowId) => [
      `INSERT INTO embeddings VALUES (?, 'model', ?)`,
      [rowId, buildVector(rowId)],
    ]),
    [
      `INSERT INTO embedding_codes
       SELECT row_id, vec_quantize_binary(vector), zeroblob(64) FROM embeddings`,
      [],
    ],
  ]);
  const vector = buildVector(rowIds[7]);

  await migrateDatabase(database);

  const matches = await createRankingRepository(database).rankCandidatesByCosine({
    condition: MATCH_ALL,
    vector,
    probes: buildSignProbes(vector, new Float32Array(vector.length)),
    candidateCount: 1,
    sampleStride: 1,
    limit: rowIds.length,
  });
  expect(matches).toMatchObject([{ rowId: rowIds[7] }]);
});
