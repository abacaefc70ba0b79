import fc from 'fast-check';

import { BUILT_IN_EFFECT_TYPES, type Project } from '@polyrow/project';

import { countRenderAllocations } from '../../dev/node-host';
import { buildEffect, buildStep, buildSynth, PATTERN_ID } from '../support/engine-projects';
import { runWithEngine, type TestEngine } from '../support/engine-rendering';
import { buildBusyProject } from '../support/engine-songs';
import { measurePeak } from '../support/signal-analysis';

type Action = (engine: TestEngine, choice: number) => unknown;

const pickItem = <Item>(items: readonly Item[], choice: number) => items[choice % items.length]!;

function createEditAction(applyEdit: (project: Project, choice: number) => unknown): Action {
  return (engine, choice) => engine.editProject((project) => void applyEdit(project, choice));
}

const ACTIONS: Action[] = [
  (engine, randomSeed) =>
    engine.playSong({ source: { kind: 'pattern', patternId: PATTERN_ID }, randomSeed }),
  (engine, choice) => engine.playSong({ startRow: choice % 20, countInBeats: choice % 2 }),
  (engine) => engine.stopPlayback(),
  (engine, row) => engine.setCue({ kind: 'row', row }),
  (engine, choice) => engine.setMetronomeEnabled(choice % 2 === 0),
  (engine, choice) => engine.setProbe({ kind: 'track', trackId: `track${choice % 4}` }),
  (engine, choice) => engine.setParameterHeld('track0', 'mixer.pan', choice % 2 === 0),
  (engine, note) => engine.startNote({ trackId: `track${note % 4}`, note, velocity: 100 }),
  (engine, note) => engine.stopNote(`track${note % 4}`, note),
  (engine) => engine.readStatus(),
  (engine, choice) => engine.exportFiles({ threadCount: 1 + (choice % 3), sampleRate: 8000 }),
  createEditAction((project, choice) => (project.bpm = 100 + choice)),
  createEditAction((project, choice) => pickItem(project.tracks, choice).fx.reverse()),
  createEditAction((project, choice) => pickItem(project.tracks, choice).fx.shift()),
  createEditAction((project, choice) => {
    const effect = buildEffect(pickItem(BUILT_IN_EFFECT_TYPES, choice));
    project.master.fx = [effect, ...project.master.fx.slice(0, 2)];
  }),
  createEditAction((project) => project.tracks.length > 1 && project.tracks.pop()),
  createEditAction((project) => project.tracks.reverse()),
  createEditAction((project, choice) => {
    const synth = buildSynth();
    project.instruments.push(synth);
    pickItem(project.tracks, choice).instrumentId = synth.id;
  }),
  createEditAction((project, choice) => {
    const step = buildStep(0, { notes: [40, 44, 47, 52, 56, 59] }, { RTRG: 2 * choice });
    project.patterns[0]!.cells[pickItem(project.tracks, choice).id] = [step];
  }),
];

test('a render call with every instrument and effect neither allocates nor frees', () =>
  runWithEngine(buildBusyProject(), (engine) => {
    engine.setProbe({ kind: 'master' });
    engine.setMetronomeEnabled(true);
    engine.playSong();

    expect(countRenderAllocations(48000)).toBe(0);
    expect(engine.readStatus().masterPeak[0]).toBeGreaterThan(0.1);
  }));

test('random edits, commands and exports during playback allocate nothing and stay finite', () => {
  const actionArbitrary = fc.record({
    action: fc.constantFrom(...ACTIONS),
    choice: fc.nat(127),
    frameCount: fc.integer({ min: 1, max: 1000 }),
  });
  const property = fc.asyncProperty(fc.array(actionArbitrary, { minLength: 40 }), (actions) =>
    runWithEngine(buildBusyProject(), async (engine) => {
      const channel = { kind: 'master' } as const;
      const capturing = engine.captureChannel({ channel, path: 'live.wav', isBarAligned: false });
      engine.playSong();
      for (const { action, choice, frameCount } of actions) {
        await action(engine, choice);
        expect(countRenderAllocations(frameCount)).toBe(0);
      }
      engine.stopCapture();
      await capturing;
      expect(Number.isFinite(measurePeak(engine.readAudio('live.wav').left))).toBe(true);
    }),
  );

  return fc.assert(property, { seed: 1, numRuns: Number(process.env.ENGINE_RUN_COUNT ?? 3) });
});
