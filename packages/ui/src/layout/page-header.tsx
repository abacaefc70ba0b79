import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@polyrow/theme';

import { IconButton } from '../controls/icon-button';
import { NumberBadge } from '../feedback/badge';
import { AppText } from '../foundation/app-text';
import { Icon, type IconName } from '../foundation/icon';
import { PressableBase } from '../foundation/pressable-base';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** A number on a track's colour. Pages without a track pass `icon` instead. */
  badge?: { text: string; color: string };
  icon?: IconName;
  /** Adds a chevron and makes the title a button. */
  onTitlePress?: () => void;
  titleAccessibilityLabel?: string;
  actions?: ReactNode;
  /** Adds a close button after `actions`. */
  onClose?: () => void;
}

/** Includes its own side margins. */
export function PageHeader({
  title,
  subtitle,
  badge,
  icon,
  onTitlePress,
  titleAccessibilityLabel,
  actions,
  onClose,
}: PageHeaderProps) {
  const identity = (
    <>
      {badge && <NumberBadge {...badge} size="large" />}
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={sizes.iconSmall} color={colors.foreground} />
        </View>
      )}
      <View style={styles.shrinking}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" isDense style={styles.shrinking}>
            {title}
          </AppText>
          {onTitlePress && <Icon name="chevron-down" size={14} color={colors.foregroundSubtle} />}
        </View>
        {!!subtitle && (
          <AppText variant="caption" tone="muted" isDense>
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {onTitlePress ? (
        <PressableBase
          aria-label={titleAccessibilityLabel}
          hasPressScale={false}
          onPress={() => onTitlePress()}
          style={styles.identity}
        >
          {identity}
        </PressableBase>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {actions}
      {onClose && (
        <IconButton icon="close" label="Close" color={colors.foregroundMuted} onPress={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: spacing.sm,
  },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pad,
    backgroundColor: colors.surfaceHigh,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
});
