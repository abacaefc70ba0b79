import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePlaybackStatus } from '@/features/playback/provider';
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

  const renderRowButton = (row: number, style: StyleProp<ViewStyle>, children?: ReactNode) => (
    <CueButton
      key={row}
      text={String(row).padStart(2, '0')}
      label={`Cue row ${row}`}
      isPending={row === pendingRow}
      isOffBeat={row % pattern.rowsPerBeat !== 0}
      onPress={() => {
        dispatch(cueRow(row));
        setIsSheetOpen(false);
      }}
      style={style}
    >
      {children}
    </CueButton>
  );

  return (
    <View style={styles.bar}>
      <AppText variant="captionMedium" tone="muted" isDense style={styles.title}>
        Cue row
      </AppText>
      {quickRows.map((row, index) =>
        renderRowButton(
          row,
          styles.quickButton,
          <PlayingOutline startRow={row} endRow={quickRows[index + 1] ?? pattern.rows} />,
        ),
      )}
      <CueButton
        text={isOtherRowPending ? String(pendingRow) : 'Other'}
        label="Cue another row"
        isPending={isOtherRowPending}
        onPress={() => setIsSheetOpen(true)}
        style={styles.otherButton}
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

/** Shows while the playhead is from startRow to before endRow. */
function PlayingOutline({ startRow, endRow }: { startRow: number; endRow: number }) {
  const { status } = usePlaybackStatus();
  const outlineStyle = useAnimatedStyle(() => {
    const { patternRow } = status.get();
    return { opacity: patternRow >= startRow && patternRow < endRow ? 1 : 0 };
  });
  return <Animated.View style={[styles.playingOutline, outlineStyle]} />;
}

interface CueButtonProps {
  text: string;
  label: string;
  isPending: boolean;
  isOffBeat?: boolean;
  children?: ReactNode;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

function CueButton(props: CueButtonProps) {
  const { text, label, isPending, isOffBeat = false, children, onPress, style } = props;
  const restingTone = isOffBeat ? 'muted' : 'default';
  return (
    <PressableBase
      role="button"
      aria-label={label}
      aria-selected={isPending}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.face, isOffBeat && styles.offBeatFace, isPending && styles.pendingFace]}>
        {!isPending && children}
        <AppText variant="note" tone={isPending ? 'warning' : restingTone} isDense>
          {text}
        </AppText>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { flexShrink: 1, paddingLeft: spacing.xxs, paddingRight: spacing.sm },
  // Wider than the sheet's content, so that 8 touch targets fit a small phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  quickButton: { flex: 1, minWidth: sizes.touchTarget },
  otherButton: { flex: 1.4, minWidth: sizes.touchTarget },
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
  offBeatFace: { backgroundColor: colors.backgroundInset },
  playingOutline: {
    ...StyleSheet.absoluteFill,
    margin: -1,
    borderRadius: radii.pad,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: withOpacity(colors.primary, 0.12),
  },
  pendingFace: { borderColor: colors.warning, backgroundColor: withOpacity(colors.warning, 0.12) },
});
