import type { BuiltInEffectType, ChannelRef, ParameterValues } from '@polyrow/project';

/** What every part of an effect's editor receives. */
export interface EffectProps {
  channel: ChannelRef;
  /** The track that holds the effect's lanes and macros. */
  trackId: string;
  slotId: string;
  type: BuiltInEffectType;
  /** Every parameter, as its knob shows it. */
  params: ParameterValues;
  color: string;
}
