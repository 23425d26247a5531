import fs from 'node:fs';
import path from 'node:path';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import {
  getIndexedFiles,
  getIndexedPaths,
  getOpenedNames,
  listThumbnailNames,
  matchMethod,
} from '@dev/testing/indexInspection';
import { launchServices } from '@dev/testing/launchServices';
import { writeFiles } from '@dev/testing/temporaryDirectory';

function buildSidecar(keyword) {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/">
        <dc:subject><rdf:Bag><rdf:li>${keyword}</rdf:li></rdf:Bag></dc:subject>
      </rdf:Description>
    </rdf:RDF>
  </x:xmpmeta>`;
}

async function indexSource(paths, extraFiles = {}) {
  const app = await launchServices();
  const { services } = app;
  const files = { ...(await buildImages(paths)), ...extraFiles };
  const { source, volume } = await app.addSource({ files });
  const findFile = (filePath) => services.files.findFile(source.id, filePath);
  return {
    ...app,
    files,
    source,
    volume,
    findFile,
    toHostPath: (filePath) => path.join(volume.directory, filePath),
    rescan: () => services.indexing.scanSource(source.id),
    addTag: async (filePath) => services.tags.addTag([(await findFile(filePath)).rowId], 'Keep'),
  };
}

describe('changes', () => {
  test('opens only the new file', async () => {
    const { device, volume, rescan } = await indexSource(['a.jpg', 'trip/b.jpg']);
    writeFiles(volume.directory, await buildImages(['trip/c.jpg']));
    const calls = device.recordCalls();

    await rescan();

    expect(getOpenedNames(device, calls)).toEqual(['c.jpg']);
  });

  test('removes a deleted file with its thumbnail', async () => {
    const { services, toHostPath, rescan } = await indexSource(['a.jpg', 'b.jpg']);
    fs.rmSync(toHostPath('b.jpg'));

    await rescan();

    expect(await getIndexedPaths(services)).toEqual(['a.jpg']);
    expect(listThumbnailNames(services)).toHaveLength(1);
  });

  test('removes a deleted directory but not its sibling with a longer name', async () => {
    const { services, source, toHostPath, rescan } = await indexSource([
      'trip/day/a.jpg',
      'trip 2/b.jpg',
    ]);
    fs.rmSync(toHostPath('trip'), { recursive: true });

    await rescan();

    expect(await getIndexedPaths(services)).toEqual(['trip 2/b.jpg']);
    expect(await services.files.findDirectory(source.id, 'trip/day')).toBeNull();
  });

  test('drops the hash, features, embedding and thumbnail of a changed file', async () => {
    const { services, device, volume, findFile, rescan } = await indexSource(['a.jpg']);
    await services.database.executeBatch([
      [`INSERT INTO embeddings SELECT row_id, 'model', zeroblob(2048) FROM files`, []],
    ]);
    writeFiles(volume.directory, { 'a.jpg': await buildImage({ seed: 9 }) });
    const firstRead = device.injectFault({ matches: matchMethod('readRange'), effect: 'hang' });

    rescan();
    await firstRead;

    expect(await findFile('a.jpg')).toMatchObject({ hash: null, thumbnailName: null });
    expect(
      await services.database.query(
        'SELECT row_id FROM file_features UNION SELECT row_id FROM embeddings',
      ),
    ).toEqual([]);
    expect(listThumbnailNames(services)).toEqual([]);
  });

  test('keeps the date from before a move that lost the mtime', async () => {
    const { services, findFile, rescan } = await indexSource(['a.jpg']);
    const mtime = new Date(2009, 4, 6, 12).getTime();
    await services.database.executeBatch([
      [`UPDATE files SET original_mtime = ?, index_state = 'pending'`, [mtime]],
    ]);

    await rescan();

    expect(await findFile('a.jpg')).toMatchObject({ mtime, displayDate: '2009-05-06T12:00:00' });
  });
});

describe('sidecars', () => {
  test('indexes keywords that only the sidecar has', async () => {
    const { findFile } = await indexSource(['a.jpg'], { 'A.XMP': buildSidecar('Jönköping') });

    expect((await findFile('a.jpg')).iptcKeywords).toEqual(['Jönköping']);
  });

  test('prefers the sidecar that is named after the whole file name', async () => {
    const { findFile } = await indexSource(['a.jpg'], {
      'a.xmp': buildSidecar('shared'),
      'a.jpg.xmp': buildSidecar('own'),
    });

    expect((await findFile('a.jpg')).iptcKeywords).toEqual(['own']);
  });

  test('reads an edited sidecar again without decoding or hashing the image', async () => {
    const { device, volume, findFile, rescan } = await indexSource(['a.jpg'], {
      'a.xmp': buildSidecar('old'),
    });
    writeFiles(volume.directory, { 'a.xmp': buildSidecar('edited') });
    const calls = device.recordCalls();

    await rescan();

    expect(await findFile('a.jpg')).toMatchObject({
      iptcKeywords: ['edited'],
      indexState: 'hashed',
    });
    expect(getOpenedNames(device, calls, ['resizeImage', 'hashFile'])).toEqual([]);
  });

  test('notes a new sidecar of another editor without opening any file', async () => {
    const { services, device, volume, rescan } = await indexSource(['a.jpg', 'b.jpg']);
    writeFiles(volume.directory, { 'a.AAE': 'edits' });
    const calls = device.recordCalls();

    await rescan();

    expect(
      await services.database.query(
        'SELECT name FROM files WHERE edit_sidecar_version IS NOT NULL',
      ),
    ).toEqual([{ name: 'a.jpg' }]);
    expect(getOpenedNames(device, calls)).toEqual([]);
  });

  test('forgets the keywords of a deleted sidecar', async () => {
    const { toHostPath, findFile, rescan } = await indexSource(['a.jpg'], {
      'a.xmp': buildSidecar('old'),
    });
    fs.rmSync(toHostPath('a.xmp'));

    await rescan();

    expect(await findFile('a.jpg')).toMatchObject({ iptcKeywords: [], sidecarName: null });
  });
});

describe('changes by another app', () => {
  test('a file edited in place keeps its tags', async () => {
    const { volume, findFile, addTag, rescan } = await indexSource(['a.jpg']);
    await addTag('a.jpg');
    writeFiles(volume.directory, { 'a.jpg': await buildImage({ seed: 9 }) });

    await rescan();

    expect((await findFile('a.jpg')).tags).toEqual(['Keep']);
  });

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

  test('tags stay unattached when two new files have the hash', async () => {
    const app = await indexSource(['a.jpg']);
    await app.addTag('a.jpg');
    writeFiles(app.volume.directory, { 'b.jpg': app.files['a.jpg'], 'c.jpg': app.files['a.jpg'] });
    fs.rmSync(app.toHostPath('a.jpg'));

    await app.rescan();

    expect(await app.services.tags.getOrphans()).toMatchObject([{ path: 'a.jpg' }]);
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
