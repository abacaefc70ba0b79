import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { loadCrate } from '@/features/crate/crate-commands';
import { OperationSheet } from '@/features/library/components/OperationSheet';
import { initializeLibrary } from '@/features/library/initialize-library';
import { initializeMidi } from '@/features/midi/midi-synchronization';
import { useNoticeToasts } from '@/features/notices/hooks/useNoticeToasts';
import { PlaybackProvider } from '@/features/playback/provider';
import { loadUserPresets } from '@/features/presets/preset-commands';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ScreenErrorBoundary } from '@/navigation/ScreenErrorBoundary';
import { ServicesContext } from '@/services/ServicesContext';
import { createAppStore } from '@/store/create-store';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import type { Services } from '@polyrow/contracts';
import { colors } from '@polyrow/theme';
import { reportUrgentUpdate, setHapticsEnabled, UiProvider, useAppFonts } from '@polyrow/ui';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(() => createAppStore(services));
  const areFontsLoaded = useAppFonts();
  if (!areFontsLoaded) return null;

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PlaybackProvider>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <AppEffects />
            <ScreenErrorBoundary>
              <NavigationContainer
                theme={NAVIGATION_THEME}
                documentTitle={{ enabled: false }}
                onReady={SplashScreen.hide}
              >
                <UiProvider hardwareKeys={services.hardwareKeys}>
                  <RootNavigator />
                  <OperationSheet />
                </UiProvider>
              </NavigationContainer>
            </ScreenErrorBoundary>
          </SafeAreaProvider>
        </PlaybackProvider>
      </Provider>
    </ServicesContext>
  );
}

function AppEffects() {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const isHapticsEnabled = useAppSelector((state) => state.settings.isHapticsEnabled);
  useNoticeToasts();
  useEffect(() => store.subscribe(reportUrgentUpdate), [store]);
  useEffect(() => setHapticsEnabled(isHapticsEnabled), [isHapticsEnabled]);
  useEffect(() => {
    const librarySubscription = dispatch(initializeLibrary());
    void dispatch(loadUserPresets());
    void dispatch(loadCrate());
    // Android can recreate its activity, and so App and the store, in the same JavaScript runtime.
    return () => void librarySubscription.then((unsubscribe) => unsubscribe());
  }, [dispatch]);
  useEffect(() => {
    const initializing = dispatch(initializeMidi());
    return () => void initializing.then((unsubscribe) => unsubscribe());
  }, [dispatch]);
  return null;
}
