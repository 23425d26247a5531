import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { getOpenedNames, matchMethod, waitForSources } from '@dev/testing/indexInspection';
import {
  buildPicture,
  flipHashBits,
  insertDuplicateFiles,
} from '@dev/testing/insertDuplicateFiles';
import { buildSimilarVector, buildVector, insertEmbeddings } from '@dev/testing/insertEmbeddings';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';
import { launchServices } from '@dev/testing/launchServices';
import { createTemporaryDirectory } from '@dev/testing/temporaryDirectory';

const LARGE = { width: 192, height: 128 };

/** Returns a video whose first frames are black and whose others are `color`. */
function buildVideoFromBlack(color) {
  const outputPath = path.join(createTemporaryDirectory(), 'video.mp4');
  const input = `color=${color}:size=64x64:duration=0.4,fade=in:2:4`;
  execFileSync('ffmpeg', ['-loglevel', 'error', '-f', 'lavfi', '-i', input, outputPath]);
  return fs.readFileSync(outputPath);
}

async function buildTwoToneImage(topColor, bottomColor) {
  const top = await buildImage({ color: topColor, height: 32, format: 'png' });
  return sharp(top).extend({ bottom: 32, background: bottomColor }).jpeg().toBuffer();
}

test('marks the byte copy with the longer path', async () => {
  const image = await buildImage();
  const other = await buildImage({ seed: 2 });
  const { findGroups } = await launchDuplicates({
    'a/z.jpg': image,
    'z.jpg': image,
    'b.jpg': other,
  });

  expect(await findGroups('exact')).toEqual([{ kept: 'z.jpg', marked: ['a/z.jpg'], unmarked: {} }]);
});

test('keeps the oldest file when pixel counts are equal', async () => {
  const image = await buildImage();
  const mtimes = { 'old/a.jpg': new Date('2001-01-01') };
  const { findGroups } = await launchDuplicates({ 'a.jpg': image, 'old/a.jpg': image }, { mtimes });

  expect(await findGroups('exact')).toMatchObject([{ kept: 'old/a.jpg' }]);
});

test('keeps the file with the most pixels even when it is newer', async () => {
  const files = { 'a.jpg': await buildImage(), 'large.jpg': await buildImage(LARGE) };
  const { findGroups } = await launchDuplicates(files, { mtimes: { 'a.jpg': new Date(0) } });

  expect(await findGroups('near')).toEqual([
    { kept: 'large.jpg', marked: ['a.jpg'], unmarked: {} },
  ]);
});

test('does not group a resized copy at Exact', async () => {
  const files = { 'a.jpg': await buildImage(), 'b.jpg': await buildImage(LARGE) };

  expect(await (await launchDuplicates(files)).findGroups('exact')).toEqual([]);
});

test('searches only the chosen sources', async () => {
  const files = await buildImages(['a.jpg']);
  const { addSource, duplicates, services, source } = await launchDuplicates(files);
  await addSource({ name: 'Backup', files });

  await duplicates.findDuplicates({ sourceIds: [source.id], level: 'near' });

  expect(await readGroups(services)).toEqual([]);
});

test('does not group C with A through B', async () => {
  const { findGroups, services, source } = await launchDuplicates({});
  const picture = buildPicture(1);
  await insertDuplicateFiles(services, source.id, [
    { name: 'a.jpg', contentId: 1, width: 300, picture },
    { name: 'b.jpg', contentId: 2, width: 200, picture: flipHashBits(picture, 0, 5) },
    { name: 'c.jpg', contentId: 3, width: 100, picture: flipHashBits(picture, 0, 10) },
  ]);

  // The rows have no files, so their pixels cannot be compared.
  expect(await findGroups('near')).toEqual([
    { kept: 'a.jpg', marked: [], unmarked: { 'b.jpg': 'unverified' } },
  ]);
});

