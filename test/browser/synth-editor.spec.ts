import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';
import { dragFinger, getPointIn } from '../support/browser/touch';

async function openEngine(page: Page, name: string) {
  await page.getByRole('button', { name: 'New project' }).tap();
  await page.getByRole('tab', { name: 'Sound' }).tap();
  await page.getByRole('button', { name, exact: true }).tap();
}

test('dragging a point of a stage envelope is one undo step', async ({ page }) => {
  await openEngine(page, 'Phase');
  await page.getByRole('tab', { name: 'Amp' }).tap();
  const point = page.getByRole('slider', { name: 'Amp envelope, point 3' });
  await expect(point).toHaveAttribute('aria-valuetext', '85% at 603 ms');
  await expect(page.getByTestId('Amp envelope')).toHaveCSS('opacity', '1');

  await dragFinger(page, await getPointIn(point), { x: -50, y: 30 });
  await expect(point).not.toHaveAttribute('aria-valuetext', /85%|603 ms/);

  await page.getByRole('button', { name: /^Undo/ }).tap();
  await expect(point).toHaveAttribute('aria-valuetext', '85% at 603 ms');
});

test("the scope draws the engine's sound", async ({ page }) => {
  await openEngine(page, 'Grain');
  const trace = page.getByRole('img', { name: 'Oscilloscope' }).locator('path').last();
  await expect.poll(async () => (await trace.boundingBox())?.height).toBeGreaterThan(30);
});
