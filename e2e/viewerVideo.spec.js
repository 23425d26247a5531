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

/** Runs in the page. Records the position of each seek that the app requests. */
function recordSeeks(video) {
  const { get, set } = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'currentTime');
  video.seeks = [];
  Object.defineProperty(video, 'currentTime', {
    get,
    set(positionSec) {
      video.seeks.push({ timeMs: performance.now(), positionSec });
      set.call(video, positionSec);
    },
  });
}

test('acceptance 11: a video plays backward at double speed and repeats', async ({
  page,
  device,
  launchApp,
}) => {
  await page.clock.install();
  const video = await openClip({ page, device, launchApp });

  await page.getByRole('switch', { name: 'Loop' }).click();
  await page.getByRole('button', { name: /^Speed/ }).click();
  await page.getByRole('radio', { name: '2×', exact: true }).click();
  await page.getByRole('switch', { name: 'Reverse' }).click();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await video.evaluate(recordSeeks);
  await page.clock.runFor(10_000);

  const samples = await video.evaluate(({ seeks }) => seeks);
  const steps = samples
    .slice(1)
    .map((sample, index) => samples[index].positionSec - sample.positionSec);
  const repeatCount = steps.filter((step) => step < 0).length;
  const playedSec = steps.reduce((total, step) => total + step, repeatCount * CLIP_DURATION_SEC);
  const clockSec = (samples.at(-1).timeMs - samples[0].timeMs) / 1000;
  expect([2, 3, 4]).toContain(repeatCount);
  expect(playedSec / clockSec).toBeCloseTo(2, 0);
});

test('the scrubber moves a paused video', async ({ page, device, launchApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const video = await openClip({ page, device, launchApp });
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeEnabled();

  await page.getByRole('slider', { name: 'Playback position' }).click();

  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeCloseTo(3, 0);
  await expect(video).toHaveJSProperty('paused', true);
});
