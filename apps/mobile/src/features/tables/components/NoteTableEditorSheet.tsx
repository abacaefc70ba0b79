import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import {
  deleteNoteTable,
  updateNoteTable,
  type NoteTable,
  type NoteTableTemplate,
} from '@polyrow/project';
import { colors, spacing } from '@polyrow/theme';
import { ModalSheet, Select } from '@polyrow/ui';

import { TRANSPOSE_SCALE } from '../table-scales';
import { TableEntriesEditor } from './TableEntriesEditor';
import { TableFooter } from './TableFooter';

const NO_LOOP = -1;
const SPEED_OPTIONS = [0.25, 0.5, 1, 2, 3, 4, 6, 8, 12, 16].map((value) => ({
  value,
  label: value < 1 ? `1 per ${1 / value} rows` : `${value} per row`,
}));

interface NoteTableEditorSheetProps {
  table: NoteTable;
  onClose: () => void;
}

export function NoteTableEditorSheet({ table, onClose }: NoteTableEditorSheetProps) {
  const { applyEdit, applyEditToAllPatterns, gestureProps } = useProjectEditor();
  const changeTable = (fields: Partial<NoteTableTemplate>) =>
    applyEdit('Note table', (project) => updateNoteTable(project, table.id, fields));
  const loopOptions = [
    { value: NO_LOOP, label: 'Hold' },
    ...table.entries.map((_, value) => ({ value, label: `Repeat from ${value + 1}` })),
  ];

  function deleteTable() {
    onClose();
    void applyEditToAllPatterns('Delete note table', (project) =>
      deleteNoteTable(project, table.id),
    );
  }

  return (
    <ModalSheet isOpen onClose={onClose} title={table.name} detail="Note table">
      <TableEntriesEditor
        entries={table.entries.map(({ transposeSemitones, velocityScale }) => ({
          value: transposeSemitones,
          velocityScale,
        }))}
        valueScale={TRANSPOSE_SCALE}
        color={colors.fieldCommand}
        onChange={(entries) =>
          changeTable({
            entries: entries.map(({ value, velocityScale }) => ({
              transposeSemitones: value,
              velocityScale,
            })),
          })
        }
        {...gestureProps}
      />
      <View style={styles.row}>
        <Select
          label="Speed"
          options={SPEED_OPTIONS}
          value={table.entriesPerRow}
          placeholder={`${table.entriesPerRow} per row`}
          onChange={(entriesPerRow) => changeTable({ entriesPerRow })}
          style={styles.field}
        />
        <Select
          label="At the end"
          options={loopOptions}
          value={table.loopStartIndex ?? NO_LOOP}
          onChange={(index) => changeTable({ loopStartIndex: index === NO_LOOP ? null : index })}
          style={styles.field}
        />
      </View>
      <TableFooter
        name={table.name}
        onRename={(name) => changeTable({ name })}
        onDelete={deleteTable}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
