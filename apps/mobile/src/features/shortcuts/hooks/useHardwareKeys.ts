import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { HardwareKeyEvent } from '@polyrow/contracts';

export function useHardwareKeys(listener: (event: HardwareKeyEvent) => void): void {
  const { hardwareKeys } = useServices();
  const onKey = useEffectEvent(listener);
  useEffect(() => hardwareKeys.subscribeToKeys((event) => onKey(event)), [hardwareKeys]);
}
