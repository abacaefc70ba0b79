import type { Page } from '@playwright/test';

import { encodeWav } from '../../dev/storage/encode-wav';
import { expect, test } from '../support/browser/fixture';
import { createHits, DRUM_SAMPLE_RATE } from '../support/drum-loops';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Loads and slices 0.75 s with hits at about 1/6, 2/6, 3/6 and 4/6 of its length. */
async function openSlicedLoop(page: Page) {
  await getButton(page, 'New project').tap();
  await page.getByRole('tab', { name: 'Sound' }).tap();
  await getButton(page, /^Instrument:/).tap();
  await getButton(page, /^Instruments/).tap();
  await getButton(page, 'New sampler').tap();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Load files').tap();
  const buffer = Buffer.from(encodeWav([createHits([1, 1, 1, 1]).signal], DRUM_SAMPLE_RATE));
  await (await chooser).setFiles({ name: 'Hats.wav', mimeType: 'audio/wav', buffer });
  await getButton(page, 'Auto-slice').tap();
  await expect(page.getByText('4 of 48 slices')).toBeVisible();
  const box = (await page.getByTestId('waveform-plot').boundingBox())!;
  return (fraction: number) => [box.x + fraction * box.width, box.y + box.height / 2] as const;
}

test('a sliced loop is written to the pattern', async ({ page }) => {
  await openSlicedLoop(page);
  await getButton(page, 'Slices to pattern').tap();
  await getButton(page, 'Write slices').tap();
  await page.getByRole('tab', { name: 'Pattern' }).tap();
  await expect(page.getByLabel(/^Hats row \d+: D#4/).first()).toBeVisible();
});

test('a double tap on the waveform adds a marker', async ({ page }) => {
  const getPoint = await openSlicedLoop(page);
  await page.mouse.dblclick(...getPoint(0.9), { delay: 30 });
  await expect(page.getByText('5 of 48 slices')).toBeVisible();
});

test('a dragged marker moves as one undo step', async ({ page }) => {
  const getPoint = await openSlicedLoop(page);
  const marker = page.getByLabel('Slice 0 start', { exact: true });
  await page.mouse.move(...getPoint(1 / 6));
  await page.mouse.down();
  await page.mouse.move(...getPoint(0.04), { steps: 8 });
  await page.mouse.up();
  await expect(marker).toHaveAttribute('aria-valuetext', /^0\.0[23]/);
  await getButton(page, 'Undo').tap();
  await expect(marker).toHaveAttribute('aria-valuetext', /^0\.12/);
});
