import { PartialsDisplay } from '../components/PartialsDisplay';
import { VoiceSection } from '../components/SharedPages';
import { PageSection, SynthKnobs } from '../components/SynthControls';
import { describeParameter } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <PageSection leading={<PartialsDisplay />}>
      <SynthKnobs
        controls={['structure', 'brightness', 'damping']}
        columnCount={5}
        choice="model"
      />
      <SynthKnobs
        controls={['position', 'hardness', 'velocityToBrightness']}
        columnCount={5}
        choice="exciter"
      />
    </PageSection>
  );
}

function PlayingPage() {
  return <VoiceSection controls={['spread', 'glide', 'level']} />;
}

const VOICE = { label: 'Voice', Content: PlayingPage };

export const RESONATOR_EDITOR: EngineEditor = {
  label: 'Reso',
  glyph: 'partials',
  describeSource: (state) =>
    `${describeParameter(state, 'model')} · ${describeParameter(state, 'exciter')}`,
  pages: [{ label: 'Main', Content: MainPage }, VOICE],
  sections: [{ label: 'Resonator', Content: MainPage }, VOICE],
};
