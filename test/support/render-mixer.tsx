import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Provider } from 'react-redux';

import { PlaybackProvider } from '@/features/playback/provider';
import { projectOpened } from '@/features/project/project-slice';
import { selectProject } from '@/features/project/selectors';
import { tabSelected } from '@/features/selection/selection-slice';
import { WorkspaceNavigator } from '@/navigation/WorkspaceNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import { createEffectSlot, type FxSlot } from '@polyrow/project';
import { UiProvider } from '@polyrow/ui';

import { launchStore } from './launch-store';
import { createTrackerProject } from './tracker-session';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };

/** A phone's workspace on its Mixer tab, with two tracks. "track0" holds the slots "slot0" and so on. */
export async function renderMixer(slots: (Pick<FxSlot, 'type'> & Partial<FxSlot>)[] = []) {
  const project = createTrackerProject({ tracks: [[], []] });
  project.tracks[0].fx = slots.map((slot, index) =>
    createEffectSlot({ id: `slot${index}`, ...slot }),
  );
  Dimensions.set({ window: PHONE_WINDOW });
  const app = await launchStore();
  app.dispatch(projectOpened(project));
  app.dispatch(tabSelected('mixer'));
  await renderAsync(
    <ServicesContext value={app}>
      <Provider store={app}>
        <PlaybackProvider>
          <NavigationContainer>
            <UiProvider>
              <WorkspaceNavigator />
            </UiProvider>
          </NavigationContainer>
        </PlaybackProvider>
      </Provider>
    </ServicesContext>,
  );
  return {
    ...app,
    getProject: () => selectProject(app.getState()),
    getTrack: () => selectProject(app.getState()).tracks[0],
    getUndoCount: () => app.getState().project.undoStack.length,
  };
}
