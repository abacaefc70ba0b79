import type { SynthState } from '@polyrow/project';

import { LfoDisplay } from '../components/LfoDisplay';
import { ModulationMatrix } from '../components/ModulationMatrix';
import { EnvelopesPage, FilterPage, MainGraphs } from '../components/SharedPages';
import {
  ControlColumn,
  GrowingRow,
  PageSection,
  SynthChoiceList,
  SynthChoices,
  SynthKnobs,
} from '../components/SynthControls';
import { describeParameter, getSynthValue } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <PageSection leading={<MainGraphs />}>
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
    </PageSection>
  );
}

function OscillatorsPage() {
  return (
    <PageSection leading={<SynthChoiceList controls={['osc1Wave', 'osc2Wave', 'sync']} />}>
      <SynthKnobs
        controls={[
          'osc1PulseWidth',
          'osc2PulseWidth',
          'osc2Pitch',
          'detune',
          'oscMix',
          'ringMix',
          'noiseLevel',
        ]}
      />
    </PageSection>
  );
}

function VoicePage() {
  return (
    <PageSection
      leading={
        <SynthKnobs
          controls={['unison', ['unisonDetune', 'Uni detune'], ['unisonWidth', 'Uni width']]}
        />
      }
    >
      <SynthKnobs controls={['glide', 'level']} columnCount={4} choice="voiceMode" />
    </PageSection>
  );
}

function LfoControls({ number }: { number: number }) {
  const idPrefix = `lfo${number}`;
  return (
    <>
      <GrowingRow>
        <LfoDisplay idPrefix={idPrefix} title={`LFO ${number}`} />
        <ControlColumn>
          <SynthKnobs controls={[`${idPrefix}Rate`, `${idPrefix}Fade`]} />
        </ControlColumn>
      </GrowingRow>
      <SynthChoices controls={[`${idPrefix}Shape`, `${idPrefix}Sync`]} />
    </>
  );
}

function LfoPage() {
  return (
    <PageSection leading={<LfoControls number={1} />}>
      <LfoControls number={2} />
    </PageSection>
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

const FILTER = { label: 'Filter', Content: FilterPage };
const LFOS = { label: 'LFO', Content: LfoPage };
const VOICE = { label: 'Voice', Content: VoicePage };
const MATRIX = { label: 'Matrix', Content: ModulationMatrix };

export const POLY2_EDITOR: EngineEditor = {
  label: 'Poly',
  glyph: 'saws',
  describeSource,
  pages: [
    { label: 'Main', Content: MainPage },
    { label: 'Osc', Content: OscillatorsPage },
    FILTER,
    { label: 'Env', Content: EnvelopesPage },
    LFOS,
    MATRIX,
    VOICE,
  ],
  sections: [
    { label: 'Oscillators', Content: OscillatorsPage },
    FILTER,
    { label: 'Envelope', Content: EnvelopesPage },
    LFOS,
    VOICE,
    MATRIX,
  ],
};
