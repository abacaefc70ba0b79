import { StyleSheet } from 'react-native';

import { SampleSourceButtons } from '@/features/sampler/components/SampleSourceButtons';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { getTrackColor, spacing } from '@polyrow/theme';
import { AppText, Card } from '@polyrow/ui';

import { selectPads } from '../../selectors';
import { PadKeypad } from './PadKeypad';
import { PianoKeypad } from './PianoKeypad';

function EmptySamplerPrompt({ trackId }: { trackId: string }) {
  return (
    <Card variant="dashed" style={styles.prompt}>
      <AppText variant="bodyStrong" isDense>
        No samples yet
      </AppText>
      <SampleSourceButtons trackId={trackId} />
    </Card>
  );
}

/** A piano, or pads for a kit or for slices. */
export function NoteKeypad() {
  const track = useAppSelector(selectCurrentTrack);
  const pads = useAppSelector(selectPads);

  const color = getTrackColor(track.colorIndex);
  if (pads === null) return <PianoKeypad color={color} />;
  if (pads.length === 0) return <EmptySamplerPrompt trackId={track.id} />;
  return <PadKeypad pads={pads} color={color} />;
}

const styles = StyleSheet.create({
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
