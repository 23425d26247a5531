import fs from 'node:fs';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import {
  getIndexedPaths,
  getOpenedNames,
  listThumbnailNames,
  matchMethod,
} from '@dev/testing/indexInspection';
import { indexSource } from '@dev/testing/indexSource';
import { writeFiles } from '@dev/testing/temporaryDirectory';

const buildSidecar = (keyword) => buildXmp({ keywords: [keyword] });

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
    const { findFile } = await indexSource([], {
      'a.nef': await buildRaw('nef'),
      'A.XMP': buildSidecar('Jönköping'),
    });

    expect(await findFile('a.nef')).toMatchObject({
      indexState: 'hashed',
      iptcKeywords: ['Jönköping'],
    });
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
