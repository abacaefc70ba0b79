import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  formatParameterValue,
  getTargetValue,
  listParameterTargets,
  type ParameterTarget,
} from '@polyrow/project';
import { colors, radii, sizes, spacing } from '@polyrow/theme';
import {
  AppText,
  FilterChip,
  IncrementalMount,
  ModalSheet,
  PressableBase,
  useLayoutClass,
  type SheetProps,
} from '@polyrow/ui';

import { describeTargetOwner, getTargetOwnerKey } from '../describe-target';

/** More than a built-in instrument has; a plug-in may have a thousand. */
const TILE_BATCH_SIZE = 64;
const TILE_MARGIN = 3;

interface TargetPickerSheetProps extends SheetProps {
  isOffered: (target: ParameterTarget) => boolean;
  /** Runs after onClose. */
  onSelect: (path: string) => void;
}

/** Picks one of the parameters that the selected track can control. */
export function TargetPickerSheet({ isOffered, onSelect, ...sheetProps }: TargetPickerSheetProps) {
  return (
    <ModalSheet {...sheetProps}>
      <TargetList
        isOffered={isOffered}
        onSelect={(path) => {
          sheetProps.onClose();
          onSelect(path);
        }}
      />
    </ModalSheet>
  );
}

function TargetTile({ target, onPress }: { target: ParameterTarget; onPress: () => void }) {
  const width = useLayoutClass() === 'compact' ? '50%' : '33.3%';
  return (
    <PressableBase onPress={onPress} style={[styles.cell, { width }]}>
      <View style={styles.tile}>
        <AppText variant="label" numberOfLines={2}>
          {target.definition.label}
        </AppText>
        <AppText variant="field" tone="muted" isDense>
          {formatParameterValue(target.definition, getTargetValue(target))}
        </AppText>
      </View>
    </PressableBase>
  );
}

function TargetList({
  isOffered,
  onSelect,
}: Pick<TargetPickerSheetProps, 'isOffered' | 'onSelect'>) {
  const project = useAppSelector(selectProject);
  const track = useAppSelector(selectCurrentTrack);
  const targets = listParameterTargets(project, track).filter(isOffered);
  const ownerNamesByKey = new Map(
    targets.map((target) => [getTargetOwnerKey(target), describeTargetOwner(target)]),
  );
  const [ownerKey, setOwnerKey] = useState([...ownerNamesByKey.keys()][0]);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.owners}
      >
        {[...ownerNamesByKey].map(([key, name]) => (
          <FilterChip
            key={key}
            label={name}
            isSelected={key === ownerKey}
            onPress={() => setOwnerKey(key)}
          />
        ))}
      </ScrollView>
      <View style={styles.grid}>
        <IncrementalMount key={ownerKey} batchSize={TILE_BATCH_SIZE}>
          {targets
            .filter((target) => getTargetOwnerKey(target) === ownerKey)
            .map((target) => (
              <TargetTile key={target.path} target={target} onPress={() => onSelect(target.path)} />
            ))}
        </IncrementalMount>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  owners: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_MARGIN },
  cell: { padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    minHeight: sizes.controlLarge,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMedium,
  },
});
