import { createSelector } from '@reduxjs/toolkit';

import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import type { RootState } from '@/store/types';
import type { PluginCatalog, PluginHealth, PluginHostStatus } from '@polyrow/contracts';
import { listPluginUses, type PluginUse } from '@polyrow/project';

export type PluginProblem = Exclude<PluginHealth, 'ready'>;

export interface PluginEntry extends PluginUse {
  status: PluginHealth | 'starting' | 'bypassed';
  hasView: boolean;
}

export type PlaceholderEntry = PluginEntry & { status: PluginProblem };

export const selectPluginCatalog = (state: RootState) => state.plugins.catalog;
export const selectPluginPresets = (state: RootState) => selectProject(state).pluginPresets;
const selectHostStatus = (state: RootState) => state.plugins.hostStatus;
const selectPluginUses = createSelector([selectProject], listPluginUses);

function createEntry(
  use: PluginUse,
  catalog: PluginCatalog | null,
  hostStatus: PluginHostStatus | null,
): PluginEntry {
  const { componentId } = use.plugin;
  const instance = hostStatus?.instances.find(
    (candidate) => candidate.instanceId === use.instanceId && candidate.componentId === componentId,
  );
  const isMissing = catalog?.plugins.every((plugin) => plugin.componentId !== componentId);
  const entry = { ...use, hasView: instance?.hasView ?? false };
  // Uninstalling a plug-in also crashes it, and the cause is what the user needs to know.
  if (isMissing && instance?.health !== 'ready') return { ...entry, status: 'missing' };
  if (use.isBypassed) return { ...entry, status: 'bypassed' };
  return { ...entry, status: instance?.health ?? 'starting' };
}

export const selectPluginEntries = createSelector(
  [selectPluginUses, selectPluginCatalog, selectHostStatus],
  (uses, catalog, hostStatus) => uses.map((use) => createEntry(use, catalog, hostStatus)),
);

export const selectHasPlugins = (state: RootState) => selectPluginUses(state).length > 0;

export function isPlaceholder(entry: PluginEntry): entry is PlaceholderEntry {
  return entry.status === 'missing' || entry.status === 'failed' || entry.status === 'crashed';
}

/** The placeholders that silence a channel now. */
export function selectActivePlaceholders(state: RootState): PlaceholderEntry[] {
  return selectPluginEntries(state)
    .filter(isPlaceholder)
    .filter(({ isBypassed }) => !isBypassed);
}

export function selectTrackPluginEntry(state: RootState, trackId: string): PluginEntry | undefined {
  return selectPluginEntries(state).find(
    ({ slot, channel }) => slot === null && channel.kind === 'track' && channel.trackId === trackId,
  );
}

export function selectCurrentPluginEntry(state: RootState): PluginEntry | undefined {
  return selectTrackPluginEntry(state, selectCurrentTrack(state).id);
}

export function selectSlotPluginEntry(state: RootState, slotId: string): PluginEntry | undefined {
  return selectPluginEntries(state).find(({ slot }) => slot?.id === slotId);
}
