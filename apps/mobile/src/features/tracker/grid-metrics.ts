import { lruMemoize } from '@reduxjs/toolkit';

import { gridSizes, textStyles, type TextVariant } from '@polyrow/theme';

function createGridMetrics(textScale: number) {
  const { fieldOffsets, chordBadge } = gridSizes;
  // Whole points keep the rows on pixel boundaries.
  const scaleLength = (length: number) => Math.round(length * textScale);
  return {
    textScale,
    rowHeight: scaleLength(gridSizes.rowHeight),
    trackHeaderHeight: scaleLength(gridSizes.trackHeaderHeight),
    gutterWidth: scaleLength(gridSizes.gutterWidth),
    selectedTrackWidth: scaleLength(gridSizes.selectedTrackWidth),
    trackWidth: scaleLength(gridSizes.trackWidth),
    trackWidthWide: scaleLength(gridSizes.trackWidthWide),
    fieldOffsets: {
      note: fieldOffsets.note * textScale,
      instrument: fieldOffsets.instrument * textScale,
      volume: fieldOffsets.volume * textScale,
      commands: [
        fieldOffsets.commands[0] * textScale,
        fieldOffsets.commands[1] * textScale,
      ] as const,
    },
    commandValueOffset: 32 * textScale,
    chordBadge: {
      offset: 25 * textScale,
      width: chordBadge.width * textScale,
      height: chordBadge.height * textScale,
    },
    noteWidth: 35 * textScale,
    digitWidth: 7 * textScale,
  };
}

export type GridMetrics = ReturnType<typeof createGridMetrics>;

/** The grid's lengths at a text scale. One scale gives one object, so that cells stay memoized. */
export const getGridMetrics = lruMemoize(createGridMetrics);

/** Grid text opts out of the system's scaling, which would change its line height too. */
export function scaleTextStyle(variant: TextVariant, { textScale, rowHeight }: GridMetrics) {
  const { fontFamily, fontSize } = textStyles[variant];
  return { fontFamily, fontSize: fontSize * textScale, lineHeight: rowHeight };
}
