import type { Ref } from 'react';

export interface WebPageState {
  url: string;
  isLoading: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface WebViewHandle {
  goBack(): void;
  goForward(): void;
  reload(): void;
}

/** Fills its parent. URLs that it reports come from the page and are not validated. */
export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  initialUrl: string;
  onPageChange: (page: WebPageState) => void;
  /** The user followed a link to an audio file or a download. The page stays. */
  onAudioLinkPress: (url: string) => void;
  /** The audio files that the page links to or embeds. */
  onAudioLinksChange: (urls: string[]) => void;
  onLoadError: () => void;
}

/** Fills its parent and plays the file, with the system's controls. */
export interface VideoViewProps {
  path: string;
}
