import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { Icon, type IconName } from '../foundation/icon';
import { PressableBase, type AvailabilityProps } from '../foundation/pressable-base';

const VARIANTS = {
  primary: { fill: colors.primary, border: 'transparent', content: colors.onPrimary },
  tonal: { fill: colors.primaryTonal, border: 'transparent', content: colors.primaryText },
  secondary: { fill: colors.surfaceHigh, border: colors.outline, content: colors.foreground },
  danger: {
    fill: withOpacity(colors.record, 0.16),
    border: 'transparent',
    content: colors.recordText,
  },
  plain: { fill: 'transparent', border: 'transparent', content: colors.primaryText },
};

export interface LabelButtonProps extends AvailabilityProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is for the main actions of a screen or sheet. */
  size?: 'regular' | 'large';
  icon?: IconName;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function LabelButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  ...pressableProps
}: LabelButtonProps) {
  const { fill, border, content } = VARIANTS[variant];
  const isLarge = size === 'large';
  return (
    <PressableBase
      {...pressableProps}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.face,
          isLarge && styles.largeFace,
          variant === 'plain' && styles.plainFace,
          { backgroundColor: fill, borderColor: border },
        ]}
      >
        {isBusy && <ActivityIndicator size="small" color={content} />}
        {icon && !isBusy && <Icon name={icon} size={isLarge ? sizes.icon : 16} color={content} />}
        <AppText
          variant={isLarge ? 'bodyStrong' : 'label'}
          color={content}
          isDense
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  face: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  largeFace: { minHeight: sizes.controlLarge, gap: spacing.sm, paddingHorizontal: spacing.lg },
  plainFace: { paddingHorizontal: spacing.xxs },
  label: { flexShrink: 1 },
});
