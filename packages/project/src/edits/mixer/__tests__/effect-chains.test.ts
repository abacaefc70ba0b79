import {
  addAutomationLane,
  addEffect,
  assignMacro,
  copyEffect,
  duplicateEffect,
  EFFECT_LIMIT_HINT,
  getChannel,
  loadEffectPreset,
  moveEffect,
  removeEffect,
  setEffectSidechain,
  type BuiltInEffectType,
  type ChannelRef,
} from '../../..';
import { createMinimalProject } from '../../../../../../test/support/minimal-project';

const RETURN_A: ChannelRef = { kind: 'return', returnIndex: 0 };
const MASTER: ChannelRef = { kind: 'master' };

/** The track's slots have the ids "slot0", "slot1" and so on. */
function createChain(...types: BuiltInEffectType[]) {
  const { project, track } = createMinimalProject();
  const channel: ChannelRef = { kind: 'track', trackId: track.id };
  types.forEach((type, index) => addEffect(project, { channel, slotId: `slot${index}` }, type));
  const listTypes = (listed: ChannelRef = channel) =>
    getChannel(project, listed).fx.map(({ type }) => type);
  return { project, track, channel, listTypes, first: { channel, slotId: 'slot0' } };
}

const createFullChain = () => createChain(...Array<BuiltInEffectType>(8).fill('eq'));

test('an effect is added at the end of the chain', () => {
  expect(createChain('eq', 'delay').listTypes()).toEqual(['eq', 'delay']);
});

test('an effect on the master goes before its closing limiter', () => {
  const { project, listTypes } = createChain();
  addEffect(project, { channel: MASTER, slotId: 'new' }, 'tape');
  expect(listTypes(MASTER)).toEqual(['tape', 'limiter']);
});

test('a reverb on a return starts fully wet', () => {
  const { project } = createChain();
  addEffect(project, { channel: RETURN_A, slotId: 'new' }, 'space');
  expect(project.returns[0].fx[0].params).toEqual({ mix: 1 });
});

test('a ninth effect is refused', () => {
  const { project, channel } = createFullChain();
  expect(() => addEffect(project, { channel, slotId: 'new' }, 'eq')).toThrow(EFFECT_LIMIT_HINT);
});

test('a duplicate in a full chain is refused', () => {
  const { project, first } = createFullChain();
  expect(() => duplicateEffect(project, first, 'copy')).toThrow(EFFECT_LIMIT_HINT);
});

test('a copy into a full chain is refused', () => {
  const { project, channel } = createFullChain();
  const limiter = { channel: MASTER, slotId: project.master.fx[0].id };
  expect(() => copyEffect(project, limiter, { channel, slotId: 'copy' })).toThrow(
    EFFECT_LIMIT_HINT,
  );
});

test('a duplicate follows its source', () => {
  const { project, track, first } = createChain('delay', 'eq');
  duplicateEffect(project, first, 'copy');
  expect(track.fx.map(({ id }) => id)).toEqual(['slot0', 'copy', 'slot1']);
});

test('a copy keeps its values when the source changes', () => {
  const { project, track, first } = createChain('tape');
  track.fx[0].params.drive = 12;
  copyEffect(project, first, { channel: RETURN_A, slotId: 'copy' });
  track.fx[0].params.drive = 3;
  expect(project.returns[0].fx[0].params).toEqual({ drive: 12 });
});

test('a copy onto its own sidechain track listens to its input instead', () => {
  const { project, track, channel } = createChain();
  const source = { channel: MASTER, slotId: 'source' };
  addEffect(project, source, 'compressor');
  setEffectSidechain(project, source, track.id);
  copyEffect(project, source, { channel, slotId: 'copy' });
  expect(track.fx[0].sidechainTrackId).toBeNull();
});

test('moving an effect reorders the chain', () => {
  const { project, channel, listTypes } = createChain('eq', 'tape', 'delay');
  moveEffect(project, channel, 0, 2);
  expect(listTypes()).toEqual(['tape', 'delay', 'eq']);
});

test('removing an effect removes only its own lanes', () => {
  const { project, track, first } = createChain('delay', 'tape');
  addAutomationLane(project, track.id, 'fx.slot0.mix');
  addAutomationLane(project, track.id, 'fx.slot1.drive');
  removeEffect(project, first);
  expect(track.automation.map(({ paramPath }) => paramPath)).toEqual(['fx.slot1.drive']);
});

test('removing an effect unassigns its macros', () => {
  const { project, track, first } = createChain('delay');
  assignMacro(project, track.id, 0, 'fx.slot0.mix');
  removeEffect(project, first);
  expect(track.macros[0].targetParam).toBe('');
});

test('a preset resets the parameters that it leaves out', () => {
  const { project, track, first } = createChain('delay');
  track.fx[0].params.duck = 1;
  loadEffectPreset(project, first, { feedback: 0.7 });
  expect(track.fx[0].params).toEqual({ feedback: 0.7 });
});

test('a preset on a return stays fully wet', () => {
  const { project } = createChain();
  const address = { channel: RETURN_A, slotId: 'new' };
  addEffect(project, address, 'delay');
  loadEffectPreset(project, address, { mix: 0.2 });
  expect(project.returns[0].fx[0].params).toEqual({ mix: 1 });
});
