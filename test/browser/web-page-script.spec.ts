import { expect, test, type Page } from '@playwright/test';

import { PAGE_SCRIPT } from '../../apps/mobile/src/services/web-page-script';

const ORIGIN = 'https://sounds.invalid';
const PAGE_HTML = `<base href="${ORIGIN}">
  <a href="/kick.WAV?size=full"><b>Kick</b></a>
  <a href="/files/7" download="snare.mp3">Snare</a>
  <a href="/about">About</a>
  <audio preload="none"><source src="/stream/9"></audio>`;

/** Runs the script that phones inject into a web page. Returns a reader of its messages. */
async function injectScript(page: Page) {
  await page.route('**', (route) => route.abort());
  await page.setContent(PAGE_HTML);
  await page.evaluate(`
    window.messages = [];
    window.ReactNativeWebView = { postMessage: (text) => messages.push(JSON.parse(text)) };
    ${PAGE_SCRIPT}`);
  return () => page.evaluate('messages');
}

test('linked and embedded audio is listed', async ({ page }) => {
  const readMessages = await injectScript(page);
  const urls = ['/kick.WAV?size=full', '/files/7', '/stream/9'].map((path) => ORIGIN + path);
  expect(await readMessages()).toEqual([{ kind: 'links', urls }]);
});

test('a tap on an audio link is reported, and the page stays', async ({ page }) => {
  const readMessages = await injectScript(page);
  await page.getByText('Kick').click();
  expect(await readMessages()).toContainEqual({
    kind: 'press',
    url: `${ORIGIN}/kick.WAV?size=full`,
  });
});
