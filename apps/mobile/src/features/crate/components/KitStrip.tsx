import { ScrollView, StyleSheet, View } from 'react-native';

import { FACTORY_KITS, type FactoryKit } from '@/features/factory-sounds/factory-catalog';
import { colors, getTrackColor, radii, spacing } from '@polyrow/theme';
import { AppText, Icon, PressableBase } from '@polyrow/ui';

interface KitStripProps {
  onPress: (kit: FactoryKit) => void;
  inset?: number;
}

export function KitStrip({ onPress, inset = 0 }: KitStripProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.kits, { paddingHorizontal: inset }]}
    >
      {FACTORY_KITS.map((kit, kitIndex) => (
        <PressableBase
          key={kit.id}
          aria-label={`Load the whole kit: ${kit.name}`}
          accessibilityHint={kit.description}
          onPress={() => onPress(kit)}
          style={styles.kit}
        >
          <Icon name="grid" color={getTrackColor(kitIndex)} />
          <View>
            <AppText variant="label" isDense>
              {kit.name}
            </AppText>
            <AppText variant="caption" tone="primary" isDense>
              Load the whole kit
            </AppText>
          </View>
        </PressableBase>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  kits: { gap: 6, paddingBottom: spacing.xxs },
  kit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceMedium,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
