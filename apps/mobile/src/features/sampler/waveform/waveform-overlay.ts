import {
  formatNote,
  getZoneLoop,
  getZoneRange,
  isLoopEnabled,
  LIMITS,
  listSliceRanges,
  moveSlice,
  setLoopPoint,
  setZoneTrim,
  type FrameRange,
  type Project,
} from '@polyrow/project';

import type { SamplerPage, SamplerView } from '../sampler-view';

/** A position in the sample that the user can drag. */
export interface WaveformMarker {
  label: string;
  frame: number;
  minFrame: number;
  maxFrame: number;
  /** Bounds the selection: it has a grip and a wide touch area. */
  hasHandle: boolean;
  applyMove: (project: Project, frame: number) => void;
}

/** What is drawn over the waveform on one page of the editor. */
export interface WaveformOverlay {
  title: string;
  trim: FrameRange;
  selection: FrameRange;
  /** Empty unless slices are shown. */
  slices: FrameRange[];
  selectedSliceIndex: number | null;
  /** The frames before the loop's end in which it fades into its start. */
  crossfadeFrames: number;
  markers: WaveformMarker[];
}

type EdgeEdit = typeof setZoneTrim;

function createRangeMarkers(
  view: SamplerView,
  name: string,
  range: FrameRange,
  setEdge: EdgeEdit,
): [WaveformMarker, WaveformMarker] {
  const { startFrame, endFrame } = range;
  return [
    {
      label: `${name} start`,
      frame: startFrame,
      minFrame: 0,
      maxFrame: endFrame - 1,
      hasHandle: true,
      applyMove: (project, frame) => setEdge(project, view, 'start', frame),
    },
    {
      label: `${name} end`,
      frame: endFrame,
      minFrame: startFrame + 1,
      maxFrame: view.sample.frames,
      hasHandle: true,
      applyMove: (project, frame) => setEdge(project, view, 'end', frame),
    },
  ];
}

function createTrimOverlay(view: SamplerView): WaveformOverlay {
  const trim = getZoneRange(view.zone, view.sample);
  return {
    title: view.sample.name,
    trim,
    selection: trim,
    slices: [],
    selectedSliceIndex: null,
    crossfadeFrames: 0,
    markers: createRangeMarkers(view, 'Trim', trim, setZoneTrim),
  };
}

function createLoopOverlay(view: SamplerView): WaveformOverlay {
  const { start, end, xfadeMs, pingPong } = getZoneLoop(view.state, view.zone);
  const selection = { startFrame: start, endFrame: end };
  return {
    ...createTrimOverlay(view),
    title: 'Loop',
    selection,
    crossfadeFrames: pingPong ? 0 : Math.min((xfadeMs * view.sample.rate) / 1000, end - start),
    markers: createRangeMarkers(view, 'Loop', selection, setLoopPoint),
  };
}

/** The note that plays a slice, or the command where the keys do not play slices. */
export function describeSliceKey({ state, zone }: SamplerView, sliceIndex: number): string {
  const note = zone.note + sliceIndex;
  return state.keyMode === 'slices' && note <= LIMITS.maxNote ? formatNote(note) : 'SLIC';
}

function createSliceOverlay(view: SamplerView, sliceIndex: number): WaveformOverlay {
  const overlay = createTrimOverlay(view);
  const slices = listSliceRanges(view.state.slices, overlay.trim.endFrame);
  const selection = slices[sliceIndex] ?? overlay.trim;
  const markers = slices.map<WaveformMarker>(({ startFrame, endFrame }, index) => ({
    label: `Slice ${index} start`,
    frame: startFrame,
    minFrame: (slices[index - 1]?.startFrame ?? -1) + 1,
    maxFrame: Math.max(startFrame, endFrame - 1),
    hasHandle: index === sliceIndex || index === sliceIndex + 1,
    applyMove: (project, frame) => moveSlice(project, view.instrumentId, index, frame),
  }));
  const [, trimEnd] = createRangeMarkers(view, 'Trim', selection, setZoneTrim);
  return {
    ...overlay,
    title: `Slice ${sliceIndex} · ${describeSliceKey(view, sliceIndex)}`,
    selection,
    slices,
    selectedSliceIndex: sliceIndex,
    markers: sliceIndex === slices.length - 1 ? [...markers, trimEnd] : markers,
  };
}

export function createOverlay(
  view: SamplerView,
  page: SamplerPage,
  sliceIndex: number,
): WaveformOverlay {
  const { state, zone, zoneIndex } = view;
  if (page === 'loop' && isLoopEnabled(getZoneLoop(state, zone))) return createLoopOverlay(view);
  const showsSlices = page === 'slices' || (page !== 'keyMap' && state.keyMode === 'slices');
  return showsSlices && zoneIndex === 0 && state.slices.length > 0
    ? createSliceOverlay(view, sliceIndex)
    : createTrimOverlay(view);
}

export interface MarkerDrag {
  markerIndex: number;
  frame: number;
}

/** The overlay as it will be once the dragged marker is dropped. */
export function previewDrag(overlay: WaveformOverlay, drag: MarkerDrag | null): WaveformOverlay {
  if (drag === null) return overlay;
  const originalFrame = overlay.markers[drag.markerIndex]?.frame;
  const moveFrame = (frame: number) => (frame === originalFrame ? drag.frame : frame);
  const moveRange = ({ startFrame, endFrame }: FrameRange) => ({
    startFrame: moveFrame(startFrame),
    endFrame: moveFrame(endFrame),
  });
  return {
    ...overlay,
    trim: overlay.trim === overlay.selection ? moveRange(overlay.trim) : overlay.trim,
    selection: moveRange(overlay.selection),
    slices: overlay.slices.map(moveRange),
    markers: overlay.markers.map((marker) => ({ ...marker, frame: moveFrame(marker.frame) })),
  };
}
