import { selectProject, selectTracks } from '@/features/project/selectors';
import type { RootState } from '@/store/types';
import {
  formatListNumber,
  getChannel,
  type ChannelRef,
  type FxSlot,
  type Track,
} from '@polyrow/project';
import { colors, getTrackColor } from '@polyrow/theme';

export type BusRef = Exclude<ChannelRef, { kind: 'track' }>;

export const BUS_CHANNELS: readonly BusRef[] = [
  { kind: 'return', returnIndex: 0 },
  { kind: 'return', returnIndex: 1 },
  { kind: 'master' },
];
export const RETURN_LETTERS = ['A', 'B'] as const;

const NO_SLOTS: readonly FxSlot[] = [];

export interface ChannelIdentity {
  name: string;
  badgeText: string;
  color: string;
}

/** In the mixer's order. */
export function listChannels(tracks: readonly Track[]): ChannelRef[] {
  return [...tracks.map(({ id }) => ({ kind: 'track', trackId: id }) as const), ...BUS_CHANNELS];
}

export function describeBus(bus: BusRef): ChannelIdentity {
  if (bus.kind === 'master') return { name: 'Master', badgeText: 'M', color: colors.primaryText };
  const letter = RETURN_LETTERS[bus.returnIndex];
  return { name: `Return ${letter}`, badgeText: letter, color: colors.success };
}

/** Select it with shallowEqual. A page may outlive its track, when an undo removes that. */
export function selectChannelIdentity(state: RootState, channel: ChannelRef): ChannelIdentity {
  if (channel.kind !== 'track') return describeBus(channel);
  const tracks = selectTracks(state);
  const trackIndex = tracks.findIndex(({ id }) => id === channel.trackId);
  const track = tracks[trackIndex];
  if (track === undefined)
    return { name: 'Removed track', badgeText: '–', color: colors.foregroundSubtle };
  const color = getTrackColor(track.colorIndex);
  return { name: track.name, badgeText: formatListNumber(trackIndex), color };
}

/** Empty for a removed track. */
export function selectChain(state: RootState, channel: ChannelRef): readonly FxSlot[] {
  if (channel.kind !== 'track') return getChannel(selectProject(state), channel).fx;
  return selectTracks(state).find(({ id }) => id === channel.trackId)?.fx ?? NO_SLOTS;
}
