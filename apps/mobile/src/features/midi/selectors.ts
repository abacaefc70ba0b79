import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store/types';

import type { KnownPort } from './midi-slice';

export interface ListedPort extends KnownPort {
  isConnected: boolean;
}

export const selectMidiSettings = (state: RootState) => state.midi.settings;

/** Hardware comes before the ports of apps. */
const selectPorts = createSelector(
  [(state: RootState) => state.midi.settings.ports, (state: RootState) => state.midi.connectedIds],
  (ports, connectedIds): ListedPort[] =>
    [
      ...ports.filter(({ connection }) => connection !== 'virtual'),
      ...ports.filter(({ connection }) => connection === 'virtual'),
    ].map((port) => ({ ...port, isConnected: connectedIds.includes(port.id) })),
);

export const selectInputPorts = createSelector([selectPorts], (ports) =>
  ports.filter(({ isInput }) => isInput),
);

export const selectOutputPorts = createSelector([selectPorts], (ports) =>
  ports.filter(({ isInput }) => !isInput),
);

export const selectActiveInputCount = (state: RootState) =>
  selectInputPorts(state).filter(({ isEnabled, isConnected }) => isEnabled && isConnected).length;

/** Where a track sends when the user has not chosen a port. */
export const selectDefaultOutputId = (state: RootState) =>
  selectOutputPorts(state).find(({ isConnected }) => isConnected)?.id ?? null;
