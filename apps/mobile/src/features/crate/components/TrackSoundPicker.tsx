import { loadFactoryKit } from '@/features/factory-sounds/factory-commands';
import { useAppDispatch } from '@/store/hooks';
import type { SheetProps } from '@polyrow/ui';

import { loadSoundsIntoTrack } from '../track-commands';
import { SoundPickerSheet } from './SoundPickerSheet';

interface TrackSoundPickerProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Null adds a track. */
  trackId: string | null;
}

/** Loads the chosen sounds or kit into a track. */
export function TrackSoundPicker({ trackId, ...sheetProps }: TrackSoundPickerProps) {
  const dispatch = useAppDispatch();
  return (
    <SoundPickerSheet
      {...sheetProps}
      isMultiple
      onChoose={(sounds) => void dispatch(loadSoundsIntoTrack(trackId, sounds))}
      onChooseKit={(kit) => void dispatch(loadFactoryKit(trackId, kit))}
    />
  );
}
