import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { AppText, Card, LabelButton, ModalSheet, ProgressBar } from '@polyrow/ui';

import { operationChanged } from '../library-slice';
import { selectCurrentOperation } from '../selectors';

/** Shows the progress of a share, import or duplication on any screen. App mounts it once. */
export function OperationSheet() {
  const dispatch = useAppDispatch();
  const operation = useAppSelector(selectCurrentOperation);
  if (operation === undefined) return null;

  const { id, title, subject, progress, isCancelled } = operation;
  const cancelOperation = () => dispatch(operationChanged({ id, isCancelled: true }));
  return (
    <ModalSheet isOpen isPersistent title={title} onClose={cancelOperation}>
      <Card isPadded style={styles.card}>
        <View style={styles.row}>
          <AppText numberOfLines={2} style={styles.subject}>
            {subject}
          </AppText>
          <AppText variant="transport" tone="primary">
            {Math.round(progress * 100)}%
          </AppText>
        </View>
        <ProgressBar label={title} progress={progress} />
      </Card>
      <LabelButton
        label="Cancel"
        variant="secondary"
        size="large"
        isBusy={isCancelled}
        onPress={cancelOperation}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  subject: { flex: 1 },
});
