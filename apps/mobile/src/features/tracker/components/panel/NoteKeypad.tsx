import { StyleSheet, View } from 'react-native';

import { CrateButton } from '@/features/crate/components/CrateButton';
import { FactoryKitButton } from '@/features/factory-sounds/components/FactoryKitButton';
import { loadDirectoryIntoTrack, loadFilesIntoTrack } from '@/features/samples/import-commands';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getTrackColor, spacing } from '@polyrow/theme';
import { AppText, Card, LabelButton } from '@polyrow/ui';

import { selectPads } from '../../selectors';
import { PadKeypad } from './PadKeypad';
import { PianoKeypad } from './PianoKeypad';

function EmptySamplerPrompt({ trackId }: { trackId: string }) {
  const dispatch = useAppDispatch();
  return (
    <Card variant="dashed" style={styles.prompt}>
      <AppText variant="bodyStrong" isDense>
        No samples yet
      </AppText>
      <AppText variant="caption" tone="muted" isDense>
        Load sounds to play them here.
      </AppText>
      <View style={styles.buttons}>
        <FactoryKitButton trackId={trackId} />
        <CrateButton trackId={trackId} label="From the Crate" />
      </View>
      <View style={styles.buttons}>
        <LabelButton
          label="Load files"
          icon="document-outline"
          variant="secondary"
          onPress={() => void dispatch(loadFilesIntoTrack(trackId))}
        />
        <LabelButton
          label="Load folder"
          icon="folder-outline"
          variant="secondary"
          onPress={() => void dispatch(loadDirectoryIntoTrack(trackId))}
        />
      </View>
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
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
