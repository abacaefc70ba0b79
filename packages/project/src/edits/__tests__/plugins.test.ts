import { createProject, parseProject, type PluginParameter, type PluginRef } from '../../model';
import {
  addAutomationLane,
  assignMacro,
  removeDanglingTargets,
  setParameterValue,
} from '../automation';
import {
  addPluginPreset,
  insertPluginEffect,
  insertPluginInstrument,
  storePluginState,
} from '../plugins';

const CUTOFF: PluginParameter = {
  id: 'filter.cutoff',
  label: 'Cutoff',
  min: 20,
  max: 20000,
  defaultValue: 1000,
  unit: 'hz',
  curve: 'exponential',
  value: 1000,
};
const ADDRESS = { instanceId: 'instrument.keys', componentId: 'aumu:keys:Test' };
const CUTOFF_PATH = 'instrument.filter.cutoff';

function buildPlugin(fields: Partial<PluginRef> = {}): PluginRef {
  const { componentId } = ADDRESS;
  const parameters = [{ ...CUTOFF }];
  return { componentId, name: 'Keys', stateBlob: 'AQID', available: true, parameters, ...fields };
}

function buildSong(fields?: Partial<PluginRef>) {
  let idCount = 0;
  const createId = () => `00000000-0000-4000-8000-${String(idCount++).padStart(12, '0')}`;
  const project = createProject('Song', createId, new Date(0));
  const track = project.tracks[0]!;
  const plugin = buildPlugin(fields);
  insertPluginInstrument(project, { trackId: track.id, instrumentId: 'keys' }, plugin);
  return { project, track, plugin };
}

test('a knob changes the stored value and leaves the state alone', () => {
  const { project, track, plugin } = buildSong();

  setParameterValue(project, track.id, CUTOFF_PATH, 440);

  expect(plugin).toMatchObject({ stateBlob: 'AQID', parameters: [{ value: 440 }] });
});

test('the lanes and macros of a missing plug-in are not dangling', () => {
  const { project, track } = buildSong({ available: false });
  addAutomationLane(project, track.id, CUTOFF_PATH);
  assignMacro(project, track.id, 0, CUTOFF_PATH);

  removeDanglingTargets(project);

  expect([track.automation[0]?.paramPath, track.macros[0]?.targetParam]).toEqual([
    CUTOFF_PATH,
    CUTOFF_PATH,
  ]);
});

test('the lanes of plug-ins that list no parameters are not dangling', () => {
  const { project, track } = buildSong({ parameters: undefined });
  const address = { channel: { kind: 'master' }, slotId: 'verb' } as const;
  insertPluginEffect(project, address, buildPlugin({ parameters: undefined }));
  addAutomationLane(project, track.id, CUTOFF_PATH);
  addAutomationLane(project, track.id, 'fx.verb.size');

  removeDanglingTargets(project);

  expect(track.automation).toHaveLength(2);
});

test('replacing an effect keeps its position and removes its lanes', () => {
  const { project, track } = buildSong();
  const channel = { kind: 'track', trackId: track.id } as const;
  for (const slotId of ['first', 'second'])
    insertPluginEffect(project, { channel, slotId }, buildPlugin());
  addAutomationLane(project, track.id, 'fx.first.filter.cutoff');

  insertPluginEffect(
    project,
    { channel, slotId: 'first' },
    buildPlugin({ name: 'New', parameters: [] }),
  );

  expect(track.fx.map((slot) => slot.plugin?.name)).toEqual(['New', 'Keys']);
  expect(track.automation).toEqual([]);
});

test('a snapshot does not store the momentary value of an automated parameter', () => {
  const { project, track, plugin } = buildSong();
  addAutomationLane(project, track.id, CUTOFF_PATH);

  storePluginState(project, ADDRESS, { stateBlob: 'BAUG', parameters: [{ ...CUTOFF, value: 50 }] });

  expect(plugin).toMatchObject({ stateBlob: 'BAUG', parameters: [{ value: 1000 }] });
});

test('a snapshot of a plug-in that has been replaced changes nothing', () => {
  const { project, plugin } = buildSong({ componentId: 'aumu:othr:Test' });

  storePluginState(project, ADDRESS, { stateBlob: 'BAUG', parameters: [] });

  expect(plugin.stateBlob).toBe('AQID');
});

test('a second preset with the same name gets a number', () => {
  const { project } = buildSong();

  for (const id of ['a', 'b'])
    addPluginPreset(project, ADDRESS, { id, name: 'Warm', stateBlob: '' });

  expect(project.pluginPresets.map(({ name }) => name)).toEqual(['Warm', 'Warm 2']);
});

test('a parameter without a range makes the file invalid', () => {
  const { project } = buildSong({ parameters: [{ ...CUTOFF, max: CUTOFF.min }] });

  expect(() => parseProject(project)).toThrow(/min must be less than max/);
});
