import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing, withOpacity } from '@polyrow/theme';
import { AppText, Icon } from '@polyrow/ui';

import type { RowWindow } from '../../grid-layout';
import { useGridMetrics } from '../../hooks/useGridMetrics';

// A whole number, so that the hatching does not shift as the row window moves.
const HATCH_LINES_PER_ROW = 3;

interface TrackEndRegionProps {
  lengthRows: number;
  rowWindow: RowWindow;
  width: number;
  color: string;
}

function createHatchPath(width: number, height: number, lineSpacing: number): string {
  const lineCount = Math.ceil((width + height) / lineSpacing);
  return Array.from(
    { length: lineCount },
    (_, index) => `M0 ${index * lineSpacing}l${width} ${-width}`,
  ).join('');
}

/** The rows past a track's length: dimmed, hatched and labelled with the length. */
export function TrackEndRegion({ lengthRows, rowWindow, width, color }: TrackEndRegionProps) {
  const { rowHeight, trackWidth } = useGridMetrics();
  const startRow = Math.max(lengthRows, rowWindow.startRow);
  const height = (rowWindow.endRow - startRow) * rowHeight;
  return (
    <>
      <View style={[styles.hatch, { top: startRow * rowHeight, height }]}>
        <Svg width={width} height={height}>
          <Path
            d={createHatchPath(width, height, rowHeight / HATCH_LINES_PER_ROW)}
            stroke={colors.gridLine}
          />
        </Svg>
      </View>
      <View
        accessible
        aria-label={`The track loops after ${lengthRows} rows`}
        style={[
          styles.label,
          {
            top: lengthRows * rowHeight,
            height: rowHeight,
            borderTopColor: withOpacity(color, 0.7),
          },
        ]}
      >
        <Icon name="repeat" size={13} color={color} />
        <AppText variant="rowNumber" color={color} isDense>
          {lengthRows}
        </AppText>
        {width > trackWidth && (
          <AppText variant="small" tone="subtle" isDense>
            rows
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hatch: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: withOpacity(colors.backgroundInset, 0.8),
  },
  label: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: spacing.sm,
    borderTopWidth: 1,
  },
});
