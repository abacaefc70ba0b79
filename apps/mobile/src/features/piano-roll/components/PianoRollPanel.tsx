import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorHeader } from '@/features/tracker/components/panel/EditorHeader';
import { KeypadToolbar } from '@/features/tracker/components/panel/KeypadToolbar';
import { useAppSelector } from '@/store/hooks';
import { colors, spacing } from '@polyrow/theme';
import { useLayoutClass, useMeasuredSize } from '@polyrow/ui';

import { useRollShortcuts } from '../hooks/useRollShortcuts';
import { selectHasNoteSelection } from '../selectors';
import { NoteSheet } from './NoteSheet';
import {
  DeleteButton,
  DuplicateButton,
  LengthStepper,
  NoteSheetButton,
  ToolSwitch,
  ZoomButtons,
} from './RollControls';
import { RollEditor } from './RollEditor';

/** Below this width, the tools get a row of their own under the header. */
const MIN_SINGLE_ROW_WIDTH = 540;
/** Below these widths, a single row leaves the length stepper to the note sheet. */
const MIN_STEPPER_WIDTHS = { docked: 760, landscape: 640 };

interface PianoRollPanelProps {
  /** The tracker's control for leaving the roll. */
  modeSwitch: ReactNode;
  /** Whether the panel sits under the grid instead of replacing it. */
  isDocked: boolean;
}

/** The selected track's steps as bars. Fills its parent, and keeps its view when it rotates. */
export function PianoRollPanel({ modeSwitch, isDocked }: PianoRollPanelProps) {
  const isPortrait = useLayoutClass() === 'compact';
  const hasSelection = useAppSelector(selectHasNoteSelection);
  const [{ width }, onLayout] = useMeasuredSize();
  useRollShortcuts(isDocked);

  const hasToolRow = !isPortrait && width > 0 && width < MIN_SINGLE_ROW_WIDTH;
  const hasStepper = hasToolRow || width >= MIN_STEPPER_WIDTHS[isDocked ? 'docked' : 'landscape'];
  const tools = (
    <>
      {hasStepper && <LengthStepper />}
      <ToolSwitch />
    </>
  );
  const noteButtons = (
    <>
      <NoteSheetButton />
      <DeleteButton />
    </>
  );

  return (
    <View style={styles.panel} onLayout={onLayout}>
      <EditorHeader
        actions={
          isPortrait ? (
            <ToolSwitch />
          ) : (
            <>
              {!hasToolRow && tools}
              {modeSwitch}
            </>
          )
        }
      />
      {hasToolRow && (
        <View style={styles.toolRow}>
          {tools}
          <View style={styles.panel} />
          {noteButtons}
        </View>
      )}
      <View style={styles.body}>
        <RollEditor
          hasNarrowLanes={!isPortrait}
          floatingButton={isPortrait && <NoteSheetButton isFloating />}
        />
        {!isPortrait && (
          <View style={styles.sidebar}>
            <ZoomButtons />
            {!hasToolRow && noteButtons}
          </View>
        )}
      </View>
      {isPortrait && (
        <KeypadToolbar style={styles.toolbar}>
          {modeSwitch}
          <LengthStepper />
          {hasSelection ? (
            <>
              <DuplicateButton />
              <DeleteButton />
            </>
          ) : (
            <ZoomButtons />
          )}
        </KeypadToolbar>
      )}
      <NoteSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },

  toolRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  toolbar: {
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
