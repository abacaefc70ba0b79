import type { MidiConnection } from '@polyrow/contracts';
import type { IconName } from '@polyrow/ui';

import type { ListedPort } from './selectors';

export const CONNECTION_ICONS: Record<MidiConnection, IconName> = {
  usb: 'hardware-chip-outline',
  bluetooth: 'bluetooth',
  virtual: 'apps-outline',
};

function describeConnection({ connection, isInput }: ListedPort): string {
  if (connection === 'virtual') return isInput ? 'From other apps' : 'To other apps';
  return connection === 'usb' ? 'USB' : 'Bluetooth';
}

/** activity, such as "receiving F-5", is shown for a connected port. */
export function describePort(port: ListedPort, activity: string | null = null): string {
  const state = port.isConnected ? activity : 'disconnected';
  return state === null ? describeConnection(port) : `${describeConnection(port)} · ${state}`;
}