test('finds the same groups and kept files in any scan order', async () => {
  const files = [0, 5, 10, 15, 0, 20].map((distance, index) => ({
    name: `${index}.jpg`,
    contentId: distance,
    width: 2000 - 90 * distance,
    picture: flipHashBits(buildPicture(1), 0, distance),
  }));
  async function findGroupsInOrder(indexes) {
    const { findGroups, services, source } = await launchDuplicates({});
    const orderedFiles = indexes.map((index) => files[index]);
    await insertDuplicateFiles(services, source.id, orderedFiles);
    return findGroups('near');
  }

  const groups = await findGroupsInOrder([0, 1, 2, 3, 4, 5]);

  expect(groups.map(({ kept }) => kept)).toEqual(['0.jpg', '2.jpg']);
  expect(await findGroupsInOrder([5, 4, 3, 2, 1, 0])).toEqual(groups);
  expect(await findGroupsInOrder([3, 1, 4, 5, 0, 2])).toEqual(groups);
});

test.each(['near', 'loose'])('groups no flat or two-tone pictures at %s', async (level) => {
  const { findGroups } = await launchDuplicates({
    'black.jpg': await buildImage({ color: '#000' }),
    'black-large.jpg': await buildImage({ color: '#010101', ...LARGE }),
    'white.jpg': await buildImage({ color: '#fff' }),
    'red.jpg': await buildImage({ color: '#f00' }),
    'snow.jpg': await buildTwoToneImage('#fff', '#222'),
    'field.jpg': await buildTwoToneImage('#cde', '#241'),
    'red.mp4': buildVideoFromBlack('red'),
    'blue.mp4': buildVideoFromBlack('blue'),
  });

  expect(await findGroups(level)).toEqual([]);
});

test('groups identical videos and identical flat pictures at Near', async () => {
  const video = buildVideoFromBlack('red');
  const image = await buildImage({ color: '#000' });
  const files = { 'a.mp4': video, 'b.mp4': video, 'c.jpg': image, 'd.jpg': image };

  const groups = await (await launchDuplicates(files)).findGroups('near');

  expect(groups.flatMap(({ marked }) => marked).sort()).toEqual(['b.mp4', 'd.jpg']);
});

test('groups an orientation-6 file with a copy that has rotated pixels', async () => {
  const image = await buildImage(LARGE);
  const { findGroups } = await launchDuplicates({
    'a.jpg': await sharp(image).withMetadata({ orientation: 6 }).toBuffer(),
    'b.jpg': await sharp(image).rotate(90).jpeg({ quality: 60 }).toBuffer(),
  });

  expect(await findGroups('near')).toEqual([{ kept: 'a.jpg', marked: ['b.jpg'], unmarked: {} }]);
});

test('groups rotated and mirrored copies at Loose only', async () => {
  const image = await buildImage(LARGE);
  const { findGroups } = await launchDuplicates({
    'a.jpg': image,
    'mirrored.jpg': await sharp(image).flop().jpeg({ quality: 60 }).toBuffer(),
    'rotated.jpg': await sharp(image).rotate(90).jpeg({ quality: 60 }).toBuffer(),
  });

  expect(await findGroups('near')).toEqual([]);
  expect(await findGroups('loose')).toEqual([
    { kept: 'a.jpg', marked: ['rotated.jpg', 'mirrored.jpg'], unmarked: {} },
  ]);
});

test('groups embeddings from cosine 0.95 at Loose, and leaves the other picture unmarked', async () => {
  const names = ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg', 'f.jpg', 'g.jpg', 'h.jpg'];
  const { findGroups, getRowId, services } = await launchDuplicates(await buildImages(names));
  const vectors = names.map((_, index) => buildVector(index + 1));
  vectors[1] = buildSimilarVector(vectors[0], 0.96, 100);
  vectors[3] = buildSimilarVector(vectors[2], 0.94, 101);
  const rowIds = await Promise.all(names.map(getRowId));
  await insertEmbeddings(
    services,
    rowIds.map((rowId, index) => ({ rowId, vector: vectors[index] })),
  );

  expect(await findGroups('loose')).toEqual([
    { kept: 'a.jpg', marked: [], unmarked: { 'b.jpg': 'difference' } },
  ]);
});

