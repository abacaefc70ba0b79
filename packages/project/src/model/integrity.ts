import type { Pattern } from './pattern-schema';
import type { Project } from './project-schema';

function findDuplicate<Value>(values: Value[]): Value | undefined {
  const seenValues = new Set<Value>();
  return values.find((value) => seenValues.size === seenValues.add(value).size);
}

function listIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

function findDuplicateIdProblem(project: Project): string | null {
  const channels = [...project.tracks, ...project.returns, project.master];
  const itemsByKind = {
    track: project.tracks,
    pattern: project.patterns,
    section: project.arrangement,
    instrument: project.instruments,
    sample: project.samples,
    groove: project.grooves,
    effect: channels.flatMap((channel) => channel.fx),
  };
  for (const [kind, items] of Object.entries(itemsByKind)) {
    const duplicateId = findDuplicate(listIds(items));
    if (duplicateId !== undefined) return `more than one ${kind} has the id "${duplicateId}"`;
  }
  return null;
}

function describeMissingTarget(kind: string, id: string): string {
  return `the ${kind} "${id}" is used but not defined`;
}

function findMissingTargetProblem(project: Project): string | null {
  const zones = project.instruments.flatMap((instrument) =>
    instrument.type === 'sampler' ? instrument.state.zones : [],
  );
  const references = [
    {
      kind: 'pattern',
      targets: project.patterns,
      ids: project.arrangement.map((section) => section.patternId),
    },
    {
      kind: 'instrument',
      targets: project.instruments,
      ids: project.tracks.map((track) => track.instrumentId),
    },
    { kind: 'sample', targets: project.samples, ids: zones.map((zone) => zone.sampleId) },
    {
      kind: 'groove',
      targets: project.grooves,
      ids: project.tracks.map((track) => track.grooveId),
    },
  ];
  for (const { kind, targets, ids } of references) {
    const targetIds = new Set(listIds(targets));
    const missingId = ids.find((id) => id !== null && !targetIds.has(id));
    if (typeof missingId === 'string') return describeMissingTarget(kind, missingId);
  }
  return null;
}

/** Describes the first violation of a rule that spans several fields, or returns null. */
export function findIntegrityProblem(project: Project): string | null {
  return findDuplicateIdProblem(project) ?? findMissingTargetProblem(project);
}

/** Like findIntegrityProblem, for the steps of one pattern, which must be sorted by row. */
export function findStepProblem(pattern: Pattern, instrumentIds: Set<string>): string | null {
  for (const steps of Object.values(pattern.cells)) {
    let previousRow = -1;
    for (const { row, instrumentId } of steps) {
      if (row === previousRow) return `pattern "${pattern.name}" has two steps on row ${row}`;
      if (instrumentId !== null && !instrumentIds.has(instrumentId)) {
        return describeMissingTarget('instrument', instrumentId);
      }
      previousRow = row;
    }
  }
  return null;
}
