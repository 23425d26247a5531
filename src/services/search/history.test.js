import { STORED_QUERY_LIMIT } from '@/database/searchQueryRepository';
import { launchServices } from '@dev/testing/launchServices';

async function savePrompts(services, prompts) {
  for (const prompt of prompts) {
    await services.search.saveQuery({ type: 'text', payload: { prompt } });
  }
}

test('lists each prompt once, latest first, after a restart', async () => {
  const { device, services } = await launchServices();
  await savePrompts(services, ['dog', '2024', 'dog']);
  await services.search.saveQuery({ type: 'text', payload: { hueIndex: 0 } });

  const restarted = await launchServices(device);

  expect(await restarted.services.search.getRecentPrompts()).toEqual(['dog', '2024']);
});

test('forgets every use of a deleted prompt', async () => {
  const { services } = await launchServices();
  await savePrompts(services, ['dog', 'cat', 'dog']);

  await services.search.deletePrompt('dog');

  expect(await services.search.getRecentPrompts()).toEqual(['cat']);
});

test('stores no search that Recent does not list', async () => {
  const { services } = await launchServices();
  const payload = { referenceRowId: 1, center: { lat: 40.6, lon: 14.5 }, radiusKm: 5 };

  await services.search.saveQuery({ type: 'location', payload });

  expect(await services.database.query('SELECT payload FROM search_queries')).toEqual([]);
});

test('keeps a limited number of prompts', async () => {
  const { services } = await launchServices();

  await savePrompts(services, Array(STORED_QUERY_LIMIT + 1).fill('dog'));

  expect(await services.database.query('SELECT id FROM search_queries')).toHaveLength(
    STORED_QUERY_LIMIT,
  );
});
