import { lruMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

import { colors, type TextVariant } from '@polyrow/theme';

import { scaleTextStyle, type GridMetrics } from '../../grid-metrics';

function createCellStyles(metrics: GridMetrics) {
  const { textScale, rowHeight, fieldOffsets, chordBadge } = metrics;
  const createTextStyle = (variant: TextVariant, letterSpacing: number) =>
    ({
      ...scaleTextStyle(variant, metrics),
      position: 'absolute',
      top: 0,
      // Layout does not measure a text that has both sizes.
      width: metrics.trackWidth,
      height: rowHeight,
      letterSpacing: letterSpacing * textScale,
      userSelect: 'none',
    }) as const;
  const fieldText = createTextStyle('field', -0.3);

  return StyleSheet.create({
    cell: { position: 'absolute', left: 0, right: 0, height: rowHeight },
    placeholder: {
      ...createTextStyle('fieldStrong', -1.2),
      width: metrics.selectedTrackWidth,
      color: colors.placeholder,
    },
    note: createTextStyle('note', -0.2),
    noteOff: { ...createTextStyle('field', 0), color: colors.foregroundMuted },
    instrument: { ...fieldText, left: fieldOffsets.instrument, color: colors.fieldInstrument },
    volume: { ...fieldText, left: fieldOffsets.volume, color: colors.fieldVolume },
    code: { ...fieldText, color: colors.fieldCommand },
    value: { ...fieldText, color: colors.fieldValue },
    dimmed: { color: colors.foregroundSubtle },
    badge: {
      position: 'absolute',
      top: (rowHeight - chordBadge.height) / 2,
      width: chordBadge.width,
      height: chordBadge.height,
      borderRadius: 4,
    },
    badgeText: {
      ...scaleTextStyle('rowNumberStrong', metrics),
      lineHeight: chordBadge.height,
      textAlign: 'center',
      color: colors.foreground,
    },
    moreMarker: {
      position: 'absolute',
      top: 2,
      right: 1,
      borderTopWidth: 5,
      borderLeftWidth: 5,
      borderTopColor: colors.fieldCommand,
      borderLeftColor: 'transparent',
    },
  });
}

/** Created once per text scale, and shared by every cell. */
export const getCellStyles = lruMemoize(createCellStyles);
