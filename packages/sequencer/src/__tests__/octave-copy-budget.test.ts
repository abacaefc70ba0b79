import { LIMITS, type Sample } from '@polyrow/project';

import { createTestSample } from '../../../../test/support/engine-samples';
import { selectCopyableSampleIds } from '../instruments/octave-copy-budget';

const MEGABYTE = 2 ** 20;

function buildMonoSample(id: string, decodedBytes: number): Sample {
  const frames = decodedBytes / Float32Array.BYTES_PER_ELEMENT;
  return { ...createTestSample(new Float32Array(1)), id, frames };
}

test('every sample of a small project may have copies', () => {
  const samples = [buildMonoSample('first', MEGABYTE), buildMonoSample('second', MEGABYTE)];

  expect([...selectCopyableSampleIds(samples)]).toEqual(['first', 'second']);
});

test('copies take only the memory that the decoded audio leaves', () => {
  const samples = [
    buildMonoSample('first', MEGABYTE),
    buildMonoSample('second', MEGABYTE),
    buildMonoSample('long', LIMITS.decodedAudioBytes - 5 * MEGABYTE),
  ];

  expect([...selectCopyableSampleIds(samples)]).toEqual(['first']);
});
