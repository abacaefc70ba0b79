import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';

import { receiveHostStatus } from '../host-commands';

/** Keeps the store's plug-in list and statuses current. It polls, so enable it only when needed. */
export function usePluginMonitor(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const { pluginHost } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    return pluginHost.subscribeToStatus((status) => void dispatch(receiveHostStatus(status)));
  }, [dispatch, isEnabled, pluginHost]);
}
