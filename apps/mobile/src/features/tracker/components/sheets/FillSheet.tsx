import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { noticeRaised } from '@/features/notices/notice-actions';
import {
  selectCurrentInstrument,
  selectCurrentPattern,
  selectCurrentTrack,
} from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { formatCount, formatNote, LIMITS, listFillHits, type FillRhythm } from '@polyrow/project';
import { getTrackColor, sizes, spacing } from '@polyrow/theme';
import {
  FilterChip,
  ModalSheet,
  NumberStepper,
  SegmentedControl,
  SheetButtons,
  useIsLowWindow,
  useLayoutClass,
} from '@polyrow/ui';

import { createSeed, fillSelection, selectBlockRange } from '../../commands/block-commands';
import { findUsualRhythm } from '../../fill-presets';
import { useTrackerSheet } from '../../hooks/useTrackerSheet';
import { isKit, PADS_PER_BANK, type Pad } from '../../pads';
import { selectCursorStep, selectOctaveStartNote, selectPads } from '../../selectors';
import { FillPreview } from './FillPreview';
import { RhythmControls } from './RhythmControls';

const RHYTHM_KINDS = [
  { value: 'interval', label: 'Every N rows' },
  { value: 'euclidean', label: 'Euclidean' },
  { value: 'random', label: 'Random' },
] as const;

function createRhythm(kind: FillRhythm['kind'], rowsPerBeat: number): FillRhythm {
  if (kind === 'interval') return { kind, intervalRows: rowsPerBeat, offsetRows: 0 };
  if (kind === 'euclidean') return { kind, hitCount: 5, cycleRows: 16, offsetRows: 0 };
  return { kind, probability: 0.4, seed: createSeed() };
}

/** The note at the cursor, or else the last one played, if this track has a key for it. */
function selectSuggestedNote(state: RootState): number {
  const note = selectCursorStep(state)?.notes[0] ?? state.tracker.lastNote;
  const pads = selectPads(state);
  const pad = pads?.find((candidate) => candidate.note === note) ?? pads?.[0];
  return pad?.note ?? note ?? selectOctaveStartNote(state);
}

function selectFillRowCount(state: RootState): number {
  const { startRow, endRow } = selectBlockRange(state, 'track');
  return endRow - startRow;
}

interface PadChipsProps {
  pads: Pad[];
  note: number;
  onSelect: (pad: Pad) => void;
}

/** One bank of pads wraps where there is height for it; otherwise the pads scroll sideways. */
function PadChips({ pads, note, onSelect }: PadChipsProps) {
  const isScrolling = useIsLowWindow() || pads.length > PADS_PER_BANK;
  const chips = pads.map((pad) => (
    <FilterChip
      key={pad.note}
      label={pad.name}
      isSelected={pad.note === note}
      onPress={() => onSelect(pad)}
    />
  ));
  if (!isScrolling) return <View style={[styles.pads, styles.wrappedPads]}>{chips}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pads}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

/** Stays open after a fill, so that a whole beat is built in one visit. */
function OpenFillSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const isShort = useLayoutClass() === 'short';
  const { name: trackName, colorIndex } = useAppSelector(selectCurrentTrack);
  const rowsPerBeat = useAppSelector((state) => selectCurrentPattern(state).rowsPerBeat);
  const isLayered = useAppSelector((state) => isKit(selectCurrentInstrument(state)));
  const velocity = useAppSelector((state) => state.tracker.lastVelocity);
  const pads = useAppSelector(selectPads);
  const rowCount = useAppSelector(selectFillRowCount);
  const [note, setNote] = useState(useAppSelector(selectSuggestedNote));
  const noteName = pads?.find((pad) => pad.note === note)?.name ?? formatNote(note);
  const [rhythm, setRhythm] = useState(
    findUsualRhythm(noteName, rowsPerBeat) ?? createRhythm('interval', rowsPerBeat),
  );
  const hits = listFillHits(rhythm, rowCount);

  function selectPad(pad: Pad) {
    setNote(pad.note);
    if (rhythm.kind === 'interval') setRhythm(findUsualRhythm(pad.name, rowsPerBeat) ?? rhythm);
  }

  function applyFill() {
    if (!dispatch(fillSelection({ rhythm, note, velocity, isLayered }))) return;
    const title = `Filled ${formatCount(hits.filter(Boolean).length, 'row')} with ${noteName}`;
    dispatch(noticeRaised({ tone: 'success', title }));
  }

  return (
    <ModalSheet
      isOpen
      onClose={onClose}
      title="Fill"
      detail={`${formatCount(rowCount, 'row')} of ${trackName}`}
      maxWidth={isShort ? sizes.contentMaxWidth : undefined}
      footer={
        <SheetButtons
          confirmLabel={`Fill with ${noteName}`}
          confirmIcon="color-fill-outline"
          cancelLabel="Done"
          onConfirm={applyFill}
          onCancel={onClose}
        />
      }
    >
      <View style={[styles.form, isShort && styles.columns]}>
        <View style={[styles.form, isShort && styles.column]}>
          {pads?.length ? (
            <PadChips pads={pads} note={note} onSelect={selectPad} />
          ) : (
            <NumberStepper
              label="Note"
              value={note}
              valueText={noteName}
              min={0}
              max={LIMITS.maxNote}
              onChange={setNote}
            />
          )}
          <FillPreview hits={hits} rowsPerBeat={rowsPerBeat} color={getTrackColor(colorIndex)} />
        </View>
        <View style={[styles.form, isShort && styles.column]}>
          <SegmentedControl
            label="Rhythm"
            options={RHYTHM_KINDS}
            value={rhythm.kind}
            onChange={(kind) => setRhythm(createRhythm(kind, rowsPerBeat))}
          />
          <RhythmControls rhythm={rhythm} rowsPerBeat={rowsPerBeat} onChange={setRhythm} />
        </View>
      </View>
    </ModalSheet>
  );
}

export function FillSheet() {
  const { isOpen, onClose } = useTrackerSheet('fill');
  return isOpen ? <OpenFillSheet onClose={onClose} /> : null;
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  pads: { columnGap: 6 },
  wrappedPads: { flexDirection: 'row', flexWrap: 'wrap' },
});
