import { test as baseTest, expect, type Page } from '@playwright/test';

import { emulateScreen, PHONE, type DeviceScreen } from './screens';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

function leavesLoopback({ protocol, hostname }: URL): boolean {
  return /^(http|ws)s?:$/.test(protocol) && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Returns a list that grows with each console error, exception and blocked request of the page. */
export async function collectProblems(page: Page): Promise<string[]> {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on('websocket', (socket) => {
    if (leavesLoopback(new URL(socket.url()))) problems.push(`External socket: ${socket.url()}`);
  });
  await page.route(leavesLoopback, (route) => {
    problems.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}

/**
 * `page` shows the app on a new profile, so each test starts as a first run. Select another screen
 * with `test.use({ deviceScreen: TABLET })`.
 */
export const test = baseTest.extend<{ deviceScreen: DeviceScreen }>({
  deviceScreen: [PHONE, { option: true }],
  page: async ({ page, deviceScreen }, runTest) => {
    const problems = await collectProblems(page);
    await emulateScreen(page, deviceScreen);
    await page.goto('/');
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
