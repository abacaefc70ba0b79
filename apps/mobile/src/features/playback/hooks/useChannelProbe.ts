import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { ChannelRef } from '@polyrow/project';

/** Feeds the status's scope and spectrum from channel while the calling screen is focused. */
export function useChannelProbe(channel: ChannelRef): void {
  const { audioEngine } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    audioEngine.setProbe(channel);
    return () => audioEngine.setProbe(null);
  }, [audioEngine, channel, isFocused]);
}
