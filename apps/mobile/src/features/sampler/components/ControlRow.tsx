import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';
import { useDenseTextScale } from '@polyrow/ui';

interface ControlRowProps {
  /** At the normal text size. */
  minCellWidth?: number;
  children: ReactNode;
}

/** Gives each control an equal share of the width, and wraps where that share is too narrow. */
export function ControlRow({ minCellWidth = 0, children }: ControlRowProps) {
  const cellStyle = { flexGrow: 1, flexBasis: minCellWidth * useDenseTextScale() };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
});
