// On Hermes the length of a typed array is a native getter, so each loop reads it once.

const CHUNK_CHARACTER_COUNT = 32_000;

/** Parses `rowCount` comma-separated row ids into an Int32Array, one chunk a step. */
export function* parseRowIds(rowIdText, rowCount) {
  const rowIds = new Int32Array(rowCount);
  let parsedCount = 0;
  let start = 0;
  while (start < rowIdText.length) {
    const commaIndex = rowIdText.indexOf(',', start + CHUNK_CHARACTER_COUNT);
    const end = commaIndex === -1 ? rowIdText.length : commaIndex;
    const chunk = JSON.parse(`[${rowIdText.slice(start, end)}]`);
    rowIds.set(chunk, parsedCount);
    parsedCount += chunk.length;
    start = end + 1;
    yield;
  }
  return rowIds;
}

export function findMaxRowId(rowIds) {
  let maxRowId = 0;
  for (let index = 0, { length } = rowIds; index < length; index += 1) {
    if (rowIds[index] > maxRowId) {
      maxRowId = rowIds[index];
    }
  }
  return maxRowId;
}

/** Returns an array that holds 1 at each of `rowIds`. A Set of 100,000 takes too long to build. */
export function buildRowFlags(rowIds) {
  const flags = new Uint8Array(findMaxRowId(rowIds) + 1);
  for (let index = 0, { length } = rowIds; index < length; index += 1) {
    flags[rowIds[index]] = 1;
  }
  return flags;
}

/** Returns those of `rowIds` whose flag is 1, in order. */
export function filterRowIds(rowIds, flags) {
  const keptRowIds = new Int32Array(rowIds.length);
  let keptCount = 0;
  for (let index = 0, { length } = rowIds; index < length; index += 1) {
    if (flags[rowIds[index]] === 1) {
      keptRowIds[keptCount] = rowIds[index];
      keptCount += 1;
    }
  }
  return keptRowIds.subarray(0, keptCount);
}

/** Returns `cells` with 0 in place of each row id whose flag is not 1; `cells` itself if none. */
export function clearMissingCells(cells, flags) {
  let clearedCells = cells;
  for (let index = 0, { length } = cells; index < length; index += 1) {
    if (cells[index] !== 0 && flags[cells[index]] !== 1) {
      clearedCells = clearedCells === cells ? cells.slice() : clearedCells;
      clearedCells[index] = 0;
    }
  }
  return clearedCells;
}

/** Returns a plain array. Array.from takes several times as long on Hermes. */
export function toRowIdArray(rowIds) {
  const array = [];
  for (let index = 0, { length } = rowIds; index < length; index += 1) {
    array.push(rowIds[index]);
  }
  return array;
}
