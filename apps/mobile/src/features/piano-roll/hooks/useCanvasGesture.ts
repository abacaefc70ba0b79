import { dequal } from 'dequal/lite';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, MouseButton, PointerType } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { triggerHaptic, type Point } from '@polyrow/ui';

import { findNoteAt, TOUCH_REACH } from '../geometry';
import { auditionNote, commitNoteDrag } from '../note-commands';
import { createNoteDrag, type DragContext, type NoteDrag } from '../note-drag';
import { zoomChanged } from '../piano-roll-slice';
import { selectRollZoom } from '../selectors';
import { applyToolAt } from '../tap-command';
import type { ScrollControls } from './useScrollAxis';

// Below the touch slop of a ScrollView, so that the drag wins.
const DRAG_DISTANCE = 6;
/** The share of the distance past the viewport's edge that each drag event scrolls. */
const EDGE_SCROLL_RATE = 0.2;

interface CanvasGestureOptions {
  context: DragContext;
  horizontal: ScrollControls;
  vertical: ScrollControls;
  isFollowSuspended: SharedValue<boolean>;
}

function usePinchZoom(onStart: () => void) {
  const dispatch = useAppDispatch();
  const zoom = useAppSelector(selectRollZoom);
  const startZoom = useSharedValue(1);
  return Gesture.Pinch()
    .withTestId('roll-pinch')
    .runOnJS(true)
    .onStart(() => {
      startZoom.set(zoom);
      onStart();
    })
    .onUpdate(({ scale }) => dispatch(zoomChanged(startZoom.get() * scale)));
}

/** The gestures of the note canvas. With the Draw tool, a finger on empty lanes scrolls. */
export function useCanvasGesture(options: CanvasGestureOptions) {
  const { context, horizontal, vertical, isFollowSuspended } = options;
  const { geometry, notes, tool } = context;
  const dispatch = useAppDispatch();
  const { isSecondaryPress } = useServices();
  const [drag, setDrag] = useState<NoteDrag | null>(null);
  const touch = useSharedValue({ origin: { x: 0, y: 0 }, isScrolling: false });
  const hoverPoint = useSharedValue<Point | null>(null);

  const soundedNote = drag?.kind === 'move' ? drag.soundedNote : null;
  useEffect(() => {
    if (soundedNote !== null) dispatch(auditionNote(soundedNote));
  }, [dispatch, soundedNote]);

  function previewDrag(origin: Point, point: Point) {
    const nextDrag = createNoteDrag(context, origin, point);
    setDrag((previousDrag) => (dequal(previousDrag, nextDrag) ? previousDrag : nextDrag));
  }

  function finishDrag(origin: Point, point: Point, isCompleted: boolean) {
    const finalDrag = isCompleted ? createNoteDrag(context, origin, point) : null;
    if (finalDrag !== null) dispatch(commitNoteDrag(finalDrag));
    setDrag(null);
  }

  const pan = Gesture.Pan()
    .withTestId('roll-drag')
    .minDistance(DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ x, y, pointerType }) => {
      const origin = { x, y };
      const isOnNote = findNoteAt(geometry, notes, origin, TOUCH_REACH) !== undefined;
      const isScrolling = tool === 'draw' && !isOnNote && pointerType !== PointerType.MOUSE;
      touch.set({ origin, isScrolling });
      isFollowSuspended.set(true);
      horizontal.stopFling();
      vertical.stopFling();
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const { origin, isScrolling } = touch.get();
      const distanceX = isScrolling ? -changeX : horizontal.getOverflow(x) * EDGE_SCROLL_RATE;
      const distanceY = isScrolling ? -changeY : vertical.getOverflow(y) * EDGE_SCROLL_RATE;
      horizontal.scrollToOffset(horizontal.offset.get() + distanceX);
      vertical.scrollToOffset(vertical.offset.get() + distanceY);
      if (!isScrolling) scheduleOnRN(previewDrag, origin, { x, y });
    })
    .onEnd(({ x, y, velocityX, velocityY }, isCompleted) => {
      const { origin, isScrolling } = touch.get();
      if (!isScrolling) {
        scheduleOnRN(finishDrag, origin, { x, y }, isCompleted);
      } else if (isCompleted) {
        horizontal.startFling(-velocityX);
        vertical.startFling(-velocityY);
      }
    });

  const tap = Gesture.Tap()
    .withTestId('roll-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      triggerHaptic('selection');
      dispatch(applyToolAt(isSecondaryPress() ? 'erase' : tool, geometry, { x, y }));
    });

  const secondaryClick = Gesture.Tap()
    // On iOS, Gesture Handler reports every button as a tap.
    .enabled(Platform.OS !== 'ios')
    .runOnJS(true)
    .mouseButton(MouseButton.RIGHT)
    .onStart(({ x, y, pointerType }) => {
      if (pointerType === PointerType.MOUSE) dispatch(applyToolAt('erase', geometry, { x, y }));
    });

  const hover = Gesture.Hover()
    .onUpdate(({ x, y }) => hoverPoint.set({ x, y }))
    .onFinalize(() => hoverPoint.set(null));

  // The first finger of a pinch may already be dragging a note.
  const pinch = usePinchZoom(() => {
    touch.set({ ...touch.get(), isScrolling: true });
    setDrag(null);
  });
  const gesture = Gesture.Simultaneous(
    Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Simultaneous(tap, secondaryClick)),
    hover,
  );
  return { gesture, drag, hoverPoint };
}
