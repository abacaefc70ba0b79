import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser/fixture';
import { dragFinger, getPointIn } from '../support/browser/touch';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function addEffect(page: Page, name: string) {
  await getButton(page, 'Add effect').tap();
  await getButton(page, `Add ${name}`).tap();
  await expect(page.getByRole('heading', { name: 'Add effect' })).toBeHidden();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await getButton(page, 'New project').tap();
  await page.getByRole('tab', { name: 'Mixer' }).tap();
});

test('a fader drag is one undo step', async ({ page }) => {
  const fader = page.getByRole('slider', { name: /volume$/ }).first();
  await dragFinger(page, await getPointIn(fader, 0.5, 0.2), { x: 0, y: 80 });
  await expect(fader).toHaveAttribute('aria-valuetext', /^−\d+\.\d dB$/);

  await getButton(page, 'Undo').tap();

  await expect(fader).toHaveAttribute('aria-valuetext', '0.0 dB');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('dragging an EQ handle selects its band and turns its knobs', async ({ page }) => {
  await addEffect(page, 'Program EQ');
  const handle = page.getByRole('slider', { name: 'High mid band' });

  await dragFinger(page, await getPointIn(handle), { x: 0, y: 50 });

  await expect(page.getByRole('radio', { name: '3 High mid' })).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Gain' })).toHaveAttribute('aria-valuetext', /^−/);
});

test('dragging a grip reorders the chain', async ({ page }) => {
  await addEffect(page, 'Program EQ');
  await addEffect(page, 'Filter');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Edit effect chain').tap();
  const grip = getButton(page, 'Reorder Program EQ');
  // A trial tap waits until the sheet has stopped moving.
  await grip.tap({ trial: true });

  await dragFinger(page, await getPointIn(grip), { x: 0, y: 70 });

  const grips = page.getByRole('button', { name: /^Reorder/ });
  await expect(grips.first()).toHaveAccessibleName('Reorder Filter');
});
