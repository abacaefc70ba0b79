import { useState } from 'react';

import type { FactoryKit } from '@/features/factory-sounds/factory-catalog';
import { loadFactoryKit } from '@/features/factory-sounds/factory-commands';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@polyrow/theme';

import { KitStrip } from './KitStrip';
import { TrackChoiceSheet } from './TrackChoiceSheet';

export function FactoryKitLoader() {
  const dispatch = useAppDispatch();
  const [kit, setKit] = useState<FactoryKit | null>(null);
  return (
    <>
      <KitStrip onPress={setKit} inset={spacing.md} />
      {kit && (
        <TrackChoiceSheet
          subject={kit.name}
          isKit
          onChoose={(trackId) => void dispatch(loadFactoryKit(trackId, kit))}
          onClose={() => setKit(null)}
        />
      )}
    </>
  );
}
