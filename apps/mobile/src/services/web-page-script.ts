import { z } from 'zod';

import { AUDIO_PATH_PATTERN } from './audio-links';

const MAX_LINK_COUNT = 200;
const SCAN_INTERVAL_MS = 1500;

/** Any script of the page can post a message, so each is validated. */
export const pageMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('press'), url: z.string() }),
  z.object({ kind: z.literal('links'), urls: z.array(z.string()).max(MAX_LINK_COUNT) }),
]);

/**
 * Runs inside the web page. It catches the links that would never reach the navigation handler,
 * because Android hands downloads to the system, and lists the page's audio.
 */
export const PAGE_SCRIPT = `(() => {
  const postMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const isAudioLink = (link) =>
    ${AUDIO_PATH_PATTERN}.test(link.pathname) ||
    ${AUDIO_PATH_PATTERN}.test(link.download) ||
    /^audio\\//.test(link.type);

  document.addEventListener('click', (event) => {
    const link = event.target.closest('a[href]');
    if (!link || !(isAudioLink(link) || link.hasAttribute('download'))) return;
    event.preventDefault();
    postMessage({ kind: 'press', url: link.href });
  }, true);

  let reportedText = null;
  function reportLinks() {
    const linked = [...document.links].filter(isAudioLink).map((link) => link.href);
    const embedded = [...document.querySelectorAll('audio[src], audio source')].map(({ src }) => src);
    const urls = [...new Set([...linked, ...embedded])].slice(0, ${MAX_LINK_COUNT});
    if (urls.join() === reportedText) return;
    reportedText = urls.join();
    postMessage({ kind: 'links', urls });
  }
  reportLinks();
  setInterval(reportLinks, ${SCAN_INTERVAL_MS});
})();
true;`;
