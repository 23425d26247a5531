import { computeFallbackDistance } from '@/algorithms/similarity';
import { buildScopeCondition } from '@/database/scopeCondition';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { buildSimilarVector, buildVector, insertEmbeddings } from '@dev/testing/insertEmbeddings';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { createRanker } from './createRanker';

const ALL = { type: 'all' };
const QUERY_VECTOR = buildVector(0);

async function search(services, query) {
  const result = await services.search.runQuery({ type: 'text', scope: ALL, ...query });
  const files = await services.files.getFiles(result.rowIds);
  return { ...result, paths: files.map((file) => file.path) };
}

function toFeatureColumns({ pHash, colorVector }) {
  return { p_hash: pHash, color_vector: colorVector, luma: new Uint8Array(256) };
}

/** `cosinesByPath` gives each file's similarity to QUERY_VECTOR. */
async function addEmbeddedFiles(services, cosinesByPath) {
  const entries = Object.entries(cosinesByPath);
  const rowIds = await insertFiles(
    services.database,
    'source',
    entries.map(([path]) => ({ path })),
  );
  const embeddings = rowIds.map((rowId, index) => ({
    rowId,
    vector: buildSimilarVector(QUERY_VECTOR, entries[index][1], rowId),
  }));
  await insertEmbeddings(services, embeddings);
  return rowIds;
}

