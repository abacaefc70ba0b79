import { z } from 'zod';

import { findIntegrityProblem } from './integrity';
import { SCHEMA_VERSION } from './limits';
import type { FxSlot } from './mixer-schema';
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

function createInvalidDataError(problem: string): InvalidProjectError {
  return new InvalidProjectError('invalidData', `The project data is not valid: ${problem}.`);
}

/** Generated ids depend only on the position, so that two loads of one file are equal. */
function assignSlotIds(slots: StoredProject['master']['fx'], prefix: string): FxSlot[] {
  return slots.map((slot, index) => ({ ...slot, id: slot.id ?? `${prefix}-slot${index}` }));
}

function fillPositionalDefaults(stored: StoredProject): Project {
  const [returnA, returnB] = stored.returns;
  return {
    ...stored,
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

function sortByPosition(project: Project): void {
  const rowLists: { row: number }[][] = [
    ...project.tracks.flatMap((track) =>
      [...track.automation, ...track.ccLanes].map((lane) => lane.points),
    ),
    ...project.patterns.flatMap((pattern) => [
      ...Object.values(pattern.cells),
      ...Object.values(pattern.automationPoints).flatMap((lanes) => Object.values(lanes)),
      ...Object.values(pattern.ccPoints).flatMap((lanes) => Object.values(lanes)),
    ]),
  ];
  for (const list of rowLists) list.sort((first, second) => first.row - second.row);
  for (const instrument of project.instruments) {
    if (instrument.type === 'sampler')
      instrument.state.slices.sort((first, second) => first - second);
  }
}

/** Validates the parsed content of a project.json and fills in defaults. */
export function parseProject(data: unknown): Project {
  if (newerVersionSchema.safeParse(data).success) {
    throw new InvalidProjectError(
      'newerVersion',
      'This project was saved by a newer version of Polyrow. Update the app to open it.',
    );
  }
  const result = storedProjectSchema.safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createInvalidDataError(`${issue?.path.join('.') || 'project'}: ${issue?.message}`);
  }
  const project = fillPositionalDefaults(result.data);
  const problem = findIntegrityProblem(project);
  if (problem !== null) throw createInvalidDataError(problem);
  sortByPosition(project);
  return project;
}
