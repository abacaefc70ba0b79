import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { setHapticsSuspended } from '@polyrow/ui';

interface ArmedEffectsProps {
  isInput: boolean;
}

/** Mounted while a source is armed. The microphone would pick up haptics. */
export function ArmedEffects({ isInput }: ArmedEffectsProps) {
  useKeepAwake('recorder', { suppressDeactivateWarnings: true });
  useEffect(() => {
    setHapticsSuspended(isInput);
    return () => setHapticsSuspended(false);
  }, [isInput]);
  return null;
}
