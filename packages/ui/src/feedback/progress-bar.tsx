import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';

import { colors } from '@polyrow/theme';

export interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1; null while the total is unknown. */
  progress: number | null;
  color?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  progress,
  color = colors.primary,
  height = 6,
  style,
}: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === null ? undefined : Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={progress ?? 0}
        indeterminate={progress === null}
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={color}
        unfilledColor={colors.surfaceSelected}
      />
    </View>
  );
}
