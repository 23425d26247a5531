import fs from 'node:fs';
import { buildImage } from '@dev/testing/buildImage';
import { getIndexedFiles, matchMethod } from '@dev/testing/indexInspection';
import { indexSource } from '@dev/testing/indexSource';
import { writeFiles } from '@dev/testing/temporaryDirectory';
import { buildPaddedImage, launchWithUserData } from '@dev/testing/userData';

describe('changes by another app', () => {
  test('a moved file keeps its row, thumbnail, hash and tags', async () => {
    const { toHostPath, findFile, addTag, rescan } = await indexSource(['a.jpg', 'trip/b.jpg']);
    await addTag('a.jpg');
    const { rowId, thumbnailName, hash } = await findFile('a.jpg');
    fs.renameSync(toHostPath('a.jpg'), toHostPath('trip/renamed.jpg'));

    await rescan();

    expect(await findFile('trip/renamed.jpg')).toMatchObject({
      rowId,
      thumbnailName,
      hash,
      tags: ['Keep'],
    });
  });

  test('a moved file keeps its favorite slot', async () => {
    const { services, source, toHostPath, rescan } = await indexSource(['trip/a.jpg']);
    const target = { targetType: 'file', sourceId: source.id, path: 'trip/a.jpg' };
    await services.favorites.assignSlot(3, target);
    fs.renameSync(toHostPath('trip'), toHostPath('2021'));

    await rescan();

    expect(services.favorites.getFavorites()).toMatchObject([
      { slot: 3, targetId: `${source.id}/2021/a.jpg` },
    ]);
  });

  test('identical files in a renamed directory each keep their own tags', async () => {
    const bytes = await buildImage();
    const app = await indexSource([], { 'trip/a.jpg': bytes, 'trip/b.jpg': bytes });
    ['trip/a.jpg', 'trip/b.jpg'].forEach((name) => fs.utimesSync(app.toHostPath(name), 1e9, 1e9));
    await app.rescan();
    await app.addTag('trip/b.jpg');
    fs.renameSync(app.toHostPath('trip'), app.toHostPath('2021'));

    await app.rescan();

    expect((await getIndexedFiles(app.services)).map((file) => file.tags)).toEqual([[], ['Keep']]);
  });

  test('reads one header of each tagged file when all have one size and mtime', async () => {
    const paths = ['trip/a.jpg', 'trip/b.jpg', 'trip/c.jpg'];
    const { device, library } = await launchWithUserData(['kept.jpg']);
    for (const [seed, filePath] of paths.entries()) {
      library.writeFile(filePath, await buildPaddedImage(seed + 1), 1e9);
    }
    await library.rescan();
    await Promise.all(paths.map((filePath) => library.addTag(filePath, 'Keep')));
    library.moveEntry('trip', '2021');
    const calls = device.recordCalls();

    await library.rescan();

    expect(calls.filter(matchMethod('readRange'))).toHaveLength(paths.length);
  });

  test('another file with the same size and mtime is not taken for a moved one', async () => {
    const padImage = async (seed) => Buffer.concat([await buildImage({ seed })], 8000);
    const app = await indexSource(['kept.jpg'], { 'a.jpg': await padImage(5) });
    const original = await app.findFile('a.jpg');
    fs.rmSync(app.toHostPath('a.jpg'));
    writeFiles(app.volume.directory, { 'b.jpg': await padImage(6) });
    fs.utimesSync(app.toHostPath('b.jpg'), new Date(), (original.mtime + 0.5) / 1000);

    await app.rescan();

    const newFile = await app.findFile('b.jpg');
    expect(newFile).toMatchObject({ sizeBytes: original.sizeBytes, mtime: original.mtime });
    expect(newFile.hash).not.toBe(original.hash);
  });

  test.each([
    ['origin', [0, 1]],
    ['destination', [1, 0]],
  ])('tags follow a file to another source when the %s is scanned first', async (_, order) => {
    const app = await indexSource(['a.jpg', 'b.jpg']);
    const destination = await app.addSource({ name: 'Archive' });
    await app.addTag('a.jpg');
    writeFiles(destination.volume.directory, { 'moved.jpg': app.files['a.jpg'] });
    fs.rmSync(app.toHostPath('a.jpg'));

    for (const index of order) {
      await app.services.indexing.scanSource([app.source, destination.source][index].id);
    }

    const movedFile = await app.services.files.findFile(destination.source.id, 'moved.jpg');
    expect(movedFile.tags).toEqual(['Keep']);
  });

  test('tags of a deleted file do not pass to an older copy', async () => {
    const bytes = await buildImage();
    const app = await indexSource([], { 'a.jpg': bytes, 'copy.jpg': bytes });
    await app.addTag('a.jpg');
    fs.rmSync(app.toHostPath('a.jpg'));

    await app.rescan();

    expect((await app.findFile('copy.jpg')).tags).toEqual([]);
  });
});
