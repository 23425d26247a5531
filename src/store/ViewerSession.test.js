import * as fc from 'fast-check';
import { observable, runInAction } from 'mobx';
import { addCleanup } from '@dev/testing/cleanup';
import { PAGE_WINDOW_SIZE, selectPageWindow } from './pageWindow';
import { ViewerSession } from './ViewerSession';

const buildRowIds = (count) => Int32Array.from({ length: count }, (_, index) => index + 1);

function startSession(rowIds, initialRowId) {
  const sequence = observable.box(rowIds, { deep: false });
  const session = new ViewerSession({ getRowIds: () => sequence.get(), initialRowId });
  addCleanup(session.start());
  return { session, setRowIds: (newRowIds) => runInAction(() => sequence.set(newRowIds)) };
}

test('the page window is a slice of constant size with room on both sides of the file', () => {
  const indexes = fc.array(fc.nat(), { minLength: 1 });
  const property = fc.property(fc.integer({ min: 1, max: 60 }), indexes, (count, jumps) => {
    const rowIds = buildRowIds(count);
    let pageRowIds = [];
    for (const index of jumps.map((jump) => jump % count)) {
      pageRowIds = selectPageWindow(pageRowIds, rowIds, index);
      const start = pageRowIds[0] - 1;
      expect(pageRowIds).toEqual([...rowIds.slice(start, start + PAGE_WINDOW_SIZE)]);
      expect(pageRowIds).toHaveLength(Math.min(count, PAGE_WINDOW_SIZE));
      expect(pageRowIds).toEqual(
        expect.arrayContaining([...rowIds.slice(Math.max(0, index - 5), index + 6)]),
      );
    }
  });

  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('keeps its pages after a single swipe in 100,000 files', () => {
  const { session } = startSession(buildRowIds(100_000), 50_000);
  const { pageRowIds } = session;

  session.selectFile(50_001);

  expect(session.pageRowIds).toBe(pageRowIds);
});

test('keeps its window while the pager moves', () => {
  const { session } = startSession(buildRowIds(100), 50);

  session.update({ isPaging: true });
  session.selectFile(59);

  expect(session.pageRowIds.at(-1)).toBe(60);
});

test('moves its window after the pager has stopped', () => {
  const { session } = startSession(buildRowIds(100), 50);
  session.update({ isPaging: true });
  session.selectFile(59);

  session.update({ isPaging: false });

  expect(session.pageRowIds.at(-1)).toBe(69);
});

test('stays on its file when indexing inserts files before it', () => {
  const { session, setRowIds } = startSession([1, 2, 3], 2);

  setRowIds([8, 9, 1, 2, 3]);

  expect(session).toMatchObject({ currentRowId: 2, index: 3 });
});

test('shows the next file when its file leaves together with an earlier one', () => {
  const { session, setRowIds } = startSession([1, 2, 3, 4, 5], 3);

  setRowIds([1, 4, 5]);

  expect(session.currentRowId).toBe(4);
});

test('shows the previous file when the last one leaves', () => {
  const { session, setRowIds } = startSession([1, 2, 3], 3);

  setRowIds([1, 2]);

  expect(session.currentRowId).toBe(2);
});

test('leaves a dropped file out of a fixed sequence', () => {
  const { session } = startSession([1, 2], 1);

  session.dropFile(1);

  expect(session).toMatchObject({ rowIds: [2], currentRowId: 2 });
});

test('stops a video when its page is left', () => {
  const { session } = startSession([1, 2], 1);
  const { playback } = session;
  playback.play();

  session.selectFile(2);

  expect(playback.isPlaying).toBe(false);
});

test('does not start the next video when its file is deleted from another screen', () => {
  const { session, setRowIds } = startSession([1, 2], 1);
  session.setInForeground(false);

  setRowIds([2]);
  session.setInForeground(true);

  expect(session).toMatchObject({ currentRowId: 2, canAutoplay: false });
});

test('starts the next video after a suspension', () => {
  const { session } = startSession([1, 2], 1);
  session.suspendPlayback();

  session.selectFile(2);

  expect(session.canAutoplay).toBe(true);
});

test('the slideshow continues with the first file after the last', () => {
  const { session } = startSession([1, 2, 3], 3);

  expect(session.getWrappedRowId(1)).toBe(1);
});

test('pauses a video when the info sheet opens', () => {
  const { session } = startSession([1, 2], 1);
  session.playback.play();

  session.setInfoOpen(true);

  expect(session.playback.isPlaying).toBe(false);
});

test('does not start the next video behind the info sheet', () => {
  const { session } = startSession([1, 2], 1);
  session.setInfoOpen(true);

  session.selectFile(2);

  expect(session.canAutoplay).toBe(false);
});
