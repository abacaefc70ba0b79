import fc from 'fast-check';

import {
  COMMAND_CODES,
  createPattern,
  createSection,
  createTrack,
  LIMITS,
  type Project,
} from '@polyrow/project';

import { createSampleRecord, createSong } from './stored-projects';

const midiValue = fc.integer({ min: 0, max: 127 });
const rowCount = fc.integer({ min: 1, max: LIMITS.rowCount });
const name = fc.string({ unit: 'binary', minLength: 1, maxLength: 30 });
const fileName = fc
  .string({ unit: fc.constantFrom(...'aZ9 ._-#%:é音🥁'), maxLength: 12 })
  .map((stem) => `${stem}.wav`);

const step = fc.record(
  {
    row: midiValue,
    notes: fc.array(midiValue, { maxLength: LIMITS.chordNoteCount }),
    instrumentId: fc.constant(null),
    velocity: midiValue,
    cmds: fc.array(fc.record({ code: fc.constantFrom(...COMMAND_CODES), value: fc.nat(255) }), {
      maxLength: LIMITS.commandCount,
    }),
    noteOff: fc.boolean(),
    durationRows: fc.option(fc.double({ min: 0.01, max: 128, noNaN: true })),
  },
  { noNullPrototype: true },
);
const steps = fc
  .uniqueArray(step, { selector: ({ row }) => row })
  .map((items) => items.sort((first, second) => first.row - second.row));

/** Valid projects with any text in their names, hidden steps, and unusual sample file names. */
export const projectArbitrary: fc.Arbitrary<Project> = fc
  .record({
    projectName: name,
    bpm: fc.double({ min: LIMITS.minBpm, max: LIMITS.maxBpm, noNaN: true }),
    tracks: fc.array(fc.record({ name, lengthRows: rowCount }), { minLength: 1, maxLength: 6 }),
    patterns: fc.array(fc.record({ name, rows: rowCount, steps }), { minLength: 1, maxLength: 4 }),
    fileNames: fc.uniqueArray(fileName, { maxLength: 4 }),
  })
  .map(({ projectName, bpm, tracks, patterns, fileNames }) => ({
    ...createSong(projectName),
    bpm,
    tracks: tracks.map((fields, index) => createTrack({ id: `track${index}`, ...fields })),
    patterns: patterns.map(({ steps: trackSteps, ...fields }, index) =>
      createPattern({
        id: `pattern${index}`,
        cells: { [`track${index % tracks.length}`]: trackSteps },
        ...fields,
      }),
    ),
    arrangement: [createSection({ id: 'section', name: projectName, patternId: 'pattern0' })],
    samples: fileNames.map(createSampleRecord),
  }));
