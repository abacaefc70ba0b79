import { PartialsDisplay } from '../components/PartialsDisplay';
import { SynthChoices, SynthEnvelope, SynthKnobs } from '../components/SynthControls';
import { describeParameter } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <>
      <PartialsDisplay />
      <SynthChoices controls={['model', 'exciter']} />
      <SynthKnobs controls={['structure', 'brightness', 'damping', 'position']} />
    </>
  );
}

function PlayingPage() {
  return (
    <>
      <SynthChoices controls={['exciter', 'voiceMode']} />
      <SynthKnobs controls={['hardness', 'velocityToBrightness', 'spread', 'glide', 'level']} />
    </>
  );
}

function EnvelopePage() {
  return <SynthEnvelope idPrefix="amp" name="Amp" />;
}

export const RESONATOR_EDITOR: EngineEditor = {
  label: 'Reso',
  glyph: 'partials',
  describeSource: (state) =>
    `${describeParameter(state, 'model')} · ${describeParameter(state, 'exciter')}`,
  pages: [
    { label: 'Main', Content: MainPage },
    { label: 'Playing', Content: PlayingPage },
    { label: 'Envelope', Content: EnvelopePage },
  ],
};
