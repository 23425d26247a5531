import { buildImage } from '@dev/testing/buildImage';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { launchWithUserData } from '@dev/testing/userData';

const TAKEN_AT = '2021-03-05T18:22:41';
const PAIR = [
  { path: 'a.jpg', takenAt: TAKEN_AT },
  { path: 'a.nef', takenAt: TAKEN_AT },
];

/** Adds index rows that have no files. `readField` returns one field of each. */
async function launchWithRows(files) {
  const { services, addSource } = await launchServices();
  const { source } = await addSource({ files: { 'other.jpg': await buildImage() } });
  const rowIds = await insertFiles(services.database, source.id, files);
  const readField = async (name) =>
    (await services.files.getFiles(rowIds)).map((file) => file[name]);
  return { ...services, source, rowIds, readField };
}

describe('a rated photo with a corrected date', () => {
  const VALUES = { tileRating: 4, displayDate: '1978' };

  async function launchWithValues(files = ['a.jpg']) {
    const context = await launchWithUserData(files);
    const rowIds = await context.library.getRowIds('a.jpg');
    await context.services.ratings.setRating(rowIds, 4);
    await context.services.dates.setDate(rowIds, '1978');
    return context;
  }

  test('keeps both through a rename and Clear index', async () => {
    const { services, library } = await launchWithValues();
    library.moveEntry('a.jpg', 'b.jpg');
    await services.maintenance.clearIndex();

    await library.rescan();

    expect(await library.findFile('b.jpg')).toMatchObject(VALUES);
  });

  test('keeps both when it is read again', async () => {
    const { services, library } = await launchWithValues();

    await services.indexing.reindex();
    await services.indexing.waitUntilIdle();

    expect(await library.findFile('a.jpg')).toMatchObject(VALUES);
  });

  test('leaves neither to another photo that takes its name', async () => {
    const { library } = await launchWithValues();
    library.writeFile('a.jpg', await buildImage({ seed: 900 }));

    await library.rescan();

    expect(await library.findFile('a.jpg')).toMatchObject({
      tileRating: 0,
      displayDate: expect.stringMatching(/^2017-07/),
    });
  });

  test('gives both to the duplicate that is kept', async () => {
    const { services, library } = await launchWithValues(['a.jpg', 'b.jpg']);

    await services.userData.mergeIntoKeptFiles([
      { from: library.locate('a.jpg'), to: library.locate('b.jpg') },
    ]);

    expect(await library.findFile('b.jpg')).toMatchObject(VALUES);
  });
});

test.each([
  [-1, null, 0],
  [2, 5, 5],
  [5, 2, 5],
])(
  'a duplicate rated %s and a kept file rated %s give %s',
  async (rating, keptRating, expected) => {
    const { ratings, userData, source, rowIds, readField } = await launchWithRows([
      { path: 'copy.jpg' },
      { path: 'kept.jpg' },
    ]);
    await ratings.setRating([rowIds[0]], rating);
    await (keptRating && ratings.setRating([rowIds[1]], keptRating));
    const locate = (path) => ({ sourceId: source.id, path });

    await userData.mergeIntoKeptFiles([{ from: locate('copy.jpg'), to: locate('kept.jpg') }]);

    expect((await readField('tileRating'))[1]).toBe(expected);
  },
);

test('a rating covers both files of a pair', async () => {
  const { ratings, rowIds, readField } = await launchWithRows(PAIR);

  await ratings.setRating([rowIds[0]], 3);

  expect(await readField('userRating')).toEqual([3, 3]);
});

test("the user's rating outranks the own rating of a file that joins the pair", async () => {
  const { database, ratings, source, rowIds, readField } = await launchWithRows([PAIR[0]]);
  await ratings.setRating(rowIds, 2);

  await insertFiles(database, source.id, [{ ...PAIR[1], rating: 5 }]);

  expect(await readField('tileRating')).toEqual([2]);
});

test('a shift moves both files of a pair once', async () => {
  const { dates, rowIds, readField } = await launchWithRows(PAIR);

  await dates.shiftDate(rowIds, { hours: 6 });

  expect(await readField('displayDate')).toEqual(Array(2).fill('2021-03-06T00:22:41'));
});

test('a shift does not turn an mtime into a date', async () => {
  const { dates, rowIds, readField } = await launchWithRows([{ path: 'a.jpg', mtime: 1e12 }]);

  await dates.shiftDate(rowIds, { hours: 6 });

  expect(await readField('correctedDate')).toEqual([null]);
});

test('a file that joins a pair shows its corrected date', async () => {
  const { database, dates, files, source, rowIds } = await launchWithRows([PAIR[1]]);
  await dates.setDate(rowIds, '1965-07');

  const [still] = await files.getFiles(await insertFiles(database, source.id, [PAIR[0]]));

  expect(still.displayDate).toBe('1965-07');
});

test('Undo restores the previous correction', async () => {
  const { dates, rowIds, readField } = await launchWithRows([PAIR[0]]);
  await dates.setDate(rowIds, '1978');

  await dates.undoChange(await dates.shiftDate(rowIds, { years: 2 }));

  expect(await readField('displayDate')).toEqual(['1978']);
});

test('Reset returns to the date of the file', async () => {
  const { dates, rowIds, readField } = await launchWithRows([PAIR[0]]);
  await dates.setDate(rowIds, '1978');

  await dates.resetDate(rowIds);

  expect(await readField('displayDate')).toEqual([TAKEN_AT]);
});

test('a rated set counts a pair as one photo', async () => {
  const { ratings, rowIds } = await launchWithRows(PAIR);
  await ratings.setRating(rowIds, 3);

  expect(await ratings.getRatedSets()).toMatchObject([
    { scope: { rating: { minimum: 1 } }, photoCount: 1 },
  ]);
});

test('a tag is removed from both files of a pair', async () => {
  const { tags, rowIds, readField } = await launchWithRows(PAIR);
  await tags.addTag([rowIds[1]], 'Keep');

  await tags.removeTag([rowIds[0]], 'Keep');

  expect(await readField('tags')).toEqual([[], []]);
});
