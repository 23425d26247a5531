import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Platform, RefreshControl } from 'react-native';
import { buildImages } from '@dev/testing/buildImage';
import { insertFiles } from '@dev/testing/insertFiles';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { writeFiles } from '@dev/testing/temporaryDirectory';

const FILES = [
  { path: 'Alps/b.jpg', takenAt: '2021-08-02T10:00:00', sizeBytes: 2_000_000, camera: 'Nikon' },
  { path: 'Alps/Day 2/c.jpg', takenAt: '2021-08-01T10:00:00', sizeBytes: 500_000 },
  { path: 'Beach/a.jpg', takenAt: '2020-01-05T10:00:00', sizeBytes: 1_000_000 },
];

const pressButton = (name) => pressControl('button', name);
const findHeading = (name) => screen.findByRole('heading', { name });

function expectTiles(names) {
  return waitFor(() => {
    const tiles = screen.queryAllByLabelText(/^\w+\.jpg$/);
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(names);
  });
}

async function launchWithFiles(files = FILES) {
  const { device, services, addSource } = await launchServices();
  const { source, volume } = await addSource({ name: 'Travel' });
  await insertFiles(services.database, source.id, files);
  await renderApp(device);
  return { device, volume };
}

async function openBrowser() {
  await launchWithFiles();
  await pressButton(/^Travel, /);
  await expectTiles(['b.jpg', 'c.jpg', 'a.jpg']);
}

async function startSelection() {
  await openBrowser();
  fireEvent(screen.getByRole('button', { name: 'b.jpg' }), 'longPress');
  await screen.findByText('2 MB');
}

test('shows the newest files first, under month headers with counts', async () => {
  await openBrowser();

  expect(screen.getByText('3 files · newest first')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'August 2021' })).toBeOnTheScreen();
  expect(screen.getByText('2 files')).toBeOnTheScreen();
});

test('reverses the current sort when its row is pressed', async () => {
  await openBrowser();

  await pressButton('Sort');
  fireEvent.press(await screen.findByRole('radio', { name: 'Date, Newest first' }));

  await expectTiles(['a.jpg', 'c.jpg', 'b.jpg']);
});

test('groups by camera', async () => {
  await openBrowser();

  await pressButton('Sort');
  await pressButton('Camera, lens, ISO, keyword, tag');
  fireEvent.press(screen.getByRole('radio', { name: 'Camera' }));

  expect(await findHeading('Nikon')).toBeOnTheScreen();
  expect(await findHeading('No camera')).toBeOnTheScreen();
});

test.each([
  ['Lens', (title) => ({ lens: title })],
  ['Keyword', (title) => ({ keywords: [title] })],
])('orders the headers of the %s sort naturally', async (sortName, buildFields) => {
  const titles = ['Day 2', 'Day 10', 'Été', 'Zoo'];
  await launchWithFiles(
    titles.toReversed().map((title, index) => ({ path: `${index}.jpg`, ...buildFields(title) })),
  );
  await pressButton(/^Travel, /);

  await pressButton('Sort');
  await pressButton('Camera, lens, ISO, keyword, tag');
  await pressControl('radio', sortName);

  await findHeading('Zoo');
  const headings = screen.getAllByRole('heading', { name: new RegExp(titles.join('|')) });
  expect(headings.map((heading) => heading.props.children)).toEqual(titles);
});

test('selects a month from its header and shows the total size', async () => {
  await startSelection();

  await pressButton('Select month, August 2021');

  expect(await screen.findByText('2.5 MB')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'c.jpg' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'a.jpg' })).not.toBeChecked();
});

describe('a shoot of RAW+JPEG pairs', () => {
  const SHOOT = [
    { path: 'pick.jpg', takenAt: '2021-08-02T10:27:04', rating: 4 },
    { path: 'pick.nef', takenAt: '2021-08-02T10:27:04' },
    { path: 'other.jpg', takenAt: '2021-08-01T09:00:00' },
  ];

  async function openShoot() {
    await launchWithFiles(SHOOT);
    await pressButton(/^Travel, /);
    await expectTiles(['pick.jpg', 'other.jpg']);
  }

  test('is filtered by rating with one tap', async () => {
    await openShoot();

    await pressControl('radio', '1 star or more, 1');

    expect(await screen.findByText('1 photo · 2 files · newest first')).toBeOnTheScreen();
  });

  test('is a proof sheet with a header for each day, and names and times', async () => {
    await openShoot();

    await pressButton('Show proof sheet');

    expect(await findHeading('Mon, Aug 2, 2021')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'pick.jpg' })).toHaveTextContent(
      /RAW\+JPG.*pick.*10:27/,
    );
  });
});

