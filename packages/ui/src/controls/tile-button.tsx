import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { Icon, type IconName } from '../foundation/icon';
import { PressableBase, type PressableBaseProps } from '../foundation/pressable-base';
import { Glyph, type GlyphName } from './glyph';

export interface TileButtonProps extends Omit<PressableBaseProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  glyph?: GlyphName;
  icon?: IconName;
  /** Colours the selection. */
  color?: string;
  /** Defaults to `color` when selected and to grey otherwise. */
  glyphColor?: string;
  isSelected?: boolean;
  /** `off` is a bypassed effect, `locked` needs a permission, `add` shows only a plus sign. */
  variant?: 'normal' | 'off' | 'locked' | 'add';
}

export function TileButton({
  label,
  onPress,
  glyph,
  icon,
  color = colors.foreground,
  glyphColor,
  isSelected = false,
  variant = 'normal',
  style,
  ...pressableProps
}: TileButtonProps) {
  const isInactive = variant === 'off' || variant === 'locked';
  const activeColor = glyphColor ?? (isSelected ? color : colors.foregroundMuted);
  const symbolColor = isInactive ? colors.disabled : activeColor;
  const activeTone = isSelected || glyphColor ? 'default' : 'muted';
  return (
    <PressableBase
      aria-label={label}
      aria-selected={isSelected}
      isDimmedWhenDisabled={variant !== 'locked'}
      {...pressableProps}
      onPress={() => onPress()}
      style={[
        styles.tile,
        (variant === 'add' || variant === 'locked') && styles.dashed,
        isSelected && { borderColor: color, backgroundColor: withOpacity(color, 0.16) },
        style,
      ]}
    >
      {variant === 'add' ? (
        <Icon name="add" color={colors.primaryText} />
      ) : (
        <>
          {glyph && <Glyph name={glyph} color={symbolColor} />}
          {icon && <Icon name={icon} color={symbolColor} />}
          <AppText
            variant={isSelected ? 'captionStrong' : 'captionMedium'}
            tone={isInactive ? 'subtle' : activeTone}
            isDense
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
      {variant === 'locked' && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={12} color={colors.warning} />
        </View>
      )}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.surfaceMedium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  dashed: { backgroundColor: 'transparent', borderStyle: 'dashed', borderColor: colors.disabled },
  label: { maxWidth: '100%' },
  lock: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
