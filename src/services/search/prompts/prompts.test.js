import { buildImage } from '@dev/testing/buildImage';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';

const ALL = { type: 'all' };

async function runPrompt(services, prompt) {
  const result = await services.search.runQuery({ type: 'text', scope: ALL, payload: { prompt } });
  const files = await services.files.getFiles(result.rowIds);
  return { ...result, paths: files.map((file) => file.path) };
}

/** A file is a path, or the fields of insertFiles. */
async function launchWithFiles(files) {
  const { services } = await launchServices();
  const toFields = (file) => (typeof file === 'string' ? { path: file } : file);
  await insertFiles(services.database, 'source', files.map(toFields));
  return services;
}

const searchFiles = async (files, prompt) => runPrompt(await launchWithFiles(files), prompt);

describe('words', () => {
  test.each([
    ['cafe', 'Café.jpg', 'calf.jpg'],
    ['ete', 'Été/1.jpg', 'concrete.jpg'],
    ['été', 'ete.jpg', 'Pete.jpg'],
    ['lodz', 'Łódź.jpg', 'lot.jpg'],
    ['елка', 'Ёлка.jpg', 'ель.jpg'],
    ['мой', 'мой.jpg', 'мои.jpg'],
    ['ny', 'NY_1.jpg', 'sunny.jpg'],
    ['urlaub', 'Sommerurlaub/1.jpg', 'laub.jpg'],
    ['boats', 'boat.jpg', 'boathouse.jpg'],
    ['beaches', 'beach.jpg', 'beachball.jpg'],
    ['Anna’s', 'Anna.jpg', 'Hannah.jpg'],
    ['#sunset', 'sunset.jpg', 'sun.jpg'],
    ['в Москве', 'Москва.jpg', 'мост.jpg'],
    ['fall', 'fall.jpg', 'waterfall.jpg'],
    ['東京', '旅行東京.jpg', '京都.jpg'],
    ['a*[b]?', 'a*[b]?.jpg', 'axbx.jpg'],
    ["x');DROP--", "x').jpg", 'b.jpg'],
  ])('%s finds %s and not %s', async (prompt, path, otherPath) => {
    expect((await searchFiles([path, otherPath], prompt)).paths).toEqual([path]);
  });

  test.each([
    ['NY trip', ['NY trip/1.jpg', 'LA trip.jpg']],
    ['la trip', ['LA trip.jpg', 'NY trip/1.jpg']],
  ])('the short word of "%s" decides the order', async (prompt, expectedPaths) => {
    const { paths } = await searchFiles([...expectedPaths], prompt);

    expect(paths).toEqual(expectedPaths);
  });

  test('a name that is also an article decides the order', async () => {
    const { paths } = await searchFiles(['Birthday/Al.jpg', 'Birthday/Bo.jpg'], 'Al birthday');

    expect(paths).toEqual(['Birthday/Al.jpg', 'Birthday/Bo.jpg']);
  });

  test('a whole word ranks above a part of one', async () => {
    const { paths } = await searchFiles(['rain.jpg', 'train.jpg'], 'rain');

    expect(paths).toEqual(['rain.jpg', 'train.jpg']);
  });

  test('"photos of deer" does not return a whole source named Photos', async () => {
    const { services, addSource } = await launchServices();
    const { source } = await addSource({ name: 'Photos' });
    await insertFiles(services.database, source.id, [{ path: 'deer.jpg' }, { path: 'fox.jpg' }]);

    expect((await runPrompt(services, 'photos of deer')).paths).toEqual(['deer.jpg']);
  });

  test.each(['keywords', 'tags'])('a whole word in %s ranks above a part of one', async (field) => {
    const { services, addSource } = await launchServices();
    const { source } = await addSource();
    await insertFiles(services.database, source.id, [
      { path: 'a.jpg', [field]: ['Lake'] },
      { path: 'b.jpg', [field]: ['Snowflake'] },
    ]);

    expect((await runPrompt(services, 'lake')).paths).toEqual(['a.jpg', 'b.jpg']);
  });

  test.each(['heron lake', 'heron lake dawn'])(
    'the two files of a pair add up to "%s"',
    async (prompt) => {
      const files = [
        { path: 'a.jpg', caption: 'Lake at dawn' },
        { path: 'a.nef', keywords: ['Heron'] },
      ];

      expect(await searchFiles(files, prompt)).toMatchObject({
        paths: ['a.jpg'],
        sections: [{ count: 1, missingTerms: [] }],
      });
    },
  );
});

