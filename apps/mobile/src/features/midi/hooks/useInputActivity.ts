import { useEffect, useState } from 'react';

import type { MidiInputEvent } from '@polyrow/contracts';
import { formatNote } from '@polyrow/project';

import { formatController } from '../controllers';
import { useMidiInput } from './useMidiInput';

const ACTIVITY_TIMEOUT_MS = 1200;

function describeEvent(event: MidiInputEvent): string {
  if (event.type === 'controlChange') return formatController(event.controller);
  return event.type === 'pitchBend' ? 'pitch bend' : formatNote(event.note);
}

/** What the input has just received, such as "F-5"; null while it is quiet. */
export function useInputActivity(endpointId: string): string | null {
  const [latestEvent, setLatestEvent] = useState<MidiInputEvent | null>(null);
  useMidiInput((event) => {
    if (event.endpointId === endpointId && event.type !== 'noteOff') setLatestEvent(event);
  });
  useEffect(() => {
    if (latestEvent === null) return;
    const timer = setTimeout(() => setLatestEvent(null), ACTIVITY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [latestEvent]);
  return latestEvent && describeEvent(latestEvent);
}
