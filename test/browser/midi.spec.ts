import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openMidiSettings(page: Page) {
  await getButton(page, 'New project').tap();
  await getButton(page, 'Project menu').tap();
  await getButton(page, 'MIDI').tap();
}

async function toggleUnplugged(page: Page) {
  await page.keyboard.press('F9');
  await page.getByLabel('MIDI ports unplugged').click();
  await page.keyboard.press('F9');
}

test('a key on the MIDI keyboard lights its input', async ({ page }) => {
  await openMidiSettings(page);
  await page.keyboard.press('F9');

  await page.getByTestId('fake-midi-keyboard').getByLabel('F#4').tap();

  await expect(page.getByText('USB · receiving F#4')).toBeVisible();
});

test('a track keeps its output while the port is unplugged during playback', async ({ page }) => {
  await openMidiSettings(page);
  await getButton(page, 'Channel, Off').tap();
  await page.getByRole('radio', { name: 'Channel 3', exact: true }).tap();
  await getButton(page, 'Play').tap();
  const warning = page.getByText('Desk Synth is not connected');

  await toggleUnplugged(page);
  await expect(warning).toBeVisible();
  await toggleUnplugged(page);

  await expect(warning).toBeHidden();
  await expect(getButton(page, 'Port, Desk Synth')).toBeVisible();
  await expect(getButton(page, 'Channel, 3')).toBeVisible();
});

test('a tap on a new control lane adds a point', async ({ page }) => {
  await openMidiSettings(page);
  await getButton(page, 'Add lane').tap();
  await page.getByRole('radio', { name: 'CC 74, Cutoff' }).tap();
  const hint = page.getByText('Tap to add a point');
  await getButton(page, 'Remove lane').hover();

  const box = (await hint.boundingBox())!;
  await page.touchscreen.tap(box.x, box.y);

  await expect(hint).toBeHidden();
});
