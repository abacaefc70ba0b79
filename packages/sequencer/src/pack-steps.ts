import { LIMITS, MACRO_COMMAND_CODES, type CommandCode, type Step } from '@polyrow/project';

/** Matches StepField in cpp/transport/Step.hpp. A field that is left out keeps its default. */
export const STEP_FIELDS = {
  /** Starts a step, which replaces the one on that row. */
  row: 0,
  clearedRow: 1,
  note: 2,
  velocity: 3,
  instrumentIndex: 4,
  noteOff: 5,
  durationRows: 6,
  onsetCount: 7,
  probability: 8,
  glideRows: 9,
  startFraction: 10,
  sliceIndex: 11,
  randomZoneCount: 12,
  randomSliceCount: 13,
  noteTableNumber: 14,
  gain: 15,
  pan: 16,
  delayRows: 17,
  cutRows: 18,
  isReversed: 19,
  pitchOffset: 20,
  retriggerRamp: 21,
  /** The other macros follow. */
  firstMacro: 22,
} as const;

type CommandEncoding = readonly [field: number, convertValue: (value: number) => number];

const keepValue = (value: number) => value;
const convertToUnipolar = (value: number) => value / LIMITS.maxCommandValue;
const convertToBipolar = (value: number) => (value - 128) / (value < 128 ? 128 : 127);

const MACRO_ENCODINGS = Object.fromEntries(
  MACRO_COMMAND_CODES.map((code, index): [string, CommandEncoding] => [
    code,
    [STEP_FIELDS.firstMacro + index, convertToUnipolar],
  ]),
) as Record<(typeof MACRO_COMMAND_CODES)[number], CommandEncoding>;

const COMMAND_ENCODINGS: Record<CommandCode, CommandEncoding> = {
  RTRG: [STEP_FIELDS.onsetCount, (value) => Math.max(1, value)],
  CHNC: [STEP_FIELDS.probability, convertToUnipolar],
  GLID: [STEP_FIELDS.glideRows, (value) => value / 8],
  SSTA: [STEP_FIELDS.startFraction, (value) => value / 256],
  SLIC: [STEP_FIELDS.sliceIndex, keepValue],
  RSMP: [STEP_FIELDS.randomZoneCount, (value) => value || LIMITS.maxCommandValue],
  RSLC: [STEP_FIELDS.randomSliceCount, (value) => value || LIMITS.maxCommandValue],
  NTBL: [STEP_FIELDS.noteTableNumber, keepValue],
  VOL: [STEP_FIELDS.gain, convertToUnipolar],
  PAN: [STEP_FIELDS.pan, convertToBipolar],
  DLAY: [STEP_FIELDS.delayRows, (value) => value / 256],
  CUT: [STEP_FIELDS.cutRows, (value) => value / 16],
  REV: [STEP_FIELDS.isReversed, (value) => Number(value !== 0)],
  PTCH: [STEP_FIELDS.pitchOffset, (value) => value - 128],
  RVOL: [STEP_FIELDS.retriggerRamp, convertToBipolar],
  ...MACRO_ENCODINGS,
};

/** Row, velocity, note off, duration and instrument. */
const SINGLE_FIELD_COUNT = 5;
const MAX_STEP_FIELD_COUNT = SINGLE_FIELD_COUNT + LIMITS.chordNoteCount + LIMITS.commandCount;

// Reused for every clip: on Hermes, pushing to an array takes three times as long.
const buffer = new Float32Array(2 * MAX_STEP_FIELD_COUNT * LIMITS.rowCount);
let bufferLength = 0;

function writeField(field: number, value: number): void {
  buffer[bufferLength++] = field;
  buffer[bufferLength++] = value;
}

function writeStep(step: Step, instrumentIds: string[]): void {
  writeField(STEP_FIELDS.row, step.row);
  writeField(STEP_FIELDS.velocity, step.velocity / LIMITS.maxVelocity);
  for (const note of step.notes) writeField(STEP_FIELDS.note, note);
  if (step.noteOff) writeField(STEP_FIELDS.noteOff, 1);
  if (step.durationRows !== null) writeField(STEP_FIELDS.durationRows, step.durationRows);
  if (step.instrumentId !== null) {
    if (!instrumentIds.includes(step.instrumentId)) instrumentIds.push(step.instrumentId);
    writeField(STEP_FIELDS.instrumentIndex, instrumentIds.indexOf(step.instrumentId));
  }
  // The engine assigns fields in order, so the later of two equal codes wins.
  for (const { code, value } of step.cmds) {
    const [field, convertValue] = COMMAND_ENCODINGS[code];
    writeField(field, convertValue(value));
  }
}

/** Packs the rows whose step is not the same object in both lists, which are sorted by row. */
export function packStepChanges(previousSteps: readonly Step[], steps: readonly Step[]) {
  const instrumentIds: string[] = [];
  bufferLength = 0;
  let previousIndex = 0;
  let index = 0;
  while (previousIndex < previousSteps.length || index < steps.length) {
    const previous = previousSteps[previousIndex];
    const step = steps[index];
    if (previous === step) {
      previousIndex++;
      index++;
    } else if (step !== undefined && (previous === undefined || step.row <= previous.row)) {
      writeStep(step, instrumentIds);
      if (step.row === previous?.row) previousIndex++;
      index++;
    } else if (previous !== undefined) {
      writeField(STEP_FIELDS.clearedRow, previous.row);
      previousIndex++;
    }
  }
  return { steps: buffer.slice(0, bufferLength), instrumentIds };
}
