import {
  getById,
  LIMITS,
  type Project,
  type Sample,
  type SampleLoop,
  type SamplerState,
  type Step,
  type Zone,
} from '../../model';
import { clampValue } from '../../parameters';
import { transformSongSteps } from '../steps/song-steps';

/** The end is exclusive. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

export interface ZoneAddress {
  instrumentId: string;
  zoneIndex: number;
}

export function getSamplerState(project: Project, instrumentId: string): SamplerState {
  const instrument = getById(project.instruments, instrumentId);
  if (instrument.type !== 'sampler')
    throw new Error(`instrumentId="${instrumentId}" has type="${instrument.type}", not "sampler"`);
  return instrument.state;
}

export function resolveZone(project: Project, { instrumentId, zoneIndex }: ZoneAddress) {
  const state = getSamplerState(project, instrumentId);
  const zone = state.zones[zoneIndex];
  if (zone === undefined)
    throw new Error(`instrumentId="${instrumentId}" has no zone at zoneIndex=${zoneIndex}`);
  return { state, zone, sample: getById(project.samples, zone.sampleId) };
}

/** The trimmed part of the zone's sample. */
export function getZoneRange(zone: Zone, sample: Sample): FrameRange {
  const endFrame = Math.min(zone.endFrame ?? sample.frames, sample.frames);
  return { startFrame: Math.min(zone.startFrame, endFrame), endFrame };
}

export function getZoneLoop(state: SamplerState, zone: Zone): SampleLoop {
  return zone.loop ?? state.loop;
}

export function isLoopEnabled(loop: SampleLoop): boolean {
  return loop.end > loop.start;
}

/** Rewrites every step that the instrument plays, in every pattern. */
export function transformInstrumentSteps(
  project: Project,
  instrumentId: string,
  transform: (step: Step) => Step,
): void {
  const instrumentIdsByTrackId = new Map(
    project.tracks.map((track) => [track.id, track.instrumentId]),
  );
  transformSongSteps(project, (step, trackId) =>
    (step.instrumentId ?? instrumentIdsByTrackId.get(trackId)) === instrumentId
      ? transform(step)
      : step,
  );
}

/** Returns step itself when no note changes. */
export function remapStepNotes(step: Step, mapNote: (note: number) => number): Step {
  const notes = step.notes.map((note) => clampValue(mapNote(note), 0, LIMITS.maxNote));
  if (notes.every((note, index) => note === step.notes[index])) return step;
  return { ...step, notes: notes.length > 1 ? [...new Set(notes)] : notes };
}
