import fs from 'node:fs';
import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { LOCATED_FILE_BUILDERS } from '@dev/testing/formats/buildLocatedFiles';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { launchServices } from '@dev/testing/launchServices';
import { startFileAction } from './support/fileOperations';
import { expect, test } from './support/fixtures';
import { openSource } from './support/sources';

test('Share removes the location by default', async ({ page, device, launchApp }) => {
  const files = { 'a.jpg': await LOCATED_FILE_BUILDERS['exif.jpg'](), 'b.jpg': await buildJpeg() };
  await (await launchServices(device)).addSource({ files });
  await launchApp();
  await openSource(page, 'Photos');
  await startFileAction(page, 'Share', ['a.jpg', 'b.jpg']);
  const sheet = page.getByRole('dialog', { name: 'Share 2 files' });
  await sheet.getByRole('switch', { name: /1 of them shows where/, checked: true }).waitFor();

  await sheet.getByRole('button', { name: 'Share', exact: true }).click();

  await expect.poll(() => device.state.sharedItems).toHaveLength(1);
  const copies = await Promise.all(
    device.state.sharedItems[0].hostPaths.map((hostPath) =>
      readFromMemory(fs.readFileSync(hostPath)),
    ),
  );
  expect(copies.map(({ metadata }) => metadata.lat)).toEqual([null, null]);
});
