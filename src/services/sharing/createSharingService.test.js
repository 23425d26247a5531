import fs from 'node:fs';
import path from 'node:path';
import { buildImages } from '@dev/testing/buildImage';
import { matchMethod } from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { MAX_SHARED_FILE_COUNT } from './createSharingService';

async function launchWithFiles(paths) {
  const { device, services, addSource } = await launchServices();
  const contents = await buildImages(paths);
  const { source, volume } = await addSource({ files: contents });
  const files = await Promise.all(
    paths.map((filePath) => services.files.findFile(source.id, filePath.normalize('NFC'))),
  );

  async function shareAllFiles() {
    const stagedFiles = await services.sharing.stageFiles(files.map((file) => file.rowId));
    await services.sharing.shareStagedFiles(stagedFiles);
    return device.state.sharedItems[0].hostPaths;
  }

  return { device, services, files, volume, contents, shareAllFiles };
}

test('shares both of two files with the same name', async () => {
  const { contents, shareAllFiles } = await launchWithFiles(['x/a.jpg', 'y/a.jpg']);

  const sharedPaths = await shareAllFiles();

  expect(sharedPaths.map((hostPath) => fs.readFileSync(hostPath))).toEqual(Object.values(contents));
});

test.each(['a b%20#?+.jpg', `it's "😀".jpg`, 'Cafe\u0301.jpg'])(
  'shares %s under its name',
  async (name) => {
    const { shareAllFiles } = await launchWithFiles([name]);

    const [sharedPath] = await shareAllFiles();

    expect(path.basename(sharedPath)).toBe(name.normalize('NFC'));
  },
);

test('rejects with SOURCE_UNREACHABLE when the drive is gone', async () => {
  const { volume, shareAllFiles } = await launchWithFiles(['a.jpg']);

  volume.isConnected = false;

  await expect(shareAllFiles()).rejects.toMatchObject({ code: 'SOURCE_UNREACHABLE' });
});

test('can be cancelled while a read hangs', async () => {
  const { device, services, files } = await launchWithFiles(['a.jpg']);
  const controller = new AbortController();
  const hang = device.injectFault({ matches: matchMethod('importFile'), effect: 'hang' });
  const staging = services.sharing.stageFiles([files[0].rowId], { signal: controller.signal });
  await hang;

  controller.abort();

  await expect(staging).rejects.toMatchObject({ code: 'CANCELLED' });
});

test('refuses more files than the share sheet can take', async () => {
  const { services } = await launchServices();

  await expect(
    services.sharing.stageFiles(new Int32Array(MAX_SHARED_FILE_COUNT + 1)),
  ).rejects.toMatchObject({
    code: 'TOO_MANY_TO_SHARE',
  });
});

test('deletes the shared copies at the next launch', async () => {
  const { device, shareAllFiles } = await launchWithFiles(['a.jpg']);
  const [sharedPath] = await shareAllFiles();

  await launchServices(device);

  expect(fs.existsSync(sharedPath)).toBe(false);
});
