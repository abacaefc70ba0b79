import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, Text } from 'react-native-svg';

import { usePlaybackStatus } from '@/features/playback/provider';
import { selectPlayingSectionId } from '@/features/playback/selectors';
import { selectSongSeconds, selectTracks } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import type { Track } from '@polyrow/project';
import { colors, fontFamilies, spacing, withOpacity } from '@polyrow/theme';
import { Card, useMeasuredSize } from '@polyrow/ui';

import { BLOCK_GAP, createLanePaths, getBlockWidth, type LaneGeometry } from '../overview-lane';
import { selectSongTimeline } from '../selectors';

const LABEL_HEIGHT = 20;
const MIN_LABEL_WIDTH = 16;
const MAX_LANE_HEIGHT = 20;

interface SongOverviewProps {
  maxHeight: number;
}

interface TimeScaleProps {
  pointsPerSecond: number;
}

export function SongOverview({ maxHeight }: SongOverviewProps) {
  const tracks = useAppSelector(selectTracks);
  const songSeconds = useAppSelector(selectSongSeconds);
  const [{ width }, handleLayout] = useMeasuredSize();
  const pointsPerSecond = width / songSeconds;
  const laneHeight = Math.min(MAX_LANE_HEIGHT, (maxHeight - LABEL_HEIGHT) / tracks.length);
  const height = LABEL_HEIGHT + laneHeight * tracks.length;

  return (
    <Card variant="inset" accessible role="img" aria-label="Song overview" style={styles.card}>
      <View onLayout={handleLayout} style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <SectionNumbers pointsPerSecond={pointsPerSecond} />

            {tracks.map((track, trackIndex) => (
              <TrackLane
                key={track.id}
                track={track}
                top={LABEL_HEIGHT + trackIndex * laneHeight}
                height={laneHeight}
                pointsPerSecond={pointsPerSecond}
              />
            ))}
          </Svg>
        )}
        <IdleSectionShades pointsPerSecond={pointsPerSecond} />
        <SongPlayhead pointsPerSecond={pointsPerSecond} />
      </View>
    </Card>
  );
}

function TrackLane({ track, top, height, pointsPerSecond }: LaneGeometry & { track: Track }) {
  const timeline = useAppSelector(selectSongTimeline);
  return createLanePaths(timeline, track, { top, height, pointsPerSecond }).map((path) => (
    <Path key={path.fillOpacity} {...path} />
  ));
}

function SectionNumbers({ pointsPerSecond }: TimeScaleProps) {
  const timeline = useAppSelector(selectSongTimeline);
  const playingSectionId = useAppSelector(selectPlayingSectionId);
  return timeline.map((entry, sectionIndex) => {
    if (getBlockWidth(entry, pointsPerSecond) < MIN_LABEL_WIDTH) return null;
    const isDimmed = playingSectionId !== null && playingSectionId !== entry.section.id;
    return (
      <Text
        key={entry.section.id}
        x={entry.startSeconds * pointsPerSecond + BLOCK_GAP}
        y={12}
        fontFamily={fontFamilies.mono}
        fontSize={11}
        fill={isDimmed ? colors.foregroundSubtle : colors.foregroundMuted}
      >
        {sectionIndex + 1}
      </Text>
    );
  });
}

/** Dims the lanes before and after the playing section, so that playback redraws no lane. */
function IdleSectionShades({ pointsPerSecond }: TimeScaleProps) {
  const entry = useAppSelector((state) =>
    selectSongTimeline(state).find(({ section }) => section.id === selectPlayingSectionId(state)),
  );
  if (entry === undefined) return null;
  const start = entry.startSeconds * pointsPerSecond;
  const end = start + getBlockWidth(entry, pointsPerSecond);
  return (
    <>
      <View style={[styles.shade, { left: 0, width: start }]} />
      <View style={[styles.shade, { left: end, right: 0 }]} />
    </>
  );
}

function SongPlayhead({ pointsPerSecond }: TimeScaleProps) {
  const { status } = usePlaybackStatus();
  const animatedStyle = useAnimatedStyle(() => {
    const { isPlaying, sectionId, songSeconds } = status.get();
    return {
      opacity: isPlaying && sectionId !== null ? 1 : 0,
      transform: [{ translateX: songSeconds * pointsPerSecond }],
    };
  });
  return (
    <Animated.View style={[styles.playhead, animatedStyle]}>
      <View style={styles.playheadTip} />
      <View style={styles.playheadLine} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  shade: {
    position: 'absolute',
    top: LABEL_HEIGHT,
    bottom: 0,
    backgroundColor: withOpacity(colors.backgroundInset, 0.4),
  },
  playhead: { position: 'absolute', top: 6, bottom: -2, left: -6, width: 12, alignItems: 'center' },
  playheadTip: {
    borderTopWidth: 8,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderColor: 'transparent',
    borderTopColor: colors.primaryText,
  },
  playheadLine: { flex: 1, width: 2, marginTop: -2, backgroundColor: colors.primaryText },
});
