import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@polyrow/theme';

import { AppText } from '../foundation/app-text';
import { PressableBase } from '../foundation/pressable-base';
import type { Option, OptionValue } from './option';

export interface PageTabsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  color?: string;
}

/** Fills the width, and scrolls when the tabs do not fit. */
export function PageTabs<Value extends OptionValue>({
  options,
  value,
  onChange,
  color = colors.primary,
}: PageTabsProps<Value>) {
  return (
    <View role="tablist">
      <View style={styles.baseline} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableBase
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              haptic="selection"
              hasPressScale={false}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <AppText
                variant={isSelected ? 'label' : 'labelMedium'}
                tone={isSelected ? 'default' : 'subtle'}
                isDense
              >
                {option.label}
              </AppText>
              {isSelected && <View style={[styles.indicator, { backgroundColor: color }]} />}
            </PressableBase>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  baseline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.outline,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  indicator: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 0,
    height: 2,
    borderRadius: radii.pill,
  },
});
