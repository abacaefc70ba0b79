import { isWebUrl } from '@/services/audio-links';

const SEARCH_URL = 'https://duckduckgo.com/?q=';
const HOST_PATTERN = /^[^\s/:]+\.[^\s/:]{2,}(:\d+)?(\/\S*)?$/;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\S/i;

/** Returns the URL for typed text, which may be search words, or null for another scheme. */
export function resolveAddress(text: string): string | null {
  const address = text.trim();
  if (isWebUrl(address)) return address;
  if (HOST_PATTERN.test(address)) return `https://${address}`;
  return SCHEME_PATTERN.test(address) ? null : SEARCH_URL + encodeURIComponent(address);
}
