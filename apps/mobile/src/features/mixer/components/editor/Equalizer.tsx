import { StyleSheet, View } from 'react-native';

import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import {
  createEqResponse,
  EQ_BANDS,
  EQ_HIGH_CUT,
  EQ_LOW_CUT,
  formatEffectValue,
  getEffectParameterPath,
  getParameterValue,
} from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { Card, GraphCard, ResponseGraph, SegmentedControl } from '@polyrow/ui';

import { useKnobSize } from '../../hooks/useKnobSize';
import { usePointControl } from '../../hooks/usePointControl';
import { useSpectrum } from '../../hooks/useSpectrum';
import { ChoiceField } from './ChoiceField';
import type { EffectProps } from './effect-props';

type EqBand = (typeof EQ_BANDS)[number];

const BAND_OPTIONS = EQ_BANDS.map(({ label }, value) => ({
  value,
  label: `${value + 1} ${label}`,
}));
const CUT_KNOB_SIZE = 36;
const GRAPH_RANGE_DB = 18;

interface EqualizerProps extends EffectProps {
  bandIndex: number;
  onSelectBand: (bandIndex: number) => void;
}

function useBandControl({ trackId, slotId }: EffectProps, { frequency, gain }: EqBand) {
  return usePointControl(trackId, slotId, frequency.id, gain.id);
}

export function EqualizerGraph(props: EqualizerProps) {
  const { params, color, bandIndex, onSelectBand } = props;
  const { gestureProps, getGestureId } = useProjectEditor();
  const bandControls = [
    useBandControl(props, EQ_BANDS[0]),
    useBandControl(props, EQ_BANDS[1]),
    useBandControl(props, EQ_BANDS[2]),
    useBandControl(props, EQ_BANDS[3]),
  ];
  const handles = EQ_BANDS.map(({ label, frequency, gain }) => ({
    label: `${label} band`,
    valueText: [frequency, gain].map(({ id }) => formatEffectValue('eq', params, id)).join(' '),
    frequencyHz: getParameterValue(frequency, params),
    gainDb: getParameterValue(gain, params),
  }));

  return (
    <GraphCard style={styles.graph}>
      <ResponseGraph
        variant="equalizer"
        getGainDb={createEqResponse(params)}
        minDb={-GRAPH_RANGE_DB}
        maxDb={GRAPH_RANGE_DB}
        handles={handles}
        selectedIndex={bandIndex}
        onSelect={onSelectBand}
        onChangeStart={() => {
          gestureProps.onChangeStart();
          bandControls[bandIndex]?.startChange();
        }}
        onHandleChange={(index, { frequencyHz, gainDb }) =>
          bandControls[index]?.setValues(frequencyHz, gainDb, getGestureId())
        }
        onChangeEnd={() => {
          for (const control of bandControls) control.endChange();
          gestureProps.onChangeEnd();
        }}
        spectrumDb={useSpectrum()}
        color={color}
        height={140}
      />
    </GraphCard>
  );
}

export function EqualizerControls(props: EqualizerProps) {
  const { trackId, slotId, params, color, bandIndex, onSelectBand } = props;
  const band = EQ_BANDS[bandIndex] ?? EQ_BANDS[0];
  const size = useKnobSize();
  const getKnobProps = (parameterId: string) => ({
    trackId,
    path: getEffectParameterPath(slotId, parameterId),
    color,
    size,
    style: styles.knob,
  });
  const isLowCutOff = params[EQ_LOW_CUT.id] === EQ_LOW_CUT.min;
  const isHighCutOff = params[EQ_HIGH_CUT.id] === EQ_HIGH_CUT.max;

  return (
    <Card style={styles.controls}>
      <SegmentedControl
        label="Band"
        options={BAND_OPTIONS}
        value={bandIndex}
        onChange={onSelectBand}
      />
      <View style={styles.row}>
        <ParameterKnob {...getKnobProps(band.frequency.id)} label="Frequency" />
        <ParameterKnob {...getKnobProps(band.gain.id)} label="Gain" />
        <ParameterKnob {...getKnobProps(band.width.id)} label="Width" />
        <ParameterKnob {...getKnobProps('output')} />
      </View>
      <View style={[styles.row, styles.cutRow]}>
        <ParameterKnob
          {...getKnobProps(EQ_LOW_CUT.id)}
          layout="inline"
          size={CUT_KNOB_SIZE}
          valueText={isLowCutOff ? 'Off' : undefined}
        />
        <ParameterKnob
          {...getKnobProps(EQ_HIGH_CUT.id)}
          layout="inline"
          size={CUT_KNOB_SIZE}
          valueText={isHighCutOff ? 'Off' : undefined}
        />
        {band.shape ? (
          <ChoiceField trackId={trackId} path={getEffectParameterPath(slotId, band.shape.id)} />
        ) : (
          <View style={styles.knob} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  graph: { flexGrow: 1 },
  controls: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  cutRow: { minHeight: 52, gap: spacing.xs },
  knob: { flex: 1 },
});