test('offers Favorite only for one file', async () => {
  await startSelection();
  await pressButton('Select all');
  await screen.findByText('3.5 MB');

  await pressButton('More');

  expect(await screen.findByRole('button', { name: /^Favorite, / })).toBeDisabled();
});

test('ends the selection, and stays, on the Back of the platform', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await startSelection();

  if (Platform.OS === 'android') {
    const [, handleBack] = addEventListener.mock.lastCall;
    handleBack();
  } else {
    await pressButton('Cancel selection');
  }

  expect(await screen.findByText('3 files · newest first')).toBeOnTheScreen();
});

test('finds a directory in the list and opens it', async () => {
  await openBrowser();
  await pressButton('Folders');

  fireEvent.changeText(await screen.findByLabelText('Find a folder'), 'BEA');
  await waitFor(() => expect(screen.getAllByLabelText(/^\w+, \d files?$/)).toHaveLength(1));
  await pressButton('Beach, 1 file');

  await expectTiles(['a.jpg']);
});

test('hides the files of subdirectories with This folder only', async () => {
  await openBrowser();
  await pressButton('Alps');
  await expectTiles(['b.jpg', 'c.jpg']);
  await pressButton('Folders');
  await screen.findByRole('button', { name: 'Day 2, 1 file' });

  fireEvent.press(screen.getByRole('switch', { name: 'This folder only' }));

  await expectTiles(['b.jpg']);
});

test('finds new files when an empty source is rescanned', async () => {
  const { volume } = await launchWithFiles([]);
  writeFiles(volume.directory, await buildImages(['new.jpg']));
  await pressButton(/^Travel, /);
  await findHeading('No photos here');

  await pressButton('Scan for changes');

  await expectTiles(['new.jpg']);
});

test('indexes a source from the one Index now button after the index was cleared', async () => {
  const { device, services, addSource } = await launchServices();
  await addSource({ name: 'Travel', files: await buildImages(['a.jpg']) });
  await services.maintenance.clearIndex();
  await renderApp(device);
  await pressButton(/^Travel, /);
  await findHeading('Not indexed yet');

  await pressButton('Index now');

  await expectTiles(['a.jpg']);
});

test('finds new files when the grid is pulled down', async () => {
  const { device, addSource } = await launchServices();
  const { volume } = await addSource({ name: 'Travel', files: await buildImages(['old.jpg']) });
  await renderApp(device);
  await pressButton(/^Travel, /);
  await expectTiles(['old.jpg']);
  writeFiles(volume.directory, await buildImages(['new.jpg']));

  const grid = screen.getByTestId('thumbnail-grid');
  fireEvent(within(grid).UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByRole('button', { name: 'new.jpg' })).toBeOnTheScreen();
});

test('loads on the second attempt after the query failed', async () => {
  const { device } = await launchWithFiles();
  device.injectFault({
    matches: ({ parameters }) => String(parameters[0]).startsWith('WITH ordered'),
    effect: 'fail',
    code: 'DATABASE_ERROR',
  });
  await pressButton(/^Travel, /);

  await pressButton('Try again');

  await expectTiles(['b.jpg', 'c.jpg', 'a.jpg']);
});

test('returns to the previous sort when a layout is cancelled', async () => {
  const { device } = await launchWithFiles();
  device.injectFault({
    matches: ({ parameters }) => String(parameters[0]).includes('AS fingerprint'),
    effect: 'hang',
  });
  await pressButton(/^Travel, /);
  await pressButton('Sort');
  fireEvent.press(await screen.findByRole('radio', { name: 'Color map' }));
  await screen.findByRole('progressbar', { name: 'Arranging by color' });

  await pressButton('Cancel');

  await expectTiles(['b.jpg', 'c.jpg', 'a.jpg']);
});
