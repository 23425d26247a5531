import { forEachIndex, scaleProgress } from '@/core/slices';
import { arrangeGrid } from './arrangeGrid';
import { buildChain } from './buildChain';
import { buildColorVectors, buildSimilarityVectors } from './mapVectors';
import {
  computeColorStripDistance,
  computeEmbeddingDistance,
  computeFallbackStripDistance,
  getGrayLevel,
} from './stripDistances';

/** The color of an empty cell, and of a file that has no thumbnail yet. */
export const NO_COLOR = -1;

export const LAYOUT_KINDS = {
  'color-strip': { isMap: false, isBySimilarity: false },
  'color-map': { isMap: true, isBySimilarity: false },
  'similarity-strip': { isMap: false, isBySimilarity: true },
  'similarity-map': { isMap: true, isBySimilarity: true },
};

const PREPARATION_PROGRESS = 0.05;

function* orderAsMap(files, { isBySimilarity, columnCount }) {
  const { vectors, dimensionCount } = yield* scaleProgress(
    isBySimilarity ? buildSimilarityVectors(files) : buildColorVectors(files),
    0,
    PREPARATION_PROGRESS,
  );
  const arrangement = arrangeGrid(vectors, { dimensionCount, columnCount });
  const order = yield* scaleProgress(arrangement, PREPARATION_PROGRESS, 1);
  return Array.from(order, (index) => files[index]);
}

function* orderAsStrip(files, { isBySimilarity }) {
  const embeddedItems = [];
  const otherItems = [];
  const grouping = forEachIndex(files.length, (index) => {
    const file = files[index];
    if (isBySimilarity && file.projection) {
      embeddedItems.push(file);
    } else {
      otherItems.push({ ...file, grayLevel: getGrayLevel(file) });
    }
  });
  yield* scaleProgress(grouping, 0, 0);

  const embeddedShare = embeddedItems.length / Math.max(files.length, 1);
  const computeDistance = isBySimilarity ? computeFallbackStripDistance : computeColorStripDistance;
  const embeddedChain = yield* scaleProgress(
    buildChain(embeddedItems, computeEmbeddingDistance),
    0,
    embeddedShare,
  );
  const otherChain = yield* scaleProgress(
    buildChain(otherItems, computeDistance),
    embeddedShare,
    1,
  );
  return embeddedChain.concat(otherChain);
}

/**
 * Lays out `files` for `sortKey`, a key of LAYOUT_KINDS. A file is `{ rowId, color, colorVector,
 * pHash, projection }`; those without a `colorVector` come last, and `projection` can be null.
 * Returns `{ rowIds, colors, columnCount, usesEmbeddings }`. A map has columnCount² cells, row by
 * row, of which the unused last ones have row id 0. A strip's `columnCount` is null.
 */
export function* computeLayout(files, sortKey) {
  const { isMap, isBySimilarity } = LAYOUT_KINDS[sortKey];
  const columnCount = isMap ? Math.ceil(Math.sqrt(files.length)) : null;

  const indexedFiles = [];
  const pendingFiles = [];
  let usesEmbeddings = false;
  const grouping = forEachIndex(files.length, (index) => {
    const file = files[index];
    (file.colorVector ? indexedFiles : pendingFiles).push(file);
    usesEmbeddings ||= isBySimilarity && Boolean(file.colorVector && file.projection);
  });
  yield* scaleProgress(grouping, 0, 0);

  const orderFiles = isMap ? orderAsMap : orderAsStrip;
  const orderedFiles = yield* orderFiles(indexedFiles, { isBySimilarity, columnCount });
  yield 1;
  const cellFiles = orderedFiles.concat(pendingFiles);

  const cellCount = isMap ? columnCount ** 2 : files.length;
  const rowIds = new Int32Array(cellCount);
  const colors = new Int32Array(cellCount).fill(NO_COLOR);
  const copying = forEachIndex(cellFiles.length, (cell) => {
    rowIds[cell] = cellFiles[cell].rowId;
    colors[cell] = cellFiles[cell].color ?? NO_COLOR;
  });
  yield* scaleProgress(copying, 1, 1);
  return { rowIds, colors, columnCount, usesEmbeddings };
}
