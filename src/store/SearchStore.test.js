import fs from 'node:fs';
import path from 'node:path';
import { when } from 'mobx';
import { createFilterRow } from '@/services/search/filterRows';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { SearchStore } from './SearchStore';

const QUERY = { type: 'image', scope: { type: 'all' }, payload: { referenceRowId: 1 } };

async function createStore() {
  const { services, addSource } = await launchServices();
  const { source, volume } = await addSource({ files: await buildImages(['a.jpg', 'b.jpg']) });
  const store = new SearchStore(services);

  async function openResults({ openIds = [], ...query } = {}) {
    return store.addResultSet(await store.runQuery({ ...QUERY, ...query }), openIds);
  }
  return { services, source, volume, store, openResults };
}

test('leaves a removed file out of the count of its section', async () => {
  const { store, openResults } = await createStore();
  const resultSet = store.getResultSet(
    await openResults({ type: 'text', payload: { prompt: 'jpg' } }),
  );

  resultSet.removeRowIds([resultSet.rowIds[0]]);

  expect(resultSet.sections).toMatchObject([{ count: 1 }]);
});

test('drops a file from the results of a tag that it no longer has', async () => {
  const { services, store, openResults } = await createStore();
  await services.tags.addTag([1, 2], 'Heron');
  const resultSetId = await openResults({ type: 'text', payload: { prompt: 'heron' } });
  await services.tags.removeTag([1], 'Heron');

  await store.refreshResultSet(resultSetId);

  expect(store.getResultSet(resultSetId).rowIds).toEqual([2]);
});

test('lists a prompt whose AI search failed', async () => {
  const { services, store } = await createStore();
  const query = { ...QUERY, type: 'text', payload: { prompt: 'dog' } };

  await store.runQuery(query, () => Promise.reject(new Error('Offline'))).catch(() => {});

  expect(await services.search.getRecentPrompts()).toEqual(['dog']);
});

test('drops a deleted file from an open result set', async () => {
  const { services, source, volume, store, openResults } = await createStore();
  const resultSet = store.getResultSet(await openResults());
  const keptFile = await services.files.findFile(source.id, 'b.jpg');

  fs.rmSync(path.join(volume.directory, 'a.jpg'));
  await services.indexing.scanSource(source.id);
  await when(() => resultSet.rowIds.length < 2);

  expect(resultSet.rowIds).toEqual([keptFile.rowId]);
});

test('does not change an open result set when the filter rows change', async () => {
  const { store, openResults } = await createStore();
  const resultSet = store.getResultSet(await openResults());

  store.setFilterRows([{ ...createFilterRow('name'), text: 'a' }]);

  expect(resultSet.query.filterGroups).toEqual([]);
  expect(resultSet.rowIds).toHaveLength(2);
});

test('deletes the thumbnail of a removed reference image', async () => {
  const { device, services } = await launchServices();
  const store = new SearchStore(services);
  device.state.clipboardImage = await buildImage();
  const reference = await services.search.pasteReference();
  await store.setReference(reference);

  await store.setReference(null);

  expect(await services.appStorage.hasEntry(reference.thumbnailUri)).toBe(false);
});

test('forgets only the result sets that are no longer open', async () => {
  const { store, openResults } = await createStore();
  const openId = await openResults();
  const closedId = await openResults({ openIds: [openId] });

  await openResults({ openIds: [openId] });

  expect(store.getResultSet(openId)).toBeDefined();
  expect(store.getResultSet(closedId)).toBeUndefined();
});
