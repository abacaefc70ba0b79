import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, spacing } from '@polyrow/theme';
import { AppText, Icon, IconButton, NumberStepper } from '@polyrow/ui';

import { advanceCursor } from '../../commands/cursor-commands';
import { EDIT_STEP_CHOICES, toggleChordEntry } from '../../commands/entry-option-commands';
import { clearCursorField, enterNoteOff } from '../../commands/field-commands';
import { selectEntryOptions } from '../../selectors';
import { entryOptionsChanged } from '../../tracker-slice';
import { KeypadButton } from './KeypadButton';

function ChordControls() {
  const dispatch = useAppDispatch();
  return (
    <>
      <KeypadButton
        aria-label="End chord entry"
        onPress={() => dispatch(toggleChordEntry())}
        faceStyle={styles.chordFace}
      >
        <AppText variant="captionStrong" tone="primary" isDense>
          Chord
        </AppText>
        <Icon name="close" size={14} color={colors.primaryText} />
      </KeypadButton>
      <IconButton
        icon="arrow-down"
        label="Next step"
        variant="key"
        onPress={() => dispatch(advanceCursor())}
      />
    </>
  );
}

/** Edit step, note off and erase. */
export function EntryControls() {
  const dispatch = useAppDispatch();
  const { editStepRows, isChordEntry } = useAppSelector(selectEntryOptions);
  return (
    <>
      {isChordEntry ? (
        <ChordControls />
      ) : (
        <NumberStepper
          label="Step"
          accessibilityLabel="edit step"
          value={EDIT_STEP_CHOICES.indexOf(editStepRows)}
          valueText={String(editStepRows)}
          min={0}
          max={EDIT_STEP_CHOICES.length - 1}
          onChange={(index) =>
            dispatch(entryOptionsChanged({ editStepRows: EDIT_STEP_CHOICES[index] ?? 1 }))
          }
        />
      )}
      <KeypadButton aria-label="Note off" onPress={() => dispatch(enterNoteOff())}>
        <AppText variant="fieldStrong" isDense>
          OFF
        </AppText>
      </KeypadButton>
      <IconButton
        icon="backspace-outline"
        label="Erase"
        variant="key"
        onPress={() => dispatch(clearCursorField())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chordFace: {
    flexDirection: 'row',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.primaryTonal,
    borderColor: colors.primary,
  },
});
