import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

interface PluginColumnsProps {
  /** Beside children, or above them in an upright window. Without it, children take the width. */
  card: ReactNode;
  children: ReactNode;
}

export function PluginColumns({ card, children }: PluginColumnsProps) {
  const { width, height } = useWindowDimensions();
  const hasColumns = useLayoutClass() !== 'compact' && width > height;
  return (
    <View style={[styles.stack, styles.growing, hasColumns && styles.columns]}>
      {card ? <View style={[styles.stack, hasColumns && styles.cardColumn]}>{card}</View> : null}
      <View style={[styles.stack, hasColumns ? styles.mainColumn : styles.growing]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  growing: { flexGrow: 1 },
  columns: { flexDirection: 'row', gap: spacing.md },
  cardColumn: { width: sizes.inspector, maxWidth: '48%' },
  mainColumn: { flex: 1 },
});
