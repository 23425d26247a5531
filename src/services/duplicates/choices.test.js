import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { buildImage } from '@dev/testing/buildImage';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';

const PATHS = ['a.jpg', 'x/b.jpg', 'xy/c.jpg'];
const OLD_DATE = new Date('2001-01-01');

/** Launches with one Exact group of PATHS, whose first file is kept. */
async function launchWithGroup() {
  const image = await buildImage();
  const app = await launchDuplicates(Object.fromEntries(PATHS.map((name) => [name, image])));
  await app.findGroups('exact');
  const [groupId] = await app.duplicates.getGroupIds();
  return { ...app, groupId };
}

describe('a new search', () => {
  test('keeps a skip', async () => {
    const { duplicates, findGroups, groupId } = await launchWithGroup();
    await duplicates.setSkipped(groupId, true);

    await findGroups('near');

    expect(await duplicates.getAllGroups()).toMatchObject([{ state: 'skipped' }]);
  });

  test('does not bring back a skip that the user has undone', async () => {
    const { duplicates, findGroups, groupId } = await launchWithGroup();
    await duplicates.setSkipped(groupId, true);
    await duplicates.setSkipped(groupId, false);

    await findGroups('exact');

    expect(await duplicates.getAllGroups()).toMatchObject([{ state: 'open' }]);
  });

  test('opens a skipped group that has a new member', async () => {
    const { addSource, duplicates, findGroups, groupId } = await launchWithGroup();
    await duplicates.setSkipped(groupId, true);
    await addSource({ name: 'New', files: { 'new/d.jpg': await buildImage() } });

    await findGroups('exact');

    expect(await duplicates.getAllGroups()).toMatchObject([{ state: 'open' }]);
  });

  test('keeps the kept file that the user chose', async () => {
    const { duplicates, findGroups, findMember } = await launchWithGroup();
    await duplicates.keepFile(...(await findMember('x/b.jpg')));

    expect(await findGroups('exact')).toEqual([
      { kept: 'x/b.jpg', marked: ['a.jpg', 'xy/c.jpg'], unmarked: {} },
    ]);
  });

  test('does not mark a file that the user unmarked', async () => {
    const { duplicates, findGroups, findMember } = await launchWithGroup();
    await duplicates.setMarked(...(await findMember('x/b.jpg')), false);

    expect(await findGroups('exact')).toMatchObject([{ marked: ['xy/c.jpg'] }]);
  });

  test('keeps a choice after a search of other sources', async () => {
    const { duplicates, findGroups, findMember } = await launchWithGroup();
    await duplicates.keepFile(...(await findMember('x/b.jpg')));
    await duplicates.findDuplicates({ sourceIds: [], level: 'exact' });

    expect(await findGroups('exact')).toMatchObject([{ kept: 'x/b.jpg' }]);
  });

  test('keeps a choice after Clear index', async () => {
    const { duplicates, findGroups, findMember, services, source } = await launchWithGroup();
    await duplicates.keepFile(...(await findMember('x/b.jpg')));
    await services.maintenance.clearIndex();
    await services.indexing.scanSource(source.id);

    expect(await findGroups('exact')).toMatchObject([{ kept: 'x/b.jpg' }]);
  });

  test('keeps a chosen file that another app has renamed', async () => {
    const { duplicates, findGroups, findMember, services, source, volume } =
      await launchWithGroup();
    await duplicates.keepFile(...(await findMember('x/b.jpg')));
    fs.renameSync(path.join(volume.directory, 'x/b.jpg'), path.join(volume.directory, 'x/z.jpg'));
    await services.indexing.scanSource(source.id);

    expect(await findGroups('exact')).toMatchObject([{ kept: 'x/z.jpg' }]);
  });
});

