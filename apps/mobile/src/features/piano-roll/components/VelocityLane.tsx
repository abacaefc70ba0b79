import { dequal } from 'dequal/lite';
import { memo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Circle, G, Line, Rect } from 'react-native-svg';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { clampValue, LIMITS } from '@polyrow/project';
import { colors, sizes, withOpacity } from '@polyrow/theme';
import { findNearestPoint, getAdjustableProps, type Point } from '@polyrow/ui';

import type { Rectangle, RollGeometry, RollNote } from '../geometry';
import { changeNoteSelection, shiftVelocities, VELOCITY_STEP } from '../note-commands';
import { selectCursorNotes, selectRollNotes, selectSelectedNotes } from '../selectors';
import { AreaSvg, SvgLabel } from './AreaSvg';
import { TrackEnd } from './RollBackdrop';
import { TimelineStrip } from './TimelineStrip';

const TOP_MARGIN = 10;
const STEM_INSET = 5;
const STEM_REACH = sizes.touchTarget / 2;

function findNoteNear(notes: RollNote[], rowWidth: number, x: number): RollNote | undefined {
  const stems = notes.map(({ row }) => ({ x: row * rowWidth + STEM_INSET, y: 0 }));
  const isUnderTouch = ({ row, lengthRows }: RollNote) =>
    x >= row * rowWidth && x < (row + lengthRows) * rowWidth;
  return notes.findLast(isUnderTouch) ?? notes[findNearestPoint(stems, { x, y: 0 }, STEM_REACH)];
}

interface VelocityStemProps {
  note: RollNote;
  geometry: RollGeometry;
  height: number;
  color: string;
  isActive: boolean;
}

// Memoized for the same reason as NoteBar.
const VelocityStem = memo(function VelocityStem(props: VelocityStemProps) {
  const { note, geometry, height, color, isActive } = props;
  const { rowWidth, textScale } = geometry;
  const x = note.row * rowWidth + Math.min(STEM_INSET, rowWidth / 2);
  const right = Math.max(x, (note.row + note.lengthRows) * rowWidth - 1);
  const y = height - ((height - TOP_MARGIN) * note.velocity) / LIMITS.maxVelocity;
  const stemColor = isActive ? colors.cursor : color;
  return (
    <G>
      <Rect x={x} y={y} width={right - x} height={height - y} fill={withOpacity(color, 0.1)} />
      <Line x1={x} x2={right} y1={y} y2={y} stroke={stemColor} strokeOpacity={0.6} />
      <Line x1={x} x2={x} y1={y} y2={height} stroke={stemColor} strokeWidth={2} />
      <Circle cx={x} cy={y} r={isActive ? 5.5 : Math.min(4, rowWidth / 2)} fill={stemColor} />
      {isActive && (right - x > STEM_REACH || rowWidth > STEM_REACH) && (
        <SvgLabel
          variant="rowNumberStrong"
          textScale={textScale}
          x={x + 6}
          y={y < 2 * TOP_MARGIN ? y + 15 : y - 6}
          fill={colors.foreground}
        >
          {note.velocity}
        </SvgLabel>
      )}
    </G>
  );
}, dequal);

interface VelocityLaneProps {
  geometry: RollGeometry;
  area: Rectangle;
  height: number;
  color: string;
  scrollOffset: SharedValue<number>;
}

/** One stem per step. A selected stem moves the whole selection; a sideways drag paints a ramp. */
export function VelocityLane({ geometry, area, height, color, scrollOffset }: VelocityLaneProps) {
  const { dispatch, getState } = useAppStore();
  const { gestureProps, getGestureId } = useProjectEditor();
  const notes = useAppSelector(selectRollNotes);
  const selectedNotes = useAppSelector(selectSelectedNotes);
  const cursorNotes = useAppSelector(selectCursorNotes);
  const adjustedNotes = selectedNotes.length > 0 ? selectedNotes : cursorNotes;
  const [draggedRow, setDraggedRow] = useState<number | null>(null);
  const originX = useSharedValue(0);
  const isPainting = useSharedValue(false);
  const { rowWidth } = geometry;

  function findNoteAtX(x: number) {
    return findNoteNear(selectRollNotes(getState()), rowWidth, scrollOffset.get() + x);
  }

  function dragStem({ x, y }: Point) {
    if (Math.abs(x - originX.get()) > STEM_REACH) isPainting.set(true);
    const note = findNoteAtX(isPainting.get() ? x : originX.get());
    if (note === undefined) return;
    const level = clampValue((height - y) / (height - TOP_MARGIN), 0, 1);
    const velocity = Math.max(1, Math.round(level * LIMITS.maxVelocity));
    const selection = selectSelectedNotes(getState());
    const isGroup = !isPainting.get() && selection.some(({ row }) => row === note.row);
    const targets = isGroup ? selection : [note];
    dispatch(shiftVelocities(targets, velocity - note.velocity, getGestureId()));
    setDraggedRow(note.row);
  }

  const pan = Gesture.Pan()
    .withTestId('velocity-drag')
    .runOnJS(true)
    .minDistance(3)
    .onBegin(({ x }) => {
      originX.set(x);
      isPainting.set(false);
    })
    .onStart(gestureProps.onChangeStart)
    .onUpdate(dragStem)
    .onEnd(() => {
      gestureProps.onChangeEnd();
      setDraggedRow(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const tappedRow = findNoteAtX(x)?.row;
      dispatch(changeNoteSelection(notes.filter(({ row }) => row === tappedRow)));
    });

  const laneArea = { ...area, y: 0, height };
  const stemNotes = notes
    .filter((note, index) => notes[index - 1]?.row !== note.row)
    .filter(({ row }) => row * rowWidth < area.x + area.width)
    .filter(({ row, lengthRows }) => (row + lengthRows) * rowWidth > area.x);
  return (
    <TimelineStrip
      {...getAdjustableProps(
        'Note velocity',
        String(adjustedNotes[0]?.velocity ?? 'No note at the cursor'),
        (direction) => dispatch(shiftVelocities(adjustedNotes, direction * VELOCITY_STEP)),
      )}
      testID="velocity-lane"
      gesture={Gesture.Race(pan, tap)}
      scrollOffset={scrollOffset}
      contentWidth={geometry.width}
    >
      <AreaSvg area={laneArea}>
        <TrackEnd geometry={geometry} area={laneArea} color={color} />
        {stemNotes.map((note) => (
          <VelocityStem
            key={note.row}
            note={note}
            geometry={geometry}
            height={height}
            color={color}
            isActive={note.row === draggedRow || selectedNotes.some(({ row }) => row === note.row)}
          />
        ))}
      </AreaSvg>
    </TimelineStrip>
  );
}
