import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import type { ChannelRef } from '@polyrow/project';

import { selectChain, selectChannelIdentity } from '../channels';

export function useChannel(channel: ChannelRef) {
  const identity = useAppSelector((state) => selectChannelIdentity(state, channel), shallowEqual);
  const slots = useAppSelector((state) => selectChain(state, channel));
  return { ...identity, slots };
}
