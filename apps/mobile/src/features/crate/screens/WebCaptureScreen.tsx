import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAudioUrl } from '@/services/audio-links';
import { useAppDispatch } from '@/store/hooks';
import { colors, spacing } from '@polyrow/theme';
import { EmptyView, IconButton, NoticeBanner, ScreenLayout } from '@polyrow/ui';

import { collectWebAudio } from '../collect-commands';
import { AddressBar } from '../components/AddressBar';
import { WebPage } from '../components/WebPage';
import { useIsConnected } from '../hooks/useIsConnected';

const OFFLINE_DETAIL = 'Connect to the internet to add sounds from the web.';

export default function WebCaptureScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useIsConnected() === false;
  const [visit, setVisit] = useState<{ url: string; index: number } | null>(null);
  const [shownUrl, setShownUrl] = useState('');
  const [collectedUrls, setCollectedUrls] = useState<string[]>([]);

  async function collectAudio(url: string) {
    if (await dispatch(collectWebAudio(url))) setCollectedUrls((urls) => [...urls, url]);
  }

  function openAddress(url: string) {
    if (isOffline) return;
    if (isAudioUrl(url)) return void collectAudio(url);
    setShownUrl(url);
    setVisit({ url, index: (visit?.index ?? 0) + 1 });
  }

  const header = (
    <View style={styles.header}>
      <AddressBar url={shownUrl} onSubmit={openAddress} />
      <IconButton icon="close" label="Close browser" onPress={() => navigation.goBack()} />
    </View>
  );

  if (visit === null) {
    return (
      <ScreenLayout isNested isScrollable header={header}>
        {isOffline ? (
          <EmptyView
            icon="cloud-offline-outline"
            iconColor={colors.warning}
            title="No connection"
            detail={OFFLINE_DETAIL}
          />
        ) : (
          <EmptyView
            icon="globe-outline"
            iconColor={colors.primaryText}
            title="Find sounds on the web"
            detail="Open a page and tap a link to an audio file. It goes straight into your Crate. Take only what you have the right to use."
          />
        )}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout isNested header={header}>
      {isOffline && (
        <NoticeBanner
          tone="warning"
          icon="cloud-offline-outline"
          title="No connection"
          detail={OFFLINE_DETAIL}
          style={styles.banner}
        />
      )}
      <WebPage
        key={visit.index}
        initialUrl={visit.url}
        collectedUrls={collectedUrls}
        onUrlChange={setShownUrl}
        onCollect={(url) => void collectAudio(url)}
        onRetry={() => openAddress(shownUrl)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
