import { configureStore, type Middleware } from '@reduxjs/toolkit';

import { noticeRaised } from '@/features/notices/notice-actions';
import { projectOpened } from '@/features/project/project-slice';
import { rootReducer } from '@/store/root-reducer';
import type { Project } from '@polyrow/project';

/** A store without services, in which project is open. `notices` collects the toasts' titles. */
export function createProjectStore(project: Project) {
  const notices: string[] = [];
  const collectNotices: Middleware = () => (next) => (action) => {
    if (noticeRaised.match(action)) notices.push(action.payload.title);
    return next(action);
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).concat(
        collectNotices,
      ),
  });
  store.dispatch(projectOpened(project));
  return { store, notices };
}
