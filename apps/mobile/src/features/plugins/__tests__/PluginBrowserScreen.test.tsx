import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildProject, buildSynth } from '../../../../../../test/support/engine-projects';
import { pressButton } from '../../../../../../test/support/library-screen';
import { buildChopper, buildOrgan } from '../../../../../../test/support/plugin-projects';
import { openProjectInApp, pressControl } from '../../../../../../test/support/project-screen';
import {
  createRealEngineTestServices,
  createTestServices,
  type TestServices,
} from '../../../../../../test/support/test-services';

async function openEffectBrowser(services: TestServices<never>) {
  await openProjectInApp(buildProject({ tracks: [{ instrument: buildSynth() }] }), services);
  await pressControl('tab', 'Mixer');
  await pressButton('Add effect');
  await pressButton('Plug-ins');
}

async function openSongWithMissingEffect() {
  const fx = [buildChopper({}, { componentId: 'aufx:gone:Demo', name: 'Valley Verb' })];
  const project = buildProject({ tracks: [{ instrument: buildSynth(), fx }] });
  await openProjectInApp(project, createRealEngineTestServices());
  await pressButton('Fix');
}

test('Android says that it has no plug-ins', async () => {
  await openEffectBrowser(createTestServices());

  expect(await screen.findByText('Android has no plug-in standard')).toBeOnTheScreen();
});

test('a list that cannot be read offers to try again', async () => {
  const services = createRealEngineTestServices();
  jest.spyOn(services.pluginHost, 'readCatalog').mockRejectedValueOnce(new Error('Busy'));
  await openEffectBrowser(services);

  await pressButton('Try again');

  expect(await screen.findByText('Demo Chopper')).toBeOnTheScreen();
});

test('the search counts the matches of each kind', async () => {
  await openEffectBrowser(createRealEngineTestServices());
  await pressButton('Search');

  await fireEventAsync.changeText(screen.getByPlaceholderText('Search plug-ins'), 'preview ORG');

  expect(screen.getByText('Instruments · 1')).toBeOnTheScreen();
  expect(screen.getByText('No effects match')).toBeOnTheScreen();
});

test('bypassing a missing effect ends its banner', async () => {
  await openSongWithMissingEffect();

  await pressButton('Bypass Valley Verb');

  expect(screen.queryByText('Plug-in not installed on this device')).toBeNull();
});

test('replacing a missing effect opens the new one in its slot', async () => {
  await openSongWithMissingEffect();

  await pressButton('Replace Valley Verb');
  await pressButton('Insert Demo Chopper');

  expect(await screen.findByText('Track 1 · effect 1 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Demo Chopper on')).toBeOnTheScreen();
});

test('on Android, a missing instrument is replaced with a built-in synth', async () => {
  await openProjectInApp(
    buildProject({ tracks: [{ instrument: buildOrgan() }] }),
    createTestServices(),
  );
  await pressButton('Fix');
  await pressButton('Replace Demo Organ');

  await pressButton('Use a built-in synth');

  expect(screen.queryByText('Plug-in not installed on this device')).toBeNull();
  expect(screen.queryByText('Android has no plug-in standard')).toBeNull();
});

test('a bypassed instrument that is installed can be turned on', async () => {
  const instrument = { ...buildOrgan(), bypass: true };
  await openProjectInApp(
    buildProject({ tracks: [{ instrument }] }),
    createRealEngineTestServices(),
  );
  await pressControl('tab', 'Sound');

  await pressButton('Turn on');

  expect(await screen.findByRole('button', { name: 'Open view' })).toBeOnTheScreen();
});
