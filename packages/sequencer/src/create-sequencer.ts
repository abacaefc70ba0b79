import type { EngineUpdate } from '@polyrow/contracts';
import type { Pattern, Project } from '@polyrow/project';

import { compileChannel } from './compile-channel';
import { compilePatternChange, hasClipDependencyChanged } from './compile-patterns';
import { compileNoteTable, compileSong } from './compile-song';
import { compileInstrumentChanges, compileSampleChanges } from './compile-sounds';
import { compileTrackChanges, updateTrackEntries, type TrackEntries } from './compile-tracks';
import { diffById, type ListDiff } from './diff-by-id';

/** Remembers what it compiled last, so every update that it returns must reach the engine. */
export interface Sequencer {
  /** Compiles the parts of project that are not the same objects as in the previous call. */
  compileChanges(project: Project, samplesDirectory: string): EngineUpdate;
  /** Forgets the project; the update removes it from the engine. */
  clearProject(): EngineUpdate;
}

const SONG_INPUTS = ['bpm', 'swingPct', 'lockedRandomSeed', 'arrangement'] as const;
const BUS_INPUTS = ['returns', 'master'] as const;
const TRACK_INPUTS = ['tracks', 'instruments', 'grooves', ...BUS_INPUTS] as const;

function hasChanged(previous: Project | null, project: Project, keys: readonly (keyof Project)[]) {
  return keys.some((key) => previous?.[key] !== project[key]);
}

function hasSongChanged(previous: Project | null, project: Project, diff: ListDiff<Pattern>) {
  return (
    hasChanged(previous, project, SONG_INPUTS) ||
    previous?.patterns[0]?.id !== project.patterns[0]?.id ||
    diff.changes.some(
      ({ item, previous: old }) => item.rows !== old?.rows || item.rowsPerBeat !== old.rowsPerBeat,
    )
  );
}

function listUnchangedPatterns(project: Project, diff: ListDiff<Pattern>) {
  const changed = new Set(diff.changes.map(({ item }) => item));
  return project.patterns
    .filter((pattern) => !changed.has(pattern))
    .map((item) => ({ item, previous: item }));
}

function compilePatternChanges(
  project: Project,
  diff: ListDiff<Pattern>,
  previousEntries: TrackEntries,
  entries: TrackEntries,
): EngineUpdate {
  const compileChange = ({ item, previous }: ListDiff<Pattern>['changes'][number]) =>
    compilePatternChange(previous, item, previousEntries, entries);
  const dependents = hasClipDependencyChanged(previousEntries, entries)
    ? listUnchangedPatterns(project, diff).map(compileChange)
    : [];
  return {
    removedPatternIds: diff.removedIds,
    patterns: [
      ...diff.changes.map(compileChange),
      ...dependents.filter((change) => change.clips.length > 0),
    ],
  };
}

export function createSequencer(): Sequencer {
  let previous: Project | null = null;
  let trackEntries: TrackEntries = new Map();

  function clearProject(): EngineUpdate {
    previous = null;
    trackEntries = new Map();
    return { isReset: true };
  }

  function compileChanges(project: Project, samplesDirectory: string): EngineUpdate {
    const update: EngineUpdate = previous?.id === project.id ? {} : clearProject();
    const previousEntries = trackEntries;
    if (hasChanged(previous, project, TRACK_INPUTS)) {
      trackEntries = updateTrackEntries(project, previousEntries);
      Object.assign(update, compileTrackChanges(previousEntries, trackEntries));
    }
    const patternDiff = diffById(previous?.patterns ?? [], project.patterns);
    Object.assign(
      update,
      compileSampleChanges(previous, project, samplesDirectory),
      compileInstrumentChanges(previous, project),
      compilePatternChanges(project, patternDiff, previousEntries, trackEntries),
    );
    if (hasSongChanged(previous, project, patternDiff)) update.song = compileSong(project);
    if (hasChanged(previous, project, BUS_INPUTS)) {
      update.buses = [...project.returns, project.master].map(compileChannel);
    }
    if (previous?.noteTables !== project.noteTables) {
      update.noteTables = project.noteTables.map(compileNoteTable);
    }
    previous = project;
    return update;
  }

  return { compileChanges, clearProject };
}
