import fc from 'fast-check';

import type { Project } from '@polyrow/project';

import { PROJECT_EDITS } from '../../support/engine-edits';
import { buildBusyProject } from '../../support/engine-songs';
import { SEED } from './drivers';
import { listVersions } from './recording';

/** The port's id matches kOutputEndpointId in ../cpp/MidiSetup.hpp. */
const MIDI_OUTPUT = { midiPortId: 'output', midiChannel: 1, midiProgram: 5 };

/** Versions of a project with every instrument and effect: random edits, then an undo of all. */
export function listRandomVersions(editCount: number): Project[] {
  const editArbitrary = fc.tuple(fc.constantFrom(...PROJECT_EDITS), fc.nat(999)).map(
    ([applyEdit, choice]) =>
      (project: Project) =>
        applyEdit(project, choice),
  );
  const edits = fc.sample(editArbitrary, { seed: SEED, numRuns: editCount, unbiased: true });
  const project = buildBusyProject();
  Object.assign(project.tracks[1]!, MIDI_OUTPUT);
  return [...listVersions(project, edits), project];
}
