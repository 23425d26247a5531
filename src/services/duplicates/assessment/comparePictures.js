// The passes over two decoded pictures. A picture is a result of readEncoding with the `readBand` of
// its image (createPictureReader.js). Both have the `size` of the second, and `run` runs a computation.

import { createBlockCheck } from '@/algorithms/duplicates/pixels/blockCheck';
import { GRID_PERIOD } from '@/algorithms/duplicates/pixels/blockGrid';
import { createChromaCheck } from '@/algorithms/duplicates/pixels/chromaCheck';
import { createDownscaleCheck } from '@/algorithms/duplicates/pixels/downscaleCheck';
import { createLikenessCheck } from '@/algorithms/duplicates/pixels/likenessCheck';
import { toColorPlanes, toLumaPlane } from '@/algorithms/duplicates/pixels/planes';
import { BLOCK_SIZE } from '@/algorithms/duplicates/pixels/quantization';
import { createRecompressionCheck } from '@/algorithms/duplicates/pixels/recompressionCheck';
import { VERDICT } from '@/algorithms/duplicates/pixels/verdicts';

const BAND_PIXEL_COUNT = 1_000_000;
/** Consecutive bands share this many rows, so that every block lies within one of them. */
const BAND_OVERLAP = GRID_PERIOD;

/** Returns `{ top, height }` for each band of a picture. */
function listBandRows({ width, height }) {
  const step = BLOCK_SIZE * Math.ceil(BAND_PIXEL_COUNT / width / BLOCK_SIZE);
  const bandCount = Math.max(1, Math.ceil((height - BAND_OVERLAP) / step));
  return Array.from({ length: bandCount }, (_, index) => ({
    top: index * step,
    height: Math.min(step + BAND_OVERLAP, height - index * step),
  }));
}

/** Resolves with whether all bands are alike. Those that are go to `otherCheck` too, if it is given. */
async function areBandsAlike(pictures, { size, run, likenessCheck, otherCheck }) {
  for (const rows of listBandRows(size)) {
    const sides = await Promise.all(
      pictures.map(async ({ readBand }) => {
        const band = await readBand(rows);
        return { band, planes: await run(toColorPlanes(band)) };
      }),
    );
    if (!(await run(likenessCheck.addBands(...sides)))) {
      return false;
    }
    if (otherCheck) {
      await run(otherCheck.addBands(...sides));
    }
  }
  return true;
}

async function hasOwnContent(copy, source, { size, run }) {
  const check = createBlockCheck(copy.jpeg, size);
  for (const rows of listBandRows(size)) {
    const sourceLuma = await run(toLumaPlane(await source.readBand(rows)));
    const band = await copy.readBand(rows);
    await run(check.addBands(sourceLuma, { band, luma: await run(toLumaPlane(band)) }));
  }
  return check.hasOwnContent();
}

/** Resolves with the VERDICT on two pictures that were stored at one size. */
export async function compareSameSizePictures([first, second], { size, run }) {
  const likenessCheck = createLikenessCheck(first, second, { ...size, scale: 1 });
  const otherCheck = createRecompressionCheck([first, second], size);
  if (!(await areBandsAlike([first, second], { size, run, likenessCheck, otherCheck }))) {
    return VERDICT.different;
  }
  const verdict = likenessCheck.isDocument() ? VERDICT.document : otherCheck.getVerdict();
  if (verdict !== VERDICT.firstIsCopy && verdict !== VERDICT.secondIsCopy) {
    return verdict;
  }
  const [copy, source] = verdict === VERDICT.firstIsCopy ? [first, second] : [second, first];
  return (await hasOwnContent(copy, source, { size, run })) ? VERDICT.alike : verdict;
}

async function repeatDownscaling([reduced, copy], source, { size, run }) {
  const check = createDownscaleCheck(copy.jpeg, source, size);
  const readBands = async ({ copyRows, sourceRows }) => ({
    sourceBand: await source.readBand(sourceRows),
    copyBand: await copy.readBand(copyRows),
  });
  for (const strip of check.sampleStrips) {
    await run(check.addSamples(await readBands(strip)));
  }
  await run(check.fitSamples());
  for (const strip of check.strips) {
    const reducedBand = await reduced.readBand(strip.copyRows);
    await run(check.addBands({ ...(await readBands(strip)), reducedBand }));
  }
  return check.getVerdict();
}

/**
 * Resolves with the VERDICT on two pictures of which the first was stored `scale` times larger.
 * `withDetailedSource(handleImage)` decodes the first again, with more of its pixels.
 */
export async function compareResizedPictures(pictures, { size, scale, run, withDetailedSource }) {
  const likenessCheck = createLikenessCheck(...pictures, { ...size, scale });
  const chromaCheck = pictures[1].jpeg && createChromaCheck(pictures[1].jpeg, size);
  if (!(await areBandsAlike(pictures, { size, run, likenessCheck, otherCheck: chromaCheck }))) {
    return VERDICT.different;
  }
  let verdict = likenessCheck.isDocument() ? VERDICT.document : VERDICT.alike;
  if (verdict === VERDICT.alike && pictures[1].jpeg) {
    verdict = await withDetailedSource((source) =>
      repeatDownscaling(pictures, source, { size, run }),
    );
  }
  const isTooFarApart =
    likenessCheck.needsEnlargementLimits() && verdict !== VERDICT.firstIsEnlarged;
  if (isTooFarApart) {
    return VERDICT.different;
  }
  return verdict === VERDICT.secondIsCopy && chromaCheck.hasOwnContent() ? VERDICT.alike : verdict;
}
