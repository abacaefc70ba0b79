import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { produce } from 'immer';

import { createAudioEngine, type NativeAudioEngine } from '@polyrow/audio-engine';
import type {
  ExportRequest,
  OperationOptions,
  PlayRequest,
  RenderResult,
} from '@polyrow/contracts';
import type { Project } from '@polyrow/project';
import { createSequencer } from '@polyrow/sequencer';

import { createFakePlugins, type FakePlugins } from '../../dev/fakes/fake-plugins';
import { loadHybridObject } from '../../dev/node-host';
import { writeTestSamples } from './engine-samples';

export const SAMPLE_RATE = 48000;
/** At 120 BPM, 4 rows per beat and SAMPLE_RATE. */
export const ROW_FRAMES = 6000;

export interface StereoAudio {
  left: Float32Array;
  right: Float32Array;
}

export interface EngineOptions {
  sampleRate?: number;
  /** An absolute path, for samples that createTestSample did not make. */
  samplesDirectory?: string;
}

/** The real engine, with a project in it and a temporary directory as its root. */
export interface TestEngine extends NativeAudioEngine, FakePlugins {
  rootDirectory: string;
  /** Applies an edit as the app does, and resolves once the next block will have it. */
  editProject(applyEdit: (project: Project) => void): Promise<void>;
  /** Plays the song from its start, unless request says otherwise. */
  playSong(request?: Partial<PlayRequest>): void;
  renderAudio(frameCount: number): StereoAudio;
  /** Exports the mix as 32-bit floats, unless request says otherwise. */
  exportFiles(request?: Partial<ExportRequest>, options?: OperationOptions): Promise<RenderResult>;
  /** Reads a 32-bit stereo file that the engine wrote. */
  readAudio(relativePath: string): StereoAudio;
}

export const MIX_PATH = 'mix.wav';

export const MIX_REQUEST: ExportRequest = {
  range: { kind: 'song' },
  mixPath: MIX_PATH,
  stems: null,
  sampleRate: SAMPLE_RATE,
  bitDepth: 32,
  includeTail: false,
  threadCount: 1,
};

function splitChannels(interleaved: Float32Array): StereoAudio {
  const frameCount = interleaved.length / 2;
  const left = new Float32Array(frameCount);
  const right = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    left[frame] = interleaved[2 * frame]!;
    right[frame] = interleaved[2 * frame + 1]!;
  }
  return { left, right };
}

function readFloatWav(filePath: string): StereoAudio {
  const file = readFileSync(filePath);
  const sizeOffset = file.indexOf('data') + 4;
  const data = file.subarray(sizeOffset + 4, sizeOffset + 4 + file.readUInt32LE(sizeOffset));
  return splitChannels(new Float32Array(new Uint8Array(data).buffer));
}

/** Runs runTest, and then disposes of the engine and its files. */
export async function runWithEngine<Result>(
  initialProject: Project,
  runTest: (engine: TestEngine) => Result | Promise<Result>,
  { sampleRate = SAMPLE_RATE, samplesDirectory }: EngineOptions = {},
): Promise<Result> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'polyrow-engine-'));
  const sampleFilesDirectory = samplesDirectory ?? path.join(rootDirectory, 'samples');
  const engine = createAudioEngine(loadHybridObject('AudioEngine'), rootDirectory, sampleRate);
  const plugins = createFakePlugins(engine);
  const sequencer = createSequencer();
  let project: Project | undefined;

  async function loadProject(nextProject: Project): Promise<void> {
    const newSamples = nextProject.samples.filter((sample) => !project?.samples.includes(sample));
    writeTestSamples(newSamples, sampleFilesDirectory);
    project = nextProject;
    const relativeDirectory = path.relative(rootDirectory, sampleFilesDirectory);
    engine.applyUpdate(sequencer.compileChanges(project, relativeDirectory));
    await engine.waitUntilReady();
  }

  // A pending native promise does not keep Node alive.
  const keepAliveTimer = setInterval(() => {}, 1000);
  try {
    await loadProject(initialProject);
    return await runTest({
      ...engine,
      ...plugins,
      rootDirectory,
      editProject: (applyEdit) => loadProject(produce(project!, (draft) => void applyEdit(draft))),
      playSong: (request) =>
        engine.startPlayback({
          source: { kind: 'song', sectionId: null },
          startRow: 0,
          countInBeats: 0,
          randomSeed: 0,
          ...request,
        }),
      renderAudio: (frameCount) => splitChannels(engine.renderFrames(frameCount)),
      exportFiles: (request, options) =>
        engine.exportAudio({ ...MIX_REQUEST, sampleRate, ...request }, options),
      readAudio: (relativePath) => readFloatWav(path.join(rootDirectory, relativePath)),
    });
  } finally {
    clearInterval(keepAliveTimer);
    engine.dispose();
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}

export type RenderOptions = EngineOptions &
  Partial<Pick<ExportRequest, 'range' | 'includeTail' | 'threadCount'>>;

/** Exports the mix through project, sequencer and binding. The effects' latency is removed. */
export function renderProject(project: Project, options: RenderOptions = {}): Promise<StereoAudio> {
  const { samplesDirectory: _samplesDirectory, ...request } = options;
  return runWithEngine(
    project,
    async (engine) => {
      await engine.exportFiles(request);
      return engine.readAudio(MIX_PATH);
    },
    options,
  );
}

/** The frames at which the signal rises above threshold after at least one frame below it. */
export function findOnsetFrames(signal: Float32Array, threshold = 1e-4): number[] {
  const { abs } = Math;
  const onsetFrames: number[] = [];
  let wasAbove = false;
  for (let frame = 0; frame < signal.length; frame++) {
    const isAbove = abs(signal[frame]!) > threshold;
    if (isAbove && !wasAbove) onsetFrames.push(frame);
    wasAbove = isAbove;
  }
  return onsetFrames;
}

/** The index of the first frame that differs, or -1. Far faster than toEqual on long signals. */
export function findFirstDifference(first: Float32Array, second: Float32Array): number {
  const frameCount = Math.max(first.length, second.length);
  for (let frame = 0; frame < frameCount; frame++) {
    if (first[frame] !== second[frame]) return frame;
  }
  return -1;
}

export function joinSignals(...signals: Float32Array[]): Float32Array {
  const bytes = Buffer.concat(
    signals.map((signal) => Buffer.from(signal.buffer, signal.byteOffset, signal.byteLength)),
  );
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** The value at the middle of each row. */
export function sampleRowCentres(signal: Float32Array, rowCount: number): number[] {
  return Array.from({ length: rowCount }, (_, row) => signal[(row + 0.5) * ROW_FRAMES]!);
}
