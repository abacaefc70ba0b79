import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';
import {
  emulateScreen,
  LANDSCAPE_PHONE,
  PHONE,
  SMALL_PHONE,
  TABLET,
  type DeviceScreen,
} from '../support/browser/screens';

const SCREENS = { SMALL_PHONE, PHONE, LANDSCAPE_PHONE, TABLET };
const TAB_NAMES = ['Pattern', 'Song', 'Sound', 'Mixer', 'Crate'];
const SHELL_BUTTON_NAMES = ['Play', 'Stop', 'Undo', 'Redo', 'Project menu'];
const UNNAMED_CONTROL_PATTERN = /- (button|checkbox|radio|slider|switch|tab|textbox)(?! ")\b.*/g;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

function isInSafeArea({ x, y, width, height }: DOMRect, { viewport, insets }: DeviceScreen) {
  return (
    x >= insets.left &&
    y >= insets.top &&
    x + width <= viewport.width - insets.right &&
    y + height <= viewport.height - insets.bottom
  );
}

test('the transport and the tabs stay in the safe area of every screen', async ({ page }) => {
  await getButton(page, 'New project').tap();
  const controls = [
    ...SHELL_BUTTON_NAMES.map((name) => getButton(page, name)),
    ...TAB_NAMES.map((name) => getTab(page, name)),
  ];
  for (const [screenName, screen] of Object.entries(SCREENS)) {
    await emulateScreen(page, screen);
    for (const control of controls) {
      await expect
        .poll(async () => isInSafeArea(await control.boundingBox(), screen), {
          message: `${control} on ${screenName}`,
        })
        .toBe(true);
    }
  }
});

test('rotating and resizing keep the cursor', async ({ page }) => {
  await getButton(page, 'New project').tap();
  const cursor = page.getByRole('slider', { name: 'Grid cursor' });
  await cursor.waitFor();
  for (let row = 0; row < 5; row++) await page.keyboard.press('ArrowDown');
  for (const screen of [LANDSCAPE_PHONE, TABLET, SMALL_PHONE]) {
    await emulateScreen(page, screen);
    await expect(cursor).toHaveAttribute('aria-valuetext', /row 5\b/i);
  }
});

test('every control of the demo’s tabs has a name', async ({ page }) => {
  await getButton(page, 'Open demo').tap();
  for (const name of TAB_NAMES) {
    await getTab(page, name).tap();
    await expect(getTab(page, name)).toHaveAttribute('aria-selected', 'true');
    const snapshot = await page.locator('body').ariaSnapshot();
    expect(snapshot.match(UNNAMED_CONTROL_PATTERN), name).toBeNull();
  }
});
