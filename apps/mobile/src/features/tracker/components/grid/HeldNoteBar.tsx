import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { gridSizes, radii, withOpacity } from '@polyrow/theme';

const { heldNoteBarWidth } = gridSizes;
const VERTICAL_INSET = 4;
const MIN_HEIGHT = 5;

interface HeldNoteBarProps {
  row: number;
  lengthRows: number;
  rowHeight: number;
  color: string;
}

// Memoized for the same reason as StepCell.
export const HeldNoteBar = memo(function HeldNoteBar(props: HeldNoteBarProps) {
  const { row, lengthRows, rowHeight, color } = props;
  const height = Math.max(MIN_HEIGHT, lengthRows * rowHeight - 2 * VERTICAL_INSET);
  return (
    <LinearGradient
      colors={[color, withOpacity(color, lengthRows > 1 ? 0.3 : 0.75)]}
      style={[styles.bar, { top: row * rowHeight + VERTICAL_INSET, height }]}
    />
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 3, width: heldNoteBarWidth, borderRadius: radii.pill },
});
