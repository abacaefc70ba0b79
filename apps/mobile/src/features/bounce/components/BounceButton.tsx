import { useState } from 'react';

import { LabelButton } from '@polyrow/ui';

import { BounceSheet } from './BounceSheet';

export function BounceButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LabelButton
        label="Bounce"
        accessibilityLabel="Bounce in place"
        icon="flash-outline"
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      <BounceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
