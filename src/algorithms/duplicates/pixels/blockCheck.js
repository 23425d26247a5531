import { createExcessMeter, selectSmallerExcess } from './blockExcess';
import { forEachBlock } from './blockGrid';
import { createOutlierCheck } from './outlierCheck';
import { toLumaPlane } from './planes';

/**
 * Checks that every block of a JPEG of `size` is what encoding its supposed source gives. `jpeg` is
 * its `{ tables, gridLeft, gridTop }`.
 */
export function createBlockCheck(jpeg, size) {
  const measureExcess = createExcessMeter(jpeg.tables[0]);
  const outlierCheck = createOutlierCheck(size);

  /**
   * A computation that adds a band of the copy and the same band of the source. A block that the
   * source does not explain is tried against each plane that `generateAlternatives({ x, y })` yields.
   */
  function* addBands(sourceBand, copyBand, generateAlternatives = () => []) {
    const source = yield* toLumaPlane(sourceBand);
    const copy = { band: copyBand, luma: yield* toLumaPlane(copyBand) };
    yield* forEachBlock(copyBand, jpeg, (start, position) => {
      let excess = measureExcess(source, start, copy, start);
      if (!outlierCheck.isNotable(excess, position)) {
        return;
      }
      for (const block of generateAlternatives(position)) {
        excess = selectSmallerExcess(excess, measureExcess(block, 0, copy, start));
        if (!outlierCheck.isNotable(excess, position)) {
          return;
        }
      }
      outlierCheck.addBlock(excess, position);
    });
  }

  return { addBands, hasOwnContent: outlierCheck.hasOwnContent };
}
