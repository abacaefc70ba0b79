import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { colors, radii, spacing } from '@polyrow/theme';

import { selectHasSelection } from '../../selectors';
import { EditToolsButton } from './EditToolsButton';
import { SelectionToolbar } from './SelectionToolbar';

/** Lies over the tablet's grid, so that it is at hand whatever the docked panel shows. */
export function FloatingSelectionBar() {
  if (!useAppSelector(selectHasSelection)) return null;
  return (
    <View style={styles.bar}>
      <SelectionToolbar />
      <EditToolsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    width: 500,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceMedium,
  },
});
