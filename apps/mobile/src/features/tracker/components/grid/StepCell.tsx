import { memo } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import {
  COMMAND_DEFINITIONS,
  findCommandProblem,
  formatListNumber,
  formatNote,
  type Instrument,
  type Step,
  type Track,
} from '@polyrow/project';
import { colors, gridSizes, textStyles, withOpacity } from '@polyrow/theme';

import { NOTE_FIELD, tapCell } from '../../commands/pointer-commands';
import { COMMAND_VALUE_OFFSET } from '../../grid-layout';
import { getGridTrackColor } from '../../track-color';
import { formatFieldValue, type ValueFormat } from '../../value-format';

const { rowHeight, fieldOffsets, chordBadge } = gridSizes;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];
const NARROW_NOTE_OFFSET = 10;

interface StepCellProps {
  row: number;
  step: Step | undefined;
  track: Track;
  trackIndex: number;
  instruments: readonly Instrument[];
  commandSlotCount: number;
  firstCommandIndex: number;
  valueFormat: ValueFormat;
}

function describeStep(step: Step | undefined): string {
  if (step === undefined) return 'empty';
  const commands = step.cmds.map(({ code, value }) => `${COMMAND_DEFINITIONS[code].name} ${value}`);
  const notes = step.noteOff ? ['note off'] : step.notes.map(formatNote);
  return [...notes, ...commands].join(', ');
}

/** The dots of all empty fields are one text, spaced to the fields, to keep the view count low. */
function createPlaceholder(step: Step | undefined, commandCount: number, slotCount: number) {
  const hasNotes = Boolean(step?.notes.length);
  const fields = [
    hasNotes || step?.noteOff ? '   ' : '···',
    hasNotes ? '           ' : '    ·· ··  ',
    commandCount > 0 ? '    ' : '····',
    commandCount > 1 ? '' : '      ····',
  ];
  return fields.slice(0, slotCount === 0 ? 1 : slotCount + 2).join('');
}

function FieldText({ style, children }: { style: StyleProp<TextStyle>; children: string }) {
  return (
    <Text allowFontScaling={false} style={[styles.text, style]}>
      {children}
    </Text>
  );
}

// Memoized by hand: the column creates every cell anew, and an edit must render only its own rows.
export const StepCell = memo(function StepCell(props: StepCellProps) {
  const { row, step, track, trackIndex, instruments, commandSlotCount, valueFormat } = props;
  const dispatch = useAppDispatch();
  const color = getGridTrackColor(track);
  const hasFields = commandSlotCount > 0;
  const noteLeft = hasFields ? fieldOffsets.note : NARROW_NOTE_OFFSET;
  const [rootNote] = step?.notes ?? [];
  const instrumentId = step?.instrumentId ?? track.instrumentId;
  const instrumentIndex = instruments.findIndex(({ id }) => id === instrumentId);
  const context = { instrument: instruments[instrumentIndex] ?? null, macros: track.macros };
  const commands = step?.cmds.slice(props.firstCommandIndex).slice(0, commandSlotCount) ?? [];

  return (
    <View
      accessible
      aria-label={`${track.name} row ${row}: ${describeStep(step)}`}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => dispatch(tapCell({ trackIndex, row }, NOTE_FIELD, false))}
      style={[styles.cell, { top: row * rowHeight }]}
    >
      <FieldText style={[styles.placeholder, { left: noteLeft }]}>
        {createPlaceholder(step, commands.length, commandSlotCount)}
      </FieldText>
      {step?.noteOff && rootNote === undefined && (
        <FieldText style={[styles.noteOff, { left: noteLeft }]}>OFF</FieldText>
      )}
      {rootNote !== undefined && (
        <FieldText style={[styles.note, { left: noteLeft, color }]}>
          {formatNote(rootNote)}
        </FieldText>
      )}
      {step && step.notes.length > 1 && (
        <View
          style={[styles.badge, { left: noteLeft + 25, backgroundColor: withOpacity(color, 0.24) }]}
        >
          <Text allowFontScaling={false} style={styles.badgeText}>
            {step.notes.length}
          </Text>
        </View>
      )}
      {step && hasFields && rootNote !== undefined && (
        <>
          <FieldText style={[styles.instrument, track.muted && styles.dimmed]}>
            {instrumentIndex < 0 ? '--' : formatListNumber(instrumentIndex)}
          </FieldText>
          <FieldText style={[styles.volume, track.muted && styles.dimmed]}>
            {formatFieldValue(step.velocity, valueFormat)}
          </FieldText>
        </>
      )}
      {commands.map(({ code, value }, slot) => {
        const left = fieldOffsets.commands[slot] ?? 0;
        const isDimmed = track.muted || findCommandProblem(code, context) !== null;
        return [
          <FieldText key="code" style={[styles.code, { left }, isDimmed && styles.dimmed]}>
            {code}
          </FieldText>,
          <FieldText
            key="value"
            style={[styles.value, { left: left + COMMAND_VALUE_OFFSET }, isDimmed && styles.dimmed]}
          >
            {formatFieldValue(value, valueFormat)}
          </FieldText>,
        ];
      })}
      {step && step.cmds.length > commands.length && (hasFields || rootNote === undefined) && (
        <View style={styles.moreMarker} />
      )}
    </View>
  );
});

const fieldText = { ...textStyles.field, lineHeight: rowHeight, letterSpacing: -0.3 };

const styles = StyleSheet.create({
  cell: { position: 'absolute', left: 0, right: 0, height: rowHeight },
  text: { position: 'absolute', top: 0, userSelect: 'none' },
  placeholder: {
    ...textStyles.fieldStrong,
    lineHeight: rowHeight,
    letterSpacing: -1.2,
    width: gridSizes.selectedTrackWidth,
    color: colors.placeholder,
  },
  note: { ...textStyles.note, lineHeight: rowHeight, letterSpacing: -0.2 },
  noteOff: { ...fieldText, letterSpacing: 0, color: colors.foregroundMuted },
  instrument: { ...fieldText, left: fieldOffsets.instrument, color: colors.fieldInstrument },
  volume: { ...fieldText, left: fieldOffsets.volume, color: colors.fieldVolume },
  code: { ...fieldText, color: colors.fieldCommand },
  value: { ...fieldText, color: colors.fieldValue },
  dimmed: { color: colors.foregroundSubtle },
  badge: {
    ...chordBadge,
    position: 'absolute',
    top: (rowHeight - chordBadge.height) / 2,
    borderRadius: 4,
  },
  badgeText: { ...textStyles.rowNumberStrong, textAlign: 'center', color: colors.foreground },
  moreMarker: {
    position: 'absolute',
    top: 2,
    right: 1,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopColor: colors.fieldCommand,
    borderLeftColor: 'transparent',
  },
});
