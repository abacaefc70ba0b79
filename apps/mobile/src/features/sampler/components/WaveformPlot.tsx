import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import type { LoadedPeaks } from '@/features/samples/hooks/useSamplePeaks';
import { clampValue, type FrameRange } from '@polyrow/project';
import { colors, withOpacity } from '@polyrow/theme';

import { BAR_WIDTH, buildBars } from '../waveform/bar-geometry';
import { convertFrameToX, type WaveformScale } from '../waveform/viewport';
import type { WaveformOverlay } from '../waveform/waveform-overlay';

const GRIP_RADIUS = 6;
const GRIP_OUTLINE = 2;
const GRIP_INSET = 11;
const GRIP_PITCH = 16;

interface WaveformPlotProps {
  peaks: LoadedPeaks;
  scale: WaveformScale;
  height: number;
  gainDb: number;
  overlay: WaveformOverlay;
  color: string;
}

function containsFrame({ startFrame, endFrame }: FrameRange, frame: number): boolean {
  return frame >= startFrame && frame < endFrame;
}

export function WaveformPlot({ peaks, scale, height, gainDb, overlay, color }: WaveformPlotProps) {
  const { trim, selection, markers, crossfadeFrames } = overlay;
  const { width } = scale;
  const getX = (frame: number) => convertFrameToX(scale, frame);
  const getVisibleX = (frame: number) => clampValue(getX(frame), 0, width);

  const bars = buildBars(peaks, scale, height, 10 ** (gainDb / 20));
  const joinBars = (isIncluded: (frame: number) => boolean) =>
    bars.flatMap(({ frame, path }) => (isIncluded(frame) ? path : [])).join('');
  const isPartSelected =
    selection.startFrame > trim.startFrame || selection.endFrame < trim.endFrame;
  const visibleMarkers = markers.filter(
    ({ frame }) => frame >= scale.startFrame && frame <= Math.ceil(scale.endFrame),
  );
  const gripMargin = GRIP_RADIUS + GRIP_OUTLINE;
  const handles = visibleMarkers
    .filter(({ hasHandle }) => hasHandle)
    .map(({ label, frame }) => ({
      label,
      x: clampValue(getX(frame), gripMargin, width - gripMargin),
    }));
  const fadeStartX = getX(selection.endFrame - crossfadeFrames);
  const fadeEndX = getX(selection.endFrame);

  return (
    <Svg aria-hidden width={width} height={height} style={styles.drawing}>
      {isPartSelected && (
        <Rect
          x={getVisibleX(selection.startFrame)}
          width={getVisibleX(selection.endFrame) - getVisibleX(selection.startFrame)}
          height={height}
          fill={withOpacity(color, 0.14)}
        />
      )}
      <Line x2={width} y1={height / 2} y2={height / 2} stroke={withOpacity(color, 0.45)} />
      <Path
        d={joinBars((frame) => !containsFrame(trim, frame))}
        stroke={colors.placeholder}
        strokeWidth={BAR_WIDTH}
      />
      <Path
        d={joinBars((frame) => containsFrame(trim, frame))}
        stroke={color}
        strokeWidth={BAR_WIDTH}
      />
      {isPartSelected && (
        <Path
          d={joinBars((frame) => containsFrame(selection, frame))}
          stroke={withOpacity(colors.foreground, 0.7)}
          strokeWidth={BAR_WIDTH}
        />
      )}
      {crossfadeFrames > 0 && (
        <Path
          d={`M${fadeStartX} 0L${fadeEndX} ${height}M${fadeStartX} ${height}L${fadeEndX} 0`}
          stroke={colors.primaryText}
        />
      )}
      {visibleMarkers.map(({ label, frame, hasHandle }) => (
        <Line
          key={label}
          testID={`marker-${label}`}
          x1={getX(frame)}
          x2={getX(frame)}
          y2={height}
          stroke={hasHandle ? colors.foreground : withOpacity(colors.foreground, 0.24)}
          strokeWidth={hasHandle ? 1.5 : 1}
        />
      ))}
      {handles.map(({ label, x }, index) => {
        // The grips of a short selection would cover each other.
        const isRaised = x - (handles[index - 1]?.x ?? -Infinity) < GRIP_PITCH;
        return (
          <Circle
            key={label}
            cx={x}
            cy={height - GRIP_INSET - (isRaised ? GRIP_PITCH : 0)}
            r={GRIP_RADIUS}
            fill={colors.foreground}
            stroke={colors.backgroundInset}
            strokeWidth={GRIP_OUTLINE}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
});
