import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';

const tapButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().tap();

test('three taps lead from a new project to a playable drum kit', async ({ page }) => {
  await tapButton(page, 'New project');
  await tapButton(page, /^Add (a )?track/);
  await tapButton(page, /^Drum kit/);
  await tapButton(page, /^Dusty Kit/);
  await expect(page.getByRole('button', { name: /^Tambourine/ })).toBeVisible();
});

test("the demo opens with its kit's pads", async ({ page }) => {
  await tapButton(page, 'Open demo');
  await expect(page.getByRole('button', { name: /^Closed Hat/ })).toBeVisible();
});
