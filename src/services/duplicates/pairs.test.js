import fs from 'node:fs';
import path from 'node:path';
import { buildImage } from '@dev/testing/buildImage';
import { buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { buildRaw } from '@dev/testing/formats/buildRaw';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';
import { listFiles } from '@dev/testing/temporaryDirectory';

const OLD_DATE = new Date('2001-01-01');

const buildRawPair = async () => ({ 'a.nef': await buildRaw('nef'), 'a.jpg': await buildImage() });
const buildLivePhoto = async () => ({ 'a.jpg': await buildImage(), 'a.mov': buildVideo() });

function copyToDirectories(files, directoryPaths) {
  return Object.fromEntries(
    directoryPaths.flatMap((directoryPath) =>
      Object.entries(files).map(([name, bytes]) => [`${directoryPath}/${name}`, bytes]),
    ),
  );
}

/** Launches with `pair` in the directories x and y, and searches at Exact. */
async function launchWithPairs(pair, { otherFiles, mtimes } = {}) {
  const files = { ...copyToDirectories(pair, ['x', 'y']), ...otherFiles };
  const app = await launchDuplicates(files, { mtimes });
  await app.findGroups('exact');
  const getMarkedPaths = async () =>
    (await readGroups(app.services)).flatMap(({ marked }) => marked).sort();
  return { ...app, getMarkedPaths };
}

describe.each([
  ['RAW and JPEG pair', buildRawPair, 'a.nef'],
  ['Live Photo', buildLivePhoto, 'a.mov'],
])('a %s whose parts are oldest in different directories', (_, buildPair, otherName) => {
  test.each(['exact', 'near'])('stays in one directory at %s', async (level) => {
    const mtimes = { [`x/${otherName}`]: OLD_DATE, 'y/a.jpg': OLD_DATE };
    const { deleteMarked, findGroups, volume } = await launchWithPairs(await buildPair(), {
      mtimes,
    });
    await findGroups(level);

    await deleteMarked();

    const directoryPaths = listFiles(volume.directory).map(path.dirname);
    expect(directoryPaths).toEqual([directoryPaths[0], directoryPaths[0]]);
  });
});

test('marks no part of a pair whose other part has no copy', async () => {
  const otherFiles = { 'y/a.jpg': await buildImage({ seed: 2 }) };

  const { services } = await launchWithPairs(await buildRawPair(), { otherFiles });

  expect(await readGroups(services)).toEqual([
    { kept: 'x/a.nef', marked: [], unmarked: { 'y/a.nef': 'pair' } },
  ]);
});

test('marks no part of a RAW, JPEG and MOV whose video has no copy', async () => {
  const otherFiles = { 'x/a.mov': buildVideo(), 'y/a.mov': buildVideo({ durationSec: 3 }) };

  const { getMarkedPaths } = await launchWithPairs(await buildRawPair(), { otherFiles });

  expect(await getMarkedPaths()).toEqual([]);
});

test('does not mark a pair whose parts have their copies in two different pairs', async () => {
  const pair = await buildRawPair();
  const otherFiles = {
    'x/a.jpg': await buildImage({ seed: 2 }),
    'w/a.jpg': pair['a.jpg'],
    'w/a.nef': await buildRaw('nef', { previewOptions: { seed: 3 } }),
  };

  const { getMarkedPaths } = await launchWithPairs(pair, { otherFiles });

  expect(await getMarkedPaths()).toEqual([]);
});

test('marks a single copy of one part', async () => {
  const pair = await buildRawPair();

  const { getMarkedPaths } = await launchWithPairs(pair, {
    otherFiles: { 'z/a.jpg': pair['a.jpg'] },
  });

  expect(await getMarkedPaths()).toEqual(['y/a.jpg', 'y/a.nef', 'z/a.jpg']);
});

test('keeps the whole pair when the user keeps one part', async () => {
  const { duplicates, findMember, getMarkedPaths } = await launchWithPairs(await buildRawPair());

  await duplicates.keepFile(...(await findMember('y/a.jpg')));

  expect(await getMarkedPaths()).toEqual(['x/a.jpg', 'x/a.nef']);
});

test('unmarks the whole pair when the user unmarks one part', async () => {
  const { duplicates, findMember, getMarkedPaths } = await launchWithPairs(await buildRawPair());

  await duplicates.setMarked(...(await findMember('y/a.jpg')), false);

  expect(await getMarkedPaths()).toEqual([]);
});

test('marks the whole pair when the user marks one part', async () => {
  const { duplicates, findMember, getMarkedPaths } = await launchWithPairs(await buildRawPair());
  await duplicates.setMarked(...(await findMember('y/a.jpg')), false);

  await duplicates.setMarked(...(await findMember('y/a.nef')), true);

  expect(await getMarkedPaths()).toEqual(['y/a.jpg', 'y/a.nef']);
});

test('refuses to mark a part whose other part has no copy', async () => {
  const otherFiles = { 'y/a.jpg': await buildImage({ seed: 2 }) };
  const { duplicates, findMember } = await launchWithPairs(await buildRawPair(), { otherFiles });

  const marking = duplicates.setMarked(...(await findMember('y/a.nef')), true);

  await expect(marking).rejects.toMatchObject({ code: 'PAIR_NOT_MARKABLE' });
});

test('leaves the whole pair when the group of one part is skipped', async () => {
  const { duplicates, findMember, getMarkedPaths } = await launchWithPairs(await buildRawPair());
  const [groupId] = await findMember('y/a.jpg');

  await duplicates.setSkipped(groupId, true);

  expect(await getMarkedPaths()).toEqual([]);
});

test('deletes no part of a pair after another app has edited one', async () => {
  const { deleteMarked, volume } = await launchWithPairs(await buildRawPair());
  fs.appendFileSync(path.join(volume.directory, 'y/a.jpg'), 'edit');

  await deleteMarked();

  expect(listFiles(volume.directory)).toHaveLength(4);
});

test('gives one card the marks that the totals count', async () => {
  const { duplicates, findMember } = await launchWithPairs(await buildRawPair());
  const [groupId] = await findMember('y/a.jpg');

  const [{ members }] = await duplicates.getGroups([groupId]);

  expect(members.map(({ isMarked }) => isMarked)).toEqual([false, true]);
});
