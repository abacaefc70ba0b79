import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 8;
/** A finger that lifts while moving starts a fling, during which Chromium drops the next tap. */
const REST_MS = 120;

/** The point at the given fractions of the element's width and height. */
export async function getPointIn(locator: Locator, xFraction = 0.5, yFraction = 0.5) {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Drags one finger from start by distance, with the browser's own touch handling and scrolling. */
export async function dragFinger(page: Page, start: Point, distance: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let move = 1; move <= MOVE_COUNT; move++) {
    const fraction = move / MOVE_COUNT;
    const point = { x: start.x + distance.x * fraction, y: start.y + distance.y * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await page.waitForTimeout(REST_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
