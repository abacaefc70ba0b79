import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { AppText, Card, LabelButton, ModalSheet, ProgressBar } from '@polyrow/ui';

import { operationChanged } from '../library-slice';
import { selectCurrentOperation } from '../selectors';

function OperationProgress() {
  const operation = useAppSelector(selectCurrentOperation);
  if (operation === undefined) return null;
  const { title, subject, progress } = operation;
  return (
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
  );
}

/** Shows the progress of a share, import or duplication on any screen. App mounts it once. */
export function OperationSheet() {
  const dispatch = useAppDispatch();
  // Not the progress, whose every step would render the whole sheet.
  const id = useAppSelector((state) => selectCurrentOperation(state)?.id);
  const title = useAppSelector((state) => selectCurrentOperation(state)?.title);
  const isCancelled = useAppSelector((state) => selectCurrentOperation(state)?.isCancelled);
  if (id === undefined || title === undefined) return null;

  const cancelOperation = () => dispatch(operationChanged({ id, isCancelled: true }));
  return (
    <ModalSheet isOpen isPersistent title={title} onClose={cancelOperation}>
      <OperationProgress />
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
