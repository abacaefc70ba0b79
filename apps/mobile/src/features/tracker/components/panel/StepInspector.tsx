import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { selectInstruments } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatListNumber, formatNote, LIMITS } from '@polyrow/project';
import { colors, getTrackColor, radii, spacing } from '@polyrow/theme';
import { AppText, LabelButton } from '@polyrow/ui';

import { clearCursorStep, moveToFreeCommandSlot } from '../../commands/field-commands';
import {
  selectCursor,
  selectCursorField,
  selectCursorInstrument,
  selectCursorStep,
  selectValueFormat,
} from '../../selectors';
import { cursorMoved, sheetOpened, type CursorField } from '../../tracker-slice';
import { formatFieldValue, formatRow } from '../../value-format';
import { CommandCard } from './CommandCard';
import { KeypadButton } from './KeypadButton';
import { NoteFieldEditor } from './NoteFieldEditor';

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

function FieldCards() {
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

interface StepInspectorProps {
  style: StyleProp<ViewStyle>;
}

/** Everything about the step at the cursor, beside the tablet's docked panel. */
export function StepInspector({ style }: StepInspectorProps) {
  const dispatch = useAppDispatch();
  const { row, field } = useAppSelector(selectCursor);
  const step = useAppSelector(selectCursorStep);
  const commands = step?.cmds ?? [];

  function addCommand() {
    if (dispatch(moveToFreeCommandSlot())) dispatch(sheetOpened('commands'));
  }

  return (
    <View style={[styles.inspector, style]}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" isDense>
          Row {formatRow(row)}
        </AppText>
        <AppText variant="caption" tone="muted" isDense>
          {commands.length} of {LIMITS.commandCount} commands
        </AppText>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <FieldCards />
        {(field === 'instrument' || field === 'volume') && <NoteFieldEditor field={field} />}
        {commands.map((command, index) => (
          <CommandCard key={index} command={command} commandIndex={index} />
        ))}
        <View style={styles.row}>
          <LabelButton
            label="Add command"
            icon="add"
            variant="tonal"
            isAtLimit={commands.length >= LIMITS.commandCount}
            onPress={addCommand}
            style={styles.field}
          />
          <LabelButton
            label="Clear step"
            icon="backspace-outline"
            variant="secondary"
            isDisabled={step === undefined}
            onPress={() => dispatch(clearCursorStep())}
            style={styles.field}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  inspector: { borderLeftWidth: 1, borderLeftColor: colors.outlineStrong },
  header: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  content: { gap: 6, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: 6 },
  field: { flex: 1 },
  fieldFace: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.card,
  },
  currentFace: { borderColor: colors.foregroundSubtle },
});
