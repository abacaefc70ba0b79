import type { Instrument } from './instrument-schema';
import { findInstrument, getChannel } from './lookups';
import type { ChannelRef, FxSlot } from './mixer-schema';
import type { PluginRef } from './plugin-schema';
import type { Project } from './project-schema';

/** A plug-in that is a track's instrument or fills an effect slot. */
export interface PluginUse {
  /** How the plug-in host knows it. Tracks that share an instrument share this too. */
  instanceId: string;
  plugin: PluginRef;
  channel: ChannelRef;
  /** Null for an instrument. */
  slot: FxSlot | null;
  isBypassed: boolean;
}

export function getPluginInstanceId(ownerKind: 'instrument' | 'fx', ownerId: string): string {
  return `${ownerKind}.${ownerId}`;
}

export function getSlotPlugin(slot: FxSlot): PluginRef | null {
  return slot.type === 'plugin' ? slot.plugin : null;
}

export function isBypassedPlugin(instrument: Instrument | null): boolean {
  return instrument?.type === 'plugin' && instrument.bypass === true;
}

function listInstrumentUses(project: Project): PluginUse[] {
  return project.tracks.flatMap((track): PluginUse[] => {
    const instrument = track.kind === 'midi' ? null : findInstrument(project, track.instrumentId);
    if (instrument?.type !== 'plugin') return [];
    const instanceId = getPluginInstanceId('instrument', instrument.id);
    const channel = { kind: 'track', trackId: track.id } as const;
    const isBypassed = isBypassedPlugin(instrument);
    return [{ instanceId, plugin: instrument.state, channel, slot: null, isBypassed }];
  });
}

function listEffectUses(project: Project): PluginUse[] {
  const channels: ChannelRef[] = [
    ...project.tracks.map(({ id }) => ({ kind: 'track', trackId: id }) as const),
    { kind: 'return', returnIndex: 0 },
    { kind: 'return', returnIndex: 1 },
    { kind: 'master' },
  ];
  return channels.flatMap((channel) =>
    getChannel(project, channel).fx.flatMap((slot) => {
      const plugin = getSlotPlugin(slot);
      const instanceId = getPluginInstanceId('fx', slot.id);
      return plugin === null
        ? []
        : [{ instanceId, plugin, channel, slot, isBypassed: slot.bypass }];
    }),
  );
}

export function listPluginUses(project: Project): PluginUse[] {
  return [...listInstrumentUses(project), ...listEffectUses(project)];
}
