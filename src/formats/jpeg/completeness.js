import { readUint } from '../bytes';
import { END_OF_IMAGE, isFrameMarker, START_OF_SCAN } from '../containers/jpegSegments';
import { assertElementCount, assertWithinFile, createIncompleteError } from '../corruption';
import { MAX_PIXEL_COUNT, MAX_UNTERMINATED_JPEG_BYTES } from '../limits';
import { buildHuffmanTable, createBitReader } from './bitReader';
import { COEFFICIENT_COUNT, createBlockSkipper } from './blockSkippers';

const HUFFMAN_TABLES = 0xc4;
const RESTART_INTERVAL = 0xdd;
const SEQUENTIAL_FRAMES = [0xc0, 0xc1];
const PROGRESSIVE_FRAME = 0xc2;
const UNITS_PER_STEP = 32;
const MARKER_BYTES_PER_STEP = 2048;
const ZERO_RUN_LENGTH = 16;

const isRestartMarker = (marker) => marker >= 0xd0 && marker <= 0xd7;

/** A computation that returns the position of the next marker, or the length of `bytes`. */
function* findMarker(bytes, start, isIgnored = () => false) {
  let position = bytes.indexOf(0xff, start);
  for (let count = 1; position !== -1 && position + 1 < bytes.length; count += 1) {
    const marker = bytes[position + 1];
    if (marker !== 0 && marker !== 0xff && !isIgnored(marker)) {
      return position;
    }
    position = bytes.indexOf(0xff, position + 1);
    if (count % MARKER_BYTES_PER_STEP === 0) {
      yield;
    }
  }
  return bytes.length;
}

/** A computation that returns `{ marker, payload, end }` of each segment, up to the end marker. */
function* listSegments(bytes) {
  const segments = [];
  let position = yield* findMarker(bytes, 2, isRestartMarker);
  while (position < bytes.length) {
    assertElementCount(segments.length, 'JPEG segment');
    const marker = bytes[position + 1];
    if (marker === END_OF_IMAGE) {
      return [...segments, { marker }];
    }
    const end = position + 2 + Math.max(2, (bytes[position + 2] << 8) | bytes[position + 3]);
    assertWithinFile({ sizeBytes: bytes.length }, end, 'JPEG segment');
    segments.push({ marker, payload: bytes.subarray(position + 4, end), end });
    position = yield* findMarker(bytes, end, isRestartMarker);
  }
  return segments;
}

function parseFrame({ marker, payload }) {
  const [height, width] = [1, 3].map((offset) => readUint(payload, offset, 2));
  const isProgressive = marker === PROGRESSIVE_FRAME;
  if (!(isProgressive || SEQUENTIAL_FRAMES.includes(marker)) || width * height > MAX_PIXEL_COUNT) {
    throw createIncompleteError(
      `The JPEG has no end marker, and frame ${marker} cannot be checked`,
    );
  }
  const samplings = Array.from({ length: Math.min(payload[5], 4) }, (_, index) => ({
    id: payload[6 + index * 3],
    columnCount: payload[7 + index * 3] >> 4 || 1,
    rowCount: payload[7 + index * 3] & 15 || 1,
  }));
  const unitWidth = 8 * Math.max(...samplings.map(({ columnCount }) => columnCount));
  const unitHeight = 8 * Math.max(...samplings.map(({ rowCount }) => rowCount));
  const components = samplings.map(({ id, columnCount, rowCount }) => {
    const blockCount =
      Math.ceil((width * columnCount) / unitWidth) * Math.ceil((height * rowCount) / unitHeight);
    return {
      id,
      blockCount,
      blocksPerUnit: columnCount * rowCount,
      nonzeroBits: new Uint8Array(isProgressive ? blockCount * 8 : 0),
      finishedCoefficients: Array(COEFFICIENT_COUNT).fill(false),
    };
  });
  const unitCount = Math.ceil(width / unitWidth) * Math.ceil(height / unitHeight);
  return { isProgressive, components, unitCount };
}

/** Returns `[tableId, table]` pairs. The id of an AC table has bit 0x10. */
function parseHuffmanTables(payload) {
  const pairs = [];
  let offset = 0;
  while (offset + 17 <= payload.length) {
    const codeCounts = payload.subarray(offset + 1, offset + 17);
    pairs.push([payload[offset], buildHuffmanTable(codeCounts, payload.subarray(offset + 17))]);
    offset += 17 + codeCounts.reduce((total, count) => total + count, 0);
  }
  return pairs;
}

