import { createUniqueName, getById, LIMITS, type Project } from '../../model';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData, getIndexById } from '../list-edits';
import type { NoteTableTemplate } from './built-in-tables';

export function addNoteTable(project: Project, tableId: string, template: NoteTableTemplate): void {
  if (project.noteTables.length >= LIMITS.maxCommandValue) {
    throw new EditRefusedError(`A project holds up to ${LIMITS.maxCommandValue} note tables.`);
  }
  project.noteTables.push({
    ...cloneData(template),
    id: tableId,
    name: createUniqueName(template.name, project.noteTables),
  });
}

export function updateNoteTable(
  project: Project,
  tableId: string,
  fields: Partial<NoteTableTemplate>,
): void {
  const table = Object.assign(getById(project.noteTables, tableId), fields);
  if (table.loopStartIndex !== null && table.loopStartIndex >= table.entries.length)
    table.loopStartIndex = 0;
}

/** NTBL commands are renumbered to keep their tables; those of the deleted table become 0. */
export function deleteNoteTable(project: Project, tableId: string): void {
  const tableIndex = getIndexById(project.noteTables, tableId);
  const tableNumber = tableIndex + 1;
  project.noteTables.splice(tableIndex, 1);
  const steps = project.patterns.flatMap((pattern) => Object.values(pattern.cells).flat());
  for (const command of steps.flatMap((step) => step.cmds)) {
    if (command.code !== 'NTBL' || command.value < tableNumber) continue;
    command.value = command.value === tableNumber ? 0 : command.value - 1;
  }
}
