import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/features/workspace/hooks/useHardwareBack';
import { isWebUrl } from '@/services/audio-links';
import { useServices } from '@/services/ServicesContext';
import type { WebPageState, WebViewHandle } from '@polyrow/contracts';
import { formatCount } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { ErrorView, IconButton, LabelButton, ProgressBar } from '@polyrow/ui';

import { PageAudioSheet } from './PageAudioSheet';

interface WebPageProps {
  initialUrl: string;
  collectedUrls: readonly string[];
  onUrlChange: (url: string) => void;
  onCollect: (url: string) => void;
  onRetry: () => void;
}

export function WebPage({
  initialUrl,
  collectedUrls,
  onUrlChange,
  onCollect,
  onRetry,
}: WebPageProps) {
  const { WebView } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [page, setPage] = useState<WebPageState | null>(null);
  const [audioUrls, setAudioUrls] = useState<string[]>([]);
  const [hasFailed, setHasFailed] = useState(false);
  const [isListOpen, setIsListOpen] = useState(false);
  const goBack = () => webViewRef.current?.goBack();
  useHardwareBack(page?.canGoBack === true && !hasFailed, goBack);

  if (hasFailed) {
    const detail = 'Check the address and your connection.';
    return <ErrorView title="This page could not be opened" detail={detail} onRetry={onRetry} />;
  }
  return (
    <>
      <View style={styles.page}>
        <WebView
          ref={webViewRef}
          initialUrl={initialUrl}
          onPageChange={(nextPage) => {
            setPage(nextPage);
            if (isWebUrl(nextPage.url)) onUrlChange(nextPage.url);
          }}
          onAudioLinkPress={onCollect}
          onAudioLinksChange={(urls) => setAudioUrls([...new Set(urls.filter(isWebUrl))])}
          onLoadError={() => setHasFailed(true)}
        />
        {page?.isLoading !== false && (
          <ProgressBar
            label="Loading the page"
            progress={null}
            height={2}
            style={styles.progress}
          />
        )}
      </View>
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          isDisabled={!page?.canGoBack}
          onPress={goBack}
        />
        <IconButton
          icon="chevron-forward"
          label="Next page"
          isDisabled={!page?.canGoForward}
          onPress={() => webViewRef.current?.goForward()}
        />
        <IconButton icon="refresh" label="Reload" onPress={() => webViewRef.current?.reload()} />
        <LabelButton
          label={
            audioUrls.length > 0
              ? `${formatCount(audioUrls.length, 'sound')} found`
              : 'No audio found'
          }
          icon="download-outline"
          variant="tonal"
          isDisabled={audioUrls.length === 0}
          onPress={() => setIsListOpen(true)}
          style={styles.listButton}
        />
      </View>
      <PageAudioSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        urls={audioUrls}
        collectedUrls={collectedUrls}
        onCollect={onCollect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    backgroundColor: colors.surfaceMedium,
  },
  listButton: { marginLeft: 'auto' },
});
