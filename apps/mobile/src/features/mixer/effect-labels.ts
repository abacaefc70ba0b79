import { EFFECT_CATALOG, type FxSlot } from '@polyrow/project';
import type { GlyphName } from '@polyrow/ui';

export const EFFECT_GLYPHS: Record<FxSlot['type'], GlyphName> = {
  eq: 'equalizer',
  filter: 'lowPass',
  compressor: 'compressor',
  limiter: 'limiter',
  gate: 'gate',
  transient: 'transient',
  saturation: 'saturation',
  tape: 'reels',
  vinyl: 'disc',
  lofi: 'steps',
  chorus: 'stereo',
  phaser: 'sines',
  delay: 'echoes',
  space: 'reverb',
  ambientReverb: 'partials',
  granular: 'grains',
  plugin: 'cube',
};

export function getEffectName(slot: FxSlot, length: 'name' | 'shortName' = 'name'): string {
  if (slot.type === 'plugin') return slot.plugin?.name ?? 'Plug-in';
  return EFFECT_CATALOG[slot.type][length];
}
