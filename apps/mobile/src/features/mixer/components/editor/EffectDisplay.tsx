import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  createFilterResponse,
  createPhaserResponse,
  createTapeResponse,
  createVinylResponse,
  EFFECT_CATALOG,
  formatEffectValue,
  getEffectValue,
} from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { AppText, GraphCard, Oscilloscope, ResponseGraph } from '@polyrow/ui';

import { usePointControl } from '../../hooks/usePointControl';
import { useSpectrum } from '../../hooks/useSpectrum';
import { createEffectPlot, type PlottedEffectType } from '../../plots/create-effect-plot';
import type { EffectProps } from './effect-props';
import { GainReductionMeter } from './GainReductionMeter';
import { PlotGraph } from './PlotGraph';

const MIN_GRAPH_HEIGHT = 110;
/** In a lower window, the knobs get the scope's room. */
const MIN_SCOPE_WINDOW_HEIGHT = 760;
/** The height of the filter's handle at no resonance, and how far full resonance lifts it. */
const RESONANCE_HANDLE = { baseDb: -3, rangeDb: 21 };

const RESPONSE_DISPLAYS = {
  tape: { title: 'Tone of the tape', detailId: 'speed', createResponse: createTapeResponse },
  vinyl: { title: 'Tone of the record', detailId: 'speed', createResponse: createVinylResponse },
  phaser: {
    title: 'Notches at mid-sweep',
    detailId: 'center',
    createResponse: createPhaserResponse,
  },
};

function FilterDisplay({ trackId, slotId, params, color }: EffectProps) {
  const { gestureProps, getGestureId } = useProjectEditor();
  const control = usePointControl(trackId, slotId, 'cutoff', 'resonance');
  const { baseDb, rangeDb } = RESONANCE_HANDLE;
  const formatValue = (parameterId: string) => formatEffectValue('filter', params, parameterId);
  const handle = {
    label: 'Cutoff and resonance',
    valueText: `${formatValue('cutoff')}, resonance ${formatValue('resonance')}`,
    frequencyHz: getEffectValue('filter', params, 'cutoff'),
    gainDb: baseDb + rangeDb * getEffectValue('filter', params, 'resonance'),
  };
  return (
    <GraphCard title={formatValue('mode')} detail={handle.valueText} style={styles.card}>
      <ResponseGraph
        variant="filter"
        getGainDb={createFilterResponse(params)}
        handles={[handle]}
        onChangeStart={() => {
          gestureProps.onChangeStart();
          control.startChange();
        }}
        onHandleChange={(_index, { frequencyHz, gainDb }) =>
          control.setValues(frequencyHz, (gainDb - baseDb) / rangeDb, getGestureId())
        }
        onChangeEnd={() => {
          control.endChange();
          gestureProps.onChangeEnd();
        }}
        spectrumDb={useSpectrum()}
        color={color}
        height={MIN_GRAPH_HEIGHT}
      />
    </GraphCard>
  );
}

function ResponseDisplay(props: EffectProps & { type: keyof typeof RESPONSE_DISPLAYS }) {
  const { type, params, color } = props;
  const { title, detailId, createResponse } = RESPONSE_DISPLAYS[type];
  return (
    <GraphCard title={title} detail={formatEffectValue(type, params, detailId)} style={styles.card}>
      <ResponseGraph
        variant="equalizer"
        getGainDb={createResponse(params)}
        minDb={-23}
        maxDb={11}
        spectrumDb={useSpectrum()}
        color={color}
        height={MIN_GRAPH_HEIGHT}
      />
    </GraphCard>
  );
}

function OutputScope({ color }: { color: string }) {
  const { status } = usePlaybackStatus();
  const samples = useDerivedValue(() => status.get().scope);
  return (
    <View style={styles.scope}>
      <AppText aria-hidden variant="small" tone="muted" isDense style={styles.scopeLabel}>
        Output
      </AppText>
      <Oscilloscope samples={samples} color={color} height={40} />
    </View>
  );
}

function PlotDisplay({ type, slotId, params, color }: EffectProps & { type: PlottedEffectType }) {
  const bpm = useAppSelector((state) => selectProject(state).bpm);
  const hasRoomForScope = useWindowDimensions().height >= MIN_SCOPE_WINDOW_HEIGHT;
  const plot = createEffectPlot(type, params, bpm);
  return (
    <GraphCard title={plot.title} detail={plot.detail} style={styles.card}>
      <PlotGraph plot={plot} color={color} />
      {EFFECT_CATALOG[type].reportsGainReduction ? (
        <GainReductionMeter slotId={slotId} />
      ) : (
        hasRoomForScope && <OutputScope color={color} />
      )}
    </GraphCard>
  );
}

type DisplayedEffectType = Exclude<EffectProps['type'], 'eq'>;

/** A picture of the effect's settings, with the channel's live signal. The EQ has its own. */
export function EffectDisplay({ type, ...props }: EffectProps & { type: DisplayedEffectType }) {
  switch (type) {
    case 'filter':
      return <FilterDisplay {...props} type={type} />;
    case 'tape':
    case 'vinyl':
    case 'phaser':
      return <ResponseDisplay {...props} type={type} />;
    default:
      return <PlotDisplay {...props} type={type} />;
  }
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  scope: { flexGrow: 0.3, flexDirection: 'row', gap: spacing.sm, paddingLeft: 10 },
  scopeLabel: { alignSelf: 'center' },
});