describe('dates', () => {
  const files = ['2018-07-01', '2019-04-02', '2019-07-14', '2020-01-05', '1978'].map(
    (takenAt, index) => ({ path: `${index}.jpg`, takenAt }),
  );

  test.each([
    ['2019', ['2.jpg', '1.jpg']],
    ['july', ['2.jpg', '0.jpg']],
    ['summer 2019', ['2.jpg']],
    ['winter 2019', ['3.jpg']],
    ['14 July', ['2.jpg']],
    ['1970-2018', ['0.jpg', '4.jpg']],
  ])('%s finds %j', async (prompt, expectedPaths) => {
    expect((await searchFiles(files, prompt)).paths).toEqual(expectedPaths);
  });

  test('a directory that is named for a date is found, whatever its files are dated', async () => {
    const scan = { path: 'Summer 2019/scan.jpg', takenAt: '2024-01-01' };

    const { paths } = await searchFiles([scan, ...files], 'summer 2019');

    expect(paths).toEqual([scan.path, '2.jpg']);
  });

  test('April in 2019 is found beside April 2019', async () => {
    const portrait = { path: 'portrait.jpg', takenAt: '2019-10-01', keywords: ['April'] };

    const { paths } = await searchFiles([portrait, ...files], 'April 2019');

    expect(paths.sort()).toEqual(['1.jpg', 'portrait.jpg']);
  });

  test('a person called April comes before the photos of that month', async () => {
    const portrait = { path: 'portrait.jpg', takenAt: '2001-10-01', keywords: ['April'] };

    expect((await searchFiles([portrait, ...files], 'april')).paths).toEqual([
      portrait.path,
      '1.jpg',
    ]);
  });

  test('a counter that looks like a year ranks below the photos of that year', async () => {
    const counter = { path: 'IMG_2018.jpg', takenAt: '2024-01-01' };

    expect((await searchFiles([counter, ...files], '2018')).paths).toEqual(['0.jpg', counter.path]);
  });
});

describe('colors and kinds', () => {
  test.each([
    ['grün', '#4a7a1e'],
    ['black', '#0a0a05'],
    ['white', '#fafafa'],
    ['brown', '#8b5a2b'],
  ])('%s finds %s and not a blue photo', async (prompt, color) => {
    const { services, addSource } = await launchServices();
    const files = {
      '1.jpg': await buildImage({ color }),
      '2.jpg': await buildImage({ color: '#2060e0' }),
    };
    await addSource({ files });

    expect((await runPrompt(services, prompt)).paths).toEqual(['1.jpg']);
  });

  test('"video" finds a video and not the clip of a Live Photo', async () => {
    const services = await launchWithFiles(['a.heic', 'a.mov', 'b.mov']);
    await services.database.executeBatch([
      [`UPDATE files SET media_type = 'video' WHERE ext = 'mov'`, []],
    ]);

    expect((await runPrompt(services, 'video')).paths).toEqual(['b.mov']);
  });
});

describe('sections', () => {
  const listMissingTerms = ({ sections }) =>
    sections.map(({ missingTerms }) => missingTerms.map((term) => term.text));

  test('full matches come first, then those that lack the commoner word', async () => {
    const result = await searchFiles(['lake 1', 'lake 2', 'heron', 'lake heron'], 'lake heron');

    expect(listMissingTerms(result)).toEqual([[], ['lake'], ['heron']]);
  });

  test('files that are not shown count towards how common a word is', async () => {
    const files = ['dawn heron', 'dawn lake', 'heron 1', 'heron 2'];

    expect((await searchFiles(files, 'dawn heron lake')).paths).toEqual([
      'dawn lake',
      'dawn heron',
    ]);
  });

  test('a useless word does not hide the photo', async () => {
    const { paths } = await searchFiles(['lake heron', 'lake', 'fox'], 'beautiful lake heron');

    expect(paths).toEqual(['lake heron']);
  });

  test('a photo with every word is shown however many other terms it lacks', async () => {
    const files = ['zebra.jpg', { path: 'Screenshot.png', takenAt: '2019-01-01' }];

    expect((await searchFiles(files, 'zebra screenshot 2019')).paths).toContain('zebra.jpg');
  });
});

