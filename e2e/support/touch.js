// Points are { x, y } in CSS pixels.

const STEP_COUNT = 12;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Puts one finger on each of `startPoints` and returns the controls that move and lift them. */
export async function pressFingers(page, startPoints) {
  const session = await page.context().newCDPSession(page);
  let currentPoints = startPoints;

  function dispatchTouch(type, points) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function moveTo(endPoints) {
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      const points = currentPoints.map((point, index) =>
        interpolatePoint(point, endPoints[index], step / STEP_COUNT),
      );
      await dispatchTouch('touchMove', points);
    }
    currentPoints = endPoints;
  }

  async function release() {
    await dispatchTouch('touchEnd', []);
    await session.detach();
  }

  await dispatchTouch('touchStart', startPoints);
  return { moveTo, release };
}

export async function swipe(page, start, end) {
  const fingers = await pressFingers(page, [start]);
  await fingers.moveTo([end]);
  await fingers.release();
}

/** Moves two fingers about `center` from `startDistance` to `endDistance` apart. */
export async function pinch(page, center, startDistance, endDistance) {
  const getPoints = (distance) =>
    [-1, 1].map((side) => ({ x: center.x + (side * distance) / 2, y: center.y }));
  const fingers = await pressFingers(page, getPoints(startDistance));
  await fingers.moveTo(getPoints(endDistance));
  await fingers.release();
}

/** Holds `locator` until `expectedLocator`, the effect of the long press, is visible. */
export async function longPress(page, locator, expectedLocator) {
  await locator.hover({ trial: true });
  const fingers = await pressFingers(page, [await getCenter(locator)]);
  await expectedLocator.waitFor();
  await fingers.release();
}
