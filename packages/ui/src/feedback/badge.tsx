import { StyleSheet, View } from 'react-native';

import { radii, spacing, withOpacity } from '@polyrow/theme';

import { AppText, TONE_COLORS, type TextTone } from '../foundation/app-text';

export interface BadgeProps {
  label: string;
  tone?: TextTone;
  /** Overrides `tone`, for track colours. */
  color?: string;
}

export function Badge({ label, tone = 'muted', color = TONE_COLORS[tone] }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: withOpacity(color, 0.16) }]}>
      <AppText variant="smallStrong" color={color} isDense>
        {label}
      </AppText>
    </View>
  );
}

export interface NumberBadgeProps {
  text: string;
  color: string;
  size?: 'small' | 'large';
}

/** A track's or instrument's number on its colour. */
export function NumberBadge({ text, color, size = 'small' }: NumberBadgeProps) {
  return (
    <View style={[styles.number, styles[size], { backgroundColor: color }]}>
      <AppText variant={size === 'large' ? 'note' : 'rowNumberStrong'} tone="onPrimary" isDense>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: spacing.xxs, borderRadius: radii.cell },
  number: { alignItems: 'center', justifyContent: 'center' },
  small: { minWidth: 22, height: 22, borderRadius: radii.cell },
  large: { minWidth: 32, height: 32, borderRadius: radii.pad },
});
