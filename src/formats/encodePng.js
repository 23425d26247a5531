import pako from 'pako';
import UPNG from 'upng-js';
import { concatenateBytes, encodeLatin1 } from './bytes';
import { PNG_SIGNATURE } from './containers/png';

const BIT_DEPTH = 8;
const RGB_COLOR_TYPE = 2;
const NO_FILTER = Uint8Array.of(0);

export function buildPngChunk(type, payload) {
  const chunk = new Uint8Array(12 + payload.length);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, payload.length);
  chunk.set(encodeLatin1(type), 4);
  chunk.set(payload, 8);
  view.setInt32(8 + payload.length, UPNG.crc.crc(chunk, 4, 4 + payload.length));
  return chunk;
}

/** Returns an uncompressed PNG of RGB `pixels`. UPNG.encode cannot yield, and takes seconds. */
export function* encodePng({ width, height, pixels, iccProfile }) {
  const header = Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 0, BIT_DEPTH, RGB_COLOR_TYPE, 0, 0, 0);
  const headerView = new DataView(header.buffer);
  headerView.setUint32(0, width);
  headerView.setUint32(4, height);
  const parts = [encodeLatin1(PNG_SIGNATURE), buildPngChunk('IHDR', header)];
  if (iccProfile) {
    const compressedProfile = pako.deflate(iccProfile, { level: 0 });
    parts.push(
      buildPngChunk('iCCP', concatenateBytes([encodeLatin1('icc\0\0'), compressedProfile])),
    );
  }

  const deflater = new pako.Deflate({ level: 0 });
  deflater.onData = (part) => parts.push(buildPngChunk('IDAT', part));
  for (let y = 0; y < height; y += 1) {
    deflater.push(NO_FILTER, false);
    deflater.push(pixels.subarray(y * width * 3, (y + 1) * width * 3), y === height - 1);
    yield;
  }
  parts.push(buildPngChunk('IEND', new Uint8Array(0)));
  return concatenateBytes(parts);
}
