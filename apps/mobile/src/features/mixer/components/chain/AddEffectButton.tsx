import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { noticeRaised } from '@/features/notices/notice-actions';
import { useAppDispatch } from '@/store/hooks';
import { EFFECT_LIMIT_HINT, LIMITS, type ChannelRef } from '@polyrow/project';
import { LabelButton, TileButton } from '@polyrow/ui';

import { addSlot } from '../../effect-commands';
import { useChannel } from '../../hooks/useChannel';
import { EffectPickerSheet } from './EffectPickerSheet';

export interface ChainProps {
  channel: ChannelRef;
  /** Shows a slot's editor. Also called for a slot that was just added. */
  onOpen: (slotId: string) => void;
}

interface AddEffectButtonProps extends ChainProps {
  appearance: 'tile' | 'button';
}

export function AddEffectButton({ channel, onOpen, appearance }: AddEffectButtonProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { name, color, slots } = useChannel(channel);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isAtLimit = slots.length >= LIMITS.effectCount;
  const buttonProps = {
    label: 'Add effect',
    isAtLimit,
    onPress: () =>
      isAtLimit
        ? dispatch(noticeRaised({ tone: 'warning', title: EFFECT_LIMIT_HINT }))
        : setIsPickerOpen(true),
  };

  return (
    <>
      {appearance === 'tile' ? (
        <TileButton {...buttonProps} variant="add" />
      ) : (
        <LabelButton {...buttonProps} variant="tonal" icon="add" />
      )}
      <EffectPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        detail={name}
        color={color}
        onBrowsePlugins={() => navigation.navigate('PluginBrowser', { channel })}
        onSelect={(type) => {
          const slotId = dispatch(addSlot(channel, type));
          if (slotId !== null) onOpen(slotId);
        }}
      />
    </>
  );
}
