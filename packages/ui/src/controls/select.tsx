import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { Icon, type IconName } from '../foundation/icon';
import { PressableBase, type AvailabilityProps } from '../foundation/pressable-base';
import { OptionSheet, type SheetOption } from '../sheets/option-sheet';
import type { OptionValue } from './option';

export interface FieldButtonProps extends AvailabilityProps {
  label: string;
  valueText: string;
  onPress: () => void;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** The field of a `Select`, for a value that is chosen in a sheet or page of the caller's own. */
export function FieldButton({
  label,
  valueText,
  onPress,
  icon = 'chevron-down',
  style,
  ...availability
}: FieldButtonProps) {
  return (
    <PressableBase
      {...availability}
      aria-label={`${label}, ${valueText}`}
      onPress={() => onPress()}
      style={[styles.field, style]}
    >
      <View style={styles.texts}>
        <AppText variant="small" tone="subtle" isDense>
          {label}
        </AppText>
        <AppText variant="label" isDense>
          {valueText}
        </AppText>
      </View>
      <Icon name={icon} size={14} color={colors.foregroundSubtle} />
    </PressableBase>
  );
}

export interface SelectProps<Value extends OptionValue> {
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Shown when no option has `value`. */
  placeholder?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Select<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  placeholder = 'None',
  isDisabled,
  style,
}: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <>
      <FieldButton
        label={label}
        valueText={valueText}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.controlLarge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.surfaceMedium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
