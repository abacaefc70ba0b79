import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Track } from '@polyrow/project';
import { colors, getTrackColor, radii, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, PressableBase } from '@polyrow/ui';

interface TrackToggleProps {
  track: Track;
  /** Says to screen readers what "on" means. */
  label: string;
  isOn: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pad that is lit in the track's colour while it is on. */
export function TrackToggle({ track, label, isOn, onPress, style }: TrackToggleProps) {
  const color = getTrackColor(track.colorIndex);
  return (
    <PressableBase
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.face,
          isOn && { borderColor: color, backgroundColor: withOpacity(color, 0.16) },
        ]}
      >
        <AppText variant="captionStrong" color={isOn ? color : colors.foregroundSubtle} isDense>
          {track.name}
        </AppText>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, padding: 3 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pad,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMedium,
  },
});