describe('word search', () => {
  test('looks in names, directories, captions, keywords and tags', async () => {
    const { services, addSource } = await launchServices();
    const { source } = await addSource();
    const [taggedRowId] = await insertFiles(services.database, source.id, [
      { path: 'tagged.jpg' },
      { path: 'old-café.jpg' },
      { path: 'Cafés/directory.jpg' },
      { path: 'caption.jpg', caption: 'At the café' },
      { path: 'keyword.jpg', keywords: ['Café life'] },
      { path: 'other.jpg' },
    ]);
    await services.tags.addTag([taggedRowId], 'café');

    const { paths } = await search(services, { payload: { prompt: 'CAFÉ'.normalize('NFD') } });

    expect(paths.sort()).toEqual([
      'Cafés/directory.jpg',
      'caption.jpg',
      'keyword.jpg',
      'old-café.jpg',
      'tagged.jpg',
    ]);
  });

  test.each(['On the beach.', '“beach”', '¿beach?', 'mom’s'])(
    'matches %s despite its punctuation',
    async (prompt) => {
      const { services } = await launchServices();
      await insertFiles(services.database, 'source', [{ path: "mom's beach 1.jpg" }]);

      expect((await search(services, { payload: { prompt } })).paths).toHaveLength(1);
    },
  );

  test('treats the name of a source as a directory name', async () => {
    const { services, addSource } = await launchServices();
    await addSource({ name: 'Wedding', files: await buildImages(['a.jpg']) });
    await addSource({ name: 'Work', files: await buildImages(['b.jpg']) });

    expect((await search(services, { payload: { prompt: 'wedding' } })).paths).toEqual(['a.jpg']);
  });

  test('ranks by the number of words and ignores filler words', async () => {
    const { services } = await launchServices();
    const files = ['beach/dog.jpg', 'beach/sand.jpg', 'balloon.jpg'].map((path) => ({ path }));
    await insertFiles(services.database, 'source', files);

    const { paths } = await search(services, { payload: { prompt: 'dog on a beach' } });

    expect(paths).toEqual(['beach/dog.jpg', 'beach/sand.jpg']);
  });

  test.each([
    ['only punctuation', ', ,'],
    [
      'a hundred words',
      Array.from({ length: 100 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(' '),
    ],
  ])('accepts a prompt of %s', async (_, prompt) => {
    const { services } = await launchServices();
    await insertFiles(services.database, 'source', [{ path: 'a.jpg' }]);

    expect((await search(services, { payload: { prompt } })).paths).toEqual([]);
  });
});

describe('hue search', () => {
  test('ranks by the amount of the hue and leaves out photos without it', async () => {
    const { services, addSource } = await launchServices();
    const files = {
      'blue.png': await buildImage({ color: '#0000ff', format: 'png' }),
      'pale.png': await buildImage({ color: '#aaaaff', format: 'png' }),
      'gray.png': await buildImage({ color: '#808080', format: 'png' }),
      'red.png': await buildImage({ color: '#ff0000', format: 'png' }),
    };
    await addSource({ files });

    expect(await search(services, { payload: { hueIndex: 8 } })).toMatchObject({
      paths: ['blue.png', 'pale.png'],
      scores: [expect.closeTo(1), expect.closeTo(0.33, 1)],
      coverage: null,
    });
  });
});

describe('AI search', () => {
  const query = { payload: { prompt: 'dog' }, vector: QUERY_VECTOR };

  test('ranks by cosine similarity', async () => {
    const { services } = await launchServices();
    await addEmbeddedFiles(services, { far: 0.1, near: 0.9, middle: 0.5 });

    expect(await search(services, query)).toMatchObject({
      paths: ['near', 'middle', 'far'],
      scores: [0.9, 0.5, 0.1].map((score) => expect.closeTo(score, 4)),
      coverage: null,
    });
  });

  test('is narrowed by the scope and the filters', async () => {
    const { services } = await launchServices();
    await addEmbeddedFiles(services, { 'in/dog': 0.1, 'in/cat': 0.9, 'out/dog': 0.9 });
    const scope = { type: 'directory', sourceId: 'source', path: 'in', isRecursive: true };
    const filterGroups = [[{ field: 'name', text: 'dog' }]];

    expect((await search(services, { ...query, scope, filterGroups })).paths).toEqual(['in/dog']);
  });

  test.each([ALL, { type: 'source', sourceId: 'source' }])(
    'reports how much of scope $type has an embedding',
    async (scope) => {
      const { services } = await launchServices();
      await addEmbeddedFiles(services, { embedded: 0.5 });
      await insertFiles(services.database, 'source', [{ path: 'queued' }]);

      expect((await search(services, { ...query, scope })).coverage).toEqual({
        coveredCount: 1,
        totalCount: 2,
      });
    },
  );

  test('keeps the best matches among the candidates, with or without a code', async () => {
    const { services } = await launchServices();
    const unrelated = Array.from({ length: 200 }, (_, index) => [`in/${index}`, 0]);
    await addEmbeddedFiles(services, Object.fromEntries(unrelated));
    const [codedRowId] = await addEmbeddedFiles(services, { 'in/coded': 0.3, 'out/coded': 0.9 });
    await services.embeddings.ensureCodes();
    const [, uncodedRowId] = await addEmbeddedFiles(services, { 'out/new': 0.9, 'in/new': 0.2 });
    const scope = { type: 'directory', sourceId: 'source', path: 'in', isRecursive: true };
    const ranker = createRanker(services, { candidateCount: 5, sampleStride: 1 });

    const { rowIds } = await ranker.rankByVector(buildScopeCondition(scope), QUERY_VECTOR);

    expect(rowIds.slice(0, 2)).toEqual([codedRowId, uncodedRowId]);
    expect(rowIds).toHaveLength(5 + 1);
  });

  test('scores the whole scope when too few of its files are in the sample', async () => {
    const { services } = await launchServices();
    const cosines = Array.from({ length: 20 }, (_, index) => [`${index}`, index / 100]);
    const embeddedRowIds = await addEmbeddedFiles(services, Object.fromEntries(cosines));
    await services.embeddings.ensureCodes();
    const scope = { type: 'rows', rowIds: embeddedRowIds.slice(1) };
    const ranker = createRanker(services, { candidateCount: 5, sampleStride: 97 });

    const { rowIds } = await ranker.rankByVector(buildScopeCondition(scope), QUERY_VECTOR);

    expect(rowIds).toEqual(scope.rowIds.toReversed());
  });

  test.each([
    ['has at most twice as many files as are candidates', { candidateCount: 10, sampleStride: 1 }],
    ['has too many of its files in the sample', { candidateCount: 20, sampleStride: 4 }],
  ])('scores the whole scope when it %s', async (caseName, sampling) => {
    const { services } = await launchServices();
    const cosines = Array.from({ length: 80 }, (_, index) => [`${index}`, index / 100]);
    const embeddedRowIds = await addEmbeddedFiles(services, Object.fromEntries(cosines));
    await services.embeddings.ensureCodes();
    const scope = { type: 'rows', rowIds: embeddedRowIds.filter((_, index) => index % 4 === 0) };
    const ranker = createRanker(services, sampling);

    const { rowIds } = await ranker.rankByVector(buildScopeCondition(scope), QUERY_VECTOR);

    expect(rowIds).toEqual(scope.rowIds.toReversed());
  });
});

describe('Find similar', () => {
  const findSimilar = (services, referenceRowId) =>
    search(services, { type: 'image', payload: { referenceRowId } });

  test('uses the stored embedding without a request', async () => {
    const { device, services } = await launchServices();
    const [rowId] = await addEmbeddedFiles(services, { self: 1, far: 0.1, near: 0.8 });
    const calls = device.recordCalls();

    const result = await findSimilar(services, rowId);

    expect(result).toMatchObject({ method: 'ai', paths: ['self', 'near', 'far'] });
    expect(calls.filter((call) => call.portName === 'embeddingService')).toEqual([]);
  });

  test('also finds files without an embedding while AI search is off', async () => {
    const { services, addSource } = await launchServices();
    const { source } = await addSource({ files: await buildImages(['a.jpg', 'b.jpg']) });
    const { rowId } = await services.files.findFile(source.id, 'a.jpg');
    await insertEmbeddings(services, [{ rowId, vector: QUERY_VECTOR }]);

    const result = await findSimilar(services, rowId);

    expect(result).toMatchObject({ method: 'colors', paths: ['a.jpg', 'b.jpg'] });
  });

  test('falls back to the distance that the similarity sorts use', async () => {
    const { services } = await launchServices();
    const features = [1, 2].map((seed) => ({
      colorVector: buildVector(seed).slice(0, 12).map(Math.abs),
      pHash: new Uint8Array(8).fill(seed),
    }));
    const [rowId] = await insertFiles(services.database, 'source', [
      { path: 'a', features: toFeatureColumns(features[0]) },
      { path: 'b', features: toFeatureColumns(features[1]) },
    ]);

    expect(await findSimilar(services, rowId)).toMatchObject({
      method: 'colors',
      scores: [1, expect.closeTo(1 - computeFallbackDistance(...features) / 3, 5)],
    });
  });

  test('rejects a file that has no features', async () => {
    const { services } = await launchServices();
    const [rowId] = await insertFiles(services.database, 'source', [{ path: 'a' }]);

    await expect(findSimilar(services, rowId)).rejects.toMatchObject({ code: 'NOT_ANALYZED' });
  });
});

describe('reference images', () => {
  test('a pasted PNG finds its JPEG copy first', async () => {
    const { device, services, addSource } = await launchServices();
    await addSource({ files: await buildImages(['1.jpg', '2.jpg', '3.jpg']) });
    device.state.clipboardImage = await buildImage({ seed: 2, format: 'png', width: 300 });

    const { features } = await services.search.pasteReference();

    expect((await search(services, { type: 'image', payload: {}, features })).paths[0]).toBe(
      '2.jpg',
    );
  });

  test('a cancelled pick gives no reference', async () => {
    const { services } = await launchServices();

    expect(await services.search.pickReference()).toBeNull();
  });

  test('a file that is no image is refused and leaves no copy', async () => {
    const { device, services } = await launchServices();
    device.queuePick(device.createVolume({ files: { 'a.jpg': 'plain text' } }), 'a.jpg');
    const { appStorage } = services;

    await expect(services.search.pickReference()).rejects.toMatchObject({
      code: 'UNSUPPORTED_FORMAT',
    });
    expect(await appStorage.getDirectorySize(appStorage.cacheDirectoryUri)).toBe(0);
  });

  async function dropImage({ appStorage, search: searchService }, fileName) {
    const uri = `${appStorage.cacheDirectoryUri}/${fileName}`;
    await appStorage.writeFile(uri, await buildImage());
    return { uri, reference: await searchService.importDroppedReference([{ uri, fileName }]) };
  }

  test('the copy that iOS makes of a dropped image is deleted', async () => {
    const { services } = await launchServices();

    const { uri } = await dropImage(services, 'a.jpg');

    expect(await services.appStorage.hasEntry(uri)).toBe(false);
  });

  test('the name that iOS generates for a dropped image is not shown', async () => {
    const { services } = await launchServices();

    const { reference } = await dropImage(services, 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F.jpeg');

    expect(reference.name).toBe('');
  });

  test('the thumbnail is deleted at the next launch', async () => {
    const { device, services } = await launchServices();
    device.state.clipboardImage = await buildImage();
    const { thumbnailUri } = await services.search.pasteReference();

    await launchServices(device);

    expect(await device.ports.appStorage.hasEntry(thumbnailUri)).toBe(false);
  });
});
