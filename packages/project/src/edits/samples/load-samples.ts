import {
  createSamplerInstrument,
  createUniqueName,
  createZone,
  findInstrument,
  getById,
  isDefaultName,
  LIMITS,
  MIDDLE_C_NOTE,
  type IdGenerator,
  type Project,
  type Sample,
  type SampleLoop,
  type SamplerInstrument,
  type SamplerState,
} from '../../model';
import { EditRefusedError } from '../edit-refused-error';
import { replaceTrackInstrument } from '../structure/instruments';
import { addInstrument } from '../tracks';
import { addSamples, releaseSamples } from './project-samples';
import { isLoopEnabled, resolveZone, type ZoneAddress } from './sampler-access';
import { clearSlicedSample, createDisabledLoop } from './zones';

export const FIRST_KIT_NOTE = 48;
export const ZONE_COUNT_LIMIT = LIMITS.maxNote + 1;
export const ZONE_LIMIT_HINT = `A sampler holds up to ${ZONE_COUNT_LIMIT} samples.`;

/** A sample whose file is in the project, with what its source said about playing it. */
export interface SampleSource {
  sample: Sample;
  rootNote: number | null;
  loop: SampleLoop | null;
  cueFrames: readonly number[];
}

export interface LoadOptions {
  /** Names a kit; a directory's name, for example. */
  kitName?: string;
  /** Keeps the samples of a sampler that is not a kit, too. */
  isAppending?: boolean;
}

/** Consecutive notes after the used ones, continued downward when the keyboard ends. */
function allocateNotes(usedNotes: readonly number[], count: number): number[] {
  if (usedNotes.length + count > ZONE_COUNT_LIMIT) throw new EditRefusedError(ZONE_LIMIT_HINT);
  const firstNote = usedNotes.length === 0 ? FIRST_KIT_NOTE : Math.max(...usedNotes) + 1;
  const freeNotes = Array.from({ length: ZONE_COUNT_LIMIT }, (_, note) => note).filter(
    (note) => !usedNotes.includes(note),
  );
  const lowerCount = freeNotes.filter((note) => note < firstNote).length;
  const startIndex = Math.min(lowerCount, freeNotes.length - count);
  return freeNotes.slice(startIndex, startIndex + count);
}

function appendZone(state: SamplerState, source: SampleSource, note: number): void {
  // The sampler's loop was set for another sample.
  const loop = source.loop ?? (isLoopEnabled(state.loop) ? createDisabledLoop() : null);
  state.zones.push(createZone({ note, sampleId: source.sample.id, loop }));
}

/** Pitched samples that name free root notes form a multisample; any others form a kit. */
function appendZones(state: SamplerState, sources: readonly SampleSource[]): void {
  const usedNotes = state.zones.map((zone) => zone.note);
  const freeNotes = allocateNotes(usedNotes, sources.length);
  const rootNotes = sources.flatMap(({ rootNote }) => rootNote ?? []);
  const isMultisample =
    state.keyMode === 'pitched' &&
    new Set([...usedNotes, ...rootNotes]).size === usedNotes.length + sources.length;
  const notes = isMultisample ? rootNotes : freeNotes;
  if (!isMultisample) state.keyMode = 'kit';
  sources.forEach((source, index) => appendZone(state, source, notes[index] ?? FIRST_KIT_NOTE));
}

function replaceZones(state: SamplerState, sources: readonly SampleSource[]): void {
  Object.assign(state, { zones: [], slices: [], loop: createDisabledLoop(), stretchBars: null });
  const [source] = sources;
  if (source === undefined || sources.length > 1) {
    state.keyMode = 'kit';
    appendZones(state, sources);
    return;
  }
  state.keyMode = 'pitched';
  state.zones = [
    createZone({ note: source.rootNote ?? MIDDLE_C_NOTE, sampleId: source.sample.id }),
  ];
  state.slices = source.cueFrames.slice(0, LIMITS.sliceCount);
  state.loop = { ...(source.loop ?? state.loop) };
}

function getOrCreateSampler(project: Project, trackId: string, createId: IdGenerator) {
  const current = findInstrument(project, getById(project.tracks, trackId).instrumentId);
  if (current?.type === 'sampler') return current;
  const sampler = createSamplerInstrument({ id: createId(), name: 'Sampler' });
  addInstrument(project, sampler);
  replaceTrackInstrument(project, trackId, sampler.id);
  return sampler;
}

