import { StyleSheet, View } from 'react-native';

import { spacing } from '@polyrow/theme';

import { LabelButton } from '../controls/label-button';
import type { IconName } from '../foundation/icon';

export interface SheetButtonsProps {
  confirmLabel: string;
  confirmIcon?: IconName;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

/** The pair of buttons that ends a sheet. */
export function SheetButtons({
  confirmLabel,
  confirmIcon,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isDestructive = false,
  isBusy,
}: SheetButtonsProps) {
  return (
    <View style={styles.row}>
      <LabelButton
        label={cancelLabel}
        variant="secondary"
        size="large"
        onPress={onCancel}
        style={styles.cancelButton}
      />
      <LabelButton
        label={confirmLabel}
        icon={confirmIcon}
        variant={isDestructive ? 'danger' : 'primary'}
        size="large"
        isBusy={isBusy}
        onPress={onConfirm}
        style={isDestructive ? styles.button : styles.mainButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, marginTop: spacing.xs },
  cancelButton: { flexGrow: 1, maxWidth: '50%' },
  button: { flexGrow: 1, flexShrink: 1 },
  mainButton: { flexGrow: 3, flexShrink: 1 },
});
