import { useState } from 'react';

import { TrackSoundPicker } from '@/features/crate/components/TrackSoundPicker';
import { FactoryKitSheet } from '@/features/factory-sounds/components/FactoryKitSheet';
import { addAndSelectMidiTrack } from '@/features/midi/midi-commands';
import { noticeRaised } from '@/features/notices/notice-actions';
import { selectTracks } from '@/features/project/selectors';
import { loadDirectoryIntoTrack, loadFilesIntoTrack } from '@/features/samples/import-commands';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { LIMITS, TRACK_LIMIT_HINT } from '@polyrow/project';
import { ActionListSheet, type SheetAction, type SheetProps } from '@polyrow/ui';

import { addInstrumentTrack } from '../track-commands';

export function AddTrackSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const dispatch = useAppDispatch();
  const trackCount = useAppSelector((state) => selectTracks(state).length);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isKitSheetOpen, setIsKitSheetOpen] = useState(false);

  const actions: SheetAction[] = [
    {
      label: 'Drum kit',
      detail: 'Twelve pads, ready to play',
      icon: 'grid-outline',
      onPress: () => setIsKitSheetOpen(true),
    },
    {
      label: 'Synth',
      detail: 'Ready to play',
      icon: 'pulse-outline',
      onPress: () => dispatch(addInstrumentTrack('synth')),
    },
    {
      label: 'Sounds from the Crate',
      detail: 'Your collection and the factory kits',
      icon: 'file-tray-full-outline',
      onPress: () => setIsPickerOpen(true),
    },
    {
      label: 'Samples from files',
      detail: 'One to play in pitch, or several as a kit',
      icon: 'document-outline',
      onPress: () => void dispatch(loadFilesIntoTrack(null)),
    },
    {
      label: 'Kit from a folder',
      detail: 'Each file gets a pad',
      icon: 'folder-open-outline',
      onPress: () => void dispatch(loadDirectoryIntoTrack(null)),
    },
    {
      label: 'Empty sampler',
      detail: 'Record or choose its sounds later',
      icon: 'disc-outline',
      onPress: () => dispatch(addInstrumentTrack('sampler')),
    },
    {
      label: 'MIDI track',
      detail: 'Plays your hardware or another app',
      icon: 'git-network-outline',
      onPress: () => dispatch(addAndSelectMidiTrack()),
    },
  ];
  const isAtLimit = trackCount >= LIMITS.trackCount;
  const showLimit = () => dispatch(noticeRaised({ tone: 'warning', title: TRACK_LIMIT_HINT }));

  return (
    <>
      <ActionListSheet
        {...sheetProps}
        title="Add a track"
        detail={`${trackCount} of ${LIMITS.trackCount}`}
        actions={
          isAtLimit
            ? actions.map((action) => ({ ...action, isAtLimit, onPress: showLimit }))
            : actions
        }
      />
      <FactoryKitSheet
        isOpen={isKitSheetOpen}
        onClose={() => setIsKitSheetOpen(false)}
        trackId={null}
      />
      <TrackSoundPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        trackId={null}
      />
    </>
  );
}
