import { GrainCloudDisplay } from '../components/GrainCloudDisplay';
import { LfoDisplay } from '../components/LfoDisplay';
import { EnvelopePage, FilterPage } from '../components/SharedPages';
import { ControlRow, SynthChoices, SynthKnobs } from '../components/SynthControls';
import { describeParameter } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <>
      <GrainCloudDisplay />
      <SynthChoices controls={['bank']} />
      <SynthKnobs
        controls={['position', 'size', 'density', 'spray', 'spread', 'detune', 'shimmer', 'level']}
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
      <SynthChoices controls={['lfoShape', 'lfoSync', 'voiceMode']} />
      <SynthKnobs controls={['lfoRate', 'lfoDepth', 'positionEnvAmount', 'glide']} />
    </>
  );
}

export const GRAIN_EDITOR: EngineEditor = {
  label: 'Grain',
  glyph: 'grains',
  describeSource: (state) => `${describeParameter(state, 'bank')} bank`,
  pages: [
    { label: 'Main', Content: MainPage },
    { label: 'Filter', Content: FilterPage },
    { label: 'Envelope', Content: EnvelopePage },
    { label: 'Mod', Content: ModulationPage },
  ],
};
