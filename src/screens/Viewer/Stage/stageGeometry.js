/** The share of the screen's height that stays above the info sheet at its first stop. */
const INFO_PHOTO_HEIGHT_SHARE = 0.45;
export const INFO_SHEET_HEIGHT_SHARE = 1 - INFO_PHOTO_HEIGHT_SHARE;
const MIN_DRAG_SCALE = 0.5;
/** Without a tile, the photo fades in from this scale. */
const FADE_START_SCALE = 0.92;

function mix(start, end, fraction) {
  'worklet';
  return start + (end - start) * fraction;
}

/** Returns the scale and the vertical shift that put the photo above the info sheet. */
export function getInfoPlacement({ screenSize, fittedSize, topInset }) {
  const availableHeight = screenSize.height * INFO_PHOTO_HEIGHT_SHARE - topInset;
  return {
    scale: Math.min(1, availableHeight / fittedSize.height),
    shiftY: topInset + availableHeight / 2 - screenSize.height / 2,
  };
}

/** Returns how far a downward drag has dismissed the Viewer, from 0 to 1. */
export function getDismissFraction(dragY, screenSize) {
  'worklet';
  return Math.min(1, Math.max(0, dragY / (screenSize.height / 2)));
}

/**
 * Returns where the screen-sized stage is drawn: its shift, the scale of its clipping rectangle on
 * each axis, and the uniform scale of its content. At `openFraction` 0 the photo covers `tile` and
 * is clipped to it, like its thumbnail.
 */
export function getStagePlacement(layout, { openFraction, infoFraction, dragX, dragY, tile }) {
  'worklet';
  const { screenSize, fittedSize, infoPlacement } = layout;
  const scale =
    mix(1, MIN_DRAG_SCALE, getDismissFraction(dragY, screenSize)) *
    mix(1, infoPlacement.scale, infoFraction);
  const shiftY = dragY + infoPlacement.shiftY * infoFraction;

  if (tile === null) {
    const fadeScale = scale * mix(FADE_START_SCALE, 1, openFraction);
    return {
      shiftX: dragX,
      shiftY,
      clipScaleX: fadeScale,
      clipScaleY: fadeScale,
      contentScale: fadeScale,
      opacity: openFraction,
    };
  }

  const coverScale = Math.max(tile.width / fittedSize.width, tile.height / fittedSize.height);
  return {
    shiftX: mix(tile.x + (tile.width - screenSize.width) / 2, dragX, openFraction),
    shiftY: mix(tile.y + (tile.height - screenSize.height) / 2, shiftY, openFraction),
    clipScaleX: mix(tile.width / screenSize.width, scale, openFraction),
    clipScaleY: mix(tile.height / screenSize.height, scale, openFraction),
    contentScale: mix(coverScale, scale, openFraction),
    opacity: 1,
  };
}
