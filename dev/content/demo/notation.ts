import { commandSchema, createStep, LIMITS, type Step } from '@polyrow/project';

/**
 * A part is a list of steps, separated by spaces, with "|" after every 16 rows:
 *
 *     <notes>[:<rows until the next step>][@<velocity>][,<option>=<value>]...
 *
 * <notes> is a pitch (Ab3), a name (kick, Fm9), several of them joined by "+", "-" for OFF or "."
 * for none. An option is a command, "instrument" or "duration" (in rows). Velocities and command
 * values are hexadecimal, as the tracker shows them.
 */
const STEP_PATTERN = /^(?<notes>[^:@,]+)(:(?<rows>\d+))?(@(?<velocity>\w\w))?(,(?<options>.+))?$/;
const PITCH_PATTERN = /^([A-G])(b?)(\d)$/;
const NATURAL_NOTES = 'C D EF G A B';
const ROWS_PER_BAR = 16;

export type NotesByName = Record<string, readonly number[]>;

export interface Part {
  steps: Step[];
  lengthRows: number;
}

export function parsePitch(text: string): number {
  const [, letter, flat, octave] = PITCH_PATTERN.exec(text) ?? [];
  if (letter === undefined) throw new Error(`text="${text}" is not a pitch or a known name`);
  return 12 * (Number(octave) + 1) + NATURAL_NOTES.indexOf(letter) - (flat ? 1 : 0);
}

function applyOption(step: Step, option: string): void {
  const [key, value = ''] = option.split('=');
  if (key === 'instrument') step.instrumentId = value;
  else if (key === 'duration') step.durationRows = Number(value);
  else step.cmds.push(commandSchema.parse({ code: key, value: parseInt(value, 16) }));
}

function parseStep(token: string, row: number, notesByName: NotesByName) {
  const { notes, rows = '1', velocity, options } = STEP_PATTERN.exec(token)?.groups ?? {};
  if (notes === undefined) throw new Error(`token="${token}" is not a step`);
  const step = createStep({ row, noteOff: notes === '-' });
  if (notes !== '-' && notes !== '.')
    step.notes = notes.split('+').flatMap((name) => notesByName[name] ?? parsePitch(name));
  if (velocity !== undefined) step.velocity = parseInt(velocity, 16);
  for (const option of options?.split(',') ?? []) applyOption(step, option);
  return { step, rowCount: Number(rows) };
}

export function parsePart(text: string, notesByName: NotesByName = {}): Part {
  const steps: Step[] = [];
  let row = 0;
  for (const token of text.trim().split(/\s+/)) {
    if (token === '|') {
      if (row % ROWS_PER_BAR !== 0) throw new Error(`Bar line at row=${row} in text="${text}"`);
      continue;
    }
    const { step, rowCount } = parseStep(token, row, notesByName);
    if (step.notes.length > 0 || step.cmds.length > 0 || step.noteOff) steps.push(step);
    row += rowCount;
  }
  if (row > LIMITS.rowCount) throw new Error(`lengthRows=${row} is too long in text="${text}"`);
  return { steps, lengthRows: row };
}

/** Returns a parser that takes a part as passages of whole bars. */
export function createPartParser(notesByName: NotesByName = {}) {
  return (...passages: string[]) => parsePart(passages.join(' | '), notesByName);
}
