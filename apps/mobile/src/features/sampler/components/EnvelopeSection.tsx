import { useState } from 'react';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { useParameterControl } from '@/features/parameters/hooks/useParameterControl';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { denormalizeParameterValue, getInstrumentParameterPath } from '@polyrow/project';
import {
  EnvelopeGraph,
  GraphCard,
  SegmentedControl,
  type EnvelopeShape,
  type EnvelopeStage,
} from '@polyrow/ui';

import type { SamplerView } from '../sampler-view';

const ENVELOPE_OPTIONS = [
  { value: 'amp', label: 'Amp envelope' },
  { value: 'mod', label: 'Mod envelope' },
] as const;
const STAGES = [
  { stage: 'attack', label: 'Attack' },
  { stage: 'decay', label: 'Decay' },
  { stage: 'sustain', label: 'Sustain' },
  { stage: 'release', label: 'Release' },
] as const;

interface EnvelopeSectionProps {
  view: SamplerView;
}

export function EnvelopeSection({ view: { trackId, color } }: EnvelopeSectionProps) {
  const [envelope, setEnvelope] = useState<'amp' | 'mod'>('amp');
  const { gestureProps, getGestureId } = useProjectEditor();
  const getPath = (stageLabel: string) => getInstrumentParameterPath(envelope + stageLabel);
  const controls = {
    attack: useParameterControl(trackId, getPath('Attack')),
    decay: useParameterControl(trackId, getPath('Decay')),
    sustain: useParameterControl(trackId, getPath('Sustain')),
    release: useParameterControl(trackId, getPath('Release')),
  };

  function mapStages<Value>(
    getValue: (stage: EnvelopeStage) => Value,
  ): Record<EnvelopeStage, Value> {
    return {
      attack: getValue('attack'),
      decay: getValue('decay'),
      sustain: getValue('sustain'),
      release: getValue('release'),
    };
  }

  function changeShape(changes: Partial<EnvelopeShape>) {
    for (const { stage } of STAGES) {
      const control = controls[stage];
      const position = changes[stage];
      if (control === null || position === undefined) continue;
      control.setValue(denormalizeParameterValue(control.definition, position), getGestureId());
    }
  }

  return (
    <>
      <SegmentedControl
        label="Envelope"
        options={ENVELOPE_OPTIONS}
        value={envelope}
        onChange={setEnvelope}
      />
      <GraphCard>
        <EnvelopeGraph
          {...gestureProps}
          label={envelope === 'amp' ? 'Amp envelope' : 'Mod envelope'}
          color={color}
          value={mapStages((stage) => controls[stage]?.controlProps.value ?? 0)}
          valueTexts={mapStages((stage) => controls[stage]?.controlProps.valueText ?? '')}
          onChange={changeShape}
        />
      </GraphCard>
      <KnobGrid>
        {STAGES.map(({ label }) => (
          <ParameterKnob
            key={label}
            trackId={trackId}
            path={getPath(label)}
            label={label}
            color={color}
          />
        ))}
      </KnobGrid>
    </>
  );
}
