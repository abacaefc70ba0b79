import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { selectPendingCue } from '@/features/playback/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Pattern } from '@polyrow/project';
import { colors, radii, sizes, spacing, withOpacity } from '@polyrow/theme';
import { AppText, ModalSheet, PressableBase } from '@polyrow/ui';

import { cueRow } from '../cue-commands';

const QUICK_CUE_COUNT = 4;

interface RowCueBarProps {
  pattern: Pattern;
}

export function RowCueBar({ pattern }: RowCueBarProps) {
  const dispatch = useAppDispatch();
  const pendingRow = useAppSelector((state) => {
    const cue = selectPendingCue(state);
    return cue?.kind === 'row' ? cue.row : null;
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const quickRows = [
    ...new Set(
      Array.from({ length: QUICK_CUE_COUNT }, (_, index) =>
        Math.floor((index * pattern.rows) / QUICK_CUE_COUNT),
      ),
    ),
  ];
  const isOtherRowPending = pendingRow !== null && !quickRows.includes(pendingRow);

  const renderRowButton = (row: number, style: StyleProp<ViewStyle>) => (
    <CueButton
      key={row}
      text={String(row).padStart(2, '0')}
      label={`Cue row ${row}`}
      isPending={row === pendingRow}
      onPress={() => {
        dispatch(cueRow(row));
        setIsSheetOpen(false);
      }}
      style={style}
    />
  );

  return (
    <View style={styles.bar}>
      <AppText variant="captionMedium" tone="muted" isDense style={styles.title}>
        Cue row
      </AppText>
      {quickRows.map((row) => renderRowButton(row, styles.quickButton))}
      <CueButton
        text={isOtherRowPending ? String(pendingRow) : 'Other'}
        label="Cue another row"
        isPending={isOtherRowPending}
        onPress={() => setIsSheetOpen(true)}
        style={styles.quickButton}
      />
      <ModalSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Cue a row"
        detail="Jumps on the next beat"
      >
        <View style={styles.grid}>
          {Array.from({ length: pattern.rows }, (_, row) =>
            renderRowButton(row, styles.gridButton),
          )}
        </View>
      </ModalSheet>
    </View>
  );
}

interface CueButtonProps {
  text: string;
  label: string;
  isPending: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

function CueButton({ text, label, isPending, onPress, style }: CueButtonProps) {
  return (
    <PressableBase
      role="button"
      aria-label={label}
      aria-selected={isPending}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.face, isPending && styles.pendingFace]}>
        <AppText variant="note" tone={isPending ? 'warning' : 'default'} isDense>
          {text}
        </AppText>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { paddingLeft: spacing.xxs, paddingRight: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  quickButton: { flex: 1 },
  gridButton: { width: '12.5%' },
  target: { height: sizes.touchTarget, paddingHorizontal: 3, paddingVertical: spacing.xs },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pad,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMedium,
  },
  pendingFace: { borderColor: colors.warning, backgroundColor: withOpacity(colors.warning, 0.12) },
});
