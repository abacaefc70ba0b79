import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  formatCount,
  getSteps,
  getTrackLengthRows,
  LIMITS,
  setPatternTrackLength,
  setTrackLength,
} from '@polyrow/project';
import { colors, getTrackColor, sizes, spacing } from '@polyrow/theme';
import { AppText, Card, NumberStepper, Switch, useMeasuredSize } from '@polyrow/ui';

const BEATS_PER_BAR = 4;
const ROWS_PER_SEGMENT = 4;
const SEGMENT_COUNT = LIMITS.rowCount / ROWS_PER_SEGMENT;

function describeLength(rowCount: number, rowsPerBeat: number): string {
  const beatCount = rowCount / rowsPerBeat;
  return beatCount % BEATS_PER_BAR === 0
    ? formatCount(beatCount / BEATS_PER_BAR, 'bar')
    : formatCount(Number(beatCount.toFixed(2)), 'beat');
}

export function TrackLengthCard() {
  const { applyEdit, gestureProps } = useProjectEditor();
  const track = useAppSelector(selectCurrentTrack);
  const pattern = useAppSelector(selectCurrentPattern);
  const [{ width }, handleLayout] = useMeasuredSize();
  const rowCount = getTrackLengthRows(pattern, track);
  const isOverridden = track.id in pattern.lengthRowsByTrackId;
  const hiddenStepCount = getSteps(pattern, track.id).filter((step) => step.row >= rowCount).length;

  const changeOverride = (value: number | null) =>
    applyEdit('Track length', (project) =>
      setPatternTrackLength(project, pattern.id, track.id, value),
    );
  const changeLength = (value: number) =>
    isOverridden
      ? changeOverride(value)
      : applyEdit('Track length', (project) => setTrackLength(project, track.id, value));
  const changeLengthAt = ({ x }: { x: number }) =>
    changeLength(ROWS_PER_SEGMENT * Math.max(1, Math.ceil((x / width) * SEGMENT_COUNT)));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onStart(gestureProps.onChangeStart)
    .onUpdate(changeLengthAt)
    .onEnd(gestureProps.onChangeEnd);
  const tap = Gesture.Tap().runOnJS(true).onStart(changeLengthAt);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
          <View aria-hidden onLayout={handleLayout} style={styles.ruler}>
            <View style={styles.labels}>
              <AppText variant="label" isDense>
                Length
              </AppText>
              <AppText variant="caption" tone="muted" isDense>
                {describeLength(rowCount, pattern.rowsPerBeat)}
              </AppText>
            </View>
            <View style={styles.segments}>
              {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
                <View
                  key={index}
                  style={[
                    styles.segment,
                    index * ROWS_PER_SEGMENT < rowCount && {
                      backgroundColor: getTrackColor(track.colorIndex),
                    },
                  ]}
                />
              ))}
            </View>
          </View>
        </GestureDetector>
        <NumberStepper
          label="Rows"
          accessibilityLabel="Track length"
          value={rowCount}
          min={1}
          max={LIMITS.rowCount}
          onChange={changeLength}
          {...gestureProps}
          style={styles.stepper}
        />
      </View>
      <View style={styles.row}>
        <AppText
          variant="caption"
          tone={hiddenStepCount > 0 ? 'warning' : 'muted'}
          style={styles.overrideLabel}
        >
          {hiddenStepCount > 0 &&
            `${hiddenStepCount} later ${hiddenStepCount === 1 ? 'step is' : 'steps are'} hidden`}
        </AppText>
        <AppText aria-hidden variant="caption" tone="muted" isDense>
          Only in this pattern
        </AppText>
        <Switch
          label="Length only in this pattern"
          value={isOverridden}
          onChange={(isOn) => changeOverride(isOn ? rowCount : null)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingLeft: spacing.md, paddingRight: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  ruler: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'space-around' },
  labels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  segments: { flexDirection: 'row', gap: spacing.xxs },
  segment: { flex: 1, height: 14, borderRadius: 2, backgroundColor: colors.surfaceSelected },
  stepper: { width: 136 },
  overrideLabel: { flex: 1 },
});