function parseScan(payload, frame, tables) {
  const { isProgressive } = frame;
  const components = Array.from({ length: readUint(payload, 0, 1) }, (_, index) => {
    const component = frame.components.find(({ id }) => id === payload[1 + index * 2]);
    if (!component) {
      throw createIncompleteError(`The JPEG has no component for index ${index} of a scan`);
    }
    const tableIds = payload[2 + index * 2];
    const acTable = tables.get(0x10 | (tableIds & 15));
    return { ...component, dcTable: tables.get(tableIds >> 4), acTable };
  });
  const [firstIndex, lastIndex, precision] = isProgressive
    ? payload.subarray(1 + components.length * 2)
    : [0, COEFFICIENT_COUNT - 1, 0];
  // A scan of one component has no units of several blocks, and no blocks beyond the picture.
  const isInterleaved = components.length !== 1;
  return {
    isProgressive,
    components,
    unitBlocks: components.flatMap((component) =>
      Array(isInterleaved ? component.blocksPerUnit : 1).fill(component),
    ),
    unitCount: isInterleaved ? frame.unitCount : components[0].blockCount,
    firstIndex,
    lastIndex,
    isRefinement: precision >> 4 > 0,
    isFinal: (precision & 15) === 0,
  };
}

/** A computation that returns the position up to which the scan was read. */
function* skipScan(bytes, start, scan, restartInterval) {
  let position = start;
  let bits = null;
  let skipBlock = null;
  for (let unitIndex = 0; unitIndex < scan.unitCount; unitIndex += 1) {
    if (unitIndex % (restartInterval || scan.unitCount) === 0) {
      const end = yield* findMarker(bytes, position);
      bits = createBitReader(bytes, position, end);
      skipBlock = createBlockSkipper(bits, scan);
      position = isRestartMarker(bytes[end + 1]) ? end + 2 : end;
    }
    for (const component of scan.unitBlocks) {
      skipBlock(component, unitIndex);
    }
    if (unitIndex % UNITS_PER_STEP === 0) {
      yield;
    }
  }
  return bits?.getPosition() ?? start;
}

/**
 * A copy that was interrupted can have its full size, filled with zeros that are valid codes. The
 * codes of a flat area can be zeros too, but they end where the file ends.
 */
function assertScanIsNotPadding(bytes, scanEnd) {
  const lastBytes = bytes.subarray(scanEnd - ZERO_RUN_LENGTH, scanEnd);
  if (scanEnd < bytes.length && lastBytes.every((byte) => byte === 0)) {
    throw createIncompleteError(`The JPEG has only zeros before position ${scanEnd}`);
  }
}

/** A computation that throws unless the scans code every coefficient of every block. */
function* assertScansAreComplete(bytes) {
  const segments = yield* listSegments(bytes);
  if (segments.some(({ marker }) => marker === END_OF_IMAGE)) {
    return;
  }
  const tables = new Map();
  let frame = null;
  let restartInterval = 0;
  for (const { marker, payload, end } of segments) {
    if (isFrameMarker(marker)) {
      frame = parseFrame({ marker, payload });
    } else if (marker === HUFFMAN_TABLES) {
      parseHuffmanTables(payload).forEach(([id, table]) => tables.set(id, table));
    } else if (marker === RESTART_INTERVAL) {
      restartInterval = readUint(payload, 0, 2);
    } else if (marker === START_OF_SCAN && frame) {
      const scan = parseScan(payload, frame, tables);
      const scanEnd = yield* skipScan(bytes, end, scan, restartInterval);
      for (const { finishedCoefficients } of scan.components) {
        finishedCoefficients.fill(scan.isFinal, scan.firstIndex, scan.lastIndex + 1);
      }
      if (frame.components.every((component) => component.finishedCoefficients.every(Boolean))) {
        assertScanIsNotPadding(bytes, scanEnd);
        return;
      }
    }
  }
  throw createIncompleteError(`The JPEG ends before its last scan, at length ${bytes.length}`);
}

/**
 * Rejects with INCOMPLETE_FILE when a JPEG whose `lacksEndMarker` is true also lacks picture data.
 * The phones' decoders accept such a file and fill the missing rows. It reads the whole file.
 */
export async function assertJpegIsComplete({ readRange, sizeBytes, runComputation }) {
  if (sizeBytes > MAX_UNTERMINATED_JPEG_BYTES) {
    throw createIncompleteError(
      `The JPEG has no end marker, and sizeBytes ${sizeBytes} is too large to check`,
    );
  }
  // One more byte comes back when the file is longer than its provider reported.
  const bytes = await readRange(0, sizeBytes + 1);
  if (bytes.length <= sizeBytes) {
    await runComputation(assertScansAreComplete(bytes));
  }
}
