import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import path from 'node:path';

import type { StemPaths } from '@polyrow/contracts';
import { createPattern, getSongSeconds, type FxSlot, type Project } from '@polyrow/project';

import {
  buildConstantSampler,
  buildEffect,
  buildImpulseSampler,
  buildProject,
  buildSampler,
  buildSineSampler,
  buildStep,
  PATTERN_ID,
} from '../support/engine-projects';
import {
  findFirstDifference,
  findOnsetFrames,
  MIX_PATH,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
  SAMPLE_RATE,
  type TestEngine,
} from '../support/engine-rendering';
import { createTestSample } from '../support/engine-samples';
import { buildBusyProject } from '../support/engine-songs';
import {
  convertGainToDb,
  createSine,
  measurePeak,
  subtractSignals,
} from '../support/signal-analysis';

const SONG_FRAMES = 16 * ROW_FRAMES;
const burst = buildSampler(createTestSample(createSine(500, 2400, SAMPLE_RATE)));

function createStemPaths(project: Project): StemPaths {
  const entries = project.tracks.map((track) => [track.id, `stems/${track.id}.wav`]);
  return {
    pathsByTrackId: Object.fromEntries(entries),
    returnPaths: ['stems/a.wav', 'stems/b.wav'],
  };
}

function listPaths({ pathsByTrackId, returnPaths }: StemPaths): string[] {
  return [...Object.values(pathsByTrackId), ...returnPaths].filter((item) => item !== null);
}

function readBytes(engine: TestEngine, relativePath: string): Buffer {
  return readFileSync(path.join(engine.rootDirectory, relativePath));
}

function buildLastRowProject(effect: FxSlot): Project {
  return buildProject({ tracks: [{ instrument: burst, steps: [buildStep(15)], fx: [effect] }] });
}

describe('a last-row note into a 6 s reverb', () => {
  const project = buildLastRowProject(buildEffect('space', { decay: 6, mix: 0.5 }));

  test('exports exactly the length of the song', async () => {
    const { left } = await renderProject(project);

    expect(measurePeak(left)).toBeGreaterThan(0.1);
    expect(left).toHaveLength(SONG_FRAMES);
  });

  test('with the tail, ends just after falling below -80 dBFS', async () => {
    const { left } = await renderProject(project, { includeTail: true });

    expect(left.length).toBeGreaterThan(SONG_FRAMES + 3 * SAMPLE_RATE);
    expect(convertGainToDb(measurePeak(left.subarray(-2000)))).toBeLessThan(-80);
    expect(convertGainToDb(measurePeak(left.subarray(-SAMPLE_RATE)))).toBeGreaterThan(-80);
  });
});

test.each([
  ['vinyl noise', buildEffect('vinyl', { noise: 1 })],
  ['full delay feedback', buildEffect('delay', { feedback: 0.98, lowCut: 20, highCut: 20000 })],
])('the tail of %s ends at 30 s with a fade', async (_, effect) => {
  const { left } = await renderProject(buildLastRowProject(effect), { includeTail: true });

  expect(left).toHaveLength(SONG_FRAMES + 30 * SAMPLE_RATE);
  const peakBeforeFade = measurePeak(left.subarray(-3 * SAMPLE_RATE, -2 * SAMPLE_RATE));
  expect(peakBeforeFade).toBeGreaterThan(1e-3);
  expect(measurePeak(left.subarray(-2400))).toBeLessThan(peakBeforeFade / 100);
});

test('the tail waits through a silent gap for a late echo', async () => {
  const delay = buildEffect('delay', { sync: 0, time: 4000, feedback: 0, mix: 0.5 });

  const { left } = await renderProject(buildLastRowProject(delay), { includeTail: true });

  expect(measurePeak(left.subarray(15 * ROW_FRAMES + 4 * SAMPLE_RATE))).toBeGreaterThan(0.05);
  expect(left.length).toBeLessThan(SONG_FRAMES + 4.5 * SAMPLE_RATE);
});

test('a song without a decay gets no tail', async () => {
  const project = buildProject({ tracks: [{ instrument: burst, steps: [buildStep(0)] }] });

  expect((await renderProject(project, { includeTail: true })).left).toHaveLength(SONG_FRAMES);
});

