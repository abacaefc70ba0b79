import { EFFECT_CATALOG, type ParameterTarget } from '@polyrow/project';

const RETURN_NAMES = ['Return A', 'Return B'];

/** Names what a parameter belongs to: "Instrument", "Delay", "Return A · Space". */
export function describeTargetOwner({ owner }: ParameterTarget): string {
  switch (owner.kind) {
    case 'instrument':
      return 'Instrument';
    case 'mixer':
      return 'Mixer';
    case 'macro':
      return 'Macros';
    case 'effect': {
      const { slot, channel } = owner;
      const effectName =
        slot.type === 'plugin' ? (slot.plugin?.name ?? 'Plug-in') : EFFECT_CATALOG[slot.type].name;
      if (channel.kind === 'track') return effectName;
      return `${channel.kind === 'master' ? 'Master' : RETURN_NAMES[channel.returnIndex]} · ${effectName}`;
    }
  }
}

/** Names a parameter among all of a track's: "Cutoff", "Delay mix". */
export function describeTarget(target: ParameterTarget): string {
  const { label } = target.definition;
  return target.owner.kind === 'effect'
    ? `${describeTargetOwner(target)} ${label.toLowerCase()}`
    : label;
}

/** Two effects of one type have the same name but different keys. */
export function getTargetOwnerKey({ owner }: ParameterTarget): string {
  return owner.kind === 'effect' ? `fx.${owner.slot.id}` : owner.kind;
}
