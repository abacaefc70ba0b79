import { useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { LabelButton } from '@polyrow/ui';

import { loadSoundsIntoTrack } from '../track-commands';
import { SoundPickerSheet } from './SoundPickerSheet';

interface CrateButtonProps {
  trackId: string;
}

/** Fills an empty sampler track from the Crate. */
export function CrateButton({ trackId }: CrateButtonProps) {
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <LabelButton
        label="Choose from the Crate"
        icon="file-tray-full-outline"
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      <SoundPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        isMultiple
        onChoose={(sounds, kitName) =>
          void dispatch(loadSoundsIntoTrack(trackId, sounds, { kitName }))
        }
      />
    </>
  );
}
