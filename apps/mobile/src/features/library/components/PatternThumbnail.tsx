import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, getTrackColor } from '@polyrow/theme';
import { useMeasuredSize, type Size } from '@polyrow/ui';

import { PREVIEW_CELLS, PREVIEW_ROW_COUNT, type PatternPreview } from '../pattern-preview';

/** Fewer tracks are padded with empty columns, so that a cell keeps the shape of a step. */
const MIN_COLUMN_COUNT = 4;
const CELL_HEIGHT_RATIO = 0.7;
const COLUMN_GAP_RATIO = 0.14;
const PADDING_COLUMN = { colorIndex: 0, cells: PREVIEW_CELLS.empty.repeat(PREVIEW_ROW_COUNT) };

const CELL_OPACITIES = [
  [PREVIEW_CELLS.loud, 1],
  [PREVIEW_CELLS.soft, 0.62],
  [PREVIEW_CELLS.held, 0.22],
  [PREVIEW_CELLS.empty, 0.05],
] as const;

interface PatternThumbnailProps {
  /** From createPatternPreview. */
  preview: PatternPreview;
  /** Must give the thumbnail a size. */
  style?: StyleProp<ViewStyle>;
}

/** One path per column and cell kind, in which each cell is a line with round caps. */
function createCellPaths(preview: PatternPreview, { width, height }: Size) {
  const columnCount = Math.max(MIN_COLUMN_COUNT, preview.length);
  const columnWidth = width / columnCount;
  const rowHeight = height / PREVIEW_ROW_COUNT;
  const strokeWidth = rowHeight * CELL_HEIGHT_RATIO;
  const lineLength = Math.max(0, columnWidth * (1 - COLUMN_GAP_RATIO) - strokeWidth);

  const columns = Array.from(
    { length: columnCount },
    (_, index) => preview[index] ?? PADDING_COLUMN,
  );
  return columns.flatMap(({ colorIndex, cells }, columnIndex) => {
    const x = (columnIndex + 0.5) * columnWidth - lineLength / 2;
    return CELL_OPACITIES.filter(([kind]) => cells.includes(kind)).map(([kind, strokeOpacity]) => ({
      d: Array.from(cells, (cell, row) =>
        cell === kind ? `M${x} ${(row + 0.5) * rowHeight}h${lineLength}` : '',
      ).join(''),
      stroke: kind === PREVIEW_CELLS.empty ? colors.foreground : getTrackColor(colorIndex),
      strokeOpacity,
      strokeWidth,
    }));
  });
}

export function PatternThumbnail({ preview, style }: PatternThumbnailProps) {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={style}>
      {size.width > 0 && (
        <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
          {createCellPaths(preview, size).map((path, index) => (
            <Path key={index} {...path} strokeLinecap="round" />
          ))}
        </Svg>
      )}
    </View>
  );
}
