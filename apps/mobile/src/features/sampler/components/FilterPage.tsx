import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterFilterCard } from '@/features/parameters/components/ParameterFilterCard';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import {
  FILTER_MODELS,
  getInstrumentParameterPath,
  setSamplerFilterModel,
  type SamplerFilterModel,
} from '@polyrow/project';
import { Select } from '@polyrow/ui';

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

interface FilterPageProps {
  view: SamplerView;
}

export function FilterPage({ view }: FilterPageProps) {
  const { trackId, instrumentId, state, color } = view;
  const { applyEdit } = useProjectEditor();
  const { model, morph } = state.filter;
  const { detail, morphLabel } = MODEL_TEXTS[model];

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
      <ParameterFilterCard
        trackId={trackId}
        model={model}
        morph={morph}
        resonanceId="res"
        detail={detail}
        color={color}
      />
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
