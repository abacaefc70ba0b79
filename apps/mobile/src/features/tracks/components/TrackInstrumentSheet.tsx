import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useProjectEditor } from '@/features/project/hooks/useProjectEditor';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { addInstrument, replaceTrackInstrument } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { LabelButton, type SheetProps } from '@polyrow/ui';

import { createBlankInstrument, type NewInstrumentType } from '../track-commands';
import { InstrumentPickerSheet } from './InstrumentPickerSheet';

/** Chooses or creates the instrument of the selected track. */
export function TrackInstrumentSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const navigation = useNavigation();
  const { applyEdit } = useProjectEditor();
  const track = useAppSelector(selectCurrentTrack);

  function assignInstrument(instrumentId: string | null) {
    if (instrumentId !== null)
      applyEdit('Change instrument', (project) =>
        replaceTrackInstrument(project, track.id, instrumentId),
      );
  }

  function assignNewInstrument(type: NewInstrumentType) {
    onClose();
    applyEdit('New instrument', (project) => {
      const instrument = createBlankInstrument(project, type);
      addInstrument(project, instrument);
      replaceTrackInstrument(project, track.id, instrument.id);
    });
  }

  function browsePlugins() {
    onClose();
    navigation.navigate('Workspace', { screen: 'PluginBrowser' });
  }

  return (
    <InstrumentPickerSheet
      isOpen={isOpen}
      onClose={onClose}
      selectedInstrumentId={track.instrumentId}
      onSelect={assignInstrument}
    >
      <View style={styles.row}>
        <LabelButton
          label="New synth"
          icon="add"
          variant="tonal"
          onPress={() => assignNewInstrument('synth')}
          style={styles.button}
        />
        <LabelButton
          label="New sampler"
          icon="add"
          variant="tonal"
          onPress={() => assignNewInstrument('sampler')}
          style={styles.button}
        />
      </View>
      <LabelButton
        label="Plug-ins"
        icon="extension-puzzle-outline"
        variant="secondary"
        onPress={browsePlugins}
      />
    </InstrumentPickerSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
