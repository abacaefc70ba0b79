import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@polyrow/theme';
import { AppText, Card, LabelButton } from '@polyrow/ui';

import { selectCursorStep } from '../../selectors';
import { cursorMoved } from '../../tracker-slice';
import { InstrumentChoices } from './InstrumentChoices';
import { VolumeEditor } from './VolumeEditor';

interface NoteFieldEditorProps {
  field: 'instrument' | 'volume';
}

/** Edits a field that only a step with a note has. */
export function NoteFieldEditor({ field }: NoteFieldEditorProps) {
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectCursorStep);
  if (step?.notes.length) {
    return field === 'volume' ? <VolumeEditor velocity={step.velocity} /> : <InstrumentChoices />;
  }
  return (
    <Card variant="dashed" isPadded style={styles.prompt}>
      <AppText variant="detail" tone="muted" isDense numberOfLines={2} style={styles.promptText}>
        Enter a note on this row to set its {field}.
      </AppText>
      <LabelButton
        label="Enter a note"
        variant="tonal"
        onPress={() => dispatch(cursorMoved({ field: 'note' }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  promptText: { textAlign: 'center' },
});
