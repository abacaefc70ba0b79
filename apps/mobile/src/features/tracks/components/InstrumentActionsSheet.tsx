import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectProject } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  deleteInstrument,
  duplicateInstrument,
  findInstrument,
  renameInstrument,
} from '@polyrow/project';
import { ActionListSheet, type SheetAction, type SheetProps } from '@polyrow/ui';

import { describeInstrument } from '../describe-instrument';

interface InstrumentActionsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  instrumentId: string | null;
}

export function InstrumentActionsSheet({
  instrumentId,
  ...sheetProps
}: InstrumentActionsSheetProps) {
  const { applyEdit } = useProjectEditor();
  const instrument = useAppSelector((state) => findInstrument(selectProject(state), instrumentId));
  const [isRenaming, setIsRenaming] = useState(false);
  if (instrument === null) return null;

  const actions: SheetAction[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
    {
      label: 'Duplicate',
      icon: 'duplicate-outline',
      onPress: () =>
        applyEdit('Duplicate instrument', (project) =>
          duplicateInstrument(project, instrument.id, randomUUID()),
        ),
    },
    {
      label: 'Delete instrument',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        applyEdit('Delete instrument', (project) => deleteInstrument(project, instrument.id)),
    },
  ];
  return (
    <>
      <ActionListSheet
        {...sheetProps}
        title={instrument.name}
        detail={describeInstrument(instrument)}
        actions={actions}
      />
      <RenameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename instrument"
        name={instrument.name}
        onRename={(name) =>
          applyEdit('Rename instrument', (project) =>
            renameInstrument(project, instrument.id, name),
          )
        }
      />
    </>
  );
}
