import { SUB_FILTER_MODELS } from '@polyrow/project';

import { LfoDisplay } from '../components/LfoDisplay';
import { EnvelopePage, FilterPage } from '../components/SharedPages';
import {
  ControlRow,
  SynthChoices,
  SynthEnvelopeGraph,
  SynthFilterGraph,
  SynthKnobs,
} from '../components/SynthControls';
import { describeParameter } from '../describe-parameter';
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
          'subLevel',
          'glide',
          'cutoff',
          'resonance',
          'drive',
          'lfoDepth',
        ]}
      />
    </>
  );
}

function OscillatorsPage() {
  return (
    <>
      <SynthChoices controls={['osc1Wave', 'osc2Wave', 'subWave']} />
      <SynthKnobs
        controls={[
          'oscMix',
          'osc2Pitch',
          'detune',
          'pulseWidth',
          'subLevel',
          'noiseLevel',
          'pitchEnvAmount',
          'level',
        ]}
      />
    </>
  );
}

function ModulationPage() {
  return (
    <>
      <ControlRow>
        <LfoDisplay idPrefix="lfo" title="LFO" />
      </ControlRow>
      <SynthKnobs controls={['lfoRate', 'lfoDepth', 'glide']} />
      <SynthChoices controls={['lfoShape', 'lfoTarget']} />
      <SynthChoices controls={['lfoSync', 'voiceMode']} />
    </>
  );
}

export const SUB_EDITOR: EngineEditor = {
  label: 'Sub',
  glyph: 'lowPass',
  describeSource: (state) =>
    `${describeParameter(state, 'osc1Wave')} + ${describeParameter(state, 'osc2Wave')}`,
  pages: [
    { label: 'Main', Content: MainPage },
    { label: 'Oscillators', Content: OscillatorsPage },
    { label: 'Filter', Content: FilterPage },
    { label: 'Envelope', Content: EnvelopePage },
    { label: 'Mod', Content: ModulationPage },
  ],
};
