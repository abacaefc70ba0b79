import {
  LIMITS,
  type FxCmd,
  type Project,
  type Sample,
  type SamplerState,
  type Step,
} from '../../model';
import { clampValue } from '../../parameters';
import { EditRefusedError } from '../edit-refused-error';
import { remapCommandValues } from '../steps/song-steps';
import {
  getZoneRange,
  remapStepNotes,
  resolveZone,
  transformInstrumentSteps,
  type FrameRange,
} from './sampler-access';

export const SLICE_LIMIT_HINT = `A sample holds up to ${LIMITS.sliceCount} slices.`;

/** A new marker this close to an old one stands for the same hit. */
const SAME_HIT_SECONDS = 0.03;

/** Slices belong to the first zone's sample. */
export function resolveSlicedZone(project: Project, instrumentId: string) {
  return resolveZone(project, { instrumentId, zoneIndex: 0 });
}

/** The last slice ends at endFrame. */
export function listSliceRanges(slices: readonly number[], endFrame: number): FrameRange[] {
  return slices.map((startFrame, index) => ({
    startFrame,
    endFrame: slices[index + 1] ?? Math.max(startFrame, endFrame),
  }));
}

/** The slice that holds frame; the first one for a frame before every marker. */
export function findSliceIndex(slices: readonly number[], frame: number): number {
  return Math.max(0, slices.filter((startFrame) => startFrame <= frame).length - 1);
}

export function createGridSlices({ startFrame, endFrame }: FrameRange, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    Math.round(startFrame + (index * (endFrame - startFrame)) / count),
  );
}

function findSameHitIndex(slices: readonly number[], frame: number, sample: Sample): number {
  const distances = slices.map((startFrame) => Math.abs(startFrame - frame));
  const leastDistance = Math.min(...distances);
  return leastDistance <= SAME_HIT_SECONDS * sample.rate
    ? distances.indexOf(leastDistance)
    : findSliceIndex(slices, frame);
}

/** How the slices' numbers and notes change. newIndexes is indexed by the old number. */
interface Renumbering {
  newIndexes: readonly number[];
  newCount: number;
  oldFirstNote: number;
  newFirstNote: number;
}

function renumberCommand({ code, value }: FxCmd, { newIndexes, newCount }: Renumbering): number {
  if (code === 'SLIC') {
    const newIndex = newIndexes[Math.min(value, newIndexes.length - 1)] ?? 0;
    return Math.min(value, newCount - 1) === newIndex ? value : newIndex;
  }
  // The value counts the slices to pick from, so it follows the first excluded slice.
  if (code === 'RSLC' && value > 0)
    return Math.max(1, newIndexes[value] ?? Math.max(value, newCount));
  return value;
}

function renumberNotes(step: Step, renumbering: Renumbering): Step {
  const { newIndexes, newCount, oldFirstNote, newFirstNote } = renumbering;
  return remapStepNotes(step, (note) => {
    const index = note - oldFirstNote;
    // A note outside the slices stays outside them.
    const outsideIndex = index < 0 ? index : index + newCount - newIndexes.length;
    return newFirstNote + (newIndexes[index] ?? outsideIndex);
  });
}

/** The first slices of a lone sample go on the keys; the last ones take it off them again. */
function updateKeyMode(state: SamplerState, newCount: number): void {
  if (newCount === 0 && state.keyMode === 'slices') state.keyMode = 'pitched';
  if (newCount > 1 && state.slices.length <= 1 && state.zones.length === 1)
    state.keyMode = 'slices';
}

/** Replaces the markers, and rewrites notes and commands so that patterns play the same hits. */
export function setSlices(project: Project, instrumentId: string, frames: readonly number[]): void {
  const { state, zone, sample } = resolveSlicedZone(project, instrumentId);
  const constrainFrame = (frame: number) => clampValue(Math.round(frame), 0, sample.frames - 1);
  const slices = [...new Set(frames.map(constrainFrame))].sort((first, second) => first - second);
  if (slices.length > LIMITS.sliceCount) throw new EditRefusedError(SLICE_LIMIT_HINT);

  const werePlayedByNotes = state.keyMode === 'slices';
  const oldFirstNote = zone.note;
  updateKeyMode(state, slices.length);
  if (state.keyMode === 'slices')
    zone.note = Math.min(zone.note, LIMITS.maxNote + 1 - slices.length);

  if (state.slices.length > 0 && slices.length > 0) {
    const newIndexes = state.slices.map((frame) => findSameHitIndex(slices, frame, sample));
    const renumbering = {
      newIndexes,
      newCount: slices.length,
      oldFirstNote,
      newFirstNote: zone.note,
    };
    transformInstrumentSteps(project, instrumentId, (step) => {
      const renumbered = remapCommandValues(step, (command) =>
        renumberCommand(command, renumbering),
      );
      return werePlayedByNotes ? renumberNotes(renumbered, renumbering) : renumbered;
    });
  }
  state.slices = slices;
}

/** The first marker splits the sample in two. */
export function insertSlice(project: Project, instrumentId: string, frame: number): void {
  const { state, zone } = resolveSlicedZone(project, instrumentId);
  if (state.slices.length >= LIMITS.sliceCount) throw new EditRefusedError(SLICE_LIMIT_HINT);
  const markers = state.slices.length === 0 ? [zone.startFrame] : state.slices;
  setSlices(project, instrumentId, [...markers, frame]);
}

/** The slice joins the one before it. */
export function removeSlice(project: Project, instrumentId: string, sliceIndex: number): void {
  const { state } = resolveSlicedZone(project, instrumentId);
  setSlices(
    project,
    instrumentId,
    state.slices.filter((_, index) => index !== sliceIndex),
  );
}

/** A marker stops at its neighbours, so no slice changes its number. */
export function moveSlice(
  project: Project,
  instrumentId: string,
  sliceIndex: number,
  frame: number,
): void {
  const { state, sample } = resolveSlicedZone(project, instrumentId);
  if (sliceIndex >= state.slices.length) return;
  const minFrame = (state.slices[sliceIndex - 1] ?? -1) + 1;
  const maxFrame = (state.slices[sliceIndex + 1] ?? sample.frames) - 1;
  state.slices[sliceIndex] = clampValue(Math.round(frame), minFrame, Math.max(minFrame, maxFrame));
}

/** A sample without a hit becomes one slice. */
export function sliceAtTransients(
  project: Project,
  instrumentId: string,
  transientFrames: readonly number[],
): void {
  const { zone } = resolveSlicedZone(project, instrumentId);
  setSlices(
    project,
    instrumentId,
    transientFrames.length > 0 ? transientFrames : [zone.startFrame],
  );
}

export function sliceEvenly(project: Project, instrumentId: string, count: number): void {
  const { zone, sample } = resolveSlicedZone(project, instrumentId);
  setSlices(project, instrumentId, createGridSlices(getZoneRange(zone, sample), count));
}
