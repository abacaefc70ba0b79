import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Null until the first report. */
export function useIsConnected(): boolean | null {
  const { networkStatus } = useServices();
  const [isConnected, setIsConnected] = useState<boolean | null>(null);
  useEffect(() => networkStatus.subscribeToConnection(setIsConnected), [networkStatus]);
  return isConnected;
}
