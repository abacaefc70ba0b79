import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';

interface ControlRowProps {
  children: ReactNode;
}

/** Gives each control an equal share of the width. */
export function ControlRow({ children }: ControlRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  cell: { flex: 1 },
});
