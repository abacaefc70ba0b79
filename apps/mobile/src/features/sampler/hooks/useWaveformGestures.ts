import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { clampValue, type FrameRange } from '@polyrow/project';
import { triggerHaptic } from '@polyrow/ui';

import {
  convertFrameToX,
  convertXToFrame,
  countFrames,
  scrollViewport,
  zoomViewport,
  type WaveformScale,
} from '../waveform/viewport';
import type { MarkerDrag, WaveformMarker } from '../waveform/waveform-overlay';

const HANDLE_REACH = 24;
const MARKER_REACH = 8;
const DRAG_THRESHOLD = 4;
const TAP_TOLERANCE = 8;
const DOUBLE_TAP_MS = 280;

interface WaveformGestureOptions {
  scale: WaveformScale;
  frameCount: number;
  markers: readonly WaveformMarker[];
  onViewportChange: (getViewport: (viewport: FrameRange) => FrameRange) => void;
  onMarkerDrop: (drag: MarkerDrag) => void;
  onTap: (frame: number) => void;
  onDoubleTap?: (frame: number) => void;
}

/** The marker that a touch at x grabs, or -1. A handle wins over a plain marker. */
export function findGrabbedMarker(
  markers: readonly WaveformMarker[],
  scale: WaveformScale,
  x: number,
): number {
  const distances = markers.map(
    ({ frame, hasHandle }) =>
      Math.abs(convertFrameToX(scale, frame) - x) / (hasHandle ? HANDLE_REACH : MARKER_REACH),
  );
  const leastDistance = Math.min(...distances);
  return leastDistance <= 1 ? distances.indexOf(leastDistance) : -1;
}

/** Gesture callbacks can follow each other before the next render, so this is not React state. */
function createGrabStore() {
  let grab = { markerIndex: -1, startX: 0 };
  return {
    get: () => grab,
    set: (value: typeof grab) => {
      grab = value;
    },
  };
}

/**
 * A drag moves the marker under it, or else scrolls. The project changes only when the marker is
 * dropped, because each change of a marker makes the engine rebuild the instrument.
 */
export function useWaveformGestures(options: WaveformGestureOptions) {
  const { scale, frameCount, markers, onViewportChange, onDoubleTap } = options;
  const [drag, setDrag] = useState<MarkerDrag | null>(null);
  const [grab] = useState(createGrabStore);
  const framesPerPoint = countFrames(scale) / Math.max(1, scale.width);

  function getDrag(x: number): MarkerDrag | null {
    const { markerIndex, startX } = grab.get();
    const marker = markers[markerIndex];
    if (marker === undefined) return null;
    const frame = Math.round(marker.frame + (x - startX) * framesPerPoint);
    return { markerIndex, frame: clampValue(frame, marker.minFrame, marker.maxFrame) };
  }

  const pan = Gesture.Pan()
    .withTestId('waveform-drag')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => {
      grab.set({ markerIndex: findGrabbedMarker(markers, scale, x), startX: x });
    })
    .onStart(({ x }) => {
      if (getDrag(x) !== null) triggerHaptic('selection');
    })
    .onChange(({ x, changeX }) => {
      const nextDrag = getDrag(x);
      if (nextDrag !== null) setDrag(nextDrag);
      else
        onViewportChange((viewport) =>
          scrollViewport(viewport, -changeX * framesPerPoint, frameCount),
        );
    })
    .onEnd(({ x }, isCompleted) => {
      const finalDrag = getDrag(x);
      if (isCompleted && finalDrag !== null) options.onMarkerDrop(finalDrag);
    })
    .onFinalize(() => setDrag(null));

  const pinch = Gesture.Pinch()
    .withTestId('waveform-pinch')
    .runOnJS(true)
    .onChange(({ focalX, scaleChange }) =>
      onViewportChange((viewport) => {
        const frame = convertXToFrame({ ...viewport, width: scale.width }, focalX);
        return zoomViewport(
          viewport,
          scaleChange,
          { frame, fraction: focalX / scale.width },
          frameCount,
        );
      }),
    );

  const tap = Gesture.Tap()
    .withTestId('waveform-tap')
    .runOnJS(true)
    .maxDistance(TAP_TOLERANCE)
    .onStart(({ x }) => options.onTap(convertXToFrame(scale, x)));

  const doubleTap = Gesture.Tap()
    .withTestId('waveform-double-tap')
    .runOnJS(true)
    .enabled(onDoubleTap !== undefined)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MS)
    .maxDistance(2 * TAP_TOLERANCE)
    .onStart(({ x }) => onDoubleTap?.(convertXToFrame(scale, x)));

  return { gesture: Gesture.Race(pinch, pan, Gesture.Simultaneous(tap, doubleTap)), drag };
}
