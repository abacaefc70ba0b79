import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';
import { ScreenLayout, SectionLabel, useLayoutClass } from '@polyrow/ui';

const MAX_CONTENT_WIDTH = 960;

interface RecorderLayoutProps {
  header: ReactNode;
  banner: ReactNode;
  sourcePicker: ReactNode;
  display: ReactNode;
  buttons: ReactNode;
}

/** The buttons never scroll out of reach. A phone on its side gets two columns. */
export function RecorderLayout({
  header,
  banner,
  sourcePicker,
  display,
  buttons,
}: RecorderLayoutProps) {
  if (useLayoutClass() === 'short') {
    return (
      <ScreenLayout isNested contentStyle={styles.columns}>
        <View style={styles.column}>
          <ScrollView>
            {header}
            <View style={styles.settings}>{sourcePicker}</View>
          </ScrollView>
          {buttons}
        </View>
        <ScrollView style={styles.column} contentContainerStyle={styles.displayColumn}>
          {banner}
          {display}
        </ScrollView>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout isNested header={header}>
      <ScrollView contentContainerStyle={styles.content}>
        {banner}
        <SectionLabel title="Source" />
        {sourcePicker}
        {display}
      </ScrollView>
      {buttons}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  settings: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  displayColumn: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
});
