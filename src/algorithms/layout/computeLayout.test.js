import * as fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { runToCompletion } from '@/core/scheduler';
import { buildLayoutFiles } from '@dev/testing/buildLayoutFiles';
import { getAdjacentPairs, measureAdjacentDistanceRatio } from '@dev/testing/measureNeighbors';
import { computeColorVector } from '../colorVector';
import { computeColorDistance, computeHashDistance } from '../similarity';
import { computeLayout, LAYOUT_KINDS, NO_COLOR } from './computeLayout';
import { computeEmbeddingDistance } from './stripDistances';

const SORT_KEYS = Object.keys(LAYOUT_KINDS);

/** Returns the layout with `cells`, its files. A strip counts as a grid of one column. */
function layOutFiles(files, sortKey) {
  const layout = runToCompletion(computeLayout(files, sortKey));
  const filesByRowId = new Map(files.map((file) => [file.rowId, file]));
  const cells = Array.from(layout.rowIds, (rowId) => filesByRowId.get(rowId));
  return { ...layout, cells, columnCount: layout.columnCount ?? 1 };
}

function measureRatio(files, sortKey, computeDistance) {
  const { cells, columnCount } = layOutFiles(files, sortKey);
  return measureAdjacentDistanceRatio(cells, columnCount, computeDistance);
}

function buildGrayFiles(fileCount) {
  const colorVector = new Float32Array(12);
  return buildLayoutFiles({ fileCount }).map((file) => ({
    ...file,
    colorVector,
    color: (file.color & 0xff) * 0x010101,
  }));
}

const getSortedRowIds = (rowIds) => [...rowIds].filter(Boolean).sort((a, b) => a - b);

describe.each(SORT_KEYS)('%s', (sortKey) => {
  test('holds every file once', () => {
    const fileOptions = fc.record({
      fileCount: fc.nat(40),
      clusterCount: fc.nat(3),
      embeddedShare: fc.constantFrom(0, 0.5, 1),
    });
    const examples = [0, 1, 2].map((fileCount) => [{ fileCount }]);
    const property = fc.property(fileOptions, (options) => {
      const files = buildLayoutFiles(options);

      const { rowIds } = layOutFiles(files, sortKey);

      expect(getSortedRowIds(rowIds)).toEqual(files.map((file) => file.rowId));
    });
    fc.assert(property, { seed: 1, numRuns: 12, examples });
  });

  test('holds every one of identical files', () => {
    const [features] = buildLayoutFiles({ fileCount: 1 });
    const rowIds = Array.from({ length: 30 }, (_, index) => index + 1);
    const files = rowIds.map((rowId) => ({ ...features, rowId }));

    expect(getSortedRowIds(layOutFiles(files, sortKey).rowIds)).toEqual(rowIds);
  });

  test('puts files without features last, without a color', () => {
    const pendingFile = { rowId: 99, color: null, colorVector: null };

    const layout = layOutFiles([pendingFile, ...buildLayoutFiles({ fileCount: 8 })], sortKey);

    expect([layout.rowIds[8], layout.colors[8]]).toEqual([99, NO_COLOR]);
  });

  test('reports progress that never falls', () => {
    const files = buildLayoutFiles({ fileCount: 20, embeddedShare: 0.5 });

    const progress = [...computeLayout(files, sortKey)];

    expect(progress.filter((value, index) => !(value >= (progress[index - 1] ?? 0)))).toEqual([]);
    expect(progress.at(-1)).toBe(1);
  });
});

test('a map is square, with its empty cells last', () => {
  const { rowIds, columnCount } = layOutFiles(buildLayoutFiles({ fileCount: 50 }), 'color-map');

  expect([columnCount, rowIds.length, rowIds.indexOf(0)]).toEqual([8, 64, 50]);
});

test('colors follow the order of the row ids', () => {
  const { cells, colors } = layOutFiles(buildLayoutFiles({ fileCount: 9 }), 'color-map');

  expect([...colors]).toEqual(cells.map((file) => file.color));
});

test.each(['color-map', 'color-strip'])('%s puts similar colors side by side', (sortKey) => {
  const files = buildLayoutFiles({ fileCount: 200, clusterCount: 12 });
  const computeDistance = (left, right) =>
    computeColorDistance(left.colorVector, right.colorVector);

  expect(measureRatio(files, sortKey, computeDistance)).toBeLessThan(0.35);
});

test.each(['color-map', 'color-strip'])('%s orders gray images by lightness', (sortKey) => {
  const computeDistance = (left, right) => Math.abs(left.color - right.color);

  expect(measureRatio(buildGrayFiles(100), sortKey, computeDistance)).toBeLessThan(0.25);
});

test('the color map keeps the greens of 60 evenly spaced hues in one region', () => {
  const files = Array.from({ length: 60 }, (_, index) => {
    const color = tinycolor({ h: 6 * index, s: 0.8, v: 0.9 });
    const { r, g, b } = color.toRgb();
    const colorVector = computeColorVector([r, g, b, 255]);
    return { rowId: index + 1, hue: 6 * index, color: parseInt(color.toHex(), 16), colorVector };
  });

  const { cells, columnCount } = layOutFiles(files, 'color-map');

  const greenFiles = files.filter(({ hue }) => hue >= 78 && hue <= 162);
  const greenPairs = getAdjacentPairs(cells.slice(0, files.length), columnCount).filter((pair) =>
    pair.every((file) => greenFiles.includes(file)),
  );
  const region = new Set([greenFiles[0]]);
  for (const file of region) {
    greenPairs
      .filter((pair) => pair.includes(file))
      .flat()
      .forEach((other) => region.add(other));
  }
  expect(region.size).toBe(greenFiles.length);
});

describe.each(['similarity-map', 'similarity-strip'])('%s', (sortKey) => {
  test('follows embeddings rather than colors', () => {
    const projections = buildLayoutFiles({ fileCount: 200, clusterCount: 12, embeddedShare: 1 });
    const files = buildLayoutFiles({ fileCount: 200, seed: 2 }).map((file, index) => ({
      ...file,
      projection: projections[index].projection,
    }));

    expect(measureRatio(files, sortKey, computeEmbeddingDistance)).toBeLessThan(0.35);
  });

  test('follows the pHash when colors are equal', () => {
    const files = buildLayoutFiles({ fileCount: 200, clusterCount: 6 }).map((file) => ({
      ...file,
      color: 0,
      colorVector: new Float32Array(12),
    }));
    const computeDistance = (left, right) => computeHashDistance(left.pHash, right.pHash);

    expect(measureRatio(files, sortKey, computeDistance)).toBeLessThan(0.5);
  });

  test('keeps files with and without an embedding in separate regions', () => {
    const files = buildLayoutFiles({ fileCount: 100, embeddedShare: 0.5 });

    const { cells, columnCount } = layOutFiles(files, sortKey);

    const borderPairs = getAdjacentPairs(cells, columnCount).filter(
      ([left, right]) => Boolean(left.projection) !== Boolean(right.projection),
    );
    expect(borderPairs.length).toBeLessThanOrEqual(2 * columnCount);
  });

  test.each([
    [0, false],
    [0.5, true],
  ])('with an embedded share of %d, usesEmbeddings is %s', (embeddedShare, expected) => {
    const files = buildLayoutFiles({ fileCount: 9, embeddedShare });

    expect(layOutFiles(files, sortKey).usesEmbeddings).toBe(expected);
  });
});
