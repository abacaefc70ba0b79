import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, withOpacity } from '@polyrow/theme';
import { AppText, BarWaveform, Icon, PressableBase } from '@polyrow/ui';

import { useSoundPeaks } from '../hooks/useSoundPeaks';
import type { SoundUse } from '../list-sounds';
import type { Sound } from '../sound';
import { describeOrigin, formatSoundLength } from '../sound-labels';

interface SoundCardProps {
  sound: Sound;
  use: SoundUse | undefined;
  width: number;
  isSelected: boolean;
  /** The played share of the sound, from 0 to 1. */
  progress: number;
  onPress: (sound: Sound) => void;
  onLongPress: (sound: Sound) => void;
}

export function SoundCard(props: SoundCardProps) {
  const { sound, use, width, isSelected, progress, onPress, onLongPress } = props;
  const peaks = useSoundPeaks(sound);
  const origin = describeOrigin(sound);
  const length = formatSoundLength(sound);
  const restingColor = use?.color ?? colors.foregroundSubtle;
  const descriptions = [sound.name, length, origin.text, use && `used in ${use.trackName}`];
  return (
    <PressableBase
      aria-label={descriptions.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(sound)}
      onLongPress={() => onLongPress(sound)}
      style={[
        styles.card,
        { width },
        sound.location === 'project' && styles.projectCard,
        isSelected && styles.selectedCard,
      ]}
    >
      <BarWaveform
        peaks={peaks}
        height={46}
        color={isSelected ? colors.primaryText : restingColor}
        remainingColor={colors.foregroundSubtle}
        progress={progress}
      />
      <AppText variant="label" isDense numberOfLines={2} style={styles.name}>
        {sound.name}
      </AppText>
      <View style={styles.details}>
        {sound.location !== 'factory' && (
          <Icon name={origin.icon} size={13} color={colors.foregroundSubtle} />
        )}
        <AppText variant="rowNumber" tone="muted" isDense style={styles.length}>
          {length}
        </AppText>
        <AppText variant="small" color={restingColor} isDense style={styles.trackName}>
          {use?.trackName ?? sound.category}
        </AppText>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: 10,
    paddingHorizontal: 9,
    backgroundColor: colors.surfaceLow,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  projectCard: { borderStyle: 'dashed', borderColor: colors.disabled },
  selectedCard: { borderColor: colors.primary, backgroundColor: withOpacity(colors.primary, 0.08) },
  name: { flexGrow: 1, marginTop: 6 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  length: { flexShrink: 0 },
  trackName: { flex: 1, textAlign: 'right' },
});
