import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPreviewProgress } from '@/features/crate/components/SoundPlayer';
import { SoundMenu, type SoundSheetName } from '@/features/crate/components/SoundMenu';
import { useSoundPeaks } from '@/features/crate/hooks/useSoundPeaks';
import { useSoundPreview } from '@/features/crate/hooks/useSoundPreview';
import { getSoundSeconds, type Sound } from '@/features/crate/sound';
import { formatAudioFormat } from '@/features/crate/sound-labels';
import { colors, spacing } from '@polyrow/theme';
import { AppText, BarWaveform, Card, IconButton, LabelButton, useMeasuredSize } from '@polyrow/ui';

import { DisplayHeading } from './DisplayHeading';

const MAX_WAVEFORM_HEIGHT = 220;

interface TakeDisplayProps {
  sound: Sound;
}

/** The take that was just saved. */
export function TakeDisplay({ sound }: TakeDisplayProps) {
  const peaks = useSoundPeaks(sound);
  const preview = useSoundPreview();
  const [{ height }, handleLayout] = useMeasuredSize();
  const [openSheet, setOpenSheet] = useState<SoundSheetName | null>(null);
  const isPlaying = preview.playingId !== null;
  return (
    <Card variant="inset" style={styles.display}>
      <DisplayHeading
        seconds={isPlaying ? preview.positionSeconds : getSoundSeconds(sound)}
        status="In the Crate"
        statusColor={colors.success}
        detail={formatAudioFormat(sound)}
      />
      <View onLayout={handleLayout} style={styles.waveformArea}>
        <BarWaveform
          peaks={peaks}
          height={Math.min(height, MAX_WAVEFORM_HEIGHT)}
          progress={getPreviewProgress(sound, preview)}
          style={styles.waveform}
        />
      </View>
      <View style={styles.actions}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause preview' : 'Play preview'}
          variant="filled"
          onPress={() =>
            isPlaying ? preview.pauseSound() : preview.playSound(sound, preview.positionSeconds)
          }
        />
        <AppText variant="label" numberOfLines={2} isDense style={styles.name}>
          {sound.name}
        </AppText>
        <IconButton
          icon="ellipsis-horizontal"
          label="Sound menu"
          onPress={() => setOpenSheet('menu')}
        />
        <LabelButton label="Use in track" onPress={() => setOpenSheet('track')} />
      </View>
      <SoundMenu sound={sound} openSheet={openSheet} onOpenSheetChange={setOpenSheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, overflow: 'hidden' },
  waveformArea: { flexGrow: 1, minHeight: 40, justifyContent: 'center', margin: spacing.md },
  waveform: { position: 'absolute', left: 0, right: 0 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.surfaceLow,
  },
  name: { flex: 1 },
});
