import { toggleMute, toggleSolo } from '@/features/tracker/commands/track-commands';
import { useAppDispatch } from '@/store/hooks';
import type { Track } from '@polyrow/project';
import { colors } from '@polyrow/theme';
import { LetterToggle } from '@polyrow/ui';

interface MuteSoloTogglesProps {
  track: Pick<Track, 'id' | 'name' | 'muted' | 'solo'>;
}

/** Two siblings, which the parent lays out as a row or as a column. */
export function MuteSoloToggles({ track: { id, name, muted, solo } }: MuteSoloTogglesProps) {
  const dispatch = useAppDispatch();
  return (
    <>
      <LetterToggle
        letter="M"
        label={`Mute ${name}`}
        isOn={muted}
        color={colors.warning}
        onPress={() => dispatch(toggleMute({ id, muted }))}
      />
      <LetterToggle
        letter="S"
        label={`Solo ${name}`}
        isOn={solo}
        color={colors.primaryText}
        onPress={() => dispatch(toggleSolo({ id, solo }))}
      />
    </>
  );
}