test('the pattern range exports that pattern once', async () => {
  const cells = { track0: [buildStep(1)] };
  const project = buildProject({
    tracks: [{ instrument: buildImpulseSampler(), steps: [buildStep(0)] }],
    patterns: [createPattern({ id: 'unused', name: 'Unused', rows: 3, cells })],
  });

  const { left } = await renderProject(project, {
    range: { kind: 'pattern', patternId: 'unused' },
  });

  expect(left).toHaveLength(3 * ROW_FRAMES);
  expect(findOnsetFrames(left)).toEqual([ROW_FRAMES]);
});

test('the stems and returns are as long as the song and sum to the mix', () => {
  const project = { ...buildBusyProject(), master: { fx: [], volumeDb: 0 } };
  const stems = createStemPaths(project);
  return runWithEngine(project, async (engine) => {
    await engine.exportFiles({ stems });
    const parts = listPaths(stems).map((stemPath) => engine.readAudio(stemPath).left);

    for (const part of parts) {
      expect(part).toHaveLength(Math.round(getSongSeconds(project) * SAMPLE_RATE));
      expect(measurePeak(part)).toBeGreaterThan(1e-3);
    }
    const mix = Float64Array.from(engine.readAudio(MIX_PATH).left);
    const residual = parts.reduce<Float64Array>((rest, part) => subtractSignals(rest, part), mix);
    expect(convertGainToDb(measurePeak(residual))).toBeLessThan(-90);
  });
});

test("a pad's stem ducks under the kick as in playback", () => {
  const settings = { threshold: -40, ratio: 20, makeup: 0, attack: 1 };
  const fx = [buildEffect('compressor', settings, { sidechainTrackId: 'track1' })];
  const project = buildProject({
    tracks: [
      { instrument: buildSineSampler(200), steps: [buildStep(0)], fx, pan: -1 },
      { instrument: burst, steps: [buildStep(4)], pan: 1 },
    ],
  });
  const stems: StemPaths = { pathsByTrackId: { track0: 'pad.wav' }, returnPaths: [null, null] };
  return runWithEngine(project, async (engine) => {
    await engine.exportFiles({ mixPath: null, stems });
    const pad = engine.readAudio('pad.wav').left;
    engine.playSong();

    const duckedPeak = measurePeak(pad.subarray(4 * ROW_FRAMES + 1000, 4 * ROW_FRAMES + 2000));
    expect(duckedPeak).toBeLessThan(measurePeak(pad) / 10);
    expect(findFirstDifference(engine.renderAudio(SONG_FRAMES).left, pad)).toBe(-1);
  });
});

test('an export equals the latest playback frame for frame, after its latency', () =>
  runWithEngine(buildBusyProject(), async (engine) => {
    engine.playSong({ randomSeed: 99 });
    const played = engine.renderAudio(2 * SAMPLE_RATE).right;
    await engine.exportFiles();
    const exported = engine.readAudio(MIX_PATH).right;

    const findPeakFrame = (signal: Float32Array) =>
      signal.subarray(0, SAMPLE_RATE).indexOf(Math.max(...signal.subarray(0, SAMPLE_RATE / 2)));
    const latencyFrames = findPeakFrame(played) - findPeakFrame(exported);
    const aligned = played.subarray(latencyFrames, latencyFrames + exported.length);
    expect(measurePeak(exported)).toBeGreaterThan(0.1);
    expect(findFirstDifference(aligned, exported)).toBe(-1);
  }));

test('1 and 4 threads write identical bytes', () => {
  const project = buildBusyProject();
  const stems = createStemPaths(project);
  return runWithEngine(project, async (engine) => {
    const exportBytes = async (threadCount: number) => {
      const { peak } = await engine.exportFiles({ stems, threadCount, bitDepth: 16 });
      expect(peak).toBeGreaterThan(0.1);
      return Buffer.concat([MIX_PATH, ...listPaths(stems)].map((file) => readBytes(engine, file)));
    };

    expect((await exportBytes(4)).equals(await exportBytes(1))).toBe(true);
  });
});

