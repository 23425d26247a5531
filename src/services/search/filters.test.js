import * as fc from 'fast-check';
import { buildFieldColumns } from '@/database/fileFields';
import { buildUpdate } from '@/database/sql';
import { buildImage } from '@dev/testing/buildImage';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { createFilterRow, parseRow, toFilterGroups } from './filterRows';

const ALL = { type: 'all' };

const buildRow = (field, values) => ({ ...createFilterRow(field), ...values });

async function findPaths(services, rows, scope = ALL) {
  const query = { type: 'metadata', scope, filterGroups: toFilterGroups(rows), payload: {} };
  const { rowIds } = await services.search.runQuery(query);
  return (await services.files.getFiles(rowIds)).map((file) => file.path);
}

async function filterFiles(files, ...rows) {
  const { services } = await launchServices();
  await insertFiles(services.database, 'source', files);
  return (await findPaths(services, rows)).sort();
}

describe('text fields', () => {
  test.each(['camera', 'lens', 'caption'])('%s matches a part in any case', async (field) => {
    const files = [
      { path: 'a', [field]: 'Старый ЗЕНИТ' },
      { path: 'b', [field]: 'Leica' },
      { path: 'c' },
    ];

    expect(await filterFiles(files, buildRow(field, { text: ' зенит ' }))).toEqual(['a']);
  });

  test('a chosen suggestion does not match a longer value', async () => {
    const files = [
      { path: 'a', camera: 'Canon EOS R' },
      { path: 'b', camera: 'Canon EOS R5' },
    ];
    const row = buildRow('camera', { text: 'Canon EOS R', isExact: true });

    expect(await filterFiles(files, row)).toEqual(['a']);
  });

  test('a keyword matches as a whole', async () => {
    const files = [
      { path: 'a', keywords: ['R&D', 'Cat'] },
      { path: 'b', keywords: ['vacation'] },
    ];

    expect(await filterFiles(files, buildRow('keyword', { text: 'cat' }))).toEqual(['a']);
  });

  test.each(['%', '_', '*', '?', '[', '[a-z]', "'", '"', '\\', '%20', "' OR 1=1 --", '🐕'])(
    '%s is text',
    async (text) => {
      const files = [{ path: `a${text}b.jpg` }, { path: 'plain.jpg' }];

      expect(await filterFiles(files, buildRow('name', { text }))).toEqual([`a${text}b.jpg`]);
    },
  );

  test.each([
    ['Mom’s', "Mom's"],
    ["Mom's", 'Mom’s'],
    ['„Anna“', '"Anna"'],
  ])('the typed %s finds the keyword %s', async (text, keyword) => {
    const files = [{ path: 'a', keywords: [keyword] }, { path: 'b' }];

    expect(await filterFiles(files, buildRow('keyword', { text }))).toEqual(['a']);
  });

  test('a name with decomposed accents is found by the composed spelling in any case', async () => {
    const { services, addSource } = await launchServices();
    await addSource({ files: { ['Jönköping.jpg'.normalize('NFD')]: await buildImage() } });

    const paths = await findPaths(services, [buildRow('name', { text: 'JÖNKÖPING' })]);

    expect(paths).toEqual(['Jönköping.jpg']);
  });

  test('a tag matches only the files that carry it', async () => {
    const { services, addSource } = await launchServices();
    const { source } = await addSource();
    const [rowId] = await insertFiles(services.database, source.id, [{ path: 'a' }, { path: 'b' }]);
    await services.tags.addTag([rowId], 'Straße');

    expect(await findPaths(services, [buildRow('tag', { text: 'STRASSE' })])).toEqual(['a']);
  });
});

