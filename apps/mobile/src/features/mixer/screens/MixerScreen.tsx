import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { ChannelRef } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

import type { BusRef } from '../channels';
import { ChannelPanel } from '../components/ChannelPanel';
import { ChannelToneCard } from '../components/ChannelToneCard';
import { BusRow } from '../components/strips/BusRow';
import type { StripDetail } from '../components/strips/ChannelStrip';
import { StripRow } from '../components/strips/StripRow';
import { useMixerShortcuts } from '../hooks/useMixerShortcuts';

const MIN_SIDE_PANEL_WINDOW_WIDTH = 1000;
const LANDSCAPE_PANEL_WIDTH = 350;
const BOTTOM_PANEL_HEIGHT = 180;

/** stripHeight is the window's height without the panel that may lie under the strips. */
function getStripDetail(stripHeight: number, isWide: boolean): StripDetail {
  if (isWide && stripHeight >= 900) return 'full';
  return stripHeight >= 520 ? 'regular' : 'minimal';
}

export default function MixerScreen() {
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const layoutClass = useLayoutClass();
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const [selectedBus, setSelectedBus] = useState<BusRef | null>(null);
  const channel: ChannelRef = selectedBus ?? { kind: 'track', trackId };

  function selectTrack(selectedId: string) {
    dispatch(trackSelected(selectedId));
    setSelectedBus(null);
  }

  useMixerShortcuts(channel, (nextChannel) =>
    nextChannel.kind === 'track' ? selectTrack(nextChannel.trackId) : setSelectedBus(nextChannel),
  );

  const isShort = layoutClass === 'short';
  const hasInspector = !isShort && width >= MIN_SIDE_PANEL_WINDOW_WIDTH;
  const hasSidePanel = isShort || hasInspector;
  const detail = getStripDetail(
    hasSidePanel ? height : height - BOTTOM_PANEL_HEIGHT,
    layoutClass === 'wide',
  );
  const isCramped = detail === 'minimal' && !hasSidePanel;
  const buses = <BusRow selectedBus={selectedBus} onSelect={setSelectedBus} />;
  const sidePanelStyle = [
    styles.sidePanel,
    { width: isShort ? LANDSCAPE_PANEL_WIDTH : sizes.inspector },
  ];

  // One tree for every layout, so that rotation keeps the strips' scroll position and open sheets.
  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.page, hasSidePanel && styles.row]}>
      <View
        style={[
          styles.console,
          isCramped && styles.crampedConsole,
          hasSidePanel && styles.mainColumn,
        ]}
      >
        <StripRow
          detail={detail}
          selectedTrackId={selectedBus === null ? trackId : null}
          onSelect={selectTrack}
        />
        {!isShort && buses}
      </View>
      <View style={hasSidePanel ? sidePanelStyle : styles.bottomPanel}>
        {isShort && <View style={styles.sideBuses}>{buses}</View>}
        <ChannelPanel
          channel={channel}
          chainLayout={hasInspector ? 'list' : 'tiles'}
          hasChainTitle={!isCramped}
        />
        {hasInspector && <ChannelToneCard channel={channel} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  console: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  crampedConsole: { gap: spacing.xs, paddingVertical: spacing.xxs },
  mainColumn: { flexShrink: 1, flexBasis: 0 },
  bottomPanel: {
    backgroundColor: colors.surfaceLow,
    borderTopWidth: 1,
    borderTopColor: colors.outlineStrong,
  },
  sidePanel: {
    backgroundColor: colors.surfaceLow,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineStrong,
  },
  sideBuses: { paddingTop: spacing.sm },
});
