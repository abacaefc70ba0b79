import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@polyrow/theme';

interface EditorColumnsProps {
  chain: ReactNode;
  display: ReactNode;
  controls: ReactNode;
  presetBar: ReactNode;
}

/** One scrolling column in portrait; in landscape, the display beside the controls. */
export function EditorColumns({ chain, display, controls, presetBar }: EditorColumnsProps) {
  const { width, height } = useWindowDimensions();
  if (width > height) {
    return (
      <View style={styles.columns}>
        <ScrollView style={styles.displayColumn} contentContainerStyle={styles.stack}>
          {chain}
          <View style={styles.display}>{display}</View>
        </ScrollView>
        <ScrollView style={styles.controlColumn} contentContainerStyle={styles.stack}>
          {controls}
          {presetBar}
        </ScrollView>
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={[styles.stack, styles.page]}>
      {chain}
      <View style={styles.display}>{display}</View>
      {controls}
      {presetBar}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.md },
  stack: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  display: { flexGrow: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  displayColumn: { flex: 1 },
  controlColumn: { flexGrow: 0, width: sizes.inspector, maxWidth: '52%' },
});
