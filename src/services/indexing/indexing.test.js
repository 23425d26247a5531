import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';

test('indexes every image of an added directory', async () => {
  const { addSource } = await launchServices();

  const { source } = await addSource({ files: await buildImages(['a.jpg', 'trip/b.jpg']) });

  expect(source).toMatchObject({ status: 'ready', fileCount: 2, indexedCount: 2, failedCount: 0 });
});