describe('ranges', () => {
  const isoFiles = [100, 800, 3200, null].map((iso) => ({ path: `${iso}`, iso }));

  test.each([
    [{ minimum: '100', maximum: '800' }, ['100', '800']],
    [{ minimum: '800' }, ['3200', '800']],
    [{ maximum: '799' }, ['100']],
  ])('ISO %j includes its bounds', async (bounds, expectedPaths) => {
    expect(await filterFiles(isoFiles, buildRow('iso', bounds))).toEqual(expectedPaths);
  });

  test.each(['1.5', '1,5', '3:2', '3 / 2', '15x10'])('%s is the aspect 1.5', (minimum) => {
    expect(parseRow(buildRow('aspect', { minimum })).filter.minimum).toBe(1.5);
  });

  test.each([
    ['aspect', { minimum: '3:0' }, 'aspect'],
    ['aspect', { maximum: 'wide' }, 'aspect'],
    ['iso', { minimum: '-1' }, 'iso'],
    ['iso', { minimum: '800', maximum: '90' }, 'order'],
    ['date', { minimum: '2021-08-29', maximum: '2021-08-28' }, 'order'],
  ])('%s %j is invalid', (field, bounds, errorName) => {
    expect(parseRow(buildRow(field, bounds))).toEqual({ errorName });
  });

  test('3:2 matches a sensor that is a few pixels off', async () => {
    const files = [
      { path: 'a', width: 6016, height: 4016 },
      { path: 'b', width: 4000, height: 3000 },
    ];
    const row = buildRow('aspect', { minimum: '3:2', maximum: '3:2' });

    expect(await filterFiles(files, row)).toEqual(['a']);
  });

  test('a date range that ends on 28 August matches a photo taken at 23:30 that day', async () => {
    const { services, addSource } = await launchServices();
    const buildPhoto = (DateTimeOriginal) => buildImage({ exif: { IFD2: { DateTimeOriginal } } });
    const files = {
      'before.jpg': await buildPhoto('2021:08:27 23:59:59'),
      'early.jpg': await buildPhoto('2021:08:28 00:00:00'),
      'late.jpg': await buildPhoto('2021:08:28 23:30:00'),
      'after.jpg': await buildPhoto('2021:08:29 00:00:00'),
    };
    await addSource({ files });
    const row = buildRow('date', { minimum: '2021-08-28', maximum: '2021-08-28' });

    expect(await findPaths(services, [row])).toEqual(['late.jpg', 'early.jpg']);
  });

  test('a file without a date is in no date range', async () => {
    const row = buildRow('date', { maximum: '2021-08-28' });

    expect(await filterFiles([{ path: 'a' }], row)).toEqual([]);
  });
});

describe('kind, size, rating and person', () => {
  async function filterArchive(...rows) {
    const { services } = await launchServices();
    await insertFiles(services.database, 'source', [
      { path: 'Screenshot 1.png', sizeBytes: 400_000 },
      { path: 'wide.jpg', width: 9000, height: 2000, sizeBytes: 2_500_000, camera: 'Leica' },
      { path: 'rose.jpg', sizeBytes: 9_000_000 },
    ]);
    await services.database.executeBatch([
      buildUpdate(
        'files',
        buildFieldColumns({
          format: 'jpeg',
          isRaw: false,
          isHdr: false,
          orientation: 1,
          rating: 4,
          people: ['Rose Müller', 'Ida'],
          otherKeywords: ['Places/France/Paris'],
        }),
        { sql: `path = 'rose.jpg'`, parameters: [] },
      ),
    ]);
    return (await findPaths(services, rows)).sort();
  }

  test.each([
    ['kind', { text: 'screenshot' }, ['Screenshot 1.png']],
    ['kind', { text: 'panorama' }, ['wide.jpg']],
    ['size', { minimum: '0,5', maximum: '2.5' }, ['wide.jpg']],
    ['rating', { text: '3' }, ['rose.jpg']],
    ['rating', { text: 'unrated' }, ['Screenshot 1.png', 'wide.jpg']],
    ['people', { text: 'muller' }, ['rose.jpg']],
    ['people', { text: 'Rose', isExact: true }, []],
    ['keyword', { text: 'France' }, ['rose.jpg']],
  ])('%s %j finds %j', async (field, values, expectedPaths) => {
    expect(await filterArchive(buildRow(field, values))).toEqual(expectedPaths);
  });

  test('"is not" also finds the files that lack the field', async () => {
    const row = buildRow('camera', { text: 'Leica', isNegated: true });

    expect(await filterArchive(row)).toEqual(['Screenshot 1.png', 'rose.jpg']);
  });
});

