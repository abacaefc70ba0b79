import { Pressable, StyleSheet, View } from 'react-native';

import { useChannelProbe } from '@/features/playback/hooks/useChannelProbe';
import { pressNote, releaseNote } from '@/features/tracker/commands/note-input';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatNote } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { GraphCard, IconButton, Oscilloscope } from '@polyrow/ui';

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
    <GraphCard title={title} detail={`Hold to play ${formatNote(note)}`}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`Play ${formatNote(note)}`}
          onPressIn={() => dispatch(pressNote({ note, status: null }))}
          onPressOut={() => dispatch(releaseNote(note))}
          style={({ pressed }) => [styles.trace, pressed && styles.pressed]}
        >
          <Oscilloscope samples={samples} color={color} height={height} />
        </Pressable>
        <IconButton
          icon={isKeyboardShown ? 'musical-notes' : 'musical-notes-outline'}
          label="Show keys"
          variant="key"
          isSelected={isKeyboardShown}
          color={isKeyboardShown ? colors.primaryText : colors.foregroundMuted}
          onPress={onToggleKeyboard}
          style={styles.toggle}
        />
      </View>
    </GraphCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  trace: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceLow },
  toggle: { marginHorizontal: spacing.sm },
});
