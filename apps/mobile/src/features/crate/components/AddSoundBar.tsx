import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@polyrow/theme';
import { AppText, Card, Icon, PressableBase } from '@polyrow/ui';

import type { SoundSource } from '../hooks/useSoundSources';

interface AddSoundBarProps {
  sources: readonly SoundSource[];
}

export function AddSoundBar({ sources }: AddSoundBarProps) {
  return (
    <Card style={styles.bar}>
      <AppText variant="labelMedium" tone="muted" isDense style={styles.title}>
        Add
      </AppText>
      {sources.map(({ shortLabel, label, icon, isOffline, onPress }) => {
        const color = isOffline ? colors.foregroundSubtle : colors.primaryText;
        return (
          <PressableBase
            key={label}
            aria-label={isOffline ? `${label}, No connection` : label}
            onPress={onPress}
            style={styles.button}
          >
            <View style={styles.divider} />
            <Icon name={isOffline ? 'cloud-offline-outline' : icon} size={17} color={color} />
            <AppText variant="label" color={color} isDense>
              {shortLabel}
            </AppText>
          </PressableBase>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', maxWidth: sizes.sheetMaxWidth },
  title: { paddingHorizontal: spacing.md },
  button: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  divider: {
    position: 'absolute',
    left: 0,
    width: 1,
    height: 20,
    backgroundColor: colors.outlineStrong,
  },
});
