import type { Patch } from 'immer';

import { isSongWideChange } from '@/features/project/song-wide-change';
import { createTimeSlicer, yieldToScheduler } from '@/features/project/time-slicer';
import type { Project } from '@polyrow/project';

import { createPatches } from './create-patches';
import type { JournalEntry } from './recovery-files';

export interface VersionChange extends Omit<JournalEntry, 'patches'> {
  baseProject: Project;
  project: Project;
}

/** The patches of each changed pattern are a group of their own, unless the pattern count changes. */
function* generatePatchGroups(baseProject: Project, project: Project): Generator<Patch[]> {
  const { patterns } = project;
  if (baseProject.patterns.length !== patterns.length) {
    yield createPatches(baseProject, project);
    return;
  }
  yield createPatches({ ...baseProject, patterns }, project);
  for (let index = 0; index < patterns.length; index++) {
    const basePattern = baseProject.patterns[index];
    if (basePattern !== patterns[index])
      yield createPatches(basePattern, patterns[index], ['patterns', index]);
  }
}

/** The JSON of the change's JournalEntry. It runs in time slices, since all patterns can change. */
export async function serializeChange(change: VersionChange): Promise<string> {
  const { baseVersionMs, versionMs, baseProject, project } = change;
  if (isSongWideChange(baseProject, project)) await yieldToScheduler();
  const yieldIfDue = createTimeSlicer();
  const groupTexts: string[] = [];
  for (const patches of generatePatchGroups(baseProject, project)) {
    if (patches.length > 0) groupTexts.push(JSON.stringify(patches).slice(1, -1));
    await yieldIfDue();
  }
  return `{"baseVersionMs":${baseVersionMs},"versionMs":${versionMs},"patches":[${groupTexts.join()}]}`;
}
