import { StageEnvelopeEditor, StageEnvelopeGraph } from '../components/StageEnvelopeEditor';
import { PageSection, SynthChoiceList, SynthKnobs } from '../components/SynthControls';
import { describeParameter } from '../describe-parameter';
import type { EngineEditor } from '../engine-editor';

function MainPage() {
  return (
    <PageSection leading={<StageEnvelopeGraph idPrefix="distortion" name="Distortion" />}>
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
    </PageSection>
  );
}

function LinesPage() {
  return (
    <PageSection
      leading={<SynthChoiceList controls={['line1Wave', 'line2Wave', 'lineMode', 'voiceMode']} />}
    >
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
    </PageSection>
  );
}

function PitchPage() {
  return (
    <StageEnvelopeEditor idPrefix="pitch" name="Pitch" extraControls={['pitchRange', 'glide']} />
  );
}

function DistortionPage() {
  return (
    <StageEnvelopeEditor
      idPrefix="distortion"
      name="Distortion"
      extraControls={['velocityToDistortion']}
    />
  );
}

function AmpPage() {
  return <StageEnvelopeEditor idPrefix="amp" name="Amp" extraControls={[['level', 'Output']]} />;
}

const LINES = { label: 'Lines', Content: LinesPage };
const PITCH = { label: 'Pitch', Content: PitchPage };
const DISTORTION = { label: 'Distortion', Content: DistortionPage };
const AMP = { label: 'Amp', Content: AmpPage };

export const PD_EDITOR: EngineEditor = {
  label: 'Phase',
  glyph: 'phase',
  describeSource: (state) =>
    `${describeParameter(state, 'line1Wave')} + ${describeParameter(state, 'line2Wave')}`,
  pages: [{ label: 'Main', Content: MainPage }, LINES, PITCH, DISTORTION, AMP],
  sections: [LINES, PITCH, DISTORTION, AMP],
};