test.each([
  ['text', { payload: { prompt: 'heron' } }],
  ['metadata', { payload: {}, filterGroups: [[{ field: 'camera', text: 'Leica' }]] }],
])('a %s search says how many files are unread', async (type, fields) => {
  const services = await launchWithFiles(['a.jpg', 'b.jpg']);
  await services.database.executeBatch([
    [`UPDATE files SET index_state = 'pending' WHERE path = 'a.jpg'`, []],
  ]);

  const { coverage } = await services.search.runQuery({ type, scope: ALL, ...fields });

  expect(coverage).toEqual({ coveredCount: 1, totalCount: 2 });
});

test.each(['metadata', 'hashed', 'embedded'])(
  'a file in state %s that an earlier version read counts as unread',
  async (indexState) => {
    const services = await launchWithFiles(['a.jpg', 'b.jpg']);
    await services.database.executeBatch([
      [`UPDATE files SET index_state = ?, metadata_version = 1 WHERE path = 'a.jpg'`, [indexState]],
    ]);

    expect(await services.search.getCoverage(ALL)).toEqual({ coveredCount: 1, totalCount: 2 });
  },
);

describe('suggestions', () => {
  const FILES = [
    { path: 'Trips/Cairo/a.jpg', takenAt: '2019-07-14', keywords: ['Café'] },
    { path: 'Trips/Cairo/a.nef', takenAt: '2019-07-14', keywords: ['Café'] },
    { path: 'Trips/b.jpg', takenAt: '2021-01-01', keywords: ['cafe', 'New York'] },
    { path: 'Screenshot.png', takenAt: '2021-02-01', keywords: ['Africa'] },
  ];

  async function suggest(prompt) {
    const { search } = await launchWithFiles(FILES);
    return search.getPromptSuggestions({ scope: ALL, prompt });
  }

  test('complete the start of a word, and count a pair and a spelling once', async () => {
    expect(await suggest('ca')).toMatchObject([
      { type: 'keyword', foldedText: 'cafe', fileCount: 2 },
      { type: 'directory', text: 'Cairo', fileCount: 1 },
    ]);
  });

  test('complete the last words of a longer prompt', async () => {
    expect(await suggest('red new y')).toMatchObject([{ text: 'New York', leadingText: 'red' }]);
  });

  test('offer a kind by its name in any language', async () => {
    expect(await suggest('скрин')).toMatchObject([{ text: 'screenshot', fileCount: 1 }]);
  });

  test('offer a tag that was added after the last suggestion', async () => {
    const { services, addSource } = await launchServices();
    const { source } = await addSource();
    const rowIds = await insertFiles(services.database, source.id, [{ path: 'a.jpg' }]);
    const request = { scope: ALL, prompt: 'her' };
    await services.search.getPromptSuggestions(request);

    await services.tags.addTag(rowIds, 'Heron');

    expect(await services.search.getPromptSuggestions(request)).toMatchObject([{ text: 'Heron' }]);
  });

  async function launchAfterSuggestion() {
    const { device, services, addSource } = await launchServices();
    const { source } = await addSource();
    const files = [{ path: 'a.jpg', keywords: ['Heron'] }];
    const rowIds = await insertFiles(services.database, source.id, files);
    const request = { scope: ALL, prompt: 'her' };
    await services.search.getPromptSuggestions(request);
    return { device, services, source, rowIds, request };
  }

  test('count only the tags again after a change of tags', async () => {
    const { device, services, rowIds, request } = await launchAfterSuggestion();
    await services.tags.addTag(rowIds, 'Print');
    const calls = device.recordCalls();

    await services.search.getPromptSuggestions(request);

    expect(calls).toHaveLength(1);
  });

  test('are provisionally those from before a change of the index', async () => {
    const { services, rowIds, request } = await launchAfterSuggestion();

    await services.dates.setDate(rowIds, '1978');

    expect(services.search.getProvisionalSuggestions(request)).toMatchObject([{ text: 'Heron' }]);
  });

  test('are provisionally none for another scope', async () => {
    const { services } = await launchAfterSuggestion();
    const request = { scope: { type: 'tag', tag: 'Print' }, prompt: 'her' };

    expect(services.search.getProvisionalSuggestions(request)).toEqual([]);
  });

  test('are provisionally none after the source was removed', async () => {
    const { services, source, request } = await launchAfterSuggestion();

    await services.maintenance.removeSource(source.id);

    expect(services.search.getProvisionalSuggestions(request)).toEqual([]);
  });

  test('the start screen counts the tiles of each year', async () => {
    const { search } = await launchWithFiles(FILES);

    expect((await search.getOverview(ALL)).years).toMatchObject([
      { text: '2021', fileCount: 2 },
      { text: '2019', fileCount: 1 },
    ]);
  });
});
