import { createTimeSlicer } from '@/features/project/time-slicer';
import { parseProjectIncrementally, type Pattern, type Project } from '@polyrow/project';

const CHUNK_LENGTH = 128 * 1024;

const textByPattern = new WeakMap<Pattern, string>();

/** The store's patterns are frozen, and an edit replaces only those that it changes. */
function serializePattern(pattern: Pattern): string {
  const text = textByPattern.get(pattern) ?? JSON.stringify(pattern);
  if (Object.isFrozen(pattern)) textByPattern.set(pattern, text);
  return text;
}

/** The project's JSON in parts of about CHUNK_LENGTH, each serialized only when it is requested. */
export function* generateProjectChunks({ patterns, ...otherFields }: Project): Generator<string> {
  let chunk = `${JSON.stringify(otherFields).slice(0, -1)},"patterns":[`;
  for (const [index, pattern] of patterns.entries()) {
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
    chunk += (index === 0 ? '' : ',') + serializePattern(pattern);
  }
  yield `${chunk}]}`;
}

export function serializeProject(project: Project): string {
  return Array.from(generateProjectChunks(project)).join('');
}

/**
 * Rejects with the InvalidProjectError that loading project would, so that such a file is never written.
 * Patterns shared with validProject are skipped, unless an instrument that they may use is gone.
 */
export async function validateChangedProject(project: Project, validProject: Project) {
  const yieldIfDue = createTimeSlicer();
  const instrumentIds = new Set(project.instruments.map(({ id }) => id));
  const hasAllInstruments = validProject.instruments.every(({ id }) => instrumentIds.has(id));
  const validPatterns = new Set(hasAllInstruments ? validProject.patterns : []);
  const patterns = project.patterns.map((pattern) =>
    validPatterns.has(pattern)
      ? { ...pattern, cells: {}, automationPoints: {}, ccPoints: {} }
      : pattern,
  );
  const parser = parseProjectIncrementally({ ...project, patterns });
  while (!parser.next().done) await yieldIfDue();
}
