import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';
import { AppText, ListCard, SectionLabel } from '@polyrow/ui';

interface SettingsSectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      <ListCard>{children}</ListCard>
      {footnote !== undefined && (
        <AppText variant="caption" tone="subtle" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xxs },
});
