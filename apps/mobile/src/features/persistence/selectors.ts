import type { RootState } from '@/store/types';

export type SaveStatus = 'saved' | 'unsaved' | 'saving' | 'storageFull' | 'failed';

export const selectSaveFailure = (state: RootState) => state.persistence.failure;
export const selectSavePrompt = (state: RootState) => state.persistence.prompt;

export const selectSaveStatus = (state: RootState): SaveStatus =>
  state.persistence.failure?.status ?? state.persistence.progress;
