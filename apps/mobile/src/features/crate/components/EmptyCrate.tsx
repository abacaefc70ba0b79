import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@polyrow/theme';
import {
  Badge,
  BarWaveform,
  EmptyView,
  ListCard,
  ListItem,
  PageHeader,
  ScreenLayout,
  useLayoutClass,
} from '@polyrow/ui';

import type { SoundSource } from '../hooks/useSoundSources';

const ILLUSTRATION_PEAKS = [
  0, 0.2, 0.5, 0.75, 0.95, 1, 0.7, 0.3, 0.05, 0.1, 0.35, 0.6, 0.7, 0.5, 0.45, 0.25, 0.05, 0.02, 0.1,
  0.22, 0.28, 0.25, 0.22, 0.18, 0.08, 0, 0.15, 0.35, 0.55, 0.65, 0.7, 0.5, 0.2,
];

interface EmptyCrateProps {
  sources: readonly SoundSource[];
  onBrowseFactory: () => void;
}

export function EmptyCrate({ sources, onBrowseFactory }: EmptyCrateProps) {
  const isShort = useLayoutClass() === 'short';
  return (
    <ScreenLayout
      isNested
      isScrollable
      maxContentWidth={isShort ? undefined : sizes.sheetMaxWidth}
      header={<PageHeader icon="file-tray-full-outline" title="Crate" subtitle="No sounds yet" />}
      contentStyle={isShort ? styles.sideBySide : styles.stacked}
    >
      <View style={isShort && styles.column}>
        <EmptyView
          title="Collect your first sound"
          detail="Anything you add here is ready to slice and play, in every project."
          illustration={
            <BarWaveform
              peaks={ILLUSTRATION_PEAKS}
              color={colors.surfaceSelected}
              height={54}
              barWidth={4}
              barGap={2}
              style={styles.illustration}
            />
          }
        />
      </View>
      <ListCard style={isShort && styles.column}>
        <ListItem
          title="Factory sounds"
          subtitle="Drum kits, loops and instruments"
          icon="cube-outline"
          iconColor={colors.primaryText}
          hasChevron
          onPress={onBrowseFactory}
        />
        {sources.map(({ label, detail, icon, isOffline, onPress }) => (
          <ListItem
            key={label}
            title={label}
            titleTone={isOffline ? 'muted' : 'default'}
            subtitle={detail}
            icon={icon}
            iconColor={isOffline ? colors.foregroundSubtle : colors.primaryText}
            hasChevron={!isOffline}
            trailing={isOffline && <Badge label="No connection" tone="warning" />}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stacked: { justifyContent: 'center' },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
  illustration: { width: 198 },
});
