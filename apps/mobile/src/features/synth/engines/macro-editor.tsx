import { StyleSheet } from 'react-native';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { useParameterControl } from '@/features/parameters/hooks/useParameterControl';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { useAppSelector } from '@/store/hooks';
import {
  getInstrumentParameterPath,
  getMacroEngine,
  MACRO_CONTROL_IDS,
  MACRO_ENGINES,
  setMacroEngine,
} from '@polyrow/project';
import { IconButton, Select } from '@polyrow/ui';

import { ControlRow, SynthChoices, SynthEnvelope, SynthKnobs } from '../components/SynthControls';
import type { EngineEditor } from '../engine-editor';
import { selectCurrentSynth, selectCurrentTrackColor, selectCurrentTrackId } from '../selectors';

const CONTROL_KNOB_SIZE = 64;
const ENGINE_OPTIONS = MACRO_ENGINES.map(({ name, description }, value) => ({
  value,
  label: name,
  detail: description,
}));

interface MacroControlKnobProps {
  parameterId: string;
  zoneNames: readonly string[] | undefined;
}

function MacroControlKnob({ parameterId, zoneNames }: MacroControlKnobProps) {
  const trackId = useAppSelector(selectCurrentTrackId);
  const color = useAppSelector(selectCurrentTrackColor);
  const path = getInstrumentParameterPath(parameterId);
  const position = useParameterControl(trackId, path)?.value ?? 0;
  const zoneName =
    zoneNames?.[Math.min(Math.floor(position * zoneNames.length), zoneNames.length - 1)];
  return (
    <ParameterKnob
      trackId={trackId}
      path={path}
      color={color}
      size={CONTROL_KNOB_SIZE}
      valueText={zoneName}
    />
  );
}

function MainPage() {
  const { applyEdit } = useProjectEditor();
  const synth = useAppSelector(selectCurrentSynth);
  if (synth === null) return null;
  const { engineIndex } = synth.state;
  const { controls } = getMacroEngine(engineIndex);

  const changeEngine = (index: number) =>
    applyEdit('Macro engine', (project) =>
      setMacroEngine(project, synth.id, (index + MACRO_ENGINES.length) % MACRO_ENGINES.length),
    );

  return (
    <>
      <ControlRow>
        <Select
          label={`Engine ${engineIndex + 1} of ${MACRO_ENGINES.length}`}
          options={ENGINE_OPTIONS}
          value={engineIndex}
          onChange={changeEngine}
          style={styles.select}
        />
        <IconButton
          icon="chevron-back"
          label="Previous engine"
          variant="key"
          onPress={() => changeEngine(engineIndex - 1)}
          style={styles.button}
        />
        <IconButton
          icon="chevron-forward"
          label="Next engine"
          variant="key"
          onPress={() => changeEngine(engineIndex + 1)}
          style={styles.button}
        />
      </ControlRow>
      <KnobGrid columnCount={MACRO_CONTROL_IDS.length}>
        {MACRO_CONTROL_IDS.map((id, index) => (
          <MacroControlKnob key={id} parameterId={id} zoneNames={controls[index]?.zoneNames} />
        ))}
      </KnobGrid>
      <SynthKnobs controls={['gateAmount', 'gateDecay', 'gateColor', 'level']} />
    </>
  );
}

function EnvelopePage() {
  return <SynthEnvelope idPrefix="amp" name="Amp" />;
}

function VoicePage() {
  return (
    <>
      <SynthChoices controls={['voiceMode']} />
      <SynthKnobs controls={['glide', 'level']} />
    </>
  );
}

export const MACRO_EDITOR: EngineEditor = {
  label: 'Macro',
  glyph: 'cube',
  describeSource: ({ engineIndex }) => getMacroEngine(engineIndex).description,
  pages: [
    { label: 'Main', Content: MainPage },
    { label: 'Envelope', Content: EnvelopePage },
    { label: 'Voice', Content: VoicePage },
  ],
};

const styles = StyleSheet.create({
  select: { flex: 1 },
  button: { alignSelf: 'center' },
});
