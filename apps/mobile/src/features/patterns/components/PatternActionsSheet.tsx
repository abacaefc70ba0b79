import { useState } from 'react';

import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  deletePattern,
  doublePatternLength,
  LIMITS,
  listPatternUses,
  renamePattern,
} from '@polyrow/project';
import { ActionListSheet, type SheetAction, type SheetProps } from '@polyrow/ui';

const MAX_NAMED_USES = 6;

function describeUses(uses: string[]): string {
  const names = uses.slice(0, MAX_NAMED_USES).join(', ');
  const remainder = uses.length > MAX_NAMED_USES ? ` and ${uses.length - MAX_NAMED_USES} more` : '';
  return uses.length === 1
    ? `The song plays it in section ${names}. That section will be removed too.`
    : `The song plays it in sections ${names}${remainder}. Those sections will be removed too.`;
}

export function PatternActionsSheet(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { applyEdit } = useProjectEditor();
  const project = useAppSelector(selectProject);
  const pattern = useAppSelector(selectCurrentPattern);
  const [isRenaming, setIsRenaming] = useState(false);
  const uses = listPatternUses(project, pattern.id);
  const isOnlyPattern = project.patterns.length === 1;

  const actions: SheetAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
    {
      label: 'Double length',
      detail: 'Repeats the notes in the new rows',
      icon: 'resize-outline',
      isAtLimit: 2 * pattern.rows > LIMITS.rowCount,
      onPress: () => applyEdit('Double length', (draft) => doublePatternLength(draft, pattern.id)),
    },
    {
      label: 'Delete pattern',
      icon: 'trash-outline',
      isDestructive: true,
      isAtLimit: isOnlyPattern,
      confirmation:
        uses.length > 0 && !isOnlyPattern
          ? {
              title: 'Delete this pattern?',
              message: describeUses(uses),
              confirmLabel: 'Delete',
              cancelLabel: 'Keep',
            }
          : undefined,
      onPress: () => applyEdit('Delete pattern', (draft) => deletePattern(draft, pattern.id)),
    },
  ];

  return (
    <>
      <ActionListSheet
        {...sheetProps}
        title={pattern.name}
        detail={`${pattern.rows} rows`}
        actions={actions}
      />
      <RenameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename pattern"
        name={pattern.name}
        onRename={(name) =>
          applyEdit('Rename pattern', (draft) => renamePattern(draft, pattern.id, name))
        }
      />
    </>
  );
}
