import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { buildCamcorderClip } from '@dev/testing/archiveFiles';
import { buildImages } from '@dev/testing/buildImage';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { SAMPLE_BACKUP_DIRECTORY, SAMPLE_PHOTOS_DIRECTORY } from '@dev/testing/sampleLibrary';
import { selectFiles } from '../support/browser';
import { expect, test } from '../support/screenshots';
import { pressFingers } from '../support/touch';
import { browseVolume, doubleTap, openViewer } from '../support/viewer';

const CENTER = { x: 195, y: 422 };

async function browseSamples(fixtures, settings) {
  const readSample = (samplePath) =>
    fs.readFileSync(path.join(SAMPLE_BACKUP_DIRECTORY, samplePath));
  const copyOf = path.join(SAMPLE_PHOTOS_DIRECTORY, 'Coast');
  const files = {
    // Without its EXIF data, the JPEG agrees with any RAW file.
    'DSC_0109.jpg': await sharp(path.join(copyOf, 'sea-cliffs.jpg')).toBuffer(),
    'DSC_0109.nef': await buildRaw('nef'),
    'coast-sunrise.jpg': readSample('sunrise-hdr.jpg'),
    'green-pass.mp4': readSample('Motion/green-pass.mp4'),
  };
  return browseVolume(
    fixtures,
    { copyOf, files, kind: 'external' },
    { hasSeenDragHint: true, ...settings },
  );
}

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('photo', async ({ page, device, launchApp, capture }) => {
  await browseSamples({ page, device, launchApp }, { lastUsedTag: 'portfolio' });
  await openViewer(page, 'coast-sunrise.jpg');
  await capture('viewer-hdr');
  await clickButton(page, 'More');
  await capture('viewer-menu');
  await clickButton(page, 'Close');
  await clickButton(page, 'Info');
  await expect(page.getByRole('button', { name: 'Find similar' })).toBeInViewport();
  await capture('viewer-info');
});

test('rating', async ({ page, device, launchApp, capture }) => {
  await browseSamples({ page, device, launchApp }, { lastUsedTag: 'portfolio' });
  await openViewer(page, 'DSC_0109.jpg');
  await clickButton(page, 'Rate');
  for (const name of ['4 stars', 'Reject']) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByTestId('strip-DSC_0109.jpg').click();
  await page.getByRole('radio', { name: '4 stars', checked: true }).waitFor();
  await capture('viewer-rating');
  await clickButton(page, 'Compare');
  await page.getByText('Both zoom together').waitFor();
  await capture('photo-compare');
});

test('gestures', async ({ page, device, launchApp, capture }) => {
  await browseSamples({ page, device, launchApp });
  await openViewer(page, 'harbor-village-dusk.jpg');
  await capture('viewer-photo');
  await doubleTap(page, CENTER);
  // The variants that change the window's size return the photo to its fit.
  await capture('viewer-zoomed');
  const finger = await pressFingers(page, [CENTER]);
  await finger.moveTo([{ x: 210, y: 640 }]);
  await capture('viewer-dismissing');
});

test('video', async ({ page, device, launchApp, capture }) => {
  await browseSamples({ page, device, launchApp });
  await openViewer(page, 'green-pass.mp4');
  await page.getByRole('switch', { name: 'Loop' }).click();
  await page.getByRole('button', { name: /^Speed/ }).click();
  await capture('viewer-speed');
  await page.getByRole('radio', { name: '0.25×' }).click();
  await page.getByRole('switch', { name: 'Reverse' }).click();
  await clickButton(page, 'Pause');
  await capture('viewer-video');
});

test('slideshow', async ({ page, device, launchApp, capture }) => {
  await browseSamples({ page, device, launchApp });
  await openViewer(page, 'harbor-village-dusk.jpg');
  await clickButton(page, 'Slideshow');
  await page.touchscreen.tap(CENTER.x, CENTER.y);
  await capture('viewer-slideshow');
});

test('unavailable', async ({ page, device, launchApp, capture }) => {
  device.state.isHdrSupported = false;
  const volume = await browseSamples({ page, device, launchApp });
  await expect(page.getByRole('button', { name: 'coast-sunrise.jpg' })).toBeVisible();
  volume.isConnected = false;
  await openViewer(page, 'coast-sunrise.jpg');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('viewer-unavailable');
});

test('a slow original', async ({ page, device, launchApp, capture }) => {
  await browseSamples({ page, device, launchApp });
  await expect(page.getByRole('button', { name: 'coast-sunrise.jpg' })).toBeVisible();
  device.injectFault({
    matches: ({ methodName }) => methodName === 'prepareRead',
    repeatCount: Infinity,
    effect: 'hang',
  });
  await openViewer(page, 'coast-sunrise.jpg');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('viewer-loading');
});

test('files that cannot be decoded', async ({ page, device, launchApp, capture }) => {
  const files = {
    ...(await buildImages(['a.jpg'])),
    'camcorder.MTS': buildCamcorderClip(),
    'damaged.mp4': 'not a video',
  };
  await browseVolume({ page, device, launchApp }, { files }, { hasSeenDragHint: true });
  await openViewer(page, 'camcorder.MTS');
  await page.getByText(/^This phone cannot show MTS/).waitFor();
  await capture('viewer-undecodable');

  await page.getByTestId('strip-damaged.mp4').click();
  await page.getByText(/^The video is damaged/).waitFor();
  await capture('viewer-video-damaged');
});

test('a compared photo that is deleted', async ({ page, device, launchApp, capture }) => {
  const files = await buildImages(['a.jpg', 'b.jpg']);
  const volume = await browseVolume({ page, device, launchApp }, { files });
  let resumeListing;
  await page.getByRole('button', { name: 'b.jpg' }).waitFor();
  device.injectFault({
    matches: ({ methodName }) => methodName === 'listDirectory',
    effect: 'delay',
    result: new Promise((resolve) => (resumeListing = resolve)),
  });
  await clickButton(page, `Folder actions for ${volume.name}`);
  await clickButton(page, 'Scan for changes');
  await selectFiles(page, ['a.jpg', 'b.jpg']);
  await clickButton(page, 'More');
  await clickButton(page, 'Compare');
  await page.getByText('Both zoom together').waitFor();

  fs.rmSync(path.join(volume.directory, 'b.jpg'));
  resumeListing();
  await page.getByText('One of these photos is gone').waitFor();
  await capture('photo-compare-gone');
});
