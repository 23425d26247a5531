import sharp from 'sharp';
import { buildImage } from '@dev/testing/buildImage';
import { matchMethod } from '@dev/testing/indexInspection';
import { buildPaddedImage, launchWithUserData } from '@dev/testing/userData';

const recompress = (bytes) => sharp(bytes).jpeg({ quality: 50 }).toBuffer();

/** Every change is tried with the index, and without it. */
describe.each([
  ['with the index', async () => {}],
  ['after Clear index', (services) => services.maintenance.clearIndex()],
])('changes by another app %s', (_, prepareIndex) => {
  /** Tags each of `taggedPaths` with its own path and puts the first into slot 1. */
  async function launchWithTags(files, taggedPaths) {
    const context = await launchWithUserData(files);
    for (const path of taggedPaths) {
      await context.library.addTag(path, path);
    }
    await context.library.assignSlot(1, 'file', taggedPaths[0]);
    const archive = await context.addLibrary(['other.jpg'], { name: 'Archive' });
    await prepareIndex(context.services);
    return { ...context, archive };
  }

  test('tags and slots follow renumbered photos', async () => {
    const paths = ['6.jpg', '7.jpg', '8.jpg'];
    const { library, getSlotPaths } = await launchWithTags(paths, paths);
    [8, 7, 6].forEach((number) => library.moveEntry(`${number}.jpg`, `${number + 1}.jpg`));

    await library.rescan();

    expect(await library.getTags()).toEqual({
      '7.jpg': ['6.jpg'],
      '8.jpg': ['7.jpg'],
      '9.jpg': ['8.jpg'],
    });
    expect(await getSlotPaths()).toEqual({ 1: '7.jpg' });
  });

  test('tags follow two photos that swap names', async () => {
    const { library } = await launchWithTags(['a.jpg', 'b.jpg'], ['a.jpg', 'b.jpg']);
    library.writeFile('a.jpg', library.contents['b.jpg']);
    library.writeFile('b.jpg', library.contents['a.jpg']);

    await library.rescan();

    expect(await library.getTags()).toEqual({ 'a.jpg': ['b.jpg'], 'b.jpg': ['a.jpg'] });
  });

  test('a different photo under the same name gets no tag and no slot', async () => {
    const { library, getSlotPaths } = await launchWithTags(['a.jpg'], ['a.jpg']);
    library.writeFile('a.jpg', await buildImage({ seed: 900 }));

    await library.rescan();

    expect(await library.getTags()).toEqual({});
    expect(await getSlotPaths()).toEqual({ 1: null });
  });

  test('a replaced photo that returns under another name gets its tag and slot back', async () => {
    const { library, getSlotPaths } = await launchWithTags(['a.jpg'], ['a.jpg']);
    library.writeFile('a.jpg', await buildImage({ seed: 900 }));
    await library.rescan();
    library.writeFile('Restored/b.jpg', library.contents['a.jpg']);

    await library.rescan();

    expect(await library.getTags()).toEqual({ 'Restored/b.jpg': ['a.jpg'] });
    expect(await getSlotPaths()).toEqual({ 1: 'Restored/b.jpg' });
  });

  test('an edited photo keeps its tag and slot', async () => {
    const { library, getSlotPaths } = await launchWithTags(['a.jpg'], ['a.jpg']);
    library.writeFile('a.jpg', await recompress(library.contents['a.jpg']));

    await library.rescan();

    expect(await library.getTags()).toEqual({ 'a.jpg': ['a.jpg'] });
    expect(await getSlotPaths()).toEqual({ 1: 'a.jpg' });
  });

  test('tags follow the content, although the file at their path looks the same', async () => {
    const { library } = await launchWithTags(['a.jpg'], ['a.jpg']);
    library.moveEntry('a.jpg', 'b.jpg');
    library.writeFile('a.jpg', await recompress(library.contents['a.jpg']));

    await library.rescan();

    expect(await library.getTags()).toEqual({ 'b.jpg': ['a.jpg'] });
  });

  test('a photo that is both moved and copied keeps its tag on the moved file', async () => {
    const { library } = await launchWithTags(['a.jpg'], ['a.jpg']);
    library.moveEntry('a.jpg', 'Sorted/z.jpg');
    library.writeFile('Copies/b.jpg', library.contents['a.jpg']);

    await library.rescan();

    expect(await library.getTags()).toEqual({ 'Sorted/z.jpg': ['a.jpg'] });
  });

  test.each([
    ['origin', ['library', 'archive']],
    ['destination', ['archive', 'library']],
  ])('tags follow a photo to another source when the %s is scanned first', async (__, order) => {
    const context = await launchWithTags(['a.jpg', 'b.jpg'], ['a.jpg']);
    context.library.moveEntry('a.jpg', 'other.jpg', context.archive);

    for (const name of order) {
      await context[name].rescan();
    }

    expect(await context.archive.getTags()).toEqual({ 'other.jpg': ['a.jpg'] });
  });
});

