import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import { Provider } from 'react-redux';

import { PlaybackProvider } from '@/features/playback/provider';
import { editProject } from '@/features/project/edit-project';
import { projectOpened } from '@/features/project/project-slice';
import { ServicesContext } from '@/services/ServicesContext';
import { createSection, deletePattern } from '@polyrow/project';
import { UiProvider } from '@polyrow/ui';

import {
  buildProject,
  buildSynth,
  PATTERN_ID,
} from '../../../../../../test/support/engine-projects';
import { launchStore } from '../../../../../../test/support/launch-store';
import SongScreen from '../screens/SongScreen';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };

async function renderSong(sectionCount: number) {
  const arrangement = Array.from({ length: sectionCount }, (_, index) =>
    createSection({ id: `section${index}`, name: `Part ${index}`, patternId: PATTERN_ID }),
  );
  Dimensions.set({ window: PHONE_WINDOW });
  const app = await launchStore();
  app.dispatch(
    projectOpened(buildProject({ tracks: [{ instrument: buildSynth() }], arrangement })),
  );
  const onRender = jest.fn();
  await renderAsync(
    <ServicesContext value={app}>
      <Provider store={app}>
        <PlaybackProvider>
          <NavigationContainer>
            <UiProvider>
              <Profiler id="song" onRender={onRender}>
                <SongScreen />
              </Profiler>
            </UiProvider>
          </NavigationContainer>
        </PlaybackProvider>
      </Provider>
    </ServicesContext>,
  );
  return { app, onRender };
}

test('a song of 200 sections mounts about a screen of them', async () => {
  await renderSong(200);
  const rowCount = screen.getAllByLabelText(/^Section \d+:/).length;
  expect(rowCount).toBeGreaterThan(12);
  expect(rowCount).toBeLessThan(24);
});

test("a section's row leaves with its deleted pattern", async () => {
  const { app } = await renderSong(2);
  await act(async () => {
    app.dispatch(
      editProject('Delete pattern', (project) => {
        project.patterns.push({ ...project.patterns[0], id: 'other' });
        deletePattern(project, PATTERN_ID);
      }),
    );
  });
  expect(screen.getByText('No sections yet')).toBeOnTheScreen();
});

test('an edit that Song does not show renders nothing', async () => {
  const { app, onRender } = await renderSong(2);
  onRender.mockClear();
  await act(async () => {
    app.dispatch(editProject('Volume', (project) => void (project.master.volumeDb = -6)));
  });
  expect(onRender).not.toHaveBeenCalled();
});

test('a knob move on an instrument renders nothing', async () => {
  const { app, onRender } = await renderSong(2);
  onRender.mockClear();
  await act(async () => {
    app.dispatch(
      editProject('Knob', (project) => void (project.instruments[0].state.params.cutoffHz = 440)),
    );
  });
  expect(onRender).not.toHaveBeenCalled();
});

test('the playhead moves within a section without a render', async () => {
  const { app, onRender } = await renderSong(2);
  const reportRow = (patternRow: number) =>
    act(async () =>
      app.audioEngine.updateStatus({
        isPlaying: true,
        sectionId: 'section0',
        patternId: PATTERN_ID,
        patternRow,
      }),
    );
  await reportRow(0);
  onRender.mockClear();
  for (const row of [1, 2, 3]) await reportRow(row);
  expect(onRender).not.toHaveBeenCalled();
});
