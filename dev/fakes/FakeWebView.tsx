import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import { getUrlFileName } from '@/services/audio-links';
import type { WebViewProps } from '@polyrow/contracts';

import { FAKE_AUDIO_URLS } from './fake-website';

/** Shows the same page of audio links at every address, and makes no request. */
export function FakeWebView({ ref, initialUrl, ...listeners }: WebViewProps) {
  function loadPage() {
    const page = { url: initialUrl, isLoading: false, canGoBack: false, canGoForward: false };
    listeners.onPageChange(page);
    listeners.onAudioLinksChange(FAKE_AUDIO_URLS);
  }
  const loadFirstPage = useEffectEvent(loadPage);
  useEffect(() => loadFirstPage(), []);
  useImperativeHandle(ref, () => ({ goBack: loadPage, goForward: loadPage, reload: loadPage }));

  return (
    <ScrollView style={styles.page}>
      <Text style={styles.title}>Preview page</Text>
      <Text>The preview loads no websites. These links are served from memory.</Text>
      {FAKE_AUDIO_URLS.map((url) => (
        <Text
          key={url}
          role="link"
          onPress={() => listeners.onAudioLinkPress(url)}
          style={styles.link}
        >
          {getUrlFileName(url)}
        </Text>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: 20, backgroundColor: 'white' },
  title: { marginBottom: 8, fontSize: 22, fontWeight: 'bold' },
  link: { marginTop: 20, fontSize: 17, color: 'blue', textDecorationLine: 'underline' },
});
