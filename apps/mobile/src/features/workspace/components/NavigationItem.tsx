import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, sizes, spacing } from '@polyrow/theme';
import { AppText, Icon, PressableBase, type IconName } from '@polyrow/ui';

interface NavigationItemProps {
  label: string;
  icon: IconName;
  /** Defined for a tab; other items are buttons. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function NavigationItem({ label, icon, isSelected, onPress, style }: NavigationItemProps) {
  const color = isSelected ? colors.foreground : colors.foregroundSubtle;
  return (
    <PressableBase
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.item, style]}
    >
      <Icon name={icon} size={sizes.iconLarge} color={color} />
      <AppText variant={isSelected ? 'smallStrong' : 'small'} color={color} isDense>
        {label}
      </AppText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
