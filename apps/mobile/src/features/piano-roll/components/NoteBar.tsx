import { dequal } from 'dequal/lite';
import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { formatNote, LIMITS } from '@polyrow/project';
import { colors } from '@polyrow/theme';

import { getNoteRectangle, type RollGeometry } from '../geometry';
import type { ShownNote } from '../note-drag';
import { SvgLabel } from './AreaSvg';

const MIN_BAR_WIDTH = 3;
const MIN_LABELLED_WIDTH = 21;
const MIN_PADDED_WIDTH = 34;
const MIN_GRIP_WIDTH = 44;
const MIN_OPACITY = 0.62;

interface NoteBarProps {
  geometry: RollGeometry;
  note: ShownNote;
  color: string;
  hasLabel: boolean;
}

/** A quieter note is dimmer. Memoized by value, because every edit creates all notes anew. */
export const NoteBar = memo(function NoteBar({ geometry, note, color, hasLabel }: NoteBarProps) {
  const { x, y, width: cellWidth, height } = getNoteRectangle(geometry, note);
  const width = Math.max(MIN_BAR_WIDTH, cellWidth - 2);
  const isSelected = note.state === 'selected';
  const { textScale } = geometry;
  const isPadded = width >= MIN_PADDED_WIDTH * textScale;
  const middle = y + height / 2;
  return (
    <G>
      <Rect
        x={x + 1}
        y={y + 1}
        width={width}
        height={height - 2}
        rx={4}
        fill={note.state === 'erasing' ? colors.record : color}
        fillOpacity={MIN_OPACITY + ((1 - MIN_OPACITY) * note.velocity) / LIMITS.maxVelocity}
        stroke={isSelected ? colors.cursor : colors.background}
        strokeWidth={isSelected ? 2 : 0.5}
      />
      {hasLabel && width >= MIN_LABELLED_WIDTH * textScale && (
        <SvgLabel
          variant="rowNumberStrong"
          x={x + 1 + (isPadded ? 5 : width / 2)}
          y={middle + 4 * textScale}
          textScale={textScale}
          textAnchor={isPadded ? 'start' : 'middle'}
          fill={colors.onPrimary}
        >
          {formatNote(note.note)}
        </SvgLabel>
      )}
      {isSelected && width >= MIN_GRIP_WIDTH * textScale && (
        <Path
          d={`M${x + width - 9} ${middle - 4}v8m4 0v-8`}
          stroke={colors.onPrimary}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </G>
  );
}, dequal);
