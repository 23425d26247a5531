import { createExcessMeter, selectSmallerExcess } from './blockExcess';
import { forEachBlock } from './blockGrid';
import { createOutlierCheck } from './outlierCheck';

/**
 * Checks that every block of a JPEG of `size` is what encoding its supposed source gives. `jpeg` is
 * its `{ tables, gridLeft, gridTop }`.
 */
export function createBlockCheck(jpeg, size) {
  const measureExcess = createExcessMeter(jpeg.tables[0]);
  const outlierCheck = createOutlierCheck(size);

  /**
   * A computation that adds a band of the copy, as `{ band, luma }`, and the luma plane of the same
   * band of the source. A block that the source does not explain is tried against each plane that
   * `generateAlternatives({ x, y })` yields.
   */
  function* addBands(source, copy, generateAlternatives = () => []) {
    yield* forEachBlock(copy.band, jpeg, (start, position) => {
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
