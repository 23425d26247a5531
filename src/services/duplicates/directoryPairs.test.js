import { buildImage } from '@dev/testing/buildImage';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';

const OLD_DATE = new Date('2001-01-01');

/** Searches files whose names end in the seed of their picture. Shorter paths are kept. */
async function launchWithPaths(paths, { otherFiles, mtimes, level = 'exact' } = {}) {
  const files = { ...otherFiles };
  for (const path of paths) {
    files[path] = await buildImage({ seed: Number(path.at(-5)) });
  }
  const app = await launchDuplicates(files, { mtimes });
  await app.findGroups(level);
  const toLocation = (path) => ({ sourceId: app.source.id, path });
  const getMarkedPaths = async () =>
    (await readGroups(app.services)).flatMap(({ marked }) => marked).sort();
  const getPairPaths = async () =>
    (await app.duplicates.getReviewLists()).pairs.map((pair) => pair.map(({ path }) => path));
  return { ...app, pair: ['a', 'bb'].map(toLocation), toLocation, getMarkedPaths, getPairPaths };
}

const TWO_COPIES = ['a/1.jpg', 'a/2.jpg', 'a/3.jpg', 'bb/1.jpg', 'bb/2.jpg'];

describe('the lists of the review', () => {
  test('has the pair with the most bytes first', async () => {
    const { getPairPaths } = await launchWithPaths([...TWO_COPIES, 'aaa/1.jpg']);

    expect(await getPairPaths()).toEqual([
      ['a', 'bb'],
      ['a', 'aaa'],
    ]);
  });

  test('has one pair for directories that each keep some files', async () => {
    const { getPairPaths } = await launchWithPaths(TWO_COPIES, {
      mtimes: { 'bb/1.jpg': OLD_DATE },
    });

    expect(await getPairPaths()).toEqual([['a', 'bb']]);
  });

  test('pairs a directory with itself', async () => {
    const { getPairPaths } = await launchWithPaths(['1.jpg', 'copy-1.jpg']);

    expect(await getPairPaths()).toEqual([['', '']]);
  });

  test('has a group without a mark under To decide and in no pair', async () => {
    const otherFiles = { 'ccc/3.xmp': '<x:xmpmeta/>' };
    const { duplicates, findMember } = await launchWithPaths([...TWO_COPIES, 'ccc/3.jpg'], {
      otherFiles,
    });

    const { pairs, markedGroupIds, undecidedGroupIds } = await duplicates.getReviewLists();

    const [groupId] = await findMember('ccc/3.jpg');
    expect([pairs.length, markedGroupIds.length, undecidedGroupIds]).toEqual([1, 2, [groupId]]);
  });
});

describe('the summary of a pair', () => {
  test('counts the files of each side', async () => {
    const { duplicates, pair } = await launchWithPaths(TWO_COPIES);

    expect((await duplicates.getPairSummary(pair)).sides).toMatchObject([
      { path: 'a', fileCount: 3, sharedCount: 2, copyCount: 0, markedCount: 0 },
      { path: 'bb', fileCount: 2, sharedCount: 2, redundantCount: 2, markedCount: 2 },
    ]);
  });

  test('counts the files in subdirectories, which may have no copy', async () => {
    const { duplicates, pair } = await launchWithPaths([...TWO_COPIES, 'bb/x/4.jpg']);

    expect((await duplicates.getPairSummary(pair)).sides[1]).toMatchObject({ fileCount: 3 });
  });

  test('counts no mark while the drive of the kept files is away', async () => {
    const { addSource, duplicates, findGroups, toLocation, volume } = await launchWithPaths([
      'a/1.jpg',
    ]);
    const path = `it's "ö", 2024`;
    const files = { [`${path}/1.jpg`]: await buildImage({ seed: 1 }) };
    const { source } = await addSource({ files });
    await findGroups('exact');
    volume.isConnected = false;
    await duplicates.checkSources();

    const { sides } = await duplicates.getPairSummary([
      { sourceId: source.id, path },
      toLocation('a'),
    ]);

    expect(sides).toMatchObject([{ isOffline: true }, { path, copyCount: 1, markedCount: 0 }]);
  });

  test('is null when its copies are deleted', async () => {
    const { deleteMarked, duplicates, pair } = await launchWithPaths(TWO_COPIES);

    await deleteMarked();

    expect(await duplicates.getPairSummary(pair)).toBeNull();
  });
});

