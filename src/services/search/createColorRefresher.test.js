import path from 'node:path';
import sharp from 'sharp';
import { EVENTS } from '@/core/events';
import { buildImage } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { downgradeIndex } from '@dev/testing/releasedIndex';
import { SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';

const GREEN_QUERY = { type: 'text', scope: { type: 'all' }, payload: { hueIndex: 4 } };

async function launchWithOutdatedVectors() {
  const { device, services, addSource } = await launchServices();
  const lawn = await buildImage({ color: '#4a7a1e' });
  await addSource({ files: { 'a.jpg': lawn, 'b.jpg': lawn } });
  await services.database.executeBatch([
    ['UPDATE file_features SET color_vector = ?, is_color_outdated = 1', [new Float32Array(12)]],
  ]);
  return { device, services };
}

async function restart(device) {
  const { services } = await launchServices(device);
  services.events.on(EVENTS.backgroundError, (error) => {
    throw error;
  });
  await services.search.waitUntilIdle();
  return services;
}

test('continues after a thumbnail that is gone', async () => {
  const { device, services } = await launchWithOutdatedVectors();
  const [{ thumbnailName }] = await services.files.getFiles([1]);
  await services.thumbnails.deleteThumbnails([thumbnailName]);

  const { search } = await restart(device);

  expect((await search.runQuery(GREEN_QUERY)).rowIds).toContain(2);
});

test('computes the vectors of a released index again', async () => {
  const { device } = await launchWithOutdatedVectors();
  await downgradeIndex(device);

  const { search } = await restart(device);

  expect((await search.runQuery(GREEN_QUERY)).rowIds).toHaveLength(2);
});

test('equal color vectors do not get a black-and-white edit marked', async () => {
  const { services, addSource } = await launchServices();
  const photo = sharp(path.join(SAMPLE_PHOTOS_DIRECTORY, 'Wildlife/puffin.jpg'));
  const files = {
    'color.jpg': await photo.clone().jpeg().toBuffer(),
    'gray.jpg': await photo.clone().resize(300).grayscale().jpeg().toBuffer(),
  };
  const { source } = await addSource({ files });
  await services.database.executeBatch([
    ['UPDATE file_features SET color_vector = ?', [new Float32Array(12)]],
  ]);

  await services.duplicates.findDuplicates({ sourceIds: [source.id], level: 'loose' });

  expect(await services.duplicates.getAllGroups()).toMatchObject([{ markedIds: [] }]);
});
