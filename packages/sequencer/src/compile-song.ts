import type { CompiledNoteTable, CompiledSong } from '@polyrow/contracts';
import { getSongSeconds, getSongTimeline, type NoteTable, type Project } from '@polyrow/project';

export function compileSong(project: Project): CompiledSong {
  return {
    bpm: project.bpm,
    swingRows: project.swingPct / 100 / 2,
    lockedRandomSeed: project.lockedRandomSeed === null ? null : project.lockedRandomSeed >>> 0,
    durationSeconds: getSongSeconds(project),
    sections: getSongTimeline(project).map(({ section, bpm, startSeconds }) => ({
      id: section.id,
      patternId: section.patternId,
      repeatCount: section.repeats,
      bpm,
      startSeconds,
      mutedTrackIds: section.mutedTrackIds,
    })),
  };
}

export function compileNoteTable(table: NoteTable): CompiledNoteTable {
  const { entries, entriesPerRow, loopStartIndex } = table;
  return {
    entriesPerRow,
    loopStartIndex:
      loopStartIndex !== null && loopStartIndex < entries.length ? loopStartIndex : null,
    entries: new Float32Array(
      entries.flatMap((entry) => [entry.transposeSemitones, entry.velocityScale ** 2]),
    ),
  };
}
