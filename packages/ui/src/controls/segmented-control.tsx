import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { PressableBase } from '../foundation/pressable-base';
import type { Option, OptionValue } from './option';

export interface SegmentedControlProps<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableBase
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant={isSelected ? 'label' : 'labelMedium'}
                tone={isSelected ? 'default' : 'muted'}
                isDense
              >
                {option.label}
              </AppText>
            </View>
          </PressableBase>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', height: sizes.touchTarget, paddingHorizontal: TRACK_PADDING },
  track: {
    ...StyleSheet.absoluteFill,
    marginVertical: (sizes.touchTarget - sizes.control) / 2,
    backgroundColor: colors.backgroundInset,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, justifyContent: 'center' },
  face: {
    height: sizes.control - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selectedFace: { backgroundColor: colors.surfaceSelected },
});
