import { useAppDispatch } from '@/store/hooks';

import { SavePrompts } from '../components/SavePrompts';
import { requestClose, requestSave } from '../save-commands';

/** Render `prompts` exactly once while a project is open. */
export function useProjectSaving() {
  const dispatch = useAppDispatch();
  return {
    requestSave: () => dispatch(requestSave()),
    requestClose: () => dispatch(requestClose()),
    prompts: <SavePrompts />,
  };
}
