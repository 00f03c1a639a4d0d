const STEP_COUNT = 10;
const STEP_DURATION_MS = 16;

/** Sends real touch events. Each `points` argument has one `{x, y}` per finger. */
export async function createTouchInput(page) {
  const session = await page.context().newCDPSession(page);
  let currentPoints = [];

  function sendTouchEvent(type, points) {
    currentPoints = points;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  }

  async function moveTo(targetPoints) {
    const startPoints = currentPoints;
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      const interpolate = (from, to) =>
        from + ((to - from) * step) / STEP_COUNT;
      await sendTouchEvent(
        'touchMove',
        startPoints.map(({x, y}, index) => ({
          x: interpolate(x, targetPoints[index].x),
          y: interpolate(y, targetPoints[index].y),
        })),
      );
      await page.waitForTimeout(STEP_DURATION_MS);
    }
  }

  return {
    pressAt: points => sendTouchEvent('touchStart', points),
    moveTo,
    release: () => sendTouchEvent('touchEnd', []),
  };
}
