import { VERDICT } from '@/algorithms/duplicates/pixels/verdicts';
import { isPair } from '@/formats/companions';
import { ADVANTAGES } from './codes';
import { compareMetadata } from './metadata';

const DECODED_BIT_DEPTH = 8;

const ADVANTAGES_BY_FLAG = {
  isLossless: 'lossless',
  isHdr: 'hdr',
  hasMotion: 'motion',
  hasDepth: 'depth',
  hasAlpha: 'transparency',
  isAnimated: 'animation',
};

const countPixels = ({ width, height }) => width * height;
const getBitDepth = ({ bitDepth }) => Math.max(bitDepth ?? 0, DECODED_BIT_DEPTH);
const hasCompanion = (file) => file.siblings.some((sibling) => isPair(file, sibling));

function listStorageAdvantages(file, keptFile, verdict) {
  const advantages = Object.entries(ADVANTAGES_BY_FLAG)
    .filter(([flagName]) => file[flagName] && !keptFile[flagName])
    .map(([, advantage]) => advantage)
    // The alpha channel is opaque if the pixels equal those of a file without one.
    .filter((advantage) => advantage !== 'transparency' || verdict !== VERDICT.equal);
  return getBitDepth(file) > getBitDepth(keptFile) ? [...advantages, 'bitDepth'] : advantages;
}

function listPixelAdvantages(file, keptFile, { verdict, isMemberFirst }) {
  if (verdict === VERDICT.firstIsEnlarged) {
    return isMemberFirst ? [] : ['original'];
  }
  if (countPixels(file) > countPixels(keptFile)) {
    return ['resolution'];
  }
  const keptIsCopy = isMemberFirst ? VERDICT.secondIsCopy : VERDICT.firstIsCopy;
  return verdict === keptIsCopy && !file.isLossless ? ['quality'] : [];
}

/** The verdict covers the first frame, in 8 bits and without a gain map, a video or a depth map. */
function findPixelReason(file, keptFile, { verdict, isMemberFirst }) {
  if (file.isAnimated || file.hasMotion) {
    return 'frames';
  }
  // A screenshot of a photo or a map has no flat background, so its name has to tell.
  const isScreenshot = file.isScreenshot || keptFile.isScreenshot;
  if (verdict === VERDICT.document || (isScreenshot && verdict !== VERDICT.equal)) {
    return 'document';
  }
  const memberIsCopy = isMemberFirst ? VERDICT.firstIsCopy : VERDICT.secondIsCopy;
  const isHeld = verdict === VERDICT.equal || verdict === memberIsCopy;
  const hasUncomparedData = file.isHdr || file.hasDepth || getBitDepth(file) > DECODED_BIT_DEPTH;
  return isHeld && !hasUncomparedData ? null : 'unproven';
}

/** Assesses the bytes of `file` against a kept file whose pixels are equal or alike. */
export function assessContent(file, keptFile, pixelResult) {
  const { verdict } = pixelResult;
  const metadata = compareMetadata(file, keptFile);
  return {
    reason:
      findPixelReason(file, keptFile, pixelResult) ?? (metadata.hasConflict ? 'metadata' : null),
    advantages: [
      ...listPixelAdvantages(file, keptFile, pixelResult),
      ...listStorageAdvantages(file, keptFile, verdict),
      ...metadata.advantages,
    ],
  };
}

/** Assesses what lies beside `file`. `sidecarState` is a result of compareSidecars. */
export function assessAttachments(file, keptFile, sidecarState) {
  const reasons = { conflicting: 'sidecar', unknown: 'unverified' };
  return {
    reason: reasons[sidecarState] ?? null,
    advantages: [
      ...(sidecarState === 'missing' ? ['sidecar'] : []),
      ...(hasCompanion(file) && !hasCompanion(keptFile) ? ['companion'] : []),
    ],
  };
}

/** A member may be marked only when no part of the assessment has a reason or an advantage. */
export function combineAssessments(assessments) {
  const advantages = ADVANTAGES.filter((advantage) =>
    assessments.some((assessment) => assessment.advantages.includes(advantage)),
  );
  const reason = assessments.find((assessment) => assessment.reason !== null)?.reason ?? null;
  return { reason: advantages.length > 0 ? 'better' : reason, advantages };
}
