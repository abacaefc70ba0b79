import { useEffect, useEffectEvent, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { selectCursorRow } from '@/features/tracker/selectors';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { MIDDLE_C_NOTE } from '@polyrow/project';
import type { Point, Size } from '@polyrow/ui';

import {
  areRectanglesOverlapping,
  findCenterNote,
  getLaneTop,
  getNoteRectangle,
  type Rectangle,
  type RollGeometry,
  type RollNote,
} from '../geometry';
import { selectPadRange, selectRollNotes, selectSelectedNotes } from '../selectors';
import { useScrollAxis, type ScrollControls } from './useScrollAxis';

const EMPTY_CENTER_NOTE = MIDDLE_C_NOTE + 5;

function centerOn({ scrollToOffset, viewportSize }: ScrollControls, position: number) {
  scheduleOnUI(scrollToOffset, position - viewportSize / 2);
}

function revealPosition(controls: ScrollControls, position: number) {
  if (controls.getOverflow(position) !== 0) centerOn(controls, position);
}

/** Scrolls to a track's notes when it opens, follows the cursor, and zooms about the centre. */
export function useRollViewport(geometry: RollGeometry, viewport: Size) {
  const store = useAppStore();
  const isVisible = useIsScreenVisible();
  const horizontal = useScrollAxis('x', viewport.width, geometry.width);
  const vertical = useScrollAxis('y', viewport.height, geometry.height);
  const clipKey = useAppSelector(
    (state) => `${selectCurrentPattern(state).id}/${selectCurrentTrack(state).id}`,
  );
  const cursorRow = useAppSelector(selectCursorRow);
  const selectedNote = useAppSelector((state) => selectSelectedNotes(state)[0]?.note);
  const { rowWidth, laneHeight } = geometry;
  const isMeasured = viewport.width > 0;
  const previousScale = useRef<Point>({ x: rowWidth, y: laneHeight });
  const getLaneCenter = (note: number) => getLaneTop(geometry, note) + laneHeight / 2;

  function isInView(note: RollNote): boolean {
    const x = horizontal.controls.offset.get();
    const y = vertical.controls.offset.get();
    return areRectanglesOverlapping({ ...viewport, x, y }, getNoteRectangle(geometry, note));
  }

  const keepCenter = useEffectEvent(() => {
    const { x, y } = previousScale.current;
    const rescale = (controls: ScrollControls, factor: number) => {
      const offset = controls.offset.get();
      // A view at the start of the track stays there.
      if (offset > 0) centerOn(controls, (offset + controls.viewportSize / 2) * factor);
    };
    rescale(horizontal.controls, rowWidth / x);
    rescale(vertical.controls, laneHeight / y);
    previousScale.current = { x: rowWidth, y: laneHeight };
  });
  useEffect(() => keepCenter(), [rowWidth, laneHeight]);

  const showNotes = useEffectEvent(() => {
    const state = store.getState();
    const centerNote = findCenterNote(
      selectRollNotes(state),
      cursorRow,
      viewport.height / laneHeight,
    );
    const note = selectPadRange(state)?.lowestNote ?? centerNote ?? EMPTY_CENTER_NOTE;
    centerOn(vertical.controls, getLaneCenter(note));
  });
  useEffect(() => showNotes(), [clipKey, viewport.height]);

  // The grid may have written notes elsewhere while the roll was hidden.
  const showNotesIfNoneInView = useEffectEvent(() => {
    const notes = selectRollNotes(store.getState());
    if (notes.length > 0 && !notes.some(isInView)) showNotes();
  });
  useEffect(() => {
    if (isVisible) showNotesIfNoneInView();
  }, [isVisible]);

  const showCursor = useEffectEvent(() => {
    if (!isMeasured || selectSelectedNotes(store.getState()).some(isInView)) return;
    revealPosition(horizontal.controls, (cursorRow + 0.5) * rowWidth);
    if (selectedNote !== undefined) revealPosition(vertical.controls, getLaneCenter(selectedNote));
  });
  useEffect(() => showCursor(), [cursorRow, selectedNote, isMeasured]);

  /** The part of the content that is drawn. One Svg of the whole roll would exhaust memory. */
  const drawnArea: Rectangle = {
    x: horizontal.windowStart,
    y: vertical.windowStart,
    width: horizontal.windowSize,
    height: vertical.windowSize,
  };
  return { horizontal, vertical, drawnArea };
}
