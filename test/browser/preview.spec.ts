import { expect, test } from '../support/browser/fixture';

test('the dev panel is hidden until F9 is pressed', async ({ page }) => {
  const diskFullSwitch = page.getByRole('switch', { name: 'Disk full' });
  await expect(diskFullSwitch).toBeHidden();

  await expect(async () => {
    await page.keyboard.press('F9');
    await expect(diskFullSwitch).toBeVisible({ timeout: 1000 });
  }).toPass();
});
