import type { CompiledChannel, CompiledEffect } from '@polyrow/contracts';
import {
  getParameterValue,
  listEffectParameters,
  MIXER_PARAMETERS,
  type Bus,
  type FxSlot,
  type MixerParameterId,
  type Track,
} from '@polyrow/project';

/** The order of CompiledChannel.fader. */
export const FADER_PARAMETER_IDS: readonly MixerParameterId[] = [
  'volumeDb',
  'pan',
  'sendA',
  'sendB',
];

function compileEffect(slot: FxSlot): CompiledEffect {
  const values = listEffectParameters(slot).map((definition) =>
    getParameterValue(definition, slot.params),
  );
  return {
    id: slot.id,
    type: slot.type,
    parameters: new Float32Array(values),
    sidechainTrackId: slot.sidechainTrackId,
  };
}

/** A bus has no pan and no sends. */
export function compileChannel(channel: Bus & Partial<Track>): CompiledChannel {
  const { fx, volumeDb, pan = 0, sendA = 0, sendB = 0 } = channel;
  const faderValues = FADER_PARAMETER_IDS.map((id) =>
    getParameterValue(MIXER_PARAMETERS[id], { volumeDb, pan, sendA, sendB }),
  );
  return {
    effects: fx.filter((slot) => !slot.bypass && slot.type !== 'plugin').map(compileEffect),
    fader: new Float32Array(faderValues),
  };
}
