import { computeToneResiduals, estimateTranslation, getMedian } from '@/algorithms/lumaChange';

// A page is mostly one light or dark background, in luma levels.
const MIN_LIGHT_LEVEL = 200;
const MAX_DARK_LEVEL = 40;
const BACKGROUND_TOLERANCE = 24;
const MIN_BACKGROUND_SHARE = 0.6;
/** Compression and resampling change a cell of a page by up to about 7 levels. */
const MAX_PAGE_RESIDUAL = 10;

/** The median change of a cell from which the whole picture counts as adjusted. */
const MIN_TONE_CHANGE = 3;

// On the sample library, a shift of 0.5% of the width explains 0.25 to 0.74 of the difference.
// Edits that keep the mean color explain under 0.25.
const MIN_SHIFT_CELLS = 0.03;
const MIN_EXPLAINED_SHARE = 0.25;
const MAX_MEAN_COLOR_CHANGE = 6;

function isPage({ luma }) {
  const level = getMedian(luma);
  const backgroundCells = luma.filter((cell) => Math.abs(cell - level) <= BACKGROUND_TOLERANCE);
  return (
    (level >= MIN_LIGHT_LEVEL || level <= MAX_DARK_LEVEL) &&
    backgroundCells.length >= MIN_BACKGROUND_SHARE * luma.length
  );
}

function hasToneChange(previous, current) {
  const changes = previous.luma.map((level, index) => Math.abs(level - current.luma[index]));
  return getMedian(changes) >= MIN_TONE_CHANGE;
}

function hasColorChange(previous, current) {
  const getChannel = ({ meanColor }, shift) => (meanColor >> shift) & 0xff;
  return [0, 8, 16].some(
    (shift) =>
      Math.abs(getChannel(previous, shift) - getChannel(current, shift)) > MAX_MEAN_COLOR_CHANGE,
  );
}

function hasCameraMoved(previous, current) {
  const { distance, explainedShare } = estimateTranslation(previous.luma, current.luma);
  return distance >= MIN_SHIFT_CELLS && explainedShare >= MIN_EXPLAINED_SHARE;
}

function hasOtherPageContent(previous, current) {
  const residuals = computeToneResiduals(previous.luma, current.luma);
  return residuals.some((residual) => Math.abs(residual) > MAX_PAGE_RESIDUAL);
}

/**
 * Returns whether `current` is a second capture of what `previous` shows, such as the next frame of
 * a burst or another screenshot of one form. Both have one size and orientation, and other pixels.
 * A local change that no editor is shown to have made counts as a second capture.
 */
export function isLookAlike(previous, current) {
  const hasCaptureTime = previous.capturedAt !== null;
  const isForm = !hasCaptureTime && isPage(previous);
  if (isForm && hasOtherPageContent(previous, current)) {
    return true;
  }
  if (hasColorChange(previous, current) && hasToneChange(previous, current)) {
    return false;
  }
  const hasSameEncoder =
    previous.isLossless === current.isLossless && previous.jpegQuality === current.jpegQuality;
  const comesInSeries = hasCaptureTime || isForm || Boolean(previous.isLossless);
  return (
    (hasSameEncoder && comesInSeries && !hasToneChange(previous, current)) ||
    (!hasColorChange(previous, current) && hasCameraMoved(previous, current))
  );
}
