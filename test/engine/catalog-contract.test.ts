import {
  BUILT_IN_EFFECT_TYPES,
  listEffectParameters,
  listInstrumentParameters,
  SYNTH_PARAMETERS,
  type SynthEngine,
} from '@polyrow/project';

import { loadHybridObject } from '../../dev/node-host';
import { buildEffect, buildSampler, buildSynth } from '../support/engine-projects';

const nativeEngine = loadHybridObject('AudioEngine');

const listIds = (definitions: readonly { id: string }[]) => definitions.map(({ id }) => id);

test('the sampler has the parameters of the catalog, in its order', () => {
  expect(nativeEngine.getInstrumentParameterIds('sampler')).toEqual(
    listIds(listInstrumentParameters(buildSampler([]))),
  );
});

test.each(Object.keys(SYNTH_PARAMETERS) as SynthEngine[])(
  'the %s synth has the parameters of the catalog, in its order',
  (engine) => {
    expect(nativeEngine.getInstrumentParameterIds(engine)).toEqual(
      listIds(listInstrumentParameters(buildSynth({ engine }))),
    );
  },
);

test.each(BUILT_IN_EFFECT_TYPES)(
  'the %s effect has the parameters of the catalog, in its order',
  (type) => {
    expect(nativeEngine.getEffectParameterIds(type)).toEqual(
      listIds(listEffectParameters(buildEffect(type))),
    );
  },
);
