import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  countKeptZones,
  findInstrument,
  formatListNumber,
  LIMITS,
  type Instrument,
} from '@polyrow/project';
import { colors, getTrackColor } from '@polyrow/theme';
import { Badge, ListCard, ListItem, ModalSheet, NumberBadge } from '@polyrow/ui';

interface TrackChoiceSheetProps {
  subject: string;
  /** A whole kit replaces a track's kit, where a sound joins it. */
  isKit?: boolean;
  /** Runs after onClose. Null is a new track. */
  onChoose: (trackId: string | null) => void;
  onClose: () => void;
}

function describeEffect(instrument: Instrument | null | undefined, isKit: boolean): string {
  if (!instrument) return 'Becomes a sampler';
  if (instrument.type !== 'sampler') return 'Replaces its instrument';
  if (instrument.state.zones.length === 0) return 'Empty sampler';
  const isAdding = !isKit && countKeptZones(instrument.state, {}) > 0;
  return isAdding ? 'Adds to the kit' : 'Replaces its samples';
}

/** Asks which track gets the sounds. Mount it only while it is open. */
export function TrackChoiceSheet({
  subject,
  isKit = false,
  onChoose,
  onClose,
}: TrackChoiceSheetProps) {
  const project = useAppSelector(selectProject);
  const currentTrackId = useAppSelector((state) => selectCurrentTrack(state).id);

  function chooseTrack(trackId: string | null) {
    onClose();
    onChoose(trackId);
  }

  return (
    <ModalSheet isOpen title="Use in track" detail={subject} onClose={onClose}>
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
            subtitle={describeEffect(findInstrument(project, track.instrumentId), isKit)}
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
