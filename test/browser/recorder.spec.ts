import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

async function collectWebSound(page: Page) {
  await getButton(page, 'New project').tap();
  await page.getByRole('tab', { name: 'Crate' }).tap();
  await getButton(page, /^From the web/).tap();
  await page.getByLabel('Web address').fill('sounds.invalid');
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: 'Pluck.wav' }).tap();
  await expect(page.getByText('Loaded Pluck')).toBeVisible();
  await getButton(page, 'Close browser').tap();
}

test('a sound from the web is in the Crate after a reload, in another project', async ({
  page,
}) => {
  await collectWebSound(page);
  await page.reload();
  await getButton(page, /^New( project)?$/).tap();
  await page.getByRole('tab', { name: 'Crate' }).tap();
  await expect(getButton(page, 'Pluck, 0.4s, From the web')).toBeVisible();
});

test('the bar of a running take returns to the Recorder', async ({ page }) => {
  await getButton(page, 'New project').tap();
  await page.getByRole('tab', { name: 'Crate' }).tap();
  await getButton(page, /^Record Microphone/).tap();
  await page.getByRole('radio', { name: 'Master' }).tap();
  await getButton(page, 'Start recording').tap();
  await page.getByRole('tab', { name: 'Mixer' }).tap();
  await getButton(page, /^Recording · Master, 0:0[1-9]/).tap();
  await expect(page.getByRole('radio', { name: 'Master' })).toBeChecked();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[1-9]/);
});

test('the master is recorded and used in a track', async ({ page }) => {
  await getButton(page, 'New project').tap();
  // The middle of a white key lies on the edge of a black one.
  await getButton(page, /^C-?4$/).tap({ position: { x: 20, y: 120 } });
  await page.getByRole('tab', { name: 'Crate' }).tap();
  await getButton(page, /^Record Microphone/).tap();
  await page.getByRole('radio', { name: 'Master' }).tap();
  await getButton(page, 'Start recording').tap();
  await expect(getButton(page, /^Peak −\d/)).toBeVisible();
  await getButton(page, 'Stop and save').tap();

  await getButton(page, 'Use in track').tap();
  await getButton(page, /^New track/).tap();
  await page.getByRole('tab', { name: 'Crate' }).tap();
  await expect(
    getButton(page, /^Master take 1, [\d.]+s, Recording, used in Master take 1$/),
  ).toBeVisible();
});
