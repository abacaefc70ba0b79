import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';

export interface SectionLabelProps {
  title: string;
  /** Right-aligned text, such as "4 of 8". */
  detail?: string;
  action?: ReactNode;
}

export function SectionLabel({ title, detail, action }: SectionLabelProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" tone="subtle" style={styles.title}>
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="caption" tone="subtle" numberOfLines={2} style={styles.detail}>
          {detail}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { maxWidth: '60%', textAlign: 'right' },
});
