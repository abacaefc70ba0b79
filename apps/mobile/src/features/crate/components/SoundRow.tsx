import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@polyrow/theme';
import { AppText, BarWaveform, Icon, PressableBase } from '@polyrow/ui';

import { useSoundPeaks } from '../hooks/useSoundPeaks';
import type { Sound } from '../sound';
import { describeOrigin, formatSoundLength } from '../sound-labels';

interface SoundRowProps {
  sound: Sound;
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: (sound: Sound) => void;
}

export function SoundRow({ sound, role, isChecked, onPress }: SoundRowProps) {
  const peaks = useSoundPeaks(sound);
  const detail = `${sound.category ?? describeOrigin(sound).text} · ${formatSoundLength(sound)}`;
  const color = isChecked ? colors.primaryText : colors.foregroundSubtle;
  return (
    <PressableBase
      role={role}
      aria-label={`${sound.name}, ${detail}`}
      aria-checked={isChecked}
      hasPressScale={false}
      onPress={() => onPress(sound)}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      <BarWaveform peaks={peaks} height={30} color={color} style={styles.waveform} />
      <View style={styles.text}>
        <AppText numberOfLines={1}>{sound.name}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={sizes.iconLarge}
        color={color}
      />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listItem,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  checkedRow: { backgroundColor: colors.primaryTonal },
  waveform: { width: 64 },
  text: { flex: 1 },
});
