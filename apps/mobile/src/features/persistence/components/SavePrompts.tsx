import { projectClosed } from '@/features/project/project-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ConfirmationSheet } from '@polyrow/ui';

import { savePromptChanged } from '../persistence-slice';
import { selectSaveFailure, selectSavePrompt } from '../selectors';
import { HiddenStepsSheet } from './HiddenStepsSheet';

export function SavePrompts() {
  const dispatch = useAppDispatch();
  const prompt = useAppSelector(selectSavePrompt);
  const failure = useAppSelector(selectSaveFailure);
  const closePrompt = () => dispatch(savePromptChanged(null));

  if (prompt === null) return null;
  if (prompt.kind === 'hiddenSteps') {
    return <HiddenStepsSheet intent={prompt.intent} onClose={closePrompt} />;
  }
  const advice =
    failure?.status === 'storageFull'
      ? 'This device is out of space. Free some, and saving resumes by itself.'
      : failure?.message;
  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title="Your latest edits are not saved"
      message={`If you close now, you may lose them. ${advice}`}
      cancelLabel="Keep open"
      confirmLabel="Close anyway"
      onClose={closePrompt}
      onConfirm={() => dispatch(projectClosed())}
    />
  );
}
