import { useState } from 'react';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterEnvelopeCard } from '@/features/parameters/components/ParameterEnvelopeCard';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { getInstrumentParameterPath } from '@polyrow/project';
import { SegmentedControl } from '@polyrow/ui';

import type { SamplerView } from '../sampler-view';

const ENVELOPE_OPTIONS = [
  { value: 'amp', label: 'Amp envelope' },
  { value: 'mod', label: 'Mod envelope' },
] as const;
const STAGE_LABELS = ['Attack', 'Decay', 'Sustain', 'Release'];

interface EnvelopeSectionProps {
  view: SamplerView;
}

export function EnvelopeSection({ view: { trackId, color } }: EnvelopeSectionProps) {
  const [envelope, setEnvelope] = useState<'amp' | 'mod'>('amp');
  return (
    <>
      <SegmentedControl
        label="Envelope"
        options={ENVELOPE_OPTIONS}
        value={envelope}
        onChange={setEnvelope}
      />
      <ParameterEnvelopeCard
        trackId={trackId}
        idPrefix={envelope}
        name={envelope === 'amp' ? 'Amp' : 'Mod'}
        color={color}
      />
      <KnobGrid>
        {STAGE_LABELS.map((label) => (
          <ParameterKnob
            key={label}
            trackId={trackId}
            path={getInstrumentParameterPath(envelope + label)}
            label={label}
            color={color}
          />
        ))}
      </KnobGrid>
    </>
  );
}
