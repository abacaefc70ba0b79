import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { selectProject } from '@/features/project/selectors';
import { MuteSoloToggles } from '@/features/tracks/components/MuteSoloToggles';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { findInstrument } from '@polyrow/project';
import { colors, spacing, withOpacity } from '@polyrow/theme';
import { AppText, Icon, PressableBase } from '@polyrow/ui';

import { placeCursor } from '../../commands/cursor-commands';
import type { ColumnLayout } from '../../grid-layout';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useDeferredTrackLength } from '../../hooks/useDeferredTrackLength';
import type { GridTrack } from '../../hooks/useGridTracks';
import { getGridTrackColor } from '../../track-color';
import { TrackLevelBar } from './TrackLevelBar';

interface TrackColumnHeaderProps {
  track: GridTrack;
  trackIndex: number;
  isSelected: boolean;
  layout: ColumnLayout;
  onOpenSettings: () => void;
}

export function TrackColumnHeader(props: TrackColumnHeaderProps) {
  const { track, trackIndex, isSelected, layout, onOpenSettings } = props;
  const dispatch = useAppDispatch();
  const lengthRows = useDeferredTrackLength(track);
  const instrumentName = useAppSelector(
    (state) => findInstrument(selectProject(state), track.instrumentId)?.name,
  );
  const columnStyle = useColumnStyle(layout);
  const color = getGridTrackColor(track);
  const isNarrow = layout.commandSlotCount === 0;

  return (
    <Animated.View style={[styles.header, { borderTopColor: color }, columnStyle]}>
      {isSelected && (
        <LinearGradient
          colors={[withOpacity(color, 0.2), withOpacity(color, 0.05)]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PressableBase
        aria-label={`Track ${track.name}, ${lengthRows} rows${track.muted ? ', muted' : ''}${track.solo ? ', solo' : ''}`}
        aria-selected={isSelected}
        accessibilityHint={isSelected ? 'Opens the track settings' : 'Selects the track'}
        hasPressScale={false}
        onPress={() =>
          isSelected ? onOpenSettings() : dispatch(placeCursor(trackIndex, { field: 'note' }))
        }
        style={[styles.summary, isNarrow && styles.narrowSummary]}
      >
        <AppText variant={isSelected ? 'label' : 'captionStrong'} color={color} isDense>
          {track.name}
        </AppText>
        <View style={styles.details}>
          {isNarrow && track.solo ? (
            <Icon name="headset" size={12} color={colors.primaryText} />
          ) : (
            <Icon name="repeat" size={12} color={colors.foregroundSubtle} />
          )}
          <AppText variant="rowNumber" tone="muted" isDense style={styles.length}>
            {lengthRows}
          </AppText>
          {isSelected && (
            <AppText variant="small" tone="muted" isDense style={styles.instrument}>
              {instrumentName}
            </AppText>
          )}
        </View>
        <TrackLevelBar trackIndex={trackIndex} color={color} />
      </PressableBase>
      {!isNarrow && <MuteSoloToggles track={track} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    bottom: 0,
    flexDirection: 'row',
    overflow: 'hidden',
    borderTopWidth: 2,
    borderRightWidth: 1,
    borderRightColor: colors.outline,
  },
  summary: { flex: 1, justifyContent: 'flex-end', paddingLeft: 10, paddingBottom: 5 },
  narrowSummary: { paddingLeft: 6 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 3, marginBottom: spacing.xxs },
  length: { flexShrink: 0 },
  instrument: { flexShrink: 1, marginLeft: spacing.xxs },
});
