import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { PressableBase, type AvailabilityProps } from '../foundation/pressable-base';

/** A longer label, such as a file name, is truncated. */
const MAX_WIDTH = 220;

export interface FilterChipProps extends AvailabilityProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function FilterChip({ label, isSelected, onPress, ...pressableProps }: FilterChipProps) {
  return (
    <PressableBase
      {...pressableProps}
      aria-selected={isSelected}
      haptic="selection"
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.face, isSelected && styles.selectedFace]}>
        <AppText
          variant={isSelected ? 'label' : 'labelMedium'}
          tone={isSelected ? 'onPrimary' : 'muted'}
          isDense
        >
          {label}
        </AppText>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: MAX_WIDTH,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  face: {
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    backgroundColor: colors.surfaceLow,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedFace: { backgroundColor: colors.foreground },
});
