import type { AppStartListening } from '@/store/types';

import { settingsChanged } from './settings-slice';
import { storeSettings } from './settings-storage';

export function startSettingsListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: settingsChanged,
    effect: (_action, { dispatch }) => dispatch(storeSettings()),
  });
}
