import {
  createEffectSlot,
  EFFECT_CATALOG,
  listSynthParameters,
  MACRO_ENGINES,
  SYNTH_PRESETS,
  type BuiltInEffectType,
  type FxSlot,
  type ParameterDefinition,
  type SynthEngine,
  type SynthState,
} from '@polyrow/project';

/** Parameter values by id. A choice is given by its label. */
export type Settings = Record<string, number | string>;

export type Effect = Omit<FxSlot, 'id'>;

/** Throws for an unknown id or a value out of range, which the engine would ignore or clamp. */
function resolveSettings(definitions: readonly ParameterDefinition[], settings: Settings) {
  const entries = Object.entries(settings).map(([id, setting]) => {
    const definition = definitions.find((candidate) => candidate.id === id);
    if (definition === undefined) throw new Error(`Unknown parameter id="${id}"`);
    const value = typeof setting === 'number' ? setting : definition.options?.indexOf(setting);
    if (value === undefined || value < definition.min || value > definition.max)
      throw new Error(`Parameter id="${id}" does not accept value=${setting}`);
    return [id, value] as const;
  });
  return Object.fromEntries(entries);
}

function applySettings(state: SynthState, settings: Settings): SynthState {
  const params = resolveSettings(listSynthParameters(state), settings);
  return { ...state, params: { ...state.params, ...params } };
}

export function defineSynth(engine: SynthEngine, settings: Settings): SynthState {
  return applySettings({ engine, engineIndex: 0, params: {} }, settings);
}

/** controls are the engine's three knobs, in the order of MACRO_ENGINES. */
export function defineMacroSynth(
  engineName: string,
  [control1, control2, control3]: readonly [number, number, number],
  settings: Settings = {},
): SynthState {
  const engineIndex = MACRO_ENGINES.findIndex(({ name }) => name === engineName);
  if (engineIndex < 0) throw new Error(`Unknown macro engineName="${engineName}"`);
  const state: SynthState = { engine: 'macro', engineIndex, params: {} };
  return applySettings(state, { control1, control2, control3, ...settings });
}

export function getPreset(presetName: string, overrides: Settings = {}): SynthState {
  const preset = SYNTH_PRESETS.find(({ name }) => name === presetName);
  if (preset === undefined) throw new Error(`Unknown synth presetName="${presetName}"`);
  return applySettings(preset.state, overrides);
}

export function defineEffect(type: BuiltInEffectType, settings: Settings): Effect {
  const params = resolveSettings(EFFECT_CATALOG[type].parameters, settings);
  return createEffectSlot({ id: type, type, params });
}

/** The catalog's default EQ is a gentle smile; this one starts flat. */
export function defineEq(settings: Settings): Effect {
  return defineEffect('eq', {
    lowGain: 0,
    lowMidGain: 0,
    highMidGain: 0,
    highGain: 0,
    ...settings,
  });
}

/** Slot ids are "<channelId>-<type>", so a chain holds each type once. */
export function createEffectChain(channelId: string, effects: readonly Effect[]): FxSlot[] {
  return effects.map((effect) => ({ ...effect, id: `${channelId}-${effect.type}` }));
}
