import { randomUUID } from 'node:crypto';

import { createMinimalProject } from '../../../../../../test/support/minimal-project';
import { createStep, type Sample, type Step } from '../../../model';
import { getSamplerState, loadSamplesIntoTrack, type SampleSource } from '..';

export function createSource(
  sampleFields: Partial<Sample> = {},
  sourceFields: Partial<SampleSource> = {},
): SampleSource {
  const id = randomUUID();
  const format = {
    frames: 96000,
    rate: 48000,
    channels: 1,
    origin: 'file',
    inCrate: false,
  } as const;
  const sample = { id, name: 'Break', fileName: `${id}.wav`, ...format, ...sampleFields };
  return { sample, rootNote: null, loop: null, cueFrames: [], ...sourceFields };
}

export const createSources = (count: number) => Array.from({ length: count }, () => createSource());

/** A project whose only track has loaded sources. By default that is one bar at 120 BPM. */
export function createSamplerProject(sources = [createSource()]) {
  const { project, track, pattern } = createMinimalProject();
  loadSamplesIntoTrack(project, track.id, sources, randomUUID);
  const instrumentId = track.instrumentId!;
  return {
    project,
    track,
    pattern,
    instrumentId,
    state: getSamplerState(project, instrumentId),
    firstZone: { instrumentId, zoneIndex: 0 },
    addStep(fields: Partial<Step>): Step {
      const steps = (pattern.cells[track.id] ??= []);
      const step = createStep({ row: steps.length, ...fields });
      steps.push(step);
      return step;
    },
  };
}
