import { screen } from '@testing-library/react-native';

import { ServiceError } from '@polyrow/contracts';

import { buildProject, buildSynth } from '../../../../../../test/support/engine-projects';
import { pressButton } from '../../../../../../test/support/library-screen';
import { openProjectInApp } from '../../../../../../test/support/project-screen';
import { createTestServices } from '../../../../../../test/support/test-services';

const RESULT = { frameCount: 48000, sampleRate: 48000, peak: 0.5, outcome: 'complete' };

async function startExport(exportAudio) {
  const services = await openProjectInApp(
    buildProject({ tracks: [{ instrument: buildSynth() }] }),
    createTestServices(),
  );
  jest.spyOn(services.audioEngine, 'exportAudio').mockImplementation(exportAudio);
  await pressButton('Project menu');
  await pressButton(/^Export audio/);
  await pressButton(/^Export the mix/);
  return services;
}

test('a peak above full scale shows the clipping notice', async () => {
  await startExport(async () => ({ ...RESULT, peak: 2 }));
  expect(await screen.findByText('The audio clips')).toBeOnTheScreen();
  expect(screen.getByText(/peak 6.0 dB/)).toBeOnTheScreen();
});

test('a full disk says where the export stopped and offers what was written', async () => {
  const { fileSharing } = await startExport(async () => ({ ...RESULT, outcome: 'storageFull' }));
  expect(await screen.findByText(/The export stopped at 0:01/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share Mix' })).toBeOnTheScreen();
  expect(fileSharing.sharedFiles).toEqual([]);
});

test('cancelling returns to the options and shares nothing', async () => {
  const { fileSharing } = await startExport(
    (_request, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new ServiceError('cancelled'))),
      ),
  );
  await pressButton('Cancel export');
  expect(await screen.findByRole('button', { name: /^Export the mix/ })).toBeOnTheScreen();
  expect(fileSharing.sharedFiles).toEqual([]);
});
