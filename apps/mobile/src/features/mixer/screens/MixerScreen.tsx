import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { trackSelected } from '@/features/selection/selection-slice';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useNoteKeys } from '@/features/shortcuts/hooks/useNoteKeys';
import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { moveCursorByTracks } from '@/features/tracker/commands/cursor-commands';
import { toggleMute, toggleSolo } from '@/features/tracker/commands/track-commands';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { colors, sizes, spacing } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

import type { BusRef } from '../channels';
import { ChannelPanel } from '../components/ChannelPanel';
import { BusRow } from '../components/strips/BusRow';
import type { StripDetail } from '../components/strips/ChannelStrip';
import { StripRow } from '../components/strips/StripRow';

const MIN_SIDE_PANEL_WINDOW_WIDTH = 1000;
const LANDSCAPE_PANEL_WIDTH = 350;

/** stripHeight is the window's height without the panel that may lie under the strips. */
function getStripDetail(stripHeight: number, isWide: boolean): StripDetail {
  if (isWide && stripHeight >= 900) return 'full';
  return stripHeight >= 520 ? 'regular' : 'minimal';
}

function useMixerShortcuts(onTrackChange: () => void): void {
  const { dispatch, getState } = useAppStore();
  const isFocused = useIsFocused();
  const selectNeighbor = (trackCount: number) => {
    dispatch(moveCursorByTracks(trackCount));
    onTrackChange();
  };
  useNoteKeys({ isEnabled: isFocused });
  useShortcutHandlers(
    {
      moveLeft: () => selectNeighbor(-1),
      moveRight: () => selectNeighbor(1),
      toggleMute: () => dispatch(toggleMute(selectCurrentTrack(getState()))),
      toggleSolo: () => dispatch(toggleSolo(selectCurrentTrack(getState()))),
    },
    isFocused,
  );
}

export default function MixerScreen() {
  const { dispatch } = useAppStore();
  const { width, height } = useWindowDimensions();
  const layoutClass = useLayoutClass();
  const trackId = useAppSelector((state) => selectCurrentTrack(state).id);
  const [selectedBus, setSelectedBus] = useState<BusRef | null>(null);
  useMixerShortcuts(() => setSelectedBus(null));

  function selectTrack(selectedId: string) {
    dispatch(trackSelected(selectedId));
    setSelectedBus(null);
  }

  const isShort = layoutClass === 'short';
  const hasSidePanel = isShort || width >= MIN_SIDE_PANEL_WINDOW_WIDTH;
  const strips = (
    <StripRow
      detail={getStripDetail(hasSidePanel ? height : height - 180, layoutClass === 'wide')}
      selectedTrackId={selectedBus === null ? trackId : null}
      onSelect={selectTrack}
    />
  );
  const buses = <BusRow selectedBus={selectedBus} onSelect={setSelectedBus} />;
  const panel = (
    <ChannelPanel
      channel={selectedBus ?? { kind: 'track', trackId }}
      chainLayout={hasSidePanel && !isShort ? 'list' : 'tiles'}
    />
  );

  if (!hasSidePanel) {
    return (
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View style={styles.console}>
          {strips}
          {buses}
        </View>
        <View style={styles.bottomPanel}>{panel}</View>
      </ScrollView>
    );
  }
  return (
    <View style={styles.columns}>
      <ScrollView bounces={false} style={styles.mainColumn} contentContainerStyle={styles.console}>
        {strips}
        {!isShort && buses}
      </ScrollView>
      <ScrollView
        style={[styles.sidePanel, { width: isShort ? LANDSCAPE_PANEL_WIDTH : sizes.inspector }]}
      >
        {isShort && <View style={styles.sideBuses}>{buses}</View>}
        {panel}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  console: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.sm },
  bottomPanel: {
    backgroundColor: colors.surfaceLow,
    borderTopWidth: 1,
    borderTopColor: colors.outlineStrong,
  },
  columns: { flex: 1, flexDirection: 'row' },
  mainColumn: { flex: 1 },
  sidePanel: {
    flexGrow: 0,
    backgroundColor: colors.surfaceLow,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineStrong,
  },
  sideBuses: { paddingTop: spacing.sm },
});
