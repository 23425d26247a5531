import { projectVector } from '@/algorithms/principalComponents';
import { createEmbeddingRepository } from '@/database/embeddingRepository';
import { toFloat32Array } from '@/database/sql';
import { buildVector, insertEmbeddings } from '@dev/testing/insertEmbeddings';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';

async function addEmbeddings(services, firstSeed, count) {
  const seeds = Array.from({ length: count }, (_, index) => firstSeed + index);
  const rowIds = await insertFiles(
    services.database,
    'source',
    seeds.map((seed) => ({ path: `${seed}.jpg` })),
  );
  await insertEmbeddings(
    services,
    rowIds.map((rowId, index) => ({ rowId, vector: buildVector(seeds[index]) })),
  );
  await services.embeddings.ensureCodes();
}

const getCodes = ({ database }) => database.query('SELECT * FROM embedding_codes ORDER BY row_id');

const getBasis = ({ database, embeddings }) =>
  createEmbeddingRepository(database).findBasis(embeddings.getModelName());

test.each([1, 3, 20])('stores the projection of each of %i vectors', async (count) => {
  const { services } = await launchServices();

  await addEmbeddings(services, 1, count);

  const codes = await getCodes(services);
  const expected = projectVector(buildVector(1), await getBasis(services));
  expect(codes).toHaveLength(count);
  expect(Array.from(toFloat32Array(codes[0].projection))).toEqual(
    Array.from(expected, (value) => expect.closeTo(value, 4)),
  );
});

test('takes the sign bits after subtracting the mean', async () => {
  const { services } = await launchServices();

  await addEmbeddings(services, 1, 3);

  const [{ sign_bits: signBits }] = await getCodes(services);
  const { mean } = await getBasis(services);
  expect(Array.from(mean, (_, index) => (signBits[index >> 3] >> (index & 7)) & 1)).toEqual(
    Array.from(buildVector(1), (value, index) => Number(value > mean[index])),
  );
});

test('keeps the existing codes when a few embeddings are added', async () => {
  const { services } = await launchServices();
  await addEmbeddings(services, 1, 4);
  const initialCodes = await getCodes(services);

  await addEmbeddings(services, 5, 1);

  expect(await getCodes(services)).toEqual([...initialCodes, expect.anything()]);
});

test('fits the basis again when the number of embeddings has doubled', async () => {
  const { services } = await launchServices();
  await addEmbeddings(services, 1, 4);

  await addEmbeddings(services, 5, 4);

  expect((await getBasis(services)).embeddingCount).toBe(8);
  expect(await getCodes(services)).toHaveLength(8);
});

test('samples both subjects when files alternate between two', async () => {
  const { services } = await launchServices();
  const files = Array.from({ length: 20 }, (_, index) => ({ path: `${index}.jpg` }));
  const rowIds = await insertFiles(services.database, 'source', files);
  await insertEmbeddings(
    services,
    rowIds.map((rowId) => ({ rowId, vector: buildVector(rowId % 2) })),
  );
  const repository = createEmbeddingRepository(services.database);

  const samples = await repository.getSampleVectors(services.embeddings.getModelName(), 10);

  expect(new Set(samples.map(String)).size).toBe(2);
});
