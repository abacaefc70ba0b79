import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';

import { PlaybackProvider } from '@/features/playback/provider';
import TrackerScreen from '@/features/tracker/screens/TrackerScreen';
import { ServicesContext } from '@/services/ServicesContext';
import type { HardwareKeyEvent } from '@polyrow/contracts';
import type { Project } from '@polyrow/project';
import { UiProvider } from '@polyrow/ui';

import { createTestServices } from './test-services';
import { openTrackerSession } from './tracker-session';

/** The tracker screen alone, on a phone, with project open. */
export async function renderTracker(project?: Project) {
  const session = openTrackerSession(project);
  const services = createTestServices();
  const onRender = jest.fn();
  await renderAsync(
    <ServicesContext value={services}>
      <Provider store={session.store}>
        <PlaybackProvider>
          <NavigationContainer>
            <UiProvider>
              <Profiler id="tracker" onRender={onRender}>
                <TrackerScreen />
              </Profiler>
            </UiProvider>
          </NavigationContainer>
        </PlaybackProvider>
      </Provider>
    </ServicesContext>,
  );

  function typeKey(code: string, details: Partial<HardwareKeyEvent> = {}) {
    act(() => services.hardwareKeys.sendKey(code, details));
    act(() => services.hardwareKeys.sendKey(code, { ...details, isDown: false }));
  }

  return {
    ...session,
    services,
    onRender,
    typeKey,
    typeKeys: (...codes: string[]) => codes.forEach((code) => typeKey(code)),
    /** Activates a key, a pad or a cell as a screen reader does. */
    activateElement: (label: string | RegExp) =>
      fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
      }),
  };
}
