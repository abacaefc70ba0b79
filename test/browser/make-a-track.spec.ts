import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { collectProblems, expect, test } from '../support/browser/fixture';
import { getPointIn } from '../support/browser/touch';
import { measurePeak } from '../support/signal-analysis';
import { decodeWav } from '../support/wav-file';

const LOOP_PATH = 'apps/mobile/assets/factory/factory-basement-funk.wav';
/** The middle of a white key lies on the edge of a black one. */
const WHITE_KEY_POSITION = { x: 20, y: 120 };

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
const showTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

async function tapKeys(page: Page, noteNames: string[]) {
  for (const name of noteNames) await getButton(page, name).tap({ position: WHITE_KEY_POSITION });
}

async function addTrack(page: Page, choice: RegExp) {
  await showTab(page, 'Mixer');
  await getButton(page, /^Add (a )?track/).tap();
  await getButton(page, choice).tap();
}

async function chopLoop(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await addTrack(page, /^Samples from files/);
  await (await chooser).setFiles(LOOP_PATH);
  await showTab(page, 'Sound');
  await getButton(page, 'Auto-slice').tap();
  await expect(page.getByText(/^\d\d of 48 slices/)).toBeVisible();
  await getButton(page, 'Slices to pattern').tap();
  await getButton(page, 'Write slices').tap();
}

async function writeChord(page: Page) {
  await addTrack(page, /^Synth Ready/);
  await showTab(page, 'Pattern');
  await getButton(page, 'Edit tools').tap();
  await page.getByRole('switch', { name: /^Chord entry/ }).tap();
  await page.keyboard.press('Escape');
  await tapKeys(page, ['C-3', 'E-3', 'G-3']);
}

async function automateFilter(page: Page) {
  await showTab(page, 'Sound');
  const knobPoint = await getPointIn(
    page.getByRole('slider', { name: 'Cutoff', exact: true }),
    0.5,
    0.25,
  );
  await page.mouse.click(knobPoint.x, knobPoint.y, { delay: 800 });
  const graph = page.getByTestId('Cutoff automation');
  await expect(graph).toBeInViewport();
  for (const [x, y] of [
    [0.1, 0.6],
    [0.9, 0.15],
  ]) {
    const point = await getPointIn(graph, x, y);
    await page.touchscreen.tap(point.x, point.y);
  }
  await expect(page.getByText(/^Tap to add a point/)).toBeHidden();
}

async function arrangeAndCue(page: Page) {
  await showTab(page, 'Song');
  await getButton(page, 'Add section').tap();
  await page.getByRole('radio', { name: '01 Main' }).tap();
  await page.getByRole('button', { name: 'Play from Main' }).first().tap();
  await getButton(page, /^Cue at/).tap();
  await page.getByRole('radio', { name: 'Next beat' }).tap();
  await getButton(page, 'Cue Main').tap();
  await expect(getButton(page, /^Section 2/)).toContainText('Playing');
  await getButton(page, 'Stop').tap();
}

async function exportStems(page: Page) {
  await showTab(page, 'Song');
  await getButton(page, 'Export audio').tap();
  await page.getByRole('radio', { name: 'Stems' }).tap();
  const download = page.waitForEvent('download');
  await getButton(page, /^Export \d stems/).tap();
  const files = unzipSync(readFileSync(await (await download).path()));
  await getButton(page, 'Done').tap();
  return files;
}

test('a track is made by touch, exported, and sounds the same on a second device', async ({
  page,
  browser,
}) => {
  test.slow();
  page.setDefaultTimeout(20000);
  await getButton(page, 'New project').tap();
  await getButton(page, /^Decrease octave/i).tap();
  await tapKeys(page, ['C-3', 'C-3', 'G-3', 'F-3']);
  await chopLoop(page);
  await writeChord(page);
  await automateFilter(page);
  await getButton(page, 'Bounce in place').tap();
  await getButton(page, 'Bounce').tap();
  await expect(page.getByText(/^Bounced /)).toBeVisible();
  await arrangeAndCue(page);

  const stems = await exportStems(page);
  expect(Object.keys(stems)).toHaveLength(4);
  for (const stem of Object.values(stems))
    expect(measurePeak(decodeWav(stem).left)).toBeGreaterThan(0.05);

  await getButton(page, 'Project menu').tap();
  const archive = page.waitForEvent('download');
  await getButton(page, /^Share project/).tap();
  const secondPage = await (await browser.newContext()).newPage();
  const secondProblems = await collectProblems(secondPage);
  await secondPage.goto('/');
  const chooser = secondPage.waitForEvent('filechooser');
  await getButton(secondPage, 'Import project').tap();
  await (await chooser).setFiles(await (await archive).path());

  const secondStems = await exportStems(secondPage);
  for (const [name, stem] of Object.entries(stems))
    expect(Buffer.compare(stem, secondStems[name]), name).toBe(0);
  expect(secondProblems).toEqual([]);
  await secondPage.context().close();
});
