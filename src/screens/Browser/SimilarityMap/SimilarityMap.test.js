import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { observable, runInAction } from 'mobx';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AppContext } from '@/store/AppContext';
import { createStores } from '@/store/createStores';
import { createI18n } from '@/translations/createI18n';
import { buildImage } from '@dev/testing/buildImage';
import { buildMapLayout } from '@dev/testing/buildMapLayout';
import { addCleanup } from '@dev/testing/cleanup';
import { launchServices } from '@dev/testing/launchServices';
import { SimilarityMap } from './SimilarityMap';

const WAIT_OPTIONS = { timeout: 20_000 };
const FILE_COUNT = 36;
const HIDDEN = { includeHiddenElements: true };

const findTile = (index, role = 'button') =>
  screen.findByRole(role, { name: `${index}.jpg` }, WAIT_OPTIONS);
const getTileNames = () =>
  screen.getAllByRole('button').map((tile) => tile.props.accessibilityLabel);
const waitForTileRemoval = (index) =>
  waitFor(() => expect(getTileNames()).not.toContain(`${index}.jpg`), WAIT_OPTIONS);

/** Renders 0.jpg to 35.jpg in six columns of 40 points. */
async function renderMap(props) {
  const { services, addSource } = await launchServices();
  const image = await buildImage({ width: 8, height: 8 });
  const names = Array.from({ length: FILE_COUNT }, (_, index) => `${index}.jpg`);
  const { source } = await addSource({
    files: Object.fromEntries(names.map((name) => [name, image])),
  });
  const files = await Promise.all(names.map((name) => services.files.findFile(source.id, name)));
  const rowIds = files.map((file) => file.rowId);

  // Files load through real asynchronous ports, whose results no act() scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const context = { services, stores: createStores(services) };
  const i18n = createI18n();
  const handlers = { onPressFile: jest.fn(), onLongPressFile: jest.fn() };
  const createMap = (layout) => (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <AppContext value={context}>
          <SimilarityMap layout={layout} isSelected={() => false} {...handlers} {...props} />
        </AppContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
  addCleanup(render(createMap(buildMapLayout(rowIds))).unmount);
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 240, height: 240 } },
  });
  await screen.findByLabelText('0.jpg', {}, WAIT_OPTIONS);
  const showRowIds = (newRowIds) => screen.rerender(createMap(buildMapLayout(newRowIds)));
  return { rowIds, showRowIds, ...handlers };
}

function fireGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Zooms to 160 points a cell, which leaves the last two columns and rows unmounted. */
async function pinchAtTopLeft() {
  const events = [1, 1, 4].map((scale) => ({ scale, focalX: 0, focalY: 0 }));
  await fireGesture('map-pinch', events);
  await waitForTileRemoval(35);
}

test('opens with every file in view and no overview', async () => {
  await renderMap();

  expect(getTileNames()).toHaveLength(FILE_COUNT);
  expect(screen.queryByTestId('map-overview', HIDDEN)).toBeNull();
});

test("a screen reader's press opens the file", async () => {
  const { rowIds, onPressFile } = await renderMap();

  fireEvent.press(await findTile(7));

  await waitFor(() => expect(onPressFile).toHaveBeenCalledWith(rowIds[7]), WAIT_OPTIONS);
});

async function touchTile(index) {
  screen.getByTestId('map-viewport').props.onStartShouldSetResponderCapture();
  fireEvent.press(await findTile(index));
}

test('a touch opens the file once it is known to be a single tap', async () => {
  const { rowIds, onPressFile } = await renderMap();
  await touchTile(7);

  await fireGesture('map-single-tap', [{ state: State.ACTIVE }]);

  expect(onPressFile.mock.calls).toEqual([[rowIds[7]]]);
});

test('the presses of a double tap open nothing, however late they arrive', async () => {
  const { onPressFile } = await renderMap();

  await touchTile(7);
  await touchTile(7);

  expect(onPressFile).not.toHaveBeenCalled();
});

test('a long press selects the file', async () => {
  const { rowIds, onLongPressFile } = await renderMap();

  fireEvent(await findTile(7), 'longPress');

  expect(onLongPressFile).toHaveBeenCalledWith(rowIds[7]);
});

test('tiles follow the selection', async () => {
  const selection = observable.set();
  const { rowIds } = await renderMap({
    isSelecting: true,
    isSelected: (rowId) => selection.has(rowId),
  });

  act(() => runInAction(() => selection.add(rowIds[7])));

  expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
    await findTile(7, 'checkbox'),
  ]);
});

test('a press that belongs to a drag is ignored', async () => {
  const { onPressFile } = await renderMap({ isSelecting: true });
  getByGestureTestId('map-pan').handlers.onStart();

  fireEvent.press(await findTile(7, 'checkbox'));

  expect(onPressFile).not.toHaveBeenCalled();
});

test('a press during a selection is reported at once', async () => {
  const { rowIds, onPressFile } = await renderMap({ isSelecting: true });

  fireEvent.press(await findTile(7, 'checkbox'));

  expect(onPressFile).toHaveBeenCalledWith(rowIds[7]);
});

test('a pinch zooms in and shows the overview', async () => {
  await renderMap();

  await pinchAtTopLeft();

  expect(screen.getByTestId('map-overview', HIDDEN)).toBeOnTheScreen();
});

test('a double tap zooms in at the tapped point', async () => {
  await renderMap();

  await fireGesture(
    'map-double-tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 240, y: 240 })),
  );

  await waitForTileRemoval(0);
  expect(await findTile(35)).toBeOnTheScreen();
});

test('a drag brings other files into view', async () => {
  await renderMap();
  await pinchAtTopLeft();

  const distances = [0, 0, -700];
  await fireGesture(
    'map-pan',
    distances.map((distance) => ({
      translationX: distance,
      translationY: distance,
      velocityX: 0,
      velocityY: 0,
    })),
  );

  expect(await findTile(35)).toBeOnTheScreen();
});

test('a flick keeps moving the map after the finger has lifted', async () => {
  await renderMap();
  await pinchAtTopLeft();

  await fireGesture('map-pan', [
    { translationX: 0, translationY: 0, velocityX: -3000, velocityY: -3000 },
  ]);

  expect(await findTile(35)).toBeOnTheScreen();
});

test('a touch in the overview moves the map there', async () => {
  await renderMap();
  await pinchAtTopLeft();

  await fireGesture('map-overview-pan', [{ x: 90, y: 90 }]);

  expect(await findTile(35)).toBeOnTheScreen();
});

test('a screen reader can zoom in', async () => {
  await renderMap();

  fireEvent(screen.getByRole('adjustable', { name: 'Map of 36 files' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByTestId('map-overview', HIDDEN, WAIT_OPTIONS)).toBeOnTheScreen();
});

test('a new layout waits until the finger has lifted', async () => {
  const { rowIds, showRowIds } = await renderMap();
  // fireGestureHandler always completes a gesture, so the two halves are called directly.
  const { onBegin, onFinalize } = getByGestureTestId('map-pan').handlers;
  await act(async () => onBegin());

  showRowIds([...rowIds].reverse());
  const [nameWhileTouched] = getTileNames();
  await act(async () => onFinalize());

  expect([nameWhileTouched, getTileNames()[0]]).toEqual(['0.jpg', '35.jpg']);
});
