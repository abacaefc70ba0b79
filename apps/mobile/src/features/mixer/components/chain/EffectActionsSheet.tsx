import { dequal } from 'dequal/lite';
import { useState } from 'react';

import { selectTracks } from '@/features/project/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { LIMITS, type ChannelRef, type FxSlot } from '@polyrow/project';
import { ActionListSheet, OptionSheet, type SheetAction } from '@polyrow/ui';

import { listChannels, selectChain, selectChannelIdentity } from '../../channels';
import * as commands from '../../effect-commands';
import { getEffectName } from '../../effect-labels';
import { useChannel } from '../../hooks/useChannel';

function selectCopyTargets(state: RootState, source: ChannelRef) {
  return listChannels(selectTracks(state))
    .filter((channel) => !dequal(channel, source))
    .map((channel, index) => {
      const effectCount = selectChain(state, channel).length;
      return {
        channel,
        value: index,
        label: selectChannelIdentity(state, channel).name,
        detail: `${effectCount} of ${LIMITS.effectCount} effects`,
        isDisabled: effectCount >= LIMITS.effectCount,
      };
    });
}

interface EffectActionsSheetProps {
  channel: ChannelRef;
  slot: FxSlot;
  isOpen: boolean;
  onClose: () => void;
}

export function EffectActionsSheet({ channel, slot, ...sheetProps }: EffectActionsSheetProps) {
  const dispatch = useAppDispatch();
  const { name, slots } = useChannel(channel);
  const copyTargets = useAppSelector((state) => selectCopyTargets(state, channel), dequal);
  const [isCopying, setIsCopying] = useState(false);
  const slotIndex = slots.findIndex(({ id }) => id === slot.id);

  const actions: SheetAction[] = [
    {
      label: 'Move earlier',
      icon: 'arrow-back',
      isDisabled: slotIndex === 0,
      onPress: () => dispatch(commands.moveSlot(channel, slotIndex, slotIndex - 1)),
    },
    {
      label: 'Move later',
      icon: 'arrow-forward',
      isDisabled: slotIndex === slots.length - 1,
      onPress: () => dispatch(commands.moveSlot(channel, slotIndex, slotIndex + 1)),
    },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      isAtLimit: slots.length >= LIMITS.effectCount,
      onPress: () => dispatch(commands.duplicateSlot(channel, slot)),
    },
    { label: 'Copy to another channel', icon: 'exit-outline', onPress: () => setIsCopying(true) },
    {
      label: 'Remove',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => dispatch(commands.removeSlot(channel, slot)),
    },
  ];

  return (
    <>
      <ActionListSheet
        {...sheetProps}
        title={getEffectName(slot)}
        detail={name}
        actions={actions}
      />
      <OptionSheet
        isOpen={isCopying}
        onClose={() => setIsCopying(false)}
        title="Copy to"
        detail={getEffectName(slot)}
        options={copyTargets}
        value={null}
        onChange={(index) => {
          const target = copyTargets[index];
          if (target) dispatch(commands.copySlot(channel, slot, target.channel));
        }}
      />
    </>
  );
}
