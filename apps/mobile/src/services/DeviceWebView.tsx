import { useEffect, useImperativeHandle, useRef } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { parseStoredJson } from '@/features/persistence/storage/parse-stored-json';
import type { WebViewProps } from '@polyrow/contracts';

import { isAudioUrl, isWebUrl } from './audio-links';
import { restoreAudioSession } from './audio-session';
import { PAGE_SCRIPT, pageMessageSchema } from './web-page-script';

export function DeviceWebView({
  ref,
  initialUrl,
  onPageChange,
  onAudioLinkPress,
  onAudioLinksChange,
  onLoadError,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reload: () => webViewRef.current?.reload(),
  }));
  useEffect(() => () => void restoreAudioSession(), []);

  function handleMessage({ nativeEvent }: WebViewMessageEvent) {
    const message = parseStoredJson(pageMessageSchema, nativeEvent.data);
    if (message?.kind === 'press') onAudioLinkPress(message.url);
    if (message?.kind === 'links') onAudioLinksChange(message.urls);
  }

  function shouldLoadUrl({ url }: { url: string }): boolean {
    if (!isAudioUrl(url)) return isWebUrl(url) || url.startsWith('about:');
    onAudioLinkPress(url);
    return false;
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: initialUrl }}
      // The library opens any URL outside this list in another app, without asking shouldLoadUrl.
      originWhitelist={['*']}
      injectedJavaScript={PAGE_SCRIPT}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      mediaCapturePermissionGrantType="deny"
      setSupportMultipleWindows={false}
      onMessage={handleMessage}
      onShouldStartLoadWithRequest={shouldLoadUrl}
      onFileDownload={({ nativeEvent }) => onAudioLinkPress(nativeEvent.downloadUrl)}
      onNavigationStateChange={({ url, loading, canGoBack, canGoForward }) =>
        onPageChange({ url, isLoading: loading, canGoBack, canGoForward })
      }
      onError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}
