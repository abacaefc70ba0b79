import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, sizes, spacing, withOpacity } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { BarWaveform } from './bar-waveform';
import { useNoteTouches, type NoteTouchHandlers } from './use-note-touches';

export interface SlicePadProps extends NoteTouchHandlers {
  title: string;
  noteName: string;
  peaks: ArrayLike<number>;
  color: string;
  isSelected?: boolean;
  /** `inline` puts the waveform beside the note, for the tracker's keypad. */
  layout?: 'stacked' | 'inline';
  style?: StyleProp<ViewStyle>;
}

export function SlicePad({
  title,
  noteName,
  peaks,
  color,
  isSelected = false,
  layout = 'stacked',
  style,
  ...handlers
}: SlicePadProps) {
  const { gesture, isHeld, viewProps } = useNoteTouches(`${title}, ${noteName}`, handlers);
  const flashStyle = useAnimatedStyle(() => ({ opacity: isHeld.get() ? 1 : 0 }));
  const isInline = layout === 'inline';
  return (
    <GestureDetector gesture={gesture} touchAction={isInline ? 'none' : 'pan-y'}>
      <View
        {...viewProps}
        aria-selected={isSelected}
        style={[styles.pad, isSelected && { backgroundColor: color, borderColor: color }, style]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: withOpacity(isSelected ? colors.foreground : color, 0.35) },
            flashStyle,
          ]}
        />
        <AppText variant="captionStrong" tone={isSelected ? 'onPrimary' : 'default'} isDense>
          {title}
        </AppText>
        <View style={isInline ? styles.inlineDetails : styles.stackedDetails}>
          <AppText variant="rowNumber" tone={isSelected ? 'onPrimary' : 'muted'} isDense>
            {noteName}
          </AppText>
          <BarWaveform
            peaks={peaks}
            color={isSelected ? colors.onPrimary : color}
            height={15}
            barWidth={1.7}
            barGap={1.2}
            style={isInline && styles.inlineWaveform}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.surfaceHigh,
    borderRadius: radii.pad,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  stackedDetails: { flexDirection: 'column-reverse', gap: spacing.xxs },
  inlineDetails: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineWaveform: { flex: 1 },
});
