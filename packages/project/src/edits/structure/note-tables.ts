import { createUniqueName, getById, LIMITS, type FxCmd, type Project } from '../../model';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData, getIndexById } from '../list-edits';
import { remapCommandValues, transformSongSteps } from '../steps/song-steps';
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
  function renumberCommand({ code, value }: FxCmd): number {
    if (code !== 'NTBL' || value < tableNumber) return value;
    return value === tableNumber ? 0 : value - 1;
  }
  transformSongSteps(project, (step) => remapCommandValues(step, renumberCommand));
}
