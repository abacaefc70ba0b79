import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  BarWaveform,
  getAdjustableProps,
  IconButton,
  useLayoutClass,
  useMeasuredSize,
} from '@polyrow/ui';

import { useSoundPeaks } from '../hooks/useSoundPeaks';
import type { SoundPreview } from '../hooks/useSoundPreview';
import { getSoundSeconds, type Sound } from '../sound';
import { describeOrigin } from '../sound-labels';

const SEEK_STEP = 0.1;

interface SoundPlayerProps {
  sound: Sound;
  preview: SoundPreview;
  actions: ReactNode;
}

/** The played share of sound; a sound at rest is drawn whole. */
export function getPreviewProgress(sound: Sound, preview: SoundPreview): number {
  const isAtRest = preview.playingId === null && preview.positionSeconds === 0;
  return isAtRest ? 1 : preview.positionSeconds / getSoundSeconds(sound);
}

export function SoundPlayer({ sound, preview, actions }: SoundPlayerProps) {
  const peaks = useSoundPeaks(sound);
  const [{ width }, handleLayout] = useMeasuredSize();
  const isStacked = useLayoutClass() === 'compact';
  const { positionSeconds, playSound, pauseSound } = preview;
  const isPlaying = preview.playingId === sound.id;
  const seconds = getSoundSeconds(sound);
  const positionText = `${positionSeconds.toFixed(1)} of ${seconds.toFixed(1)} s`;
  const seekTo = (fraction: number) =>
    playSound(sound, seconds * (fraction > 0 && fraction < 1 ? fraction : 0));

  const waveform = (
    <Pressable
      {...getAdjustableProps('Preview position', positionText, (direction) =>
        seekTo(positionSeconds / seconds + direction * SEEK_STEP),
      )}
      onLayout={handleLayout}
      onPress={({ nativeEvent }) => seekTo(nativeEvent.locationX / width)}
      style={[styles.waveform, !isStacked && styles.inlineWaveform]}
    >
      <BarWaveform
        peaks={peaks}
        height={34}
        progress={getPreviewProgress(sound, preview)}
        style={styles.bars}
      />
    </Pressable>
  );

  return (
    <View style={[styles.player, !isStacked && styles.inlinePlayer]}>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause preview' : 'Play preview'}
          variant="filled"
          backgroundColor={colors.surfaceSelected}
          onPress={() => (isPlaying ? pauseSound() : playSound(sound, positionSeconds))}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" isDense>
            {sound.name}
          </AppText>
          <AppText variant="caption" tone="muted" isDense>
            {positionSeconds > 0
              ? positionText
              : `${describeOrigin(sound).text} · ${seconds.toFixed(1)} s`}
          </AppText>
        </View>
        {!isStacked && waveform}
        {actions}
      </View>
      {isStacked && waveform}
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceMedium,
    borderTopWidth: 1,
    borderTopColor: colors.outlineStrong,
  },
  inlinePlayer: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, marginLeft: spacing.xxs },
  waveform: { height: sizes.touchTarget, justifyContent: 'center' },
  inlineWaveform: { flex: 2, marginHorizontal: spacing.sm },
  bars: { pointerEvents: 'none' },
});
