import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ActionListSheet } from '@polyrow/ui';

import { formatEditTime } from '../format-labels';
import { recoveryPromptChanged } from '../library-slice';
import { openRecoveredProject, openWithoutUnsavedEdits } from '../open-commands';
import { selectRecoveryPromptEntry } from '../selectors';

export function RecoverySheet() {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(selectRecoveryPromptEntry);
  if (entry === undefined || entry.unsavedEditAtMs === null) return null;

  return (
    <ActionListSheet
      isOpen
      title="Unsaved edits found"
      detail={entry.name}
      onClose={() => dispatch(recoveryPromptChanged(null))}
      actions={[
        {
          label: 'Recover',
          detail: `Continue from your last edit, ${formatEditTime(entry.unsavedEditAtMs)}`,
          icon: 'time-outline',
          onPress: () => dispatch(openRecoveredProject(entry.id)),
        },
        {
          label: 'Discard edits',
          detail: `Open the version saved ${formatEditTime(entry.updatedAtMs)}`,
          icon: 'trash-outline',
          isDestructive: true,
          confirmation: {
            title: 'Discard the unsaved edits?',
            message: 'The project opens as it was last saved. This can’t be undone.',
            confirmLabel: 'Discard',
          },
          onPress: () => dispatch(openWithoutUnsavedEdits(entry.id)),
        },
      ]}
    />
  );
}
