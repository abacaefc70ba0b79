import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EFFECT_CATALOG, EFFECT_CATEGORIES, type BuiltInEffectType } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  FilterChipRow,
  Glyph,
  ListCard,
  ListItem,
  ModalSheet,
  splitIntoRows,
  TileButton,
  useLayoutClass,
  type SheetProps,
} from '@polyrow/ui';

import { EFFECT_GLYPHS } from '../../effect-labels';

const EFFECT_TYPES = Object.keys(EFFECT_CATALOG) as BuiltInEffectType[];
const ALL_CATEGORY = 'All';
const WIDE_SHEET_WIDTH = 760;

function listTypes(category: string): BuiltInEffectType[] {
  return EFFECT_TYPES.filter((type) => EFFECT_CATALOG[type].category === category);
}

interface EffectChoicesProps {
  color: string;
  onSelect: (type: BuiltInEffectType) => void;
  onBrowsePlugins: () => void;
}

/** Every effect at a glance. */
function EffectGrid({ color, onSelect, onBrowsePlugins }: EffectChoicesProps) {
  const columnCount = useLayoutClass() === 'compact' ? 3 : 6;
  const tiles = EFFECT_CATEGORIES.flatMap(listTypes).map((type) => (
    <TileButton
      key={type}
      label={EFFECT_CATALOG[type].name}
      aria-label={`Add ${EFFECT_CATALOG[type].name}`}
      accessibilityHint={EFFECT_CATALOG[type].description}
      glyph={EFFECT_GLYPHS[type]}
      glyphColor={color}
      onPress={() => onSelect(type)}
      style={styles.tile}
    />
  ));
  const pluginTile = (
    <TileButton
      key="plugin"
      label="Plug-ins"
      accessibilityHint="Effects from other apps on this device"
      glyph={EFFECT_GLYPHS.plugin}
      onPress={onBrowsePlugins}
      style={styles.pluginTile}
    />
  );
  return (
    <View style={styles.grid}>
      {splitIntoRows([...tiles, pluginTile], columnCount).map((rowTiles, index) => (
        <View key={index} style={styles.row}>
          {rowTiles}
        </View>
      ))}
    </View>
  );
}

/** One category's effects, with their descriptions. */
function CategoryList({ category, color, onSelect }: EffectChoicesProps & { category: string }) {
  return (
    <ListCard>
      {listTypes(category).map((type) => (
        <ListItem
          key={type}
          title={EFFECT_CATALOG[type].name}
          subtitle={EFFECT_CATALOG[type].description}
          leading={<Glyph name={EFFECT_GLYPHS[type]} color={color} />}
          onPress={() => onSelect(type)}
        />
      ))}
    </ListCard>
  );
}

type EffectPickerSheetProps = EffectChoicesProps & Omit<SheetProps, 'title'>;

/** Both callbacks run after onClose. */
export function EffectPickerSheet(props: EffectPickerSheetProps) {
  return props.isOpen ? <OpenEffectPicker {...props} /> : null;
}

function OpenEffectPicker({
  color,
  onSelect,
  onBrowsePlugins,
  ...sheetProps
}: EffectPickerSheetProps) {
  const [category, setCategory] = useState(ALL_CATEGORY);
  const choicesProps: EffectChoicesProps = {
    color,
    onSelect: (type) => {
      sheetProps.onClose();
      onSelect(type);
    },
    onBrowsePlugins: () => {
      sheetProps.onClose();
      onBrowsePlugins();
    },
  };
  return (
    <ModalSheet
      {...sheetProps}
      title="Add effect"
      maxWidth={WIDE_SHEET_WIDTH}
      footer={
        <FilterChipRow
          labels={[ALL_CATEGORY, ...EFFECT_CATEGORIES]}
          selectedLabel={category}
          onSelect={setCategory}
        />
      }
    >
      {category === ALL_CATEGORY ? (
        <EffectGrid {...choicesProps} />
      ) : (
        <CategoryList {...choicesProps} category={category} />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1 },
  // It fills the last row's two remaining cells, and the gap between them.
  pluginTile: { flexGrow: 2, flexBasis: 3 * spacing.xs + spacing.xxs },
});
