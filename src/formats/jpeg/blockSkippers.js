// Reads past the codes of 8×8 blocks without computing pixels (ITU-T T.81, annexes F.2 and G.2).

export const COEFFICIENT_COUNT = 64;
const ZERO_RUN_CODE = 15;

function skipSequentialBlock(bits, { dcTable, acTable }) {
  bits.readBits(bits.readSymbol(dcTable) & 15);
  for (let index = 1; index < COEFFICIENT_COUNT; index += 1) {
    const symbol = bits.readSymbol(acTable);
    if (symbol === 0) {
      return;
    }
    index += symbol >> 4;
    bits.readBits(symbol & 15);
  }
}

/** A block has one bit for each coefficient, which is set once a scan has made it nonzero. */
function markNonzero({ nonzeroBits }, blockIndex, index) {
  nonzeroBits[blockIndex * 8 + (index >> 3)] |= 1 << (index & 7);
}

function isNonzero({ nonzeroBits }, blockIndex, index) {
  return (nonzeroBits[blockIndex * 8 + (index >> 3)] & (1 << (index & 7))) !== 0;
}

function createAcSkipper(bits, { firstIndex, lastIndex, isRefinement }) {
  // The number of blocks, from the current one on, that have no further new coefficient.
  let emptyBlockCount = 0;

  /**
   * Returns the index behind `zeroCount` zero coefficients. In a refinement, it is that of the next
   * zero one, and each nonzero one on the way has a correction bit.
   */
  function skipZeros(component, blockIndex, startIndex, zeroCount) {
    if (!isRefinement) {
      return startIndex + zeroCount;
    }
    let index = startIndex;
    for (let skippedCount = 0; index <= lastIndex; index += 1) {
      if (isNonzero(component, blockIndex, index)) {
        bits.readBits(1);
      } else if (skippedCount === zeroCount) {
        break;
      } else {
        skippedCount += 1;
      }
    }
    return index;
  }

  return (component, blockIndex) => {
    let index = firstIndex;
    while (emptyBlockCount === 0 && index <= lastIndex) {
      const symbol = bits.readSymbol(component.acTable);
      const zeroCount = symbol >> 4;
      const size = symbol & 15;
      if (size === 0 && zeroCount < ZERO_RUN_CODE) {
        emptyBlockCount = 2 ** zeroCount + bits.readBits(zeroCount);
      } else {
        bits.readBits(size);
        index = skipZeros(component, blockIndex, index, zeroCount);
        if (size > 0 && index <= lastIndex) {
          markNonzero(component, blockIndex, index);
        }
        index += 1;
      }
    }
    if (emptyBlockCount > 0) {
      skipZeros(component, blockIndex, index, COEFFICIENT_COUNT);
      emptyBlockCount -= 1;
    }
  };
}

/** Returns `skipBlock(component, blockIndex)` for one restart interval of `scan`. */
export function createBlockSkipper(bits, scan) {
  if (!scan.isProgressive) {
    return (component) => skipSequentialBlock(bits, component);
  }
  if (scan.firstIndex > 0) {
    return createAcSkipper(bits, scan);
  }
  return ({ dcTable }) => bits.readBits(scan.isRefinement ? 1 : bits.readSymbol(dcTable) & 15);
}
