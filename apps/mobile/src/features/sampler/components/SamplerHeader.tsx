import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { TrackSoundPicker } from '@/features/crate/components/TrackSoundPicker';
import { useVideoPicking } from '@/features/crate/hooks/useVideoPicking';
import { PresetSheet } from '@/features/presets/components/PresetSheet';
import { SavePresetSheet } from '@/features/presets/components/SavePresetSheet';
import { editProject } from '@/features/project/edit-project';
import {
  importFilesIntoTrack,
  loadDirectoryIntoTrack,
  loadFilesIntoTrack,
} from '@/features/samples/import-commands';
import { InstrumentHeader } from '@/features/tracks/components/InstrumentHeader';
import { useAppDispatch } from '@/store/hooks';
import { applySamplerPreset, countKeptZones, type SamplerInstrument } from '@polyrow/project';
import { ActionListSheet, IconButton, type SheetAction } from '@polyrow/ui';

import { SAMPLER_PRESETS } from '../factory-presets';

type SheetName = 'load' | 'crate' | 'presets' | 'savePreset';

interface SamplerHeaderProps {
  trackId: string;
  instrument: SamplerInstrument;
  subtitle: string;
}

export function SamplerHeader({ trackId, instrument, subtitle }: SamplerHeaderProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { pickVideo, videoSheet } = useVideoPicking((video) =>
    dispatch(importFilesIntoTrack(trackId, [video], { origin: 'video' })),
  );
  const isReplacing = countKeptZones(instrument.state, {}) < instrument.state.zones.length;

  const appendAction: SheetAction = {
    label: 'Add to the key map',
    detail: 'Keeps what is loaded',
    icon: 'add-circle-outline',
    onPress: () => void dispatch(loadFilesIntoTrack(trackId, { isAppending: true })),
  };
  const loadActions: SheetAction[] = [
    {
      label: 'Choose from the Crate',
      detail: 'Your collection and the factory kits',
      icon: 'file-tray-full-outline',
      onPress: () => setOpenSheet('crate'),
    },
    {
      label: 'Load files',
      detail: isReplacing ? 'Replaces what is loaded' : 'Each file gets its own note',
      icon: 'document-outline',
      onPress: () => void dispatch(loadFilesIntoTrack(trackId)),
    },
    {
      label: 'Load a folder',
      detail: 'A whole kit, in order of name',
      icon: 'folder-open-outline',
      onPress: () => void dispatch(loadDirectoryIntoTrack(trackId)),
    },
    {
      label: 'Take audio from a video',
      icon: 'videocam-outline',
      onPress: pickVideo,
    },
    ...(isReplacing ? [appendAction] : []),
  ];
  const menuActions: SheetAction[] = [
    {
      label: 'Presets',
      detail: instrument.presetName ?? 'Character, filter and modulation',
      icon: 'albums-outline',
      onPress: () => setOpenSheet('presets'),
    },
    {
      label: 'Save as preset',
      icon: 'bookmark-outline',
      onPress: () => setOpenSheet('savePreset'),
    },
  ];

  return (
    <>
      <InstrumentHeader
        subtitle={subtitle}
        menuActions={menuActions}
        actions={
          <>
            <IconButton
              icon="folder-open-outline"
              label="Load audio"
              variant="filled"
              onPress={() => setOpenSheet('load')}
            />
            <IconButton
              icon="mic-outline"
              label="Record a sample"
              variant="filled"
              onPress={() => navigation.navigate('Recorder', { trackId })}
            />
          </>
        }
      />
      <ActionListSheet
        isOpen={openSheet === 'load'}
        onClose={closeSheet}
        title="Load audio"
        actions={loadActions}
      />
      <TrackSoundPicker isOpen={openSheet === 'crate'} onClose={closeSheet} trackId={trackId} />
      {videoSheet}
      <PresetSheet
        isOpen={openSheet === 'presets'}
        onClose={closeSheet}
        title="Sampler presets"
        detail="Samples and slices stay"
        kind="sampler"
        factoryPresets={SAMPLER_PRESETS}
        selectedName={instrument.presetName}
        onSelect={(preset, gestureId) =>
          dispatch(
            editProject(
              'Load preset',
              (project) => applySamplerPreset(project, instrument.id, preset),
              { gestureId },
            ),
          )
        }
      />
      <SavePresetSheet
        isOpen={openSheet === 'savePreset'}
        onClose={closeSheet}
        kind="sampler"
        state={instrument.state}
        suggestedName={instrument.presetName ?? instrument.name}
      />
    </>
  );
}
