import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@polyrow/theme';
import { AppText, PressableBase } from '@polyrow/ui';

interface StripToggleProps {
  letter: string;
  label: string;
  isOn: boolean;
  color: string;
  onPress: () => void;
}

export function StripToggle({ letter, label, isOn, color, onPress }: StripToggleProps) {
  return (
    <PressableBase
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, isOn && { backgroundColor: color }]}>
        <AppText variant="captionStrong" tone={isOn ? 'onPrimary' : 'muted'} isDense>
          {letter}
        </AppText>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 3 },
  face: {
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pad,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
  },
});
