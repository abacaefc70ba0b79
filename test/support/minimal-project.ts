import { randomUUID } from 'node:crypto';

import { createProject } from '@polyrow/project';

/** A new project, with its only track, pattern and section at hand. */
export function createMinimalProject() {
  const project = createProject('Test', randomUUID, new Date('2027-01-10T12:00:00Z'));
  return {
    project,
    track: project.tracks[0]!,
    pattern: project.patterns[0]!,
    section: project.arrangement[0]!,
  };
}
