import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { formatFieldValue } from '@/features/tracker/value-format';
import { useAppSelector } from '@/store/hooks';
import {
  addNoteTable,
  BLANK_NOTE_TABLE,
  BUILT_IN_NOTE_TABLES,
  type NoteTableTemplate,
} from '@polyrow/project';
import { colors } from '@polyrow/theme';
import {
  AppText,
  LabelButton,
  ListCard,
  ListItem,
  ModalSheet,
  SectionLabel,
  type SheetProps,
} from '@polyrow/ui';

import { formatSignedSemitones, TRANSPOSE_SCALE } from '../table-scales';
import { NoteTableEditorSheet } from './NoteTableEditorSheet';
import { TablePreview } from './TablePreview';

/** Null for a silent step. */
function listSemitones({ entries }: NoteTableTemplate): (number | null)[] {
  return entries.map((entry) => (entry.velocityScale === 0 ? null : entry.transposeSemitones));
}

function summarizeEntries(table: NoteTableTemplate): string {
  return listSemitones(table)
    .map((semitones) => (semitones === null ? '·' : formatSignedSemitones(semitones)))
    .join('  ');
}

function NoteTablePreview({ table }: { table: NoteTableTemplate }) {
  return (
    <TablePreview
      scale={TRANSPOSE_SCALE}
      values={listSemitones(table)}
      color={colors.fieldCommand}
    />
  );
}

export function NoteTablesSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { applyEdit } = useProjectEditor();
  const tables = useAppSelector((state) => selectProject(state).noteTables);
  const valueFormat = useAppSelector((state) => state.settings.valueFormat);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedTable = tables.find(({ id }) => id === editedId);

  function addTable(template: NoteTableTemplate): string {
    const tableId = randomUUID();
    applyEdit('Add note table', (project) => addNoteTable(project, tableId, template));
    return tableId;
  }

  return (
    <>
      <ModalSheet {...sheetProps} title="Note tables">
        <AppText variant="detail" tone="muted">
          A table transposes a note step by step, as an arpeggio does. Start one with the NTBL
          command.
        </AppText>
        {tables.length > 0 && (
          <ListCard>
            {tables.map((table, index) => (
              <ListItem
                key={table.id}
                title={table.name}
                subtitle={`NTBL ${formatFieldValue(index + 1, valueFormat)}:  ${summarizeEntries(table)}`}
                subtitleLineCount={1}
                leading={<NoteTablePreview table={table} />}
                hasChevron
                onPress={() => setEditedId(table.id)}
              />
            ))}
          </ListCard>
        )}
        <LabelButton
          label="New table"
          icon="add"
          variant="tonal"
          onPress={() => setEditedId(addTable(BLANK_NOTE_TABLE))}
        />
        <SectionLabel title="Built in" />
        <ListCard>
          {BUILT_IN_NOTE_TABLES.map((template) => (
            <ListItem
              key={template.name}
              title={template.name}
              subtitle={summarizeEntries(template)}
              accessibilityLabel={`Add ${template.name}`}
              subtitleLineCount={1}
              leading={<NoteTablePreview table={template} />}
              valueText="Add"
              onPress={() => addTable(template)}
            />
          ))}
        </ListCard>
      </ModalSheet>
      {editedTable && (
        <NoteTableEditorSheet table={editedTable} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
