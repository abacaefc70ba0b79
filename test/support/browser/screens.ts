import type { Page } from '@playwright/test';

export interface DeviceScreen {
  viewport: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
}

export const PHONE: DeviceScreen = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
export const SMALL_PHONE: DeviceScreen = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, right: 0, bottom: 0, left: 0 },
};
export const LANDSCAPE_PHONE: DeviceScreen = {
  viewport: { width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};
export const TABLET: DeviceScreen = {
  viewport: { width: 1366, height: 1024 },
  insets: { top: 24, right: 0, bottom: 20, left: 0 },
};

/** Gives the page the size and the safe area of a device. */
export async function emulateScreen(page: Page, { viewport, insets }: DeviceScreen): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
