import fs from 'node:fs';
import { buildImage } from '@dev/testing/buildImage';
import { launchWithLibraries, waitUntilSettled } from '@dev/testing/fileOperations';
import { matchMethod } from '@dev/testing/indexInspection';
import { getConflicts, omitConflicts } from './planning/plans';

const BY_MONTH = { scheme: 'month', undatedName: 'Undated', baseName: '' };
const JULY = '2019:07:14 18:22:41';
const AUGUST = '2019:08:02 09:00:00';

const buildPhoto = (seed, date, format) =>
  buildImage({ seed, format, exif: date && { IFD2: { DateTimeOriginal: date } } });

const buildDateSidecar = (date) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" photoshop:DateCreated="${date}"/>
  </rdf:RDF></x:xmpmeta>`;

/** Files every photo of `cardFiles` from a card into a drive that holds `driveFiles`. */
async function arrangeFiling(cardFiles, driveFiles = {}) {
  const context = await launchWithLibraries();
  const { operations, addLibrary } = context;
  const card = await addLibrary(cardFiles, { name: 'Card' });
  const drive = await addLibrary(driveFiles, { name: 'Drive' });

  async function planFiling(kind, filing, destination = drive.locate()) {
    const rowIds = await card.getRowIds(...(await card.getIndexedPaths()));
    const groups = await operations.selectGroups(rowIds);
    return operations.planFiling(kind, groups, destination, { filing: { ...BY_MONTH, ...filing } });
  }

  const runFiling = (...parameters) => context.runPlan(planFiling(...parameters));
  const listEntries = ({ volume }) => fs.readdirSync(volume.directory, { recursive: true }).sort();
  return { ...context, card, drive, planFiling, runFiling, listEntries };
}

const buildDump = async () => ({
  'a.jpg': await buildPhoto(1, JULY),
  'a.nef': await buildPhoto(2, JULY),
  'a.xmp': 'edits',
  'b.jpg': await buildPhoto(3, AUGUST),
  'scan.jpg': await buildPhoto(4),
  'scan.xmp': buildDateSidecar('1978'),
  'unknown.jpg': await buildPhoto(5),
});

describe('directories and names', () => {
  test('files by month, with pairs and sidecars together', async () => {
    const { drive, runFiling } = await arrangeFiling(await buildDump());

    await runFiling('move');

    expect(drive.listFiles()).toEqual([
      '1978/scan.jpg',
      '1978/scan.xmp',
      '2019/07/a.jpg',
      '2019/07/a.nef',
      '2019/07/a.xmp',
      '2019/08/b.jpg',
      'Undated/unknown.jpg',
    ]);
  });

  test.each(['why?', '18:22 "best"', 'a\u0007b'])('keeps the stem %j in a name', async (stem) => {
    const files = { [`${stem}.jpg`]: await buildPhoto(1, JULY), [`${stem}.xmp`]: 'edits' };
    const { drive, runFiling } = await arrangeFiling(files);

    await runFiling('move', { scheme: 'none', baseName: '<date>_<name>' });

    expect(drive.listFiles()).toEqual([`2019-07-14_${stem}.jpg`, `2019-07-14_${stem}.xmp`]);
  });

  test('joins an identical photo whose name could not be typed', async () => {
    const photo = await buildPhoto(1, JULY);
    const { drive, runFiling } = await arrangeFiling(
      { 'a.jpg': photo, 'a.xmp': 'edits' },
      { '2019/07/why?.jpg': photo },
    );

    await runFiling('move', { baseName: '<date>' });

    expect(drive.listFiles()).toEqual(['2019/07/why?.jpg', '2019/07/why?.xmp']);
  });

  test.each([
    ['a'.repeat(245), '<date>_<name>', 'NAME_TOO_LONG'],
    [' .a', '<name>', 'NAME_LEADING_DOT'],
  ])(
    'refuses a generated name that is too long or hidden, case %#',
    async (stem, baseName, code) => {
      const { planFiling } = await arrangeFiling({ [`${stem}.jpg`]: await buildPhoto(1, JULY) });

      await expect(planFiling('move', { baseName })).rejects.toMatchObject({ code });
    },
  );

  test('files by year under names with the known parts of the date', async () => {
    const { drive, runFiling } = await arrangeFiling(await buildDump());

    await runFiling('copy', { scheme: 'year', baseName: '<date>_<time>_<name>_<counter>' });

    expect(await drive.getIndexedPaths()).toEqual([
      '1978/1978_scan_01.jpg',
      '2019/2019-07-14_18-22-41_a_02.jpg',
      '2019/2019-07-14_18-22-41_a_02.nef',
      '2019/2019-08-02_09-00-00_b_03.jpg',
      'Undated/unknown_04.jpg',
    ]);
  });

  test('files by the date that the user has set', async () => {
    const context = await arrangeFiling({ 'a.jpg': await buildPhoto(1, JULY) });
    const { services, card, drive, runFiling } = context;
    await services.dates.setDate(await card.getRowIds('a.jpg'), '1965-03');

    await runFiling('move', { baseName: '<date>' });

    expect(drive.listFiles()).toEqual(['1965/03/1965-03.jpg']);
  });

  test('separates files that share only their stem', async () => {
    const { drive, runFiling } = await arrangeFiling({
      'a.jpg': await buildPhoto(1, JULY),
      'a.png': await buildPhoto(2, AUGUST, 'png'),
    });

    await runFiling('move');

    expect(drive.listFiles()).toEqual(['2019/07/a.jpg', '2019/08/a.png']);
  });

  test('uses a directory that exists in another letter case', async () => {
    const { drive, runFiling } = await arrangeFiling(
      { 'a.jpg': await buildPhoto(1) },
      { 'undated/b.jpg': await buildPhoto(2) },
    );

    await runFiling('move');

    expect(drive.listFiles()).toEqual(['undated/a.jpg', 'undated/b.jpg']);
  });

  test('files the rest of a source that is partly filed', async () => {
    const { card, runFiling } = await arrangeFiling({
      '2019/07/a.jpg': await buildPhoto(1, JULY),
      'b.jpg': await buildPhoto(2, AUGUST),
    });

    const { counts } = await runFiling('move', {}, card.locate());

    expect([counts.done, card.listFiles()]).toEqual([1, ['2019/07/a.jpg', '2019/08/b.jpg']]);
  });

  test('refuses photos whose dates have not been read', async () => {
    const { services, planFiling } = await arrangeFiling({ 'a.jpg': await buildPhoto(1, JULY) });
    await services.database.executeBatch([
      [`UPDATE files SET index_state = 'pending', taken_at = NULL`, []],
    ]);

    await expect(planFiling('move')).rejects.toMatchObject({ code: 'DATES_NOT_READ' });
  });

  test('keeps the date of a name that it replaces, also through Clear index', async () => {
    const context = await arrangeFiling({ 'IMG-20171218-WA0028.jpg': await buildPhoto(1) });
    const { services, drive, runFiling } = context;
    await runFiling('move', { scheme: 'none', baseName: 'Party' });

    await services.maintenance.clearIndex();
    await services.indexing.scanSource(drive.id);
    await waitUntilSettled(services);

    expect((await drive.findFile('Party.jpg')).takenAt).toBe('2017-12-18');
  });

  test('describes the real paths, conflicts and counts', async () => {
    const dump = await buildDump();
    const { operations, planFiling } = await arrangeFiling(dump, {
      '2019/08/b.jpg': await buildPhoto(9, AUGUST),
      '1978/old.jpg': dump['scan.jpg'],
      '1978/old.xmp': dump['scan.xmp'],
    });

    expect(await operations.buildTransferPreview(await planFiling('move'))).toEqual({
      examplePaths: ['2019/07/a.jpg', '2019/08/b (2).jpg'],
      conflictPath: '2019/08/b (2).jpg',
      conflictCount: 1,
      directoryCount: 3,
      presentCount: 2,
      undatedCount: 1,
    });
  });
});

describe('content that is already there', () => {
  /** The drive has a.jpg under another name, and the card has b.jpg twice. */
  async function arrangeDuplicates() {
    const [first, second] = [await buildPhoto(1, JULY), await buildPhoto(2, AUGUST)];
    return arrangeFiling(
      {
        'a.jpg': first,
        'a.nef': await buildPhoto(3, JULY),
        'a.jpg.xmp': 'edits',
        'b.jpg': second,
        'copy/c.jpg': second,
        'copy/c.xmp': 'other edits',
      },
      { '2019/07/Beach.jpeg': first },
    );
  }

  const EXPECTED_PATHS = [
    '2019/07/Beach.jpeg',
    '2019/07/Beach.jpeg.xmp',
    '2019/07/Beach.nef',
    '2019/08/b.jpg',
    '2019/08/b.xmp',
  ];

  test.each(['move', 'copy'])(
    'is not doubled by a %s, and its companions join it',
    async (kind) => {
      const { drive, runFiling } = await arrangeDuplicates();

      const { state, counts } = await runFiling(kind);

      expect(drive.listFiles()).toEqual(EXPECTED_PATHS);
      expect([state, counts.done, counts.skipped]).toEqual(['done', 4, 2]);
    },
  );

  test('leaves nothing behind after a move', async () => {
    const { card, runFiling } = await arrangeDuplicates();

    await runFiling('move');

    expect([card.listFiles(), await card.getIndexedPaths()]).toEqual([[], []]);
  });

  test('keeps the tags of both files', async () => {
    const { services, card, drive, runFiling } = await arrangeDuplicates();
    await services.tags.addTag(await card.getRowIds('a.jpg'), 'Card');
    await services.tags.addTag(await drive.getRowIds('2019/07/Beach.jpeg'), 'Drive');

    await runFiling('move');

    expect((await drive.findFile('2019/07/Beach.jpeg')).tags.sort()).toEqual(['Card', 'Drive']);
  });

  test.each(['move', 'copy'])('stays when the %s is undone', async (kind) => {
    const { operations, card, drive, runFiling, listEntries } = await arrangeDuplicates();
    const expectedEntries = [card, drive].map(listEntries);
    const { id } = await runFiling(kind);

    const { state } = await operations.undoOperation(id);

    expect([state, [card, drive].map(listEntries)]).toEqual(['done', expectedEntries]);
  });

  test('is not doubled by Retry', async () => {
    const { device, operations, drive, runFiling } = await arrangeDuplicates();
    device.injectFault({ matches: matchMethod('copyFile'), skipCount: 2, effect: 'fail' });
    const { id } = await runFiling('move');

    const { state } = await operations.retryOperation(id);

    expect([state, drive.listFiles()]).toEqual(['done', EXPECTED_PATHS]);
  });

  test('keeps an original whose identical file changed after the preview', async () => {
    const { card, drive, planFiling, runPlan } = await arrangeDuplicates();
    const plan = await planFiling('move');
    fs.writeFileSync(drive.getHostPath('2019/07/Beach.jpeg'), 'edited');

    await runPlan(plan);

    expect(card.listFiles()).toEqual(['a.jpg', 'a.jpg.xmp', 'a.nef']);
  });

  test('is a conflict when its sidecar differs', async () => {
    const photo = await buildPhoto(1, JULY);
    const { planFiling } = await arrangeFiling(
      { 'a.jpg': photo, 'a.xmp': 'new edits' },
      { '2019/07/Beach.jpg': photo, '2019/07/Beach.xmp': 'old edits' },
    );

    expect(getConflicts(await planFiling('move'))).toHaveLength(1);
  });

  test('is skipped together with the conflict that it would join', async () => {
    const photo = await buildPhoto(1, JULY);
    const { planFiling } = await arrangeFiling(
      { 'a.jpg': photo, 'b.jpg': photo },
      { '2019/07/a.jpg': await buildPhoto(2, JULY) },
    );

    expect(omitConflicts(await planFiling('move')).items).toEqual([]);
  });
});

describe('Undo', () => {
  test.each(['move', 'copy'])('of a %s removes the directories that it made', async (kind) => {
    const context = await arrangeFiling(await buildDump(), { '2019/notes.txt': 'notes' });
    const { operations, card, drive, runFiling, listEntries } = context;
    const expectedEntries = [card, drive].map(listEntries);
    const { id } = await runFiling(kind, { baseName: '<date>_<name>' });

    await operations.undoOperation(id);

    expect([card, drive].map(listEntries)).toEqual(expectedEntries);
  });

  test('returns a RAW file that joined a photo, and the copy that joined both', async () => {
    const [photo, raw] = [await buildPhoto(1, JULY), await buildPhoto(2, JULY)];
    const { operations, card, drive, runFiling, listEntries } = await arrangeFiling({
      'a.jpg': photo,
      'a.xmp': 'edits',
      'b.jpg': photo,
      'b.nef': raw,
      'c.jpg': photo,
      'c.nef': raw,
    });
    const expectedEntries = [card, drive].map(listEntries);
    const { id } = await runFiling('move');

    await operations.undoOperation(id);

    expect([card, drive].map(listEntries)).toEqual(expectedEntries);
  });

  test('returns one sidecar to two photos of different dates that shared it', async () => {
    const [photo, raw] = [await buildPhoto(1, JULY), await buildPhoto(2, AUGUST)];
    const { operations, card, drive, runFiling, listEntries } = await arrangeFiling(
      { 'a.jpg': photo, 'a.nef': raw, 'a.xmp': 'edits' },
      { '2019/07/b.jpg': photo, '2019/08/c.nef': raw },
    );
    const expectedEntries = [card, drive].map(listEntries);
    const { id } = await runFiling('move');

    await operations.undoOperation(id);

    expect([card, drive].map(listEntries)).toEqual(expectedEntries);
  });

  test('rolls back a move that copied a sidecar but could not remove it', async () => {
    const context = await arrangeFiling({ 'a.jpg': await buildPhoto(1, JULY), 'a.xmp': 'edits' });
    const { device, operations, card, drive, runFiling, listEntries } = context;
    device.injectFault({ matches: matchMethod('deleteEntry'), skipCount: 1, effect: 'fail' });
    const { id } = await runFiling('move');

    await operations.undoOperation(id);

    expect([card, drive].map(listEntries)).toEqual([['a.jpg', 'a.xmp'], []]);
  });

  test('keeps a directory that has gained a file', async () => {
    const context = await arrangeFiling({ 'a.jpg': await buildPhoto(1, JULY) });
    const { operations, drive, runFiling, listEntries } = context;
    const { id } = await runFiling('move');
    fs.writeFileSync(drive.getHostPath('2019/notes.txt'), 'notes');

    const { state } = await operations.undoOperation(id);

    expect([state, listEntries(drive)]).toEqual(['done', ['2019', '2019/notes.txt']]);
  });
});

test('offers the destinations that still exist, the latest first', async () => {
  const { operations, addLibrary, runPlan } = await launchWithLibraries();
  const library = await addLibrary(['a.jpg', 'One/b.jpg', 'Two/c.jpg', 'Gone/d.jpg']);
  const rowIds = await library.getRowIds('a.jpg');
  for (const path of ['One', 'Gone', 'Two', 'One']) {
    await runPlan(operations.planTransfer('copy', rowIds, library.locate(path)));
  }
  await runPlan(operations.planDirectoryDelete(library.locate('Gone')));

  expect(await operations.getRecentDestinations()).toEqual(['One', 'Two'].map(library.locate));
});
