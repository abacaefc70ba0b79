import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '@polyrow/theme';

import { Icon, type IconName } from '../foundation/icon';
import { PressableBase, type AvailabilityProps } from '../foundation/pressable-base';

export interface IconButtonProps extends AvailabilityProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** `filled` and `primary` are circles; `key` is the rounded rectangle of the keypads. */
  variant?: 'plain' | 'filled' | 'primary' | 'key';
  color?: string;
  backgroundColor?: string;
  iconSize?: number;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  backgroundColor,
  iconSize = sizes.icon,
  isSelected,
  style,
  ...pressableProps
}: IconButtonProps) {
  const defaultColor = variant === 'primary' ? colors.onPrimary : colors.foreground;
  return (
    <PressableBase
      {...pressableProps}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.face,
          styles[variant],
          isSelected && styles.selected,
          backgroundColor !== undefined && { backgroundColor },
        ]}
      >
        <Icon name={icon} size={iconSize} color={color ?? defaultColor} />
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  face: {
    minWidth: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  filled: { backgroundColor: colors.surfaceHigh },
  primary: { backgroundColor: colors.primary },
  key: {
    alignSelf: 'stretch',
    backgroundColor: colors.surfaceMedium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.surfaceSelected },
});
