import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { usePlayheadRow } from '@/features/tracker/hooks/usePlayheadRow';
import { selectCurrentTrackIndex } from '@/features/tracker/selectors';
import { formatRow } from '@/features/tracker/value-format';
import { useAppSelector } from '@/store/hooks';
import {
  denormalizeParameterValue,
  formatParameterValue,
  getTrackLengthRows,
  type AutomationPoint,
  type ParameterDefinition,
} from '@polyrow/project';
import { colors, getTrackColor, spacing } from '@polyrow/theme';
import {
  AppText,
  BreakpointGraph,
  IconButton,
  SegmentedControl,
  useLayoutClass,
  type ChangeBoundaryProps,
  type Point,
} from '@polyrow/ui';

import { useLaneShortcuts } from '../hooks/useLaneShortcuts';
import { getValueStep, listGraphPoints } from '../lane-points';
import { PointControls } from './PointControls';

export type LaneScope = 'pattern' | 'track';

const SCOPE_OPTIONS = [
  { value: 'pattern', label: 'This pattern' },
  { value: 'track', label: 'All patterns' },
] as const;
const MIN_GRAPH_HEIGHTS = { compact: 148, short: 132, wide: 240 };

interface LaneEditorProps extends ChangeBoundaryProps {
  label: string;
  definition: ParameterDefinition;
  trackPoints: AutomationPoint[];
  /** The pattern's own points, or else trackPoints. */
  playedPoints: AutomationPoint[];
  onChange: (scope: LaneScope, points: AutomationPoint[]) => void;
  onRemove: () => void;
}

/** The graph and tools for a lane of the selected track in the selected pattern. */
export function LaneEditor(props: LaneEditorProps) {
  const { label, definition, trackPoints, playedPoints, onChange, onRemove, ...gestureProps } =
    props;
  const graphHeight = MIN_GRAPH_HEIGHTS[useLayoutClass()];
  const track = useAppSelector(selectCurrentTrack);
  const pattern = useAppSelector(selectCurrentPattern);
  const isUsingTrackPoints = trackPoints.length > 0 && playedPoints === trackPoints;
  const [scope, setScope] = useState<LaneScope>(isUsingTrackPoints ? 'track' : 'pattern');
  const [isDrawing, setIsDrawing] = useState(false);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const playhead = usePlayheadRow(useAppSelector(selectCurrentTrackIndex));

  const rowCount = getTrackLengthRows(pattern, track);
  const points = scope === 'track' && trackPoints.length > 0 ? trackPoints : playedPoints;
  const graphPoints = listGraphPoints(points, definition, rowCount);
  const selectedIndex = Math.min(requestedIndex, graphPoints.length - 1);

  const formatY = (y: number) =>
    formatParameterValue(definition, denormalizeParameterValue(definition, y));
  const changePoints = (nextPoints: Point[]) => {
    const editedPoints = nextPoints.map(({ x, y }) => ({
      row: Math.min(Math.round(x), rowCount - 1),
      value: denormalizeParameterValue(definition, y),
    }));
    onChange(scope, [...editedPoints, ...points.slice(graphPoints.length)]);
  };

  const lane = {
    points: graphPoints,
    selectedIndex,
    rowCount,
    valueStep: getValueStep(definition),
    onChange: changePoints,
    onSelect: setRequestedIndex,
  };
  useLaneShortcuts(lane);

  return (
    <>
      <View style={styles.graph}>
        <View aria-hidden style={styles.range}>
          {[1, 0].map((y) => (
            <AppText key={y} variant="rowNumber" tone="subtle" isDense>
              {formatY(y)}
            </AppText>
          ))}
        </View>
        <BreakpointGraph
          label={label}
          points={graphPoints}
          xMax={rowCount}
          mode={isDrawing ? 'draw' : 'edit'}
          color={getTrackColor(track.colorIndex)}
          height={graphHeight}
          selectedIndex={selectedIndex}
          onSelect={setRequestedIndex}
          formatX={formatRow}
          formatY={formatY}
          playhead={playhead}
          onChange={changePoints}
          {...gestureProps}
        />
        {graphPoints.length === 0 && (
          <View style={styles.hint}>
            <AppText variant="detail" tone="subtle" style={styles.hintText}>
              {isDrawing ? 'Drag across to draw.' : 'Tap to add a point, or draw with the pencil.'}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.toolbar}>
        <PointControls lane={lane} formatY={formatY} {...gestureProps} />
        <View style={styles.laneControls}>
          <SegmentedControl
            label="Where edits apply"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
            style={styles.scope}
          />
          <IconButton
            icon="pencil-outline"
            label="Draw"
            isSelected={isDrawing}
            color={isDrawing ? colors.primaryText : undefined}
            onPress={() => setIsDrawing(!isDrawing)}
          />
          <IconButton icon="trash-outline" label="Remove lane" onPress={onRemove} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  graph: { flexGrow: 1, backgroundColor: colors.backgroundInset },
  range: {
    ...StyleSheet.absoluteFill,
    top: spacing.xs,
    right: spacing.sm,
    bottom: spacing.xl,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  hint: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hintText: { paddingHorizontal: spacing.lg, textAlign: 'center' },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  laneControls: {
    flexGrow: 1,
    flexBasis: 300,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  scope: { flex: 1, maxWidth: 320 },
});
