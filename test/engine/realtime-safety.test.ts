import fc from 'fast-check';

import { countRenderAllocations } from '../../dev/node-host';
import { PROJECT_EDITS, type ProjectEdit } from '../support/engine-edits';
import { PATTERN_ID } from '../support/engine-projects';
import { runWithEngine, type TestEngine } from '../support/engine-rendering';
import { buildBusyProject } from '../support/engine-songs';
import { measurePeak } from '../support/signal-analysis';

type Action = (engine: TestEngine, choice: number) => unknown;

function createEditAction(applyEdit: ProjectEdit): Action {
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
  ...PROJECT_EDITS.map(createEditAction),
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

  return fc.assert(property, { seed: 1, numRuns: 3 });
});
