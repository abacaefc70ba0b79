import { Text, type TextProps } from 'react-native';

import { colors, fontScaleLimits, textStyles, type TextVariant } from '@polyrow/theme';

export const TONE_COLORS = {
  default: colors.foreground,
  muted: colors.foregroundMuted,
  subtle: colors.foregroundSubtle,
  primary: colors.primaryText,
  onPrimary: colors.onPrimary,
  success: colors.success,
  warning: colors.warning,
  danger: colors.recordText,
} as const;

export type TextTone = keyof typeof TONE_COLORS;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`, for track colours. */
  color?: string;
  /** For text in a control of fixed size: one line, and a lower limit on the system text scale. */
  isDense?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  color,
  isDense = false,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={isDense ? fontScaleLimits.dense : fontScaleLimits.content}
      numberOfLines={isDense ? 1 : undefined}
      {...textProps}
      style={[textStyles[variant], { color: color ?? TONE_COLORS[tone] }, style]}
    />
  );
}
