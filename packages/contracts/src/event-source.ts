import type { Unsubscribe } from './operation';

export function createEventSource<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent(event: Event): void {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
