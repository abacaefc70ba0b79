import { useState } from 'react';
import { Provider } from 'react-redux';

import { PlaybackProvider } from '@/features/playback/provider';
import { ServicesContext } from '@/services/ServicesContext';
import { createAppStore } from '@/store/create-store';
import type { Services } from '@polyrow/contracts';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PlaybackProvider />
      </Provider>
    </ServicesContext>
  );
}
