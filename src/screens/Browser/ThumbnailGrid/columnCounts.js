import { clampNumber, SECTION_HEADER_HEIGHT } from './gridGeometry';

/** By the setting `gridView`. `settingName` holds the view's column count on an upright phone. */
const GRID_VIEWS = {
  squares: { settingName: 'portraitColumnCount', minimum: 2, maximum: 8, captionHeight: 0 },
  proofSheet: { settingName: 'proofSheetColumnCount', minimum: 2, maximum: 4, captionHeight: 24 },
};

const MAX_COLUMN_COUNT_FOR_DAYS = 3;
const MAX_COLUMN_COUNT_FOR_MONTHS = 5;
const MIN_TABLET_SIZE = 600;

// Layout positions are float32 and Android measures views in 24 bits. The rest is for the insets.
const MAX_CONTENT_HEIGHT_PX = 0.95 * 2 ** 24;
const MAX_RAISED_COLUMN_COUNT = 24;

function getDateUnit(portraitColumnCount) {
  if (portraitColumnCount <= MAX_COLUMN_COUNT_FOR_DAYS) {
    return 'day';
  }
  return portraitColumnCount <= MAX_COLUMN_COUNT_FOR_MONTHS ? 'month' : 'year';
}

/** Returns the row of GRID_VIEWS for `settings`, with its column count and what a date header spans. */
export function getGridView(settings) {
  const view = GRID_VIEWS[settings.gridView];
  const portraitColumnCount = settings[view.settingName];
  return { ...view, portraitColumnCount, dateUnit: getDateUnit(portraitColumnCount) };
}

function getColumnFactor({ width, height }) {
  if (Math.min(width, height) >= MIN_TABLET_SIZE) {
    return width > height ? 2.25 : 1.5;
  }
  return width > height ? 2 : 1;
}

/** `window` is the result of useWindowDimensions. A very long list gets more columns. */
export function getColumnCount({ view, window, tileCount, sectionCount }) {
  function getMaxHeight(columnCount) {
    const rowCount = (tileCount + sectionCount * (columnCount - 1)) / columnCount;
    const rowHeight = window.width / columnCount + view.captionHeight;
    return rowCount * rowHeight + sectionCount * SECTION_HEADER_HEIGHT;
  }

  let columnCount = Math.round(view.portraitColumnCount * getColumnFactor(window));
  while (
    columnCount < MAX_RAISED_COLUMN_COUNT &&
    getMaxHeight(columnCount) * window.scale > MAX_CONTENT_HEIGHT_PX
  ) {
    columnCount += 1;
  }
  return columnCount;
}

/** Returns the `portraitColumnCount` whose tiles are nearest to `scale` times those of `view`. */
export function scaleColumnCount({ portraitColumnCount, minimum, maximum }, scale) {
  return clampNumber(Math.round(portraitColumnCount / scale), minimum, maximum);
}
