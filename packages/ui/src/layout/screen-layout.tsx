import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@polyrow/theme';

export interface ScreenLayoutProps {
  children: ReactNode;
  /** Stays above the content. */
  header?: ReactNode;
  /** A row of actions that stays below the content. */
  footer?: ReactNode;
  /** Scrolls the content, with the standard margins and gaps. */
  isScrollable?: boolean;
  /** For a page inside the project workspace, whose bars already cover the safe areas. */
  isNested?: boolean;
  /** Centres scrollable content in a column of at most this width. */
  maxContentWidth?: number;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function ScreenLayout({
  children,
  header,
  footer,
  isScrollable = false,
  isNested = false,
  maxContentWidth,
  contentStyle,
  testID,
}: ScreenLayoutProps) {
  const deviceInsets = useSafeAreaInsets();
  const insets = isNested ? NO_INSETS : deviceInsets;
  const contentBottomInset = footer ? 0 : insets.bottom;
  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { maxWidth: maxContentWidth, paddingBottom: contentBottomInset + spacing.md },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, { paddingBottom: contentBottomInset }, contentStyle]}>
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  footer: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    paddingTop: 10,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surfaceLow,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
});
