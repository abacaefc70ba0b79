import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCurrentInstrument } from '@/features/selection/selectors';
import { selectCurrentTrackLength } from '@/features/tracker/selectors';
import { TrackHeader } from '@/features/tracks/components/TrackHeader';
import { useAppSelector } from '@/store/hooks';
import { formatCount } from '@polyrow/project';
import { colors, sizes, spacing } from '@polyrow/theme';
import { useLayoutClass, useMeasuredSize } from '@polyrow/ui';

import { useRollShortcuts } from '../hooks/useRollShortcuts';
import { selectHasNoteSelection } from '../selectors';
import { LengthStepper, SelectionButtons, ToolSwitch, ZoomButtons } from './RollControls';
import { RollEditor } from './RollEditor';

/** Below these widths, the tools get a row of their own under the header. */
const MIN_SINGLE_ROW_WIDTHS = { docked: 760, landscape: 600 };

interface PianoRollPanelProps {
  /** The tracker's control for leaving the roll. */
  modeSwitch: ReactNode;
  /** Whether the panel sits under the grid instead of replacing it. */
  isDocked: boolean;
}

function RollHeader({ actions }: { actions: ReactNode }) {
  const instrumentName = useAppSelector((state) => selectCurrentInstrument(state)?.name);
  const length = formatCount(useAppSelector(selectCurrentTrackLength), 'row');
  return (
    <TrackHeader
      subtitle={instrumentName ? `${instrumentName} · ${length}` : length}
      actions={<View style={styles.controls}>{actions}</View>}
    />
  );
}

function PortraitPanel({ modeSwitch }: Pick<PianoRollPanelProps, 'modeSwitch'>) {
  const hasSelection = useAppSelector(selectHasNoteSelection);
  return (
    <View style={styles.panel}>
      <RollHeader actions={<ToolSwitch />} />
      <RollEditor hasNarrowLanes={false} />
      <View style={[styles.controls, styles.toolbar]}>
        {modeSwitch}
        <LengthStepper />
        {hasSelection ? <SelectionButtons /> : <ZoomButtons />}
      </View>
    </View>
  );
}

function WidePanel({ modeSwitch, isDocked }: PianoRollPanelProps) {
  const [{ width }, onLayout] = useMeasuredSize();
  const isSingleRow =
    width === 0 || width >= MIN_SINGLE_ROW_WIDTHS[isDocked ? 'docked' : 'landscape'];
  const tools = (
    <>
      <LengthStepper />
      <ToolSwitch />
    </>
  );
  return (
    <View style={styles.panel} onLayout={onLayout}>
      <RollHeader
        actions={
          <>
            {isSingleRow && tools}
            {modeSwitch}
          </>
        }
      />
      {!isSingleRow && <View style={[styles.controls, styles.toolbar]}>{tools}</View>}
      <View style={styles.body}>
        <RollEditor hasNarrowLanes />
        <View style={styles.sidebar}>
          <ZoomButtons />
          <SelectionButtons />
        </View>
      </View>
    </View>
  );
}

/** The selected track's steps as bars. Fills its parent. */
export function PianoRollPanel({ modeSwitch, isDocked }: PianoRollPanelProps) {
  const isPortraitPhone = useLayoutClass() === 'compact';
  useRollShortcuts(isDocked);
  return isPortraitPhone ? (
    <PortraitPanel modeSwitch={modeSwitch} />
  ) : (
    <WidePanel modeSwitch={modeSwitch} isDocked={isDocked} />
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  toolbar: {
    height: sizes.controlLarge,
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surfaceLow,
    borderTopWidth: 1,
    borderTopColor: colors.outlineStrong,
  },
  body: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.outline },
  sidebar: {
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surfaceLow,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
});
