import { StageEnvelopeEditor, StageEnvelopeGraph } from '../components/StageEnvelopeEditor';
import { SynthChoices, SynthKnobs } from '../components/SynthControls';
import { describeParameter } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <>
      <StageEnvelopeGraph idPrefix="distortion" name="Distortion" />
      <SynthKnobs
        controls={[
          'line1Distortion',
          'line2Distortion',
          'lineMix',
          'detune',
          'velocityToDistortion',
          'vibratoDepth',
          'glide',
          'level',
        ]}
      />
    </>
  );
}

function LinesPage() {
  return (
    <>
      <SynthChoices controls={['line1Wave', 'line2Wave']} />
      <SynthKnobs
        controls={[
          'line1Distortion',
          'line2Distortion',
          'line2Pitch',
          'line2Speed',
          'lineMix',
          'detune',
          'vibratoDepth',
          'vibratoRate',
        ]}
      />
      <SynthChoices controls={['lineMode', 'voiceMode']} />
    </>
  );
}

function PitchPage() {
  return <StageEnvelopeEditor idPrefix="pitch" name="Pitch" extraControls={['pitchRange']} />;
}

function DistortionPage() {
  return <StageEnvelopeEditor idPrefix="distortion" name="Distortion" />;
}

function AmpPage() {
  return <StageEnvelopeEditor idPrefix="amp" name="Amp" />;
}

export const PD_EDITOR: EngineEditor = {
  label: 'Phase',
  glyph: 'phase',
  describeSource: (state) =>
    `${describeParameter(state, 'line1Wave')} + ${describeParameter(state, 'line2Wave')}`,
  pages: [
    { label: 'Main', Content: MainPage },
    { label: 'Lines', Content: LinesPage },
    { label: 'Pitch', Content: PitchPage },
    { label: 'Distortion', Content: DistortionPage },
    { label: 'Amp', Content: AmpPage },
  ],
};
