import { expect, test } from '../support/browser/fixture';

test('the Tab key skips the controls of a hidden tab', async ({ page }) => {
  await page.getByRole('button', { name: 'New project' }).tap();
  await page.getByRole('tab', { name: 'Song' }).tap();
  await page.getByRole('button', { name: /^Pattern: / }).focus();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Dismiss tip' })).toBeFocused();
});
