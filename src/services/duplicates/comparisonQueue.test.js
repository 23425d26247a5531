import fs from 'node:fs';
import path from 'node:path';
import { holdDecodes, isPixelDecode } from '@dev/testing/assessMember';
import { buildImage } from '@dev/testing/buildImage';
import { buildPhoto, drawDigits, encodeJpeg } from '@dev/testing/buildImageVariants';
import { buildVideo } from '@dev/testing/formats/buildIsoMedia';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';
import { launchServices } from '@dev/testing/launchServices';
import { listFiles } from '@dev/testing/temporaryDirectory';

const OLD_DATE = new Date('2001-01-01');
const MARKED_GROUP = { kept: 'a.jpg', marked: ['copy/a.jpg'], unmarked: {} };
const QUEUED_GROUP = { kept: 'a.jpg', marked: [], unmarked: { 'copy/a.jpg': 'queued' } };

let original, copy, edit;

beforeAll(async () => {
  const photo = await buildPhoto();
  original = await encodeJpeg(photo);
  copy = await encodeJpeg(original, { width: 240, quality: 80 });
  edit = await encodeJpeg(await drawDigits(photo, '8', { size: 16 }), { width: 400 });
});

/** Stores the groups of a Near search, and compares nothing yet. */
async function launchQueued(files = { 'a.jpg': original, 'copy/a.jpg': copy }, options) {
  const app = await launchDuplicates(files, options);
  const calls = app.device.recordCalls();
  const sourceIds = [app.source.id];
  await app.duplicates.findGroups({ sourceIds, level: 'near' });
  const pair = ['', 'copy'].map((directoryPath) => ({
    sourceId: app.source.id,
    path: directoryPath,
  }));

  /** Runs `action` while the first decode waits, and resolves with the groups after all decodes. */
  async function compareDuring(action) {
    const { started, release } = holdDecodes(app.device, { repeatCount: 1 });
    const comparison = app.duplicates.compareQueuedMembers();
    await started;
    await action();
    release();
    await comparison;
    return readGroups(app.services);
  }

  return { ...app, calls, pair, compareDuring };
}

describe('before the comparisons', () => {
  test('a group is stored without a decode, and its copy is not marked', async () => {
    const { calls, services } = await launchQueued();

    expect(await readGroups(services)).toEqual([QUEUED_GROUP]);
    expect(calls.filter(isPixelDecode)).toEqual([]);
  });

  test('the user cannot mark a queued file', async () => {
    const { duplicates, findMember } = await launchQueued();

    const change = duplicates.setMarked(...(await findMember('copy/a.jpg')), true);

    await expect(change).rejects.toMatchObject({ code: 'NOT_MARKABLE' });
  });

  test('a queued group is listed with the marked ones, but not counted among them', async () => {
    const { duplicates } = await launchQueued();

    expect((await duplicates.getReviewLists()).markedGroupIds).toHaveLength(1);
    expect(await duplicates.getSummary()).toMatchObject({
      queuedCount: 1,
      markedGroupCount: 0,
      undecidedGroupCount: 0,
    });
  });

  test('the video of a Live Photo is not marked while its picture is queued', async () => {
    const video = buildVideo();
    const files = { 'a.jpg': original, 'a.mov': video, 'copy/a.jpg': copy, 'copy/a.mov': video };
    const { duplicates } = await launchQueued(files);

    expect((await duplicates.planDeletion()).duplicates).toEqual([]);
  });
});

test('marks a copy in the group that it was shown in', async () => {
  const { duplicates, services } = await launchQueued();
  const groupIds = await duplicates.getGroupIds();

  await duplicates.compareQueuedMembers();

  expect(await readGroups(services)).toEqual([MARKED_GROUP]);
  expect(await duplicates.getGroupIds()).toEqual(groupIds);
});

test('stores the first results and reports progress while others are queued', async () => {
  const files = {};
  for (let seed = 0; seed < 11; seed += 1) {
    files[`${seed}.jpg`] = await buildImage({ seed, width: 192, height: 128 });
    files[`copy/${seed}.jpg`] = await encodeJpeg(files[`${seed}.jpg`], { width: 96 });
  }
  const { duplicates } = await launchQueued(files);
  const controller = new AbortController();

  const comparison = duplicates.compareQueuedMembers({
    signal: controller.signal,
    onProgress: ({ comparedCount, totalCount }) =>
      comparedCount === totalCount - 1 && controller.abort(),
  });

  await expect(comparison).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(await duplicates.getSummary()).toMatchObject({ queuedCount: 1 });
});

