import { configureStore, type Middleware } from '@reduxjs/toolkit';

import { noticeRaised } from '@/features/notices/notice-actions';
import { projectOpened } from '@/features/project/project-slice';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentPattern, selectCurrentTrack } from '@/features/selection/selectors';
import { pressNote, releaseNote } from '@/features/tracker/commands/note-input';
import { rootReducer } from '@/store/root-reducer';
import type { AppDispatch } from '@/store/types';
import { STOPPED_STATUS } from '@polyrow/contracts';
import {
  addTrack,
  createPattern,
  createSamplerInstrument,
  createStep,
  getSteps,
  type Project,
  type Step,
} from '@polyrow/project';

import { createMinimalProject } from './minimal-project';

type StepFields = Pick<Step, 'row'> & Partial<Step>;

export interface TrackerProjectOptions {
  /** One list of steps for each track. */
  tracks?: StepFields[][];
  isKit?: boolean;
}

/** Tracks are "track0", "track1" and so on; the steps are in "patternA", and "patternB" is empty. */
export function createTrackerProject({ tracks = [[]], isKit = false }: TrackerProjectOptions = {}) {
  const { project, track, section } = createMinimalProject();
  const kit = createSamplerInstrument({ id: 'kit', name: 'Kit' }, { keyMode: 'kit' });
  const pattern = createPattern({ id: 'patternA', name: 'A' });
  project.instruments.push(kit);
  project.patterns = [pattern, createPattern({ id: 'patternB', name: 'B' })];
  project.tracks = [];
  section.patternId = pattern.id;
  tracks.forEach((steps, index) => {
    const id = `track${index}`;
    addTrack(project, { id, name: id, instrumentId: isKit ? kit.id : track.instrumentId });
    if (steps.length > 0) pattern.cells[id] = steps.map(createStep);
  });
  return project;
}

/** The app's reducers with an open project, without listeners or screens. */
export function openTrackerSession(project: Project = createTrackerProject()) {
  const notices: string[] = [];
  const collectNotices: Middleware = () => (next) => (action) => {
    if (noticeRaised.match(action)) notices.push(action.payload.title);
    return next(action);
  };
  const audioEngine = { startNote: jest.fn(), stopNote: jest.fn() };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { audioEngine } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(collectNotices),
  });
  const dispatch = store.dispatch as AppDispatch;
  const { getState } = store;
  dispatch(projectOpened(project));

  return {
    store,
    dispatch,
    getState,
    notices,
    audioEngine,
    getProject: () => selectProject(getState()),
    getUndoCount: () => getState().project.undoStack.length,
    getSteps: (trackId = selectCurrentTrack(getState()).id) =>
      getSteps(selectCurrentPattern(getState()), trackId),
    /** Holds the notes together while stopped, then releases them. */
    playChord(...notes: number[]) {
      for (const note of notes) dispatch(pressNote({ note, status: STOPPED_STATUS }));
      for (const note of notes) dispatch(releaseNote(note));
    },
  };
}
