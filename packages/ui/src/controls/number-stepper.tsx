import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { colors, radii, sizes } from '@polyrow/theme';

import {
  commitChange,
  getAdjustableProps,
  type ChangeBoundaryProps,
  type Direction,
} from '../foundation/adjustable';
import { AppText } from '../foundation/app-text';
import { triggerHaptic } from '../foundation/haptics';
import { Icon, type IconName } from '../foundation/icon';
import { PressableBase } from '../foundation/pressable-base';

const REPEAT_INTERVAL_MS = 70;

export interface NumberStepperProps extends ChangeBoundaryProps {
  /** Shown under the value. */
  label: string;
  accessibilityLabel?: string;
  value: number;
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Called for a press that would pass `min` or `max`. */
  onLimit?: () => void;
  orientation?: 'horizontal' | 'vertical';
  style?: StyleProp<ViewStyle>;
}

export function NumberStepper(props: NumberStepperProps) {
  const { label, value, min, max, step = 1, orientation = 'horizontal', style } = props;
  const { accessibilityLabel = label, valueText = String(value) } = props;
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);
  const isVertical = orientation === 'vertical';

  function getNextValue(direction: Direction): number {
    // Rounding removes the binary error that fractional steps accumulate.
    return clamp(Number((value + direction * step).toFixed(6)), min, max);
  }

  function applyStep(direction: Direction) {
    triggerHaptic('selection');
    props.onChange(getNextValue(direction));
  }

  function stepOnce(direction: Direction) {
    if (getNextValue(direction) === value) props.onLimit?.();
    else commitChange(props, () => applyStep(direction));
  }

  const repeatStep = useEffectEvent((direction: Direction) => {
    if (getNextValue(direction) !== value) applyStep(direction);
  });

  useEffect(() => {
    if (heldDirection === null) return;
    const interval = setInterval(() => repeatStep(heldDirection), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [heldDirection]);

  function renderButton(direction: Direction, icon: IconName) {
    return (
      <PressableBase
        aria-label={`${direction === 1 ? 'Increase' : 'Decrease'} ${accessibilityLabel}`}
        haptic="none"
        isAtLimit={getNextValue(direction) === value}
        onPress={() => stepOnce(direction)}
        onLongPress={() => {
          props.onChangeStart?.();
          setHeldDirection(direction);
        }}
        onPressOut={() => {
          if (heldDirection !== null) props.onChangeEnd?.();
          setHeldDirection(null);
        }}
        style={styles.button}
      >
        <Icon name={icon} size={sizes.iconSmall} />
      </PressableBase>
    );
  }

  return (
    <View style={[isVertical ? styles.column : styles.row, style]}>
      <View style={[styles.face, !isVertical && styles.rowFace]} />
      {renderButton(-1, isVertical ? 'chevron-down' : 'remove')}
      <View {...getAdjustableProps(accessibilityLabel, valueText, stepOnce)} style={styles.readout}>
        <AppText variant={isVertical ? 'transport' : 'note'} isDense>
          {valueText}
        </AppText>
        <AppText variant="small" tone="subtle" isDense>
          {label}
        </AppText>
      </View>
      {renderButton(1, isVertical ? 'chevron-up' : 'add')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: sizes.touchTarget },
  column: { flexDirection: 'column-reverse', alignItems: 'center', width: 46 },
  face: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.surfaceMedium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  rowFace: { marginVertical: (sizes.touchTarget - sizes.control) / 2 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  readout: { flexGrow: 1, minWidth: 28, alignItems: 'center', justifyContent: 'center' },
});
