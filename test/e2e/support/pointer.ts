import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}
type Target = Locator | Point;
export type Pointer = Awaited<ReturnType<typeof createPointer>>;

const MOVE_STEP_COUNT = 8;
const LONG_PRESS_MS = 900;

export async function getCenter(target: Target): Promise<Point> {
  if ('x' in target) return target;
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`target ${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Acts as a user does: with real touch events on a touch device, and with the mouse otherwise. */
export async function createPointer(page: Page, hasTouch: boolean) {
  const session = await page.context().newCDPSession(page);

  async function dispatchTouches(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', points: Point[]) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function pressDown(target: Target) {
    const point = await getCenter(target);
    if (hasTouch) return dispatchTouches('touchStart', [point]);
    await page.mouse.move(point.x, point.y);
    await page.mouse.down();
  }

  const moveTo = (point: Point) =>
    hasTouch ? dispatchTouches('touchMove', [point]) : page.mouse.move(point.x, point.y);
  const release = () => (hasTouch ? dispatchTouches('touchEnd', []) : page.mouse.up());

  return {
    dispatchTouches,
    pressDown,
    moveTo,
    release,

    async tap(target: Target) {
      if (!('x' in target)) await (hasTouch ? target.tap() : target.click());
      else await (hasTouch ? page.touchscreen.tap(target.x, target.y) : page.mouse.click(target.x, target.y));
    },

    async longPress(target: Target) {
      await pressDown(target);
      await page.waitForTimeout(LONG_PRESS_MS);
      await release();
    },

    async drag(source: Target, destination: Target, { holdMs = 0 } = {}) {
      const end = await getCenter(destination);
      const start = await getCenter(source);
      await pressDown(start);
      await page.waitForTimeout(holdMs);
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        await moveTo(interpolatePoint(start, end, step / MOVE_STEP_COUNT));
      }
      await release();
    },

    async pinch(center: Point, startDistance: number, endDistance: number) {
      const getFingers = (distance: number) =>
        [-1, 1].map((side) => ({ x: center.x + (side * distance) / 2, y: center.y }));
      await dispatchTouches('touchStart', getFingers(startDistance));
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        await dispatchTouches(
          'touchMove',
          getFingers(startDistance + ((endDistance - startDistance) * step) / MOVE_STEP_COUNT),
        );
      }
      await release();
    },
  };
}
