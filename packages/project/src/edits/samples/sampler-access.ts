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

/** Every step that the instrument plays, in every pattern. */
export function listInstrumentSteps(project: Project, instrumentId: string): Step[] {
  return project.patterns.flatMap((pattern) =>
    project.tracks.flatMap((track) =>
      (pattern.cells[track.id] ?? []).filter(
        (step) => (step.instrumentId ?? track.instrumentId) === instrumentId,
      ),
    ),
  );
}

/** Leaves a step whose notes do not change untouched, which keeps the undo step small. */
export function remapStepNotes(step: Step, mapNote: (note: number) => number): void {
  const notes = step.notes.map((note) => clampValue(mapNote(note), 0, LIMITS.maxNote));
  if (notes.some((note, index) => note !== step.notes[index])) step.notes = [...new Set(notes)];
}
