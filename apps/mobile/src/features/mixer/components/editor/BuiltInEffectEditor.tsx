import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { getControlValue } from '@/features/parameters/parameter-commands';
import { selectTracks } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import {
  getEffectParameterPath,
  listEffectParameters,
  type BuiltInEffectType,
  type ChannelRef,
  type FxSlot,
} from '@polyrow/project';

import { EditorColumns } from './EditorColumns';
import { EffectControls } from './EffectControls';
import { EffectDisplay } from './EffectDisplay';
import { EqualizerControls, EqualizerGraph } from './Equalizer';
import { PresetBar } from './PresetBar';

function selectLaneTrack(state: RootState, channel: ChannelRef) {
  const isOwner = ({ id }: { id: string }) => channel.kind === 'track' && id === channel.trackId;
  return selectTracks(state).find(isOwner) ?? selectCurrentTrack(state);
}

/** Includes the macros' outputs, so that the display agrees with the knobs. */
function selectShownParams(state: RootState, channel: ChannelRef, slot: FxSlot) {
  const track = selectLaneTrack(state, channel);
  const owner = { kind: 'effect', slot, channel } as const;
  return Object.fromEntries(
    listEffectParameters(slot).map((definition) => {
      const path = getEffectParameterPath(slot.id, definition.id);
      return [definition.id, getControlValue(track, { path, owner, definition })];
    }),
  );
}

interface BuiltInEffectEditorProps {
  channel: ChannelRef;
  slot: FxSlot;
  type: BuiltInEffectType;
  color: string;
  chain: ReactNode;
}

export function BuiltInEffectEditor(props: BuiltInEffectEditorProps) {
  const { channel, slot, type, color, chain } = props;
  const trackId = useAppSelector((state) => selectLaneTrack(state, channel).id);
  const params = useAppSelector((state) => selectShownParams(state, channel, slot), shallowEqual);
  const [bandIndex, setBandIndex] = useState(0);
  const effectProps = { channel, trackId, slotId: slot.id, type, params, color };
  const equalizerProps = { ...effectProps, bandIndex, onSelectBand: setBandIndex };

  return (
    <EditorColumns
      chain={chain}
      display={
        type === 'eq' ? (
          <EqualizerGraph {...equalizerProps} />
        ) : (
          <EffectDisplay {...effectProps} type={type} />
        )
      }
      controls={
        type === 'eq' ? (
          <EqualizerControls {...equalizerProps} />
        ) : (
          <EffectControls {...effectProps} />
        )
      }
      presetBar={<PresetBar {...effectProps} />}
    />
  );
}
