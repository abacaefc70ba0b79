import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { pressNote, releaseNote } from '@/features/tracker/commands/note-input';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clampValue, formatNote } from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { IconButton, PianoKeyboard, useLayoutClass } from '@polyrow/ui';

import { selectCurrentTrackColor } from '../selectors';

const SHAPES = {
  compact: { height: 88, firstOctave: 3 },
  short: { height: 64, firstOctave: 3 },
  wide: { height: 132, firstOctave: 2 },
};
const OCTAVE_COUNT = 9;
/** The window's width for each octave, which leaves its keys wide enough for a finger. */
const MIN_OCTAVE_WIDTH = 340;

interface AuditionKeyboardProps {
  onNotePlayed?: (note: number) => void;
}

/** Keys that sound the selected track and write nothing. */
export function AuditionKeyboard({ onNotePlayed }: AuditionKeyboardProps) {
  const dispatch = useAppDispatch();
  const color = useAppSelector(selectCurrentTrackColor);
  const { width } = useWindowDimensions();
  const octaveCount = clampValue(Math.floor(width / MIN_OCTAVE_WIDTH), 1, OCTAVE_COUNT);
  const { height, firstOctave } = SHAPES[useLayoutClass()];
  const [requestedOctave, setRequestedOctave] = useState(firstOctave);
  const maxOctave = OCTAVE_COUNT - octaveCount;
  const octave = Math.min(requestedOctave, maxOctave);
  return (
    <View style={styles.panel}>
      <IconButton
        icon="chevron-back"
        label="Lower octave"
        isDisabled={octave === 0}
        onPress={() => setRequestedOctave(octave - 1)}
      />
      <PianoKeyboard
        firstNote={12 * (octave + 1)}
        octaveCount={octaveCount}
        formatNote={formatNote}
        color={color}
        onNoteOn={(note) => {
          dispatch(pressNote({ note, status: null }));
          onNotePlayed?.(note);
        }}
        onNoteOff={(note) => dispatch(releaseNote(note))}
        style={{ flex: 1, height }}
      />
      <IconButton
        icon="chevron-forward"
        label="Higher octave"
        isDisabled={octave === maxOctave}
        onPress={() => setRequestedOctave(octave + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceLow,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
});
