import { randomUUID } from 'expo-crypto';

import { noticeRaised } from '@/features/notices/notice-actions';
import { editProject } from '@/features/project/edit-project';
import type { AppThunk } from '@/store/types';
import {
  addEffect,
  copyEffect,
  duplicateEffect,
  EFFECT_CATALOG,
  moveEffect,
  removeEffect,
  setEffectBypass,
  type BuiltInEffectType,
  type ChannelRef,
  type FxSlot,
  type Project,
} from '@polyrow/project';

import { selectChannelIdentity } from './channels';
import { getEffectName } from './effect-labels';

/** Undo selects the channel's track, whichever track was selected during the edit. */
export function editChannel(
  label: string,
  channel: ChannelRef,
  applyEdit: (project: Project) => void,
  gestureId?: string,
): AppThunk<boolean> {
  const location = channel.kind === 'track' ? { trackId: channel.trackId } : {};
  return editProject(label, applyEdit, { gestureId, location });
}

/** Returns the new slot's id, or null at the limit. */
export function addSlot(channel: ChannelRef, type: BuiltInEffectType): AppThunk<string | null> {
  return (dispatch) => {
    const slotId = randomUUID();
    const isAdded = dispatch(
      editChannel(`Add ${EFFECT_CATALOG[type].name}`, channel, (project) =>
        addEffect(project, { channel, slotId }, type),
      ),
    );
    return isAdded ? slotId : null;
  };
}

export function moveSlot(channel: ChannelRef, fromIndex: number, toIndex: number) {
  return editChannel('Move effect', channel, (project) =>
    moveEffect(project, channel, fromIndex, toIndex),
  );
}

export function toggleSlotBypass(channel: ChannelRef, slot: FxSlot) {
  const label = `${slot.bypass ? 'Turn on' : 'Bypass'} ${getEffectName(slot)}`;
  return editChannel(label, channel, (project) =>
    setEffectBypass(project, { channel, slotId: slot.id }, !slot.bypass),
  );
}

export function duplicateSlot(channel: ChannelRef, slot: FxSlot) {
  return editChannel(`Duplicate ${getEffectName(slot)}`, channel, (project) =>
    duplicateEffect(project, { channel, slotId: slot.id }, randomUUID()),
  );
}

export function copySlot(channel: ChannelRef, slot: FxSlot, targetChannel: ChannelRef): AppThunk {
  return (dispatch, getState) => {
    const target = { channel: targetChannel, slotId: randomUUID() };
    const isCopied = dispatch(
      editChannel(`Copy ${getEffectName(slot)}`, targetChannel, (project) =>
        copyEffect(project, { channel, slotId: slot.id }, target),
      ),
    );
    const { name } = selectChannelIdentity(getState(), targetChannel);
    if (isCopied) dispatch(noticeRaised({ tone: 'info', title: `Copied to ${name}` }));
  };
}

export function removeSlot(channel: ChannelRef, slot: FxSlot) {
  return editChannel(`Remove ${getEffectName(slot)}`, channel, (project) =>
    removeEffect(project, { channel, slotId: slot.id }),
  );
}
