import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, Text } from 'react-native-svg';

import { usePlaybackStatus } from '@/features/playback/provider';
import { selectPendingCue, selectPlayingSectionId } from '@/features/playback/selectors';
import { selectSongSeconds, selectTracks } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { colors, fontFamilies, getTrackColor, spacing, withOpacity } from '@polyrow/theme';
import { Card, DeferredRender, useMeasuredSize } from '@polyrow/ui';

import {
  createLanePaths,
  getBlockWidth,
  listSectionLabels,
  type SectionSpan,
} from '../overview-lane';
import { selectNoteDensities, selectSectionSpans } from '../selectors';

const LABEL_HEIGHT = 20;
const MAX_LANE_HEIGHT = 20;
const MARKER_OUTSET = 2;

interface SongOverviewProps {
  maxHeight: number;
}

interface TimeScaleProps {
  pointsPerSecond: number;
}

export function SongOverview({ maxHeight }: SongOverviewProps) {
  const tracks = useAppSelector(selectTracks);
  const spans = useAppSelector(selectSectionSpans);
  const densities = useAppSelector(selectNoteDensities);
  const songSeconds = useAppSelector(selectSongSeconds);
  const [{ width }, handleLayout] = useMeasuredSize();
  const pointsPerSecond = width / songSeconds;
  const laneHeight = Math.min(MAX_LANE_HEIGHT, (maxHeight - LABEL_HEIGHT) / tracks.length);
  const height = LABEL_HEIGHT + laneHeight * tracks.length;

  return (
    <Card variant="inset" accessible role="img" aria-label="Song overview" style={styles.card}>
      <View onLayout={handleLayout} style={{ height }}>
        {width > 0 && (
          <DeferredRender>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <SectionNumbers spans={spans} pointsPerSecond={pointsPerSecond} width={width} />
              {tracks.map((track, trackIndex) => (
                <TrackLane
                  key={track.id}
                  spans={spans}
                  densities={densities}
                  trackIndex={trackIndex}
                  color={getTrackColor(track.muted ? -1 : track.colorIndex)}
                  height={laneHeight}
                  pointsPerSecond={pointsPerSecond}
                />
              ))}
            </Svg>
          </DeferredRender>
        )}
        <IdleSectionShades pointsPerSecond={pointsPerSecond} />
        <QueuedSectionMarker pointsPerSecond={pointsPerSecond} />
        <SongPlayhead pointsPerSecond={pointsPerSecond} />
      </View>
    </Card>
  );
}

interface SectionScaleProps extends TimeScaleProps {
  spans: SectionSpan[];
}

interface TrackLaneProps extends SectionScaleProps {
  /** From selectNoteDensities. */
  densities: number[][];
  trackIndex: number;
  color: string;
  height: number;
}

function TrackLane({
  spans,
  densities,
  trackIndex,
  color,
  height,
  pointsPerSecond,
}: TrackLaneProps) {
  const trackDensities = densities.map((sectionDensities) => sectionDensities[trackIndex] ?? 0);
  const geometry = { top: LABEL_HEIGHT + trackIndex * height, height, pointsPerSecond };
  return createLanePaths(spans, trackDensities, color, geometry).map((path) => (
    <Path key={path.fillOpacity} {...path} />
  ));
}

function SectionNumbers({ spans, pointsPerSecond, width }: SectionScaleProps & { width: number }) {
  const playingSectionId = useAppSelector(selectPlayingSectionId);
  return listSectionLabels(spans, pointsPerSecond, width).map(({ sectionId, text, left }) => {
    const isDimmed = playingSectionId !== null && playingSectionId !== sectionId;
    return (
      <Text
        key={sectionId}
        x={left}
        y={12}
        fontFamily={fontFamilies.mono}
        fontSize={11}
        fill={isDimmed ? colors.foregroundSubtle : colors.foregroundMuted}
      >
        {text}
      </Text>
    );
  });
}

/** Dims the lanes before and after the playing section, so that playback redraws no lane. */
function IdleSectionShades({ pointsPerSecond }: TimeScaleProps) {
  const entry = useAppSelector((state) =>
    selectSectionSpans(state).find(({ section }) => section.id === selectPlayingSectionId(state)),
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

function QueuedSectionMarker({ pointsPerSecond }: TimeScaleProps) {
  const span = useAppSelector((state) => {
    const cue = selectPendingCue(state);
    if (cue?.kind !== 'section') return undefined;
    return selectSectionSpans(state).find(({ section }) => section.id === cue.sectionId);
  });
  if (span === undefined) return null;
  const left = span.startSeconds * pointsPerSecond - MARKER_OUTSET;
  const width = getBlockWidth(span, pointsPerSecond) + 2 * MARKER_OUTSET;
  return <View style={[styles.queuedMarker, { left, width }]} />;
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
  queuedMarker: {
    position: 'absolute',
    top: LABEL_HEIGHT - MARKER_OUTSET,
    bottom: 0,
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: colors.warning,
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
