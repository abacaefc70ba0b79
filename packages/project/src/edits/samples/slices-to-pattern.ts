import {
  createStep,
  getById,
  getTrackLengthRows,
  LIMITS,
  type FxCmd,
  type Project,
  type Step,
} from '../../model';
import { EditRefusedError } from '../edit-refused-error';
import { transformSteps, type ClipAddress } from '../steps/step-access';
import { setPatternTrackLength } from '../structure/track-structure';
import { getZoneRange } from './sampler-access';
import { resolveSlicedZone } from './slices';

export const SAMPLER_BEATS_PER_BAR = 4;

const DELAY_STEPS_PER_ROW = 256;
/** A hit this close to a row, in rows, lands on it. */
const SNAP_ROWS = 1 / 32;
const WHOLE_BEAT_TOLERANCE = 0.02;
const MAX_ODD_METER_BEATS = 7;

/** The loop's own length when it already fills bars at bpm; otherwise a power of two. */
export function estimateLoopBeats(seconds: number, bpm: number): number {
  const beats = Math.max(1, (seconds * bpm) / 60);
  const wholeBeats = Math.round(beats);
  const fillsBars =
    wholeBeats <= MAX_ODD_METER_BEATS || wholeBeats % 3 === 0 || wholeBeats % 4 === 0;
  return fillsBars && Math.abs(beats - wholeBeats) <= WHOLE_BEAT_TOLERANCE
    ? wholeBeats
    : 2 ** Math.round(Math.log2(beats));
}

interface SlicePlacement {
  sliceIndex: number;
  delayRows: number;
}

/** A row holds one slice. A second one moves to the next row if that is free, or is left out. */
function placeSlices(
  rowPositions: readonly number[],
  rowCount: number,
): Map<number, SlicePlacement> {
  const placementsByRow = new Map<number, SlicePlacement>();
  const displaced: { sliceIndex: number; row: number }[] = [];
  rowPositions.forEach((position, sliceIndex) => {
    const row = Math.floor(position + SNAP_ROWS);
    if (row < 0 || row >= rowCount) return;
    const delayRows = position - row > SNAP_ROWS ? position - row : 0;
    if (placementsByRow.has(row)) displaced.push({ sliceIndex, row: row + 1 });
    else placementsByRow.set(row, { sliceIndex, delayRows });
  });
  for (const { sliceIndex, row } of displaced) {
    if (row < rowCount && !placementsByRow.has(row))
      placementsByRow.set(row, { sliceIndex, delayRows: 0 });
  }
  return placementsByRow;
}

function createSliceStep(
  row: number,
  { sliceIndex, delayRows }: SlicePlacement,
  firstNote: number,
  arePlayedByNotes: boolean,
): Step {
  const cmds: FxCmd[] = [];
  const isOnKey = arePlayedByNotes && firstNote + sliceIndex <= LIMITS.maxNote;
  if (!isOnKey) cmds.push({ code: 'SLIC', value: sliceIndex });
  if (delayRows > 0)
    cmds.push({ code: 'DLAY', value: Math.round(delayRows * DELAY_STEPS_PER_ROW) });
  const note = isOnKey ? firstNote + sliceIndex : firstNote;
  return createStep({ row, notes: [note], velocity: LIMITS.maxVelocity, cmds });
}

/**
 * Replaces the track's steps with its sampler's slices, timed as in a loop of loopBeats beats and
 * repeated to the track's end. Returns the number of slices that found a row.
 */
export function writeSlicesToPattern(
  project: Project,
  address: ClipAddress,
  loopBeats: number,
): number {
  const pattern = getById(project.patterns, address.patternId);
  const track = getById(project.tracks, address.trackId);
  if (track.instrumentId === null) throw new EditRefusedError('This track has no sampler.');
  const { state, zone, sample } = resolveSlicedZone(project, track.instrumentId);
  if (state.slices.length === 0) throw new EditRefusedError('Slice the sample first.');
  const loopRows = Math.max(1, Math.round(loopBeats * pattern.rowsPerBeat));
  if (loopRows > LIMITS.rowCount) {
    throw new EditRefusedError(
      `This loop needs ${loopRows} rows. A track holds up to ${LIMITS.rowCount}.`,
    );
  }

  const { startFrame, endFrame } = getZoneRange(zone, sample);
  const placementsByRow = placeSlices(
    state.slices.map(
      (frame) => ((frame - startFrame) * loopRows) / Math.max(1, endFrame - startFrame),
    ),
    loopRows,
  );
  if (loopRows > getTrackLengthRows(pattern, track))
    setPatternTrackLength(project, pattern.id, track.id, loopRows);
  const steps: Step[] = [];
  for (let row = 0; row < getTrackLengthRows(pattern, track); row++) {
    const placement = placementsByRow.get(row % loopRows);
    if (placement)
      steps.push(createSliceStep(row, placement, zone.note, state.keyMode === 'slices'));
  }
  transformSteps(project, address, () => steps);
  return placementsByRow.size;
}
