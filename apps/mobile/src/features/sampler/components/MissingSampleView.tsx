import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { relinkMissingSample } from '@/features/samples/import-commands';
import { useAppDispatch } from '@/store/hooks';
import type { Sample } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { AppText, Card, LabelButton } from '@polyrow/ui';

interface MissingSampleViewProps {
  sample: Sample;
  style?: StyleProp<ViewStyle>;
}

export function MissingSampleView({ sample, style }: MissingSampleViewProps) {
  const dispatch = useAppDispatch();
  return (
    <Card variant="dashed" isPadded style={[styles.card, style]}>
      <AppText variant="bodyStrong" tone="warning" isDense>
        “{sample.name}” is missing
      </AppText>
      <AppText variant="detail" tone="muted" numberOfLines={2} isDense style={styles.detail}>
        Its notes are silent. Choose the file again to bring it back with its slices and settings.
      </AppText>
      <LabelButton
        label="Relink"
        icon="link-outline"
        variant="tonal"
        onPress={() => void dispatch(relinkMissingSample(sample.id))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  detail: { textAlign: 'center' },
});
