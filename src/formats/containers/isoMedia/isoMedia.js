import { CodedError } from '@/core/errors';
import { readAscii } from '../../bytes';
import { listBoxes, readPayload, selectBox } from './boxes';
import { readCr3 } from './cr3';
import { readHeif } from './heif';
import { readVideo } from './video';

/** QuickTime files from before 2001 have no ftyp box. */
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];
const HEIF_BRANDS = ['heic', 'heix', 'heim', 'heis', 'mif1'];
const MAX_BRAND_COUNT = 64;

export function isIsoMedia(header) {
  return FIRST_BOX_TYPES.includes(readAscii(header, 4, 4));
}

function getVideoFormat(majorBrand = 'qt  ') {
  if (majorBrand === 'qt  ') {
    return 'mov';
  }
  if (majorBrand.startsWith('3g')) {
    return '3gp';
  }
  return majorBrand.startsWith('M4V') ? 'm4v' : 'mp4';
}

export async function readIsoMedia(reader, fileName) {
  // A fragmented video has thousands of boxes from its first moof on, and none of them matters.
  const boxes = await listBoxes(reader, { position: 0, length: reader.sizeBytes }, 'moof');
  const fileType = await readPayload(reader, selectBox(boxes, 'ftyp'));
  const brandCount = Math.min(Math.floor(fileType.length / 4), MAX_BRAND_COUNT);
  const brands = Array.from({ length: brandCount }, (_, index) =>
    readAscii(fileType, index * 4, 4),
  );
  if (brands.includes('crx ')) {
    return readCr3(reader, boxes);
  }
  if (brands.includes('avif')) {
    throw new CodedError('UNSUPPORTED_FORMAT', `File ${fileName} has brand avif`);
  }
  if (brands.some((brand) => HEIF_BRANDS.includes(brand))) {
    return readHeif(reader, boxes);
  }
  return { format: getVideoFormat(brands[0]), ...(await readVideo(reader, boxes)) };
}
