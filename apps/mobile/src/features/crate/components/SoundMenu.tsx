import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useAppDispatch } from '@/store/hooks';
import { ActionListSheet, type SheetAction } from '@polyrow/ui';

import { changeSound, deleteSound, keepProjectSound } from '../crate-commands';
import type { Sound } from '../sound';
import { formatAudioFormat } from '../sound-labels';
import { loadSoundsIntoTrack } from '../track-commands';
import { TrackChoiceSheet } from './TrackChoiceSheet';

export type SoundSheetName = 'menu' | 'rename' | 'track';

interface SoundMenuProps {
  sound: Sound;
  openSheet: SoundSheetName | null;
  onOpenSheetChange: (name: SoundSheetName | null) => void;
}

export function SoundMenu({ sound, openSheet, onOpenSheetChange }: SoundMenuProps) {
  const dispatch = useAppDispatch();
  const closeSheet = () => onOpenSheetChange(null);

  const actionsByLocation: Record<Sound['location'], SheetAction[]> = {
    crate: [
      { label: 'Rename', icon: 'pencil-outline', onPress: () => onOpenSheetChange('rename') },
      {
        label: sound.isLoop ? 'Move to One-shots' : 'Move to Loops',
        icon: sound.isLoop ? 'ellipse-outline' : 'repeat-outline',
        onPress: () => void dispatch(changeSound(sound, { isLoop: !sound.isLoop })),
      },
      {
        label: 'Delete',
        icon: 'trash-outline',
        isDestructive: true,
        confirmation: {
          title: `Delete ${sound.name}?`,
          message: 'This cannot be undone. Projects that use the sound keep their own copy.',
          confirmLabel: 'Delete sound',
        },
        onPress: () => void dispatch(deleteSound(sound)),
      },
    ],
    project: [
      {
        label: 'Add to Crate',
        detail: 'Makes it available in every project',
        icon: 'file-tray-full-outline',
        onPress: () => void dispatch(keepProjectSound(sound)),
      },
    ],
    factory: [],
  };
  const trackAction: SheetAction = {
    label: 'Use in track',
    icon: 'enter-outline',
    onPress: () => onOpenSheetChange('track'),
  };

  return (
    <>
      <ActionListSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={sound.name}
        detail={formatAudioFormat(sound)}
        actions={[trackAction, ...actionsByLocation[sound.location]]}
      />
      <RenameSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title="Rename sound"
        name={sound.name}
        onRename={(name) => void dispatch(changeSound(sound, { name }))}
      />
      {openSheet === 'track' && (
        <TrackChoiceSheet
          subject={sound.name}
          onChoose={(trackId) => void dispatch(loadSoundsIntoTrack(trackId, [sound]))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