describe('keeping the other side', () => {
  test('marks the files that were kept', async () => {
    const { duplicates, getMarkedPaths, pair } = await launchWithPaths(TWO_COPIES);

    await duplicates.keepPairSide(pair, pair[1]);

    expect(await getMarkedPaths()).toEqual(['a/1.jpg', 'a/2.jpg']);
  });

  test('changes no group of another pair', async () => {
    const paths = ['a/1.jpg', 'bb/1.jpg', 'c/2.jpg', 'bb/2.jpg', 'a/3.jpg', 'bb/x/3.jpg'];
    const { duplicates, getMarkedPaths, pair } = await launchWithPaths(paths);

    await duplicates.keepPairSide(pair, pair[1]);

    expect(await getMarkedPaths()).toEqual(['a/1.jpg', 'bb/2.jpg', 'bb/x/3.jpg']);
  });

  test('does not mark a file with a sidecar that its copy lacks', async () => {
    const otherFiles = { 'a/1.xmp': '<x:xmpmeta/>' };
    const { duplicates, getMarkedPaths, pair } = await launchWithPaths(TWO_COPIES, { otherFiles });

    await duplicates.keepPairSide(pair, pair[1]);

    expect(await getMarkedPaths()).toEqual(['a/2.jpg']);
  });

  test('marks no original against a smaller copy, and keeps the pair', async () => {
    const otherFiles = { 'a/1.jpg': await buildImage({ seed: 1, width: 192, height: 128 }) };
    const { duplicates, pair } = await launchWithPaths(['bb/1.jpg'], { otherFiles, level: 'near' });
    const [groupId] = await duplicates.getGroupIds();
    const [{ members }] = await duplicates.getGroups([groupId]);
    await duplicates.setMarked(groupId, members[1].rowId, true);

    await duplicates.keepPairSide(pair, pair[1]);

    expect((await duplicates.getPairSummary(pair)).sides).toMatchObject([
      { path: 'a', copyCount: 1, markedCount: 0 },
      { path: 'bb', copyCount: 0 },
    ]);
  });

  test('marks the working copies when that side is protected', async () => {
    const { duplicates, getMarkedPaths, pair } = await launchWithPaths(TWO_COPIES);
    await duplicates.addDirectoryRule({ ...pair[1], kind: 'protected' });

    await duplicates.keepPairSide(pair, pair[1]);

    expect(await getMarkedPaths()).toEqual(['a/1.jpg', 'a/2.jpg']);
  });

  test('marks no protected file', async () => {
    const { duplicates, getMarkedPaths, pair } = await launchWithPaths(TWO_COPIES);
    await duplicates.addDirectoryRule({ ...pair[1], kind: 'protected' });
    await duplicates.keepPairSide(pair, pair[1]);

    await duplicates.keepPairSide(pair, pair[0]);

    expect(await getMarkedPaths()).toEqual([]);
  });
});

describe('leaving a pair alone', () => {
  test('deletes only the copies in a third directory', async () => {
    const { duplicates, getRowId, pair } = await launchWithPaths([...TWO_COPIES, 'ccc/1.jpg']);

    await duplicates.setPairLeftAlone(pair, true);

    expect((await duplicates.planDeletion()).duplicates).toMatchObject([
      { rowId: await getRowId('ccc/1.jpg') },
    ]);
  });

  test('holds after a new search', async () => {
    const { duplicates, findGroups, getMarkedPaths, pair } = await launchWithPaths(TWO_COPIES);
    await duplicates.setPairLeftAlone(pair, true);

    await findGroups('near');

    expect(await getMarkedPaths()).toEqual([]);
  });

  test('is undone without marking a file that the user had unmarked', async () => {
    const { duplicates, findMember, getMarkedPaths, pair } = await launchWithPaths(TWO_COPIES);
    await duplicates.setMarked(...(await findMember('bb/1.jpg')), false);
    await duplicates.setPairLeftAlone(pair, true);

    await duplicates.setPairLeftAlone(pair, false);

    expect(await getMarkedPaths()).toEqual(['bb/2.jpg']);
  });

  test('lets the user mark a single file', async () => {
    const { duplicates, findMember, getMarkedPaths, pair } = await launchWithPaths(TWO_COPIES);
    await duplicates.setPairLeftAlone(pair, true);

    await duplicates.setMarked(...(await findMember('bb/1.jpg')), true);

    expect(await getMarkedPaths()).toEqual(['bb/1.jpg']);
  });
});