describe('with originals beside older, recompressed copies', () => {
  async function launchWithOriginals() {
    const files = {};
    const mtimes = {};
    for (const seed of [1, 2]) {
      const image = await buildImage({ seed, width: 768, height: 512, format: 'png' });
      files[`camera/${seed}.jpg`] = await sharp(image).jpeg({ quality: 95 }).toBuffer();
      files[`${seed}.jpg`] = await sharp(image).jpeg({ quality: 60 }).toBuffer();
      mtimes[`${seed}.jpg`] = OLD_DATE;
    }
    const app = await launchDuplicates(files, { mtimes });
    await app.findGroups('near');
    const getMarkedPaths = async () =>
      (await readGroups(app.services)).flatMap(({ marked }) => marked).sort();
    return { ...app, getMarkedPaths };
  }

  test('counts the groups that have a better file', async () => {
    const { duplicates } = await launchWithOriginals();

    expect(await duplicates.getSummary()).toMatchObject({ betterCount: 2, markedCount: 0 });
  });

  test('keeps the better file in all groups', async () => {
    const { duplicates, getMarkedPaths } = await launchWithOriginals();

    await duplicates.keepBetterFiles();

    expect(await getMarkedPaths()).toEqual(['1.jpg', '2.jpg']);
  });

  test('leaves a group whose kept file the user has chosen', async () => {
    const { duplicates, findMember, getMarkedPaths } = await launchWithOriginals();
    await duplicates.keepFile(...(await findMember('1.jpg')));

    await duplicates.keepBetterFiles();

    expect(await getMarkedPaths()).toEqual(['2.jpg']);
  });

  test('offers a better file that also has a protected backup', async () => {
    const { addSource, duplicates, findGroups, volume } = await launchWithOriginals();
    const copyOf = path.join(volume.directory, 'camera');
    const { source } = await addSource({ name: 'Backup', copyOf });
    await duplicates.addDirectoryRule({ sourceId: source.id, path: '', kind: 'protected' });

    await findGroups('near');

    expect(await duplicates.getSummary()).toMatchObject({ betterCount: 2 });
  });

  test('marks the identical copy of a better file together with the lesser one', async () => {
    const { addSource, duplicates, findGroups, getMarkedPaths, volume } =
      await launchWithOriginals();
    const files = {
      'mirror/old/1.jpg': fs.readFileSync(path.join(volume.directory, 'camera/1.jpg')),
    };
    await addSource({ name: 'Backup', files });
    await findGroups('near');

    await duplicates.keepBetterFiles();

    expect(await getMarkedPaths()).toEqual(['1.jpg', '2.jpg', 'mirror/old/1.jpg']);
  });

  test('does not keep a protected better file', async () => {
    const { duplicates, getMarkedPaths, source } = await launchWithOriginals();
    await duplicates.addDirectoryRule({ sourceId: source.id, path: 'camera', kind: 'protected' });

    await duplicates.keepBetterFiles();

    expect(await getMarkedPaths()).toEqual([]);
  });
});

test('does not mark the larger original when the user keeps a small copy', async () => {
  const files = {
    'a.jpg': await buildImage({ width: 192, height: 128 }),
    'small.jpg': await buildImage(),
  };
  const { duplicates, findGroups, findMember, services } = await launchDuplicates(files);
  await findGroups('near');

  await duplicates.keepFile(...(await findMember('small.jpg')));

  expect(await readGroups(services)).toEqual([
    { kept: 'small.jpg', marked: [], unmarked: { 'a.jpg': 'better' } },
  ]);
});

test('does not mark an intact RAW file beside its older, truncated copy', async () => {
  const raw = await buildRaw('nef');
  const files = { 'a.nef': raw.subarray(0, raw.length - 100), 'copy/a.nef': raw };
  const { findGroups } = await launchDuplicates(files, { mtimes: { 'a.nef': OLD_DATE } });

  expect(await findGroups('near')).toEqual([]);
});

describe('with a file that was found incomplete after its picture was indexed', () => {
  async function launchWithIncompleteFile(incompletePath) {
    const files = {
      'large.jpg': await buildImage({ width: 192, height: 128 }),
      'small.jpg': await buildImage(),
    };
    const app = await launchDuplicates(files);
    await app.findGroups('near');
    await app.services.database.executeBatch([
      [
        `UPDATE files SET index_state = 'failed', error_code = 'INCOMPLETE_FILE' WHERE path = ?`,
        [incompletePath],
      ],
    ]);
    return app;
  }

  test('withdraws the marks against it', async () => {
    const { duplicates } = await launchWithIncompleteFile('large.jpg');

    expect(await duplicates.getSummary()).toMatchObject({ markedCount: 0, staleCount: 1 });
  });

  test('does not keep it in a new search', async () => {
    const { findGroups } = await launchWithIncompleteFile('large.jpg');

    expect((await findGroups('near')).map(({ kept }) => kept)).not.toContain('large.jpg');
  });

  test('refuses to keep it', async () => {
    const { duplicates, findMember } = await launchWithIncompleteFile('small.jpg');

    const keeping = duplicates.keepFile(...(await findMember('small.jpg')));

    await expect(keeping).rejects.toMatchObject({ code: 'NOT_KEEPABLE' });
  });
});
