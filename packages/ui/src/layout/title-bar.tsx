import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@polyrow/theme';

import { IconButton } from '../controls/icon-button';
import { AppText } from '../foundation/app-text';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  backLabel?: string;
  actions?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, backLabel = 'Back', actions }: TitleBarProps) {
  return (
    <View style={[styles.bar, !onBack && styles.rootBar]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          iconSize={sizes.iconLarge}
          label={backLabel}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" isDense>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" tone="muted" isDense>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xxs,
    paddingRight: spacing.xs,
  },
  rootBar: { paddingLeft: spacing.lg },
  titles: { flex: 1, paddingRight: spacing.sm },
});
