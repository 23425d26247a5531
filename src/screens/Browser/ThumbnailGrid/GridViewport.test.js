import * as fc from 'fast-check';
import { getColumnCount, getGridView } from './columnCounts';
import { createGridGeometry, MAX_MOUNTED_TILE_COUNT } from './gridGeometry';
import { GridViewport } from './GridViewport';

const PHONE = { width: 390, height: 844, scale: 3 };
const TABLET = { width: 820, height: 1180, scale: 2 };
const rotateWindow = (window) => ({ ...window, width: window.height, height: window.width });
const buildRowIds = (length, firstRowId = 1) =>
  Array.from({ length }, (_, index) => firstRowId + index);

function buildGeometry({ rowIds, sections = [], columnCount = 4, width = 390, captionHeight }) {
  const listing = { rowIds: Int32Array.from(rowIds), sections };
  return createGridGeometry({
    listing,
    columnCount,
    width,
    captionHeight,
    topInset: 56,
    bottomInset: 100,
  });
}

const getSquaresView = (portraitColumnCount) =>
  getGridView({ gridView: 'squares', portraitColumnCount });

function fillOverscan(viewport) {
  while (viewport.canExtendOverscan) {
    viewport.extendOverscan();
  }
}

function buildScrolledViewport() {
  const viewport = new GridViewport(buildGeometry({ rowIds: buildRowIds(1000) }), 700);
  viewport.setOffset(5000);
  fillOverscan(viewport);
  return viewport;
}

