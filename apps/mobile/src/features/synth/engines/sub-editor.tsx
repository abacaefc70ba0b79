import { LfoDisplay } from '../components/LfoDisplay';
import { EnvelopesPage, FilterPage, MainGraphs } from '../components/SharedPages';
import {
  GrowingRow,
  PageSection,
  SynthChoiceList,
  SynthChoices,
  SynthKnobs,
} from '../components/SynthControls';
import { describeParameter } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <PageSection leading={<MainGraphs />}>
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
    </PageSection>
  );
}

function OscillatorsPage() {
  return (
    <PageSection
      leading={<SynthChoiceList controls={['osc1Wave', 'osc2Wave', 'subWave', 'voiceMode']} />}
    >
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
    </PageSection>
  );
}

function ModulationPage() {
  return (
    <PageSection
      leading={
        <GrowingRow>
          <LfoDisplay idPrefix="lfo" title="LFO" />
        </GrowingRow>
      }
    >
      <SynthChoices controls={['lfoShape', 'lfoTarget', 'lfoSync']} />
      <SynthKnobs controls={['lfoRate', 'lfoDepth', 'glide']} />
    </PageSection>
  );
}

const OSCILLATORS = { label: 'Oscillators', Content: OscillatorsPage };
const FILTER = { label: 'Filter', Content: FilterPage };
const ENVELOPES = { label: 'Envelope', Content: EnvelopesPage };
const MODULATION = { label: 'Mod', Content: ModulationPage };

export const SUB_EDITOR: EngineEditor = {
  label: 'Sub',
  glyph: 'lowPass',
  describeSource: (state) =>
    `${describeParameter(state, 'osc1Wave')} + ${describeParameter(state, 'osc2Wave')}`,
  pages: [{ label: 'Main', Content: MainPage }, OSCILLATORS, FILTER, ENVELOPES, MODULATION],
  sections: [OSCILLATORS, FILTER, ENVELOPES, MODULATION],
};
