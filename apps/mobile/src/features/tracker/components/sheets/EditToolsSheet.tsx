import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { AppThunk } from '@/store/types';
import { spacing } from '@polyrow/theme';
import {
  AppText,
  ListCard,
  ListItem,
  ModalSheet,
  SectionLabel,
  Switch,
  TileButton,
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

  function renderTools(tools: EditTool[]) {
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
            style={styles.tool}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <SectionLabel title={hasSelection ? 'Shape the selection' : 'Whole track'} />
      {renderTools(TRACK_TOOLS)}
      <SectionLabel title={hasSelection ? 'Move the selection' : `Row ${formatRow(row)}`} />
      {renderTools(STEP_TOOLS)}
      <View style={styles.transposition}>
        <AppText variant="labelMedium" tone="muted">
          Transpose
        </AppText>
        <TransposeButtons />
      </View>
      <ListCard>
        <ListItem
          title="Chord entry"
          subtitle="Build a chord one key at a time"
          trailing={
            <Switch
              label="Chord entry"
              value={isChordEntry}
              onChange={() => dispatch(toggleChordEntry())}
            />
          }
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
  return (
    <ModalSheet {...sheet} title="Edit">
      <EditTools onClose={sheet.onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tool: { flexGrow: 1, flexBasis: '30%' },
  transposition: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xxs,
  },
});
