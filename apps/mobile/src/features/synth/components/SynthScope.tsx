import { Pressable, StyleSheet, View } from 'react-native';

import { useChannelProbe } from '@/features/playback/hooks/useChannelProbe';
import { pressNote, releaseNote } from '@/features/tracker/commands/note-input';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { convertNoteToHz, formatNote } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { AppText, GraphCard, IconButton, Oscilloscope } from '@polyrow/ui';

import { useHeldScope } from '../hooks/useHeldScope';
import { selectCurrentTrackColor, selectCurrentTrackId } from '../selectors';

interface SynthScopeProps {
  title: string;
  /** Sounds while the scope is held. */
  note: number;
  height: number;
  isKeyboardShown: boolean;
  onToggleKeyboard: () => void;
}

export function SynthScope({
  title,
  note,
  height,
  isKeyboardShown,
  onToggleKeyboard,
}: SynthScopeProps) {
  const dispatch = useAppDispatch();
  const trackId = useAppSelector(selectCurrentTrackId);
  const color = useAppSelector(selectCurrentTrackColor);
  const samples = useHeldScope();
  useChannelProbe({ kind: 'track', trackId });
  return (
    <GraphCard
      title={title}
      detail={`${formatNote(note)} · ${convertNoteToHz(note).toFixed(1)} Hz`}
    >
      <Pressable
        role="button"
        aria-label={`Play ${formatNote(note)}`}
        onPressIn={() => dispatch(pressNote({ note, status: null }))}
        onPressOut={() => dispatch(releaseNote(note))}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Oscilloscope samples={samples} color={color} height={height} />
        <AppText variant="small" tone="subtle" isDense style={styles.hint}>
          Hold to play
        </AppText>
      </Pressable>
      <View style={styles.toggle}>
        <IconButton
          icon={isKeyboardShown ? 'musical-notes' : 'musical-notes-outline'}
          label="Show keys"
          isSelected={isKeyboardShown}
          color={isKeyboardShown ? colors.primaryText : colors.foregroundMuted}
          onPress={onToggleKeyboard}
        />
      </View>
    </GraphCard>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.surfaceLow },
  hint: { position: 'absolute', left: 10, bottom: spacing.xs },
  toggle: { position: 'absolute', bottom: 0, right: 0 },
});
