import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { useAppDispatch } from '@/store/hooks';
import { insertSlice, LIMITS, removeSlice, sliceEvenly, type FrameRange } from '@polyrow/project';
import { sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  LabelButton,
  SegmentedControl,
  Select,
  Slider,
  useDenseTextScale,
} from '@polyrow/ui';

import { sliceByTransients } from '../sampler-commands';
import { DEFAULT_SENSITIVITY, type SamplerView } from '../sampler-view';
import { ControlRow } from './ControlRow';
import { LoopLengthStepper } from './LoopLengthStepper';

const METHODS = [
  { value: 'transient', label: 'Transient' },
  { value: 'grid', label: 'Beat grid' },
  { value: 'manual', label: 'By hand' },
] as const;

const GRID_DIVISIONS = [
  { beats: 4, label: 'Bar' },
  { beats: 2, label: '1/2 note' },
  { beats: 1, label: '1/4 note' },
  { beats: 1 / 2, label: '1/8 note' },
  { beats: 1 / 3, label: '1/8 triplet' },
  { beats: 1 / 4, label: '1/16 note' },
  { beats: 1 / 8, label: '1/32 note' },
];
const MIN_METHODS_WIDTH = 204;
const MIN_GRID_CONTROL_WIDTH = 120;
const DEFAULT_DIVISION_BEATS = 1 / 4;

interface SlicingControlsProps {
  view: SamplerView;
  sliceIndex: number;
  /** The selected slice, or the trim while there are no slices. */
  selection: FrameRange;
  markerSteppers: ReactNode;
  loopBeats: number;
  onLoopBeatsChange: (beats: number) => void;
}

export function SlicingControls(props: SlicingControlsProps) {
  const { view, sliceIndex, selection, loopBeats } = props;
  const { instrumentId, state } = view;
  const dispatch = useAppDispatch();
  const { applyEditToAllPatterns } = useProjectEditor();
  const textScale = useDenseTextScale();
  const [method, setMethod] = useState<(typeof METHODS)[number]['value']>('transient');
  const [sensitivity, setSensitivity] = useState(DEFAULT_SENSITIVITY);
  const [isDetecting, setIsDetecting] = useState(false);
  const [chosenDivisionBeats, setChosenDivisionBeats] = useState(DEFAULT_DIVISION_BEATS);

  const countGridSlices = (beats: number) => Math.max(1, Math.round(loopBeats / beats));
  const divisionOptions = GRID_DIVISIONS.map(({ beats, label }) => ({
    value: beats,
    label,
    detail: `${countGridSlices(beats)} of ${LIMITS.sliceCount} slices`,
    isDisabled: countGridSlices(beats) > LIMITS.sliceCount,
  }));
  // The chosen division, or the finest one that stays within the limit.
  const divisionBeats =
    divisionOptions
      .filter(({ value, isDisabled }) => value >= chosenDivisionBeats && !isDisabled)
      .pop()?.value ?? chosenDivisionBeats;

  async function sliceAutomatically() {
    if (method === 'grid') {
      await applyEditToAllPatterns('Slice by beat grid', (project) =>
        sliceEvenly(project, instrumentId, countGridSlices(divisionBeats)),
      );
      return;
    }
    setIsDetecting(true);
    await dispatch(sliceByTransients(instrumentId, sensitivity));
    setIsDetecting(false);
  }

  function splitSelection() {
    const frame = (selection.startFrame + selection.endFrame) / 2;
    void applyEditToAllPatterns('Add marker', (project) =>
      insertSlice(project, instrumentId, frame),
    );
  }

  const sensitivityText = `${Math.round(sensitivity * 100)}%`;
  return (
    <View style={method !== 'transient' && styles.spaced}>
      <View style={[styles.row, styles.wrapping]}>
        <SegmentedControl
          label="Slicing method"
          options={METHODS}
          value={method}
          onChange={setMethod}
          style={[styles.methods, { flexBasis: MIN_METHODS_WIDTH * textScale }]}
        />
        {method === 'manual' ? (
          <LabelButton
            label="Add marker"
            variant="tonal"
            isAtLimit={state.slices.length >= LIMITS.sliceCount}
            onPress={splitSelection}
            style={styles.mainAction}
          />
        ) : (
          <LabelButton
            label="Auto-slice"
            icon="cut-outline"
            variant="tonal"
            isBusy={isDetecting}
            onPress={() => void sliceAutomatically()}
            style={styles.mainAction}
          />
        )}
      </View>
      {method === 'transient' && (
        <View style={[styles.row, styles.inset]}>
          <AppText variant="captionMedium" tone="subtle" isDense>
            Sensitivity
          </AppText>
          <Slider
            label="Sensitivity"
            value={sensitivity}
            valueText={sensitivityText}
            defaultValue={DEFAULT_SENSITIVITY}
            step={0.01}
            color={view.color}
            onChange={setSensitivity}
            style={styles.flexible}
          />
          <AppText variant="fieldStrong" isDense style={styles.percentage}>
            {sensitivityText}
          </AppText>
        </View>
      )}
      {method === 'grid' && (
        <ControlRow minCellWidth={MIN_GRID_CONTROL_WIDTH}>
          <LoopLengthStepper beats={loopBeats} onChange={props.onLoopBeatsChange} />
          <Select
            label="Slice every"
            options={divisionOptions}
            value={divisionBeats}
            onChange={setChosenDivisionBeats}
          />
        </ControlRow>
      )}
      {method === 'manual' && props.markerSteppers}
      {method === 'manual' && (
        <View style={styles.row}>
          <AppText variant="caption" tone="muted" style={[styles.flexible, styles.inset]}>
            Double-tap the waveform to add a marker, or drag one.
          </AppText>
          <LabelButton
            label="Remove"
            accessibilityLabel={`Remove marker ${sliceIndex}`}
            variant="secondary"
            isDisabled={state.slices.length === 0}
            onPress={() =>
              void applyEditToAllPatterns('Remove marker', (project) =>
                removeSlice(project, instrumentId, sliceIndex),
              )
            }
            style={styles.action}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
  methods: { flexGrow: 100 },
  spaced: { gap: spacing.xs },
  inset: { paddingHorizontal: spacing.xxs },
  flexible: { flex: 1 },
  mainAction: { flexGrow: 1, minWidth: 110 },
  action: { minWidth: 110 },
  percentage: { minWidth: 32, textAlign: 'right' },
});
