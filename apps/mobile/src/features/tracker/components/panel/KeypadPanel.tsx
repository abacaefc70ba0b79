import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { colors, spacing } from '@polyrow/theme';
import { useMeasuredSize } from '@polyrow/ui';

import { selectCursorField, selectHasSelection } from '../../selectors';
import type { CursorField } from '../../tracker-slice';
import { CommandEditor } from './CommandEditor';
import { CommandSlots } from './CommandSlots';
import { EntryControls } from './EntryControls';
import { FieldCards } from './FieldCards';
import { KeypadToolbar } from './KeypadToolbar';
import { ModeSwitch } from './ModeSwitch';
import { NoteFieldEditor } from './NoteFieldEditor';
import { NoteKeypad } from './NoteKeypad';
import { SelectionToolbar } from './SelectionToolbar';

/** Below this width the toolbar's 44-point targets fit only with narrower margins. */
const REGULAR_MIN_WIDTH = 374;

function FieldEditor({ field, isTall }: { field: CursorField; isTall: boolean }) {
  if (field === 'note') return <NoteKeypad />;
  if (field === 'command') return <CommandEditor isTall={isTall} />;
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      {isTall && <FieldCards />}
      <NoteFieldEditor field={field} />
    </ScrollView>
  );
}

interface KeypadPanelProps {
  /** Beside the grid, the panel has room for more than one editor's controls. */
  isTall: boolean;
  style: StyleProp<ViewStyle>;
}

/** The phone's editor for whichever field the cursor is on. */
export function KeypadPanel({ isTall, style }: KeypadPanelProps) {
  const field = useAppSelector(selectCursorField);
  const hasSelection = useAppSelector(selectHasSelection);
  const [{ width }, onLayout] = useMeasuredSize();
  const isNarrow = width > 0 && width < REGULAR_MIN_WIDTH;
  return (
    <View style={[styles.panel, isNarrow && styles.narrowPanel, style]} onLayout={onLayout}>
      <KeypadToolbar>
        {hasSelection ? (
          <SelectionToolbar />
        ) : (
          <>
            <ModeSwitch />
            {field === 'command' ? <CommandSlots /> : <EntryControls />}
          </>
        )}
      </KeypadToolbar>
      <FieldEditor field={field} isTall={isTall} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.sm,
    paddingBottom: 5,
    backgroundColor: colors.surfaceLow,
    borderColor: colors.outlineStrong,
  },
  narrowPanel: { paddingHorizontal: spacing.xs },

  scrollContent: { flexGrow: 1, gap: spacing.sm },
});
