import { buildCamcorderClip, buildMotionPhoto } from '@dev/testing/archiveFiles';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { downgradeIndex } from '@dev/testing/releasedIndex';
import { test } from '../support/screenshots';
import { openSource } from '../support/sources';

async function buildArchiveFiles() {
  const image = await buildImage({ width: 400, height: 400 });
  return {
    ...(await buildImages(['Lake.jpg', 'Garden.jpg'])),
    'Birthday.jpg': await buildMotionPhoto(),
    'Portrait.nef': await buildRaw('nef'),
    '00012.MTS': buildCamcorderClip(),
    'Poster.jxl': Buffer.from([0xff, 0x0a, 0, 0]),
    'Recovered.jpg': image.subarray(0, image.length / 2),
  };
}

test('tiles of every kind of file', async ({ page, device, launchApp, capture }) => {
  const { addSource } = await launchServices(device);
  await addSource({ name: 'Archive', files: await buildArchiveFiles() });
  await launchApp();

  await openSource(page, 'Archive');
  await page.getByRole('button', { name: '00012.MTS' }).waitFor();

  await capture('browser-file-kinds');
});

test('a released index that is being upgraded', async ({ page, device, launchApp, capture }) => {
  const { addSource } = await launchServices(device);
  await addSource({ name: 'Archive', files: await buildImages(['a.jpg', 'b.jpg', 'c.jpg']) });
  await downgradeIndex(device);
  device.injectFault({ matches: matchMethod('readRange'), effect: 'hang' });

  await launchApp();
  await page.getByRole('progressbar', { name: /^Reading more/ }).waitFor();

  await capture('sources-upgrading');
});
