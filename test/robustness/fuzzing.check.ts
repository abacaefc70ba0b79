import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { COMMAND_CODES, createPattern, createSection, type Project } from '@polyrow/project';
import { compileSamplerStructure } from '@polyrow/sequencer/src/instruments/compile-sampler-structure';

import { getBuildDirectory } from '../../dev/node-host/paths';
import { AUDIO_VARIANTS } from '../support/audio-file-fixtures';
import { buildProject, buildSampler, buildStep, buildSynth } from '../support/engine-projects';
import { buildBusyProject, SAMPLER_VARIANTS } from '../support/engine-songs';
import { createTemporaryDirectory } from '../support/test-services';
import { buildTarget, DURATION_SECONDS, runCommand, SEED } from './support/drivers';
import { encodeVersions, listVersions, recordVersions } from './support/recording';
import { buildPhrase, createStereoSample } from './support/sound-catalog';

interface FuzzerSetup {
  seeds: readonly Uint8Array[];
  /** The project that the input changes or plays. */
  baseProject?: Project;
}

/** Throws when an input fails. The working directory stays, with that input in it. */
function runFuzzer(name: string, { seeds, baseProject }: FuzzerSetup): void {
  const directory = path.join(getBuildDirectory('address'), 'fuzzing', name);
  const corpusDirectory = path.join(directory, 'corpus');
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(corpusDirectory, { recursive: true });
  seeds.forEach((seed, index) => writeFileSync(path.join(corpusDirectory, `${index}`), seed));
  if (baseProject) recordVersions([baseProject], directory);
  const options = [
    `-max_total_time=${DURATION_SECONDS}`,
    `-seed=${SEED}`,
    '-print_funcs=0',
    '-timeout=20',
    '-malloc_limit_mb=256',
  ];
  runCommand(buildTarget('address', name), [...options, corpusDirectory], { cwd: directory });
}

function buildClipProject(): Project {
  const sample = createStereoSample();
  const { grooves, noteTables } = buildBusyProject();
  const steps = [buildStep(0, {}, { NTBL: 1 }), buildStep(1, { notes: [48, 55] })];
  const automation = [{ paramPath: 'mixer.pan', points: [] }];
  return buildProject({
    bpm: 300,
    rows: 4,
    grooves,
    noteTables,
    tracks: [
      { instrument: buildSampler(sample, { slices: [0, 900] }), steps, automation },
      { instrument: buildSynth(), steps, grooveId: grooves[0]!.id },
    ],
  });
}

const CLIP_EDITS: ((project: Project) => unknown)[] = [
  ...COMMAND_CODES.flatMap((code) =>
    ['track0', 'track1'].map((trackId) => (project: Project) => {
      const step = buildStep(1, { durationRows: 2 }, { [code]: 2 });
      project.patterns[0]!.cells[trackId] = [buildStep(0), step];
    }),
  ),
  (project) => (project.swingPct = 40),
  (project) => (project.noteTables[0]!.entriesPerRow = 8),
  (project) => (project.patterns[0]!.lengthRowsByTrackId.track0 = 3),
  (project) => {
    const points = [0, 3].map((row) => ({ row, value: row / 4 }));
    project.patterns[0]!.automationPoints.track0 = { 'mixer.pan': points };
  },
  (project) => {
    const cells = { track1: [buildStep(0)] };
    project.patterns.push(createPattern({ id: 'fill', name: 'Fill', rows: 2, cells }));
    project.arrangement.push(createSection({ id: 'end', name: 'End', patternId: 'fill' }));
  },
];

test('a mutated WAV or AIFF file is read or refused', () => {
  const seeds = AUDIO_VARIANTS.map(({ bytes }) => bytes);

  runFuzzer('fuzz_audio_file', { seeds });
});

test('a mutated update of the song and its clips is played or refused', () => {
  const baseProject = buildClipProject();
  const seeds = CLIP_EDITS.map((applyEdit) => {
    const [, update] = encodeVersions(
      listVersions(baseProject, [applyEdit]),
      createTemporaryDirectory(),
    );
    return new Uint8Array(update!.values);
  });

  runFuzzer('fuzz_update', { seeds, baseProject });
});

test('a sampler with a mutated structure is played or refused', () => {
  const sample = createStereoSample();
  const baseProject = buildPhrase(buildSampler(sample));
  const seeds = SAMPLER_VARIANTS.map(({ state }) => {
    const { structure } = compileSamplerStructure(buildSampler(sample, state).state, [sample]);
    return new Uint8Array(structure.buffer);
  });

  runFuzzer('fuzz_sampler', { seeds, baseProject });
});

test('mutated MIDI input is played or ignored', () => {
  const baseProject = buildPhrase(buildSynth());
  const seeds = [
    Uint8Array.of(0x90, 60, 100, 64, 100, 0xb0, 64, 127, 0x80, 60, 0, 0xb0, 64, 0),
    Uint8Array.of(0x91, 0xf8, 60, 1, 0xf0, 1, 2, 0xf7, 0xe0, 0, 127, 0xd0, 90, 0xb1, 123, 0),
    new Uint8Array(Uint32Array.of(0x20903c64, 0x40903c00, 0xffff0000, 0x20803c00).buffer),
  ];

  runFuzzer('fuzz_midi', { seeds, baseProject });
});
