import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { PressableBase } from '../foundation/pressable-base';

export interface LetterToggleProps {
  letter: string;
  label: string;
  isOn: boolean;
  color: string;
  onPress: () => void;
}

/** A mute or solo switch. It fills a column's width. */
export function LetterToggle({ letter, label, isOn, color, onPress }: LetterToggleProps) {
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
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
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
