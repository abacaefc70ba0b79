import { LIMITS, type Project, type SampleLoop, type SamplerState, type Zone } from '../../model';
import { clampValue, constrainParameterValue, defineParameter } from '../../parameters';
import { EditRefusedError } from '../edit-refused-error';
import { releaseSamples } from './project-samples';
import {
  getSamplerState,
  getZoneLoop,
  getZoneRange,
  remapStepNotes,
  resolveZone,
  transformInstrumentSteps,
  type ZoneAddress,
} from './sampler-access';

export const ZONE_PARAMETERS = {
  gainDb: defineParameter('gainDb', 'Gain', [-48, 48], 0, 'db'),
  pan: defineParameter('pan', 'Pan', [-1, 1], 0, 'pan'),
  tuneCents: defineParameter('tuneCents', 'Tune', [-2450, 2450], 0, 'cents', 'stepped'),
} as const;

export type ZoneParameterId = keyof typeof ZONE_PARAMETERS;

export const CHOKE_GROUP_COUNT = 8;

export function createDisabledLoop(): SampleLoop {
  return { start: 0, end: 0, xfadeMs: 0, pingPong: false };
}

export function setZoneParameter(
  project: Project,
  address: ZoneAddress,
  parameterId: ZoneParameterId,
  value: number,
): void {
  const { zone } = resolveZone(project, address);
  zone[parameterId] = constrainParameterValue(ZONE_PARAMETERS[parameterId], value);
}

export function setZoneChokeGroup(
  project: Project,
  address: ZoneAddress,
  chokeGroup: number | null,
): void {
  resolveZone(project, address).zone.chokeGroup = chokeGroup;
}

/** Sets the gain that brings peak, the zone's highest linear level, to full scale. */
export function normalizeZone(project: Project, address: ZoneAddress, peak: number): void {
  if (peak <= 0) throw new EditRefusedError('This sample is silent.');
  setZoneParameter(project, address, 'gainDb', 20 * Math.log10(1 / peak));
}

function remapNotes(project: Project, instrumentId: string, mapNote: (note: number) => number) {
  transformInstrumentSteps(project, instrumentId, (step) => remapStepNotes(step, mapNote));
}

/**
 * A zone already on the note takes this zone's old one. In a kit and with slices the patterns
 * follow, so they play the same hits; in pitched mode the note is the root, and retunes them.
 */
export function setZoneNote(project: Project, address: ZoneAddress, note: number): void {
  const { state, zone } = resolveZone(project, address);
  const carriesSlices = state.keyMode === 'slices' && address.zoneIndex === 0;
  const keyCount = carriesSlices ? Math.max(1, state.slices.length) : 1;
  const oldNote = zone.note;
  const newNote = clampValue(Math.round(note), 0, LIMITS.maxNote + 1 - keyCount);
  const swapNote = (other: number) => {
    if (other === oldNote) return newNote;
    return other === newNote ? oldNote : other;
  };
  for (const other of state.zones) other.note = swapNote(other.note);
  if (state.keyMode === 'kit') remapNotes(project, address.instrumentId, swapNote);
  if (carriesSlices)
    remapNotes(project, address.instrumentId, (other) => other + newNote - oldNote);
}

/** Moves one end of the trim. The ends cannot cross. */
export function setZoneTrim(
  project: Project,
  address: ZoneAddress,
  edge: 'start' | 'end',
  frame: number,
): void {
  const { zone, sample } = resolveZone(project, address);
  const { startFrame, endFrame } = getZoneRange(zone, sample);
  if (edge === 'start') {
    zone.startFrame = clampValue(Math.round(frame), 0, Math.max(0, endFrame - 1));
  } else {
    const newEndFrame = Math.max(Math.round(frame), startFrame + 1);
    zone.endFrame = newEndFrame >= sample.frames ? null : newEndFrame;
  }
}

/** A lone zone keeps its loop in the sampler; one of several gets its own. */
function getEditableLoop(state: SamplerState, zone: Zone): SampleLoop {
  if (state.zones.length > 1) zone.loop ??= { ...state.loop };
  return getZoneLoop(state, zone);
}

export type LoopMode = 'off' | 'forward' | 'pingPong';

/** A new loop covers the trim. */
export function setLoopMode(project: Project, address: ZoneAddress, mode: LoopMode): void {
  const { state, zone, sample } = resolveZone(project, address);
  const loop = getEditableLoop(state, zone);
  loop.pingPong = mode === 'pingPong';
  if (mode === 'off') {
    Object.assign(loop, { start: 0, end: 0 });
  } else if (loop.end <= loop.start) {
    const { startFrame, endFrame } = getZoneRange(zone, sample);
    Object.assign(loop, { start: startFrame, end: endFrame });
  }
}

/** Moves one end of the loop. The ends cannot cross. */
export function setLoopPoint(
  project: Project,
  address: ZoneAddress,
  edge: 'start' | 'end',
  frame: number,
): void {
  const { state, zone, sample } = resolveZone(project, address);
  const loop = getEditableLoop(state, zone);
  if (edge === 'start') loop.start = clampValue(Math.round(frame), 0, Math.max(0, loop.end - 1));
  else loop.end = clampValue(Math.round(frame), loop.start + 1, sample.frames);
}

export function setLoopCrossfade(project: Project, address: ZoneAddress, xfadeMs: number): void {
  const { state, zone } = resolveZone(project, address);
  getEditableLoop(state, zone).xfadeMs = Math.max(0, xfadeMs);
}

export function setKeyMode(
  project: Project,
  instrumentId: string,
  keyMode: SamplerState['keyMode'],
): void {
  const state = getSamplerState(project, instrumentId);
  const [firstZone] = state.zones;
  if (keyMode === 'slices') {
    if (firstZone === undefined || state.slices.length === 0)
      throw new EditRefusedError('Slice the sample first.');
    firstZone.note = Math.min(firstZone.note, LIMITS.maxNote + 1 - state.slices.length);
  }
  state.keyMode = keyMode;
}

/** Forgets the slices, which belong to the first zone's sample. */
export function clearSlicedSample(state: SamplerState): void {
  state.slices = [];
  if (state.keyMode === 'slices') state.keyMode = 'pitched';
}

export function removeZone(project: Project, address: ZoneAddress): void {
  const { state, sample } = resolveZone(project, address);
  state.zones.splice(address.zoneIndex, 1);
  if (address.zoneIndex === 0) clearSlicedSample(state);
  releaseSamples(project, [sample.id]);
}
