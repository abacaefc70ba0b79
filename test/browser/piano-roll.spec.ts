import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';
import { dragFinger, getPointIn } from '../support/browser/touch';

const ROW_WIDTH = 25;
const LANE_HEIGHT = 21;

const getNote = (page: Page, name: string | RegExp) =>
  page.getByTestId('roll-canvas').getByRole('button', { name });

/** The middle of a cell, while the roll is scrolled to its first row. */
async function getCellPoint(page: Page, noteName: string, row: number) {
  const keyEdge = await getPointIn(page.getByRole('button', { name: `${noteName} key` }), 1);
  return { x: keyEdge.x + (row + 0.5) * ROW_WIDTH, y: keyEdge.y };
}

async function drawNote(page: Page, noteName: string, row: number) {
  const { x, y } = await getCellPoint(page, noteName, row);
  await page.touchscreen.tap(x, y);
  await expect(getNote(page, `${noteName}, row ${row},`)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.getByRole('button', { name: 'New project' }).tap();
  await page.getByRole('radio', { name: 'Roll' }).tap();
  await expect(page.getByRole('button', { name: 'C-4 key' })).toBeInViewport();
  await drawNote(page, 'C-4', 2);
});

test('drags change the length, position and velocity of a note, one undo each', async ({
  page,
}) => {
  const note = getNote(page, /row/);
  await dragFinger(page, await getPointIn(note, 0.9), { x: 2 * ROW_WIDTH, y: 0 });
  await expect(note).toHaveAccessibleName('C-4, row 2, 3 rows long, velocity 100');

  await dragFinger(page, await getPointIn(note, 0.2), { x: 3 * ROW_WIDTH, y: -4 * LANE_HEIGHT });
  await expect(note).toHaveAccessibleName('E-4, row 5, 3 rows long, velocity 100');

  const { x } = await getPointIn(note);
  const { y } = await getPointIn(page.getByTestId('velocity-lane'));
  await dragFinger(page, { x, y }, { x: 0, y: -60 });
  await expect(note).toHaveAccessibleName('E-4, row 5, 3 rows long, velocity 127');

  await page.getByRole('button', { name: 'Undo' }).tap();
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(note).toHaveAccessibleName('C-4, row 2, 3 rows long, velocity 100');
});

test('a marquee selects several notes to duplicate', async ({ page }) => {
  await drawNote(page, 'E-4', 3);
  await page.getByRole('radio', { name: 'Select' }).tap();
  const marqueeSize = { x: 5 * ROW_WIDTH, y: 9 * LANE_HEIGHT };
  await dragFinger(page, await getCellPoint(page, 'G-4', 0), marqueeSize);
  await page.getByRole('button', { name: 'Duplicate notes' }).tap();
  await expect(getNote(page, /C-4, row 4,|E-4, row 5,/)).toHaveCount(2);
});

test('a finger on empty lanes scrolls without drawing', async ({ page }) => {
  await dragFinger(page, await getCellPoint(page, 'A-4', 11), { x: -200, y: 60 });
  await expect(getNote(page, /row/)).not.toBeInViewport();
  await expect(getNote(page, /row/)).toHaveCount(1);
});

test('the roll opens on notes that the grid moved out of its view', async ({ page }) => {
  await page.getByRole('radio', { name: 'Keys' }).tap();
  await page.keyboard.press('Control+KeyA');
  await page.keyboard.press('Shift+Alt+ArrowUp');
  await page.keyboard.press('Shift+Alt+ArrowUp');
  await page.keyboard.press('Alt+KeyR');
  await expect(getNote(page, 'C-6, row 2,')).toBeInViewport();
});

test('a pointer draws by dragging, erases by secondary click and scrolls by wheel', async ({
  page,
}) => {
  const start = await getCellPoint(page, 'G-4', 4);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 3 * ROW_WIDTH, start.y, { steps: 4 });
  await page.mouse.up();
  await expect(getNote(page, 'G-4, row 4, 4 rows long')).toBeVisible();

  await getNote(page, 'C-4').click({ button: 'right' });
  await expect(getNote(page, 'C-4')).toHaveCount(0);

  await page.mouse.wheel(0, 600);
  await expect(page.getByRole('button', { name: 'C-2 key' })).toBeInViewport();
});

test('rotation keeps the selection and the open sheet', async ({ page }) => {
  await getNote(page, 'C-4').tap();
  await page.getByRole('button', { name: 'Edit notes' }).tap();

  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole('button', { name: 'Increase Pitch' }).tap();

  await expect(getNote(page, 'C#4, row 2,')).toBeInViewport();
});
