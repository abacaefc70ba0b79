import { buildBars, getPeakTiles } from '../waveform/bar-geometry';
import {
  convertFrameToX,
  MIN_VISIBLE_FRAMES,
  scrollViewport,
  zoomViewport,
} from '../waveform/viewport';

const WHOLE_SAMPLE = { startFrame: 0, endFrame: 1000 };

test('a marker at frame 16 of 32 is drawn at half the width', () => {
  expect(convertFrameToX({ startFrame: 0, endFrame: 32, width: 366 }, 16)).toBe(183);
});

test('zooming keeps the anchor in place', () => {
  const viewport = zoomViewport(WHOLE_SAMPLE, 4, { frame: 800, fraction: 0.8 }, 1000);
  expect(convertFrameToX({ ...viewport, width: 100 }, 800)).toBeCloseTo(80);
});

test('zooming in stops at single frames', () => {
  const viewport = zoomViewport(WHOLE_SAMPLE, 1000, { frame: 0, fraction: 0 }, 1000);
  expect(viewport).toEqual({ startFrame: 0, endFrame: MIN_VISIBLE_FRAMES });
});

test('scrolling stops at the end of the sample', () => {
  expect(scrollViewport({ startFrame: 0, endFrame: 100 }, 5000, 1000)).toEqual({
    startFrame: 900,
    endFrame: 1000,
  });
});

test('a short scroll needs no new peaks', () => {
  const getTiles = (startFrame: number) =>
    getPeakTiles({ startFrame, endFrame: startFrame + 100_000, width: 366 });
  expect(getTiles(1500)).toEqual(getTiles(1000));
});

test('a bar reaches from the minimum to the maximum', () => {
  const loaded = {
    status: 'ready',
    startFrame: 0,
    endFrame: 2,
    peaks: Float32Array.of(-0.5, 0, 0, 1),
  } as const;
  expect(buildBars(loaded, { startFrame: 0, endFrame: 2, width: 2 }, 108, 1)).toEqual([
    { frame: 1, path: 'M1.0 4.0V79.0' },
  ]);
});
