import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { spacing } from '@polyrow/theme';
import { IconButton, Slider } from '@polyrow/ui';

export interface ValueSliderProps {
  label: string;
  value: number;
  valueText: string;
  /** What the slider spans. A value outside it rests at the nearer end. */
  range: readonly [min: number, max: number];
  defaultValue: number;
  color: string;
  /** Adds buttons that change the value by one, also past the range. */
  hasButtons?: boolean;
  /** All values of one drag share a gestureId. */
  onChange: (value: number, gestureId?: string) => void;
}

export function ValueSlider({ range, hasButtons = false, onChange, ...slider }: ValueSliderProps) {
  const { gestureProps, getGestureId } = useProjectEditor();
  const { label, value } = slider;
  return (
    <View style={styles.row}>
      {hasButtons && (
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          variant="key"
          onPress={() => onChange(value - 1)}
        />
      )}
      <Slider
        {...slider}
        min={range[0]}
        max={range[1]}
        step={1}
        hasTicks={hasButtons}
        {...gestureProps}
        onChange={(nextValue) => onChange(nextValue, getGestureId())}
        style={styles.slider}
      />
      {hasButtons && (
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          variant="key"
          onPress={() => onChange(value + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  slider: { flex: 1 },
});
