import fs from 'node:fs';
import path from 'node:path';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { launchServices } from '@dev/testing/launchServices';
import { EVENTS } from '@/core/events';

const isImageRequest = (call) => call.methodName === 'embedImage';

async function indexPhotos(fileCount, deviceOptions) {
  const { device, services, addSource } = await launchServices(createTestDevice(deviceOptions));
  const paths = Array.from({ length: fileCount }, (_, index) => `${index}.jpg`);
  const { source, volume } = await addSource({ files: await buildImages(paths) });
  return { device, services, source, volume, calls: device.recordCalls() };
}

async function enableAiSearch(services) {
  await services.settings.updateSettings({ aiEnabled: true });
  await services.embeddings.waitUntilIdle();
}

async function rescan(services, source) {
  await services.indexing.scanSource(source.id);
  await services.embeddings.waitUntilIdle();
}

async function countStates({ database }) {
  const rows = await database.query('SELECT index_state, count(*) AS n FROM files GROUP BY 1');
  return Object.fromEntries(rows.map((row) => [row.index_state, row.n]));
}

describe('the embedded step', () => {
  test('embeds the indexed files when AI search is turned on', async () => {
    const { services } = await indexPhotos(6);

    await enableAiSearch(services);

    expect(await countStates(services)).toEqual({ embedded: 6 });
    expect(services.embeddings.getProgress()).toEqual({
      status: 'idle',
      embeddedCount: 6,
      totalCount: 6,
    });
  });

  test('reports progress while it runs', async () => {
    const { services } = await indexPhotos(6);
    const reports = [];
    services.events.on(EVENTS.embeddingProgress, (progress) => reports.push(progress));

    await enableAiSearch(services);

    expect(reports).toContainEqual({ status: 'running', embeddedCount: 4, totalCount: 6 });
  });

  test('sends only the changed file after a rescan', async () => {
    const { services, source, volume, calls } = await indexPhotos(3);
    await enableAiSearch(services);
    fs.writeFileSync(path.join(volume.directory, '0.jpg'), await buildImage({ width: 200 }));

    await rescan(services, source);

    expect(calls.filter(isImageRequest)).toHaveLength(3 + 1);
  });

  test.each(['networkError', 'serverError'])('stops on %s and fails no file', async (mode) => {
    const { device, services, calls } = await indexPhotos(10);
    device.state.embeddingMode = mode;

    await enableAiSearch(services);

    expect(calls.filter(isImageRequest)).toHaveLength(4);
    expect(await countStates(services)).toEqual({ hashed: 10 });
    expect(services.embeddings.getProgress().status).toBe('interrupted');
  });

  test('continues with the next scan and sends no finished file again', async () => {
    const { device, services, source, calls } = await indexPhotos(10);
    device.injectFault({ matches: isImageRequest, skipCount: 5, effect: 'fail' });
    await enableAiSearch(services);

    await rescan(services, source);

    expect(await countStates(services)).toEqual({ embedded: 10 });
    expect(calls.filter(isImageRequest)).toHaveLength(10 + 1);
  });

  test('gets past an image that the server always refuses', async () => {
    const { device, services, source, calls } = await indexPhotos(10);
    const getBytes = (call) => Buffer.from(call.parameters[0]);
    device.injectFault({
      matches: (call) =>
        isImageRequest(call) && getBytes(call).equals(getBytes(calls.find(isImageRequest))),
      repeatCount: Infinity,
      effect: 'fail',
    });
    await enableAiSearch(services);

    await rescan(services, source);

    expect(await countStates(services)).toEqual({ embedded: 9, hashed: 1 });
  });

  test('stops when AI search is turned off', async () => {
    const { services } = await indexPhotos(10);
    services.events.on(EVENTS.embeddingProgress, ({ embeddedCount }) => {
      if (embeddedCount === 4) {
        services.settings.updateSettings({ aiEnabled: false });
      }
    });

    await enableAiSearch(services);

    expect(await countStates(services)).toEqual({ embedded: 4, hashed: 6 });
  });

  test('continues after a restart', async () => {
    const { device, services } = await indexPhotos(3);
    device.state.embeddingMode = 'networkError';
    await enableAiSearch(services);
    device.state.embeddingMode = 'succeed';

    const restarted = await launchServices(device);
    await restarted.services.embeddings.waitUntilIdle();

    expect(await countStates(restarted.services)).toEqual({ embedded: 3 });
  });

  test('does not run in a build without an endpoint', async () => {
    const { services } = await indexPhotos(2, { hasEndpoint: false });

    await enableAiSearch(services);

    expect(await countStates(services)).toEqual({ hashed: 2 });
  });

  test('drops the vectors of another model at launch', async () => {
    const { device, services } = await indexPhotos(3);
    await enableAiSearch(services);
    await services.settings.updateSettings({ aiEnabled: false });
    const fake = device.ports.embeddingService;
    fake.endpoint = { ...fake.endpoint, modelName: 'newer-model' };

    const restarted = await launchServices(device);

    expect(await restarted.services.database.query('SELECT row_id FROM embeddings')).toEqual([]);
    expect(await countStates(restarted.services)).toEqual({ hashed: 3 });
  });
});

describe('embedText', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    [14_999, []],
    [15_000, [[{ code: 'EMBEDDING_UNAVAILABLE' }]]],
  ])('has a timeout of 15 seconds: errors after %i ms', async (elapsedMs, expectedErrors) => {
    const { device, services } = await launchServices();
    await enableAiSearch(services);
    device.state.embeddingMode = 'delay';
    jest.useFakeTimers();
    const handleError = jest.fn();

    services.embeddings.embedText('dog').catch(handleError);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(handleError.mock.calls).toMatchObject(expectedErrors);
  });

  test.each([
    ['only spaces', '  '],
    ['201 characters', 'a'.repeat(201)],
  ])('rejects a prompt of %s', async (_, prompt) => {
    const { services } = await launchServices();
    await enableAiSearch(services);

    await expect(services.embeddings.embedText(prompt)).rejects.toThrow('1 to 200 characters');
  });

  test('accepts a prompt of 200 emoji', async () => {
    const { services } = await launchServices();
    await enableAiSearch(services);

    expect(await services.embeddings.embedText('🐕'.repeat(200))).toHaveLength(512);
  });
});
