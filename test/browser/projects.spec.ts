import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function createProjectAt121Bpm(page: Page) {
  await getButton(page, 'New project').tap();
  await getButton(page, 'BPM: 120').tap();
  await getButton(page, 'Increase BPM').tap();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'BPM: 121')).toBeVisible();
}

test('a closed project is there after a reload', async ({ page }) => {
  await createProjectAt121Bpm(page);
  await getButton(page, 'Close project').tap();
  await expect(getButton(page, /^Untitled, 121 BPM/)).toBeVisible();
  await page.reload();
  await getButton(page, /^Untitled, 121 BPM/).tap();
  await expect(getButton(page, 'BPM: 121')).toBeVisible();
});

test('a shared project imports as a copy', async ({ page }) => {
  await createProjectAt121Bpm(page);
  await getButton(page, 'Close project').tap();
  await getButton(page, 'Options for Untitled').tap();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share project').tap();
  expect((await download).suggestedFilename()).toBe('Untitled.trackproj');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import project').tap();
  await (await fileChooser).setFiles(await (await download).path());

  await expect(page.getByText('Imported “Untitled 2”')).toBeVisible();
  await expect(getButton(page, 'BPM: 121')).toBeVisible();
});
