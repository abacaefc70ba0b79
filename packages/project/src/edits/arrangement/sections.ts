import { createSection, getById, LIMITS, type Project } from '../../model';
import { clampValue } from '../../parameters';
import { cloneData, getIndexById, moveListItem } from '../list-edits';
import { duplicatePattern } from '../structure/patterns';

/** Appends a section that is named after its pattern. */
export function addSection(project: Project, sectionId: string, patternId: string): void {
  const { name } = getById(project.patterns, patternId);
  project.arrangement.push(createSection({ id: sectionId, name, patternId }));
}

export function duplicateSection(project: Project, sourceId: string, copyId: string): void {
  const copy = { ...cloneData(getById(project.arrangement, sourceId)), id: copyId };
  project.arrangement.splice(getIndexById(project.arrangement, sourceId) + 1, 0, copy);
}

/** Gives the section its own copy of its pattern. */
export function makeSectionUnique(
  project: Project,
  sectionId: string,
  patternCopyId: string,
): void {
  const section = getById(project.arrangement, sectionId);
  duplicatePattern(project, section.patternId, patternCopyId);
  section.patternId = patternCopyId;
}

export function moveSection(project: Project, fromIndex: number, toIndex: number): void {
  moveListItem(project.arrangement, fromIndex, toIndex);
}

export function deleteSection(project: Project, sectionId: string): void {
  project.arrangement.splice(getIndexById(project.arrangement, sectionId), 1);
}

export function renameSection(project: Project, sectionId: string, name: string): void {
  getById(project.arrangement, sectionId).name = name;
}

export function setSectionPattern(project: Project, sectionId: string, patternId: string): void {
  getById(project.arrangement, sectionId).patternId = patternId;
}

export function setSectionRepeats(project: Project, sectionId: string, repeats: number): void {
  getById(project.arrangement, sectionId).repeats = clampValue(
    Math.round(repeats),
    1,
    LIMITS.repeatCount,
  );
}

/** A null bpm follows the project's tempo. */
export function setSectionBpm(project: Project, sectionId: string, bpm: number | null): void {
  getById(project.arrangement, sectionId).bpm =
    bpm === null ? null : clampValue(bpm, LIMITS.minBpm, LIMITS.maxBpm);
}

export function toggleSectionMute(project: Project, sectionId: string, trackId: string): void {
  const { mutedTrackIds } = getById(project.arrangement, sectionId);
  const index = mutedTrackIds.indexOf(trackId);
  if (index < 0) mutedTrackIds.push(trackId);
  else mutedTrackIds.splice(index, 1);
}
