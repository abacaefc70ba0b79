import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal/lite';

import { selectTracks } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useNoteKeys } from '@/features/shortcuts/hooks/useNoteKeys';
import { useShortcutHandlers } from '@/features/shortcuts/hooks/useShortcutHandlers';
import { toggleMute, toggleSolo } from '@/features/tracker/commands/track-commands';
import { useIsScreenVisible } from '@/navigation/useIsScreenVisible';
import { useAppStore } from '@/store/hooks';
import type { ChannelRef } from '@polyrow/project';
import type { Direction } from '@polyrow/ui';

import { stepKnob, stepVolume } from '../channel-commands';
import { listChannels, selectChain } from '../channels';

const FINE_STEP_DB = 0.5;
const COARSE_STEP_DB = 3;
const KNOB_STEP_COUNT = 5;

/** Hardware keys that act on the selected channel. */
export function useMixerShortcuts(
  channel: ChannelRef,
  onSelect: (channel: ChannelRef) => void,
): void {
  const { dispatch, getState } = useAppStore();
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  const isTrack = channel.kind === 'track';

  function selectAdjacentChannel(direction: Direction) {
    const channels = listChannels(selectTracks(getState()));
    const index = channels.findIndex((candidate) => dequal(candidate, channel));
    onSelect(channels.at((index + direction) % channels.length) ?? channel);
  }

  function openFirstEffect() {
    const [slot] = selectChain(getState(), channel);
    if (slot) navigation.navigate('EffectEditor', { channel, slotId: slot.id });
  }

  useNoteKeys({ isEnabled: isVisible });
  useShortcutHandlers(
    {
      moveLeft: () => selectAdjacentChannel(-1),
      moveRight: () => selectAdjacentChannel(1),
      moveUp: () => dispatch(stepVolume(channel, FINE_STEP_DB)),
      moveDown: () => dispatch(stepVolume(channel, -FINE_STEP_DB)),
      selectUp: () => dispatch(stepVolume(channel, COARSE_STEP_DB)),
      selectDown: () => dispatch(stepVolume(channel, -COARSE_STEP_DB)),
      decreaseValue: () => dispatch(stepKnob(channel, 'pan', -KNOB_STEP_COUNT)),
      increaseValue: () => dispatch(stepKnob(channel, 'pan', KNOB_STEP_COUNT)),
      transposeUp: () => dispatch(stepKnob(channel, 'sendA', KNOB_STEP_COUNT)),
      transposeDown: () => dispatch(stepKnob(channel, 'sendA', -KNOB_STEP_COUNT)),
      transposeOctaveUp: () => dispatch(stepKnob(channel, 'sendB', KNOB_STEP_COUNT)),
      transposeOctaveDown: () => dispatch(stepKnob(channel, 'sendB', -KNOB_STEP_COUNT)),
      toggleMute: () => isTrack && dispatch(toggleMute(selectCurrentTrack(getState()))),
      toggleSolo: () => isTrack && dispatch(toggleSolo(selectCurrentTrack(getState()))),
      openTrackSettings: openFirstEffect,
    },
    isVisible,
  );
}
