import { StyleSheet, View } from 'react-native';

import { automationRecordToggled, recordToggled } from '@/features/playback/playback-slice';
import {
  selectIsAutomationArmed,
  selectIsPlaying,
  selectIsRecordArmed,
  selectPlayMode,
} from '@/features/playback/selectors';
import { startPlayback, stopPlayback } from '@/features/playback/transport-commands';
import { noticeRaised } from '@/features/notices/notice-actions';
import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, radii, sizes, withOpacity } from '@polyrow/theme';
import { Icon, PressableBase } from '@polyrow/ui';

interface TransportButtonsProps {
  /** Record arms the keys in the pattern editor, and the knobs everywhere else. */
  isEditingNotes: boolean;
}

export function TransportButtons({ isEditingNotes }: TransportButtonsProps) {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  const playMode = useAppSelector(selectPlayMode);
  const isArmed = useAppSelector(isEditingNotes ? selectIsRecordArmed : selectIsAutomationArmed);

  function toggleRecord() {
    dispatch(isEditingNotes ? recordToggled() : automationRecordToggled());
    const armedTitle = isEditingNotes
      ? 'Keys write notes'
      : 'Knob moves are recorded while playing';
    dispatch(noticeRaised({ tone: 'info', title: isArmed ? 'Recording is off' : armedTitle }));
  }
  useShortcutHandlers({ toggleRecord });

  return (
    <View style={styles.row}>
      <PressableBase
        role="button"
        aria-label="Play"
        aria-selected={isPlaying}
        accessibilityHint={
          playMode === 'song' ? 'Plays the song from its start' : 'Loops the pattern from its start'
        }
        onPress={() => dispatch(startPlayback())}
        style={styles.target}
      >
        <View style={[styles.circle, styles.play, isPlaying && styles.playing]}>
          <Icon
            name="play"
            size={sizes.iconSmall}
            color={isPlaying ? colors.onPrimary : colors.primaryText}
          />
        </View>
      </PressableBase>
      <PressableBase
        role="button"
        aria-label="Stop"
        onPress={() => dispatch(stopPlayback())}
        style={styles.target}
      >
        <View style={styles.circle}>
          <View style={styles.stopGlyph} />
        </View>
      </PressableBase>
      <PressableBase
        role="switch"
        aria-label={isEditingNotes ? 'Record notes' : 'Record knob moves'}
        aria-checked={isArmed}
        onPress={toggleRecord}
        style={styles.target}
      >
        <View style={[styles.circle, isArmed && styles.armed]}>
          <View style={styles.recordGlyph} />
        </View>
      </PressableBase>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceHigh,
  },
  // The triangle's visual centre lies left of its box's centre.
  play: { paddingLeft: 2 },
  playing: { backgroundColor: colors.primary },
  armed: {
    backgroundColor: withOpacity(colors.record, 0.2),
    borderWidth: 1,
    borderColor: colors.record,
  },
  stopGlyph: { width: 12, height: 12, borderRadius: 2, backgroundColor: colors.foregroundMuted },
  recordGlyph: { width: 13, height: 13, borderRadius: radii.pill, backgroundColor: colors.record },
});
