import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

interface MidiColumnsProps {
  leading: ReactNode;
  /** Comes last on an upright phone, and otherwise follows leading in the first column. */
  trailing: ReactNode;
  children: ReactNode;
}

export function MidiColumns({ leading, trailing, children }: MidiColumnsProps) {
  const hasColumns = useLayoutClass() !== 'compact';
  return (
    <View style={hasColumns ? styles.columns : styles.stack}>
      <View style={[styles.stack, hasColumns && styles.firstColumn]}>
        {leading}
        {hasColumns && trailing}
      </View>
      <View style={[styles.stack, hasColumns && styles.secondColumn]}>
        {children}
        {!hasColumns && trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.sm },
  firstColumn: { flex: 1, maxWidth: 440 },
  secondColumn: { flex: 1 },
});
