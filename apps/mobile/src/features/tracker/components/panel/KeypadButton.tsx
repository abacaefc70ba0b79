import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '@polyrow/theme';
import { PressableBase, type PressableBaseProps } from '@polyrow/ui';

interface KeypadButtonProps extends PressableBaseProps {
  children: ReactNode;
  faceStyle?: StyleProp<ViewStyle>;
}

/** A key of the keypad with content of the caller's own. */
export function KeypadButton({ children, faceStyle, style, ...pressableProps }: KeypadButtonProps) {
  return (
    <PressableBase {...pressableProps} style={[styles.target, style]}>
      <View style={[styles.face, faceStyle]}>{children}</View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  face: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMedium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
