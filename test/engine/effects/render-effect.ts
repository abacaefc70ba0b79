import type { BuiltInEffectType, ParameterValues, Project } from '@polyrow/project';

import {
  buildEffect,
  buildProject,
  buildSampler,
  buildStep,
  type TrackOptions,
} from '../../support/engine-projects';
import {
  renderProject,
  runWithEngine,
  SAMPLE_RATE,
  type StereoAudio,
} from '../../support/engine-rendering';
import { createTestSample } from '../../support/engine-samples';
import { joinSignals } from './effect-signals';

const ROWS_PER_BEAT = 4;

interface ParameterChange {
  frame: number;
  params: ParameterValues;
}

export interface EffectRenderOptions {
  bpm?: number;
  /** Makes the input stereo, with this as its right channel. */
  rightInput?: Float32Array;
  /** Plays on a second track that is not heard. */
  sidechain?: Float32Array;
  /** An edit during playback. The output then keeps the effect's latency. */
  change?: ParameterChange;
}

function buildSignalTrack(
  signal: Float32Array | Float32Array[],
  fields: Partial<TrackOptions>,
): TrackOptions {
  return { instrument: buildSampler(createTestSample(signal)), steps: [buildStep(0)], ...fields };
}

function renderWithChange(project: Project, frameCount: number, change: ParameterChange) {
  return runWithEngine(project, async (engine) => {
    engine.playSong();
    const before = engine.renderAudio(change.frame);
    await engine.editProject((draft) =>
      Object.assign(draft.tracks[0]!.fx[0]!.params, change.params),
    );
    const after = engine.renderAudio(frameCount - change.frame);
    return {
      left: joinSignals(before.left, after.left),
      right: joinSignals(before.right, after.right),
    };
  });
}

/** Plays input from a sampler through one effect, and returns as many frames as input has. */
export async function renderEffect(
  type: BuiltInEffectType,
  params: ParameterValues,
  input: Float32Array,
  { bpm = 120, rightInput, sidechain, change }: EffectRenderOptions = {},
): Promise<StereoAudio> {
  const effect = buildEffect(type, params, { sidechainTrackId: sidechain ? 'track1' : null });
  const tracks = [buildSignalTrack(rightInput ? [input, rightInput] : input, { fx: [effect] })];
  if (sidechain) tracks.push(buildSignalTrack(sidechain, { volumeDb: -60 }));
  const rows = Math.ceil((input.length / SAMPLE_RATE) * (bpm / 60) * ROWS_PER_BEAT) + 1;
  const project = buildProject({ tracks, rows, bpm });

  if (change) return renderWithChange(project, input.length, change);
  const { left, right } = await renderProject(project);
  return { left: left.slice(0, input.length), right: right.slice(0, input.length) };
}
