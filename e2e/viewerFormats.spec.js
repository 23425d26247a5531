import { buildImage } from '@dev/testing/buildImage';
import { expect, test } from './support/fixtures';
import { browseVolume, getViewerPhoto, openViewer } from './support/viewer';

test('shows a JPEG that lacks only its end marker', async ({ page, device, launchApp }) => {
  const jpeg = await buildImage({ width: 1500, height: 1000 });
  await browseVolume({ page, device, launchApp }, { files: { 'a.jpg': jpeg.subarray(0, -2) } });

  await openViewer(page, 'a.jpg');

  const getDecodedWidths = (photo) =>
    Array.from(photo.querySelectorAll('img'), (image) => image.naturalWidth);
  await expect.poll(() => getViewerPhoto(page, 'a.jpg').evaluate(getDecodedWidths)).toContain(1500);
});
