export const AUDIO_PATH_PATTERN = /\.(wav|wave|aif|aiff|aifc|mp3|m4a|aac|flac|ogg|oga|opus|caf)$/i;

const WEB_URL_PATTERN = /^https?:\/\/([^\s/?#]+)([^?#]*)/i;

export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

export function getUrlHost(url: string): string {
  return WEB_URL_PATTERN.exec(url)?.[1] ?? '';
}

function getUrlPath(url: string): string {
  return WEB_URL_PATTERN.exec(url)?.[2] ?? '';
}

export function isAudioUrl(url: string): boolean {
  return AUDIO_PATH_PATTERN.test(getUrlPath(url));
}

/** For display only: the result may contain any character. */
export function getUrlFileName(url: string): string {
  const segment = getUrlPath(url).split('/').filter(Boolean).pop() ?? 'Download';
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}
