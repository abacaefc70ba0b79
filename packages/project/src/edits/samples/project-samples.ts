import { LIMITS, type Project, type Sample } from '../../model';
import { EditRefusedError } from '../edit-refused-error';

const BYTES_PER_DECODED_SAMPLE = Float32Array.BYTES_PER_ELEMENT;

export function countDecodedBytes(samples: readonly Pick<Sample, 'frames' | 'channels'>[]): number {
  return samples.reduce(
    (total, sample) => total + sample.frames * sample.channels * BYTES_PER_DECODED_SAMPLE,
    0,
  );
}

/** Names the limit that a project with these samples would pass, or returns null. */
export function findSampleLimitProblem(samples: readonly Sample[]): string | null {
  if (samples.length > LIMITS.sampleCount)
    return `A project holds up to ${LIMITS.sampleCount} samples.`;
  return countDecodedBytes(samples) > LIMITS.decodedAudioBytes
    ? `A project holds up to ${LIMITS.decodedAudioBytes / 2 ** 30} GB of audio.`
    : null;
}

export function addSamples(project: Project, samples: readonly Sample[]): void {
  const problem = findSampleLimitProblem([...project.samples, ...samples]);
  if (problem !== null) throw new EditRefusedError(problem);
  project.samples.push(...samples);
}

/** Removes those of sampleIds that no zone plays. Their files stay, so that undo can restore them. */
export function releaseSamples(project: Project, sampleIds: readonly string[]): void {
  const unusedIds = new Set(sampleIds);
  for (const instrument of project.instruments) {
    if (instrument.type !== 'sampler') continue;
    for (const zone of instrument.state.zones) unusedIds.delete(zone.sampleId);
  }
  if (unusedIds.size > 0) project.samples = project.samples.filter(({ id }) => !unusedIds.has(id));
}
