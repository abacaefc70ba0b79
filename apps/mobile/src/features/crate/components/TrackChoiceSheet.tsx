import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  countKeptZones,
  findInstrument,
  formatListNumber,
  LIMITS,
  type Instrument,
} from '@polyrow/project';
import { colors, getTrackColor } from '@polyrow/theme';
import { Badge, ListCard, ListItem, ModalSheet, NumberBadge } from '@polyrow/ui';

import type { Sound } from '../sound';
import { loadSoundsIntoTrack } from '../track-commands';

interface TrackChoiceSheetProps {
  sounds: readonly Sound[];
  kitName?: string;
  onClose: () => void;
}

function describeEffect(instrument: Instrument | null | undefined): string {
  if (!instrument) return 'Becomes a sampler';
  if (instrument.type !== 'sampler') return 'Replaces its instrument';
  if (instrument.state.zones.length === 0) return 'Empty sampler';
  return countKeptZones(instrument.state, {}) > 0 ? 'Adds to the kit' : 'Replaces its sample';
}

/** Asks which track gets the sounds. Mount it only while it is open. */
export function TrackChoiceSheet({ sounds, kitName, onClose }: TrackChoiceSheetProps) {
  const dispatch = useAppDispatch();
  const project = useAppSelector(selectProject);
  const currentTrackId = useAppSelector((state) => selectCurrentTrack(state).id);

  function chooseTrack(trackId: string | null) {
    onClose();
    void dispatch(loadSoundsIntoTrack(trackId, sounds, { kitName }));
  }

  return (
    <ModalSheet isOpen title="Use in track" detail={kitName ?? sounds[0]?.name} onClose={onClose}>
      <ListCard>
        <ListItem
          title="New track"
          subtitle={`${project.tracks.length} of ${LIMITS.trackCount} tracks in use`}
          icon="add-circle-outline"
          iconColor={colors.primaryText}
          isAtLimit={project.tracks.length >= LIMITS.trackCount}
          onPress={() => chooseTrack(null)}
        />
        {project.tracks.map((track, trackIndex) => (
          <ListItem
            key={track.id}
            title={track.name}
            subtitle={describeEffect(findInstrument(project, track.instrumentId))}
            leading={
              <NumberBadge
                text={formatListNumber(trackIndex)}
                color={getTrackColor(track.colorIndex)}
              />
            }
            trailing={track.id === currentTrackId && <Badge label="Selected" />}
            onPress={() => chooseTrack(track.id)}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
