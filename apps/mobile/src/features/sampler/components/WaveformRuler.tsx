import { StyleSheet, View } from 'react-native';

import type { FrameRange } from '@polyrow/project';
import { colors, withOpacity } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

import { convertFrameToX, countFrames, type WaveformScale } from '../waveform/viewport';
import type { WaveformOverlay } from '../waveform/waveform-overlay';

const RULER_HEIGHT = 22;
const MIN_TIME_CELL_WIDTH = 58;
const DIGIT_WIDTH = 7;
const LABEL_PADDING = 6;

interface WaveformRulerProps {
  scale: WaveformScale;
  overlay: WaveformOverlay;
  sampleRate: number;
}

interface RulerCell extends FrameRange {
  text: string;
}

/** Cells of 1, 2 or 5 times a power of ten seconds. */
function listTimeCells(scale: WaveformScale, sampleRate: number): RulerCell[] {
  if (scale.width === 0 || countFrames(scale) === 0) return [];
  const minSeconds = (countFrames(scale) * MIN_TIME_CELL_WIDTH) / scale.width / sampleRate;
  const exponent = Math.floor(Math.log10(minSeconds));
  const multiple = [1, 2, 5].find((candidate) => candidate * 10 ** exponent >= minSeconds) ?? 10;
  const cellFrames = multiple * 10 ** exponent * sampleRate;
  const firstIndex = Math.floor(scale.startFrame / cellFrames);
  return Array.from({ length: Math.ceil(scale.endFrame / cellFrames) - firstIndex }, (_, index) => {
    const startFrame = (firstIndex + index) * cellFrames;
    const text = String(Number((startFrame / sampleRate).toFixed(Math.max(0, -exponent))));
    return { startFrame, endFrame: startFrame + cellFrames, text };
  });
}

/** Numbers the slices, or else shows the time in seconds. */
export function WaveformRuler({ scale, overlay, sampleRate }: WaveformRulerProps) {
  const cells =
    overlay.slices.length > 0
      ? overlay.slices.map((range, index) => ({ ...range, text: String(index) }))
      : listTimeCells(scale, sampleRate);
  return (
    <View aria-hidden style={styles.ruler}>
      {cells.map(({ startFrame, endFrame, text }, index) => {
        const left = Math.max(-1, convertFrameToX(scale, startFrame) - 0.5);
        const width = Math.min(scale.width, convertFrameToX(scale, endFrame)) - left;
        if (width <= 0) return null;
        const isSelected = index === overlay.selectedSliceIndex;
        const spareWidth = width - text.length * DIGIT_WIDTH - 1;
        return (
          <View
            key={text}
            style={[styles.cell, isSelected && styles.selectedCell, { left, width }]}
          >
            {spareWidth >= 0 && (
              <AppText
                variant="rowNumberStrong"
                tone={isSelected ? 'onPrimary' : 'muted'}
                allowFontScaling={false}
                style={{ marginLeft: Math.min(LABEL_PADDING, spareWidth / 2) }}
              >
                {text}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT, backgroundColor: colors.surfaceLow },
  cell: {
    position: 'absolute',
    height: RULER_HEIGHT,
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: withOpacity(colors.foreground, 0.24),
  },
  selectedCell: { backgroundColor: colors.foreground },
});
