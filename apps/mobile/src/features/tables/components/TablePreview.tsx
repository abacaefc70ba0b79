import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii } from '@polyrow/theme';

import { getTopFraction, type BarScale } from '../table-bars';

const WIDTH = 48;
const HEIGHT = 32;
const MARGIN = 4;

interface TablePreviewProps {
  scale: BarScale;
  /** Null is a silent step. */
  values: readonly (number | null)[];
  color: string;
}

/** A thumbnail of a table's steps, for list rows. */
export function TablePreview({ scale, values, color }: TablePreviewProps) {
  const columnWidth = (WIDTH - 2 * MARGIN) / values.length;
  const traceStep = (value: number | null, index: number) => {
    if (value === null) return '';
    const y = MARGIN + getTopFraction(scale, value) * (HEIGHT - 2 * MARGIN);
    return `M${MARGIN + index * columnWidth + 0.5} ${y}h${columnWidth - 1}`;
  };
  return (
    <View aria-hidden style={styles.well}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={`M0 ${HEIGHT / 2}H${WIDTH}`} stroke={colors.outlineStrong} />
        <Path d={values.map(traceStep).join('')} stroke={color} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: radii.cell, backgroundColor: colors.backgroundInset },
});
