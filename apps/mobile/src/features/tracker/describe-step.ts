import { COMMAND_DEFINITIONS, DEFAULT_VELOCITY, formatNote, type Step } from '@polyrow/project';

/** What a screen reader says for a cell. The default volume goes without saying. */
export function describeStep(step: Step | undefined): string {
  if (step === undefined) return 'empty';
  const notes = step.noteOff ? ['note off'] : step.notes.map(formatNote);
  const hasOwnVolume = step.notes.length > 0 && step.velocity !== DEFAULT_VELOCITY;
  const commands = step.cmds.map(({ code, value }) => `${COMMAND_DEFINITIONS[code].name} ${value}`);
  return [...notes, ...(hasOwnVolume ? [`volume ${step.velocity}`] : []), ...commands].join(', ');
}
