import {
  LIMITS,
  MACRO_COMMAND_CODES,
  type CommandCode,
  type FxCmd,
  type Instrument,
  type Macro,
  type NoteTable,
} from '../../model';

export const COMMAND_GROUPS = ['Timing', 'Pitch', 'Level', 'Sample', 'Macros'] as const;

/** A sentence in three parts, so that a screen can emphasize the value. */
export type CommandMeaning = readonly [prefix: string, value: string, suffix: string];

export interface CommandContext {
  instrument: Instrument | null;
  noteTables: readonly NoteTable[];
  macros: readonly Macro[];
}

export interface CommandDefinition {
  name: string;
  group: (typeof COMMAND_GROUPS)[number];
  summary: string;
  defaultValue: number;
  /** The values that a slider spans; any value up to 255 can still be entered. */
  sliderRange: readonly [min: number, max: number];
  /** False when the command also works on a row without a note. */
  needsNote: boolean;
  describeValue: (value: number, context: CommandContext) => CommandMeaning;
}

const CENTER_VALUE = 128;
const FULL_RANGE = [0, LIMITS.maxCommandValue] as const;

function formatExactPercent(fraction: number): string {
  const percent = fraction * 100;
  // Only the ends of the range may read as 0% or 100%.
  const isNearEnd = percent % 100 !== 0 && Math.round(percent) % 100 === 0;
  return `${percent.toFixed(isNearEnd ? 1 : 0)}%`;
}

function formatAmount(amount: number, unit: string): string {
  return `${Number(amount.toFixed(2))} ${unit}${amount === 1 ? '' : 's'}`;
}

function formatDistanceFromCenter(value: number): string {
  const span = value < CENTER_VALUE ? CENTER_VALUE : LIMITS.maxCommandValue - CENTER_VALUE;
  return formatExactPercent(Math.abs(value - CENTER_VALUE) / span);
}

function describeRandomPick(value: number, unit: string): CommandMeaning {
  if (value === 0) return ['Picks ', `any ${unit}`, ' at random'];
  return value === 1
    ? ['Always picks ', `the first ${unit}`, '']
    : ['Picks from the first ', formatAmount(value, unit), ''];
}

function describeSlice(value: number, { instrument }: CommandContext): CommandMeaning {
  const sliceCount = instrument?.type === 'sampler' ? instrument.state.slices.length : 0;
  return sliceCount > 0 && value >= sliceCount
    ? ['Plays ', `slice ${sliceCount - 1}`, ', the last']
    : ['Plays ', `slice ${value}`, ''];
}

function describeNoteTable(value: number, { noteTables }: CommandContext): CommandMeaning {
  if (value === 0) return ['', 'Stops', ' the note table'];
  const table = noteTables[value - 1];
  return table ? ['Runs ', table.name, ''] : ['There is no ', `note table ${value}`, ' yet'];
}

function defineCommand(
  fields: Omit<CommandDefinition, 'sliderRange' | 'needsNote'> & Partial<CommandDefinition>,
): CommandDefinition {
  return { sliderRange: FULL_RANGE, needsNote: true, ...fields };
}

function defineMacroCommand(macroIndex: number): CommandDefinition {
  const name = `Macro ${macroIndex + 1}`;
  return defineCommand({
    name,
    group: 'Macros',
    summary: `Sets the track's macro ${macroIndex + 1} until the section ends`,
    defaultValue: CENTER_VALUE,
    needsNote: false,
    describeValue: (value, { macros }) => [
      `Sets ${macros[macroIndex]?.name ?? name} to `,
      formatExactPercent(value / 255),
      '',
    ],
  });
}

