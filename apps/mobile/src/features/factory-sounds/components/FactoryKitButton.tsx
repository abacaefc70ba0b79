import { useState } from 'react';

import { LabelButton } from '@polyrow/ui';

import { FactoryKitSheet } from './FactoryKitSheet';

interface FactoryKitButtonProps {
  trackId: string;
}

/** Fills an empty sampler track with a factory kit. */
export function FactoryKitButton({ trackId }: FactoryKitButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LabelButton label="Drum kit" icon="grid-outline" onPress={() => setIsSheetOpen(true)} />
      <FactoryKitSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        trackId={trackId}
      />
    </>
  );
}
