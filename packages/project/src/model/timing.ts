import { createSection } from './defaults';
import type { Pattern, Section } from './pattern-schema';
import type { Project } from './project-schema';

export interface TimedSection {
  section: Section;
  pattern: Pattern;
  bpm: number;
  startSeconds: number;
  durationSeconds: number;
}

export function getRowSeconds(bpm: number, rowsPerBeat: number): number {
  return 60 / bpm / rowsPerBeat;
}

export function getPatternSeconds(pattern: Pattern, bpm: number): number {
  return pattern.rows * getRowSeconds(bpm, pattern.rowsPerBeat);
}

/** An empty arrangement plays the first pattern once. */
export function getPlayedSections(project: Project): Section[] {
  if (project.arrangement.length > 0) return project.arrangement;
  return project.patterns
    .slice(0, 1)
    .map(({ id, name }) => createSection({ id, name, patternId: id }));
}

export function getSongTimeline(project: Project): TimedSection[] {
  const patternsById = new Map(project.patterns.map((pattern) => [pattern.id, pattern]));
  const timeline: TimedSection[] = [];
  let startSeconds = 0;
  for (const section of getPlayedSections(project)) {
    const pattern = patternsById.get(section.patternId);
    if (pattern === undefined) throw new Error(`No pattern has id="${section.patternId}"`);
    const bpm = section.bpm ?? project.bpm;
    const durationSeconds = section.repeats * getPatternSeconds(pattern, bpm);
    timeline.push({ section, pattern, bpm, startSeconds, durationSeconds });
    startSeconds += durationSeconds;
  }
  return timeline;
}

/** The one definition of the song's length, for the browser, the transport and export. */
export function getSongSeconds(project: Project): number {
  return getSongTimeline(project).reduce((total, entry) => total + entry.durationSeconds, 0);
}

/** Formats as minutes:seconds, for example "3:12". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
