import { SUB_FILTER_MODELS, type SynthState } from '@polyrow/project';

import { LfoDisplay } from '../components/LfoDisplay';
import { ModulationMatrix } from '../components/ModulationMatrix';
import { EnvelopePage, FilterPage } from '../components/SharedPages';
import {
  ControlColumn,
  ControlRow,
  SynthChoices,
  SynthEnvelopeGraph,
  SynthFilterGraph,
  SynthKnobs,
} from '../components/SynthControls';
import { describeParameter, getSynthValue } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <>
      <ControlRow>
        <SynthFilterGraph models={SUB_FILTER_MODELS} />
        <SynthEnvelopeGraph idPrefix="amp" name="Amp" />
      </ControlRow>
      <SynthKnobs
        controls={[
          'oscMix',
          'detune',
          'unison',
          ['unisonDetune', 'Uni detune'],
          'cutoff',
          'resonance',
          'filterEnvAmount',
          'level',
        ]}
      />
    </>
  );
}

function OscillatorsPage() {
  return (
    <>
      <SynthChoices controls={['osc1Wave', 'osc2Wave', 'sync']} />
      <SynthKnobs
        controls={[
          'osc1PulseWidth',
          'osc2PulseWidth',
          'osc2Pitch',
          'detune',
          'oscMix',
          'ringMix',
          'noiseLevel',
          'glide',
        ]}
      />
      <SynthKnobs controls={['unison', 'unisonDetune', 'unisonWidth']} />
      <SynthChoices controls={['voiceMode']} />
    </>
  );
}

function LfoSection({ number }: { number: number }) {
  const idPrefix = `lfo${number}`;
  return (
    <>
      <ControlRow>
        <LfoDisplay idPrefix={idPrefix} title={`LFO ${number}`} />
        <ControlColumn>
          <SynthKnobs controls={[`${idPrefix}Rate`, `${idPrefix}Fade`]} />
        </ControlColumn>
      </ControlRow>
      <SynthChoices controls={[`${idPrefix}Shape`, `${idPrefix}Sync`]} />
    </>
  );
}

function LfoPage() {
  return (
    <>
      <LfoSection number={1} />
      <LfoSection number={2} />
    </>
  );
}

function describeSource(state: SynthState): string {
  const unison = getSynthValue(state, 'unison');
  return [
    `${describeParameter(state, 'osc1Wave')} + ${describeParameter(state, 'osc2Wave')}`,
    ...(getSynthValue(state, 'sync') ? ['sync'] : []),
    ...(unison > 1 ? [`unison ${unison}`] : []),
  ].join(' · ');
}

export const POLY2_EDITOR: EngineEditor = {
  label: 'Poly',
  glyph: 'saws',
  describeSource,
  pages: [
    { label: 'Main', Content: MainPage },
    { label: 'Osc', Content: OscillatorsPage },
    { label: 'Filter', Content: FilterPage },
    { label: 'Env', Content: EnvelopePage },
    { label: 'LFO', Content: LfoPage },
    { label: 'Matrix', Content: ModulationMatrix },
  ],
};