test('a photo that replaces a tagged one shows no tag while it is being read', async () => {
  const { device, library } = await launchWithUserData(['a.jpg']);
  await library.addTag('a.jpg', 'Keep');
  library.writeFile('a.jpg', await buildImage({ seed: 900 }));
  const read = device.injectFault({ matches: matchMethod('readRange'), effect: 'hang' });

  library.rescan();
  await read;

  expect(await library.getTags()).toEqual({});
});

test.each([
  ['renumbered', (library) => library.moveEntry('2.jpg', '1.jpg')],
  ['copied', (library) => library.writeFile('1.jpg', library.readFile('2.jpg'))],
])('a similar frame that is %s to the name of a tagged one gets no tag', async (_, takeName) => {
  const frame = await buildImage();
  const { library } = await launchWithUserData({
    '1.jpg': frame,
    '2.jpg': await recompress(frame),
  });
  await library.addTag('1.jpg', 'Keep');
  takeName(library);

  await library.rescan();

  expect(await library.getTags()).toEqual({});
});

test('the tags of a deleted photo do not pass to an older copy, also after Clear index', async () => {
  const bytes = await buildImage();
  const { services, library } = await launchWithUserData({ 'a.jpg': bytes, 'copy.jpg': bytes });
  await library.addTag('a.jpg', 'Keep');
  library.deleteEntry('a.jpg');
  await library.rescan();
  await services.maintenance.clearIndex();

  await library.rescan();

  expect(await library.getTags()).toEqual({});
});

test('the record of a deleted copy does not keep the tags from a photo that moves', async () => {
  const bytes = await buildImage();
  const { library } = await launchWithUserData({ 'a.jpg': bytes, 'b.jpg': bytes });
  await library.addTag('a.jpg', 'deleted');
  await library.addTag('b.jpg', 'moved');
  library.deleteEntry('a.jpg');
  await library.rescan();
  library.deleteEntry('b.jpg');
  library.writeFile('Sorted/a.jpg', bytes);

  await library.rescan();

  expect((await library.findFile('Sorted/a.jpg')).tags).toContain('moved');
});

test('a rescan finds the tags of two swapped photos with one size and mtime', async () => {
  const { library } = await launchWithUserData(['other.jpg']);
  const [first, second] = [await buildPaddedImage(901), await buildPaddedImage(902)];
  library.writeFile('a.jpg', first, 1e9);
  library.writeFile('b.jpg', second, 1e9);
  await library.rescan();
  await library.addTag('a.jpg', 'Keep');
  library.writeFile('a.jpg', second, 1e9);
  library.writeFile('b.jpg', first, 1e9);

  await library.rescan();

  expect(await library.getTags()).toEqual({ 'b.jpg': ['Keep'] });
});

describe.each(['readRange', 'hashFile'])('a photo that was tagged before %s', (methodName) => {
  /** Trip/a.jpg is tagged. Its neighbor has the same size and mtime, unless `sizeBytes` differs. */
  async function tagDuringScan({ sizeBytes } = {}) {
    const context = await launchWithUserData(['other.jpg']);
    const { device, services, library } = context;
    library.writeFile('Trip/a.jpg', await buildPaddedImage(901), 1e9);
    library.writeFile('Trip/b.jpg', await buildPaddedImage(902, sizeBytes), 1e9);
    const read = device.injectFault({
      matches: matchMethod(methodName),
      effect: 'fail',
      code: 'NO_SPACE',
      repeatCount: Infinity,
    });
    await library.rescan();
    await read;
    await library.addTag('Trip/a.jpg', 'Keep');
    await services.indexing.pauseSource(library.id);
    device.clearFaults();
    expect(await library.findFile('Trip/a.jpg')).toMatchObject({ hash: null });
    return context;
  }

  test('keeps its tag when its directory is renamed', async () => {
    const { library } = await tagDuringScan();
    library.moveEntry('Trip', '2021');

    await library.rescan();

    expect(await library.getTags()).toEqual({ '2021/a.jpg': ['Keep'] });
  });

  test('keeps its tag when it is renamed after Clear index', async () => {
    const { services, library } = await tagDuringScan({ sizeBytes: 5000 });
    await services.maintenance.clearIndex();
    library.moveEntry('Trip/a.jpg', 'c.jpg');

    await library.rescan();

    expect(await library.getTags()).toEqual({ 'c.jpg': ['Keep'] });
  });

  test('does not leave its tag to a photo with the same size and mtime', async () => {
    const { library } = await tagDuringScan();
    library.deleteEntry('Trip/a.jpg');

    await library.rescan();

    expect(await library.getTags()).toEqual({});
  });

  test('is known by its content once it has been read', async () => {
    const { library } = await tagDuringScan();
    await library.rescan();
    library.writeFile('c.jpg', library.readFile('Trip/a.jpg'));
    library.deleteEntry('Trip/a.jpg');

    await library.rescan();

    expect(await library.getTags()).toEqual({ 'c.jpg': ['Keep'] });
  });
});
