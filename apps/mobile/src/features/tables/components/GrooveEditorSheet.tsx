import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { deleteGroove, updateGroove, type Groove } from '@polyrow/project';
import { ModalSheet } from '@polyrow/ui';

import { TableEntriesEditor, type TableEntry } from './TableEntriesEditor';
import { TableFooter } from './TableFooter';

const MAX_OFFSET_ROWS = 0.5;

interface GrooveEditorSheetProps {
  groove: Groove;
  color: string;
  onClose: () => void;
}

function formatOffset(offsetRows: number): string {
  const percent = Math.round(offsetRows * 100);
  return percent === 0 ? 'On the row' : `${Math.abs(percent)}% ${percent < 0 ? 'early' : 'late'}`;
}

export function GrooveEditorSheet({ groove, color, onClose }: GrooveEditorSheetProps) {
  const { applyEdit, gestureProps } = useProjectEditor();

  function changeEntries(tableEntries: TableEntry[]) {
    const entries = tableEntries.map(({ value, velocityScale }) => ({
      offsetRows: value,
      velocityScale,
    }));
    applyEdit('Groove', (project) => updateGroove(project, groove.id, { entries }));
  }

  return (
    <ModalSheet isOpen onClose={onClose} title={groove.name} detail="Groove">
      <TableEntriesEditor
        entries={groove.entries.map(({ offsetRows, velocityScale }) => ({
          value: offsetRows,
          velocityScale,
        }))}
        valueLabel="Timing"
        valueRange={MAX_OFFSET_ROWS}
        valueStep={0.01}
        formatValue={formatOffset}
        color={color}
        onChange={changeEntries}
        {...gestureProps}
      />
      <TableFooter
        name={groove.name}
        onRename={(name) =>
          applyEdit('Rename groove', (project) => updateGroove(project, groove.id, { name }))
        }
        onDelete={() => applyEdit('Delete groove', (project) => deleteGroove(project, groove.id))}
      />
    </ModalSheet>
  );
}
