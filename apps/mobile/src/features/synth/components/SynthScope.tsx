import { Pressable, StyleSheet, View } from 'react-native';

import { useChannelProbe } from '@/features/playback/hooks/useChannelProbe';
import { pressNote, releaseNote } from '@/features/tracker/commands/note-input';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatNote } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { getActionProps, GraphCard, Icon, IconButton, Oscilloscope } from '@polyrow/ui';

import { auditionSynth } from '../audition';
import { useHeldScope } from '../hooks/useHeldScope';
import { selectCurrentTrackColor, selectCurrentTrackId } from '../selectors';

interface SynthScopeProps {
  /** Without a title the scope is one low row. */
  title?: string;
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
  const playShortNote = () => void dispatch(auditionSynth(note));

  return (
    <GraphCard title={title} detail={`Hold to play ${formatNote(note)}`} style={styles.card}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`Play ${formatNote(note)}`}
          // A screen reader cannot hold a button.
          {...getActionProps([{ name: 'activate', label: 'Play', onPerform: playShortNote }])}
          onPressIn={() => dispatch(pressNote({ note, status: null }))}
          onPressOut={() => dispatch(releaseNote(note))}
          style={({ pressed }) => [
            styles.trace,
            title === undefined && styles.rowTrace,
            pressed && styles.pressed,
          ]}
        >
          {title === undefined && <Icon name="play" size={sizes.iconSmall} />}
          <Oscilloscope samples={samples} color={color} height={height} />
        </Pressable>
        <IconButton
          icon={isKeyboardShown ? 'musical-notes' : 'musical-notes-outline'}
          label="Show keys"
          variant="key"
          isSelected={isKeyboardShown}
          color={isKeyboardShown ? colors.primaryText : colors.foregroundMuted}
          onPress={onToggleKeyboard}
          style={title === undefined ? styles.rowToggle : styles.toggle}
        />
      </View>
    </GraphCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  rowTrace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  rowToggle: { marginHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  trace: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceLow },
  toggle: { marginHorizontal: spacing.sm },
});
