import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';

/** Returns a function that gives the highest sample that the page has queued for its speakers. */
async function observeOutputPeak(page: Page): Promise<() => Promise<number>> {
  const output = await page.evaluateHandle(() => {
    const observed = { peak: 0 };
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...values) {
      for (const sample of this.buffer?.getChannelData(0) ?? []) {
        observed.peak = Math.max(observed.peak, sample);
      }
      start.apply(this, values);
    };
    return observed;
  });
  return () => output.evaluate(({ peak }) => peak);
}

test('a piano key sounds in the page', async ({ page }) => {
  const getOutputPeak = await observeOutputPeak(page);
  await page.getByRole('button', { name: 'New project' }).tap();

  await page.getByRole('button', { name: 'C#4' }).click({ delay: 300 });

  await expect.poll(getOutputPeak).toBeGreaterThan(0.01);
});

test('the dev panel fills the disk', async ({ page }) => {
  const newProjectButton = page.getByRole('button', { name: 'New project' });
  await newProjectButton.waitFor();
  await page.keyboard.press('F9');
  await page.getByRole('switch', { name: 'Disk full' }).check();

  await newProjectButton.tap();

  await expect(page.getByText('This device is out of space')).toBeVisible();
});
