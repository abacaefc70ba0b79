import { createUniqueName, getById, type Groove, type Project } from '../../model';
import { cloneData, getIndexById } from '../list-edits';
import type { GrooveTemplate } from './built-in-tables';

export function addGroove(project: Project, grooveId: string, template: GrooveTemplate): void {
  project.grooves.push({
    ...cloneData(template),
    id: grooveId,
    name: createUniqueName(template.name, project.grooves),
  });
}

export function updateGroove(
  project: Project,
  grooveId: string,
  fields: Partial<Omit<Groove, 'id'>>,
): void {
  Object.assign(getById(project.grooves, grooveId), fields);
}

export function setTrackGroove(project: Project, trackId: string, grooveId: string | null): void {
  getById(project.tracks, trackId).grooveId = grooveId;
}

export function deleteGroove(project: Project, grooveId: string): void {
  project.grooves.splice(getIndexById(project.grooves, grooveId), 1);
  for (const track of project.tracks) {
    if (track.grooveId === grooveId) track.grooveId = null;
  }
}
