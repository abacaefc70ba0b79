import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatNote, isNoteInKey, LIMITS } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { NumberStepper, PianoKeyboard, useMeasuredSize } from '@polyrow/ui';

import { MAX_OCTAVE, MIN_OCTAVE } from '../../commands/entry-option-commands';
import { useNoteInput } from '../../hooks/useNoteInput';
import { selectEntryOptions, selectLitNotes, selectOctaveStartNote } from '../../selectors';
import { entryOptionsChanged } from '../../tracker-slice';

const MIN_OCTAVE_WIDTH = 266;
const MIN_MANUAL_HEIGHT = 116;

interface PianoKeypadProps {
  color: string;
}

/** Shows as many octaves as fit, in two manuals when there is height for them. */
export function PianoKeypad({ color }: PianoKeypadProps) {
  const dispatch = useAppDispatch();
  const { octave, lockedKey } = useAppSelector(selectEntryOptions);
  const firstNote = useAppSelector(selectOctaveStartNote);
  const litNotes = useAppSelector(selectLitNotes);
  const { pressNote, releaseNote } = useNoteInput();
  const [{ width, height }, onLayout] = useMeasuredSize();

  const availableOctaves = Math.floor((LIMITS.maxNote + 1 - firstNote) / 12);
  const octaveCount = Math.min(Math.max(1, Math.floor(width / MIN_OCTAVE_WIDTH)), availableOctaves);
  const hasUpperManual =
    octaveCount === 1 && availableOctaves > 1 && height > 2 * MIN_MANUAL_HEIGHT;
  return (
    <View style={styles.keypad}>
      <NumberStepper
        label="Oct"
        accessibilityLabel="octave"
        orientation="vertical"
        value={octave}
        min={MIN_OCTAVE}
        max={MAX_OCTAVE}
        onChange={(value) => dispatch(entryOptionsChanged({ octave: value }))}
      />
      <View style={styles.manuals} onLayout={onLayout}>
        {(hasUpperManual ? [0, 12] : [0]).map((semitones) => (
          <PianoKeyboard
            key={semitones}
            firstNote={firstNote + semitones}
            octaveCount={octaveCount}
            formatNote={formatNote}
            color={color}
            highlightedNotes={litNotes}
            isNoteDimmed={(note) => lockedKey !== null && !isNoteInKey(note, lockedKey)}
            onNoteOn={pressNote}
            onNoteOff={releaseNote}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flex: 1, flexDirection: 'row', gap: 5 },
  manuals: { flex: 1, flexDirection: 'column-reverse', gap: spacing.xs },
});
