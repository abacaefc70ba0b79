import type { PluginHealth } from '@polyrow/contracts';
import {
  createMacro,
  setPluginInstrumentBypass,
  storePluginState,
  type PluginRef,
} from '@polyrow/project';

import { FAKE_EFFECT_ID, FAKE_INSTRUMENT_ID } from '../../../dev/fakes/fake-plugin-controls';
import {
  buildConstantSampler,
  buildProject,
  buildStep,
  buildSynth,
} from '../../support/engine-projects';
import {
  findFirstDifference,
  MIX_PATH,
  renderProject,
  ROW_FRAMES,
  runWithEngine,
  SAMPLE_RATE,
  type TestEngine,
} from '../../support/engine-rendering';
import {
  buildChopper,
  buildOrgan,
  CHOPPER_INSTANCE_ID,
  ORGAN_INSTANCE_ID,
} from '../../support/plugin-projects';
import { measurePeak } from '../../support/signal-analysis';

const CHOPPER_ADDRESS = { instanceId: CHOPPER_INSTANCE_ID, componentId: FAKE_EFFECT_ID };

/** 0.5 through the plug-in, beside 0.125 on a track without it. */
function buildTwoTracks(fields: Partial<PluginRef> = {}) {
  const steps = [buildStep(0)];
  return buildProject({
    repeats: 4,
    tracks: [
      { instrument: buildConstantSampler(0.5), steps, fx: [buildChopper({}, fields)] },
      { instrument: buildConstantSampler(0.125), steps },
    ],
  });
}

function renderLevel(engine: TestEngine): number {
  return engine.renderAudio(ROW_FRAMES).left[ROW_FRAMES - 1]!;
}

function readHealth(engine: TestEngine): PluginHealth | undefined {
  let health: PluginHealth | undefined;
  engine.pluginHost.subscribeToStatus(({ instances }) => (health = instances[0]?.health))();
  return health;
}

/** Inverts the polarity in the plug-in's view, and resolves to the states before and after. */
async function invertInView(engine: TestEngine) {
  // A device renders all the time, which hands the stored values to the plug-in.
  engine.renderAudio(ROW_FRAMES);
  const before = await engine.pluginHost.takeSnapshot(CHOPPER_INSTANCE_ID);
  const closed = engine.pluginHost.showView(CHOPPER_INSTANCE_ID);
  engine.pluginControls.setViewInverted(true);
  engine.pluginControls.closeView();
  await closed;
  return { before, after: await engine.pluginHost.takeSnapshot(CHOPPER_INSTANCE_ID) };
}

describe('placeholders', () => {
  test('a missing effect silences its track and no other', async () => {
    const { left } = await renderProject(buildTwoTracks({ componentId: 'aufx:gone:Demo' }));

    expect(left[ROW_FRAMES]).toBe(0.125);
  });

  test('a bypassed missing effect passes the sound', async () => {
    const project = buildTwoTracks({ componentId: 'aufx:gone:Demo' });
    project.tracks[0]!.fx[0]!.bypass = true;

    expect((await renderProject(project)).left[ROW_FRAMES]).toBe(0.625);
  });

  test('a missing instrument is silent', async () => {
    const instrument = buildOrgan({ componentId: 'aumu:gone:Demo' });

    const { left } = await renderProject(
      buildProject({ tracks: [{ instrument, steps: [buildStep(0)] }] }),
    );

    expect(measurePeak(left)).toBe(0);
  });

  test('a bypassed missing instrument sounds like a new synth, without the plug-in’s lanes', async () => {
    const steps = [buildStep(0)];
    const instrument = buildOrgan({ componentId: 'aumu:gone:Demo' });
    const automation = [{ paramPath: 'instrument.level', points: [{ row: 0, value: 1 }] }];
    const expected = await renderProject(
      buildProject({ tracks: [{ instrument: buildSynth(), steps }] }),
    );

    await runWithEngine(
      buildProject({ tracks: [{ instrument, steps, automation }] }),
      async (engine) => {
        await engine.editProject((project) =>
          setPluginInstrumentBypass(project, ORGAN_INSTANCE_ID, true),
        );
        await engine.exportFiles();

        expect(measurePeak(expected.left)).toBeGreaterThan(0);
        expect(findFirstDifference(engine.readAudio(MIX_PATH).left, expected.left)).toBe(-1);
      },
    );
  });

  test('an installed plug-in plays although the file marks it unavailable', async () => {
    expect((await renderProject(buildTwoTracks({ available: false }))).left[ROW_FRAMES]).toBe(
      0.625,
    );
  });

  test('a plug-in that rejects its state fails instead of playing its defaults', () =>
    runWithEngine(buildTwoTracks({ stateBlob: 'AQID' }), (engine) => {
      engine.playSong();

      expect(renderLevel(engine)).toBe(0.125);
      expect(readHealth(engine)).toBe('failed');
    }));

  test('a crash during playback silences only that track', () =>
    runWithEngine(buildTwoTracks(), (engine) => {
      engine.playSong();
      expect(renderLevel(engine)).toBe(0.625);

      engine.pluginControls.crashPlugins();

      expect(renderLevel(engine)).toBe(0.125);
      expect(readHealth(engine)).toBe('crashed');
    }));

  test('a crashed plug-in gives no state', () =>
    runWithEngine(buildTwoTracks(), async (engine) => {
      engine.pluginControls.crashPlugins();

      await expect(engine.pluginHost.takeSnapshot(CHOPPER_INSTANCE_ID)).rejects.toMatchObject({
        code: 'pluginFailed',
      });
    }));

  test('a restarted plug-in has the project’s state', () =>
    runWithEngine(buildTwoTracks(), async (engine) => {
      const { after } = await invertInView(engine);
      await engine.editProject((project) => storePluginState(project, CHOPPER_ADDRESS, after));
      engine.pluginControls.crashPlugins();

      engine.pluginHost.restartPlaceholders();
      await engine.waitUntilReady();
      engine.playSong();

      expect(renderLevel(engine)).toBe(0.125 - 0.5);
    }));

  test('a plug-in recovers from a few render errors', () =>
    runWithEngine(buildTwoTracks(), (engine) => {
      engine.playSong();
      engine.pluginControls.setRenderFailing(true);
      expect(renderLevel(engine)).toBe(0.125);

      engine.pluginControls.setRenderFailing(false);

      expect(renderLevel(engine)).toBe(0.625);
    }));

  test('a plug-in fails after a second of render errors', () =>
    runWithEngine(buildTwoTracks(), (engine) => {
      engine.playSong();
      engine.pluginControls.setRenderFailing(true);

      engine.renderAudio(SAMPLE_RATE + ROW_FRAMES);

      expect(readHealth(engine)).toBe('failed');
    }));

  test('an export fails if it would lack a plug-in that playback has', () =>
    runWithEngine(buildTwoTracks(), async (engine) => {
      engine.pluginControls.setStartFailing(true);

      await expect(engine.exportFiles()).rejects.toMatchObject({ code: 'pluginFailed' });
      expect(() => engine.readAudio(MIX_PATH)).toThrow(/ENOENT/);
    }));
});

