import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { getControlValue } from '@/features/parameters/parameter-commands';
import { findLanePath } from '@/features/parameters/played-curve';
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
  type Track,
} from '@polyrow/project';

import { EditorColumns } from './EditorColumns';
import { EffectChoices, EffectKnobs } from './EffectControls';
import { EffectDisplay } from './EffectDisplay';
import { EqualizerControls, EqualizerGraph } from './Equalizer';
import { PresetBar } from './PresetBar';

/** A bus has no lanes, so they go on the track that already moves the effect, or the selected one. */
function selectLaneTrack(state: RootState, channel: ChannelRef, slot: FxSlot) {
  const paths = listEffectParameters(slot).map(({ id }) => getEffectParameterPath(slot.id, id));
  const holdsLanes = (track: Track) =>
    channel.kind === 'track'
      ? track.id === channel.trackId
      : paths.some((path) => findLanePath(track, path) !== undefined);
  const selectedTrack = selectCurrentTrack(state);
  return [selectedTrack, ...selectTracks(state)].find(holdsLanes) ?? selectedTrack;
}

/** Includes the macros' outputs, so that the display agrees with the knobs. */
function selectShownParams(state: RootState, channel: ChannelRef, slot: FxSlot) {
  const track = selectLaneTrack(state, channel, slot);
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
  const trackId = useAppSelector((state) => selectLaneTrack(state, channel, slot).id);
  const params = useAppSelector((state) => selectShownParams(state, channel, slot), shallowEqual);
  const [bandIndex, setBandIndex] = useState(0);
  const effectProps = { channel, trackId, slotId: slot.id, type, params, color };
  const equalizerProps = { ...effectProps, bandIndex, onSelectBand: setBandIndex };

  // The keys remount every control for a new slot, so the keyboard's cursor visits them in order.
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
      choices={type !== 'eq' && <EffectChoices key={`choices-${slot.id}`} {...effectProps} />}
      knobs={
        type === 'eq' ? (
          <EqualizerControls {...equalizerProps} />
        ) : (
          <EffectKnobs key={`knobs-${slot.id}`} {...effectProps} />
        )
      }
      presetBar={<PresetBar {...effectProps} />}
    />
  );
}
