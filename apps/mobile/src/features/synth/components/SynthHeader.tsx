import { dequal } from 'dequal/lite';
import { useState, type ReactNode } from 'react';

import { PresetSheet } from '@/features/presets/components/PresetSheet';
import { SavePresetSheet } from '@/features/presets/components/SavePresetSheet';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { InstrumentHeader } from '@/features/tracks/components/InstrumentHeader';
import { describeSynthEngine } from '@/features/tracks/describe-instrument';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  setSynthPresetName,
  SYNTH_PRESET_CATEGORIES,
  SYNTH_PRESETS,
  type SynthInstrument,
} from '@polyrow/project';
import { IconButton, LabelButton } from '@polyrow/ui';

import { loadSynthPreset } from '../synth-commands';

const BROWSED_PRESETS = SYNTH_PRESET_CATEGORIES.flatMap((category) =>
  SYNTH_PRESETS.filter((preset) => preset.category === category).map((preset) => ({
    ...preset,
    detail: describeSynthEngine(preset.state.engine),
  })),
);

interface SynthHeaderProps {
  synth: SynthInstrument;
  /** Shown between the name and the preset buttons. */
  children?: ReactNode;
}

export function SynthHeader({ synth, children }: SynthHeaderProps) {
  const dispatch = useAppDispatch();
  const { applyEdit } = useProjectEditor();
  const userPresets = useAppSelector((state) => state.presets.userPresets);
  const [openSheet, setOpenSheet] = useState<'presets' | 'save' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const enginePresets = [
    ...SYNTH_PRESETS,
    ...userPresets.filter((preset) => preset.kind === 'synth'),
  ].filter((preset) => preset.state.engine === synth.state.engine);
  const presetIndex = enginePresets.findLastIndex(({ name }) => name === synth.presetName);
  const isEdited = !dequal(enginePresets[presetIndex]?.state, synth.state);
  const subtitle =
    presetIndex < 0
      ? describeSynthEngine(synth.state.engine)
      : `Preset ${presetIndex + 1} of ${enginePresets.length}${isEdited ? ' · edited' : ''}`;

  function loadPresetAt(index: number) {
    const preset = enginePresets.at(index % enginePresets.length);
    if (preset) dispatch(loadSynthPreset(preset));
  }

  return (
    <>
      <InstrumentHeader
        subtitle={subtitle}
        menuActions={[
          {
            label: 'Browse presets',
            icon: 'albums-outline',
            onPress: () => setOpenSheet('presets'),
          },
        ]}
        actions={
          <>
            {children}
            <IconButton
              icon="chevron-back"
              label="Previous preset"
              onPress={() => loadPresetAt(Math.max(0, presetIndex) - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label="Next preset"
              onPress={() => loadPresetAt(presetIndex + 1)}
            />
            <LabelButton
              label="Save"
              accessibilityLabel="Save preset"
              variant="tonal"
              onPress={() => setOpenSheet('save')}
            />
          </>
        }
      />
      <PresetSheet
        kind="synth"
        isOpen={openSheet === 'presets'}
        onClose={closeSheet}
        title="Synth presets"
        detail="Tap one to hear it"
        factoryPresets={BROWSED_PRESETS}
        selectedName={synth.presetName}
        onSelect={(preset, gestureId) => dispatch(loadSynthPreset(preset, gestureId))}
      />
      <SavePresetSheet
        kind="synth"
        isOpen={openSheet === 'save'}
        onClose={closeSheet}
        state={synth.state}
        suggestedName={synth.name}
        onSaved={(name) =>
          applyEdit('Save preset', (project) => setSynthPresetName(project, synth.id, name))
        }
      />
    </>
  );
}