describe('geometry', () => {
  test('finds each tile at its own position, whatever the sections', () => {
    const counts = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 12 });
    const property = fc.property(counts, fc.integer({ min: 2, max: 18 }), (sizes, columnCount) => {
      let fileCount = 0;
      const sections = sizes.map((count) => {
        fileCount += count;
        return { start: fileCount - count, count };
      });
      const indexes = buildRowIds(fileCount, 0);
      const geometry = buildGeometry({ rowIds: indexes, sections, columnCount });

      const positions = indexes.map(geometry.getTilePosition);

      expect(positions.map(({ x, y }) => geometry.findTileIndex({ x: x + 1, y: y + 1 }))).toEqual(
        indexes,
      );
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  test('finds no tile on a header or after the last file of a row', () => {
    const geometry = buildGeometry({ rowIds: [1], sections: [{ start: 0, count: 1 }] });

    expect(geometry.findTileIndex({ x: 10, y: 70 })).toBe(-1);
    expect(geometry.findTileIndex({ x: 300, y: 120 })).toBe(-1);
  });
});

describe('columns', () => {
  test.each([
    [PHONE, 4],
    [rotateWindow(PHONE), 8],
    [TABLET, 6],
    [rotateWindow(TABLET), 9],
  ])('gives the window %j %i columns by default', (window, expectedCount) => {
    expect(
      getColumnCount({ view: getSquaresView(4), window, tileCount: 100, sectionCount: 1 }),
    ).toBe(expectedCount);
  });

  test.each(['squares', 'proofSheet'])(
    'keeps 100,000 files of 5,000 days below 2^24 pixels as %s',
    (gridView) => {
      const view = getGridView({ gridView, portraitColumnCount: 2, proofSheetColumnCount: 2 });
      const sections = buildRowIds(5000, 0).map((index) => ({ start: index * 20, count: 20 }));
      const columnCount = getColumnCount({
        view,
        window: PHONE,
        tileCount: 1e5,
        sectionCount: 5000,
      });

      const { contentHeight } = buildGeometry({
        ...view,
        rowIds: buildRowIds(1e5),
        sections,
        columnCount,
      });

      expect(contentHeight * PHONE.scale).toBeLessThan(2 ** 24);
    },
  );

  test.each([PHONE, rotateWindow(PHONE), TABLET, rotateWindow(TABLET)])(
    'mounts at most 300 of the smallest tiles in the window %j',
    (window) => {
      const view = getSquaresView(getSquaresView(4).maximum);
      const columnCount = getColumnCount({ view, window, tileCount: 5000, sectionCount: 0 });
      const geometry = buildGeometry({ rowIds: buildRowIds(5000), columnCount, ...window });
      const viewport = new GridViewport(geometry, window.height);

      viewport.setOffset(3333);
      fillOverscan(viewport);

      const { start, end } = viewport.mountedRange;
      expect(end - start).toBeLessThanOrEqual(MAX_MOUNTED_TILE_COUNT);
    },
  );
});

describe('a change of geometry', () => {
  test('keeps a visible file still when rows are added above it', () => {
    const viewport = buildScrolledViewport();
    const rectangle = viewport.revealFile(210);

    const rowIds = [...buildRowIds(40, 2000), ...buildRowIds(1000)];
    viewport.setGeometry(buildGeometry({ rowIds }), 700);

    expect(viewport.revealFile(210)).toEqual(rectangle);
  });

  test('does not follow one visible file that moves to the end', () => {
    const viewport = buildScrolledViewport();
    const rowIds = buildRowIds(1000);
    rowIds.push(...rowIds.splice(viewport.visibleRange.start, 1));

    viewport.setGeometry(buildGeometry({ rowIds }), 700);

    expect(Math.abs(viewport.offset - 5000)).toBeLessThanOrEqual(viewport.geometry.stride);
  });

  test('stays at the top when rows are added there', () => {
    const viewport = new GridViewport(buildGeometry({ rowIds: buildRowIds(100, 50) }), 700);

    viewport.setGeometry(buildGeometry({ rowIds: buildRowIds(149) }), 700);

    expect(viewport.offset).toBe(0);
  });

  test('keeps the pinched tile at the height of the fingers', () => {
    const viewport = buildScrolledViewport();
    const { x, y, height } = viewport.revealFile(222);
    viewport.pinPoint({ x, y: y + height / 2 });

    viewport.setGeometry(buildGeometry({ rowIds: buildRowIds(1000), columnCount: 7 }), 700);

    const rectangle = viewport.revealFile(222);
    expect(Math.abs(rectangle.y + rectangle.height / 2 - (y + height / 2))).toBeLessThan(1);
  });
});

describe('scroll events', () => {
  function buildViewportWithRequests() {
    const viewport = buildScrolledViewport();
    viewport.scrollTo(8000);
    viewport.scrollTo(9000);
    return viewport;
  }

  test('ignores the late event of a replaced request', () => {
    const viewport = buildViewportWithRequests();

    viewport.setOffset(8000.33);

    expect(viewport.offset).toBe(9000);
  });

  test('follows an event that answers no request', () => {
    const viewport = buildViewportWithRequests();

    viewport.setOffset(8500);

    expect(viewport.offset).toBe(8500);
  });

  test('follows the user back to an offset that was requested earlier', () => {
    const viewport = buildViewportWithRequests();
    viewport.setOffset(9000);

    viewport.setOffset(8000);

    expect(viewport.offset).toBe(8000);
  });
});

describe('the rows around the screen', () => {
  test('mount one at a time on each side', () => {
    const viewport = new GridViewport(buildGeometry({ rowIds: buildRowIds(1000) }), 700);
    viewport.setOffset(5000);

    viewport.extendOverscan();

    const { start, end } = viewport.visibleRange;
    expect(viewport.mountedRange).toEqual({ start: start - 4, end: end + 4 });
  });

  test('unmount for a new tile size', () => {
    const viewport = buildScrolledViewport();

    viewport.setGeometry(buildGeometry({ rowIds: buildRowIds(1000), columnCount: 3 }), 700);

    expect(viewport.mountedRange).toEqual(viewport.visibleRange);
  });

  test('stay mounted when the list changes', () => {
    const viewport = buildScrolledViewport();
    const expectedRange = viewport.mountedRange;

    viewport.setGeometry(buildGeometry({ rowIds: buildRowIds(1001) }), 700);

    expect(viewport.mountedRange).toEqual(expectedRange);
  });
});

describe('a jump of more than one screen', () => {
  test('mounts only the visible rows', () => {
    const viewport = buildScrolledViewport();

    viewport.jumpTo(9000);
    fillOverscan(viewport);

    expect(viewport.mountedRange).toEqual(viewport.visibleRange);
  });

  test('mounts the rows around them once it has finished', () => {
    const viewport = buildScrolledViewport();
    viewport.jumpTo(9000);

    viewport.finishJump();
    fillOverscan(viewport);

    expect(viewport.mountedRange.start).toBeLessThan(viewport.visibleRange.start);
  });
});

test('centers a revealed file that is off screen', () => {
  const { y, height } = buildScrolledViewport().revealFile(800);

  expect(y + height / 2).toBeCloseTo(350);
});

test.each([
  ['top edge', (tileTop, tileSize) => tileTop + tileSize - 6],
  ['bottom edge', (tileTop) => tileTop + 6 - 700],
  ['floating buttons', (tileTop, tileSize) => tileTop + tileSize - 700],
])('brings in a revealed file that the %s mostly hides', (_, getOffset) => {
  const viewport = buildScrolledViewport();
  const { getTilePosition, tileSize, bottomInset } = viewport.geometry;
  viewport.setOffset(getOffset(getTilePosition(499).y, tileSize));

  const { y } = viewport.revealFile(500);

  expect(y).toBeGreaterThanOrEqual(0);
  expect(y + tileSize).toBeLessThanOrEqual(700 - bottomInset);
});
