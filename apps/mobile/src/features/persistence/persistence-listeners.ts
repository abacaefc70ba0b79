import { isAnyOf } from '@reduxjs/toolkit';

import { startLibraryListeners } from '@/features/library/library-listeners';
import { noticeRaised } from '@/features/notices/notice-actions';
import { projectClosed, projectOpened } from '@/features/project/project-slice';
import type { AppStartListening } from '@/store/types';

import { AutosaveSession } from './autosave-session';
import {
  autosaveRequested,
  isProjectChange,
  saveConfirmed,
  savePromptChanged,
} from './persistence-slice';

export function startPersistenceListeners(startListening: AppStartListening): void {
  let session: AutosaveSession | null = null;

  startListening({
    matcher: isAnyOf(projectOpened, projectClosed),
    effect: async (action, { dispatch, extra }) => {
      const previousSession = session;
      session = projectOpened.match(action)
        ? new AutosaveSession(extra.fileStorage, dispatch, action.payload)
        : null;
      await previousSession?.close();
    },
  });

  startListening({
    predicate: isProjectChange,
    effect: (action) => session?.recordChange(action.payload.project),
  });

  startListening({
    actionCreator: autosaveRequested,
    effect: async () => {
      await session?.saveNow();
    },
  });

  startListening({
    actionCreator: saveConfirmed,
    effect: async ({ payload: intent }, { dispatch }) => {
      const savingSession = session;
      if (savingSession === null) return;
      if (intent === 'save') {
        if (await savingSession.saveNow())
          dispatch(noticeRaised({ tone: 'success', title: 'Saved' }));
        return;
      }
      const isSaved = await savingSession.saveUntilClean();
      if (session !== savingSession) return;
      dispatch(isSaved ? projectClosed() : savePromptChanged({ kind: 'closeUnsaved' }));
    },
  });

  startLibraryListeners(startListening);
}
