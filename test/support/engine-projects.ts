import {
  createEffectSlot,
  createPattern,
  createProject,
  createSamplerInstrument,
  createSection,
  createStep,
  createSynthInstrument,
  createTrack,
  createZone,
  MIDDLE_C_NOTE,
  type CommandCode,
  type FxSlot,
  type Instrument,
  type Project,
  type Sample,
  type SamplerInstrument,
  type SamplerState,
  type Step,
  type SynthInstrument,
  type SynthState,
  type Track,
} from '@polyrow/project';

import { createTestSample, findTestSample } from './engine-samples';
import { createSine } from './signal-analysis';

export const PATTERN_ID = 'pattern';
export const SECTION_ID = 'section';

const PROJECT_ID = '00000000-0000-4000-8000-000000000000';

export interface TrackOptions extends Partial<Track> {
  instrument: Instrument;
  steps?: Step[];
}

export interface ProjectOptions extends Partial<Omit<Project, 'tracks'>> {
  tracks: TrackOptions[];
  /** Of the pattern, and the default length of each track. */
  rows?: number;
  repeats?: number;
}

let createdItemCount = 0;

function createItemId(prefix: string): string {
  return `${prefix}${createdItemCount++}`;
}

/** One note C-4 at full velocity, unless fields says otherwise. */
export function buildStep(
  row: number,
  fields: Partial<Step> = {},
  commands: Partial<Record<CommandCode, number>> = {},
): Step {
  const cmds = Object.entries(commands).map(([code, value]) => ({
    code: code as CommandCode,
    value,
  }));
  return createStep({ row, notes: [MIDDLE_C_NOTE], velocity: 127, cmds, ...fields });
}

export function buildSteps(rows: number[], fields: Partial<Step> = {}): Step[] {
  return rows.map((row) => buildStep(row, fields));
}

/** A step without notes. */
export function buildCommandStep(
  row: number,
  commands: Partial<Record<CommandCode, number>>,
): Step {
  return buildStep(row, { notes: [] }, commands);
}

export function buildSynth(state: Partial<SynthState> = {}): SynthInstrument {
  return createSynthInstrument({ id: createItemId('synth'), name: 'Synth' }, state);
}

/** The samples are on consecutive notes from C-4, unless state has its own zones. */
export function buildSampler(
  samples: Sample | Sample[],
  state: Partial<SamplerState> = {},
): SamplerInstrument {
  const zones = [samples]
    .flat()
    .map((sample, index) => createZone({ note: MIDDLE_C_NOTE + index, sampleId: sample.id }));
  const identity = { id: createItemId('sampler'), name: 'Sampler' };
  return createSamplerInstrument(identity, { zones, ...state });
}

/** Plays a single frame, so that every onset is one non-zero frame of the output. */
export function buildImpulseSampler(amplitude = 0.5, sampleRate = 48000): SamplerInstrument {
  const audio = new Float32Array(16);
  audio[0] = amplitude;
  return buildSampler(createTestSample(audio, sampleRate));
}

/** Holds a constant value for as long as the note lasts, so that the output shows the gain. */
export function buildConstantSampler(value = 0.5): SamplerInstrument {
  const loop = { start: 0, end: 4800, xfadeMs: 0, pingPong: false };
  return buildSampler(createTestSample(new Float32Array(loop.end).fill(value)), { loop });
}

/** Loops a sine of hz, which must be a multiple of 10, at C-4. */
export function buildSineSampler(hz: number): SamplerInstrument {
  const loop = { start: 0, end: 4800, xfadeMs: 0, pingPong: false };
  return buildSampler(createTestSample(createSine(hz, loop.end, 48000)), { loop });
}

export function buildEffect(
  type: FxSlot['type'],
  params: FxSlot['params'] = {},
  fields: Partial<FxSlot> = {},
): FxSlot {
  return createEffectSlot({ id: createItemId(type), type, params, ...fields });
}

function listTestSamples(instruments: Instrument[]): Sample[] {
  const sampleIds = instruments.flatMap((instrument) =>
    instrument.type === 'sampler' ? instrument.state.zones.map((zone) => zone.sampleId) : [],
  );
  return [...new Set(sampleIds)].flatMap((id) => findTestSample(id) ?? []);
}

/**
 * One 16-row pattern played once at 120 BPM, with nothing on the master: a row is 6,000 frames at
 * 48 kHz. The tracks' ids are "track0", "track1" and so on.
 */
export function buildProject(options: ProjectOptions): Project {
  const { tracks: trackOptions, rows = 16, repeats = 1, ...fields } = options;
  const cells: Record<string, Step[]> = {};
  const tracks = trackOptions.map(({ instrument, steps = [], ...trackFields }, index) => {
    const track = createTrack({
      id: `track${index}`,
      name: `Track ${index + 1}`,
      lengthRows: rows,
      instrumentId: instrument.id,
      kind: instrument.type,
      ...trackFields,
    });
    cells[track.id] = steps;
    return track;
  });
  const instruments = [
    ...new Set([...trackOptions.map((track) => track.instrument), ...(fields.instruments ?? [])]),
  ];
  const pattern = createPattern({ id: PATTERN_ID, name: 'Main', rows, cells });
  return {
    ...createProject('Test', () => PROJECT_ID, new Date(0)),
    arrangement: [createSection({ id: SECTION_ID, name: 'Main', patternId: PATTERN_ID, repeats })],
    master: { fx: [], volumeDb: 0 },
    ...fields,
    tracks,
    instruments,
    patterns: [pattern, ...(fields.patterns ?? [])],
    samples: [...new Set([...listTestSamples(instruments), ...(fields.samples ?? [])])],
  };
}
