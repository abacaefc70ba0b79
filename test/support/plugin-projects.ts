import {
  createEffectSlot,
  getPluginInstanceId,
  type FxSlot,
  type Instrument,
  type PluginParameter,
  type PluginRef,
} from '@polyrow/project';

import { FAKE_EFFECT_ID, FAKE_INSTRUMENT_ID } from '../../dev/fakes/fake-plugin-controls';

/** The latencies that dev/node-host/cpp/FakeInstrument.cpp and FakeEffect.cpp report. */
export const ORGAN_LATENCY_FRAMES = 200;
export const CHOPPER_LATENCY_FRAMES = 300;

export const ORGAN_INSTANCE_ID = getPluginInstanceId('instrument', 'organ');
export const CHOPPER_INSTANCE_ID = getPluginInstanceId('fx', 'chopper');

function buildParameters(values: Record<string, number>): PluginParameter[] {
  return Object.entries(values).map(([id, value]) => ({
    id,
    label: id,
    min: 0,
    max: 1,
    defaultValue: value,
    unit: 'percent',
    curve: 'linear',
    value,
  }));
}

/** The fake instrument: at full velocity, a cosine with an amplitude of 0.25. */
export function buildOrgan(fields: Partial<PluginRef> = {}): Instrument {
  return {
    id: 'organ',
    name: 'Organ',
    presetName: null,
    bypassTrackEffects: false,
    type: 'plugin',
    state: {
      componentId: FAKE_INSTRUMENT_ID,
      name: 'Demo Organ',
      stateBlob: '',
      available: true,
      parameters: buildParameters({ level: 0.25 }),
      ...fields,
    },
  };
}

/** The fake effect. Without values, it only delays the sound by its latency. */
export function buildChopper(
  values: Partial<Record<'depth' | 'echo' | 'gain', number>> = {},
  fields: Partial<PluginRef> = {},
): FxSlot {
  const plugin = {
    componentId: FAKE_EFFECT_ID,
    name: 'Demo Chopper',
    stateBlob: '',
    available: true,
    parameters: buildParameters({ depth: 0, echo: 0, gain: 1, ...values }),
    ...fields,
  };
  return createEffectSlot({ id: 'chopper', type: 'plugin', plugin });
}
