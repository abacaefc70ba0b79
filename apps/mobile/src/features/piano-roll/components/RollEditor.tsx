import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';

import { selectCurrentTrack } from '@/features/selection/selectors';
import { selectCurrentTrackLength } from '@/features/tracker/selectors';
import { useAppSelector } from '@/store/hooks';
import { LIMITS } from '@polyrow/project';
import { colors, getTrackColor, radii, spacing } from '@polyrow/theme';
import { AppText, useDenseTextScale, useMeasuredSize } from '@polyrow/ui';

import { createGeometry } from '../geometry';
import { useRollViewport } from '../hooks/useRollViewport';
import { selectPadRange, selectRollNotes, selectRollTool, selectRollZoom } from '../selectors';
import { NoteCanvas } from './NoteCanvas';
import { RollKeys } from './RollKeys';
import { RollPlayhead } from './RollPlayhead';
import { RollRuler, RULER_HEIGHT } from './RollRuler';
import { VelocityLane } from './VelocityLane';

const GUTTER_WIDTHS = { keys: 44, pads: 76 };
const VELOCITY_HEIGHTS = { regular: 80, low: 50 };
const MIN_REGULAR_HEIGHT = 380;

function EmptyHint() {
  const isEmpty = useAppSelector((state) => selectRollNotes(state).length === 0);
  const tool = useAppSelector(selectRollTool);
  if (!isEmpty) return null;
  return (
    <View style={styles.hintArea}>
      <AppText variant="labelMedium" tone="muted" isDense style={styles.hint}>
        {tool === 'draw' ? 'Tap to draw a note' : 'Choose Draw to add notes'}
      </AppText>
    </View>
  );
}

function VelocityScale({ width, hasRange }: { width: number; hasRange: boolean }) {
  const renderBound = (value: number) => (
    <AppText variant="rowNumber" tone="subtle" isDense>
      {hasRange ? value : ''}
    </AppText>
  );
  return (
    <View aria-hidden style={[styles.velocityScale, { width }]}>
      {renderBound(LIMITS.maxVelocity)}
      <AppText variant="small" tone="muted" isDense>
        Vel
      </AppText>
      {renderBound(0)}
    </View>
  );
}

interface RollEditorProps {
  hasNarrowLanes: boolean;
  /** Lies over the bottom right corner of the lanes. */
  floatingButton: ReactNode;
}

/** The ruler, the keys, the notes and the velocity lane of the selected track. */
export function RollEditor({ hasNarrowLanes, floatingButton }: RollEditorProps) {
  const color = useAppSelector((state) => getTrackColor(selectCurrentTrack(state).colorIndex));
  const lengthRows = useAppSelector(selectCurrentTrackLength);
  const zoom = useAppSelector(selectRollZoom);
  const padRange = useAppSelector(selectPadRange);
  const isFollowSuspended = useSharedValue(false);
  const [size, onLayout] = useMeasuredSize();

  const textScale = useDenseTextScale();

  const isRegular = size.height >= MIN_REGULAR_HEIGHT;
  const gutterWidth = Math.round(GUTTER_WIDTHS[padRange === null ? 'keys' : 'pads'] * textScale);
  const velocityHeight = isRegular ? VELOCITY_HEIGHTS.regular : VELOCITY_HEIGHTS.low;
  const viewport = {
    width: Math.max(0, size.width - gutterWidth),
    height: Math.max(0, size.height - RULER_HEIGHT - velocityHeight),
  };
  const geometry = createGeometry({
    lengthRows,
    zoom,
    textScale,
    hasNarrowLanes,
    viewport,
    padRange,
  });
  const { horizontal, vertical, drawnArea } = useRollViewport(geometry, viewport);
  const layerProps = { geometry, area: drawnArea, color };

  return (
    <View testID="piano-roll" style={styles.editor} onLayout={onLayout}>
      <View style={[styles.ruler, { paddingLeft: gutterWidth }]}>
        <RollRuler {...layerProps} horizontal={horizontal.controls} />
      </View>
      <Animated.ScrollView
        {...vertical.scrollViewProps}
        bounces={false}
        showsVerticalScrollIndicator={false}
        style={styles.lanes}
        contentContainerStyle={styles.laneContent}
      >
        <RollKeys {...layerProps} width={gutterWidth} />
        <Animated.ScrollView
          {...horizontal.scrollViewProps}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
        >
          <NoteCanvas
            {...layerProps}
            horizontal={horizontal.controls}
            vertical={vertical.controls}
            isFollowSuspended={isFollowSuspended}
          />
        </Animated.ScrollView>
      </Animated.ScrollView>
      <View style={[styles.velocity, { height: velocityHeight }]}>
        <VelocityScale width={gutterWidth} hasRange={isRegular} />
        <VelocityLane
          {...layerProps}
          height={velocityHeight}
          scrollOffset={horizontal.controls.offset}
        />
      </View>
      <RollPlayhead
        rowWidth={geometry.rowWidth}
        left={gutterWidth}
        horizontal={horizontal.controls}
        isFollowSuspended={isFollowSuspended}
      />
      <EmptyHint />
      <View style={[styles.floatingButton, { bottom: velocityHeight + spacing.xxs }]}>
        {floatingButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceLow },
  ruler: { height: RULER_HEIGHT },
  lanes: { flex: 1, backgroundColor: colors.background },
  laneContent: { flexDirection: 'row' },
  velocity: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.outlineStrong },
  velocityScale: {
    alignItems: 'center',
    justifyContent: 'space-around',
    borderRightWidth: 1,
    borderRightColor: colors.outlineStrong,
  },
  floatingButton: { position: 'absolute', right: spacing.xs },
  hintArea: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceHigh,
  },
});
