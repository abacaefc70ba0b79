import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@polyrow/theme';

import { LabelButton } from '../controls/label-button';
import { AppText } from '../foundation/app-text';
import { Icon, type IconName } from '../foundation/icon';

export interface EmptyViewProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: string;
  /** A drawing shown instead of `icon`. */
  illustration?: ReactNode;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
}

export function EmptyView({
  title,
  detail,
  icon,
  iconColor = colors.foregroundSubtle,
  illustration,
  action,
  children,
}: EmptyViewProps) {
  return (
    <View style={styles.view}>
      {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
      {icon && (
        <View style={[styles.illustration, styles.iconTile]}>
          <Icon name={icon} size={30} color={iconColor} />
        </View>
      )}
      <AppText role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="paragraph" tone="muted" style={styles.text}>
          {detail}
        </AppText>
      )}
      {action && <LabelButton {...action} variant="tonal" size="large" style={styles.action} />}
      {children}
    </View>
  );
}

export interface ErrorViewProps {
  title: string;
  detail?: string;
  onRetry?: () => void;
  retryLabel?: string;
}

export function ErrorView({ title, detail, onRetry, retryLabel = 'Try again' }: ErrorViewProps) {
  return (
    <EmptyView
      title={title}
      detail={detail}
      icon="alert-circle-outline"
      iconColor={colors.record}
      action={onRetry && { label: retryLabel, onPress: onRetry }}
    />
  );
}

export interface LoadingViewProps {
  label: string;
}

export function LoadingView({ label }: LoadingViewProps) {
  return (
    <View aria-busy aria-live="polite" style={styles.view}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
      <AppText variant="detail" tone="muted" style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: { marginBottom: spacing.md },
  iconTile: {
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMedium,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: spacing.md },
});
