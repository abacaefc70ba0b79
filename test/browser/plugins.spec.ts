import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getKnob = (page: Page, name: string) => page.getByRole('slider', { name });

async function toggleSimulatedState(page: Page, name: string) {
  await page.keyboard.press('F9');
  await page.getByRole('switch', { name }).click();
  await page.keyboard.press('F9');
}

test.beforeEach(async ({ page }) => {
  await getButton(page, 'New project').tap();
  await page.getByRole('tab', { name: 'Sound' }).tap();
  await page.getByRole('button', { name: /^Instrument: / }).tap();
  await page.getByRole('button', { name: /^Instruments/ }).tap();
  await getButton(page, 'Plug-ins').tap();
  await getButton(page, 'Insert Demo Organ').tap();
  await expect(getButton(page, 'Open view')).toBeEnabled();
});

test('an edit in the plug-in’s view reaches its knob, and Undo reaches the view', async ({
  page,
}) => {
  const view = page.getByRole('dialog', { name: 'Demo Organ view' });
  await getButton(page, 'Open view').tap();
  await getButton(page, 'Raise Overtone').tap();
  await expect(view.getByText('0.10')).toBeVisible();
  await getButton(page, 'Done').tap();
  await expect(getKnob(page, 'Overtone')).toHaveAttribute('aria-valuetext', '10%');

  await getButton(page, 'Undo').tap();
  await getButton(page, 'Open view').tap();

  await expect(view).toBeVisible();
  await expect(view.getByText('0.10')).toBeHidden();
});

test('a removed plug-in is a placeholder until it is installed again', async ({ page }) => {
  await toggleSimulatedState(page, 'Plug-in removed');
  await expect(page.getByText('Plug-in not installed on this device')).toBeVisible();

  await toggleSimulatedState(page, 'Plug-in removed');

  await expect(getButton(page, 'Open view')).toBeEnabled();
});

test('a crashed plug-in restarts', async ({ page }) => {
  await toggleSimulatedState(page, 'Plug-in crashed');

  await getButton(page, 'Restart Demo Organ').tap();

  await expect(getButton(page, 'Open view')).toBeEnabled();
});