/** Renames the track and the sampler, unless the user has named them. */
function applyAutomaticName(
  project: Project,
  trackId: string,
  sampler: SamplerInstrument,
  name: string,
  replacedName: string | undefined,
): void {
  const targets = [
    { item: getById(project.tracks, trackId), siblings: project.tracks },
    { item: sampler, siblings: project.instruments },
  ];
  for (const { item, siblings } of targets) {
    if (!isDefaultName(item.name) && item.name !== replacedName) continue;
    const otherItems = siblings.filter(({ id }) => id !== item.id);
    item.name = createUniqueName(name.slice(0, LIMITS.nameLength), otherItems);
  }
}

/** The zones that a load leaves in the sampler: a kit grows, and anything else is replaced. */
export function countKeptZones(state: SamplerState, { isAppending }: LoadOptions): number {
  return state.keyMode === 'kit' || isAppending ? state.zones.length : 0;
}

/** One sample plays pitched and several make a kit. A track without a sampler gets a new one. */
export function loadSamplesIntoTrack(
  project: Project,
  trackId: string,
  sources: readonly SampleSource[],
  createId: IdGenerator,
  options: LoadOptions = {},
): void {
  const [firstSource] = sources;
  if (firstSource === undefined) return;
  const sampler = getOrCreateSampler(project, trackId, createId);
  const { state } = sampler;
  if (countKeptZones(state, options) > 0) {
    appendZones(state, sources);
  } else {
    const replacedIds = state.zones.map((zone) => zone.sampleId);
    const replacedName = project.samples.find(({ id }) => id === replacedIds[0])?.name;
    replaceZones(state, sources);
    releaseSamples(project, replacedIds);
    const name = sources.length === 1 ? firstSource.sample.name : options.kitName || 'Kit';
    applyAutomaticName(project, trackId, sampler, name, replacedName);
  }
  addSamples(
    project,
    sources.map(({ sample }) => sample),
  );
}

/** Keeps the zone's note, levels and choke group. Trim, loop and slices were the old sample's. */
export function replaceZoneSample(
  project: Project,
  address: ZoneAddress,
  source: SampleSource,
): void {
  const { state, zone, sample } = resolveZone(project, address);
  Object.assign(zone, { sampleId: source.sample.id, startFrame: 0, endFrame: null });
  zone.loop = { ...(source.loop ?? createDisabledLoop()) };
  if (address.zoneIndex === 0) clearSlicedSample(state);
  releaseSamples(project, [sample.id]);
  addSamples(project, [source.sample]);
}

function fitLoop(loop: SampleLoop, convertFrame: (frame: number) => number): void {
  loop.start = convertFrame(loop.start);
  loop.end = convertFrame(loop.end);
}

/** Puts replacement wherever the missing sample was used. Markers keep their times. */
export function relinkSample(project: Project, missingSampleId: string, replacement: Sample): void {
  const rateRatio = replacement.rate / getById(project.samples, missingSampleId).rate;
  const convertFrame = (frame: number) =>
    Math.min(Math.round(frame * rateRatio), replacement.frames);
  for (const instrument of project.instruments) {
    if (instrument.type !== 'sampler') continue;
    const { state } = instrument;
    if (state.zones[0]?.sampleId === missingSampleId) {
      state.slices = state.slices.map(convertFrame).filter((frame) => frame < replacement.frames);
      if (state.slices.length === 0) clearSlicedSample(state);
      fitLoop(state.loop, convertFrame);
    }
    for (const zone of state.zones.filter(({ sampleId }) => sampleId === missingSampleId)) {
      zone.sampleId = replacement.id;
      const startFrame = convertFrame(zone.startFrame);
      zone.startFrame = startFrame < replacement.frames ? startFrame : 0;
      if (zone.endFrame !== null) zone.endFrame = convertFrame(zone.endFrame);
      if (zone.loop !== null) fitLoop(zone.loop, convertFrame);
    }
  }
  releaseSamples(project, [missingSampleId]);
  addSamples(project, [replacement]);
}