describe('state', () => {
  test('the defaults list the parameters with their values', () =>
    runWithEngine(buildTwoTracks(), async (engine) => {
      const { parameters } = await engine.pluginHost.readDefaults(FAKE_INSTRUMENT_ID);

      expect(parameters.map(({ id }) => id)).toEqual(['level', 'overtone', 'interval', 'release']);
      expect(parameters[3]).toMatchObject({ value: 20, unit: 'ms', curve: 'exponential' });
    }));

  test('an export has the state that was edited in the view', () =>
    runWithEngine(buildTwoTracks(), async (engine) => {
      const { after } = await invertInView(engine);
      await engine.editProject((project) => storePluginState(project, CHOPPER_ADDRESS, after));

      await engine.exportFiles();

      expect(engine.readAudio(MIX_PATH).left[ROW_FRAMES]).toBe(0.125 - 0.5);
    }));

  test('an earlier state returns to the running plug-in', () =>
    runWithEngine(buildTwoTracks(), async (engine) => {
      const { before, after } = await invertInView(engine);
      await engine.editProject((project) => storePluginState(project, CHOPPER_ADDRESS, after));

      await engine.editProject((project) => storePluginState(project, CHOPPER_ADDRESS, before));
      engine.playSong();

      expect(renderLevel(engine)).toBe(0.625);
    }));

  test('storing a snapshot does not revert later edits in the view', () =>
    runWithEngine(buildTwoTracks(), async (engine) => {
      engine.playSong();
      renderLevel(engine);
      const closed = engine.pluginHost.showView(CHOPPER_INSTANCE_ID);
      const snapshot = await engine.pluginHost.takeSnapshot(CHOPPER_INSTANCE_ID);
      engine.pluginControls.setViewInverted(true);

      await engine.editProject((project) => storePluginState(project, CHOPPER_ADDRESS, snapshot));

      expect(renderLevel(engine)).toBe(0.125 - 0.5);
      engine.pluginControls.closeView();
      await closed;
    }));

  test('a macro still controls its parameter after a preset is loaded', () => {
    const project = buildTwoTracks();
    const macro = { ...createMacro(0), targetParam: 'fx.chopper.gain', min: 0, max: 1, value: 0.5 };
    project.tracks[0]!.macros[0] = macro;
    return runWithEngine(project, async (engine) => {
      engine.playSong();
      engine.renderAudio(2 * ROW_FRAMES);

      const snapshot = await engine.pluginHost.loadFactoryPreset(CHOPPER_INSTANCE_ID, 0);
      await engine.editProject((draft) => storePluginState(draft, CHOPPER_ADDRESS, snapshot));

      expect(renderLevel(engine)).toBeCloseTo(0.125 + 0.25, 5);
    });
  });
});
