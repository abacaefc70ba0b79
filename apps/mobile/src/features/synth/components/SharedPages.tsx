import { SUB_FILTER_MODELS } from '@polyrow/project';

import {
  ControlRow,
  SynthChoices,
  SynthEnvelope,
  SynthEnvelopeGraph,
  SynthFilterGraph,
  SynthKnobs,
} from './SynthControls';

// The pages of every engine with the parameters of defineSynthFilter.

export function FilterPage() {
  return (
    <>
      <ControlRow>
        <SynthFilterGraph models={SUB_FILTER_MODELS} />
        <SynthEnvelopeGraph idPrefix="filter" name="Filter" />
      </ControlRow>
      <SynthChoices controls={['filterType']} />
      <SynthKnobs
        controls={[
          'cutoff',
          'resonance',
          'drive',
          'filterEnvAmount',
          'keyTracking',
          'velocityToCutoff',
        ]}
      />
    </>
  );
}

export function EnvelopePage() {
  return (
    <>
      <SynthEnvelope idPrefix="amp" name="Amp" />
      <SynthEnvelope idPrefix="filter" name="Filter" />
    </>
  );
}
