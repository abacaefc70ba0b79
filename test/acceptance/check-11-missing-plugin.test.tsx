import { act, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import type { Services } from '@polyrow/contracts';
import { listPluginUses, parseProject, type Project } from '@polyrow/project';

import { buildProject, buildStep } from '../support/engine-projects';
import { MIX_REQUEST } from '../support/engine-rendering';
import { pressButton } from '../support/library-screen';
import { buildChopper, buildOrgan } from '../support/plugin-projects';
import { openProjectInApp, pressControl } from '../support/project-screen';
import { renderApp } from '../support/render-app';
import type { ScriptedFileSharing, TestFile } from '../support/scripted-file-exchange';
import { createRealEngineTestServices } from '../support/test-services';

const BANNER_TITLE = 'Plug-in not installed on this device';
/** Valid states of the two fake plug-ins, which differ from their defaults. */
const ORGAN_STATE = '3e8000003f00000000000000441600003f800000';
const CHOPPER_STATE = '000000003f19999a3f8000003f800000';

const original: Project = buildProject({
  tracks: [
    {
      name: 'Pad',
      instrument: buildOrgan({ stateBlob: ORGAN_STATE }),
      steps: [buildStep(0)],
      automation: [{ paramPath: 'instrument.level', points: [{ row: 0, value: 0.5 }] }],
      fx: [buildChopper({}, { stateBlob: CHOPPER_STATE })],
    },
  ],
  pluginPresets: [{ id: 'warm', name: 'Warm', componentId: 'aumu:orgn:Demo', stateBlob: 'AQID' }],
});

async function shareOpenProject(fileSharing: ScriptedFileSharing): Promise<TestFile> {
  await pressButton('Project menu');
  await pressButton(/^Share project/);
  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
  return fileSharing.sharedFiles[0]!;
}

function readArchivedProject(archive: TestFile): Project {
  return parseProject(JSON.parse(strFromU8(unzipSync(archive.bytes)['project.json']!)));
}

async function openOnDevice(archive: TestFile, hasPlugins: boolean) {
  await screen.unmountAsync();
  const services = createRealEngineTestServices();
  services.pluginControls.setPluginsRemoved(!hasPlugins);
  await renderApp(services);
  await act(() => services.fileSharing.openFile(archive));
  await screen.findByRole('button', { name: 'Project menu' });
  return services;
}

/** Shares the project from a device that has its plug-ins, and opens it on one that lacks them. */
async function transferProject() {
  const source = await openProjectInApp(original, createRealEngineTestServices());
  return openOnDevice(await shareOpenProject(source.fileSharing), false);
}

async function measureMixPeak({ audioEngine }: Pick<Services, 'audioEngine'>): Promise<number> {
  return (await act(() => audioEngine.exportAudio(MIX_REQUEST))).peak;
}

test('a banner and a silent placeholder appear, without an undo step', async () => {
  const device = await transferProject();

  expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
  await pressControl('tab', 'Sound');
  expect(await screen.findByText('Missing')).toBeOnTheScreen();
  expect(await measureMixPeak(device)).toBe(0);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('re-sharing keeps the original plug-in state, which plays where the plug-ins are', async () => {
  const device = await transferProject();
  await screen.findByText(BANNER_TITLE);

  const archive = await shareOpenProject(device.fileSharing);

  const shared = readArchivedProject(archive);
  expect(listPluginUses(shared)).toEqual(listPluginUses(original));
  expect(shared.tracks[0]?.automation).toEqual(original.tracks[0]?.automation);
  expect(shared.pluginPresets).toEqual(original.pluginPresets);
  expect(await measureMixPeak(await openOnDevice(archive, true))).toBeGreaterThan(0.4);
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('bypassing the placeholders makes the track audible and keeps their state', async () => {
  const device = await transferProject();
  await pressButton('Fix');

  await pressButton('Bypass Demo Organ');
  await pressButton('Bypass Demo Chopper');

  expect(await measureMixPeak(device)).toBeGreaterThan(0);
  const shared = readArchivedProject(await shareOpenProject(device.fileSharing));
  expect(listPluginUses(shared).map(({ plugin }) => plugin)).toEqual(
    listPluginUses(original).map(({ plugin }) => plugin),
  );
});
