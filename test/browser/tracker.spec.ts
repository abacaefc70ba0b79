import type { Locator, Page } from '@playwright/test';

import { encodeWav } from '../../dev/storage/encode-wav';
import { expect, test } from '../support/browser/fixture';
import { TABLET } from '../support/browser/screens';

const SAMPLE_RATE = 48000;
const KIT_NAMES = ['Kick', 'Snare', 'Hat'];
const COMMAND_FIELD = { x: 110, y: 12 };
const NOTE_FIELD = { x: 24, y: 12 };

/** Hats on even rows, kicks on every 4th, and snares on rows 4 and 12. */
const EXPECTED_HIT_COUNTS = [2, 0, 1, 0, 3, 0, 1, 0, 2, 0, 1, 0, 3, 0, 1, 0];

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getPad = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}, [A-G]`) });
const getCell = (page: Page, row: number) => page.getByLabel(new RegExp(` row ${row}: `)).last();

/** The middle of a white key lies on the edge of a black one. */
const tapWhiteKey = (page: Page, name: string) =>
  getButton(page, name).tap({ position: { x: 20, y: 120 } });

function createTapCounter() {
  let tapCount = 0;
  return {
    getTapCount: () => tapCount,
    async tap(target: Locator, { repeatCount = 1, position = undefined } = {}) {
      for (let index = 0; index < repeatCount; index++) await target.tap({ position });
      tapCount += repeatCount;
    },
  };
}

async function addKitTrack(page: Page) {
  const tone = Float32Array.from({ length: SAMPLE_RATE / 10 }, (_, frame) => Math.sin(frame / 20));
  const buffer = Buffer.from(encodeWav([tone], SAMPLE_RATE));
  await getButton(page, 'Add track').first().tap();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Samples from files/ }).tap();
  await (
    await chooser
  ).setFiles(KIT_NAMES.map((name) => ({ name: `${name}.wav`, mimeType: 'audio/wav', buffer })));
  await expect(getPad(page, 'Kick')).toBeVisible();
}

async function countHitsPerRow(page: Page): Promise<number[]> {
  const labels = await Promise.all(
    EXPECTED_HIT_COUNTS.map((_, row) => getCell(page, row).getAttribute('aria-label')),
  );
  return labels.map((label) => label?.match(/[A-G][-#]\d/g)?.length ?? 0);
}

test.beforeEach(async ({ page }) => {
  await getButton(page, 'New project').tap();
});

test('a beat of 4 kicks, 2 snares and 8 hats takes at most 20 taps', async ({ page }) => {
  await addKitTrack(page);
  const { tap, getTapCount } = createTapCounter();
  const increaseStep = getButton(page, 'Increase edit step');

  await tap(increaseStep);
  await tap(getPad(page, 'Hat'), { repeatCount: 8 });
  await tap(getCell(page, 0), { position: NOTE_FIELD });
  await tap(increaseStep, { repeatCount: 2 });
  await tap(getPad(page, 'Kick'), { repeatCount: 4 });
  for (const row of [4, 12]) {
    await tap(getCell(page, row), { position: NOTE_FIELD });
    await tap(getPad(page, 'Snare'));
  }

  await expect.poll(() => countHitsPerRow(page)).toEqual(EXPECTED_HIT_COUNTS);
  expect(getTapCount()).toBeLessThanOrEqual(20);
});

test('the same beat takes at most 10 taps with Fill', async ({ page }) => {
  await addKitTrack(page);
  const { tap, getTapCount } = createTapCounter();

  await tap(getButton(page, 'Edit tools'));
  await tap(getButton(page, 'Fill'));
  for (const name of KIT_NAMES) {
    await tap(getButton(page, name));
    await tap(getButton(page, `Fill with ${name}`));
  }
  await tap(getButton(page, 'Done'));

  await expect.poll(() => countHitsPerRow(page)).toEqual(EXPECTED_HIT_COUNTS);
  expect(getTapCount()).toBeLessThanOrEqual(10);
});

test('adding a retrigger takes at most 3 taps', async ({ page }) => {
  await tapWhiteKey(page, 'C-4');
  const { tap, getTapCount } = createTapCounter();

  await tap(getCell(page, 0), { position: COMMAND_FIELD });
  await tap(getButton(page, 'Retrigger'));

  await expect(getCell(page, 0)).toHaveAttribute('aria-label', 'Synth row 0: C-4, Retrigger 2');
  expect(getTapCount()).toBeLessThanOrEqual(3);
});

test('undo scrolls back to the edit', async ({ page }) => {
  await tapWhiteKey(page, 'C-4');
  await page.keyboard.press('End');
  await expect(getCell(page, 63)).toBeInViewport();

  await getButton(page, 'Undo').tap();

  await expect(page.getByLabel('Synth row 0: empty')).toBeInViewport();
});

test('the view follows the playhead, and returns to the cursor on Stop', async ({ page }) => {
  await getButton(page, 'Play').tap();
  await expect(getCell(page, 24)).toBeInViewport();

  await getButton(page, 'Stop').tap();

  await expect(getCell(page, 0)).toBeInViewport();
});

test('a key played during playback is recorded away from the cursor', async ({ page }) => {
  await getButton(page, 'Play').tap();
  await expect(getCell(page, 24)).toBeInViewport();

  await tapWhiteKey(page, 'E-4');

  await expect(page.getByLabel(/^Synth row [1-9]\d: E-4$/).first()).toBeAttached();
});

test.describe('with a pointer', () => {
  test.use({ deviceScreen: TABLET });

  test('a drag selects rows', async ({ page }) => {
    await getCell(page, 2).dragTo(getCell(page, 6), { steps: 5 });
    await expect(page.getByRole('toolbar', { name: 'Selection' })).toContainText('5 rows');
  });

  test('a secondary click opens the edit tools for its row', async ({ page }) => {
    await getCell(page, 9).click({ button: 'right' });
    await expect(page.getByRole('dialog', { name: 'Edit' })).toContainText('Row 09');
  });

  test('the wheel scrolls to rows that were not rendered', async ({ page }) => {
    await getCell(page, 2).hover();
    await page.mouse.wheel(0, 2000);
    await expect(getCell(page, 63)).toBeInViewport();
  });
});
