import { StyleSheet } from 'react-native';

import { KnobGrid } from '@/features/parameters/components/KnobGrid';
import { ParameterKnob } from '@/features/parameters/components/ParameterKnob';
import { useParameterControl } from '@/features/parameters/hooks/useParameterControl';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  getInstrumentParameterPath,
  getMacroEngine,
  MACRO_CONTROL_IDS,
  MACRO_ENGINES,
} from '@polyrow/project';
import { IconButton, Select } from '@polyrow/ui';

import { MacroEngineGrid } from '../components/MacroEngineGrid';
import { VoiceSection } from '../components/SharedPages';
import { ControlRow, PageSection, SynthKnobs } from '../components/SynthControls';
import type { EngineEditor } from '../engine-editor';
import { selectCurrentSynth, selectCurrentTrackColor, selectCurrentTrackId } from '../selectors';
import { switchMacroEngine } from '../synth-commands';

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
  const dispatch = useAppDispatch();
  const synth = useAppSelector(selectCurrentSynth);
  if (synth === null) return null;
  const { engineIndex } = synth.state;
  const { controls } = getMacroEngine(engineIndex);

  const changeEngine = (index: number) =>
    dispatch(switchMacroEngine((index + MACRO_ENGINES.length) % MACRO_ENGINES.length));

  const engineControls = (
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
      <KnobGrid columnCount={MACRO_CONTROL_IDS.length} style={styles.knobs}>
        {MACRO_CONTROL_IDS.map((id, index) => (
          <MacroControlKnob key={id} parameterId={id} zoneNames={controls[index]?.zoneNames} />
        ))}
      </KnobGrid>
    </>
  );

  return (
    <PageSection leading={engineControls}>
      <SynthKnobs controls={['gateAmount', 'gateDecay', 'gateColor', 'level']} />
    </PageSection>
  );
}

function VoicePage() {
  return <VoiceSection controls={['glide']} />;
}

const MAIN = { label: 'Main', Content: MainPage };
const ENGINES = { label: 'Engines', Content: MacroEngineGrid };
const VOICE = { label: 'Voice', Content: VoicePage };

export const MACRO_EDITOR: EngineEditor = {
  label: 'Macro',
  glyph: 'cube',
  describeSource: ({ engineIndex }) => getMacroEngine(engineIndex).description,
  pages: [MAIN, ENGINES, VOICE],
  sections: [MAIN, VOICE, ENGINES],
};

const styles = StyleSheet.create({
  knobs: { flexGrow: 1 },
  select: { flex: 1 },
  button: { alignSelf: 'center' },
});
