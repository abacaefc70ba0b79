import type { Project } from '@polyrow/project';

const MAX_INLINE_PATTERN_COUNT = 16;

/** True when so many patterns differ that processing them would delay the edit's own render. */
export function isSongWideChange(previous: Project, project: Project): boolean {
  if (previous.patterns === project.patterns) return false;
  const changedPatterns = project.patterns.filter(
    (pattern, index) => pattern !== previous.patterns[index],
  );
  return changedPatterns.length > MAX_INLINE_PATTERN_COUNT;
}
