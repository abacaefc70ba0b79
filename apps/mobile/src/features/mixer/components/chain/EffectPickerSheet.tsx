import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EFFECT_CATALOG, EFFECT_CATEGORIES, type BuiltInEffectType } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { FilterChip, Glyph, ListCard, ListItem, ModalSheet, SectionLabel } from '@polyrow/ui';
import type { SheetProps } from '@polyrow/ui';

import { EFFECT_GLYPHS } from '../../effect-labels';

const EFFECT_TYPES = Object.keys(EFFECT_CATALOG) as BuiltInEffectType[];

interface EffectChoicesProps {
  color: string;
  onSelect: (type: BuiltInEffectType) => void;
}

function CategoryList({ category, color, onSelect }: EffectChoicesProps & { category: string }) {
  return (
    <>
      <SectionLabel title={category} />
      <ListCard>
        {EFFECT_TYPES.filter((type) => EFFECT_CATALOG[type].category === category).map((type) => (
          <ListItem
            key={type}
            title={EFFECT_CATALOG[type].name}
            subtitle={EFFECT_CATALOG[type].description}
            accessibilityLabel={`Add ${EFFECT_CATALOG[type].name}`}
            leading={<Glyph name={EFFECT_GLYPHS[type]} color={color} />}
            onPress={() => onSelect(type)}
          />
        ))}
      </ListCard>
    </>
  );
}

interface PluginChoiceProps {
  onBrowsePlugins: () => void;
}

function EffectChoices({ onBrowsePlugins, ...props }: EffectChoicesProps & PluginChoiceProps) {
  const [filter, setFilter] = useState('All');
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {['All', ...EFFECT_CATEGORIES].map((label) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={label === filter}
            onPress={() => setFilter(label)}
          />
        ))}
      </ScrollView>
      {filter === 'All' && (
        <ListCard>
          <ListItem
            title="Plug-ins"
            subtitle="Effects from other apps on this device"
            accessibilityLabel="Plug-ins"
            leading={<Glyph name={EFFECT_GLYPHS.plugin} color={props.color} />}
            hasChevron
            onPress={onBrowsePlugins}
          />
        </ListCard>
      )}
      {EFFECT_CATEGORIES.filter((category) => filter === 'All' || category === filter).map(
        (category) => (
          <CategoryList key={category} category={category} {...props} />
        ),
      )}
    </>
  );
}

/** Both callbacks run after onClose. */
export function EffectPickerSheet(
  props: EffectChoicesProps & PluginChoiceProps & Omit<SheetProps, 'title'>,
) {
  const { color, onSelect, onBrowsePlugins, ...sheetProps } = props;
  return (
    <ModalSheet {...sheetProps} title="Add effect">
      <EffectChoices
        color={color}
        onSelect={(type) => {
          sheetProps.onClose();
          onSelect(type);
        }}
        onBrowsePlugins={() => {
          sheetProps.onClose();
          onBrowsePlugins();
        }}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm } });
