import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ParameterScrollView } from '@/features/parameters/components/ParameterScrollView';
import { sizes, spacing } from '@polyrow/theme';
import { useLayoutClass } from '@polyrow/ui';

interface EditorColumnsProps {
  chain: ReactNode;
  display: ReactNode;
  choices: ReactNode;
  knobs: ReactNode;
  presetBar: ReactNode;
}

/** Two groups: one above the other in portrait, and side by side in landscape. */
export function EditorColumns({ chain, display, choices, knobs, presetBar }: EditorColumnsProps) {
  const { width, height } = useWindowDimensions();
  const isWide = useLayoutClass() === 'wide';
  const isSideBySide = width > height;
  return (
    <ParameterScrollView contentContainerStyle={[styles.page, isSideBySide && styles.row]}>
      <View style={[styles.stack, isSideBySide ? styles.mainColumn : styles.growing]}>
        {chain}
        {display}
        {choices}
        {isWide && knobs}
      </View>
      <View style={[styles.stack, isSideBySide && styles.sideColumn]}>
        {!isWide && knobs}
        {presetBar}
      </View>
    </ParameterScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.sm },
  growing: { flexGrow: 1 },
  mainColumn: { flex: 1 },
  sideColumn: { width: sizes.inspector, maxWidth: '52%' },
});
