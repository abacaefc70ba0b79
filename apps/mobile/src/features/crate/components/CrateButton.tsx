import { useState } from 'react';

import { LabelButton } from '@polyrow/ui';

import { TrackSoundPicker } from './TrackSoundPicker';

interface CrateButtonProps {
  trackId: string;
  label?: string;
}

/** Fills an empty sampler track from the Crate. */
export function CrateButton({ trackId, label = 'Choose from the Crate' }: CrateButtonProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <LabelButton
        label={label}
        icon="file-tray-full-outline"
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      <TrackSoundPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        trackId={trackId}
      />
    </>
  );
}
