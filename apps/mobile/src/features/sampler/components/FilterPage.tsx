import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { useParameterControl } from '@/features/parameters/hooks/useParameterControl';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import {
  clampValue,
  computeFilterGainDb,
  FILTER_MODELS,
  getInstrumentParameterPath,
  setSamplerFilterModel,
  type SamplerFilterModel,
} from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { GraphCard, ResponseGraph, Select, type ResponsePoint } from '@polyrow/ui';

import type { SamplerView } from '../sampler-view';

const MODEL_TEXTS: Record<
  SamplerFilterModel,
  { label: string; detail: string; morphLabel?: string }
> = {
  off: { label: 'Off', detail: 'Passes the sample unchanged' },
  lowpass: { label: 'Low-pass', detail: 'Darkens, 12 dB per octave' },
  highpass: { label: 'High-pass', detail: 'Thins out, 12 dB per octave' },
  bandpass: { label: 'Band-pass', detail: 'Keeps one band' },
  morph: {
    label: 'Morph',
    detail: 'From low-pass through band-pass to high-pass',
    morphLabel: 'Morph',
  },
  ladder: { label: 'Ladder', detail: 'A warm low-pass, 24 dB per octave' },
  comb: { label: 'Comb', detail: 'Metallic and hollow', morphLabel: 'Polarity' },
  formant: { label: 'Formant', detail: 'Vowels from A to U', morphLabel: 'Vowel' },
};
const MODEL_OPTIONS = FILTER_MODELS.map((model) => ({ value: model, ...MODEL_TEXTS[model] }));

/** The heights of the graph's handle without resonance and with full resonance. */
const HANDLE_RANGE_DB = { min: -3, max: 21 };
const HANDLE_SPAN_DB = HANDLE_RANGE_DB.max - HANDLE_RANGE_DB.min;

interface FilterPageProps {
  view: SamplerView;
}

export function FilterPage({ view }: FilterPageProps) {
  const { trackId, instrumentId, state, color } = view;
  const { applyEdit, gestureProps, getGestureId } = useProjectEditor();
  const cutoff = useParameterControl(trackId, getInstrumentParameterPath('cutoff'));
  const resonance = useParameterControl(trackId, getInstrumentParameterPath('res'));
  const morph = useParameterControl(trackId, getInstrumentParameterPath('morph'));
  if (cutoff === null || resonance === null || morph === null) return null;

  const { model } = state.filter;
  const { detail, morphLabel } = MODEL_TEXTS[model];
  const filter = { model, cutoff: cutoff.value, res: resonance.value, morph: morph.value };
  const handle = {
    label: 'Filter',
    valueText: cutoff.controlProps.valueText,
    frequencyHz: filter.cutoff,
    gainDb: HANDLE_RANGE_DB.min + filter.res * HANDLE_SPAN_DB,
  };

  function moveHandle(_index: number, { frequencyHz, gainDb }: ResponsePoint) {
    cutoff?.setValue(frequencyHz, getGestureId());
    resonance?.setValue(
      clampValue((gainDb - HANDLE_RANGE_DB.min) / HANDLE_SPAN_DB, 0, 1),
      getGestureId(),
    );
  }

  const renderKnob = (parameterId: string, label?: string) => (
    <ParameterKnob
      trackId={trackId}
      path={getInstrumentParameterPath(parameterId)}
      label={label}
      color={color}
    />
  );
  return (
    <>
      <Select
        label="Filter model"
        options={MODEL_OPTIONS}
        value={model}
        onChange={(newModel) =>
          applyEdit('Filter model', (project) =>
            setSamplerFilterModel(project, instrumentId, newModel),
          )
        }
      />
      <GraphCard title="Response" detail={detail}>
        <ResponseGraph
          {...gestureProps}
          variant="filter"
          height={112}
          color={model === 'off' ? colors.foregroundSubtle : color}
          getGainDb={(hz) => computeFilterGainDb(filter, hz)}
          handles={model === 'off' ? [] : [handle]}
          onHandleChange={moveHandle}
        />
      </GraphCard>
      {model !== 'off' && (
        <KnobGrid columnCount={morphLabel ? 3 : 2}>
          {renderKnob('cutoff')}
          {renderKnob('res')}
          {morphLabel !== undefined && renderKnob('morph', morphLabel)}
        </KnobGrid>
      )}
    </>
  );
}
