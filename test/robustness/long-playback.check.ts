import { buildImpulseSampler, buildProject, buildStep } from '../support/engine-projects';
import { findOnsetFrames, runWithEngine, SAMPLE_RATE } from '../support/engine-rendering';
import { createTemporaryDirectory } from '../support/test-services';
import { buildTarget, DURATION_SECONDS, runDriver } from './support/drivers';
import { listRandomVersions } from './support/random-session';
import { recordVersions } from './support/recording';

const HOUR_SECONDS = 3600;

test('no onset drifts in an hour of a looping song', async () => {
  buildTarget('release', 'polyrow');
  const bpm = 174;
  const barFrames = (4 * 60 * SAMPLE_RATE) / bpm;
  const tracks = [{ instrument: buildImpulseSampler(), steps: [buildStep(0)] }];

  const onsetFrames = await runWithEngine(buildProject({ bpm, tracks }), (engine) => {
    engine.setSongLoopMode('song');
    engine.playSong();
    return Array.from({ length: HOUR_SECONDS }).flatMap((_, second) =>
      findOnsetFrames(engine.renderAudio(SAMPLE_RATE).left).map(
        (frame) => second * SAMPLE_RATE + frame,
      ),
    );
  });

  const barCount = (HOUR_SECONDS * bpm) / 60 / 4;
  expect(onsetFrames.map((frame) => frame - onsetFrames[0]!)).toEqual(
    Array.from({ length: barCount }, (_, bar) => Math.round(bar * barFrames)),
  );
});

test('the heap stays flat while edits repeat during playback', () => {
  // A minute of audio with an edit each second. ROBUSTNESS_SECONDS=60 makes it an hour.
  const versions = listRandomVersions(59);
  const cycleCount = Math.max(6, DURATION_SECONDS);
  const recordingPath = recordVersions(versions, createTemporaryDirectory());

  const cycles = runDriver('release', 'heap_usage', [recordingPath, cycleCount, SAMPLE_RATE]);

  const byteCounts = cycles.map(([byteCount]) => byteCount!);
  expect(Math.min(...cycles.map(([, peak]) => peak!))).toBeGreaterThan(0.1);
  expect(Math.max(...byteCounts) / byteCounts[1]!).toBeLessThan(1.01);
});
