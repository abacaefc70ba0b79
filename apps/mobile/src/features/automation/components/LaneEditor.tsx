import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { selectTracks } from '@/features/project/selectors';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  denormalizeParameterValue,
  formatParameterValue,
  getTrackLengthRows,
  normalizeParameterValue,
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
  type BreakpointGraphProps,
  type ChangeBoundaryProps,
} from '@polyrow/ui';

export type LaneScope = 'pattern' | 'track';

const SCOPE_OPTIONS = [
  { value: 'pattern', label: 'This pattern' },
  { value: 'track', label: 'All patterns' },
] as const;
const TOOLS = [{ mode: 'draw', icon: 'pencil-outline', label: 'Draw' }] as const;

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
  const { status } = usePlaybackStatus();
  const isWide = useLayoutClass() === 'wide';
  const track = useAppSelector(selectCurrentTrack);
  const trackIndex = useAppSelector((state) =>
    selectTracks(state).indexOf(selectCurrentTrack(state)),
  );
  const pattern = useAppSelector(selectCurrentPattern);
  const isUsingTrackPoints = trackPoints.length > 0 && playedPoints === trackPoints;
  const [scope, setScope] = useState<LaneScope>(isUsingTrackPoints ? 'track' : 'pattern');
  const [mode, setMode] = useState<BreakpointGraphProps['mode']>('edit');

  const patternId = pattern.id;
  const playhead = useDerivedValue(() => {
    const current = status.get();
    return current.isPlaying && current.patternId === patternId
      ? (current.trackRows[trackIndex] ?? -1)
      : -1;
  });

  const rowCount = getTrackLengthRows(pattern, track);
  const points = scope === 'track' && trackPoints.length > 0 ? trackPoints : playedPoints;
  const visiblePoints = points.filter(({ row }) => row < rowCount);

  const changePoints: BreakpointGraphProps['onChange'] = (graphPoints) => {
    const editedPoints = graphPoints.map(({ x, y }) => ({
      row: Math.min(Math.round(x), rowCount - 1),
      value: denormalizeParameterValue(definition, y),
    }));
    onChange(scope, [...editedPoints, ...points.slice(visiblePoints.length)]);
  };

  return (
    <>
      <View style={styles.graph}>
        <BreakpointGraph
          label={label}
          points={visiblePoints.map(({ row, value }) => ({
            x: row,
            y: normalizeParameterValue(definition, value),
          }))}
          xMax={rowCount}
          xStep={1}

          mode={mode}
          color={getTrackColor(track.colorIndex)}
          height={isWide ? 280 : 132}
          formatX={(row) => String(Math.round(row)).padStart(2, '0')}
          formatY={(position) =>
            formatParameterValue(definition, denormalizeParameterValue(definition, position))
          }
          playhead={playhead}
          onChange={changePoints}
          {...gestureProps}
        />
        {visiblePoints.length === 0 && (
          <View style={styles.hint}>
            <AppText variant="detail" tone="subtle">
              Tap to add a point, or draw with the pencil.
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.toolbar}>
        <SegmentedControl
          label="Where edits apply"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
          style={styles.scope}
        />
        {TOOLS.map((tool) => (
          <IconButton
            key={tool.mode}
            icon={tool.icon}
            label={tool.label}
            isSelected={mode === tool.mode}
            color={mode === tool.mode ? colors.primaryText : undefined}
            onPress={() => setMode(mode === tool.mode ? 'edit' : tool.mode)}
          />
        ))}
        <IconButton icon="trash-outline" label="Remove lane" onPress={onRemove} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  graph: { backgroundColor: colors.backgroundInset },
  hint: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  scope: { flex: 1 },
});
