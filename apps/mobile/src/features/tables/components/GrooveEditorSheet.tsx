import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { deleteGroove, updateGroove, type Groove } from '@polyrow/project';
import { ModalSheet } from '@polyrow/ui';

import { TIMING_SCALE } from '../table-scales';
import { TableEntriesEditor, type TableEntry } from './TableEntriesEditor';
import { TableFooter } from './TableFooter';

interface GrooveEditorSheetProps {
  groove: Groove;
  color: string;
  onClose: () => void;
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
        valueScale={TIMING_SCALE}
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
