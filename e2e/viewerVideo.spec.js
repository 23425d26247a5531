import path from 'node:path';
import { SAMPLE_BACKUP_DIRECTORY } from '@dev/testing/sampleLibrary';
import { expect, test } from './support/fixtures';
import { browseVolume, openViewer } from './support/viewer';

const CLIP_DURATION_SEC = 6;

async function openClip(fixtures) {
  await browseVolume(fixtures, { copyOf: path.join(SAMPLE_BACKUP_DIRECTORY, 'Motion') });
  await openViewer(fixtures.page, 'green-pass.mp4');
  return fixtures.page.locator('video');
}

/** Runs in the page. Resolves with the positions that the video reaches in `durationMs`. */
function recordPositions(video, durationMs) {
  const samples = [];
  return new Promise((resolve) => {
    video.addEventListener('seeked', () => {
      samples.push({ timeMs: performance.now(), positionSec: video.currentTime });
      if (samples.at(-1).timeMs - samples[0].timeMs >= durationMs) {
        resolve([...samples]);
      }
    });
  });
}

test('acceptance 11: a video plays backward at double speed and repeats', async ({
  page,
  device,
  launchApp,
}) => {
  const video = await openClip({ page, device, launchApp });

  await page.getByRole('switch', { name: 'Loop' }).click();
  await page.getByRole('button', { name: /^Speed/ }).click();
  await page.getByRole('radio', { name: '2×', exact: true }).click();
  await page.getByRole('switch', { name: 'Reverse' }).click();
  const samples = await video.evaluate(recordPositions, 6500);

  const steps = samples
    .slice(1)
    .map((sample, index) => samples[index].positionSec - sample.positionSec);
  const repeatCount = steps.filter((step) => step < 0).length;
  const playedSec = steps.reduce((total, step) => total + step, repeatCount * CLIP_DURATION_SEC);
  const elapsedSec = (samples.at(-1).timeMs - samples[0].timeMs) / 1000;
  expect([2, 3]).toContain(repeatCount);
  expect(playedSec / elapsedSec).toBeCloseTo(2, 0);
});

test('the scrubber moves a paused video', async ({ page, device, launchApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const video = await openClip({ page, device, launchApp });
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeEnabled();

  await page.getByRole('slider', { name: 'Playback position' }).click();

  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeCloseTo(3, 0);
  await expect(video).toHaveJSProperty('paused', true);
});