test('groups the only two embeddings of a library', async () => {
  const names = ['a.jpg', 'b.jpg'];
  const { findGroups, getRowId, services } = await launchDuplicates(await buildImages(names));
  await insertEmbeddings(services, [
    { rowId: await getRowId('a.jpg'), vector: buildVector(1) },
    { rowId: await getRowId('b.jpg'), vector: buildSimilarVector(buildVector(1), 0.96, 2) },
  ]);

  expect(await findGroups('loose')).toMatchObject([{ kept: 'a.jpg' }]);
});

test('hashes only colliding files when Exact runs before indexing has finished', async () => {
  const device = createTestDevice();
  const { services } = await launchServices(device);
  const files = await buildImages(['a.jpg', 'b.jpg', 'c.jpg']);
  const volume = device.createVolume({ files: { ...files, 'copy/a.jpg': files['a.jpg'] } });
  device.injectFault({ matches: matchMethod('resizeImage'), effect: 'hang', repeatCount: 1 });
  const { id } = await services.sources.addSource(device.grantAccess(volume));
  await waitForSources(services, () => {
    const { fileCount, pendingCount } = services.sources.getSource(id);
    return fileCount === 4 && pendingCount === 0;
  });
  const calls = device.recordCalls();

  await services.duplicates.findDuplicates({ sourceIds: [id], level: 'exact' });

  expect(await readGroups(services)).toMatchObject([{ marked: ['copy/a.jpg'] }]);
  expect(getOpenedNames(device, calls, ['hashFile'])).toEqual(['a.jpg']);
});

test('counts the files that could not be compared', async () => {
  const files = { 'a.jpg': await buildImage(), 'broken.jpg': 'not a picture' };
  const { duplicates, findGroups } = await launchDuplicates(files);

  await findGroups('near');

  expect(await duplicates.getSummary()).toMatchObject({ comparedCount: 1, uncomparedCount: 1 });
});

test('keeps the previous groups when a search is cancelled', async () => {
  const image = await buildImage();
  const files = { 'a.jpg': image, 'b.jpg': image };
  const { duplicates, findGroups, source } = await launchDuplicates(files);
  await findGroups('exact');
  const controller = new AbortController();

  const search = duplicates.findDuplicates({
    sourceIds: [source.id],
    level: 'loose',
    signal: controller.signal,
    onProgress: ({ progress }) => progress >= 0.9 && controller.abort(),
  });

  await expect(search).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(await duplicates.getSummary()).toMatchObject({ level: 'exact', groupCount: 1 });
});

test('puts 5,000 identical files into one group', async () => {
  const { findGroups, services, source } = await launchDuplicates({});
  const files = Array.from({ length: 5000 }, (_, index) => ({
    name: `${index}.jpg`,
    contentId: 1,
  }));
  await insertDuplicateFiles(services, source.id, files);

  const groups = await findGroups('exact');

  expect(groups.map(({ marked }) => marked.length)).toEqual([4999]);
});

test('lists many groups by the space that they free, and loads only those asked for', async () => {
  const { duplicates, services, source } = await launchDuplicates({});
  const files = Array.from({ length: 4000 }, (_, index) => {
    const contentId = index % 2000;
    return { name: `${index}.jpg`, contentId, width: 1 + ((contentId * 7) % 2000) };
  });
  await insertDuplicateFiles(services, source.id, files);
  await duplicates.findDuplicates({ sourceIds: [source.id], level: 'exact' });

  const groupIds = await duplicates.getGroupIds();
  const page = await duplicates.getGroups(groupIds.slice(0, 3));

  expect(groupIds).toHaveLength(2000);
  expect(page.map(({ members }) => members[0].width)).toEqual([2000, 1999, 1998]);
});
