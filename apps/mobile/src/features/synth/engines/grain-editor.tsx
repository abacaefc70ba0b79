import { GrainCloudDisplay } from '../components/GrainCloudDisplay';
import { LfoDisplay } from '../components/LfoDisplay';
import { EnvelopesPage, FilterPage } from '../components/SharedPages';
import { GrowingRow, PageSection, SynthChoices, SynthKnobs } from '../components/SynthControls';
import { describeParameter } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <PageSection leading={<GrainCloudDisplay />}>
      <SynthKnobs
        controls={['position', 'size', 'density', 'spray', 'spread', 'detune', 'shimmer', 'level']}
        columnCount={5}
        choice="bank"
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
      <SynthChoices controls={['lfoShape', 'lfoSync', 'voiceMode']} />
      <SynthKnobs controls={['lfoRate', 'lfoDepth', 'positionEnvAmount', 'glide']} />
    </PageSection>
  );
}

const FILTER = { label: 'Filter', Content: FilterPage };
const ENVELOPES = { label: 'Envelope', Content: EnvelopesPage };
const MODULATION = { label: 'Mod', Content: ModulationPage };

export const GRAIN_EDITOR: EngineEditor = {
  label: 'Grain',
  glyph: 'grains',
  describeSource: (state) => `${describeParameter(state, 'bank')} bank`,
  pages: [{ label: 'Main', Content: MainPage }, FILTER, ENVELOPES, MODULATION],
  sections: [{ label: 'Grains', Content: MainPage }, FILTER, ENVELOPES, MODULATION],
};
