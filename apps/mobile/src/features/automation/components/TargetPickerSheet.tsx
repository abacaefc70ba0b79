import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { selectProject } from '@/features/project/selectors';
import { selectCurrentTrack } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import {
  formatParameterValue,
  getTargetValue,
  listParameterTargets,
  type ParameterTarget,
} from '@polyrow/project';
import { spacing } from '@polyrow/theme';
import { FilterChip, ListCard, ListItem, ModalSheet, type SheetProps } from '@polyrow/ui';

import { describeTargetOwner, getTargetOwnerKey } from '../describe-target';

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
      <ListCard>
        {targets
          .filter((target) => getTargetOwnerKey(target) === ownerKey)
          .map((target) => (
            <ListItem
              key={target.path}
              title={target.definition.label}
              valueText={formatParameterValue(target.definition, getTargetValue(target))}
              onPress={() => onSelect(target.path)}
            />
          ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  owners: { gap: spacing.sm },
});
