import { parseProject, type Pattern, type Project } from '@polyrow/project';

const textByPattern = new WeakMap<Pattern, string>();

/** The store's patterns are frozen, and an edit replaces only those that it changes. */
function serializePattern(pattern: Pattern): string {
  const text = textByPattern.get(pattern) ?? JSON.stringify(pattern);
  if (Object.isFrozen(pattern)) textByPattern.set(pattern, text);
  return text;
}

export function serializeProject({ patterns, ...otherFields }: Project): string {
  const unclosedObject = JSON.stringify(otherFields).slice(0, -1);
  return `${unclosedObject},"patterns":[${patterns.map(serializePattern).join(',')}]}`;
}

/**
 * Throws the InvalidProjectError that loading project would, so that such a file is never written.
 * Patterns shared with validProject are skipped, unless an instrument that they may use is gone.
 */
export function validateChangedProject(project: Project, validProject: Project): void {
  const instrumentIds = new Set(project.instruments.map(({ id }) => id));
  const hasAllInstruments = validProject.instruments.every(({ id }) => instrumentIds.has(id));
  const validPatterns = new Set(hasAllInstruments ? validProject.patterns : []);
  const patterns = project.patterns.map((pattern) =>
    validPatterns.has(pattern)
      ? { ...pattern, cells: {}, automationPoints: {}, ccPoints: {} }
      : pattern,
  );
  parseProject({ ...project, patterns });
}
