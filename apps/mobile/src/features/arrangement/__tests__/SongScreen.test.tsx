import { act, screen } from '@testing-library/react-native';

import { createSection } from '@polyrow/project';

import {
  buildProject,
  buildSynth,
  PATTERN_ID,
} from '../../../../../../test/support/engine-projects';
import { pressButton } from '../../../../../../test/support/library-screen';
import {
  adjustControl,
  openProjectInApp,
  pressControl,
} from '../../../../../../test/support/project-screen';
import { createTestServices } from '../../../../../../test/support/test-services';

const DROP_CUE = { kind: 'section', sectionId: 'Drop', boundary: 'pattern' };

async function openSong() {
  const arrangement = ['Intro', 'Drop'].map((name) =>
    createSection({ id: name, name, patternId: PATTERN_ID }),
  );
  const { audioEngine } = await openProjectInApp(
    buildProject({ tracks: [{ instrument: buildSynth() }], arrangement }),
    createTestServices(),
  );
  await pressControl('tab', 'Song');
  return {
    startPlayback: jest.spyOn(audioEngine, 'startPlayback'),
    setCue: jest.spyOn(audioEngine, 'setCue'),
    reportPlaying: (fields) =>
      act(() =>
        audioEngine.updateStatus({
          isPlaying: true,
          sectionId: 'Intro',
          patternId: PATTERN_ID,
          ...fields,
        }),
      ),
  };
}

test("while stopped, a section's button plays from it", async () => {
  const { startPlayback } = await openSong();
  await pressButton('Play from Drop');
  expect(startPlayback).toHaveBeenCalledWith(
    expect.objectContaining({ source: { kind: 'song', sectionId: 'Drop' } }),
  );
});

test("while playing, a section's button queues it for the pattern's end", async () => {
  const { setCue, reportPlaying } = await openSong();
  reportPlaying();
  await pressButton('Cue Drop');
  expect(setCue).toHaveBeenCalledWith(DROP_CUE);
});

test('a pending cue counts the bars until it starts', async () => {
  const { reportPlaying } = await openSong();
  reportPlaying({ pendingCue: DROP_CUE });
  expect(screen.getByText('Starts in 1 bar')).toBeOnTheScreen();
});

test('a pending cue can be cancelled', async () => {
  const { setCue, reportPlaying } = await openSong();
  reportPlaying({ pendingCue: DROP_CUE });
  await pressButton('Cancel the cue of Drop');
  expect(setCue).toHaveBeenCalledWith(null);
});

test('any row of the playing pattern can be cued', async () => {
  const { setCue, reportPlaying } = await openSong();
  reportPlaying();
  await pressButton('Cue another row');
  await pressButton('Cue row 7');
  expect(setCue).toHaveBeenCalledWith({ kind: 'row', row: 7 });
});

test('a section moves without a drag', async () => {
  await openSong();
  await pressButton(/^Section 2: Drop/);
  await adjustControl('Position', 'decrement');
  expect(screen.getByText('Section 1 of 2')).toBeOnTheScreen();
});

test('more repeats lengthen the song', async () => {
  await openSong();
  await pressButton(/^Section 2: Drop/);
  await adjustControl('Repeats', 'increment');
  expect(screen.getByText('0:06 · 2 sections', { includeHiddenElements: true })).toBeOnTheScreen();
});
