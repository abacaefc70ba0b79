import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { selectTracks } from '@/features/project/selectors';
import { AddTrackButton } from '@/features/tracks/components/AddTrackButton';
import { useAppSelector } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { AppText, LevelMeter } from '@polyrow/ui';

import { selectSaveStatusText } from '../selectors';
import { SongPositionReadouts } from './SongPositionReadouts';
import { TransportBar, type TransportProps } from './TransportBar';

const MIN_POSITION_WIDTH = 1000;
const MIN_METER_WIDTH = 1200;

interface WideHeaderContentProps extends TransportProps {
  onShowSong: () => void;
}

/** The transport inside the header, with as many extras as the window has room for. */
export function WideHeaderContent({ onShowSong, ...transportProps }: WideHeaderContentProps) {
  const { width } = useWindowDimensions();
  const hasPosition = width >= MIN_POSITION_WIDTH;
  return (
    <>
      <TransportBar
        {...transportProps}
        leadingReadouts={hasPosition && <SongPositionReadouts onPress={onShowSong} />}
        style={hasPosition ? styles.fullTransport : styles.transport}
      />
      {width >= MIN_METER_WIDTH && (
        <View style={styles.extras}>
          <MasterMeter />
          <AddTrackButton label="Track" />
        </View>
      )}
    </>
  );
}

export function ProjectSubtitle() {
  const trackCount = useAppSelector((state) => selectTracks(state).length);
  const saveStatusText = useAppSelector(selectSaveStatusText);
  return (
    <AppText variant="caption" tone="muted" isDense>
      {trackCount} of {LIMITS.trackCount} tracks · {saveStatusText.toLowerCase()}
    </AppText>
  );
}

function MasterMeter() {
  const { status } = usePlaybackStatus();
  const peaks = useDerivedValue<readonly number[]>(() => status.get().masterPeak);
  return (
    <View aria-hidden style={styles.meter}>
      <AppText variant="small" tone="muted" isDense>
        Master
      </AppText>
      <LevelMeter peaks={peaks} orientation="horizontal" channelCount={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { width: 400, flexShrink: 1 },
  fullTransport: { width: 560 },
  extras: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  meter: { width: 120, gap: spacing.xs },
});
