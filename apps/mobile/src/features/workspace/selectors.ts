import { selectSaveStatus } from '@/features/persistence/selectors';
import type { RootState } from '@/store/types';

const SAVE_STATUS_TEXTS = {
  saved: 'Saved',
  unsaved: 'Edited',
  saving: 'Saving',
  storageFull: 'Not saved',
  failed: 'Not saved',
};

export const selectSaveStatusText = (state: RootState) =>
  SAVE_STATUS_TEXTS[selectSaveStatus(state)];
