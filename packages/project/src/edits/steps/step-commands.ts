import { LIMITS, type CommandCode, type FxCmd, type Project } from '../../model';
import { clampValue } from '../../parameters';
import { EditRefusedError } from '../edit-refused-error';
import { updateStep, type StepAddress } from './step-access';

export const COMMAND_LIMIT_HINT = `A step holds up to ${LIMITS.commandCount} commands.`;

function constrainCommand({ code, value }: FxCmd): FxCmd {
  return { code, value: clampValue(Math.round(value), 0, LIMITS.maxCommandValue) };
}

function placeCommand(commands: readonly FxCmd[], index: number, command: FxCmd): FxCmd[] {
  if (index >= 0 && index < commands.length)
    return commands.map((other, at) => (at === index ? constrainCommand(command) : other));
  if (commands.length >= LIMITS.commandCount) throw new EditRefusedError(COMMAND_LIMIT_HINT);
  return [...commands, constrainCommand(command)];
}

/** Replaces the command with the same code, or else appends. Of equal codes the last one plays. */
export function mergeCommand(commands: readonly FxCmd[], command: FxCmd): FxCmd[] {
  const index = commands.map(({ code }) => code).lastIndexOf(command.code);
  return placeCommand(commands, index, command);
}

/** Replaces the command in slot commandIndex; an index past the last command appends. */
export function setStepCommand(
  project: Project,
  address: StepAddress,
  commandIndex: number,
  command: FxCmd,
): void {
  updateStep(project, address, ({ cmds }) => ({ cmds: placeCommand(cmds, commandIndex, command) }));
}

export function removeStepCommand(
  project: Project,
  address: StepAddress,
  commandIndex: number,
): void {
  updateStep(project, address, ({ cmds }) => ({
    cmds: cmds.filter((_, index) => index !== commandIndex),
  }));
}

/** A null value removes every command with the code. */
export function setStepCommandValue(
  project: Project,
  address: StepAddress,
  code: CommandCode,
  value: number | null,
): void {
  updateStep(project, address, ({ cmds }) => ({
    cmds:
      value === null
        ? cmds.filter((command) => command.code !== code)
        : mergeCommand(cmds, { code, value }),
  }));
}