test('a mix of tracks without effects is the same on 1 and 2 threads', async () => {
  const busyProject = buildBusyProject();
  const tracks = busyProject.tracks.map((track, index) => ({
    ...track,
    fx: [],
    sendA: index === 1 ? 0.5 : 0,
    sendB: 0,
  }));
  const project = { ...busyProject, tracks };

  const { left } = await renderProject(project, { threadCount: 1 });

  expect(measurePeak(left)).toBeGreaterThan(0.1);
  expect(findFirstDifference((await renderProject(project, { threadCount: 2 })).left, left)).toBe(
    -1,
  );
});

describe('the job', () => {
  const tracks = [{ instrument: buildConstantSampler(1), steps: [buildStep(0)], volumeDb: 6 }];
  const project = buildProject({ tracks });

  test('reports its length, rate and the peak before clipping', () =>
    runWithEngine(project, async (engine) => {
      expect(await engine.exportFiles({ bitDepth: 24, sampleRate: 44100 })).toEqual({
        frameCount: 88200,
        sampleRate: 44100,
        peak: expect.closeTo(2.1, 0),
        outcome: 'complete',
      });
    }));

  test('reports rising progress up to 1', () =>
    runWithEngine(project, async (engine) => {
      const fractions: number[] = [];
      await engine.exportFiles({}, { onProgress: (fraction) => fractions.push(fraction) });

      expect(fractions).toEqual([...fractions].sort());
      expect(fractions.at(-1)).toBe(1);
    }));

  test('renders the project as it was when the export began', () =>
    runWithEngine(project, async (engine) => {
      const exporting = engine.exportFiles();
      await engine.editProject((draft) => void (draft.tracks[0]!.muted = true));
      await exporting;

      expect(engine.readAudio(MIX_PATH).left.at(-1)).toBeGreaterThan(1);
    }));

  test('when cancelled, rejects and leaves no file', () =>
    runWithEngine(buildProject({ tracks, rows: 128, repeats: 64, bpm: 20 }), async (engine) => {
      const controller = new AbortController();
      const exporting = engine.exportFiles({}, { signal: controller.signal });
      controller.abort();

      await expect(exporting).rejects.toMatchObject({ name: 'ServiceError', code: 'cancelled' });
      expect(existsSync(path.join(engine.rootDirectory, MIX_PATH))).toBe(false);
    }));

  test('on a full disk, stops and keeps a valid file', () => {
    const script = path.join(__dirname, '../support/engine-export-process.ts');
    const command = 'ulimit -f 400 && exec "$0" --import tsx "$1"';

    const output = execFileSync('sh', ['-c', command, process.execPath, script], {
      env: { ...process.env, TSX_DISABLE_CACHE: '1' },
    });

    const { result, fileFrameCount } = JSON.parse(String(output));
    expect(result).toMatchObject({ outcome: 'storageFull', frameCount: fileFrameCount });
    expect(fileFrameCount).toBeGreaterThan(0);
  });

  test('when one file stops early, cuts the others to its length', () =>
    runWithEngine(buildProject({ tracks, repeats: 2 }), async (engine) => {
      const pipePath = path.join(engine.rootDirectory, 'pipe.wav');
      const range = { kind: 'pattern', patternId: PATTERN_ID } as const;
      const { frameCount } = await engine.exportFiles({ range, mixPath: 'short.wav' });
      execFileSync('mkfifo', [pipePath]);

      // The pipe holds the export back until the shorter file has taken the stem's path.
      const exporting = engine.exportFiles({
        stems: { pathsByTrackId: { track0: 'pipe.wav' }, returnPaths: [null, null] },
      });
      const pipe = await open(pipePath);
      await rename(path.join(engine.rootDirectory, 'short.wav'), pipePath);
      await pipe.readFile();
      await pipe.close();

      expect(await exporting).toMatchObject({ outcome: 'storageFull', frameCount });
      expect(engine.readAudio(MIX_PATH).left).toHaveLength(frameCount);
    }));

  test.each([
    [{ mixPath: null }, 'at least one path'],
    [{ sampleRate: 0 }, 'sampleRate'],
    [{ range: { kind: 'pattern', patternId: 'unknown' } }, 'patternId'],
  ] as const)('refuses %j', (request, message) =>
    runWithEngine(project, (engine) =>
      expect(engine.exportFiles(request)).rejects.toMatchObject({
        message: expect.stringContaining(message),
      }),
    ),
  );
});
