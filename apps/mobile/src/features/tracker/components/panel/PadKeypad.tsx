import { StyleSheet, View } from 'react-native';

import { useSamplePeaks } from '@/features/samples/hooks/useSamplePeaks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatNote } from '@polyrow/project';
import { colors, radii } from '@polyrow/theme';
import { NumberStepper, SlicePad } from '@polyrow/ui';

import { useNoteInput } from '../../hooks/useNoteInput';
import { PADS_PER_BANK, type Pad } from '../../pads';
import { selectLitNotes, selectPadBankCount, selectPadBankIndex } from '../../selectors';
import { entryOptionsChanged } from '../../tracker-slice';

const COLUMN_INDEXES = [0, 1, 2, 3];
const ROW_INDEXES = [0, 1, 2];
const PEAK_COUNT = 32;
const PAD_GAP = 3;

interface NotePadProps {
  pad: Pad;
  color: string;
}

function NotePad({ pad, color }: NotePadProps) {
  const { note, name, sample } = pad;
  const isLit = useAppSelector((state) => selectLitNotes(state).includes(note));
  const { pressNote, releaseNote } = useNoteInput();
  const { peaks } = useSamplePeaks(sample, PEAK_COUNT, pad);
  return (
    <SlicePad
      title={name}
      noteName={formatNote(note)}
      peaks={peaks}
      color={color}
      layout="inline"
      isSelected={isLit}
      onPressIn={() => pressNote(note)}
      onPressOut={() => releaseNote(note)}
      style={styles.pad}
    />
  );
}

interface PadKeypadProps {
  pads: Pad[];
  color: string;
}

export function PadKeypad({ pads, color }: PadKeypadProps) {
  const dispatch = useAppDispatch();
  const bankIndex = useAppSelector(selectPadBankIndex);
  const bankCount = useAppSelector(selectPadBankCount);

  function renderSlot(padIndex: number) {
    const pad = pads[bankIndex * PADS_PER_BANK + padIndex];
    return (
      <View key={padIndex} style={styles.slot}>
        {pad ? <NotePad pad={pad} color={color} /> : <View style={styles.unusedPad} />}
      </View>
    );
  }

  return (
    <View style={styles.keypad}>
      <NumberStepper
        label="Bank"
        accessibilityLabel="bank"
        orientation="vertical"
        value={bankIndex}
        valueText={String.fromCharCode('A'.charCodeAt(0) + bankIndex)}
        min={0}
        max={bankCount - 1}
        onChange={(padBankIndex) => dispatch(entryOptionsChanged({ padBankIndex }))}
      />
      <View role="group" aria-label="Pads" style={styles.rows}>
        {ROW_INDEXES.map((row) => (
          <View key={row} style={styles.row}>
            {COLUMN_INDEXES.map((column) => renderSlot(row * COLUMN_INDEXES.length + column))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flex: 1, flexDirection: 'row', gap: 2 * PAD_GAP },
  rows: { flex: 1, gap: PAD_GAP },
  row: { flex: 1, flexDirection: 'row', gap: PAD_GAP },
  slot: { flex: 1 },
  pad: { flex: 1 },
  unusedPad: { flex: 1, borderRadius: radii.pad, backgroundColor: colors.surfaceMedium },
});
