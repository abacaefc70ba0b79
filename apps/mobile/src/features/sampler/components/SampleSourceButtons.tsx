import { StyleSheet, View } from 'react-native';

import { CrateButton } from '@/features/crate/components/CrateButton';
import { FactoryKitButton } from '@/features/factory-sounds/components/FactoryKitButton';
import { loadDirectoryIntoTrack, loadFilesIntoTrack } from '@/features/samples/import-commands';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { LabelButton } from '@polyrow/ui';

interface SampleSourceButtonsProps {
  trackId: string;
}

/** The ways to fill an empty sampler track. */
export function SampleSourceButtons({ trackId }: SampleSourceButtonsProps) {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <FactoryKitButton trackId={trackId} />
        <CrateButton trackId={trackId} />
      </View>
      <View style={styles.row}>
        <LabelButton
          label="Load files"
          icon="document-outline"
          variant="secondary"
          onPress={() => void dispatch(loadFilesIntoTrack(trackId))}
        />
        <LabelButton
          label="Load folder"
          icon="folder-open-outline"
          variant="secondary"
          onPress={() => void dispatch(loadDirectoryIntoTrack(trackId))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
