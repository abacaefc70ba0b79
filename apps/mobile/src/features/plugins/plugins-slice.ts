import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { projectOpened } from '@/features/project/project-slice';
import type { PluginCatalog, PluginHostStatus } from '@polyrow/contracts';

/** What this device knows of plug-ins. None of it is stored, so each load works it out again. */
interface PluginsState {
  catalog: PluginCatalog | null;
  catalogError: string | null;
  hostStatus: PluginHostStatus | null;
  /** The plug-in whose own view is open. */
  viewedInstanceId: string | null;
  /** The keys of the problems whose banner the user has closed. */
  dismissedProblemKeys: string[];
}

const initialState: PluginsState = {
  catalog: null,
  catalogError: null,
  hostStatus: null,
  viewedInstanceId: null,
  dismissedProblemKeys: [],
};

export const pluginsSlice = createSlice({
  name: 'plugins',
  initialState,
  reducers: {
    catalogLoaded(state, { payload }: PayloadAction<PluginCatalog>) {
      state.catalog = payload;
      state.catalogError = null;
    },
    catalogFailed(state, { payload }: PayloadAction<string>) {
      state.catalogError = payload;
    },
    hostStatusChanged(state, { payload }: PayloadAction<PluginHostStatus>) {
      state.hostStatus = payload;
    },
    viewedInstanceChanged(state, { payload }: PayloadAction<string | null>) {
      state.viewedInstanceId = payload;
    },
    problemsDismissed(state, { payload }: PayloadAction<string[]>) {
      state.dismissedProblemKeys = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(projectOpened, () => initialState),
});

export const {
  catalogLoaded,
  catalogFailed,
  hostStatusChanged,
  viewedInstanceChanged,
  problemsDismissed,
} = pluginsSlice.actions;
