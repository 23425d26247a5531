import { readAscii } from '../../bytes';
import { listBoxes, readPayload, selectBox } from './boxes';
import { assertBoxesAreComplete } from './completeness';
import { readCr3 } from './cr3';
import { readHeif } from './heif';
import { readVideo } from './video';

/** QuickTime files from before 2001 have no ftyp box. */
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];
const HEIF_BRANDS = ['heic', 'heix', 'heim', 'heis', 'mif1'];
const AVIF_BRANDS = ['avif', 'avis'];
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
  await assertBoxesAreComplete(reader, boxes);
  const fileType = await readPayload(reader, selectBox(boxes, 'ftyp'));
  const brandCount = Math.min(Math.floor(fileType.length / 4), MAX_BRAND_COUNT);
  const brands = Array.from({ length: brandCount }, (_, index) =>
    readAscii(fileType, index * 4, 4),
  );
  if (brands.includes('crx ')) {
    return readCr3(reader, boxes);
  }
  const hasBrand = (names) => brands.some((brand) => names.includes(brand));
  if (hasBrand([...HEIF_BRANDS, ...AVIF_BRANDS])) {
    const image = await readHeif(reader, boxes);
    return {
      ...image,
      format: hasBrand(AVIF_BRANDS) ? 'avif' : 'heic',
      isAnimated: image.isAnimated || selectBox(boxes, 'moov') !== null,
    };
  }
  return { format: getVideoFormat(brands[0]), ...(await readVideo(reader, boxes, fileName)) };
}
