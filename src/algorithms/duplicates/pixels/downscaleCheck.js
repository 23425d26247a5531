// Shows that a smaller JPEG was made from a picture, by repeating the downscaling and the encoding.

import { splitIntoBatches } from '@/core/slices';
import { createBlockCheck } from './blockCheck';
import { createExcessMeter } from './blockExcess';
import { forEachBlock, getSampleStride, listBlockPositions } from './blockGrid';
import { createCoefficientCounter, measureBlock } from './blockStatistics';
import { buildInitialModel, createDownscaler, extractPatch, getPatchRange } from './downscaling';
import { fitModel, listSimilarModels } from './downscalingFit';
import { extractBlock, toLumaPlane } from './planes';
import { BLOCK_LENGTH, BLOCK_SIZE } from './quantization';
import { VERDICT } from './verdicts';

/** The model is fitted to blocks from all over the picture, so that it cannot explain a local edit. */
const SAMPLE_GRID = { rowCount: 6, columnCount: 5 };
/** Programs fill in what lies beyond a picture differently, which changes this many pixels inside it. */
const EDGE_WIDTH = 2;
/** A strip has about this many pixels of the source. */
const STRIP_PIXEL_COUNT = 1_000_000;

const splitIntoParts = (items, partCount) =>
  splitIntoBatches(items, Math.max(1, Math.ceil(items.length / partCount)));

/**
 * `jpeg` is the `{ tables, gridLeft, gridTop }` of the copy. The caller passes the bands of each of
 * `sampleStrips` to addSamples, runs fitSamples, and passes the bands of each of `strips` to addBands.
 *
 * A strip is `{ copyRows, sourceRows }`, each `{ top, height }`. Its bands are `sourceBand` and
 * `copyBand`. addBands also takes `reducedBand`: the source as the decoder scales it to the copy's size.
 */
export function createDownscaleCheck(jpeg, sourceSize, copySize) {
  const initialModel = buildInitialModel(sourceSize, copySize);
  const measureExcess = createExcessMeter(jpeg.tables[0]);
  const blockCheck = createBlockCheck(jpeg, copySize);
  const counter = createCoefficientCounter(jpeg.tables[0]);
  const blockTops = listBlockPositions(jpeg.gridTop, copySize.height);
  const samples = [];
  let downscalers;

  /** Returns the strip of the consecutive rows of blocks at `tops`. */
  function buildStrip(tops) {
    const [first, last] = [tops[0], tops.at(-1)].map((top) => getPatchRange(initialModel.y, top));
    const top = Math.max(0, first.start);
    return {
      copyRows: { top: tops[0], height: tops.length * BLOCK_SIZE },
      sourceRows: { top, height: Math.min(sourceSize.height, last.start + last.length) - top },
    };
  }

  /** A computation that samples the block with the most contrast in each part of a row of blocks. */
  function* addSamples({ sourceBand, copyBand }) {
    const copy = { band: copyBand, luma: yield* toLumaPlane(copyBand) };
    const blockLefts = listBlockPositions(jpeg.gridLeft, copySize.width);
    for (const lefts of splitIntoParts(blockLefts, SAMPLE_GRID.columnCount)) {
      const ranges = lefts.map((left) => measureBlock(copy.luma, left).range);
      const x = lefts[ranges.indexOf(Math.max(...ranges))];
      samples.push({
        patch: extractPatch(sourceBand, initialModel, { x, y: copyBand.top }),
        copyValues: extractBlock(copy.luma, x),
        measureError: (block) => measureExcess(block, 0, copy, x).total,
      });
      yield;
    }
  }

  function* fitSamples() {
    const model = yield* fitModel(initialModel, samples);
    downscalers = listSimilarModels(model).map(createDownscaler);
  }

  function isEdgePixel(x, y) {
    return Math.min(x, y, copySize.width - 1 - x, copySize.height - 1 - y) < EDGE_WIDTH;
  }

  const isEdgeBlock = ({ x, y }) =>
    isEdgePixel(x, y) || isEdgePixel(x + BLOCK_SIZE - 1, y + BLOCK_SIZE - 1);

  function* addBands({ sourceBand, reducedBand, copyBand }) {
    const copyLuma = yield* toLumaPlane(copyBand);

    function copyEdgePixels(block, { x, y }) {
      for (let index = 0; index < BLOCK_LENGTH; index += 1) {
        const column = x + (index % BLOCK_SIZE);
        const row = y + Math.floor(index / BLOCK_SIZE);
        if (isEdgePixel(column, row)) {
          block.values[index] = copyLuma.values[(row - copyBand.top) * copySize.width + column];
        }
      }
      return block;
    }

    function* generateBlocks(position) {
      const patch = extractPatch(sourceBand, initialModel, position);
      for (const downscalePatch of downscalers) {
        const block = downscalePatch(patch);
        yield block;
        if (isEdgeBlock(position)) {
          yield copyEdgePixels(block, position);
        }
      }
    }

    const stride = getSampleStride(copySize);
    yield* forEachBlock(copyBand, { ...jpeg, stride }, (start, position) => {
      const [block] = generateBlocks(position);
      counter.addBlock(block, 0, copyLuma, start);
    });
    const reducedLuma = yield* toLumaPlane(reducedBand);
    yield* blockCheck.addBands(reducedLuma, { band: copyBand, luma: copyLuma }, generateBlocks);
  }

  function getVerdict() {
    if (counter.isQuantizationInherited() || (counter.hasOwnDetail() && !counter.isSharpened())) {
      return VERDICT.firstIsEnlarged;
    }
    const isUnproven = counter.hasOwnDetail() || counter.isTooSoft() || blockCheck.hasOwnContent();
    return isUnproven ? VERDICT.alike : VERDICT.secondIsCopy;
  }

  const stripCount = Math.ceil((sourceSize.width * sourceSize.height) / STRIP_PIXEL_COUNT);
  return {
    sampleStrips: splitIntoParts(blockTops, SAMPLE_GRID.rowCount).map((tops) =>
      buildStrip([tops[tops.length >> 1]]),
    ),
    strips: splitIntoParts(blockTops, stripCount).map(buildStrip),
    addSamples,
    fitSamples,
    addBands,
    getVerdict,
  };
}
