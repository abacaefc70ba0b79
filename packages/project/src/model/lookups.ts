import type { Instrument } from './instrument-schema';
import type { Bus, ChannelRef, Track } from './mixer-schema';
import type { Pattern, Step } from './pattern-schema';
import type { Project } from './project-schema';

const NO_STEPS: readonly Step[] = [];

export function getById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) throw new Error(`No item has id="${id}"`);
  return item;
}

export function findInstrument(project: Project, instrumentId: string | null): Instrument | null {
  return project.instruments.find((instrument) => instrument.id === instrumentId) ?? null;
}

export function getChannel(project: Project, channel: ChannelRef): Track | Bus {
  switch (channel.kind) {
    case 'track':
      return getById(project.tracks, channel.trackId);
    case 'return':
      return project.returns[channel.returnIndex];
    case 'master':
      return project.master;
  }
}

/** Includes the hidden steps at or past the track's length. */
export function getSteps(pattern: Pattern, trackId: string): readonly Step[] {
  return pattern.cells[trackId] ?? NO_STEPS;
}

export function getTrackLengthRows(
  pattern: Pattern,
  track: Pick<Track, 'id' | 'lengthRows'>,
): number {
  return pattern.lengthRowsByTrackId[track.id] ?? track.lengthRows;
}
