import {
  createEffectSlot,
  getById,
  getChannel,
  LIMITS,
  type BuiltInEffectType,
  type ChannelRef,
  type FxSlot,
  type Project,
} from '../../model';
import { EFFECT_CATALOG, type ParameterValues } from '../../parameters';
import { removeDanglingTargets } from '../automation';
import { EditRefusedError } from '../edit-refused-error';
import { cloneData, getIndexById, moveListItem } from '../list-edits';

export const EFFECT_LIMIT_HINT = `A chain holds up to ${LIMITS.effectCount} effects.`;

export interface SlotAddress {
  channel: ChannelRef;
  slotId: string;
}

function getSlot(project: Project, { channel, slotId }: SlotAddress): FxSlot {
  return getById(getChannel(project, channel).fx, slotId);
}

function insertSlot(project: Project, channel: ChannelRef, slot: FxSlot, index: number): void {
  const { fx } = getChannel(project, channel);
  if (fx.length >= LIMITS.effectCount) throw new EditRefusedError(EFFECT_LIMIT_HINT);
  fx.splice(index, 0, slot);
}

/** The master's closing limiter stays last, so that a new effect cannot push peaks past it. */
function getAppendIndex(project: Project, channel: ChannelRef): number {
  const { fx } = getChannel(project, channel);
  const hasClosingLimiter = channel.kind === 'master' && fx[fx.length - 1]?.type === 'limiter';
  return hasClosingLimiter ? fx.length - 1 : fx.length;
}

export function appendEffectSlot(project: Project, channel: ChannelRef, slot: FxSlot): void {
  insertSlot(project, channel, slot, getAppendIndex(project, channel));
}

/** A return is heard beside the dry tracks, so a send effect on it carries no dry signal. */
export function adaptParamsToChannel(
  type: FxSlot['type'],
  params: ParameterValues,
  channel: ChannelRef,
): Record<string, number> {
  const isSendEffect = type !== 'plugin' && EFFECT_CATALOG[type].isSendEffect;
  return channel.kind === 'return' && isSendEffect ? { ...params, mix: 1 } : { ...params };
}

export function addEffect(project: Project, address: SlotAddress, type: BuiltInEffectType): void {
  const { channel, slotId } = address;
  const params = adaptParamsToChannel(type, {}, channel);
  const slot = createEffectSlot({ id: slotId, type, params });
  appendEffectSlot(project, channel, slot);
}

/** The copy follows its source in the chain. Lanes and macros keep addressing the source. */
export function duplicateEffect(project: Project, source: SlotAddress, copyId: string): void {
  const sourceIndex = getIndexById(getChannel(project, source.channel).fx, source.slotId);
  const copy = { ...cloneData(getSlot(project, source)), id: copyId };
  insertSlot(project, source.channel, copy, sourceIndex + 1);
}

export function copyEffect(project: Project, source: SlotAddress, target: SlotAddress): void {
  const { channel, slotId } = target;
  const copy = { ...cloneData(getSlot(project, source)), id: slotId };
  copy.params = adaptParamsToChannel(copy.type, copy.params, channel);
  if (channel.kind === 'track' && copy.sidechainTrackId === channel.trackId)
    copy.sidechainTrackId = null;
  appendEffectSlot(project, channel, copy);
}

export function moveEffect(
  project: Project,
  channel: ChannelRef,
  fromIndex: number,
  toIndex: number,
): void {
  moveListItem(getChannel(project, channel).fx, fromIndex, toIndex);
}

/** Also removes the lanes and macro assignments that address the effect. */
export function removeEffect(project: Project, { channel, slotId }: SlotAddress): void {
  const { fx } = getChannel(project, channel);
  fx.splice(getIndexById(fx, slotId), 1);
  removeDanglingTargets(project);
}

export function setEffectBypass(project: Project, address: SlotAddress, bypass: boolean): void {
  getSlot(project, address).bypass = bypass;
}

/** With null, the effect listens to its own input. */
export function setEffectSidechain(
  project: Project,
  address: SlotAddress,
  trackId: string | null,
): void {
  getSlot(project, address).sidechainTrackId = trackId;
}

export function loadEffectPreset(
  project: Project,
  address: SlotAddress,
  params: ParameterValues,
): void {
  const slot = getSlot(project, address);
  slot.params = adaptParamsToChannel(slot.type, params, address.channel);
}