export const COMMAND_DEFINITIONS: Readonly<Record<CommandCode, CommandDefinition>> = {
  RTRG: defineCommand({
    name: 'Retrigger',
    group: 'Timing',
    summary: 'Repeats the note evenly within the row',
    defaultValue: 2,
    sliderRange: [1, 16],
    describeValue: (value) =>
      value <= 1 ? ['Plays ', 'once', ''] : ['Repeats ', `${value} times`, ' in the row'],
  }),
  CHNC: defineCommand({
    name: 'Chance',
    group: 'Timing',
    summary: 'Plays the step only some of the time',
    defaultValue: 128,
    describeValue: (value) => ['Plays ', formatExactPercent(value / 255), ' of the time'],
  }),
  GLID: defineCommand({
    name: 'Glide',
    group: 'Pitch',
    summary: 'Slides to this note without a new attack',
    defaultValue: 8,
    sliderRange: [0, 64],
    describeValue: (value) => ['Slides over ', formatAmount(value / 8, 'row'), ''],
  }),
  SSTA: defineCommand({
    name: 'Start',
    group: 'Sample',
    summary: 'Starts later in the sample or slice',
    defaultValue: 64,
    describeValue: (value) => ['Starts ', formatExactPercent(value / 256), ' into the sample'],
  }),
  SLIC: defineCommand({
    name: 'Slice',
    group: 'Sample',
    summary: 'Chooses the slice, counted from 0',
    defaultValue: 1,
    sliderRange: [0, LIMITS.sliceCount - 1],
    describeValue: describeSlice,
  }),
  RSMP: defineCommand({
    name: 'Random sample',
    group: 'Sample',
    summary: 'Picks one of the loaded samples each time',
    defaultValue: 0,
    sliderRange: [0, 32],
    describeValue: (value) => describeRandomPick(value, 'sample'),
  }),
  RSLC: defineCommand({
    name: 'Random slice',
    group: 'Sample',
    summary: 'Picks one of the slices each time',
    defaultValue: 0,
    sliderRange: [0, LIMITS.sliceCount],
    describeValue: (value) => describeRandomPick(value, 'slice'),
  }),
  NTBL: defineCommand({
    name: 'Note table',
    group: 'Pitch',
    summary: 'Runs an arpeggio or ornament; 0 stops it',
    defaultValue: 1,
    sliderRange: [0, 16],
    describeValue: describeNoteTable,
  }),
  VOL: defineCommand({
    name: 'Gain',
    group: 'Level',
    summary: 'Sets the level until the next note',
    defaultValue: 192,
    needsNote: false,
    describeValue: (value) => ['Plays at ', formatExactPercent(value / 255), ' level'],
  }),
  PAN: defineCommand({
    name: 'Pan',
    group: 'Level',
    summary: 'Moves the sound left or right until the next note',
    defaultValue: CENTER_VALUE,
    needsNote: false,
    describeValue: (value) =>
      value === CENTER_VALUE
        ? ['Plays in the ', 'centre', '']
        : ['Pans ', formatDistanceFromCenter(value), value < CENTER_VALUE ? ' left' : ' right'],
  }),
  DLAY: defineCommand({
    name: 'Delay',
    group: 'Timing',
    summary: 'Plays the step a part of a row late',
    defaultValue: 128,
    describeValue: (value) => ['Plays ', formatExactPercent(value / 256), ' of a row late'],
  }),
  CUT: defineCommand({
    name: 'Cut',
    group: 'Timing',
    summary: 'Ends the note early',
    defaultValue: 8,
    sliderRange: [0, 64],
    describeValue: (value) => ['Ends after ', formatAmount(value / 16, 'row'), ''],
  }),
  REV: defineCommand({
    name: 'Reverse',
    group: 'Sample',
    summary: 'Plays the sample backward',
    defaultValue: 1,
    sliderRange: [0, 1],
    describeValue: (value) => ['Plays ', value === 0 ? 'forward' : 'backward', ''],
  }),
  PTCH: defineCommand({
    name: 'Pitch',
    group: 'Pitch',
    summary: 'Transposes the step, also on kits and slices',
    defaultValue: CENTER_VALUE + 12,
    sliderRange: [CENTER_VALUE - 24, CENTER_VALUE + 24],
    describeValue: (value) =>
      value === CENTER_VALUE
        ? ['Plays at its ', 'own pitch', '']
        : [
            'Plays ',
            formatAmount(Math.abs(value - CENTER_VALUE), 'semitone'),
            value < CENTER_VALUE ? ' lower' : ' higher',
          ],
  }),
  RVOL: defineCommand({
    name: 'Ramp',
    group: 'Level',
    summary: 'Fades a retrigger in or out',
    defaultValue: 64,
    describeValue: (value) =>
      value === CENTER_VALUE
        ? ['Repeats stay ', 'level', '']
        : [
            value < CENTER_VALUE ? 'Repeats fade by ' : 'Repeats swell by ',
            formatDistanceFromCenter(value),
            '',
          ],
  }),
  MAC1: defineMacroCommand(0),
  MAC2: defineMacroCommand(1),
  MAC3: defineMacroCommand(2),
  MAC4: defineMacroCommand(3),
  MAC5: defineMacroCommand(4),
  MAC6: defineMacroCommand(5),
  MAC7: defineMacroCommand(6),
  MAC8: defineMacroCommand(7),
};

export function describeCommand({ code, value }: FxCmd, context: CommandContext): CommandMeaning {
  return COMMAND_DEFINITIONS[code].describeValue(value, context);
}

/** Says why the command does nothing here, or returns null when it works. */
export function findCommandProblem(
  code: CommandCode,
  { instrument, macros }: Pick<CommandContext, 'instrument' | 'macros'>,
): string | null {
  const macroIndex = MACRO_COMMAND_CODES.findIndex((macroCode) => macroCode === code);
  if (macroIndex >= 0) return macros[macroIndex]?.targetParam ? null : 'Macro not assigned';
  if (COMMAND_DEFINITIONS[code].group !== 'Sample') return null;
  if (instrument?.type !== 'sampler') return 'Needs a sampler';
  const needsSlices = code === 'SLIC' || code === 'RSLC';
  return needsSlices && instrument.state.slices.length === 0 ? 'Needs slices' : null;
}
