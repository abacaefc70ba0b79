import type { AppThunk } from '@/store/types';
import { getErrorMessage, type PluginHostStatus } from '@polyrow/contracts';

import {
  catalogFailed,
  catalogLoaded,
  hostStatusChanged,
  problemsDismissed,
} from './plugins-slice';

export function loadPluginCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pluginHost }) => {
    try {
      dispatch(catalogLoaded(await pluginHost.readCatalog()));
    } catch (error) {
      dispatch(catalogFailed(getErrorMessage(error)));
    }
  };
}

export function restartPlaceholders(): AppThunk {
  return (dispatch, _getState, { pluginHost }) => {
    // A plug-in that fails again is news again.
    dispatch(problemsDismissed([]));
    pluginHost.restartPlaceholders();
  };
}

/** A plug-in that is installed while the project is open takes over from its placeholder. */
export function receiveHostStatus(status: PluginHostStatus): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousVersion = getState().plugins.hostStatus?.catalogVersion;
    dispatch(hostStatusChanged(status));
    if (status.catalogVersion === previousVersion) return;
    if (previousVersion !== undefined) dispatch(restartPlaceholders());
    await dispatch(loadPluginCatalog());
  };
}
