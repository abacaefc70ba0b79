import type { CompiledChannel, CompiledEffect } from '@polyrow/contracts';
import {
  getEffectParameterValue,
  getParameterValue,
  getPluginInstanceId,
  getSlotPlugin,
  listEffectParameters,
  MIXER_PARAMETERS,
  type Bus,
  type FxSlot,
  type MixerParameterId,
  type Track,
} from '@polyrow/project';

import { compilePlugin } from './compile-plugin';

/** The order of CompiledChannel.fader. */
export const FADER_PARAMETER_IDS: readonly MixerParameterId[] = [
  'volumeDb',
  'pan',
  'sendA',
  'sendB',
];

function compileEffect(slot: FxSlot): CompiledEffect {
  const values = listEffectParameters(slot).map((definition) =>
    getEffectParameterValue(slot, definition),
  );
  const plugin = getSlotPlugin(slot);
  return {
    id: slot.id,
    type: slot.type,
    parameters: new Float32Array(values),
    sidechainTrackId: slot.sidechainTrackId,
    ...(plugin && { plugin: compilePlugin(getPluginInstanceId('fx', slot.id), plugin) }),
  };
}

function hasProcessor(slot: FxSlot): boolean {
  return !slot.bypass && (slot.type !== 'plugin' || slot.plugin !== null);
}

/** A bus has no pan and no sends. */
export function compileChannel(channel: Bus & Partial<Track>): CompiledChannel {
  const { fx, volumeDb, pan = 0, sendA = 0, sendB = 0 } = channel;
  const faderValues = FADER_PARAMETER_IDS.map((id) =>
    getParameterValue(MIXER_PARAMETERS[id], { volumeDb, pan, sendA, sendB }),
  );
  return {
    effects: fx.filter(hasProcessor).map(compileEffect),
    fader: new Float32Array(faderValues),
  };
}
