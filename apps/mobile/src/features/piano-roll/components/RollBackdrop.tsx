import { Line, Path, Rect } from 'react-native-svg';

import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { isNoteInKey } from '@polyrow/project';
import { colors, withOpacity } from '@polyrow/theme';

import { getLaneTop, isBlackKey, listLaneNotesIn, listRowsIn } from '../geometry';
import type { Rectangle, RollGeometry } from '../geometry';
import { selectPadNames } from '../selectors';

const HATCH_SPACING = 8;
const MIN_RULED_ROW_WIDTH = 10;

interface BackdropProps {
  geometry: RollGeometry;
  area: Rectangle;
}

/** The lanes are lighter for white keys, for the notes of a locked scale, or for every other pad. */
export function LaneStripes({ geometry, area }: BackdropProps) {
  const padNames = useAppSelector(selectPadNames);
  const lockedKey = useAppSelector((state) => state.tracker.entry.lockedKey);
  const rowsPerBeat = useAppSelector((state) => selectCurrentPattern(state).rowsPerBeat);
  const { rowWidth, laneHeight } = geometry;
  const laneNotes = listLaneNotesIn(geometry, area);
  const rows = listRowsIn(geometry, area);

  function isLight(note: number): boolean {
    if (padNames !== null) return note % 2 === 0;
    return lockedKey ? isNoteInKey(note, lockedKey) : !isBlackKey(note);
  }
  const traceLane = (note: number) =>
    `M${area.x} ${getLaneTop(geometry, note)}h${area.width}v${laneHeight}H${area.x}z`;
  const traceLaneEdge = (note: number) =>
    `M${area.x} ${getLaneTop(geometry, note) + laneHeight}h${area.width}`;
  const traceRows = (rowInterval: number) =>
    rows
      .filter((row) => row % rowInterval === 0)
      .map((row) => `M${row * rowWidth} ${area.y}v${area.height}`)
      .join('');
  const isBelowWhiteKey = (note: number) => padNames === null && [0, 5].includes(note % 12);

  return (
    <>
      <Path d={laneNotes.filter(isLight).map(traceLane).join('')} fill={colors.beatRow} />
      <Path
        d={laneNotes.filter(isBelowWhiteKey).map(traceLaneEdge).join('')}
        stroke={colors.outline}
      />
      {rowWidth >= MIN_RULED_ROW_WIDTH && <Path d={traceRows(1)} stroke={colors.gridLine} />}
      <Path d={traceRows(rowsPerBeat)} stroke={colors.outline} />
      <Path d={traceRows(4 * rowsPerBeat)} stroke={colors.outlineStrong} />
    </>
  );
}

/** The hatched area after the track's last row. */
export function TrackEnd({ geometry, area, color }: BackdropProps & { color: string }) {
  const left = geometry.lengthRows * geometry.rowWidth;
  const width = area.x + area.width - left;
  if (width <= 0) return null;
  const top = Math.floor(area.y / HATCH_SPACING) * HATCH_SPACING;
  const hatchPath = Array.from(
    { length: Math.ceil((area.height + width) / HATCH_SPACING) + 1 },
    (_, index) => `M${left} ${top + index * HATCH_SPACING}l${width} ${-width}`,
  ).join('');
  return (
    <>
      <Rect x={left} y={area.y} width={width} height={area.height} fill={colors.backgroundInset} />
      <Path d={hatchPath} stroke={colors.gridLine} />
      <Line
        x1={left}
        x2={left}
        y1={area.y}
        y2={area.y + area.height}
        stroke={withOpacity(color, 0.7)}
        strokeWidth={1.5}
      />
    </>
  );
}
