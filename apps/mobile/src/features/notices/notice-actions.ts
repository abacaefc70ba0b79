import { createAction } from '@reduxjs/toolkit';

import { getErrorMessage } from '@polyrow/contracts';

export interface Notice {
  tone: 'info' | 'success' | 'warning' | 'error';
  title: string;
  detail?: string;
}

/** Shown as a toast. An action, so that thunks can report without importing React Native. */
export const noticeRaised = createAction<Notice>('notices/raised');

export function reportFailure(title: string, error: unknown) {
  return noticeRaised({ tone: 'error', title, detail: getErrorMessage(error) });
}
