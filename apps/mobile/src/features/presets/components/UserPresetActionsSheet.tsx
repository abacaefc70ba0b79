import { useState } from 'react';

import { RenameSheet } from '@/features/project/components/RenameSheet';
import { useAppDispatch } from '@/store/hooks';
import type { PresetKind, PresetOfKind } from '@polyrow/project';
import { ActionListSheet } from '@polyrow/ui';

import { deleteUserPreset, storeUserPreset } from '../preset-commands';

interface UserPresetActionsSheetProps<Kind extends PresetKind> {
  /** Null while the sheet is closed. */
  preset: PresetOfKind<Kind> | null;
  onClose: () => void;
}

export function UserPresetActionsSheet<Kind extends PresetKind>({
  preset,
  onClose,
}: UserPresetActionsSheetProps<Kind>) {
  const dispatch = useAppDispatch();
  const [renamedPreset, setRenamedPreset] = useState<PresetOfKind<Kind> | null>(null);
  return (
    <>
      {preset && (
        <ActionListSheet
          isOpen
          onClose={onClose}
          title={preset.name}
          actions={[
            { label: 'Rename', icon: 'pencil-outline', onPress: () => setRenamedPreset(preset) },
            {
              label: 'Delete preset',
              icon: 'trash-outline',
              isDestructive: true,
              confirmation: {
                title: 'Delete this preset?',
                message: "Projects that use it keep their sound. This can't be undone.",
                confirmLabel: 'Delete',
                cancelLabel: 'Keep',
              },
              onPress: () => void dispatch(deleteUserPreset(preset.id)),
            },
          ]}
        />
      )}
      {renamedPreset && (
        <RenameSheet
          isOpen
          onClose={() => setRenamedPreset(null)}
          title="Rename preset"
          name={renamedPreset.name}
          onRename={(name) => void dispatch(storeUserPreset({ ...renamedPreset, name }))}
        />
      )}
    </>
  );
}
