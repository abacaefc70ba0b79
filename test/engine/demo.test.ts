import path from 'node:path';

import { loadDemoProject } from '@/features/demo/bundled-demo';

import {
  MIX_PATH,
  renderProject,
  runWithEngine,
  SAMPLE_RATE,
  type StereoAudio,
} from '../support/engine-rendering';
import { measureLoudnessLufs } from '../support/loudness';
import { measurePeak } from '../support/signal-analysis';

const RENDER_TIMEOUT_MS = 120_000;
const demo = loadDemoProject();
const options = { samplesDirectory: path.join(__dirname, '../../apps/mobile/assets/factory') };

describe('the whole demo', () => {
  let mix: StereoAudio;

  beforeAll(async () => {
    mix = await renderProject(demo, options);
  }, RENDER_TIMEOUT_MS);

  test('is between -16 and -10 LUFS', () => {
    const loudnessLufs = measureLoudnessLufs(mix);
    expect(loudnessLufs).toBeGreaterThan(-16);
    expect(loudnessLufs).toBeLessThan(-10);
  });

  test('does not clip', () => {
    expect(Math.max(measurePeak(mix.left), measurePeak(mix.right))).toBeLessThan(0.9);
  });

  test('lasts 3:12', () => {
    expect(Math.round(mix.left.length / SAMPLE_RATE)).toBe(192);
  });

  test('has faded out by its end', () => {
    expect(measurePeak(mix.left.subarray(-SAMPLE_RATE / 10))).toBeLessThan(0.003);
  });
});

describe('the finale, in which every track plays', () => {
  const trackIds = demo.tracks.map(({ id }) => id);
  const stemNames = [...trackIds, 'reverb', 'echo'];
  const relativeLoudnessByStem = new Map<string, number>();

  beforeAll(
    () =>
      runWithEngine(
        demo,
        async (engine) => {
          const pathsByTrackId = Object.fromEntries(trackIds.map((id) => [id, `${id}.wav`]));
          await engine.exportFiles({
            range: { kind: 'pattern', patternId: 'Finale' },
            stems: { pathsByTrackId, returnPaths: ['reverb.wav', 'echo.wav'] },
          });
          const measureFile = (filePath: string) => measureLoudnessLufs(engine.readAudio(filePath));
          const mixLufs = measureFile(MIX_PATH);
          for (const name of stemNames)
            relativeLoudnessByStem.set(name, measureFile(`${name}.wav`) - mixLufs);
        },
        options,
      ),
    RENDER_TIMEOUT_MS,
  );

  test.each(trackIds)('has %s within 20 LU of the mix', (trackId) => {
    expect(relativeLoudnessByStem.get(trackId)).toBeGreaterThan(-20);
  });

  test.each(['reverb', 'echo'])('has the %s return within 24 LU of the mix', (name) => {
    expect(relativeLoudnessByStem.get(name)).toBeGreaterThan(-24);
  });
});
