import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import type { PresetKind, PresetOfKind, PresetState } from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import {
  AppText,
  FilterChipRow,
  IconButton,
  ListCard,
  ListItem,
  ModalSheet,
  type SheetProps,
} from '@polyrow/ui';

import { UserPresetActionsSheet } from './UserPresetActionsSheet';

const ALL_CATEGORY = 'All';
const USER_CATEGORY = 'Yours';

export interface PresetChoice<State> {
  name: string;
  category?: string;
  /** Shown under the name. */
  detail?: string;
  state: State;
}

interface PresetSheetProps<Kind extends PresetKind> extends SheetProps {
  kind: Kind;
  factoryPresets: readonly PresetChoice<PresetState<Kind>>[];
  /** Narrows the user's presets of this kind, for example to one effect type. */
  isCompatible?: (state: PresetState<Kind>) => boolean;
  selectedName: string | null;
  /** The sheet stays open for comparing; gestureId is constant meanwhile, for one undo step. */
  onSelect: (preset: PresetChoice<PresetState<Kind>>, gestureId: string) => void;
}

export function PresetSheet<Kind extends PresetKind>(props: PresetSheetProps<Kind>) {
  return props.isOpen ? <OpenPresetSheet {...props} /> : null;
}

function OpenPresetSheet<Kind extends PresetKind>({
  kind,
  factoryPresets,
  isCompatible,
  selectedName,
  onSelect,
  ...sheetProps
}: PresetSheetProps<Kind>) {
  const allUserPresets = useAppSelector((state) => state.presets.userPresets);
  const [gestureId] = useState(() => nanoid());
  const selectedCategory = factoryPresets.find(({ name }) => name === selectedName)?.category;
  const [category, setCategory] = useState(selectedCategory ?? ALL_CATEGORY);
  const [editedPreset, setEditedPreset] = useState<PresetOfKind<Kind> | null>(null);

  const presetsOfKind = allUserPresets.filter(
    (preset) => preset.kind === kind,
  ) as PresetOfKind<Kind>[];
  const userPresets = presetsOfKind
    .filter((preset) => isCompatible?.(preset.state) ?? true)
    .sort((first, second) => first.name.localeCompare(second.name));
  const categories = [
    ALL_CATEGORY,
    USER_CATEGORY,
    ...new Set(factoryPresets.flatMap((preset) => preset.category ?? [])),
  ];
  const shownUserPresets =
    category === ALL_CATEGORY || category === USER_CATEGORY ? userPresets : [];
  const shownFactoryPresets = factoryPresets.filter(
    (preset) => category === ALL_CATEGORY || preset.category === category,
  );

  return (
    <ModalSheet
      {...sheetProps}
      footer={<FilterChipRow labels={categories} selectedLabel={category} onSelect={setCategory} />}
    >
      {category === USER_CATEGORY && userPresets.length === 0 && (
        <AppText variant="paragraph" tone="muted" style={styles.emptyText}>
          Presets that you save appear here, in every project.
        </AppText>
      )}
      {shownUserPresets.length > 0 && (
        <ListCard role="radiogroup">
          {shownUserPresets.map((preset) => (
            <ListItem
              key={preset.id}
              title={preset.name}
              subtitle="Your preset"
              isChecked={preset.name === selectedName}
              onPress={() => onSelect(preset, gestureId)}
              trailing={
                <IconButton
                  icon="ellipsis-horizontal"
                  label={`Edit ${preset.name}`}
                  onPress={() => setEditedPreset(preset)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {shownFactoryPresets.length > 0 && (
        <ListCard key={category} role="radiogroup">
          {shownFactoryPresets.map((preset) => (
            <ListItem
              key={preset.name}
              title={preset.name}
              subtitle={preset.detail}
              valueText={category === ALL_CATEGORY ? preset.category : undefined}
              isChecked={preset.name === selectedName}
              onPress={() => onSelect(preset, gestureId)}
            />
          ))}
        </ListCard>
      )}
      <UserPresetActionsSheet preset={editedPreset} onClose={() => setEditedPreset(null)} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingVertical: spacing.xl, textAlign: 'center' },
});
