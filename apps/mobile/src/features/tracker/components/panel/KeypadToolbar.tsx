import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@polyrow/theme';

/** What its 44-point targets need. */
const MIN_WIDTH = 352;

interface KeypadToolbarProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The row with the mode switch. It scrolls only in a window narrower than a phone, as in Slide Over. */
export function KeypadToolbar({ children, style }: KeypadToolbarProps) {
  return (
    <ScrollView
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      style={[styles.viewport, style]}
      contentContainerStyle={styles.controls}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0 },
  controls: {
    flexGrow: 1,
    width: MIN_WIDTH,
    height: 47,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
});
