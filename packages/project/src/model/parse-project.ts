import { z } from 'zod';

import { findIntegrityProblem, findStepProblem } from './integrity';
import { SCHEMA_VERSION } from './limits';
import type { FxSlot } from './mixer-schema';
import { patternSchema, type Pattern } from './pattern-schema';
import { storedProjectSchema, type Project, type StoredProject } from './project-schema';

/** The message is written for the user. */
export class InvalidProjectError extends Error {
  readonly reason: 'newerVersion' | 'invalidData';

  constructor(reason: InvalidProjectError['reason'], message: string) {
    super(message);
    this.name = 'InvalidProjectError';
    this.reason = reason;
  }
}

const newerVersionSchema = z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) });

// Patterns hold nearly all of a project's data, and a compiled schema validates them much faster.
const compiledPatternSchema = z.compile(patternSchema);

function createInvalidDataError(problem: string): InvalidProjectError {
  return new InvalidProjectError('invalidData', `The project data is not valid: ${problem}.`);
}

/** path locates data in the project, for the error message. */
function parseValue<Value>(schema: z.ZodType<Value>, data: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const location = [...path, ...(issue?.path ?? [])].join('.') || 'project';
  throw createInvalidDataError(`${location}: ${issue?.message}`);
}

/** Generated ids depend only on the position, so that two loads of one file are equal. */
function assignSlotIds(slots: StoredProject['master']['fx'], prefix: string): FxSlot[] {
  return slots.map((slot, index) => ({ ...slot, id: slot.id ?? `${prefix}-slot${index}` }));
}

function fillPositionalDefaults(stored: StoredProject, patterns: Pattern[]): Project {
  const [returnA, returnB] = stored.returns;
  return {
    ...stored,
    patterns,
    tracks: stored.tracks.map((track, index) => ({
      ...track,
      colorIndex: track.colorIndex ?? index,
      fx: assignSlotIds(track.fx, `track${index}`),
    })),
    returns: [
      { ...returnA, fx: assignSlotIds(returnA.fx, 'returnA') },
      { ...returnB, fx: assignSlotIds(returnB.fx, 'returnB') },
    ],
    master: { ...stored.master, fx: assignSlotIds(stored.master.fx, 'master') },
  };
}

function sortByRow(lists: { row: number }[][]): void {
  for (const list of lists) list.sort((first, second) => first.row - second.row);
}

function sortLanesAndSlices({ tracks, instruments }: Project): void {
  const lanes = tracks.flatMap((track) => [...track.automation, ...track.ccLanes]);
  sortByRow(lanes.map((lane) => lane.points));
  for (const instrument of instruments) {
    if (instrument.type === 'sampler')
      instrument.state.slices.sort((first, second) => first - second);
  }
}

function parsePattern(data: unknown, patternIndex: number, instrumentIds: Set<string>): Pattern {
  const pattern = parseValue(compiledPatternSchema, data, ['patterns', patternIndex]);
  sortByRow([
    ...Object.values(pattern.cells),
    ...Object.values(pattern.automationPoints).flatMap((lanes) => Object.values(lanes)),
    ...Object.values(pattern.ccPoints).flatMap((lanes) => Object.values(lanes)),
  ]);
  const problem = findStepProblem(pattern, instrumentIds);
  if (problem !== null) throw createInvalidDataError(problem);
  return pattern;
}

/** Like parseProject, but yields each pattern once it is valid, so that the caller can pause. */
export function* parseProjectIncrementally(data: unknown): Generator<Pattern, Project> {
  if (newerVersionSchema.safeParse(data).success) {
    throw new InvalidProjectError(
      'newerVersion',
      'This project was saved by a newer version of Polyrow. Update the app to open it.',
    );
  }
  const stored = parseValue(storedProjectSchema, data, []);
  const instrumentIds = new Set(stored.instruments.map(({ id }) => id));
  const patterns: Pattern[] = [];
  for (const patternData of stored.patterns) {
    const pattern = parsePattern(patternData, patterns.length, instrumentIds);
    patterns.push(pattern);
    yield pattern;
  }
  const project = fillPositionalDefaults(stored, patterns);
  const problem = findIntegrityProblem(project);
  if (problem !== null) throw createInvalidDataError(problem);
  sortLanesAndSlices(project);
  return project;
}

/** Validates the parsed content of a project.json and fills in defaults. */
export function parseProject(data: unknown): Project {
  const parser = parseProjectIncrementally(data);
  let result = parser.next();
  while (!result.done) result = parser.next();
  return result.value;
}