describe('pairs', () => {
  const files = [{ path: 'a.jpg' }, { path: 'a.nef', keywords: ['Heron'] }, { path: 'b.jpg' }];

  test('a match on the RAW file finds the one tile', async () => {
    expect(await filterFiles(files, buildRow('keyword', { text: 'heron' }))).toEqual(['a.jpg']);
  });

  test('"is not" leaves out a pair of which either file matches', async () => {
    const row = buildRow('keyword', { text: 'heron', isNegated: true });

    expect(await filterFiles(files, row)).toEqual(['b.jpg']);
  });
});

describe('operators', () => {
  const files = ['a', 'b', 'c', 'ab', 'ac', 'bc', 'abc'].map((path) => ({ path }));

  test('an empty OR row still separates the rows around it', async () => {
    const rows = [
      buildRow('name', { text: 'ab' }),
      buildRow('name', { operator: 'or' }),
      buildRow('name', { text: 'bc' }),
    ];

    expect(await filterFiles(files, ...rows)).toEqual(['ab', 'abc', 'bc']);
  });

  test('AND binds tighter than OR for any rows', async () => {
    const { services } = await launchServices();
    await insertFiles(services.database, 'source', files);
    const rowArbitrary = fc
      .record({ operator: fc.constantFrom('and', 'or'), text: fc.constantFrom('a', 'b', 'c') })
      .map((values) => buildRow('name', values));

    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 5 }), async (rows) => {
        const expression = rows
          .map((row) => (row.operator === 'or' ? '|' : '') + row.text)
          .join('');
        const alternatives = expression.split('|').filter(Boolean);
        const expectedPaths = files
          .map((file) => file.path)
          .filter((path) =>
            alternatives.some((text) => [...text].every((letter) => path.includes(letter))),
          );

        expect((await findPaths(services, rows)).sort()).toEqual(expectedPaths.sort());
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('an OR row does not reach outside the scope', async () => {
    const { services } = await launchServices();
    await insertFiles(services.database, 'source', [{ path: 'a' }]);
    await insertFiles(services.database, 'other', [{ path: 'b' }]);
    const rows = [buildRow('name', { text: 'a' }), buildRow('name', { operator: 'or', text: 'b' })];

    expect(await findPaths(services, rows, { type: 'source', sourceId: 'source' })).toEqual(['a']);
  });
});

test('suggests the matching values of the scope, most frequent first', async () => {
  const { services } = await launchServices();
  await insertFiles(services.database, 'source', [
    { path: 'a', camera: 'Nikon D750' },
    { path: 'b', camera: 'Nikon Z 6' },
    { path: 'c', camera: 'Nikon Z 6' },
    { path: 'd', camera: 'Leica M6' },
  ]);
  await insertFiles(services.database, 'other', [{ path: 'e', camera: 'Nikon F3' }]);
  const scope = { type: 'source', sourceId: 'source' };

  expect(await services.search.getSuggestions({ scope, field: 'camera', text: 'NIK' })).toEqual([
    { text: 'Nikon Z 6', fileCount: 2 },
    { text: 'Nikon D750', fileCount: 1 },
  ]);
});

describe('a date that is known only to the year or month', () => {
  const files = ['1977', '1978', '1978-06', '1978-07', '1979'].map((takenAt) => ({
    path: takenAt,
    takenAt,
  }));

  test.each([
    ['1978-01-01', '1978-12-31', ['1978', '1978-06', '1978-07']],
    ['1978-07-10', '1978-07-20', ['1978', '1978-07']],
    ['', '1977-12-31', ['1977']],
  ])('matches the range from "%s" to "%s" if it overlaps', async (minimum, maximum, paths) => {
    expect(await filterFiles(files, buildRow('date', { minimum, maximum }))).toEqual(paths);
  });
});
