import type { ClipChange, PatternChange } from '@polyrow/contracts';
import { getSteps, type Pattern } from '@polyrow/project';

import { compilePatternCcLanes } from './compile-midi';
import { compilePolyline } from './compile-polyline';
import type { TrackEntries, TrackEntry } from './compile-tracks';
import { packStepChanges } from './pack-steps';

function compileClipChange(
  previous: Pattern | undefined,
  pattern: Pattern,
  { track, lanes }: TrackEntry,
  previousEntry: TrackEntry | undefined,
): ClipChange | null {
  // The engine drops the clips of a removed track, so a new track starts from nothing.
  const base = previousEntry === undefined ? undefined : previous;
  const steps = pattern.cells[track.id];
  const lengthRows = pattern.lengthRowsByTrackId[track.id];
  const pointsByPath = pattern.automationPoints[track.id];
  const hasNewLanes =
    pointsByPath !== base?.automationPoints[track.id] ||
    (pointsByPath !== undefined && lanes !== previousEntry?.lanes);
  const ccPoints = pattern.ccPoints[track.id];
  const hasNewCcLanes = ccPoints !== base?.ccPoints[track.id];
  const isUnchanged =
    steps === base?.cells[track.id] && lengthRows === base?.lengthRowsByTrackId[track.id];
  if (isUnchanged && !hasNewLanes && !hasNewCcLanes) return null;
  return {
    trackId: track.id,
    lengthRows: lengthRows ?? null,
    ...packStepChanges(base ? getSteps(base, track.id) : [], getSteps(pattern, track.id)),
    lanes: hasNewLanes
      ? lanes.map(({ path, definition }) => compilePolyline(pointsByPath?.[path] ?? [], definition))
      : null,
    ccLanes: hasNewCcLanes ? compilePatternCcLanes(ccPoints ?? {}) : null,
  };
}

/** previous is undefined for a new pattern. */
export function compilePatternChange(
  previous: Pattern | undefined,
  pattern: Pattern,
  previousEntries: TrackEntries,
  entries: TrackEntries,
): PatternChange {
  const clips: ClipChange[] = [];
  entries.forEach((entry, trackId) => {
    const clip = compileClipChange(previous, pattern, entry, previousEntries.get(trackId));
    if (clip !== null) clips.push(clip);
  });
  return { id: pattern.id, rowCount: pattern.rows, rowsPerBeat: pattern.rowsPerBeat, clips };
}

/** True when a track is new or its lanes changed, which can affect any pattern. */
export function hasClipDependencyChanged(previous: TrackEntries, entries: TrackEntries): boolean {
  if (previous === entries) return false;
  return [...entries].some(([trackId, entry]) => entry.lanes !== previous.get(trackId)?.lanes);
}
