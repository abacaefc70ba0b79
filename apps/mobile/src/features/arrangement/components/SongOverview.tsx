import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect, Text } from 'react-native-svg';

import { usePlaybackStatus } from '@/features/playback/provider';
import { selectPlayingSectionId } from '@/features/playback/selectors';
import { selectProject, selectSongSeconds } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  getSongTimeline,
  getSteps,
  getTrackLengthRows,
  type TimedSection,
  type Track,
} from '@polyrow/project';
import { colors, fontFamilies, getTrackColor, spacing } from '@polyrow/theme';
import { Card, useMeasuredSize } from '@polyrow/ui';

const LABEL_HEIGHT = 20;
const MIN_LABEL_WIDTH = 16;
const MAX_LANE_HEIGHT = 20;
const GAP = 2;

/** From 0, for a track that is silent in the section, to 1, for a note on every fourth row. */
function getNoteDensity({ section, pattern }: TimedSection, track: Track): number {
  if (section.mutedTrackIds.includes(track.id)) return 0;
  const lengthRows = getTrackLengthRows(pattern, track);
  const noteCount = getSteps(pattern, track.id).filter(
    (step) => step.row < lengthRows && step.notes.length > 0,
  ).length;
  return Math.min(1, (4 * noteCount) / lengthRows);
}

interface SongOverviewProps {
  maxHeight: number;
}

export function SongOverview({ maxHeight }: SongOverviewProps) {
  const project = useAppSelector(selectProject);
  const songSeconds = useAppSelector(selectSongSeconds);
  const playingSectionId = useAppSelector(selectPlayingSectionId);
  const [{ width }, handleLayout] = useMeasuredSize();
  const pointsPerSecond = width / songSeconds;
  const laneHeight = Math.min(MAX_LANE_HEIGHT, (maxHeight - LABEL_HEIGHT) / project.tracks.length);
  const height = LABEL_HEIGHT + laneHeight * project.tracks.length;

  function drawSection(entry: TimedSection, sectionIndex: number) {
    const x = entry.startSeconds * pointsPerSecond;
    const sectionWidth = Math.max(1, entry.durationSeconds * pointsPerSecond - GAP);
    const isDimmed = playingSectionId !== null && playingSectionId !== entry.section.id;
    const lanes = project.tracks.map((track, trackIndex) => {
      const density = getNoteDensity(entry, track);
      return (
        <Rect
          key={`${sectionIndex} ${track.id}`}
          x={x}
          y={LABEL_HEIGHT + trackIndex * laneHeight}
          width={sectionWidth}
          height={laneHeight - Math.min(GAP, laneHeight / 4)}
          rx={2}
          fill={
            density === 0 ? colors.foreground : getTrackColor(track.muted ? -1 : track.colorIndex)
          }
          fillOpacity={density === 0 ? 0.05 : (0.55 + 0.45 * density) * (isDimmed ? 0.6 : 1)}
        />
      );
    });
    const label = sectionWidth >= MIN_LABEL_WIDTH && (
      <Text
        key={sectionIndex}
        x={x + GAP}
        y={12}
        fontFamily={fontFamilies.mono}
        fontSize={11}
        fill={isDimmed ? colors.foregroundSubtle : colors.foregroundMuted}
      >
        {sectionIndex + 1}
      </Text>
    );
    return [label, ...lanes];
  }

  return (
    <Card variant="inset" accessible role="img" aria-label="Song overview" style={styles.card}>
      <View onLayout={handleLayout} style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {getSongTimeline(project).flatMap(drawSection)}
          </Svg>
        )}
        <SongPlayhead pointsPerSecond={pointsPerSecond} />
      </View>
    </Card>
  );
}

function SongPlayhead({ pointsPerSecond }: { pointsPerSecond: number }) {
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
