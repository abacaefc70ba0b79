import { StyleSheet, View } from 'react-native';

import { selectInstruments } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatListNumber, formatNote } from '@polyrow/project';
import { colors, getTrackColor, radii, spacing } from '@polyrow/theme';
import { AppText } from '@polyrow/ui';

import {
  selectCursorField,
  selectCursorInstrument,
  selectCursorStep,
  selectValueFormat,
} from '../../selectors';
import { cursorMoved, type CursorField } from '../../tracker-slice';
import { formatFieldValue } from '../../value-format';
import { KeypadButton } from './KeypadButton';

interface FieldCardProps {
  field: CursorField;
  label: string;
  valueText: string | null;
  color: string;
}

function FieldCard({ field, label, valueText, color }: FieldCardProps) {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(selectCursorField) === field;
  return (
    <KeypadButton
      aria-label={`${label}: ${valueText ?? 'empty'}`}
      aria-selected={isCurrent}
      onPress={() => dispatch(cursorMoved({ field }))}
      style={styles.field}
      faceStyle={[styles.fieldFace, isCurrent && styles.currentFace]}
    >
      <AppText variant="small" tone="muted" isDense>
        {label}
      </AppText>
      <AppText variant="transport" color={valueText ? color : colors.foregroundSubtle} isDense>
        {valueText ?? '--'}
      </AppText>
    </KeypadButton>
  );
}

/** The note, instrument and volume of the step at the cursor. Each moves the cursor to its field. */
export function FieldCards() {
  const step = useAppSelector(selectCursorStep);
  const { colorIndex } = useAppSelector(selectCurrentTrack);
  const valueFormat = useAppSelector(selectValueFormat);
  const instrumentIndex = useAppSelector((state) =>
    selectInstruments(state).findIndex(({ id }) => id === selectCursorInstrument(state)?.id),
  );
  const [rootNote, ...otherNotes] = step?.notes ?? [];
  const hasNotes = step !== undefined && rootNote !== undefined;
  const chordSuffix = otherNotes.length > 0 ? ` +${otherNotes.length}` : '';
  const silentText = step?.noteOff ? 'OFF' : null;
  return (
    <View style={styles.row}>
      <FieldCard
        field="note"
        label="Note"
        valueText={hasNotes ? formatNote(rootNote) + chordSuffix : silentText}
        color={getTrackColor(colorIndex)}
      />
      <FieldCard
        field="instrument"
        label="Instrument"
        valueText={hasNotes && instrumentIndex >= 0 ? formatListNumber(instrumentIndex) : null}
        color={colors.fieldInstrument}
      />
      <FieldCard
        field="volume"
        label="Volume"
        valueText={hasNotes ? formatFieldValue(step.velocity, valueFormat) : null}
        color={colors.fieldVolume}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  field: { flex: 1 },
  fieldFace: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingLeft: 10,
    paddingVertical: 9,
    borderRadius: radii.card,
  },
  currentFace: { borderColor: colors.foregroundSubtle },
});
