import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppThunk } from '@/store/types';
import { sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  ListCard,
  ListItem,
  ModalSheet,
  SectionLabel,
  SwitchItem,
  TileButton,
  useDenseTextScale,
  useLayoutClass,
  type IconName,
} from '@polyrow/ui';

import {
  clearSelection,
  copySelection,
  cutSelection,
  deleteSelectedRows,
  duplicateSelection,
  humanizeSelection,
  insertSelectedRows,
  interpolateSelection,
  openFillSheet,
  pasteClipboard,
  reverseSelection,
} from '../../commands/block-commands';
import { expandSelection, extendSelection } from '../../commands/cursor-commands';
import { toggleChordEntry } from '../../commands/entry-option-commands';
import { useTrackerSheet } from '../../hooks/useTrackerSheet';
import { selectCursorRow, selectEntryOptions, selectHasSelection } from '../../selectors';
import { sheetOpened } from '../../tracker-slice';
import { formatRow } from '../../value-format';
import { TransposeButtons } from '../panel/TransposeButtons';

interface EditTool {
  label: string;
  icon: IconName;
  command: AppThunk<unknown>;
}

const TRACK_TOOLS: EditTool[] = [
  {
    label: 'Fill',
    icon: 'color-fill-outline',
    command: openFillSheet(),
  },
  { label: 'Interpolate', icon: 'trending-up', command: interpolateSelection() },
  { label: 'Reverse', icon: 'swap-vertical', command: reverseSelection() },
  { label: 'Select all', icon: 'scan-outline', command: expandSelection() },
  { label: 'Humanize volume', icon: 'stats-chart-outline', command: humanizeSelection('volume') },
  { label: 'Humanize timing', icon: 'time-outline', command: humanizeSelection('timing') },
];

const STEP_TOOLS: EditTool[] = [
  { label: 'Copy', icon: 'copy-outline', command: copySelection() },
  { label: 'Cut', icon: 'cut-outline', command: cutSelection() },
  { label: 'Paste', icon: 'clipboard-outline', command: pasteClipboard('replace') },
  { label: 'Mix paste', icon: 'layers-outline', command: pasteClipboard('mix') },
  { label: 'Duplicate', icon: 'duplicate-outline', command: duplicateSelection() },
  { label: 'Clear', icon: 'trash-outline', command: clearSelection() },
  { label: 'Insert row', icon: 'arrow-down', command: insertSelectedRows() },
  { label: 'Delete row', icon: 'arrow-up', command: deleteSelectedRows() },
  { label: 'Select', icon: 'crop-outline', command: extendSelection(0, 0) },
];

function EditTools({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const hasSelection = useAppSelector(selectHasSelection);
  const row = useAppSelector(selectCursorRow);
  const { isChordEntry } = useAppSelector(selectEntryOptions);

  const isShort = useLayoutClass() === 'short';
  const hasLargeText = useDenseTextScale() > 1;

  function renderTools(tools: EditTool[], tileStyle: StyleProp<ViewStyle>) {
    return (
      <View style={styles.tools}>
        {tools.map(({ label, icon, command }) => (
          <TileButton
            key={label}
            label={label}
            icon={icon}
            onPress={() => {
              onClose();
              dispatch(command);
            }}
            style={isShort ? styles.singleRowTool : tileStyle}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <SectionLabel title={hasSelection ? 'Shape the selection' : 'Whole track'} />
      {renderTools(TRACK_TOOLS, hasLargeText ? styles.wideTool : styles.tool)}
      <SectionLabel title={hasSelection ? 'Move the selection' : `Row ${formatRow(row)}`} />
      {renderTools(STEP_TOOLS, styles.tool)}
      <View style={styles.transposition}>
        <AppText variant="labelMedium" tone="muted">
          Transpose
        </AppText>
        <TransposeButtons />
      </View>
      <ListCard>
        <SwitchItem
          title="Chord entry"
          subtitle="Build a chord one key at a time"
          value={isChordEntry}
          onChange={() => dispatch(toggleChordEntry())}
        />
        <ListItem
          title="Entry options"
          subtitle="Scale lock, follow playhead, recording"
          hasChevron
          onPress={() => dispatch(sheetOpened('entryOptions'))}
        />
      </ListCard>
    </>
  );
}

export function EditToolsSheet() {
  const sheet = useTrackerSheet('tools');
  const isShort = useLayoutClass() === 'short';
  return (
    <ModalSheet {...sheet} title="Edit" maxWidth={isShort ? sizes.contentMaxWidth : undefined}>
      <EditTools onClose={sheet.onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tool: { flexGrow: 1, flexBasis: '30%' },
  wideTool: { flexGrow: 1, flexBasis: '45%' },
  singleRowTool: { flexGrow: 1, paddingHorizontal: spacing.xs },
  transposition: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xxs,
  },
});
