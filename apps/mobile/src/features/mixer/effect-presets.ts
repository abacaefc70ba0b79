import {
  adaptParamsToChannel,
  EFFECT_CATALOG,
  EFFECT_PRESETS,
  getParameterValue,
  type BuiltInEffectType,
  type ChannelRef,
  type PresetState,
} from '@polyrow/project';

export interface NamedPreset {
  name: string;
  state: PresetState<'fx'>;
}

/** The first one restores the catalog's defaults. */
export function listFactoryPresets(type: BuiltInEffectType): NamedPreset[] {
  return [{ name: 'Default', params: {} }, ...EFFECT_PRESETS[type]].map(({ name, params }) => ({
    name,
    state: { type, params },
  }));
}

/** A slot does not store its preset, so the name is that of the first preset with equal values. */
export function findPresetName(
  presets: readonly NamedPreset[],
  { type, params }: PresetState<'fx'>,
  channel: ChannelRef,
): string | null {
  const isLoaded = ({ state }: NamedPreset) => {
    const presetParams = adaptParamsToChannel(type, state.params, channel);
    return EFFECT_CATALOG[type].parameters.every(
      (definition) =>
        getParameterValue(definition, presetParams) === getParameterValue(definition, params),
    );
  };
  return presets.find((preset) => preset.state.type === type && isLoaded(preset))?.name ?? null;
}
