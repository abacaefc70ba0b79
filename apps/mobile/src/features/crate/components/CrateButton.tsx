import { useState } from 'react';

import { LabelButton } from '@polyrow/ui';

import { TrackSoundPicker } from './TrackSoundPicker';

interface CrateButtonProps {
  trackId: string;
}

/** Fills an empty sampler track from the Crate. */
export function CrateButton({ trackId }: CrateButtonProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <LabelButton
        label="From the Crate"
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
