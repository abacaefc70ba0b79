import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { MidiInputEvent } from '@polyrow/contracts';

export function useMidiInput(listener: (event: MidiInputEvent) => void): void {
  const { midiPort } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => midiPort.subscribeToInput((event) => handleEvent(event)), [midiPort]);
}
