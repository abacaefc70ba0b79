import type { CompiledTrack, EngineUpdate } from '@polyrow/contracts';
import { getMacroParameterPath, type Groove, type Project, type Track } from '@polyrow/project';

import { compileChannel } from './compile-channel';
import { compileControls, getTargetSignature, type TrackControls } from './compile-controls';
import { compileMidiOutput } from './compile-midi';

/** A compiled track with the inputs that it was compiled from. */
export interface TrackEntry extends TrackControls {
  track: Track;
  groove: Groove | undefined;
  targetSignature: string;
}

export type TrackEntries = ReadonlyMap<string, TrackEntry>;

const STRAIGHT_ENTRIES = [{ offsetRows: 0, velocityScale: 1 }];

function compileGroove(groove: Groove | undefined): Float32Array {
  if (groove === undefined) return new Float32Array();
  const entries = groove.entries.length > 0 ? groove.entries : STRAIGHT_ENTRIES;
  return new Float32Array(entries.flatMap((entry) => [entry.offsetRows, entry.velocityScale]));
}

function compileTrack({ track, groove, controls }: TrackEntry): CompiledTrack {
  return {
    ...compileChannel(track),
    id: track.id,
    instrumentId: track.kind === 'midi' ? null : track.instrumentId,
    lengthRows: track.lengthRows,
    groove: compileGroove(groove),
    macros: track.macros.map(({ value }, index) => ({ path: getMacroParameterPath(index), value })),
    controls,
    midiOutput: compileMidiOutput(track),
    isMidiOnly: track.kind === 'midi',
  };
}

function updateEntry(project: Project, track: Track, previous: TrackEntry | undefined): TrackEntry {
  const groove = project.grooves.find((candidate) => candidate.id === track.grooveId);
  const targetSignature = getTargetSignature(project, track);
  const inputs = { track, groove, targetSignature };
  if (previous?.targetSignature !== targetSignature) {
    return { ...inputs, ...compileControls(project, track) };
  }
  if (previous.track === track && previous.groove === groove) return previous;
  const hasSameLanes = previous.track.automation === track.automation;
  if (hasSameLanes && previous.track.macros === track.macros) return { ...previous, ...inputs };
  const { controls, lanes } = compileControls(project, track);
  const hasSamePaths =
    lanes.length === previous.lanes.length &&
    lanes.every((lane, index) => lane.path === previous.lanes[index]?.path);
  // A new lanes object makes every pattern compile its points for this track again.
  return { ...inputs, controls, lanes: hasSamePaths ? previous.lanes : lanes };
}

/** An entry stays the same object while nothing that its track depends on changes. */
export function updateTrackEntries(project: Project, previous: TrackEntries): TrackEntries {
  return new Map(
    project.tracks.map((track) => [track.id, updateEntry(project, track, previous.get(track.id))]),
  );
}

export function compileTrackChanges(previous: TrackEntries, entries: TrackEntries): EngineUpdate {
  const entryList = [...entries.values()];
  const hasSolo = entryList.some(({ track }) => track.solo);
  return {
    tracks: entryList.filter((entry) => entry !== previous.get(entry.track.id)).map(compileTrack),
    trackOrder: entryList.map(({ track }) => ({
      id: track.id,
      isAudible: !track.muted && (track.solo || !hasSolo),
    })),
  };
}
