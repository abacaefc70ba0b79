import { useEffect } from 'react';

import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useServices } from '@/services/ServicesContext';
import type { ChannelRef } from '@polyrow/project';

/** Feeds the status's scope and spectrum from channel while the calling screen is visible. */
export function useChannelProbe(channel: ChannelRef): void {
  const { audioEngine } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible) return;
    audioEngine.setProbe(channel);
    return () => audioEngine.setProbe(null);
  }, [audioEngine, channel, isVisible]);
}
