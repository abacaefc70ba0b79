import { selectTracks } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { MIDI_CHANNELS } from '@polyrow/project';
import { LabelButton, ModalSheet, type SheetProps } from '@polyrow/ui';

import { changeMidiChannel } from '../midi-commands';
import { selectDefaultOutputId } from '../selectors';
import { NumberGrid } from './NumberGrid';

/** Each channel names the track that already uses it on the same port. */
export function ChannelSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const dispatch = useAppDispatch();
  const track = useAppSelector(selectCurrentTrack);
  const tracks = useAppSelector(selectTracks);
  const portId = useAppSelector((state) => track.midiPortId ?? selectDefaultOutputId(state));
  const cells = MIDI_CHANNELS.map((value) => ({
    value,
    caption: tracks.find(
      (other) => other !== track && other.midiPortId === portId && other.midiChannel === value,
    )?.name,
  }));

  function selectChannel(channel: number | null) {
    onClose();
    dispatch(changeMidiChannel(channel));
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title="Channel">
      <NumberGrid
        label="Channel"
        cells={cells}
        columnCount={4}
        value={track.midiChannel}
        onChange={selectChannel}
      />
      <LabelButton
        label="Send no MIDI"
        variant="secondary"
        isDisabled={track.midiChannel === null}
        onPress={() => selectChannel(null)}
      />
    </ModalSheet>
  );
}