describe('during the comparisons', () => {
  test('the file that the user keeps stays the kept file', async () => {
    const { compareDuring, duplicates, findMember } = await launchQueued();
    const member = await findMember('copy/a.jpg');

    // The change needs a decode too, so it cannot finish before the held one. The results wait for it.
    const groups = await compareDuring(() => {
      duplicates.keepFile(...member);
    });

    expect(groups).toEqual([{ kept: 'copy/a.jpg', marked: [], unmarked: { 'a.jpg': 'better' } }]);
  });

  test('a group that the user skips gets no mark', async () => {
    const { compareDuring, duplicates, findMember } = await launchQueued();
    const [groupId] = await findMember('a.jpg');

    expect(await compareDuring(() => duplicates.setSkipped(groupId, true))).toEqual([QUEUED_GROUP]);
  });

  test('a directory pair that the user leaves alone gets no mark', async () => {
    const { compareDuring, duplicates, pair } = await launchQueued();

    const groups = await compareDuring(() => duplicates.setPairLeftAlone(pair, true));

    expect(groups).toMatchObject([{ marked: [] }]);
  });

  test('an identical copy that the user unmarks stays unmarked', async () => {
    const files = { 'a.jpg': original, 'same/a.jpg': original, 'copy/a.jpg': copy };
    const { compareDuring, duplicates, findMember } = await launchQueued(files);
    const member = await findMember('same/a.jpg');

    const groups = await compareDuring(() => duplicates.setMarked(...member, false));

    expect(groups).toMatchObject([{ marked: ['copy/a.jpg'] }]);
  });

  test('a directory that the user protects gets no mark', async () => {
    const { compareDuring, duplicates, pair } = await launchQueued();

    const groups = await compareDuring(() =>
      duplicates.addDirectoryRule({ ...pair[1], kind: 'protected' }),
    );

    expect(groups).toMatchObject([{ marked: [], unmarked: { 'copy/a.jpg': 'protected' } }]);
  });

  test('Delete marked deletes only what is verified', async () => {
    const files = { 'a.jpg': original, 'same/a.jpg': original, 'copy/a.jpg': copy };
    const { compareDuring, deleteMarked, volume } = await launchQueued(files);

    expect(await compareDuring(deleteMarked)).toEqual([MARKED_GROUP]);
    expect(listFiles(volume.directory)).toEqual(['a.jpg', 'copy/a.jpg']);
  });

  test('a copy that another app replaces is not marked', async () => {
    const { compareDuring, volume } = await launchQueued();

    const groups = await compareDuring(() =>
      fs.writeFileSync(path.join(volume.directory, 'copy/a.jpg'), edit),
    );

    expect(groups).toMatchObject([{ unmarked: { 'copy/a.jpg': 'unverified' } }]);
  });

  test('a source can be removed', async () => {
    const { compareDuring, services, source } = await launchQueued();

    expect(await compareDuring(() => services.maintenance.removeSource(source.id))).toEqual([]);
  });

  test('the index can be cleared', async () => {
    const { compareDuring, services } = await launchQueued();

    expect(await compareDuring(services.maintenance.clearIndex)).toEqual([]);
  });
});

describe('the comparisons continue', () => {
  test('after a kill', async () => {
    const { device, duplicates } = await launchQueued();
    const killed = device.injectFault({ matches: isPixelDecode, effect: 'killAfter' });
    duplicates.compareQueuedMembers();
    await killed;
    const { services } = await launchServices(device);
    expect(await readGroups(services)).toEqual([QUEUED_GROUP]);

    await services.duplicates.compareQueuedMembers();

    expect(await readGroups(services)).toEqual([MARKED_GROUP]);
  });

  test('after an unplugged drive is back', async () => {
    const { compareDuring, duplicates, services, volume } = await launchQueued();
    const groups = await compareDuring(() => {
      volume.isConnected = false;
    });
    expect(groups).toEqual([QUEUED_GROUP]);
    volume.isConnected = true;
    await duplicates.checkSources();

    await duplicates.compareQueuedMembers();

    expect(await readGroups(services)).toEqual([MARKED_GROUP]);
  });
});

describe('identical copies of a file that turns out to differ', () => {
  const buildFiles = () => ({ 'a.jpg': original, 'copy/b.jpg': edit, 'other/b.jpg': edit });

  test('move to a group of their own', async () => {
    const { duplicates, services } = await launchQueued(buildFiles());

    await duplicates.compareQueuedMembers();

    expect(await readGroups(services)).toEqual([
      { kept: 'copy/b.jpg', marked: ['other/b.jpg'], unmarked: {} },
    ]);
  });

  test('stay skipped when the user skipped that group before Clear index', async () => {
    const { duplicates, findGroups, findMember, services, source } =
      await launchQueued(buildFiles());
    await duplicates.compareQueuedMembers();
    await duplicates.setSkipped((await findMember('copy/b.jpg'))[0], true);
    await services.maintenance.clearIndex();
    await services.indexing.scanSource(source.id);

    expect(await findGroups('near')).toMatchObject([{ kept: 'copy/b.jpg', marked: [] }]);
  });

  test('keep the picture whose video is kept', async () => {
    const video = buildVideo();
    const files = { ...buildFiles(), 'copy/b.mov': video, 'other/b.mov': video };
    const { duplicates, services } = await launchQueued(files, {
      mtimes: { 'other/b.mov': OLD_DATE },
    });

    await duplicates.compareQueuedMembers();

    const markedPaths = (await readGroups(services)).flatMap(({ marked }) => marked);
    expect(markedPaths.sort()).toEqual(['copy/b.jpg', 'copy/b.mov']);
  });
});
