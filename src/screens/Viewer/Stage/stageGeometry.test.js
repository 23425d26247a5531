import { getInfoPlacement, getStagePlacement } from './stageGeometry';

const screenSize = { width: 400, height: 800 };
const fittedSize = { width: 400, height: 200 };
const LAYOUT = { screenSize, fittedSize, infoPlacement: { scale: 1, shiftY: 0 } };
const CLOSED = { openFraction: 0, infoFraction: 0, dragX: 0, dragY: 0 };

test('a closed stage covers its tile and is clipped to it', () => {
  const tile = { x: 0, y: 100, width: 100, height: 100 };

  expect(getStagePlacement(LAYOUT, { ...CLOSED, tile })).toEqual({
    shiftX: -150,
    shiftY: -250,
    clipScaleX: 100 / 400,
    clipScaleY: 100 / 800,
    contentScale: 100 / 200,
    opacity: 1,
  });
});

test('a stage without a tile fades out', () => {
  expect(getStagePlacement(LAYOUT, { ...CLOSED, tile: null }).opacity).toBe(0);
});

test('a tall photo shrinks to fit above the info sheet', () => {
  const placement = getInfoPlacement({ screenSize, fittedSize: screenSize, topInset: 40 });

  expect(placement).toEqual({ scale: 0.4, shiftY: -200 });
});
