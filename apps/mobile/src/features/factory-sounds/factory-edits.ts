import {
  findInstrument,
  getById,
  loadSamplesIntoTrack,
  releaseSamples,
  setKeyMode,
  type IdGenerator,
  type Project,
  type SampleSource,
} from '@polyrow/project';

import { FACTORY_KITS, type FactoryKit } from './factory-catalog';
import { applyPadName, createFactorySample, type FactorySoundEntry } from './factory-manifest';

function createSampleSource(sound: FactorySoundEntry, sampleId: string): SampleSource {
  const { rootNote, loop, cueFrames } = sound;
  const sample = createFactorySample(sound, sampleId);
  return { sample, rootNote, cueFrames, loop: loop && { ...loop } };
}

function findTrackSampler(project: Project, trackId: string) {
  const instrument = findInstrument(project, getById(project.tracks, trackId).instrumentId);
  return instrument?.type === 'sampler' ? instrument : undefined;
}

/** Empties a kit, which a load would extend. A factory kit's name gives way to the next one's. */
function clearTrackKit(project: Project, trackId: string): void {
  const sampler = findTrackSampler(project, trackId);
  if (sampler?.state.keyMode !== 'kit') return;
  const sampleIds = sampler.state.zones.map((zone) => zone.sampleId);
  sampler.state.zones = [];
  releaseSamples(project, sampleIds);
  for (const item of [getById(project.tracks, trackId), sampler]) {
    if (FACTORY_KITS.some(({ name }) => name === item.name)) item.name = 'Sampler';
  }
}

/** A drum loop arrives with a slice on each key. A kit gains the sound as one more pad. */
export function applyFactorySound(
  project: Project,
  trackId: string,
  sound: FactorySoundEntry,
  createId: IdGenerator,
): void {
  loadSamplesIntoTrack(project, trackId, [createSampleSource(sound, createId())], createId);
  const sampler = findTrackSampler(project, trackId);
  if (sampler?.state.keyMode === 'pitched' && sound.cueFrames.length > 0)
    setKeyMode(project, sampler.id, 'slices');
}

/** Replaces the track's samples, so that its steps play the same roles on the new kit. */
export function applyFactoryKit(
  project: Project,
  trackId: string,
  kit: FactoryKit,
  createId: IdGenerator,
): void {
  clearTrackKit(project, trackId);
  const sources = kit.sounds.map((sound) => createSampleSource(applyPadName(sound), createId()));
  loadSamplesIntoTrack(project, trackId, sources, createId, { kitName: kit.name });
  findTrackSampler(project, trackId)?.state.zones.forEach((zone, index) => {
    zone.chokeGroup = kit.sounds[index]?.chokeGroup ?? null;
  });
}
