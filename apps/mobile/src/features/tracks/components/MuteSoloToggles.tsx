import { toggleMute, toggleSolo } from '@/features/tracker/commands/track-commands';
import { useAppDispatch } from '@/store/hooks';
import type { Track } from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { LetterToggle } from '@polyrow/ui';

interface MuteSoloTogglesProps {
  track: Track;
}

/** Two siblings, which the parent lays out as a row or as a column. */
export function MuteSoloToggles({ track }: MuteSoloTogglesProps) {
  const dispatch = useAppDispatch();
  return (
    <>
      <LetterToggle
        letter="M"
        label={`Mute ${track.name}`}
        isOn={track.muted}
        color={colors.warning}
        onPress={() => dispatch(toggleMute(track))}
      />
      <LetterToggle
        letter="S"
        label={`Solo ${track.name}`}
        isOn={track.solo}
        color={colors.primaryText}
        onPress={() => dispatch(toggleSolo(track))}
      />
    </>
  );
}
