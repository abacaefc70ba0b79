import { memo } from 'react';
import { Text, View, type StyleProp, type TextStyle } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { formatListNumber, formatNote, type Step } from '@polyrow/project';
import { withOpacity } from '@polyrow/theme';

import { NOTE_FIELD, tapCell } from '../../commands/pointer-commands';
import { describeStep } from '../../describe-step';
import type { GridMetrics } from '../../grid-metrics';
import { formatFieldValue, type ValueFormat } from '../../value-format';
import { getCellStyles } from './cell-styles';

const ACTIVATE_ACTIONS = [{ name: 'activate', label: 'Place the cursor' }];
const NARROW_NOTE_OFFSET = 10;

/** Holds no track or instrument, which change with every move of one of their knobs. */
interface StepCellProps {
  row: number;
  step: Step | undefined;
  trackName: string;
  trackIndex: number;
  color: string;
  isMuted: boolean;
  /** -1 without an instrument. */
  instrumentIndex: number;
  /** The codes of the step's commands that do nothing on its instrument, joined by spaces. */
  unusableCodes: string;
  commandSlotCount: number;
  firstCommandIndex: number;
  valueFormat: ValueFormat;
  metrics: GridMetrics;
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
  return fields
    .slice(0, slotCount === 0 ? 1 : slotCount + 2)
    .join('')
    .trimEnd();
}

function FieldText({ style, children }: { style: StyleProp<TextStyle>; children: string }) {
  return (
    <Text allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

// Memoized by hand: the column creates every cell anew, and an edit must render only its own rows.
export const StepCell = memo(function StepCell(props: StepCellProps) {
  const { row, step, trackName, trackIndex, color, isMuted, instrumentIndex } = props;
  const { commandSlotCount, valueFormat } = props;
  const dispatch = useAppDispatch();
  const { rowHeight, fieldOffsets, commandValueOffset, chordBadge } = props.metrics;
  const styles = getCellStyles(props.metrics);

  const hasFields = commandSlotCount > 0;
  const noteLeft = hasFields ? fieldOffsets.note : NARROW_NOTE_OFFSET;
  const [rootNote] = step?.notes ?? [];

  const commands = step?.cmds.slice(props.firstCommandIndex).slice(0, commandSlotCount) ?? [];
  const placeholder = createPlaceholder(step, commands.length, commandSlotCount);

  const placeCursor = () => dispatch(tapCell({ trackIndex, row }, NOTE_FIELD, false));

  return (
    <View
      accessible
      role="cell"
      aria-label={`${trackName} row ${row}: ${describeStep(step)}`}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={placeCursor}
      onAccessibilityTap={placeCursor}
      style={[styles.cell, { top: row * rowHeight }]}
    >
      {placeholder !== '' && (
        <FieldText style={[styles.placeholder, { left: noteLeft }]}>{placeholder}</FieldText>
      )}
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
          style={[
            styles.badge,
            { left: noteLeft + chordBadge.offset, backgroundColor: withOpacity(color, 0.24) },
          ]}
        >
          <Text allowFontScaling={false} style={styles.badgeText}>
            {step.notes.length}
          </Text>
        </View>
      )}
      {step && hasFields && rootNote !== undefined && (
        <>
          <FieldText style={[styles.instrument, isMuted && styles.dimmed]}>
            {instrumentIndex < 0 ? '--' : formatListNumber(instrumentIndex)}
          </FieldText>
          <FieldText style={[styles.volume, isMuted && styles.dimmed]}>
            {formatFieldValue(step.velocity, valueFormat)}
          </FieldText>
        </>
      )}
      {commands.map(({ code, value }, slot) => {
        const left = fieldOffsets.commands[slot] ?? 0;
        const isDimmed = isMuted || props.unusableCodes.split(' ').includes(code);
        return [
          <FieldText key="code" style={[styles.code, { left }, isDimmed && styles.dimmed]}>
            {code}
          </FieldText>,
          <FieldText
            key="value"
            style={[styles.value, { left: left + commandValueOffset }, isDimmed && styles.dimmed]}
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
